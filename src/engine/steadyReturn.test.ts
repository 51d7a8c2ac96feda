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
  test('equals calculateProjection with the trial return', () => {
    const trialInputs = createInputs({ investment: { expectedReturnPct: 4.5 } }, familyHomeInputs);

    expect(createReturnTrial(familyHomeInputs, DEBT_SPLITS_PCT)(4.5)).toEqual(projectEachSplit(trialInputs));
  });

  test('a later trial leaves an earlier result unchanged', () => {
    const projectAtReturn = createReturnTrial(familyHomeInputs, DEBT_SPLITS_PCT);
    const earlierProjections = projectAtReturn(familyHomeInputs.investment.expectedReturnPct);

    projectAtReturn(-10);

    expect(earlierProjections).toEqual(projectEachSplit(familyHomeInputs));
  });
});
