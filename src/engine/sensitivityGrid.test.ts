import { createInputs, familyHomeInputs } from '../../test/fixtures/modelCases';
import { calculateEndNetWorth, calculateSensitivityGrid, isAbortError } from '.';

test("each cell is the difference for its row's return and its column's inputs", async () => {
  const returnsPct = [4, 8, 12];
  const columnInputs = [0, 47].map((marginalRatePct) =>
    createInputs({ tax: { marginalRatePct } }, familyHomeInputs),
  );
  const expectedGrid = returnsPct.map((expectedReturnPct) =>
    columnInputs
      .map((inputs) => createInputs({ investment: { expectedReturnPct } }, inputs))
      .map((inputs) => calculateEndNetWorth(inputs, 0) - calculateEndNetWorth(inputs, 100)),
  );

  expect(await calculateSensitivityGrid(familyHomeInputs, { returnsPct, columnInputs })).toEqual(
    expectedGrid,
  );
});

test('without columnInputs, the only column is the scenario itself', async () => {
  expect(await calculateSensitivityGrid(familyHomeInputs, { returnsPct: [8] })).toEqual([
    [expect.closeTo(49_425, 0)],
  ]);
});

test('rejects when its signal is aborted', async () => {
  const run = calculateSensitivityGrid(familyHomeInputs, { returnsPct: [8], signal: AbortSignal.abort() });

  expect(await run.catch(isAbortError)).toBe(true);
});
