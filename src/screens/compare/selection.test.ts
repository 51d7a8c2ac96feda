import { resolveSelection, selectScenario } from './selection';

const summaries = ['a', 'b', 'c'].map((id) => ({ id }));
const resolveIds = (selection, list = summaries) =>
  resolveSelection(selection, list).map((summary) => summary?.id);

describe('resolveSelection', () => {
  it('starts with the first two scenarios', () => {
    expect(resolveIds([undefined, undefined])).toEqual(['a', 'b']);
  });

  it('replaces a deleted scenario with one that the other side does not hold', () => {
    expect(resolveIds(['deleted', 'a'])).toEqual(['b', 'a']);
  });

  it('leaves a side empty when there is only one scenario', () => {
    expect(resolveIds(['deleted', 'a'], summaries.slice(0, 1))).toEqual([undefined, 'a']);
  });
});

describe('selectScenario', () => {
  it('changes one side only', () => {
    expect(selectScenario(['a', 'b'], 1, 'c')).toEqual(['a', 'c']);
  });

  it.each([
    [0, 'b'],
    [1, 'a'],
  ])('swaps the sides when side %d takes the other’s scenario', (sideIndex, scenarioId) => {
    expect(selectScenario(['a', 'b'], sideIndex, scenarioId)).toEqual(['b', 'a']);
  });
});
