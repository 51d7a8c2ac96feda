import { useMemo } from 'react';

import type { ScenarioInputs } from '../../../engine';
import { calculateSavingsBaseline, createStrategyNotes } from '../../../reports/strategyNotes';
import { createStrategyRows, type StrategyRow } from '../../../reports/strategyRows';
import { useCardWidth } from '../useCardWidth';
import type { RunReport } from '../useRunReport';
import { StrategyCard } from './StrategyCard';

/** Estimates at normal text size. A statistic is at least as wide as its label. */
const CHARACTER_WIDTH = 9;
const MIN_STATISTIC_WIDTH = 76;
const TOTAL_GAP_WIDTH = 24;

function estimateStatisticsWidth({ debtFree, totalInterest, portfolio }: StrategyRow): number {
  return [debtFree, totalInterest, portfolio].reduce(
    (width, { text }) => width + Math.max(MIN_STATISTIC_WIDTH, text.length * CHARACTER_WIDTH),
    TOTAL_GAP_WIDTH,
  );
}

type StrategyCardsProps = {
  report: RunReport;
  /** The inputs without a trial's return, on which the savings baseline does not depend. */
  savedInputs: ScenarioInputs;
};

/** All cards share one layout, so that the same figure is in the same position on each. */
export function StrategyCards({ report, savedInputs }: StrategyCardsProps) {
  const { results, inputs, moneyBasis, formatter } = report;
  const cardWidth = useCardWidth();
  const baseline = useMemo(() => calculateSavingsBaseline(savedInputs), [savedInputs]);
  const rows = createStrategyRows(results, inputs, moneyBasis, formatter);
  const isStacked = rows.some((row) => estimateStatisticsWidth(row) > cardWidth);

  return rows.map((row, index) => (
    <StrategyCard
      key={row.debtSplitPct}
      row={row}
      notes={createStrategyNotes(results[index], { ...report, baseline })}
      report={report}
      isStacked={isStacked}
    />
  ));
}
