import { StyleSheet } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { PillSelector } from '../../components/common/Selectors';
import { ResultHeadline } from '../../components/results/ResultHeadline';
import { PanelSection } from '../../components/results/ResultLayout';
import { TodaysMoneySwitch } from '../../components/results/TodaysMoneySwitch';
import { useSettings } from '../../hooks/useStores';
import { compareText } from '../../locales/en/compare';
import { getStrategyName } from '../../locales/en/strategies';
import type { Formatter } from '../../utils/formatter';
import type { Comparison } from './comparison';
import { createComparisonHeadline, describeMoneyIn, listCaveats } from './comparisonText';
import { NetWorthChart } from './NetWorthChart';
import { type Pair, SIDE_INDICES } from './selection';

type OverviewProps = { comparison: Comparison; formatters: Pair<Formatter> };

/** The answer, its chart, and the controls and caveats that apply to the whole comparison. */
export function OverviewCard(props: OverviewProps & { onSelectSplit(debtSplitPct: number): void }) {
  const { comparison, formatters, onSelectSplit } = props;
  const { sides, sharedSplitsPct, difference } = comparison;
  const isTodaysMoney = useSettings((settings) => settings.isTodaysMoney);
  const caveats = listCaveats(comparison, isTodaysMoney);

  return (
    <Card style={styles.card}>
      <PanelSection>
        <Answer comparison={comparison} formatters={formatters} />
      </PanelSection>
      {(difference ? [SIDE_INDICES] : SIDE_INDICES.map((sideIndex) => [sideIndex])).map((sideIndices) => (
        <NetWorthChart
          key={sideIndices[0]}
          sides={sides}
          sideIndices={sideIndices}
          startYearMonth={(difference ?? sides[sideIndices[0]].run.inputs).startYearMonth}
          formatter={formatters[sideIndices[0]]}
        />
      ))}
      {sharedSplitsPct.length > 0 && (
        <PillSelector
          label={compareText.strategy}
          options={sharedSplitsPct.map((value) => ({ value, label: getStrategyName(value) }))}
          value={sides[0].result.debtSplitPct}
          onChange={onSelectSplit}
        />
      )}
      <PanelSection>
        {caveats.map((caveat) => (
          <AppText key={caveat} variant="label" color="textSecondary">
            {caveat}
          </AppText>
        ))}
        {comparison.canUseTodaysMoney && (
          <TodaysMoneySwitch inflationPct={sides[0].run.inputs.inflationPct} />
        )}
      </PanelSection>
    </Card>
  );
}

function Answer({ comparison, formatters: [firstFormatter, secondFormatter] }: OverviewProps) {
  const { sides, difference } = comparison;
  if (!difference) {
    const { currencies, periods } = compareText.headline;
    return comparison.isSameCurrency ? (
      <Notice icon="calendar-outline" title={periods.title}>
        {periods.body}
      </Notice>
    ) : (
      <Notice icon="cash-outline" title={currencies.title}>
        {currencies.body(firstFormatter.currency, secondFormatter.currency)}
      </Notice>
    );
  }

  const { sentence, ...headline } = createComparisonHeadline(comparison, difference, firstFormatter);
  const moneyInNote = describeMoneyIn(comparison, difference, firstFormatter);
  return (
    <>
      <ResultHeadline {...headline} isStale={sides.some((side) => side.isStale)}>
        {sentence}
      </ResultHeadline>
      {moneyInNote && <Notice title={compareText.notes.moneyInTitle}>{moneyInNote}</Notice>}
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: 0 } });
