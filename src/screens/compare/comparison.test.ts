import { createRunDetail } from '../../../test/fixtures/exportSources';
import { createContent, familyHome } from '../../../test/fixtures/scenarios';
import { createComparison, getNetWorthFrom } from './comparison';

const DEFAULT_OPTIONS = { preferredSplitPct: null, maxHybridCount: Infinity, isTodaysMoney: false };

/** Compares the family home with a copy that has `overrides`. */
async function compareWith(overrides, options = {}) {
  const details = [await createRunDetail(familyHome), await createRunDetail(createContent(overrides))];
  return createComparison(details, { ...DEFAULT_OPTIONS, ...options });
}

const listSplits = ({ sides }) => sides.map(({ result }) => result.debtSplitPct);

describe('the difference', () => {
  it('is taken in the last month that both horizons cover', async () => {
    const { difference } = await compareWith({ horizonYears: 10 });
    expect(difference).toMatchObject({
      endYearMonth: '2036-12',
      netWorth: expect.closeTo(0),
      moneyIn: expect.closeTo(0),
    });
  });

  it('pairs calendar months when the starts differ', async () => {
    const { difference, sides } = await compareWith({ startYearMonth: '2028-01' });
    const [earlier, later] = sides.map(({ result }) => result.series.netWorth);
    expect(difference).toMatchObject({ endYearMonth: '2051-12', netWorth: earlier[300] - later[288] });
  });

  it('counts an opening offset as money put in', async () => {
    const { difference } = await compareWith({ loan: { offsetBalance: 40000 } });
    expect(difference.moneyIn).toBeCloseTo(-40000);
  });

  it('exists when the periods share a single month', async () => {
    const { difference } = await compareWith({ startYearMonth: '2051-12' });
    expect(difference).toMatchObject({ startYearMonth: '2051-12', endYearMonth: '2051-12' });
  });

  it('is absent when one period ends before the other starts', async () => {
    expect((await compareWith({ startYearMonth: '2052-01' })).difference).toBeNull();
  });

  it('is absent when the currencies differ', async () => {
    expect((await compareWith({ currency: 'USD' })).difference).toBeNull();
  });
});

describe('getNetWorthFrom', () => {
  it('starts both series at the same calendar month', async () => {
    const { sides } = await compareWith({ startYearMonth: '2027-07' });
    const openingValues = sides.map((side) => getNetWorthFrom(side, '2027-07')[0]);
    expect(openingValues).toEqual([sides[0].result.series.netWorth[6], -520000]);
  });
});

describe('the strategy', () => {
  it('is the preferred one when both have it', async () => {
    expect(listSplits(await compareWith({}, { preferredSplitPct: 50 }))).toEqual([50, 50]);
  });

  it('falls back to the first that both have', async () => {
    const strategies = { debtFirst: false, hybridSplitsPct: [] };
    expect(listSplits(await compareWith({ strategies }, { preferredSplitPct: 50 }))).toEqual([0, 0]);
  });

  it('is each side’s own when they share none', async () => {
    const strategies = { debtFirst: false, investFirst: false, hybridSplitsPct: [30] };
    expect(listSplits(await compareWith({ strategies }))).toEqual([100, 30]);
  });

  it('is never a locked split', async () => {
    const comparison = await compareWith(
      { strategies: { hybridSplitsPct: [30, 50] } },
      { maxHybridCount: 1 },
    );
    expect(comparison.sharedSplitsPct).toEqual([100, 0]);
  });
});

describe('today’s money', () => {
  it('deflates the difference when the start and the inflation rate are equal', async () => {
    const overrides = { loan: { annualRatePct: 8.5 } };
    const { difference } = await compareWith(overrides);
    const deflated = await compareWith(overrides, { isTodaysMoney: true });
    expect(deflated.difference.netWorth).toBeCloseTo(difference.netWorth / 1.025 ** 25);
  });

  it.each([{ inflationPct: 4 }, { startYearMonth: '2028-01' }])(
    'is not applied with %j',
    async (overrides) => {
      const { sides } = await compareWith(overrides, { isTodaysMoney: true });
      expect(sides.map(({ moneyBasis }) => moneyBasis.isTodaysMoney)).toEqual([false, false]);
    },
  );
});
