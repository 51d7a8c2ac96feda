import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Slider, THUMB_SIZE } from '../../../components/common/Slider';
import type { BreakEvenAnalysis } from '../../../engine';
import { useMeasuredWidth } from '../../../hooks/useMeasuredWidth';
import { resultsText } from '../../../locales/en/results';
import { getTrialReturnRange } from '../../../reports/returnRanges';
import { layoutStyles } from '../../../styles/theme';
import type { ColorName } from '../../../styles/tokens';
import type { RunReport } from '../useRunReport';

const text = resultsText.trial;
const STEP_PCT = 0.1;
const THUMB_LABEL_WIDTH = 124;

/** The colour of the higher strategy, below and above the break-even return. */
const TRACK_COLORS: Record<BreakEvenAnalysis['kind'], [ColorName, ColorName]> = {
  found: ['debtFirst', 'investFirst'],
  debtFirstAlwaysHigher: ['debtFirst', 'debtFirst'],
  investFirstAlwaysHigher: ['investFirst', 'investFirst'],
  tie: ['border', 'border'],
  inverted: ['border', 'border'],
};

type ReturnSliderProps = {
  report: RunReport;
  analysis: BreakEvenAnalysis | null;
  returnPct: number;
  onChange(returnPct: number): void;
};

export function ReturnSlider({ report, analysis, returnPct, onChange }: ReturnSliderProps) {
  const { investment } = report.inputs;
  const { formatPercent } = report.formatter;
  const { width, onLayout } = useMeasuredWidth();
  const breakEvenPct = analysis?.kind === 'found' ? analysis.returnPct : undefined;
  const { min, max } = getTrialReturnRange(investment, breakEvenPct);

  const isTrial = returnPct !== investment.expectedReturnPct;
  const labelWidth = Math.min(width, THUMB_LABEL_WIDTH * useWindowDimensions().fontScale);
  const thumbX = THUMB_SIZE / 2 + ((returnPct - min) / (max - min)) * (width - THUMB_SIZE);
  const labelLeft = Math.max(0, Math.min(width - labelWidth, thumbX - labelWidth / 2));

  return (
    <View onLayout={onLayout} style={styles.container}>
      <AppText
        variant={isTrial ? 'captionStrong' : 'caption'}
        color={isTrial ? 'accentText' : 'textSecondary'}
        align="center"
        style={[styles.thumbLabel, { marginLeft: labelLeft, width: labelWidth }]}
      >
        {(isTrial ? text.trying : text.entered)(formatPercent(returnPct))}
      </AppText>
      <Slider
        label={text.sliderLabel}
        value={returnPct}
        valueText={formatPercent(returnPct)}
        min={min}
        max={max}
        step={STEP_PCT}
        onChange={onChange}
        colors={TRACK_COLORS[analysis?.kind ?? 'tie']}
        boundaryValue={breakEvenPct}
      />
      <View style={layoutStyles.row} aria-hidden>
        <AppText variant="caption" color="textSecondary">
          {formatPercent(min)}
        </AppText>
        <AppText variant="caption" color="textSecondary" align="center" style={layoutStyles.fill}>
          {text.hint}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatPercent(max)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ container: { marginTop: 6 }, thumbLabel: { marginBottom: -4 } });
