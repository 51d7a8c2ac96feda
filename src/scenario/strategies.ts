import { DEBT_FIRST_SPLIT_PCT, INVEST_FIRST_SPLIT_PCT } from '../engine';
import type { StrategyConfig } from './types';

export type StrategyKind = 'debtFirst' | 'hybrid' | 'investFirst';

export function getStrategyKind(debtSplitPct: number): StrategyKind {
  if (debtSplitPct === DEBT_FIRST_SPLIT_PCT) return 'debtFirst';
  return debtSplitPct === INVEST_FIRST_SPLIT_PCT ? 'investFirst' : 'hybrid';
}

/** The distinct splits that are on, descending. Hybrids beyond `maxHybridCount` are locked and left out. */
export function listSplits(strategies: StrategyConfig, maxHybridCount = Infinity): number[] {
  const splitsPct = new Set(strategies.hybridSplitsPct.slice(0, maxHybridCount));
  if (strategies.debtFirst) splitsPct.add(DEBT_FIRST_SPLIT_PCT);
  if (strategies.investFirst) splitsPct.add(INVEST_FIRST_SPLIT_PCT);
  return [...splitsPct].sort((first, second) => second - first);
}

/** The entries of `results` whose split is on and not locked. */
export function selectUnlockedResults<Result extends { debtSplitPct: number }>(
  results: Result[],
  strategies: StrategyConfig,
  maxHybridCount: number,
): Result[] {
  const splitsPct = listSplits(strategies, maxHybridCount);
  return results.filter((result) => splitsPct.includes(result.debtSplitPct));
}

/** The first and last of a list by split: the two strategies that the headline compares. */
export function selectOuterEntries<Entry>(entries: Entry[]): Entry[] {
  return entries.filter((_, index) => index === 0 || index === entries.length - 1);
}
