import fc from 'fast-check';

import { scenarioInputsArbitrary, SEEDED_RUNS } from '../../test/arbitraries';
import { createInputs, familyHomeInputs } from '../../test/fixtures/modelCases';
import { calculateProjection, calculateProjectionsInChunks, createReturnTrial, isAbortError } from '.';

const DEBT_SPLITS_PCT = [100, 30, 0];

function projectEachSplit(inputs) {
  return DEBT_SPLITS_PCT.map((debtSplitPct) => calculateProjection(inputs, debtSplitPct));
}

describe('calculateProjectionsInChunks', () => {
  test('equals calculateProjection for each split, in order', async () => {
    expect(await calculateProjectionsInChunks(familyHomeInputs, DEBT_SPLITS_PCT)).toEqual(
      projectEachSplit(familyHomeInputs),
    );
  });

  test('rejects when its signal is aborted', async () => {
    const run = calculateProjectionsInChunks(familyHomeInputs, DEBT_SPLITS_PCT, {
      signal: AbortSignal.abort(),
    });

    expect(await run.catch(isAbortError)).toBe(true);
  });
});

describe('createReturnTrial', () => {
  const joinSeries = ({ results, getSeries }) =>
    results.map((totals) => ({ ...totals, series: getSeries(totals.debtSplitPct) }));

  test('equals calculateProjection with the trial return', () => {
    fc.assert(
      fc.property(scenarioInputsArbitrary, (inputs) => {
        const trialInputs = createInputs({ investment: { expectedReturnPct: 4.5 } }, inputs);

        expect(joinSeries(createReturnTrial(inputs, DEBT_SPLITS_PCT)(4.5))).toEqual(
          projectEachSplit(trialInputs),
        );
      }),
      { ...SEEDED_RUNS, numRuns: 60 },
    );
  });

  test('a later trial leaves an earlier result unchanged', () => {
    const projectAtReturn = createReturnTrial(familyHomeInputs, DEBT_SPLITS_PCT);
    const earlierTrial = projectAtReturn(familyHomeInputs.investment.expectedReturnPct);

    projectAtReturn(-10);

    expect(joinSeries(earlierTrial)).toEqual(projectEachSplit(familyHomeInputs));
  });
});
