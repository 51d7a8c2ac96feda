import { dumpDatabase } from '../../test/databaseDump';
import { fullScenario } from '../../test/fixtures/fullScenario';
import { carLoan, createContent, familyHome } from '../../test/fixtures/scenarios';
import { openTestStores } from '../../test/testServices';
import { isRunStale } from '../scenario/runs';
import { openAppStores } from './appStores';
import { PlanLimitError } from './scenarioPersistence';

const SCENARIO_ID = 'seed-0';

async function openStore(seed = { scenarios: [{ content: familyHome }] }) {
  const { services, stores } = await openTestStores(seed);
  return {
    services,
    getState: stores.scenarioStore.getState,
    saveEdit: (overrides) =>
      stores.scenarioStore
        .getState()
        .saveScenario({ scenarioId: SCENARIO_ID, content: createContent(overrides), shouldRun: false }),
    /** The state that the next launch would read. */
    reopenState: async () => (await openAppStores(services)).stores.scenarioStore.getState(),
  };
}

describe('saving', () => {
  it('reads back every input and result after a restart', async () => {
    const { getState, reopenState } = await openStore({ isPremium: true });
    await getState().saveScenario({ scenarioId: 'new', content: fullScenario, shouldRun: true });

    const reopenedDetail = await (await reopenState()).loadDetail('new');

    expect(reopenedDetail).toEqual({ ...getState().details.new, content: fullScenario });
  });

  it('reads the lump sums of several scenarios across pages', async () => {
    const contents = [1, 2, 3].map((multiplier) =>
      createContent({
        lumpSums: Array.from({ length: 600 }, (_, index) => ({
          date: '2030-01-01',
          amount: index * multiplier,
          target: 'debt',
        })),
      }),
    );
    const { getState } = await openStore({
      scenarios: contents.map((content) => ({ content, shouldRun: false })),
    });

    const scenarios = await getState().readStoredScenarios(['seed-0', 'seed-1', 'seed-2']);

    expect(scenarios.map(({ content }) => content)).toEqual(contents);
  });

  it('stores 600 lump sums in order', async () => {
    const lumpSums = Array.from({ length: 600 }, (_, index) => ({
      date: '2030-01-01',
      amount: 600 - index,
      target: 'debt',
    }));
    const { saveEdit, reopenState } = await openStore();
    await saveEdit({ lumpSums });

    expect((await (await reopenState()).loadDetail(SCENARIO_ID)).content.lumpSums).toEqual(lumpSums);
  });

  it('adds one scenario when the same request is sent twice at once', async () => {
    const { getState, reopenState } = await openStore({});
    const request = { scenarioId: 'new', content: familyHome, shouldRun: true };
    await Promise.all([getState().saveScenario(request), getState().saveScenario(request)]);

    expect((await reopenState()).summaries).toHaveLength(1);
  });

  it('keeps only the latest result per split', async () => {
    const { services, getState } = await openStore();
    await getState().saveScenario({ scenarioId: SCENARIO_ID, content: carLoan, shouldRun: true });

    const rows = await services.storage.queryRows('SELECT debtSplitPct FROM runResult ORDER BY 1');
    expect(rows.map((row) => row.debtSplitPct)).toEqual([0, 50, 100]);
  });
});

describe('staleness', () => {
  it('keeps a stale run with the inputs and currency that produced it', async () => {
    const { saveEdit, reopenState } = await openStore();
    await saveEdit({ currency: 'GBP', cashFlow: { monthlySurplus: 1500 } });

    const detail = await (await reopenState()).loadDetail(SCENARIO_ID);

    expect([isRunStale(detail, detail.run), detail.run.content]).toEqual([true, familyHome]);
  });

  it('keeps the run current, with the new split, when a hybrid is added', async () => {
    const { getState, saveEdit } = await openStore();
    await saveEdit({ name: 'Renamed', strategies: { hybridSplitsPct: [50, 30] } });

    const detail = getState().details[SCENARIO_ID];
    expect([isRunStale(detail, detail.run), detail.run.strategies.length]).toEqual([false, 4]);
  });

  it('makes the summary current again when an edit is undone', async () => {
    const { getState, saveEdit } = await openStore();
    await saveEdit({ horizonYears: 20 });
    expect(getState().summaries[0].run.isStale).toBe(true);

    await saveEdit({});

    expect(getState().summaries[0].run.isStale).toBe(false);
  });

  it('marks the summary of another model version stale', async () => {
    const { services, reopenState } = await openStore();
    await services.storage.executeSql('UPDATE run SET modelVersion = 0');

    expect((await reopenState()).summaries[0].run.isStale).toBe(true);
  });
});

it('cascades a deletion to every dependent table', async () => {
  const { services, getState } = await openStore({
    scenarios: [{ content: fullScenario, simulationCount: 10 }],
  });
  await getState().deleteScenario(SCENARIO_ID);

  const { appState, ...scenarioTables } = (await dumpDatabase(services.storage)).rowsByTable;
  expect(Object.values(scenarioTables).flat()).toEqual([]);
});

it('rejects the second of two concurrent duplicates that together exceed the plan limit', async () => {
  const { getState } = await openStore({ scenarios: [{ content: familyHome }, { content: carLoan }] });

  const outcomes = await Promise.allSettled(
    ['seed-0', 'seed-1'].map((id) => getState().duplicateScenario(id)),
  );

  expect(outcomes.map((outcome) => outcome.reason)).toEqual([undefined, expect.any(PlanLimitError)]);
});

it('reads no series to build the list', async () => {
  const { services, reopenState } = await openStore();
  const statements = [];
  services.device.onStatement = (sql) => void statements.push(sql);

  const { summaries } = await reopenState();

  expect([summaries.length, statements.filter((sql) => sql.includes('runResult'))]).toEqual([1, []]);
});

describe('damaged rows', () => {
  it.each([
    "UPDATE runResult SET series = '{' WHERE debtSplitPct = 50",
    'DELETE FROM runResult WHERE debtSplitPct = 50',
    "UPDATE run SET inputs = 'null'",
  ])('opens the scenario as not run after %s', async (sql) => {
    const { services, reopenState } = await openStore();
    await services.storage.executeSql(sql);

    expect(await (await reopenState()).loadDetail(SCENARIO_ID)).toMatchObject({
      content: familyHome,
      run: null,
    });
  });

  it('opens a stored value that is outside the current input limits', async () => {
    const { services, reopenState } = await openStore();
    await services.storage.executeSql('UPDATE loan SET annualRatePct = 45');

    expect((await (await reopenState()).loadDetail(SCENARIO_ID)).content.loan.annualRatePct).toBe(45);
  });
});
