import { createBackupText, createPickedFile } from '../../test/backupFiles';
import fixture from '../../test/fixtures/backup-v1.json';
import { createContent, familyHome } from '../../test/fixtures/scenarios';
import { createFormatter } from '../utils/formatter';
import { describeRefusal } from './describeRefusal';
import { readBackup } from './readBackup';

const { formatNumber } = createFormatter({
  decimalSeparator: '.',
  groupingSeparator: ',',
  currency: 'AUD',
  currencyDisplay: 'symbol',
});

/** The scenario, field, found and allowed texts for a file whose second scenario is `scenario`. */
async function describeScenario(scenario) {
  const { refusal } = await readBackup(createPickedFile(createBackupText([familyHome, scenario])));
  return describeRefusal(refusal, formatNumber).details.map(({ value }) => value);
}

function listPaths(value, path = []) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [...path, key],
    ...listPaths(child, [...path, key]),
  ]);
}

function replaceAtPath(root, [key, ...remainingPath], value) {
  const child = remainingPath.length === 0 ? value : replaceAtPath(root[key], remainingPath, value);
  return Object.assign(Array.isArray(root) ? [...root] : { ...root }, { [key]: child });
}

const lumpSum = { date: '2030-06-15', amount: 100, target: 'debt' };

it.each([
  [
    { loan: { annualRatePct: 45 } },
    'Interest rate (loan.annualRatePct)',
    '45',
    'Enter a rate from 0% to 30%',
  ],
  [
    { loan: { balance: '520,000' } },
    'Balance (loan.balance)',
    'The text “520,000”',
    'Enter an amount from 0 to 100 million, as a plain number without quotes',
  ],
  [
    { loan: { frequency: 'daily' } },
    'Repayment frequency (loan.frequency)',
    'The text “daily”',
    'Use one of: weekly, fortnightly, monthly',
  ],
  [
    { loan: { overpaymentCap: { kind: 'ratio' } } },
    'Kind of overpayment limit (loan.overpaymentCap.kind)',
    'The text “ratio”',
    'Use one of: percent, amount',
  ],
  [
    { lumpSums: [lumpSum, { ...lumpSum, date: '15/06/2030' }] },
    'Lump sum date, item 2 (lumpSums[1].date)',
    'The text “15/06/2030”',
    'Choose a real date, written like 2030-06-15',
  ],
  [
    { lumpSums: [{ ...lumpSum, date: '2090-01-01' }] },
    'Lump sum date, item 1 (lumpSums[0].date)',
    'The text “2090-01-01”',
    'Choose a date from Jan 2027 to Dec 2051',
  ],
  [{ lumpSums: Array(601).fill(null) }, 'Lump sums (lumpSums)', 'A list of 601', 'Keep to 600 or fewer'],
  [{ tax: undefined }, 'Tax (tax)', 'Nothing: it is missing', 'Use a group of fields in curly brackets'],
])('names the scenario, field, value and rule (case %#)', async (overrides, ...expectedTexts) => {
  expect(await describeScenario(createContent(overrides))).toEqual([
    'Family home (number 2)',
    ...expectedTexts,
  ]);
});

it('identifies an entry that is not an object by its position', async () => {
  expect((await describeScenario(7)).slice(0, 3)).toEqual(['Number 2', 'The whole scenario', '7']);
});

it('shortens a long value', async () => {
  const [, , foundText] = await describeScenario(createContent({ name: 'x'.repeat(10_000) }));

  expect(foundText).toBe(`The text “${'x'.repeat(60)}…”`);
});

it('has a field name and a rule in the app’s words for every field', async () => {
  const [, scenario] = fixture.scenarios;

  for (const path of listPaths(scenario)) {
    const [, fieldText, , allowedText] = await describeScenario(replaceAtPath(scenario, path, undefined));
    expect(fieldText).not.toContain('undefined');
    expect(allowedText).toMatch(/^(Enter|Choose|Use) /);
  }
});

it('rounds the size of an oversized file up', () => {
  expect(describeRefusal({ reason: 'tooLarge', sizeBytes: 20_000_001 }, formatNumber).body).toBe(
    'It is 20.1 MB, and a backup can be up to 20 MB.',
  );
});
