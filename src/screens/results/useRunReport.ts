import { useMemo } from 'react';

import type { BalanceSeries, ProjectionTotals, ScenarioInputs } from '../../engine';
import { useFormatter } from '../../hooks/useFormatter';
import { useMoneyBasis } from '../../hooks/useMoneyBasis';
import { usePlanAllowances } from '../../hooks/useStores';
import type { MoneyBasis } from '../../reports/moneyBasis';
import { isRunStale } from '../../scenario/runs';
import { selectUnlockedResults } from '../../scenario/strategies';
import type { DeterministicRun, ScenarioDetail } from '../../scenario/types';
import type { Formatter } from '../../utils/formatter';

export type RunProps = { detail: ScenarioDetail; run: DeterministicRun };

/** What is needed to show a run. All of it comes from the run, so stale figures keep their dates and currency. */
export type RunReport = {
  inputs: ScenarioInputs;
  /** The unlocked strategies, by descending split. */
  results: ProjectionTotals[];
  getSeries(debtSplitPct: number): BalanceSeries;
  moneyBasis: MoneyBasis;
  formatter: Formatter;
  isStale: boolean;
};

export function useRunReport({ detail, run }: RunProps): RunReport {
  const { maxHybridCount } = usePlanAllowances();
  const moneyBasis = useMoneyBasis(run.inputs);
  const formatter = useFormatter(run.content.currency);
  const isStale = isRunStale(detail, run);
  const results = useMemo(
    () => selectUnlockedResults(run.strategies, run.content.strategies, maxHybridCount),
    [run, maxHybridCount],
  );
  return useMemo(() => {
    const seriesBySplit = Object.fromEntries(
      results.map(({ debtSplitPct, series }) => [debtSplitPct, series]),
    );
    const getSeries = (debtSplitPct: number) => seriesBySplit[debtSplitPct];
    return { inputs: run.inputs, results, getSeries, moneyBasis, formatter, isStale };
  }, [run, results, moneyBasis, formatter, isStale]);
}
