import { maxIndex, minIndex, range } from 'd3-array';

/**
 * The indices of the lowest and highest value in each run of `bucketSize` values, in ascending order.
 * Unlike sampling at even steps, this keeps every peak and trough.
 */
export function sampleExtremeIndices(values: number[], bucketSize: number): number[] {
  return range(0, values.length, bucketSize).flatMap((firstIndex) => {
    const bucket = values.slice(firstIndex, firstIndex + bucketSize);
    const offsets = [minIndex(bucket), maxIndex(bucket)];
    return [firstIndex + Math.min(...offsets), firstIndex + Math.max(...offsets)];
  });
}
