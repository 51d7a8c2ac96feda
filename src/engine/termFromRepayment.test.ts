import fc from 'fast-check';

import { scenarioInputsArbitrary, SEEDED_RUNS } from '../../test/arbitraries';
import { createInputs, familyHomeInputs } from '../../test/fixtures/modelCases';
import { calculateRepaymentSchedule, calculateTermFromRepayment, convertToPeriodicRepayment } from '.';

function createLoan(overrides) {
  return createInputs({ loan: overrides }).loan;
}

test('inverts the minimum repayment in every frequency, compounding and acceleration', () => {
  fc.assert(
    fc.property(scenarioInputsArbitrary, (inputs) => {
      const loan = { ...inputs.loan, rateChanges: [] };
      fc.pre(loan.balance > 0);
      const [{ monthlyRepayment }] = calculateRepaymentSchedule(loan, inputs.startYearMonth);
      const periodicRepayment = convertToPeriodicRepayment(monthlyRepayment, loan.frequency);

      expect(calculateTermFromRepayment(loan, periodicRepayment)).toEqual({
        kind: 'found',
        termMonths: loan.termMonths,
      });
    }),
    SEEDED_RUNS,
  );
});

test.each([3318, 3318.65, 3319])('%d, a rounding of 3,318.653, gives 300 months', (repayment) => {
  expect(calculateTermFromRepayment(familyHomeInputs.loan, repayment)).toEqual({
    kind: 'found',
    termMonths: 300,
  });
});

test('1,052 a month on 200,000 at 4% compounded semiannually gives the 25 years that the FCAC publishes', () => {
  const loan = createLoan({ balance: 200_000, annualRatePct: 4, compounding: 'semiannual' });

  expect(calculateTermFromRepayment(loan, 1052)).toEqual({ kind: 'found', termMonths: 300 });
});

test('a partial last month counts as a month', () => {
  const loan = createLoan({ balance: 10_100, annualRatePct: 0 });

  expect(calculateTermFromRepayment(loan, 1000)).toEqual({ kind: 'found', termMonths: 11 });
});

test.each([0, 100])('a balance of %i, below one repayment, gives the shortest term', (balance) => {
  expect(calculateTermFromRepayment(createLoan({ balance }), 5000)).toEqual({ kind: 'found', termMonths: 1 });
});

test('a repayment that does not cover the interest reports the interest per period', () => {
  const loan = createLoan({ balance: 260_000, annualRatePct: 6, frequency: 'fortnightly' });

  expect(calculateTermFromRepayment(loan, 599)).toEqual({
    kind: 'belowInterest',
    periodicInterest: expect.closeTo(600, 9),
  });
});

test('a repayment that needs more than 600 months is too long', () => {
  expect(calculateTermFromRepayment(familyHomeInputs.loan, 2600)).toEqual({ kind: 'tooLong' });
});

test('no repayment on an interest-free loan is too long', () => {
  expect(calculateTermFromRepayment(createLoan({ annualRatePct: 0 }), 0)).toEqual({ kind: 'tooLong' });
});
