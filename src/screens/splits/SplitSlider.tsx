import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Slider } from '../../components/common/Slider';
import { SPLIT_STEP_PCT } from '../../config/inputLimits';
import { DEBT_FIRST_SPLIT_PCT, INVEST_FIRST_SPLIT_PCT } from '../../engine';
import { splitsText } from '../../locales/en/splits';
import { LockedFigure } from './LockedFigure';
import type { DisplayProps, SelectionProps } from './types';

/** The slider, over the monthly amounts that go each way. */
export function SplitSlider(props: DisplayProps & SelectionProps & { isLocked: boolean }) {
  const { inputs, isStale, isLocked, selectedSplitPct, onSelect } = props;
  const { formatMoney, formatPercent } = props.formatter;
  const { label, toDebt, invested, perMonth } = splitsText.slider;
  const investedPct = 100 - selectedSplitPct;
  const sides = [
    { align: 'left', sharePct: selectedSplitPct, title: toDebt(formatPercent(selectedSplitPct)) },
    { align: 'right', sharePct: investedPct, title: invested(formatPercent(investedPct)) },
  ] as const;

  return (
    <View>
      <Slider
        label={label}
        value={selectedSplitPct}
        valueText={sides.map(({ title }) => title).join(', ')}
        min={INVEST_FIRST_SPLIT_PCT}
        max={DEBT_FIRST_SPLIT_PCT}
        step={SPLIT_STEP_PCT}
        onChange={onSelect}
        colors={isStale ? ['textSecondary', 'border'] : ['debtFirst', 'investFirst']}
      />
      <View style={styles.sides}>
        {sides.map(({ align, sharePct, title }) => (
          <View key={align} accessible style={styles[align]}>
            <AppText variant="caption" color="textSecondary">
              {title}
            </AppText>
            {isLocked ? (
              <LockedFigure width={96} />
            ) : (
              <AppText variant="bodyStrong" color={isStale ? 'textSecondary' : 'textPrimary'} align={align}>
                {perMonth(formatMoney((inputs.cashFlow.monthlySurplus * sharePct) / 100))}
              </AppText>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', gap: 12 },
  left: { flex: 1 },
  right: { flex: 1, alignItems: 'flex-end' },
});
