import fc from 'fast-check';

import { debtSplitPctArbitrary, scenarioInputsArbitrary, SEEDED_RUNS } from '../../test/arbitraries';
import { createInputs, familyHomeInputs } from '../../test/fixtures/modelCases';
import { calculateHistoryPath, calculateProjection, isAbortError, replayHistory } from '.';

/** 1,000 in month 1, which either repays an interest-free loan or is invested for the other 11 months. */
const lumpSumInputs = createInputs({
  horizonYears: 1,
  inflationPct: 0,
  loan: { annualRatePct: 0 },
  lumpSums: [{ date: '2027-01-15', amount: 1000, target: 'strategy' }],
});

/** Four windows. The first has only flat months; the others also get 0.5, then 4, then 1.5. */
const FOUR_WINDOW_RETURNS = [...new Array(12).fill(1), 0.5, 4, 1.5];
const VARYING_RETURNS = Array.from({ length: 360 }, (_, index) => 1.005 + 0.04 * Math.sin(index));

describe('replayHistory', () => {
  test('a constant series equals the steady run in every window', async () => {
    await fc.assert(
      fc.asyncProperty(scenarioInputsArbitrary, debtSplitPctArbitrary, async (inputs, debtSplitPct) => {
        const grossReturn = 1 + inputs.investment.expectedReturnPct / 1200;
        const realGrossReturn = grossReturn / (1 + inputs.inflationPct / 100) ** (1 / 12);
        const realGrossReturns = new Array(inputs.horizonYears * 12 + 1).fill(realGrossReturn);
        const { endNetWorth, endPortfolio } = calculateProjection(inputs, debtSplitPct);

        const { strategies } = await replayHistory(inputs, {
          debtSplitsPct: [debtSplitPct],
          realGrossReturns,
        });

        const errors = strategies[0].endNetWorths.map((netWorth) => Math.abs(netWorth - endNetWorth));
        expect(errors).toHaveLength(2);
        expect(Math.max(...errors)).toBeLessThan(0.01 + 1e-9 * endPortfolio);
      }),
      { ...SEEDED_RUNS, numRuns: 40 },
    );
  });

  describe('over four windows, with neither compared split requested', () => {
    const replay = () =>
      replayHistory(lumpSumInputs, { debtSplitsPct: [50], realGrossReturns: FOUR_WINDOW_RETURNS });

    test('each window starts one month later', async () => {
      expect(await replay()).toMatchObject({ windowCount: 4, differences: [0, -500, 1000, 2000] });
    });

    test('a tie counts for neither strategy', async () => {
      expect(await replay()).toMatchObject({ investFirstHigherFraction: 0.5, tieFraction: 0.25 });
    });

    test('the lowest, median and highest windows are ranked by difference', async () => {
      expect(await replay()).toMatchObject({
        lowestWindowIndex: 1,
        medianWindowIndex: 0,
        highestWindowIndex: 3,
      });
    });

    test('only the requested split is listed', async () => {
      expect((await replay()).strategies).toEqual([
        { debtSplitPct: 50, endNetWorths: [-287_000, -287_250, -286_500, -286_000] },
      ]);
    });
  });

  test('a series as long as the horizon has one window', async () => {
    const realGrossReturns = new Array(12).fill(1);

    expect((await replayHistory(lumpSumInputs, { debtSplitsPct: [0], realGrossReturns })).windowCount).toBe(
      1,
    );
  });

  test('rejects a series shorter than the horizon', async () => {
    const run = replayHistory(lumpSumInputs, { debtSplitsPct: [0], realGrossReturns: new Array(11).fill(1) });

    await expect(run).rejects.toThrow("realGrossReturns has 11 months, fewer than the horizon's 12.");
  });

  test('rejects when its signal is aborted', async () => {
    const options = { debtSplitsPct: [0], realGrossReturns: VARYING_RETURNS, signal: AbortSignal.abort() };

    expect(await replayHistory(familyHomeInputs, options).catch(isAbortError)).toBe(true);
  });
});

describe('calculateHistoryPath', () => {
  test("ends on each window's replayed net worth", async () => {
    const options = { debtSplitsPct: [40], realGrossReturns: VARYING_RETURNS };
    const [{ endNetWorths }] = (await replayHistory(familyHomeInputs, options)).strategies;

    const paths = endNetWorths.map((_, windowIndex) =>
      calculateHistoryPath(familyHomeInputs, 40, VARYING_RETURNS, windowIndex),
    );

    expect(paths.map((path) => path.endNetWorth)).toEqual(endNetWorths);
  });

  test("follows the window's returns month by month", () => {
    const { series } = calculateHistoryPath(lumpSumInputs, 0, FOUR_WINDOW_RETURNS, 3);

    expect(series.portfolio.slice(9)).toEqual([1000, 500, 2000, 3000]);
  });

  test.each([-1, 0.5, 4])('throws for a windowIndex of %d', (windowIndex) => {
    expect(() => calculateHistoryPath(lumpSumInputs, 0, FOUR_WINDOW_RETURNS, windowIndex)).toThrow(
      `windowIndex must be an integer from 0 to 3, got ${windowIndex}.`,
    );
  });
});
