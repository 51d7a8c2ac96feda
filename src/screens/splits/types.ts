import type { ScenarioInputs } from '../../engine';
import type { MoneyBasis } from '../../reports/moneyBasis';
import type { Formatter } from '../../utils/formatter';

/** What each part of the screen needs to show a run's figures. */
export type DisplayProps = {
  inputs: ScenarioInputs;
  basis: MoneyBasis;
  formatter: Formatter;
  isStale: boolean;
};

export type SelectionProps = { selectedSplitPct: number; onSelect(splitPct: number): void };
