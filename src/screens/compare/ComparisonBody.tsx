import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/common/Card';
import { LoadingState } from '../../components/common/EmptyState';
import { useScenarioDetail } from '../../hooks/useScenarioDetail';
import { usePlanAllowances, useSettings } from '../../hooks/useStores';
import { isRunStale } from '../../scenario/runs';
import type { ScenarioDetail, ScenarioSummary } from '../../scenario/types';
import { SPACING } from '../../styles/tokens';
import { createComparison, type RunDetail } from './comparison';
import { InputsCard } from './InputsCard';
import { OverviewCard } from './OverviewCard';
import { ResultsCard } from './ResultsCard';
import type { Pair } from './selection';
import { RunNotice, UnreadableNotice } from './SideNotices';
import { useSideFormatters } from './useSideFormatters';

const hasRun = (detail?: ScenarioDetail): detail is RunDetail => Boolean(detail?.run);

/** Loads both scenarios, and shows as much of the comparison as their states allow. */
export function ComparisonBody({ summaries }: { summaries: Pair<ScenarioSummary> }) {
  const loads = [useScenarioDetail(summaries[0].id), useScenarioDetail(summaries[1].id)];
  const [first, second] = loads.map(({ detail }) => detail);
  const [preferredSplitPct, setPreferredSplitPct] = useState<number | null>(null);
  if (loads.some(({ detail, hasFailed }) => !detail && !hasFailed)) return <LoadingState />;

  const notices = loads.flatMap(({ detail, retryLoad }, index) => {
    const { id, name } = summaries[index];
    if (!detail) return <UnreadableNotice key={id} name={name} onRetry={retryLoad} />;
    return !detail.run || isRunStale(detail, detail.run) ? <RunNotice key={id} detail={detail} /> : [];
  });
  const inputsCard = first && second && (
    <InputsCard key={first.id + second.id} first={first} second={second} />
  );
  // A fresh duplicate has nothing to show yet, so the offer to edit it comes first.
  const hasSameInputs = first?.inputsHash === second?.inputsHash;

  return (
    <>
      {notices.length > 0 && <Card style={styles.notices}>{notices}</Card>}
      {hasSameInputs && inputsCard}
      {hasRun(first) && hasRun(second) && (
        <ResultCards
          first={first}
          second={second}
          preferredSplitPct={preferredSplitPct}
          onSelectSplit={setPreferredSplitPct}
        />
      )}
      {!hasSameInputs && inputsCard}
    </>
  );
}

type ResultCardsProps = {
  first: RunDetail;
  second: RunDetail;
  preferredSplitPct: number | null;
  onSelectSplit(debtSplitPct: number): void;
};

function ResultCards({ first, second, preferredSplitPct, onSelectSplit }: ResultCardsProps) {
  const { maxHybridCount } = usePlanAllowances();
  const isTodaysMoney = useSettings((settings) => settings.isTodaysMoney);
  const formatters = useSideFormatters([first.run.content.currency, second.run.content.currency]);
  const comparison = useMemo(
    () => createComparison([first, second], { preferredSplitPct, maxHybridCount, isTodaysMoney }),
    [first, second, preferredSplitPct, maxHybridCount, isTodaysMoney],
  );
  return (
    <>
      <OverviewCard comparison={comparison} formatters={formatters} onSelectSplit={onSelectSplit} />
      <ResultsCard sides={comparison.sides} formatters={formatters} />
    </>
  );
}

const styles = StyleSheet.create({ notices: { padding: SPACING.small, gap: SPACING.small } });
