import { createInputs } from '../../test/fixtures/modelCases';
import { calculateRepaymentSchedule, convertToPeriodicRepayment } from '.';

/** 120,000 at 0% over 120 months from January 2027, with `overrides`. */
function calculateSchedule(overrides) {
  const { loan } = createInputs({
    loan: { balance: 120_000, annualRatePct: 0, termMonths: 120, ...overrides },
  });
  return calculateRepaymentSchedule(loan, '2027-01');
}

const OPENING_ENTRY = { effectiveYearMonth: '2027-01', annualRatePct: 0, monthlyRepayment: 1000 };
const MID_TERM_CHANGE = { effectiveYearMonth: '2032-01', annualRatePct: 12 };

describe('calculateRepaymentSchedule', () => {
  test('a rate change re-amortises the contract balance over the months left', () => {
    const expectedRepayment = (60_000 * 0.01) / (1 - 1.01 ** -60);

    expect(calculateSchedule({ rateChanges: [MID_TERM_CHANGE] })).toEqual([
      OPENING_ENTRY,
      { ...MID_TERM_CHANGE, monthlyRepayment: expect.closeTo(expectedRepayment, 6) },
    ]);
  });

  test('a change in month 1 replaces the opening rate', () => {
    const rateChanges = [{ effectiveYearMonth: '2027-01', annualRatePct: 0 }];

    expect(calculateSchedule({ annualRatePct: 9, rateChanges })).toEqual([OPENING_ENTRY]);
  });

  test('a change after the term is ignored', () => {
    const rateChanges = [{ effectiveYearMonth: '2037-01', annualRatePct: 9 }];

    expect(calculateSchedule({ rateChanges })).toEqual([OPENING_ENTRY]);
  });

  test('changes apply in calendar order, whatever their list order', () => {
    const rateChanges = [MID_TERM_CHANGE, { effectiveYearMonth: '2029-01', annualRatePct: 5 }];

    expect(calculateSchedule({ rateChanges }).map((entry) => entry.annualRatePct)).toEqual([0, 5, 12]);
  });

  test('the offset does not lower the repayment', () => {
    const rateChanges = [MID_TERM_CHANGE];

    expect(calculateSchedule({ rateChanges, offsetBalance: 50_000 })).toEqual(
      calculateSchedule({ rateChanges }),
    );
  });

  test.each([
    ['weekly', 13_000 / 12],
    ['fortnightly', 13_000 / 12],
    ['monthly', 1000],
  ])('an accelerated %s repayment is %d a month', (frequency, expectedRepayment) => {
    const [entry] = calculateSchedule({ frequency, acceleratedRepayment: true });

    expect(entry.monthlyRepayment).toBeCloseTo(expectedRepayment, 9);
  });
});

describe('convertToPeriodicRepayment', () => {
  test.each([
    ['weekly', 300],
    ['fortnightly', 600],
    ['monthly', 1300],
  ])('1,300 a month paid %s is %i', (frequency, expectedAmount) => {
    expect(convertToPeriodicRepayment(1300, frequency)).toBeCloseTo(expectedAmount, 9);
  });
});
