import { sampleExtremeIndices } from './sampleExtremes';

describe('sampleExtremeIndices', () => {
  it('keeps the lowest and highest of each bucket, in ascending index order', () => {
    expect(sampleExtremeIndices([1, 9, -9, 2, -5, 0, 1, 7], 4)).toEqual([1, 2, 4, 7]);
  });

  it('gives two indices for a last bucket of one value, so that points stay evenly spaced', () => {
    expect(sampleExtremeIndices([1, 2, 3], 2)).toEqual([0, 1, 2, 2]);
  });
});
