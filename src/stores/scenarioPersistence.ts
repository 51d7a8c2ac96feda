import type { PlanAllowances } from '../config/plans';
import type { Database } from '../database/database';
import {
  readDeterministicRun,
  readSimulationRun,
  replaceDeterministicRun,
  updateRunStaleness,
} from '../database/runRepository';
import {
  countScenarios,
  insertScenarios,
  readScenarios,
  readSummaries,
  updateScenario,
} from '../database/scenarioRepository';
import { serializeInputs } from '../engine';
import { summarizeRun } from '../scenario/headline';
import { deriveScenarioInputs } from '../scenario/inputs';
import { createDeterministicRun } from '../scenario/runs';
import type { Scenario, ScenarioContent, ScenarioDetail, ScenarioSummary } from '../scenario/types';
import type { SqlConnection } from '../services/sqlite';
import type { AppServices } from '../services/types';

export type ScenarioDependencies = Pick<AppServices, 'hashText' | 'getNow'> & {
  database: Database;
  getAllowances(): PlanAllowances;
};

export class PlanLimitError extends Error {
  constructor(scenarioCount: number, maxScenarioCount: number) {
    super(`scenarioCount ${scenarioCount} would exceed maxScenarioCount ${maxScenarioCount}`);
  }
}

/** Call inside the transaction, so that concurrent additions cannot pass the limit together. */
export async function insertWithinPlanLimit(
  connection: SqlConnection,
  scenarios: Scenario[],
  { maxScenarioCount }: PlanAllowances,
): Promise<void> {
  const scenarioCount = (await countScenarios(connection)) + scenarios.length;
  if (scenarioCount > maxScenarioCount) throw new PlanLimitError(scenarioCount, maxScenarioCount);
  await insertScenarios(connection, scenarios);
}

async function deriveHashedInputs(content: ScenarioContent, { hashText }: ScenarioDependencies) {
  const inputs = deriveScenarioInputs(content);
  return { inputs, inputsHash: await hashText(serializeInputs(inputs)) };
}

/** Resolves to null when the scenario is missing or unreadable. */
export async function readScenarioDetail(
  connection: SqlConnection,
  scenarioId: string,
  dependencies: ScenarioDependencies,
): Promise<ScenarioDetail | null> {
  const [scenario] = await readScenarios(connection, [scenarioId]);
  if (!scenario) return null;
  return {
    ...scenario,
    ...(await deriveHashedInputs(scenario.content, dependencies)),
    run: await readDeterministicRun(connection, scenarioId),
    simulation: await readSimulationRun(connection, scenarioId),
  };
}

export type SaveRequest = { scenarioId: string; content: ScenarioContent; shouldRun: boolean };

/**
 * Inserts or updates a scenario with its lump sums and results. Call inside a transaction.
 * Without `shouldRun`, a run whose inputs still match is recomputed for the strategies now on and keeps
 * its date; any other run becomes stale.
 */
export async function writeScenario(
  connection: SqlConnection,
  { scenarioId, content, shouldRun }: SaveRequest,
  dependencies: ScenarioDependencies,
): Promise<{ detail: ScenarioDetail; summary: ScenarioSummary }> {
  const allowances = dependencies.getAllowances();
  const now = dependencies.getNow().toISOString();
  const [previous] = await readScenarios(connection, [scenarioId]);
  const previousRun = shouldRun ? null : await readDeterministicRun(connection, scenarioId);
  const { inputs, inputsHash } = await deriveHashedInputs(content, dependencies);
  const scenario = { id: scenarioId, createdAt: previous?.createdAt ?? now, updatedAt: now, content };

  if (previous) await updateScenario(connection, scenario);
  else await insertWithinPlanLimit(connection, [scenario], allowances);
  await updateRunStaleness(connection, scenarioId, inputsHash, content);

  let run = previousRun;
  if (shouldRun || run?.inputsHash === inputsHash) {
    const runAt = previousRun?.runAt ?? now;
    run = await createDeterministicRun({ runAt, inputsHash, content, inputs });
    await replaceDeterministicRun(connection, scenarioId, run, summarizeRun(run));
  }

  const simulation = await readSimulationRun(connection, scenarioId);
  const [summary] = await readSummaries(connection, scenarioId);
  return { detail: { ...scenario, inputs, inputsHash, run, simulation }, summary };
}
