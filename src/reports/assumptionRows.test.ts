import { fixedRateScenario } from '../../test/fixtures/resultScenarios';
import { createContent, familyHome } from '../../test/fixtures/scenarios';
import { deriveScenarioInputs } from '../scenario/inputs';
import { createFormatter } from '../utils/formatter';
import { createAssumptionSections } from './assumptionRows';

function listRows(content) {
  const separators = { decimalSeparator: '.', groupingSeparator: ',' };
  const formatter = createFormatter({ ...separators, currency: content.currency, currencyDisplay: 'code' });
  return createAssumptionSections(content, deriveScenarioInputs(content), formatter).flatMap(
    ({ rows }) => rows,
  );
}

const findRow = (content, key) => listRows(content).find((row) => row.key === key);

it('has a row for every engine input', () => {
  const { loan, cashFlow, investment, tax, ...otherInputs } = deriveScenarioInputs(familyHome);
  const inputKeys = Object.keys({ ...otherInputs, ...loan, ...cashFlow, ...investment, ...tax });

  expect(listRows(familyHome).map((row) => row.key)).toEqual(expect.arrayContaining(inputKeys));
});

it('gives identical lump sums distinct keys', () => {
  const lumpSum = { date: '2030-03-15', amount: 500, target: 'debt' };
  const keys = listRows(createContent({ lumpSums: [lumpSum, lumpSum] })).map((row) => row.key);

  expect(new Set(keys).size).toBe(keys.length);
});

it('keeps the raw value and unit of a number', () => {
  expect(findRow(fixedRateScenario, 'rateChange.2029-07.rate')).toMatchObject({
    label: 'Rate from Jul 2029',
    text: '6.5% a year',
    value: 6.5,
    unit: 'percent',
  });
});

it('shows the repayment in the chosen frequency', () => {
  const content = createContent({
    loan: { balance: 26000, annualRatePct: 0, termMonths: 12, frequency: 'fortnightly' },
  });

  expect(findRow(content, 'repayment').text).toMatch(/1,000 a fortnight$/);
});
