import { range } from 'd3-array';

import { MAX_HYBRID_COUNT, SPLIT_STEP_PCT } from '../../config/inputLimits';
import { DEBT_FIRST_SPLIT_PCT, INVEST_FIRST_SPLIT_PCT } from '../../engine';
import { getStrategyKind, listSplits } from '../../scenario/strategies';
import type { StrategyConfig } from '../../scenario/types';

const STEPPED_SPLITS_PCT = range(INVEST_FIRST_SPLIT_PCT, DEBT_FIRST_SPLIT_PCT + 1, SPLIT_STEP_PCT);

/** The eleven steps and any of the scenario's hybrids that lie between them, ascending. */
export function listComparedSplits({ hybridSplitsPct }: StrategyConfig): number[] {
  return [...new Set([...STEPPED_SPLITS_PCT, ...hybridSplitsPct])].sort((first, second) => first - second);
}

/** Returns null when the scenario already has `MAX_HYBRID_COUNT` hybrids. */
export function addSplit(strategies: StrategyConfig, splitPct: number): StrategyConfig | null {
  const kind = getStrategyKind(splitPct);
  if (kind !== 'hybrid') return { ...strategies, [kind]: true };
  if (strategies.hybridSplitsPct.length >= MAX_HYBRID_COUNT) return null;
  return { ...strategies, hybridSplitsPct: [...strategies.hybridSplitsPct, splitPct] };
}

/** Returns null when `splitPct` is the only strategy that is on. */
export function removeSplit(strategies: StrategyConfig, splitPct: number): StrategyConfig | null {
  const remaining = {
    debtFirst: strategies.debtFirst && splitPct !== DEBT_FIRST_SPLIT_PCT,
    investFirst: strategies.investFirst && splitPct !== INVEST_FIRST_SPLIT_PCT,
    hybridSplitsPct: strategies.hybridSplitsPct.filter((hybridPct) => hybridPct !== splitPct),
  };
  return listSplits(remaining).length > 0 ? remaining : null;
}

/** Makes `splitPct` the first hybrid, the one that the free plan shows. Locked hybrids are kept. */
export function chooseFirstHybrid(strategies: StrategyConfig, splitPct: number): StrategyConfig {
  const { hybridSplitsPct } = strategies;
  const otherSplitsPct = hybridSplitsPct.includes(splitPct)
    ? hybridSplitsPct.filter((hybridPct) => hybridPct !== splitPct)
    : hybridSplitsPct.slice(1);
  return { ...strategies, hybridSplitsPct: [splitPct, ...otherSplitsPct] };
}
