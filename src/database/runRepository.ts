import { v4 as createUuid } from 'uuid';

import { MODEL_VERSION } from '../engine';
import { mapInChunks } from '../engine/chunkedRunner';
import { listSplits } from '../scenario/strategies';
import type {
  DeterministicRun,
  RunSource,
  RunSummary,
  ScenarioContent,
  SimulationRun,
  StrategyResult,
} from '../scenario/types';
import type { SqlConnection, SqlValue } from '../services/sqlite';
import { insertRows, parseOrNull } from './rows';
import { storedSimulationSchema, storedStrategyResultSchema } from './storedResultShapes';
import { storedContentSchema, storedInputsSchema } from './storedShapes';

type RunKind = 'deterministic' | 'montecarlo';
type RunRow = { runAt: string; inputsHash: string; summary: string; content: string; inputs: string };
type ResultRow = Record<string, SqlValue> & { otherTotals: string; series: string };
type RunWrite = { kind: RunKind; source: RunSource; summary: object; resultRows: object[] };

/** Keeps only the latest run of each kind: deleting the old run cascades to its results. */
async function replaceRun(connection: SqlConnection, scenarioId: string, write: RunWrite): Promise<void> {
  const { kind, summary } = write;
  const { runAt, inputsHash, content, inputs } = write.source;
  await connection.runAsync('DELETE FROM run WHERE scenarioId = ? AND kind = ?', [scenarioId, kind]);
  await insertRows(connection, 'run', [
    {
      scenarioId,
      kind,
      runAt,
      inputsHash,
      modelVersion: MODEL_VERSION,
      isStale: false,
      summary,
      content,
      inputs,
    },
  ]);
  // One statement per split, so that serialising the series never fills a frame.
  for (const row of write.resultRows) {
    await insertRows(connection, 'runResult', [{ id: createUuid(), scenarioId, kind, ...row }]);
  }
}

export function replaceDeterministicRun(
  connection: SqlConnection,
  scenarioId: string,
  run: DeterministicRun,
  summary: RunSummary,
): Promise<void> {
  const resultRows = run.strategies.map((result) => {
    const { debtSplitPct, debtFreeMonth, totalInterest, endPortfolio, endNetWorth, series, ...otherTotals } =
      result;
    return { debtSplitPct, debtFreeMonth, totalInterest, endPortfolio, endNetWorth, otherTotals, series };
  });
  return replaceRun(connection, scenarioId, { kind: 'deterministic', source: run, summary, resultRows });
}

export function replaceSimulationRun(connection: SqlConnection, scenarioId: string, run: SimulationRun) {
  const { strategies, ...summary } = run.result;
  const resultRows = strategies.map(({ debtSplitPct, meanEndNetWorth, p10, p50, p90 }) => ({
    debtSplitPct,
    sims: summary.simulationCount,
    endNetWorth: meanEndNetWorth,
    p10: p10.at(-1),
    p50: p50.at(-1),
    p90: p90.at(-1),
    series: { p10, p50, p90 },
  }));
  return replaceRun(connection, scenarioId, { kind: 'montecarlo', source: run, summary, resultRows });
}

/** Marks each run stale or current. A current run adopts `content`, whose currency may have changed. */
export async function updateRunStaleness(
  connection: SqlConnection,
  scenarioId: string,
  inputsHash: string,
  content: ScenarioContent,
): Promise<void> {
  await connection.runAsync(
    `UPDATE run SET isStale = (inputsHash <> ?), content = CASE WHEN inputsHash = ? THEN ? ELSE content END
     WHERE scenarioId = ?`,
    [inputsHash, inputsHash, JSON.stringify(content), scenarioId],
  );
}

/**
 * An unreadable run is returned as null: the scenario then shows as not run, and can be run again.
 * The source is parsed before the results are queried, so the two never share a turn of the event loop.
 */
async function readRun<Run>(
  connection: SqlConnection,
  key: [scenarioId: string, kind: RunKind],
  parseResults: (runRow: RunRow, resultRows: ResultRow[]) => Promise<Run>,
): Promise<(RunSource & Run) | null> {
  const [runRow] = await connection.getAllAsync<RunRow>(
    'SELECT * FROM run WHERE scenarioId = ? AND kind = ?',
    key,
  );
  const source = runRow && parseOrNull(() => parseRunSource(runRow));
  if (!source) return null;
  const resultRows = await connection.getAllAsync<ResultRow>(
    'SELECT * FROM runResult WHERE scenarioId = ? AND kind = ? ORDER BY debtSplitPct DESC',
    key,
  );
  const results = await parseResults(runRow, resultRows).catch(() => null);
  return results && { ...source, ...results };
}

function parseRunSource({ runAt, inputsHash, content, inputs }: RunRow): RunSource {
  return {
    runAt,
    inputsHash,
    content: storedContentSchema.parse(JSON.parse(content)),
    inputs: storedInputsSchema.parse(JSON.parse(inputs)),
  };
}

function parseStrategyResult(row: ResultRow): StrategyResult {
  return storedStrategyResultSchema.parse({
    ...row,
    ...JSON.parse(row.otherTotals),
    series: JSON.parse(row.series),
  });
}

export async function readDeterministicRun(
  connection: SqlConnection,
  scenarioId: string,
): Promise<DeterministicRun | null> {
  const run = await readRun(connection, [scenarioId, 'deterministic'], async (_, resultRows) => ({
    strategies: await mapInChunks(resultRows, parseStrategyResult),
  }));
  const hasEverySplit = run !== null && run.strategies.length === listSplits(run.content.strategies).length;
  return hasEverySplit ? run : null;
}

export function readSimulationRun(
  connection: SqlConnection,
  scenarioId: string,
): Promise<SimulationRun | null> {
  return readRun(connection, [scenarioId, 'montecarlo'], async (runRow, resultRows) => ({
    result: storedSimulationSchema.parse({
      ...JSON.parse(runRow.summary),
      strategies: resultRows.map((row) => ({
        debtSplitPct: row.debtSplitPct,
        meanEndNetWorth: row.endNetWorth,
        ...JSON.parse(row.series),
      })),
    }),
  }));
}
