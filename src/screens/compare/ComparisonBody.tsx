import { useMemo, useState } from 'react';

import { LoadingState } from '../../components/common/EmptyState';
import { useScenarioDetail } from '../../hooks/useScenarioDetail';
import { usePlanAllowances, useSettings } from '../../hooks/useStores';
import { isRunStale } from '../../scenario/runs';
import type { ScenarioDetail, ScenarioSummary } from '../../scenario/types';
import { createComparison, type RunDetail } from './comparison';
import { InputsCard } from './InputsCard';
import { OverviewCard } from './OverviewCard';
import { ResultsCard } from './ResultsCard';
import type { Pair } from './selection';
import { RunNotice, UnreadableNotice } from './SideNotice';
import { useSideFormatters } from './useSideFormatters';

const hasRun = (detail?: ScenarioDetail): detail is RunDetail => Boolean(detail?.run);

/** Loads both scenarios, and shows as much of the comparison as their states allow. */
export function ComparisonBody({ summaries }: { summaries: Pair<ScenarioSummary> }) {
  const loads = [useScenarioDetail(summaries[0].id), useScenarioDetail(summaries[1].id)];
  const [first, second] = loads.map(({ detail }) => detail);
  const [preferredSplitPct, setPreferredSplitPct] = useState<number | null>(null);
  if (loads.some(({ detail, hasFailed }) => !detail && !hasFailed)) return <LoadingState />;

  return (
    <>
      {loads.map(({ detail, retryLoad }, index) => {
        const { id, name } = summaries[index];
        if (!detail) return <UnreadableNotice key={id} name={name} onRetry={retryLoad} />;
        return (!detail.run || isRunStale(detail, detail.run)) && <RunNotice key={id} detail={detail} />;
      })}
      {hasRun(first) && hasRun(second) && (
        <ResultCards
          first={first}
          second={second}
          preferredSplitPct={preferredSplitPct}
          onSelectSplit={setPreferredSplitPct}
        />
      )}
      {first && second && <InputsCard key={first.id + second.id} first={first} second={second} />}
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
