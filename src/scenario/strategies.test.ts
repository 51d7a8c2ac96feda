import { listSplits } from './strategies';

it('lists distinct splits in descending order', () => {
  expect(listSplits({ debtFirst: true, investFirst: true, hybridSplitsPct: [30, 100, 70] })).toEqual([
    100, 70, 30, 0,
  ]);
});

it('keeps only the first hybrid on a plan that allows one', () => {
  expect(listSplits({ debtFirst: true, investFirst: false, hybridSplitsPct: [30, 70] }, 1)).toEqual([
    100, 30,
  ]);
});
