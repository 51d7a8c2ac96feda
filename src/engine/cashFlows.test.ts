import { createInputs } from '../../test/fixtures/modelCases';
import { calculateProjection } from '.';

/** 120,000 at 0% over 120 months, so the repayment is exactly 1,000. */
const interestFreeInputs = createInputs({
  horizonYears: 10,
  loan: { balance: 120_000, annualRatePct: 0, termMonths: 120 },
  investment: { expectedReturnPct: 0 },
});

function projectDebtFirst(overrides) {
  return calculateProjection(createInputs(overrides, interestFreeInputs), 100);
}

describe('extreme loans', () => {
  test('a zero balance is debt-free in month 0 and invests the surplus', () => {
    expect(projectDebtFirst({ loan: { balance: 0 }, cashFlow: { monthlySurplus: 10 } })).toMatchObject({
      monthlyRepayment: 0,
      debtFreeMonth: 0,
      endNetWorth: 1200,
    });
  });

  test('a zero rate repays in equal parts with no interest', () => {
    expect(projectDebtFirst({})).toMatchObject({
      monthlyRepayment: 1000,
      debtFreeMonth: 120,
      totalInterest: 0,
    });
  });

  test('a rate just above zero gives almost the zero-rate repayment', () => {
    expect(projectDebtFirst({ loan: { annualRatePct: 1e-12 } }).monthlyRepayment).toBeCloseTo(1000, 6);
  });

  test("a one-month term repays the balance and one month's interest", () => {
    expect(projectDebtFirst({ loan: { termMonths: 1, annualRatePct: 12 } })).toMatchObject({
      monthlyRepayment: expect.closeTo(121_200, 6),
      debtFreeMonth: 1,
    });
  });

  test('100,000,000 at 30% over 600 months ends in month 600', () => {
    const loan = { balance: 100_000_000, annualRatePct: 30, termMonths: 600 };

    expect(projectDebtFirst({ horizonYears: 50, loan }).debtFreeMonth).toBe(600);
  });

  test('a debt below half a cent counts as repaid, and the next repayment settles it', () => {
    const lumpSums = [{ date: '2027-01-15', amount: 118_999.996, target: 'debt' }];

    const { debtFreeMonth, series } = projectDebtFirst({ lumpSums });

    expect([debtFreeMonth, series.repayment[2]]).toEqual([1, expect.closeTo(0.004, 6)]);
  });

  test('a debt that outlives the horizon has no debt-free month', () => {
    expect(projectDebtFirst({ horizonYears: 1 })).toMatchObject({ debtFreeMonth: null, endDebt: 108_000 });
  });
});

describe('money in', () => {
  test('the surplus steps up in months 13 and 25', () => {
    const { moneyIn } = projectDebtFirst({ cashFlow: { monthlySurplus: 400, surplusGrowthPct: 50 } }).series;

    expect([1, 12, 13, 24, 25].map((month) => moneyIn[month])).toEqual([1400, 1400, 1600, 1600, 1900]);
  });

  test('the repayment is invested after the term', () => {
    const { invested } = projectDebtFirst({ horizonYears: 11 }).series;

    expect([invested[120], invested[121]]).toEqual([0, 1000]);
  });

  test('lump sums in one calendar month add up', () => {
    const lumpSums = [
      { date: '2027-03-01', amount: 500, target: 'debt' },
      { date: '2027-03-31', amount: 250, target: 'debt' },
    ];

    expect(projectDebtFirst({ lumpSums }).series.extraPayment.slice(2, 5)).toEqual([0, 750, 0]);
  });

  test('a lump sum that follows the strategy is divided by the split', () => {
    const lumpSums = [{ date: '2027-01-15', amount: 1000, target: 'strategy' }];
    const { series } = calculateProjection(createInputs({ lumpSums }, interestFreeInputs), 25);

    expect([series.extraPayment[1], series.invested[1]]).toEqual([250, 750]);
  });

  test.each(['2026-12-31', '2037-01-01'])('a lump sum on %s, outside the horizon, is ignored', (date) => {
    expect(projectDebtFirst({ lumpSums: [{ date, amount: 500, target: 'invest' }] })).toEqual(
      projectDebtFirst({}),
    );
  });
});

describe('overpayment cap', () => {
  function projectWithCap(overpaymentCap) {
    return projectDebtFirst({
      horizonYears: 2,
      loan: { overpaymentCap },
      cashFlow: { monthlySurplus: 2000 },
    });
  }

  test('an amount cap stops extra payments until month 13', () => {
    const { extraPayment } = projectWithCap({ kind: 'amount', annualLimit: 3000, endYearMonth: null }).series;

    expect([1, 2, 3, 12, 13].map((month) => extraPayment[month])).toEqual([2000, 1000, 0, 0, 2000]);
  });

  test("a percent cap resets to a share of each year's opening debt", () => {
    const { series } = projectWithCap({ kind: 'percent', annualLimit: 1, endYearMonth: null });

    expect([series.extraPayment[1], series.extraPayment[13]]).toEqual([
      1200,
      (120_000 - 12_000 - 1200) / 100,
    ]);
  });

  test('a cap applies through its end month and not after it', () => {
    const { extraPayment } = projectWithCap({
      kind: 'amount',
      annualLimit: 0,
      endYearMonth: '2027-06',
    }).series;

    expect([extraPayment[6], extraPayment[7]]).toEqual([0, 2000]);
  });

  test('the amount that the cap diverts to investments is reported', () => {
    expect(projectWithCap({ kind: 'amount', annualLimit: 3000, endYearMonth: null })).toMatchObject({
      capDivertedAmount: 42_000,
      endInvestments: 42_000,
    });
  });

  test('money that a repaid loan no longer needs does not count as diverted', () => {
    expect(projectDebtFirst({ cashFlow: { monthlySurplus: 50_000 } }).capDivertedAmount).toBe(0);
  });
});

describe('offset', () => {
  test('an opening offset above the balance is cash', () => {
    expect(projectDebtFirst({ horizonYears: 1, loan: { offsetBalance: 150_000 } })).toMatchObject({
      endOffset: 108_000,
      endCash: 30_000,
    });
  });

  test('spare cash in the offset saves the same interest as spare cash on the loan', () => {
    const [onLoan, inOffset] = ['loan', 'offset'].map((extraPaymentTarget) =>
      projectDebtFirst({ loan: { annualRatePct: 6, extraPaymentTarget }, cashFlow: { monthlySurplus: 700 } }),
    );

    expect(inOffset.totalInterest).toBeCloseTo(onLoan.totalInterest, 2);
  });

  test('the loan is fully offset in the month that the debt falls to the offset', () => {
    expect(projectDebtFirst({ loan: { offsetBalance: 20_000 } }).fullyOffsetMonth).toBe(100);
  });

  test('a loan with no offset is never fully offset', () => {
    expect(projectDebtFirst({}).fullyOffsetMonth).toBeNull();
  });

  test('released offset kept as cash is reported with its first month', () => {
    const loan = { offsetBalance: 20_000, releasedOffsetTarget: 'cash' };

    expect(projectDebtFirst({ loan }).idleOffsetCash).toEqual({ amount: 20_000, firstMonth: 101 });
  });

  test('released offset that is invested leaves no idle cash', () => {
    expect(projectDebtFirst({ loan: { offsetBalance: 20_000 } })).toMatchObject({
      idleOffsetCash: null,
      endInvestments: 20_000,
    });
  });
});

describe('the first month in which the portfolio could clear the loan', () => {
  const inputs = createInputs({ cashFlow: { monthlySurplus: 1000 } }, interestFreeInputs);

  test('is the month that the investments reach the debt', () => {
    expect(calculateProjection(inputs, 0).debtClearableMonth).toBe(60);
  });

  test('is null when the loan is repaid first', () => {
    expect(calculateProjection(inputs, 100).debtClearableMonth).toBeNull();
  });
});
