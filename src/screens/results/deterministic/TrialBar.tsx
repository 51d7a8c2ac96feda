import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useRunScenario } from '../../../hooks/useRunScenario';
import { resultsText } from '../../../locales/en/results';
import { getStrategyName } from '../../../locales/en/strategies';
import { getConvertedHeadline } from '../../../reports/headlineText';
import type { ScenarioDetail } from '../../../scenario/types';
import { createThemedStyles, layoutStyles } from '../../../styles/theme';
import { SPACING } from '../../../styles/tokens';
import type { RunReport } from '../useRunReport';

const text = resultsText.trial;

function describeOutcome({ results, moneyBasis, formatter }: RunReport): string {
  const headline = getConvertedHeadline(results, moneyBasis);
  if (headline.kind === 'tie') return text.tie;
  const amount = formatter.formatMoney(headline.amount);
  return headline.kind === 'single'
    ? text.single(amount)
    : text.higher(getStrategyName(headline.higherSplitPct), amount);
}

type TrialBarProps = { detail: ScenarioDetail; report: RunReport; onReset(): void };

/** Fixed under the scrolling body, so it marks every figure as a trial and never moves the slider. */
export function TrialBar({ detail, report, onReset }: TrialBarProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { runScenario, isRunning } = useRunScenario(detail);
  const { investment } = report.inputs;
  const outcome = describeOutcome(report);
  useAnnouncement(outcome);
  return (
    <View style={styles.bar}>
      <View style={[layoutStyles.contentColumn, styles.content]}>
        <View style={isLargeText ? styles.fullWidthMessage : layoutStyles.fill} accessible>
          <AppText variant="labelStrong">
            {text.title(report.formatter.formatPercent(investment.expectedReturnPct))}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {outcome}
          </AppText>
        </View>
        <View style={layoutStyles.row}>
          <Button label={text.reset} variant="text" isCompact onPress={onReset} />
          <Button
            label={text.keep}
            isCompact
            isLoading={isRunning}
            onPress={() => runScenario({ ...detail.content, investment })}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { backgroundColor: colors.accentTint },
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.small,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.small,
  },
  fullWidthMessage: { width: '100%' },
}));
