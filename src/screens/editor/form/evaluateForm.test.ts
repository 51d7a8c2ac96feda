import { formatter } from '../../../../test/fixtures/formatter';
import {
  createContent,
  familyHome,
  largestScenario,
  smallestScenario,
} from '../../../../test/fixtures/scenarios';
import { createBlankFormValues, createFormValues } from './createFormValues';
import { evaluateForm } from './evaluateForm';

const evaluateChanges = (changes) =>
  evaluateForm({ ...createFormValues(familyHome, formatter), ...changes }, '.');

const rateChanges = [
  { effectiveYearMonth: '2032-01', annualRatePct: 7 },
  { effectiveYearMonth: '2029-07', annualRatePct: 6.5 },
];
const createCappedContent = (endYearMonth) =>
  createContent({
    loan: { rateChanges, overpaymentCap: { kind: 'amount', annualLimit: 10000.5, endYearMonth } },
  });

it.each([
  ['an ordinary scenario', familyHome],
  ['the largest amounts', largestScenario],
  ['the smallest amounts', smallestScenario],
  [
    'long fractions',
    createContent({ loan: { balance: 1e5 / 3, termMonths: 275 }, tax: { dividendCreditOverridePct: 1 / 7 } }),
  ],
  ['an override of zero', createContent({ tax: { capitalGainsRateOverridePct: 0 } })],
  ['no hybrid', createContent({ strategies: { hybridSplitsPct: [] } })],
  ['a cap without an end', createCappedContent(null)],
  ['a cap that ends with the fixed rate', createCappedContent('2029-06')],
  ['a cap with its own end', createCappedContent('2030-02')],
])('round-trips %s unchanged', (_, content) => {
  expect(evaluateForm(createFormValues(content, formatter), '.')).toEqual({ content, issues: [] });
});

it('finds exactly the four required entries empty in a blank form', () => {
  const { issues } = evaluateForm(createBlankFormValues(familyHome, formatter), '.');

  expect(issues.map(({ name, isEmpty }) => [name, isEmpty])).toEqual([
    ['balance', true],
    ['annualRatePct', true],
    ['termYears', true],
    ['monthlySurplus', true],
  ]);
});

it('lists issues in screen order', () => {
  const { issues } = evaluateChanges({ name: ' ', inflationPct: '99', balance: 'x' });

  expect(issues.map(({ name }) => name)).toEqual(['balance', 'inflationPct', 'name']);
});

it.each([
  ['25', '', 300],
  ['', '300', 300],
  ['22.5', '1', 271],
])('reads "%s" years and "%s" months as %d months', (termYears, termMonths, expectedMonths) => {
  expect(evaluateChanges({ termYears, termMonths }).content.loan.termMonths).toBe(expectedMonths);
});

it.each([
  ['50', '1', 'Enter a time from 1 month to 50 years'],
  ['0', '0', 'Enter a time from 1 month to 50 years'],
  ['25', '-3', 'Enter a time from 1 month to 50 years'],
  ['22.3', '', 'Enter whole years and months'],
  ['25', 'six', 'That can’t be read as a number'],
])('rejects "%s" years and "%s" months', (termYears, termMonths, message) => {
  expect(evaluateChanges({ termYears, termMonths }).issues).toEqual([
    { name: 'termYears', message, isEmpty: false },
  ]);
});

it('ends a cap in the month before the first rate change by default', () => {
  const { content } = evaluateChanges({ hasOverpaymentCap: true, rateChanges });

  expect(content.loan.overpaymentCap).toEqual({ kind: 'percent', annualLimit: 10, endYearMonth: '2029-06' });
});

it('ignores the text of a cap that is switched off', () => {
  expect(evaluateChanges({ capLimit: 'x' }).issues).toEqual([]);
});

it.each([
  ['incomeYieldPct', { expectedReturnPct: '-20', incomeYieldPct: '1' }],
  ['rateChanges', { rateChanges: [{ effectiveYearMonth: '2026-12', annualRatePct: 5 }] }],
  ['capEnd', { hasOverpaymentCap: true, capEnd: '2026-12' }],
  ['lumpSums', { lumpSums: [{ date: '2052-01-01', amount: 1, target: 'debt' }] }],
  ['debtFirst', { debtFirst: false, investFirst: false, isHybridOn: false }],
])('reports the cross-field issue of %s while another field is empty', (name, changes) => {
  const { issues } = evaluateChanges({ ...changes, balance: '' });

  expect(issues.map((issue) => issue.name)).toEqual(['balance', name]);
});

it('keeps a saved cap without an end when a rate change is added', () => {
  const saved = createContent({
    loan: { overpaymentCap: { kind: 'percent', annualLimit: 10, endYearMonth: null } },
  });

  const { content } = evaluateForm({ ...createFormValues(saved, formatter), rateChanges }, '.');

  expect(content.loan.overpaymentCap.endYearMonth).toBeNull();
});
