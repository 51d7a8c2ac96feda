import quickselect from 'quickselect';

export type Percentiles = { p10: number; p50: number; p90: number };

const BIN_COUNT = 256;

export function findRange(values: Float64Array): { min: number; max: number } {
  let min = Infinity;
  let max = -Infinity;
  for (let index = 0, count = values.length; index < count; index++) {
    const value = values[index];
    if (value < min) min = value;
    if (value > max) max = value;
  }
  return { min, max };
}

/** The bin that holds the value of rank `rank`, and that value's rank inside the bin. */
function locateRank(binSizes: Int32Array, rank: number): { binIndex: number; rankInBin: number } {
  let binIndex = 0;
  let rankInBin = rank;
  while (rankInBin >= binSizes[binIndex]) rankInBin -= binSizes[binIndex++];
  return { binIndex, rankInBin };
}

/**
 * The values that a sort would put at the indices `ranks`, exactly and in linear time. A histogram narrows
 * each search to one bin first, because in Hermes `quickselect` pays for a function call per comparison.
 */
function selectRanks(values: Float64Array, ranks: readonly number[]): number[] {
  const { min, max } = findRange(values);
  if (min === max) return ranks.map(() => min);

  const count = values.length;
  const binsPerUnit = (BIN_COUNT - 1) / (max - min);
  const binSizes = new Int32Array(BIN_COUNT);
  // `| 0` rounds down without the call that `Math.floor` costs.
  for (let index = 0; index < count; index++) binSizes[((values[index] - min) * binsPerUnit) | 0]++;

  const locations = ranks.map((rank) => locateRank(binSizes, rank));
  const searchedBins = new Array<number[] | null>(BIN_COUNT).fill(null);
  for (const { binIndex } of locations) searchedBins[binIndex] = [];
  for (let index = 0; index < count; index++) {
    const value = values[index];
    searchedBins[((value - min) * binsPerUnit) | 0]?.push(value);
  }

  return locations.map(({ binIndex, rankInBin }) => {
    const bin = searchedBins[binIndex] as number[];
    quickselect(bin, rankInBin);
    return bin[rankInBin];
  });
}

/** The 10th, 50th and 90th percentiles of `values`, interpolated linearly between ranks. */
export function selectPercentiles(values: Float64Array): Percentiles {
  const ranks = [0.1, 0.5, 0.9].map((fraction) => (values.length - 1) * fraction);
  const neighbors = selectRanks(values, [...ranks.map(Math.floor), ...ranks.map(Math.ceil)]);
  const [p10, p50, p90] = ranks.map((rank, index) => {
    const lowerValue = neighbors[index];
    const upperValue = neighbors[ranks.length + index];
    return lowerValue + (upperValue - lowerValue) * (rank % 1);
  });
  return { p10, p50, p90 };
}

/** The index of the median of `values`; of the lower middle value when the count is even. */
export function findMedianIndex(values: Float64Array): number {
  const [median] = selectRanks(values, [Math.floor((values.length - 1) / 2)]);
  return values.indexOf(median);
}
