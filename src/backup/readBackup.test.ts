import { readFileSync } from 'node:fs';

import { createBackupText, createPickedFile } from '../../test/backupFiles';
import { createContent, familyHome } from '../../test/fixtures/scenarios';
import { readBackup } from './readBackup';

// The fixture is frozen: every later release must read it unchanged.
const fixtureText = readFileSync('test/fixtures/backup-v1.json', 'utf8');
const fixture = JSON.parse(fixtureText);

const readText = (text) => readBackup(createPickedFile(text));

/** The fixture as JSON, with `transformObject` applied to every object in it. */
function transformFixture(transformObject) {
  const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);
  return JSON.stringify(fixture, (_key, value) => (isObject(value) ? transformObject(value) : value));
}

it('reads every field of the version 1 fixture', async () => {
  expect(await readText(fixtureText)).toEqual({
    contents: { scenarios: fixture.scenarios, exportedAt: fixture.exportedAt },
  });
});

it.each([
  ['a byte-order mark', `\uFEFF${fixtureText}`],
  ['CRLF line ends', fixtureText.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(fixture, null, '\t')],
  ['no whitespace', JSON.stringify(fixture)],
  ['reversed key order', transformFixture((object) => Object.fromEntries(Object.entries(object).reverse()))],
  ['unknown keys', transformFixture((object) => ({ ...object, entitlement: 'premium' }))],
  ['an invalid exportedAt', JSON.stringify({ ...fixture, exportedAt: 'yesterday' })],
])('reads the same scenarios from a file with %s', async (_variant, text) => {
  expect((await readText(text)).contents.scenarios).toEqual(fixture.scenarios);
});

it.each([
  ['an empty file', ' \n', 'empty'],
  ['a CSV file', 'Month,Debt\n1,100\n', 'notJson'],
  ['a truncated file', fixtureText.slice(0, 900), 'damaged'],
  ['another app’s JSON', '{"version":1,"scenarios":[]}', 'otherApp'],
  ['a top-level array', '[]', 'otherApp'],
  ['a top-level null', 'null', 'otherApp'],
  ['a missing version', createBackupText([familyHome], { version: undefined }), 'noVersion'],
  ['an empty list', createBackupText([]), 'noScenarios'],
  ['a missing list', createBackupText(undefined), 'noScenarios'],
])('refuses %s', async (_variant, text, reason) => {
  expect(await readText(text)).toEqual({ refusal: { reason } });
});

it('reports a newer version before looking at its scenarios', async () => {
  expect(await readText(createBackupText({ layout: 'new' }, { version: 2 }))).toEqual({
    refusal: { reason: 'newerVersion', version: 2 },
  });
});

it('refuses the whole file when one scenario is invalid', async () => {
  const text = createBackupText([familyHome, createContent({ loan: { annualRatePct: 45 } })]);

  expect(await readText(text)).toEqual({
    refusal: expect.objectContaining({ reason: 'invalidScenario', index: 1 }),
  });
});

it('refuses a file that cannot be read', async () => {
  const file = {
    ...createPickedFile(fixtureText),
    readText: () => Promise.reject(new Error('Read failure')),
  };

  expect(await readBackup(file)).toEqual({ refusal: { reason: 'unreadable' } });
});

it('reads a file of exactly 20 MB', async () => {
  expect(await readBackup({ ...createPickedFile(fixtureText), sizeBytes: 20_000_000 })).toHaveProperty(
    'contents',
  );
});

it('refuses a file over 20 MB without reading it', async () => {
  const file = { name: 'large.json', sizeBytes: 20_000_001, readText: jest.fn() };

  expect(await readBackup(file)).toEqual({ refusal: { reason: 'tooLarge', sizeBytes: 20_000_001 } });
  expect(file.readText).not.toHaveBeenCalled();
});

it('refuses 5,001 scenarios before validating any', async () => {
  expect(await readText(createBackupText(Array(5001).fill(null)))).toEqual({
    refusal: { reason: 'tooMany', scenarioCount: 5001 },
  });
});
