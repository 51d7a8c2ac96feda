import { StyleSheet, View } from 'react-native';

import { AppText, FigureText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { HelpButton } from '../../../components/common/HelpButton';
import { breakEvenText } from '../../../locales/en/resultsReport';
import { createBreakEvenText } from '../../../reports/breakEvenText';
import { describeInevitableTie } from '../../../reports/headlineText';
import { layoutStyles } from '../../../styles/theme';
import type { RunReport } from '../useRunReport';
import { ReturnSlider } from './ReturnSlider';
import { useBreakEvenAnalysis } from './useBreakEvenAnalysis';

const PENDING_FIGURE = '–';

type BreakEvenCardProps = { report: RunReport; returnPct: number; onTryReturn(returnPct: number): void };

export function BreakEvenCard({ report, returnPct, onTryReturn }: BreakEvenCardProps) {
  const { inputs, formatter, isStale } = report;
  const analysis = useBreakEvenAnalysis(inputs);
  const inevitableTie = describeInevitableTie(inputs);
  // While the search is pending, the likely sentence reserves the card's height.
  const { figure, sentence } = analysis
    ? createBreakEvenText(analysis, inputs, formatter)
    : { figure: PENDING_FIGURE, sentence: inevitableTie ?? breakEvenText.found };

  return (
    <Card style={styles.card} testID="break-even-card">
      <View style={layoutStyles.spreadRow}>
        <View style={[layoutStyles.row, layoutStyles.shrink]}>
          <AppText variant="heading" role="heading" style={layoutStyles.shrink}>
            {breakEvenText.title}
          </AppText>
          <HelpButton topic="breakEven" subject={breakEvenText.title} />
        </View>
        <FigureText variant="amount" color={isStale || !analysis ? 'textSecondary' : 'textPrimary'}>
          {figure}
        </FigureText>
      </View>
      <AppText variant="label" color="textSecondary">
        {sentence}
      </AppText>
      {!isStale && !inevitableTie && (
        <ReturnSlider report={report} analysis={analysis} returnPct={returnPct} onChange={onTryReturn} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 6 } });
