import { calculateProjectionsInChunks } from '../engine';
import { listSplits } from './strategies';
import type { DeterministicRun, RunSource, ScenarioDetail } from './types';

export function isRunStale(detail: ScenarioDetail, run: RunSource): boolean {
  return run.inputsHash !== detail.inputsHash;
}

export async function createDeterministicRun(source: RunSource): Promise<DeterministicRun> {
  const projections = await calculateProjectionsInChunks(
    source.inputs,
    listSplits(source.content.strategies),
    {},
  );
  const strategies = projections.map(({ series: { debt, portfolio, netWorth }, ...totals }) => ({
    ...totals,
    series: { debt, portfolio, netWorth },
  }));
  return { ...source, strategies };
}
