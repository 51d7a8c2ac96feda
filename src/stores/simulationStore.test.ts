import { carLoan } from '../../test/fixtures/scenarios';
import { failStatements, openTestStores } from '../../test/testServices';

async function openSimulationStore(seedScenario = {}) {
  const scenarios = [{ content: carLoan, ...seedScenario }, { content: carLoan }];
  const { services, stores } = await openTestStores({ scenarios, isPremium: true });
  const detail = await stores.scenarioStore.getState().loadDetail('seed-0');
  const { startSimulation, cancelSimulation } = stores.simulationStore.getState();
  return {
    services,
    stores,
    cancelSimulation,
    startRun: (simulationCount) => startSimulation(detail, simulationCount),
    getActiveRun: () => stores.simulationStore.getState().activeRun,
    async readStoredCounts() {
      const rows = await services.storage.queryRows('SELECT DISTINCT sims FROM runResult WHERE sims > 1');
      return rows.map(({ sims }) => sims);
    },
  };
}

describe('startSimulation', () => {
  it('stores a finished run', async () => {
    const { startRun, readStoredCounts, getActiveRun } = await openSimulationStore();

    expect(await startRun(500)).toBe('stored');

    expect(await readStoredCounts()).toEqual([500]);
    expect(getActiveRun()).toBeNull();
  });

  it('reports progress without notifying the subscribers of the store', async () => {
    const { startRun, getActiveRun, stores } = await openSimulationStore();
    const outcome = startRun(5000);
    const { progressStore } = getActiveRun();
    const listener = jest.fn();
    stores.simulationStore.subscribe(listener);

    await outcome;

    expect(progressStore.getState()).toBe(1);
    expect(listener.mock.calls.map(([state]) => state.activeRun)).toEqual([null]);
  });

  it('keeps the previous run when the new one cannot be stored', async () => {
    const { services, startRun, readStoredCounts } = await openSimulationStore({ simulationCount: 500 });
    failStatements(services, 'INSERT INTO runResult');

    expect(await startRun(1000)).toBe('failed');

    expect(await readStoredCounts()).toEqual([500]);
  });

  it('supersedes a run that is still calculating', async () => {
    const { startRun, readStoredCounts } = await openSimulationStore();

    expect(await Promise.all([startRun(5000), startRun(500)])).toEqual(['cancelled', 'stored']);

    expect(await readStoredCounts()).toEqual([500]);
  });

  it('supersedes a run that is being written', async () => {
    const { services, startRun, readStoredCounts } = await openSimulationStore();
    let newerOutcome;
    services.device.onStatement = (sql) => {
      if (sql.includes('INSERT INTO runResult')) newerOutcome ??= startRun(500);
    };

    expect(await startRun(1000)).toBe('cancelled');

    expect(await newerOutcome).toBe('stored');
    expect(await readStoredCounts()).toEqual([500]);
  });
});

describe('a running simulation', () => {
  it.each([
    ['cancelSimulation', ({ cancelSimulation }) => cancelSimulation()],
    ['deleteScenario', ({ stores }) => stores.scenarioStore.getState().deleteScenario('seed-0')],
    ['deleteAllData', ({ stores }) => stores.deleteAllData()],
  ])('stops and stores nothing on %s', async (_actionName, stopRun) => {
    const context = await openSimulationStore();
    const outcome = context.startRun(5000);

    await stopRun(context);

    expect(await outcome).toBe('cancelled');
    expect(await context.readStoredCounts()).toEqual([]);
    expect(context.getActiveRun()).toBeNull();
  });

  it('continues when another scenario is deleted', async () => {
    const { startRun, stores } = await openSimulationStore();
    const outcome = startRun(5000);

    await stores.scenarioStore.getState().deleteScenario('seed-1');

    expect(await outcome).toBe('stored');
  });
});
