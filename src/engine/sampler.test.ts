import { sum } from 'd3-array';

import { createTableSampler, SAMPLE_TABLE_SIZE } from './sampler';

const INDEX_TABLE = Float64Array.from({ length: SAMPLE_TABLE_SIZE }, (_, index) => index);

function drawIndices(seed, ...sampleCounts) {
  const drawSamples = createTableSampler(INDEX_TABLE, seed);
  return sampleCounts.flatMap((sampleCount) => {
    const samples = new Float64Array(sampleCount);
    drawSamples(samples);
    return Array.from(samples);
  });
}

/** How many standard deviations the chi-squared statistic of `cells` lies from its mean under uniformity. */
function calculateUniformityScore(cells) {
  const counts = new Array(SAMPLE_TABLE_SIZE).fill(0);
  for (const cell of cells) counts[cell]++;
  const expectedCount = cells.length / counts.length;
  const chiSquared = sum(counts, (count) => (count - expectedCount) ** 2 / expectedCount);
  const degreesOfFreedom = counts.length - 1;
  return Math.abs(chiSquared - degreesOfFreedom) / Math.sqrt(2 * degreesOfFreedom);
}

test('the sequence does not depend on how calls divide it', () => {
  expect(drawIndices('a1', 2, 12, 86)).toEqual(drawIndices('a1', 100));
});

test('the last digit of a 64-digit seed changes the sequence', () => {
  expect(drawIndices('0'.repeat(64), 4)).not.toEqual(drawIndices('1'.padStart(64, '0'), 4));
});

test('every table index is equally likely', () => {
  expect(calculateUniformityScore(drawIndices('a1', 200_000))).toBeLessThan(4);
});

test.each([1, 2, 12])('draws %i apart are independent', (lag) => {
  const groups = drawIndices('a1', 200_000).map((index) => Math.floor(index / 64));
  const pairs = groups.slice(lag).map((group, index) => group * 64 + groups[index]);

  expect(calculateUniformityScore(pairs)).toBeLessThan(4);
});
