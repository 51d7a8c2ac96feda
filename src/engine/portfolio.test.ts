import { createInputs } from '../../test/fixtures/modelCases';
import { calculateProjection } from '.';

/** 10,000 invested at the end of month 1, then 11 months at 1% a month. Expected values are closed forms. */
const lumpSumInputs = createInputs({
  horizonYears: 1,
  loan: { balance: 0 },
  lumpSums: [{ date: '2027-01-15', amount: 10_000, target: 'invest' }],
  investment: { expectedReturnPct: 12 },
  tax: { marginalRatePct: 40 },
});
const GROWN_VALUE = 10_000 * 1.01 ** 11;

function projectLumpSum(overrides) {
  return calculateProjection(createInputs(overrides, lumpSumInputs), 0);
}

describe('growth and income', () => {
  test('a contribution starts to grow in the next month', () => {
    expect(projectLumpSum({}).series.portfolio.slice(0, 3)).toEqual([0, 10_000, 10_100]);
  });

  test('the fee lowers the monthly return', () => {
    expect(projectLumpSum({ investment: { feePct: 1.2 } }).endPortfolio).toBeCloseTo(10_000 * 1.009 ** 11, 6);
  });

  test('income is taxed on the opening investments', () => {
    expect(projectLumpSum({ investment: { incomeYieldPct: 12 } }).series.incomeTax[2]).toBeCloseTo(40, 9);
  });

  test('reinvested income compounds after tax, and is not taxed again as a gain', () => {
    const projection = projectLumpSum({
      investment: { incomeYieldPct: 12 },
      tax: { capitalGainsMode: 'full' },
    });

    expect(projection.endPortfolio).toBeCloseTo(10_000 * 1.006 ** 11, 6);
  });

  test('income that is paid out accumulates as cash and counts as a gain', () => {
    expect(projectLumpSum({ investment: { incomeYieldPct: 12, reinvestIncome: false } })).toMatchObject({
      endInvestments: expect.closeTo(10_000, 6),
      endCash: expect.closeTo(11 * 60, 6),
      investmentGainsAfterTax: expect.closeTo(11 * 60, 6),
    });
  });
});

describe('gains tax', () => {
  test('every month is valued as if sold', () => {
    expect(projectLumpSum({ tax: { capitalGainsMode: 'full' } }).series.portfolio[2]).toBeCloseTo(10_060, 6);
  });

  test('a loss gives no refund', () => {
    const overrides = { investment: { expectedReturnPct: -12 }, tax: { capitalGainsMode: 'full' } };

    expect(projectLumpSum(overrides).endGainsTax).toBe(0);
  });

  test('indexed mode taxes only the gain above inflation', () => {
    const { endGainsTax } = projectLumpSum({ inflationPct: 5, tax: { capitalGainsMode: 'indexed' } });

    expect(endGainsTax).toBeCloseTo(0.4 * (GROWN_VALUE - 10_000 * 1.05 ** (11 / 12)), 6);
  });

  test('indexed mode does not lower the cost basis under deflation', () => {
    const { endGainsTax } = projectLumpSum({ inflationPct: -5, tax: { capitalGainsMode: 'indexed' } });

    expect(endGainsTax).toBeCloseTo(0.4 * (GROWN_VALUE - 10_000), 6);
  });

  test('indexed mode does not index income that was paid out', () => {
    const investment = { incomeYieldPct: 12, reinvestIncome: false };
    const { endCash } = projectLumpSum({
      inflationPct: 20,
      investment,
      tax: { capitalGainsMode: 'indexed' },
    });

    expect(endCash).toBeCloseTo(11 * 60, 6);
  });
});
