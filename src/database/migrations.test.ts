import { readFileSync } from 'node:fs';
import path from 'node:path';

import { dumpDatabase } from '../../test/databaseDump';
import { fullScenario } from '../../test/fixtures/fullScenario';
import { createSqlJsDatabaseFile } from '../../test/sqlJsDatabaseFile';
import { createTestServices } from '../../test/testServices';
import { openAppStores } from '../stores/appStores';

async function openDatabaseBytes(bytes) {
  const services = createTestServices(createSqlJsDatabaseFile(bytes));
  return { ...(await openAppStores(services)), storage: services.storage };
}

/** The fixture is frozen. Every later release must open it. */
describe('the version 1 database', () => {
  const openFixture = () =>
    openDatabaseBytes(readFileSync(path.join(__dirname, '../../test/fixtures/database-v1.sqlite')));
  const loadDetail = async (scenarioId) =>
    (await openFixture()).stores.scenarioStore.getState().loadDetail(scenarioId);

  it('migrates to the schema of a fresh install', async () => {
    const { version, schema } = await dumpDatabase((await openDatabaseBytes()).storage);
    expect(await dumpDatabase((await openFixture()).storage)).toMatchObject({ version, schema });
  });

  it('opens with its list', async () => {
    const { summaries } = (await openFixture()).stores.scenarioStore.getState();
    expect(summaries.map(({ name, run }) => [name, run?.headline.kind])).toEqual([
      ['Family home', 'difference'],
      [fullScenario.name, 'difference'],
      ['Car loan', undefined],
    ]);
  });

  it('opens with every input', async () => {
    expect((await loadDetail('seed-1')).content).toEqual(fullScenario);
  });

  it('opens with its deterministic results', async () => {
    const { run } = await loadDetail('seed-0');
    expect(run.strategies.map((result) => result.endNetWorth.toFixed(2))).toEqual([
      '1009377.92',
      '1029506.12',
      '1058802.95',
    ]);
  });

  it('opens with its simulation', async () => {
    expect((await loadDetail('seed-0')).simulation.result.simulationCount).toBe(500);
  });

  it('opens with its settings', async () => {
    expect((await openFixture()).stores.settingsStore.getState()).toMatchObject({
      defaultRegion: 'NZ',
      currentLawRegions: ['NZ'],
      appearance: 'dark',
      currencyDisplay: 'prefixed',
      defaultInflationPct: 4.1,
    });
  });
});

it('reports a file that is not a database, and does not replace it', async () => {
  const { failureReason, storage } = await openDatabaseBytes(Buffer.from('Not SQLite. '.repeat(200)));

  expect(failureReason).toBe('unreadable');
  await expect(storage.queryRows('SELECT * FROM sqlite_master')).rejects.toThrow('file is not a database');
});
