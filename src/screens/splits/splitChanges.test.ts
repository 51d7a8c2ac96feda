import { addSplit, chooseFirstHybrid, listComparedSplits, removeSplit } from './splitChanges';

const createStrategies = (hybridSplitsPct, overrides = {}) => ({
  debtFirst: true,
  investFirst: true,
  hybridSplitsPct,
  ...overrides,
});

describe('listComparedSplits', () => {
  it('adds a hybrid that lies between the steps', () => {
    expect(listComparedSplits(createStrategies([50, 35]))).toEqual([
      0, 10, 20, 30, 35, 40, 50, 60, 70, 80, 90, 100,
    ]);
  });
});

describe('addSplit', () => {
  it('switches on invest first for 0, and adds no hybrid', () => {
    expect(addSplit(createStrategies([], { investFirst: false }), 0)).toEqual(createStrategies([]));
  });

  it('refuses a twelfth hybrid', () => {
    expect(addSplit(createStrategies([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11]), 50)).toBeNull();
  });
});

describe('removeSplit', () => {
  it('removes 100 both as pay debt first and as a hybrid', () => {
    expect(removeSplit(createStrategies([100, 50]), 100)).toEqual(
      createStrategies([50], { debtFirst: false }),
    );
  });

  it('refuses to remove the only strategy', () => {
    expect(removeSplit(createStrategies([50], { debtFirst: false, investFirst: false }), 50)).toBeNull();
  });
});

describe('chooseFirstHybrid', () => {
  it('replaces the first hybrid and keeps the locked ones', () => {
    expect(chooseFirstHybrid(createStrategies([50, 30]), 70).hybridSplitsPct).toEqual([70, 30]);
  });

  it('moves a locked hybrid to the front and loses none', () => {
    expect(chooseFirstHybrid(createStrategies([50, 30, 80]), 80).hybridSplitsPct).toEqual([80, 50, 30]);
  });
});
