import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand';

import { replaceSimulationRun } from '../database/runRepository';
import { deleteScenarioRow, readScenarios, readSummaries } from '../database/scenarioRepository';
import { mapInChunks } from '../engine/chunkedRunner';
import { scenariosText } from '../locales/en/scenarios';
import { createUniqueName } from '../scenario/names';
import type {
  Scenario,
  ScenarioContent,
  ScenarioDetail,
  ScenarioSummary,
  SimulationRun,
} from '../scenario/types';
import {
  insertWithinPlanLimit,
  readScenarioDetail,
  type SaveRequest,
  type ScenarioDependencies,
  writeScenario,
} from './scenarioPersistence';

/** Each write is one transaction. It rejects, changing nothing, on a database error or a `PlanLimitError`. */
export type ScenarioState = {
  summaries: ScenarioSummary[];
  /** The scenarios opened so far. */
  details: Record<string, ScenarioDetail | undefined>;
  /** Rejects when the scenario is missing or unreadable. */
  loadDetail(scenarioId: string): Promise<ScenarioDetail>;
  /** Creates the scenario when `scenarioId` is new. Repeating a request has no further effect. */
  saveScenario(request: SaveRequest): Promise<void>;
  /** Resolves to the copy's id. The copy is run if the original has been. */
  duplicateScenario(scenarioId: string): Promise<string>;
  deleteScenario(scenarioId: string): Promise<void>;
  /** Adds each under a new id, without running it. */
  importScenarios(contents: ScenarioContent[]): Promise<void>;
  /** Reads inputs only, and leaves out unreadable scenarios. Pass at most a few hundred ids. */
  readStoredScenarios(scenarioIds: string[]): Promise<Scenario[]>;
  /** Stores nothing if `signal` is aborted before the transaction ends. */
  saveSimulation(scenarioId: string, simulation: SimulationRun, signal: AbortSignal): Promise<void>;
};

export function createScenarioStore(dependencies: ScenarioDependencies, initialSummaries: ScenarioSummary[]) {
  const { database, getAllowances, getNow } = dependencies;

  return createStore<ScenarioState>((set, get) => ({
    summaries: initialSummaries,
    details: {},

    async loadDetail(scenarioId) {
      const cachedDetail = get().details[scenarioId];
      if (cachedDetail) return cachedDetail;
      const detail = await database.runQuery((connection) =>
        readScenarioDetail(connection, scenarioId, dependencies),
      );
      if (!detail) throw new Error(`Scenario "${scenarioId}" is missing or unreadable`);
      set(({ details }) => ({ details: { ...details, [scenarioId]: detail } }));
      return detail;
    },

    async saveScenario(request) {
      const { detail, summary } = await database.runTransaction((connection) =>
        writeScenario(connection, request, dependencies),
      );
      set(({ summaries, details }) => ({
        summaries: [summary, ...summaries.filter(({ id }) => id !== summary.id)],
        details: { ...details, [detail.id]: detail },
      }));
    },

    async duplicateScenario(scenarioId) {
      const { content, run } = await get().loadDetail(scenarioId);
      const existingNames = get().summaries.map((summary) => summary.name);
      const name = createUniqueName(content.name, existingNames, scenariosText.copySuffix);
      const copyId = createUuid();
      await get().saveScenario({
        scenarioId: copyId,
        content: { ...content, name },
        shouldRun: run !== null,
      });
      return copyId;
    },

    async deleteScenario(scenarioId) {
      await database.runTransaction((connection) => deleteScenarioRow(connection, scenarioId));
      set(({ summaries, details }) => ({
        summaries: summaries.filter(({ id }) => id !== scenarioId),
        details: { ...details, [scenarioId]: undefined },
      }));
    },

    async importScenarios(contents) {
      const now = getNow().toISOString();
      const scenarios = await mapInChunks(contents, (content) => ({
        id: createUuid(),
        createdAt: now,
        updatedAt: now,
        content,
      }));
      const summaries = await database.runTransaction(async (connection) => {
        // Reversed, because the list shows the last inserted row first.
        await insertWithinPlanLimit(connection, scenarios.reverse(), getAllowances());
        return readSummaries(connection);
      });
      set({ summaries });
    },

    readStoredScenarios: (scenarioIds) =>
      database.runQuery((connection) => readScenarios(connection, scenarioIds)),

    async saveSimulation(scenarioId, simulation, signal) {
      await database.runTransaction(async (connection) => {
        await replaceSimulationRun(connection, scenarioId, simulation);
        if (signal.aborted) throw new Error(`The simulation of scenario "${scenarioId}" was aborted`);
      });
      set(({ details }) => {
        const detail = details[scenarioId];
        return { details: { ...details, [scenarioId]: detail && { ...detail, simulation } } };
      });
    },
  }));
}
