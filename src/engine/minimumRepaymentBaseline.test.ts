import { createInputs } from '../../test/fixtures/modelCases';
import { calculateMinimumRepaymentBaseline, calculateProjection } from '.';

// From the "minimum repayments only" model case.
const PLAIN_LOAN_BASELINE = { totalInterest: expect.closeTo(279_871.26, 2), debtFreeMonth: 300 };

test.each([
  ['the surplus', { cashFlow: { monthlySurplus: 1000 } }],
  ['lump sums', { lumpSums: [{ date: '2028-01-01', amount: 50_000, target: 'debt' }] }],
  ['tax saved', { loan: { interestDeductible: true }, tax: { marginalRatePct: 40 } }],
  ['acceleration', { loan: { frequency: 'weekly', acceleratedRepayment: true } }],
])('leaves out %s', (_, overrides) => {
  expect(calculateMinimumRepaymentBaseline(createInputs(overrides))).toEqual(PLAIN_LOAN_BASELINE);
});

test.each([
  ['the opening offset', { loan: { offsetBalance: 100_000 } }],
  ['rate changes', { loan: { rateChanges: [{ effectiveYearMonth: '2030-01', annualRatePct: 9 }] } }],
  ['the horizon', { horizonYears: 5 }],
])('keeps %s', (_, overrides) => {
  const inputs = createInputs(overrides);
  const { totalInterest, debtFreeMonth } = calculateProjection(inputs, 0);

  expect(calculateMinimumRepaymentBaseline(inputs)).toEqual({ totalInterest, debtFreeMonth });
});
