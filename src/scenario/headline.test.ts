import { getHeadline } from './headline';

const createResults = (...pairs) =>
  pairs.map(([debtSplitPct, endNetWorth]) => ({ debtSplitPct, endNetWorth }));

it('compares the outermost strategies', () => {
  expect(getHeadline(createResults([100, 900], [50, 1200], [0, 1000]))).toEqual({
    kind: 'difference',
    amount: 100,
    higherSplitPct: 0,
    lowerSplitPct: 100,
  });
});

it('treats the less negative net worth as higher', () => {
  expect(getHeadline(createResults([100, -200], [0, -220]))).toMatchObject({
    amount: 20,
    higherSplitPct: 100,
  });
});

it('calls a difference that rounds to zero a tie', () => {
  expect(getHeadline(createResults([100, 1000], [0, 1000.49]))).toEqual({ kind: 'tie' });
});

it('gives the net worth of a single strategy', () => {
  expect(getHeadline(createResults([50, 1200]))).toEqual({ kind: 'single', amount: 1200, debtSplitPct: 50 });
});
