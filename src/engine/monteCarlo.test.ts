import fc from 'fast-check';

import { debtSplitPctArbitrary, scenarioInputsArbitrary, SEEDED_RUNS } from '../../test/arbitraries';
import { createInputs, familyHomeInputs } from '../../test/fixtures/modelCases';
import { calculateEndNetWorth, calculateProjection, isAbortError, runMonteCarlo } from '.';

const SEED = '9f86d081884c7d659a2feaa0c55ad015a3bf4f1b2b0b822cd15d6c15b0f00a08';
const twoYearInputs = createInputs({ horizonYears: 2 }, familyHomeInputs);

function runSimulation(inputs, options = {}) {
  return runMonteCarlo(inputs, { debtSplitsPct: [100, 0], simulationCount: 500, seed: SEED, ...options });
}

describe('closed forms', () => {
  test('with volatility 0, every yearly percentile is the steady net worth', async () => {
    await fc.assert(
      fc.asyncProperty(scenarioInputsArbitrary, debtSplitPctArbitrary, async (anyInputs, debtSplitPct) => {
        const inputs = createInputs({ investment: { volatilityPct: 0 } }, anyInputs);
        const { netWorth } = calculateProjection(inputs, debtSplitPct).series;
        const yearly = netWorth.filter((_, month) => month % 12 === 0);

        const { strategies } = await runSimulation(inputs, {
          debtSplitsPct: [debtSplitPct],
          simulationCount: 3,
        });

        expect(strategies).toMatchObject([{ debtSplitPct, p10: yearly, p50: yearly, p90: yearly }]);
      }),
      { ...SEEDED_RUNS, numRuns: 40 },
    );
  });

  test('a single lump sum has lognormal percentiles in every year', async () => {
    const lumpSums = [{ date: '2027-12-31', amount: 1, target: 'invest' }];
    const inputs = createInputs({ horizonYears: 5, loan: { balance: 0 }, lumpSums });
    const yearMean = (1 + 0.07 / 12) ** 12;
    const yearLogVariance = Math.log(1 + (0.15 / yearMean) ** 2);
    const createMatchers = (normalQuantile) =>
      [0, 1, 2, 3, 4].map((yearCount) => {
        const logVariance = yearLogVariance * yearCount;
        const expected =
          yearMean ** yearCount * Math.exp(normalQuantile * Math.sqrt(logVariance) - logVariance / 2);
        return expect.closeTo(expected, 1.5);
      });

    const { strategies } = await runSimulation(inputs, { simulationCount: 50_000 });

    expect(strategies[0]).toMatchObject({
      p10: [0, ...createMatchers(-1.281552)],
      p50: [0, ...createMatchers(0)],
      p90: [0, ...createMatchers(1.281552)],
    });
  });

  test.each([100, 0])(
    'with no gains tax, the mean of split %i is the steady result',
    async (debtSplitPct) => {
      const inputs = createInputs({ tax: { capitalGainsMode: 'none' } }, familyHomeInputs);

      const { strategies } = await runSimulation(inputs, {
        debtSplitsPct: [debtSplitPct],
        simulationCount: 20_000,
      });

      // The standard error of this ratio is under 0.004.
      expect(
        Math.abs(strategies[0].meanEndNetWorth / calculateEndNetWorth(inputs, debtSplitPct) - 1),
      ).toBeLessThan(0.012);
    },
  );
});

describe('reproducibility', () => {
  test.each([0, 1000])('chunks of %i ms give the same result as the default', async (chunkDurationMs) => {
    expect(await runSimulation(twoYearInputs, { chunkDurationMs })).toEqual(
      await runSimulation(twoYearInputs),
    );
  });

  test('concurrent runs do not affect each other', async () => {
    const runs = [SEED, 'other'].map((seed) => runSimulation(twoYearInputs, { seed, chunkDurationMs: 0 }));

    expect((await Promise.all(runs))[0]).toEqual(await runSimulation(twoYearInputs));
  });

  test('another seed gives other percentiles', async () => {
    const result = await runSimulation(twoYearInputs, { seed: 'ab' });

    expect(result.difference).not.toEqual((await runSimulation(twoYearInputs)).difference);
  });

  test('no figure depends on which other splits are requested', async () => {
    const result = await runSimulation(familyHomeInputs, { debtSplitsPct: [100, 70, 30, 0] });

    expect(await runSimulation(familyHomeInputs, { debtSplitsPct: [30] })).toEqual({
      ...result,
      strategies: [result.strategies[2]],
    });
  });
});

describe('the comparison', () => {
  test('invest first ends higher in about 45% of the family home paths', async () => {
    const result = await runSimulation(familyHomeInputs, { simulationCount: 5000 });

    expect(Math.abs(result.investFirstHigherProbability - 0.45)).toBeLessThan(0.03);
  });

  test('strategies with the same cash flows tie on every path, because they share the draws', async () => {
    const inputs = createInputs({ loan: { balance: 0 } }, familyHomeInputs);

    expect(await runSimulation(inputs)).toMatchObject({
      investFirstHigherProbability: 0,
      debtFirstHigherProbability: 0,
      tieProbability: 1,
      difference: { p10: 0, p50: 0, p90: 0 },
    });
  });

  test('a certain result has probability 1, the steady difference and a positive margin', async () => {
    const inputs = createInputs({ investment: { expectedReturnPct: 2, volatilityPct: 0 } }, familyHomeInputs);

    const result = await runSimulation(inputs);

    expect(result.debtFirstHigherProbability).toBe(1);
    expect(result.difference.p50).toBe(calculateEndNetWorth(inputs, 0) - calculateEndNetWorth(inputs, 100));
    expect(result.samplingMargin).toBeGreaterThan(0);
  });
});

describe('the run', () => {
  // JSON has no NaN or Infinity, so the round trip also proves that every figure is finite.
  test.each([-20, 30])('at 60%% volatility and a return of %i is finite JSON', async (expectedReturnPct) => {
    const investment = { expectedReturnPct, volatilityPct: 60, incomeYieldPct: 0, feePct: 10 };

    const result = await runSimulation(createInputs({ horizonYears: 50, investment }, familyHomeInputs));

    expect(JSON.parse(JSON.stringify(result))).toEqual(result);
  });

  test('reports progress from 0 to 1 that never decreases', async () => {
    const fractions = [];

    await runSimulation(twoYearInputs, {
      chunkDurationMs: 0,
      onProgress: (fraction) => fractions.push(fraction),
    });

    expect(fractions.filter((fraction, index) => fraction !== fractions[index - 1])).toEqual([
      0, 0.25, 0.5, 0.75, 1,
    ]);
  });

  test('rejects when aborted part-way', async () => {
    const controller = new AbortController();
    const onProgress = (fraction) => fraction >= 0.5 && controller.abort();

    const run = runSimulation(twoYearInputs, { chunkDurationMs: 0, onProgress, signal: controller.signal });

    expect(await run.catch(isAbortError)).toBe(true);
  });

  test.each([0, 2.5, NaN])('rejects a simulationCount of %d', async (simulationCount) => {
    await expect(runSimulation(twoYearInputs, { simulationCount })).rejects.toThrow(
      `simulationCount must be a positive integer, got ${simulationCount}.`,
    );
  });
});
