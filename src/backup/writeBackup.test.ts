import fc from 'fast-check';

import { debtSplitPctArbitrary, scenarioInputsArbitrary, SEEDED_RUNS } from '../../test/arbitraries';
import { createPickedFile } from '../../test/backupFiles';
import { carLoan, createContent, familyHome } from '../../test/fixtures/scenarios';
import { openTestStores } from '../../test/testServices';
import { REGIONS } from '../config/regions';
import { readBackup } from './readBackup';
import { writeBackup } from './writeBackup';

const exportedAt = new Date('2027-01-10T12:00:00Z');

/** Backs up `contents` under their indexes as ids. A null entry stands for an unreadable scenario. */
function writeContents(contents) {
  const readScenarios = async (ids) =>
    ids.flatMap((id) => (contents[id] ? { id, content: contents[id] } : []));
  return writeBackup({ scenarioIds: Object.keys(contents), readScenarios, exportedAt });
}

async function readFileText(fileText) {
  return (await readBackup(createPickedFile(fileText))).contents.scenarios;
}

const contentArbitrary = fc
  .record({
    inputs: scenarioInputsArbitrary,
    name: fc.string({ unit: 'grapheme', minLength: 1, maxLength: 12 }).map((name) => name.trim()),
    region: fc.constantFrom(...REGIONS),
    hybridSplitsPct: fc.uniqueArray(debtSplitPctArbitrary, { maxLength: 2 }),
  })
  .filter(({ name }) => name.length > 0 && name.length <= 60)
  .map(({ inputs, name, region, hybridSplitsPct }) => {
    const { dividendCreditPct, capitalGainsRatePct, ...tax } = inputs.tax;
    const overrides = {
      dividendCreditOverridePct: dividendCreditPct,
      capitalGainsRateOverridePct: capitalGainsRatePct,
    };
    return createContent({
      ...inputs,
      name,
      region,
      tax: { ...tax, ...overrides },
      strategies: { hybridSplitsPct },
    });
  });

/** Runs each stored scenario, and returns its inputs and figures in list order. */
async function runStoredScenarios(scenarioStore) {
  const { summaries, loadDetail, saveScenario } = scenarioStore.getState();
  const outcomes = [];
  for (const { id: scenarioId } of summaries) {
    await saveScenario({ scenarioId, content: (await loadDetail(scenarioId)).content, shouldRun: true });
    const { content, inputsHash, run } = await loadDetail(scenarioId);
    outcomes.push({ content, inputsHash, strategies: run.strategies });
  }
  return outcomes;
}

it('gives identical inputs and figures after export, Delete all data and import', async () => {
  const property = fc.asyncProperty(
    fc.array(contentArbitrary, { minLength: 1, maxLength: 3 }),
    async (contents) => {
      const { stores } = await openTestStores({ scenarios: contents.map((content) => ({ content })) });
      const { summaries, readStoredScenarios, importScenarios } = stores.scenarioStore.getState();
      const expectedOutcomes = await runStoredScenarios(stores.scenarioStore);

      const scenarioIds = summaries.map(({ id }) => id);
      const { fileTexts } = await writeBackup({
        scenarioIds,
        readScenarios: readStoredScenarios,
        exportedAt,
      });
      await stores.deleteAllData();
      await importScenarios(await readFileText(fileTexts[0]));

      const outcomes = await runStoredScenarios(stores.scenarioStore);
      expect(outcomes.map(({ content }) => content)).toEqual(contents);
      expect(outcomes).toEqual(expectedOutcomes);
    },
  );
  await fc.assert(property, { ...SEEDED_RUNS, numRuns: 25 });
});

it('writes only the format, the version, the date and the inputs', async () => {
  const { fileTexts } = await writeContents([familyHome]);

  expect(JSON.parse(fileTexts[0])).toEqual({
    format: 'sparepath-backup',
    version: 1,
    exportedAt: '2027-01-10T12:00:00.000Z',
    scenarios: [familyHome],
  });
});

it.each([
  ['unreadable', null],
  ['outside the input limits', createContent({ loan: { annualRatePct: 45 } })],
])('omits and reports a scenario that is %s', async (_problem, content) => {
  const { fileTexts, omittedIds } = await writeContents([familyHome, content, carLoan]);

  expect(omittedIds).toEqual(['1']);
  expect(await readFileText(fileTexts[0])).toEqual([familyHome, carLoan]);
});

it('starts a second file after 5,000 scenarios', async () => {
  const { fileTexts } = await writeContents(Array(5001).fill(familyHome));

  const files = await Promise.all(fileTexts.map(readFileText));
  expect(files.map((scenarios) => scenarios.length)).toEqual([5000, 1]);
});

it('starts a second file before 20 MB, counted in UTF-8 bytes', async () => {
  // 1 million characters take 3 MB, so six fit in a file.
  const largeContent = createContent({ tax: { bandId: '揭'.repeat(1_000_000) } });

  const { fileTexts } = await writeContents(Array(7).fill(largeContent));

  const files = await Promise.all(fileTexts.map(readFileText));
  expect(files.map((scenarios) => scenarios.length)).toEqual([6, 1]);
});
