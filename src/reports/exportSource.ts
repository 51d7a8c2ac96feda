import type { ScenarioInputs } from '../engine';
import { isRunStale } from '../scenario/runs';
import { selectUnlockedResults } from '../scenario/strategies';
import type { ScenarioContent, ScenarioDetail, SimulationRun, StrategyResult } from '../scenario/types';
import type { Formatter } from '../utils/formatter';

type ExportOptions = { formatter: Formatter; maxHybridCount: number; isTodaysMoney: boolean };

/** What the CSV and the PDF are built from. Every result in it matches `inputs`. */
export type ExportSource = ExportOptions & {
  content: ScenarioContent;
  inputs: ScenarioInputs;
  runAt: string;
  /** The unlocked strategies, by descending split. */
  results: StrategyResult[];
  simulation: SimulationRun | null;
};

/** null when the scenario's run is stale or missing. A stale simulation is left out. */
export function createExportSource(detail: ScenarioDetail, options: ExportOptions): ExportSource | null {
  const { content, inputs, run, simulation } = detail;
  if (!run || isRunStale(detail, run)) return null;
  return {
    ...options,
    content,
    inputs,
    runAt: run.runAt,
    results: selectUnlockedResults(run.strategies, content.strategies, options.maxHybridCount),
    // The strategies that are on may have changed since the simulation, without making it stale.
    simulation: simulation && !isRunStale(detail, simulation) ? { ...simulation, content } : null,
  };
}
