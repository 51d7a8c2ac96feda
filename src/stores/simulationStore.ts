import { createStore, type StoreApi } from 'zustand';

import { runMonteCarlo } from '../engine';
import { listSplits } from '../scenario/strategies';
import type { ScenarioDetail } from '../scenario/types';
import type { ScenarioState } from './scenarioStore';

export type SimulationOutcome = 'stored' | 'cancelled' | 'failed';

export type SimulationState = {
  /** At most one simulation runs at a time. `progress` is from 0 to 1. */
  activeRun: { scenarioId: string; simulationCount: number; progress: number } | null;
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
      const setProgress = (progress: number) => {
        if (!signal.aborted) set({ activeRun: { scenarioId, simulationCount, progress } });
      };

      setProgress(0);
      try {
        const debtSplitsPct = listSplits(content.strategies);
        const runOptions = {
          debtSplitsPct,
          simulationCount,
          seed: inputsHash,
          onProgress: setProgress,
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
