import { createStore, type StoreApi } from 'zustand';

import { runMonteCarlo } from '../engine';
import { listSplits } from '../scenario/strategies';
import type { ScenarioDetail } from '../scenario/types';
import type { ScenarioState } from './scenarioStore';

export const SIMULATION_COUNTS = [500, 1000, 5000];
export const DEFAULT_SIMULATION_COUNT = 1000;

type SimulationOutcome = 'stored' | 'cancelled' | 'failed';

export type SimulationState = {
  /** At most one simulation runs at a time. `progressStore` holds its completed fraction, from 0 to 1. */
  activeRun: { scenarioId: string; simulationCount: number; progressStore: StoreApi<number> } | null;
  /** Supersedes the active run. Never rejects. */
  startSimulation(detail: ScenarioDetail, simulationCount: number): Promise<SimulationOutcome>;
  cancelSimulation(): void;
};

export function createSimulationStore(scenarioStore: StoreApi<ScenarioState>, getNow: () => Date) {
  let activeController: AbortController | null = null;

  const store = createStore<SimulationState>((set, get) => ({
    activeRun: null,

    async startSimulation({ id: scenarioId, content, inputs, inputsHash }, simulationCount) {
      get().cancelSimulation();
      activeController = new AbortController();
      const { signal } = activeController;
      const progressStore = createStore(() => 0);
      set({ activeRun: { scenarioId, simulationCount, progressStore } });

      try {
        const debtSplitsPct = listSplits(content.strategies);
        const runOptions = {
          debtSplitsPct,
          simulationCount,
          seed: inputsHash,
          onProgress: (fraction: number) => progressStore.setState(fraction),
          signal,
        };
        const result = await runMonteCarlo(inputs, runOptions);
        const simulation = { runAt: getNow().toISOString(), inputsHash, content, inputs, result };
        await scenarioStore.getState().saveSimulation(scenarioId, simulation, signal);
        return 'stored';
      } catch {
        return signal.aborted ? 'cancelled' : 'failed';
      } finally {
        if (!signal.aborted) set({ activeRun: null });
      }
    },

    cancelSimulation() {
      activeController?.abort();
      set({ activeRun: null });
    },
  }));

  // Deleting the scenario, alone or with all data, stops its run.
  scenarioStore.subscribe(({ summaries }) => {
    const { activeRun, cancelSimulation } = store.getState();
    if (activeRun && !summaries.some(({ id }) => id === activeRun.scenarioId)) cancelSimulation();
  });
  return store;
}
