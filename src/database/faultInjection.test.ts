import { dumpDatabase } from '../../test/databaseDump';
import { fullScenario } from '../../test/fixtures/fullScenario';
import { carLoan } from '../../test/fixtures/scenarios';
import { createTestServices, openTestStores } from '../../test/testServices';
import { openAppStores } from '../stores/appStores';

const SEED = {
  isPremium: true,
  scenarios: [{ content: fullScenario, simulationCount: 10 }, { content: carLoan }],
};

const createSave = (scenarioId) => (stores) =>
  stores.scenarioStore
    .getState()
    .saveScenario({ scenarioId, content: { ...fullScenario, horizonYears: 12 }, shouldRun: true });

const OPERATIONS = {
  'saving a new scenario': createSave('new'),
  'saving an existing scenario': createSave('seed-0'),
  duplicating: (stores) => stores.scenarioStore.getState().duplicateScenario('seed-0'),
  deleting: (stores) => stores.scenarioStore.getState().deleteScenario('seed-0'),
  importing: (stores) => stores.scenarioStore.getState().importScenarios([fullScenario, carLoan]),
  'deleting all data': (stores) => stores.deleteAllData(),
};

/** Makes the statement at `failingIndex` fail, counted from now. */
function injectFailure(services, failingIndex) {
  let statementIndex = 0;
  services.device.onStatement = () => {
    if (statementIndex++ === failingIndex) throw new Error(`Injected failure at statement ${failingIndex}`);
  };
}

/** The number of statements that `operation` runs, through its last COMMIT. */
async function countStatements(services, operation) {
  const statements = [];
  services.device.onStatement = (sql) => void statements.push(sql);
  await operation();
  expect(statements).toContain('COMMIT');
  return statements.lastIndexOf('COMMIT') + 1;
}

describe.each(Object.entries(OPERATIONS))('a failure at each statement of %s', (_, runOperation) => {
  let statementCount;
  beforeAll(async () => {
    const { services, stores } = await openTestStores(SEED);
    statementCount = await countStatements(services, () => runOperation(stores));
  });

  it('rejects and leaves the database and the list as they were', async () => {
    for (let failingIndex = 0; failingIndex < statementCount; failingIndex += 1) {
      const { services, stores } = await openTestStores(SEED);
      const readState = async () => [
        await dumpDatabase(services.storage),
        stores.scenarioStore.getState().summaries,
      ];
      const stateBefore = await readState();
      injectFailure(services, failingIndex);

      await expect(runOperation(stores)).rejects.toThrow(`statement ${failingIndex}`);

      expect(await readState()).toEqual(stateBefore);
    }
  });

  it('succeeds on the next attempt', async () => {
    for (let failingIndex = 0; failingIndex < statementCount; failingIndex += 1) {
      const { services, stores } = await openTestStores(SEED);
      const summariesBefore = stores.scenarioStore.getState().summaries;
      injectFailure(services, failingIndex);
      await expect(runOperation(stores)).rejects.toThrow();

      await runOperation(stores);

      expect(stores.scenarioStore.getState().summaries).not.toEqual(summariesBefore);
    }
  });
});

it('leaves the database unmigrated after a failure at each statement of the migration', async () => {
  const referenceServices = createTestServices();
  const statementCount = await countStatements(referenceServices, () => openAppStores(referenceServices));

  for (let failingIndex = 0; failingIndex < statementCount; failingIndex += 1) {
    const services = createTestServices();
    injectFailure(services, failingIndex);

    expect(await openAppStores(services)).toEqual({ failureReason: 'unreadable' });

    expect(await dumpDatabase(services.storage)).toEqual({ version: 0, schema: [], rowsByTable: {} });
  }
});
