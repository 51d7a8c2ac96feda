import { StyleSheet, View } from 'react-native';

import { type BarSegment, canLabelEverySegment, StackedBar } from '../../../components/charts/StackedBar';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { useMeasuredWidth } from '../../../hooks/useMeasuredWidth';
import type { ProjectionTotals } from '../../../engine';
import { interestAndGainsText as text } from '../../../locales/en/results';
import { getStrategyName } from '../../../locales/en/strategies';
import { describeInterestAndGains, hasInterestOrGains } from '../../../reports/interestAndGainsSentence';
import { getStrategyKind } from '../../../scenario/strategies';
import { layoutStyles } from '../../../styles/theme';
import type { RunReport } from '../useRunReport';

function createSegments(result: ProjectionTotals, { formatter, isStale }: RunReport): BarSegment[] {
  const interest = Math.round(result.totalInterest);
  const gains = Math.round(result.investmentGainsAfterTax);
  const interestSegment = { value: interest, label: formatter.formatCompactMoney(interest) };
  const gainsSegment = { value: gains, label: formatter.formatCompactMoney(gains) };
  if (isStale) {
    return [
      { ...interestSegment, color: 'divider', labelColor: 'textSecondary' },
      { ...gainsSegment, color: 'divider', labelColor: 'textSecondary' },
    ];
  }
  return [
    { ...interestSegment, color: 'border', labelColor: 'textPrimary' },
    {
      ...gainsSegment,
      color: getStrategyKind(result.debtSplitPct),
      labelColor: gains < 0 ? 'textPrimary' : 'onStrategy',
    },
  ];
}

function describeLegend({ results, inputs, isStale }: RunReport): string {
  const gains = results.map((result) => Math.round(result.investmentGainsAfterTax));
  const colorSentences = [
    text.legend.interest,
    Math.max(...gains) > 0 && text.legend.gains,
    Math.min(...gains) < 0 && text.legend.losses,
  ];
  const sentences = isStale ? [text.legend.staleBars] : colorSentences;
  return [...sentences, inputs.loan.interestDeductible && text.beforeDeduction].filter(Boolean).join(' ');
}

export function InterestAndGainsCard({ report }: { report: RunReport }) {
  const { results, formatter } = report;
  const { width, onLayout } = useMeasuredWidth();
  const maxTotal = Math.max(
    ...results.map((result) => result.totalInterest + Math.abs(result.investmentGainsAfterTax)),
  );

  function renderBar(result: ProjectionTotals) {
    const { debtSplitPct, totalInterest, investmentGainsAfterTax: gains } = result;
    const barProps = { segments: createSegments(result, report), maxTotal: Math.max(1, maxTotal), width };
    const name = getStrategyName(debtSplitPct);
    const describeAmounts = (formatAmount: (amount: number) => string) =>
      text.amounts(formatAmount(totalInterest), formatAmount(Math.abs(gains)), Math.round(gains) < 0);

    return (
      <View
        key={debtSplitPct}
        accessible
        role="img"
        aria-label={`${name}: ${describeAmounts(formatter.formatMoney)}`}
        style={styles.bar}
      >
        <View style={layoutStyles.spreadRow}>
          <AppText variant="caption" color="textSecondary">
            {name}
          </AppText>
          {!canLabelEverySegment(barProps) && (
            <AppText variant="caption" color="textSecondary">
              {describeAmounts(formatter.formatCompactMoney)}
            </AppText>
          )}
        </View>
        <StackedBar {...barProps} />
      </View>
    );
  }

  return (
    <Card title={text.title} style={styles.card}>
      <AppText variant="label" color="textSecondary">
        {describeInterestAndGains(results, formatter)}
      </AppText>
      {hasInterestOrGains(results) && (
        <View onLayout={onLayout} style={styles.bars}>
          {results.map(renderBar)}
          <AppText variant="caption" color="textSecondary">
            {describeLegend(report)}
          </AppText>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 6 }, bars: { gap: 12, marginTop: 6 }, bar: { gap: 4 } });
