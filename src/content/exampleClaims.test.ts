import { ARTICLES, findArticleById } from './articleCatalog';

/** Runs the article's worked example and returns its figures. */
async function calculateFigures(articleId) {
  const { example } = findArticleById(articleId).sections.find((section) => section.example);
  return (await example.calculate({})).figures;
}

function expectBetween(value, lowerBound, upperBound) {
  expect(value).toBeGreaterThan(lowerBound);
  expect(value).toBeLessThan(upperBound);
}

/** By article id: each directional statement of the example's conclusion, and its assertion on the figures. */
const CLAIMS = {
  strategies: {
    'the untaxed break-even is the 6% loan rate': (figures) => expect(figures.breakEvenPct).toBe(6),
    'the hybrid is above debt first and below invest first': (figures) =>
      expectBetween(figures.hybridNetWorth, figures.debtFirstNetWorth, figures.investFirstNetWorth),
    'tax raises the break-even above 7%': (figures) => expect(figures.taxedBreakEvenPct).toBeGreaterThan(7),
  },
  loans: {
    'over three quarters of the first repayment is interest': (figures) =>
      expectBetween(figures.firstInterest / figures.monthlyRepayment, 0.75, 1),
    'acceleration ends the loan over three years early': (figures) =>
      expect(figures.acceleratedMonthCount).toBeLessThan(22 * 12),
  },
  'lump-sums': {
    'the early payment saves over three times as much': (figures) =>
      expect(figures.earlySaving / figures.lateSaving).toBeGreaterThan(3),
  },
  'offset-accounts': {
    'the interest saved is over twice the 50,000 offset': (figures) =>
      expect(figures.noOffsetInterest - figures.offsetInterest).toBeGreaterThan(2 * 50_000),
  },
  'fixed-rates': {
    'the repayment rises by over a quarter': (figures) =>
      expect(figures.laterRepayment / figures.fixedRepayment).toBeGreaterThan(1.25),
    'the rise accounts for almost a third of the interest': (figures) =>
      expectBetween(1 - figures.unchangedInterest / figures.risingInterest, 0.3, 1 / 3),
  },
  compounding: {
    '7% compounded monthly is 7.23% a year': (figures) =>
      expect(figures.annualGrowthPct).toBeCloseTo(7.23, 2),
    'growth exceeds the contributions': (figures) =>
      expect(figures.noFeeValue - figures.contributions).toBeGreaterThan(figures.contributions),
    'a 1% fee takes over a tenth of the final value': (figures) =>
      expect(figures.withFeeValue / figures.noFeeValue).toBeLessThan(0.9),
  },
  'income-yield': {
    'the high yield is below the low yield and above income kept as cash': (figures) =>
      expectBetween(figures.highYieldValue, figures.paidOutValue, figures.lowYieldValue),
  },
  'tax-drag': {
    'the gap between the accounts exceeds the tax paid': (figures) =>
      expectBetween(figures.taxPaid, 0, figures.shelteredValue - figures.taxableValue),
  },
  inflation: {
    'the real final value is a little over half the nominal one': (figures) =>
      expectBetween(figures.realValue / figures.nominalValue, 0.5, 0.6),
    'the repayment shrinks in the same proportion': (figures) =>
      expect(figures.realLastRepayment / figures.repayment).toBeCloseTo(
        figures.realValue / figures.nominalValue,
      ),
  },
  'monte-carlo': {
    'the mean is within 3% of the steady result': (figures) =>
      expectBetween(figures.meanNetWorth / figures.steadyNetWorth, 0.97, 1.03),
    'the median is over 5% below the mean and the steady result': (figures) =>
      expect(figures.medianNetWorth).toBeLessThan(
        0.95 * Math.min(figures.meanNetWorth, figures.steadyNetWorth),
      ),
    'invest first is higher on about half of the paths': (figures) =>
      expectBetween(figures.investFirstHigherFraction, 0.45, 0.55),
  },
  'market-history': {
    'invest first is higher in most windows, but not all': (figures) =>
      expectBetween(figures.investFirstHigherFraction, 0.5, 1),
    'the record holds six disjoint windows': (figures) =>
      expect(Math.ceil(figures.windowCount / (25 * 12))).toBe(6),
  },
  access: {
    'the loan and the offset give the same net worth': (figures) =>
      expect(figures.loanNetWorth).toBeCloseTo(figures.offsetNetWorth),
    'extra payments leave nothing accessible': (figures) => expect(figures.loanAccessible).toBe(0),
    'the offset leaves money accessible, and investments leave more': (figures) =>
      expectBetween(figures.offsetAccessible, 0, figures.investedAccessible),
  },
  assumptions: {
    'the strategies tie at the loan rate': (figures) => expect(figures.middleDifference).toBeCloseTo(0),
    'one point either way changes the sign': (figures) =>
      expectBetween(0, figures.lowDifference, figures.highDifference),
  },
  'app-guide': {
    'the dearer loan ends with the higher net worth': (figures) =>
      expect(figures.highRateNetWorth).toBeGreaterThan(figures.lowRateNetWorth),
    'the dearer loan takes over a fifth more money in': (figures) =>
      expect(figures.highRateMoneyIn / figures.lowRateMoneyIn).toBeGreaterThan(1.2),
  },
  professional: {
    'half the surplus saves over half the interest': (figures) =>
      expectBetween(figures.halfSaving / figures.fullSaving, 0.5, 1),
    'half the surplus lengthens the loan by over two years': (figures) =>
      expect(figures.halfMonthCount - figures.fullMonthCount).toBeGreaterThan(24),
  },
};

describe.each(ARTICLES)('the example of article $id', ({ id }) => {
  it.each(Object.entries(CLAIMS[id]))('shows that %s', async (_claim, assertClaim) => {
    assertClaim(await calculateFigures(id));
  });
});
