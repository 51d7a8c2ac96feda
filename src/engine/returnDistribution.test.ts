import { mean } from 'd3-array';

import { createGrossReturnTable, createNormalQuantileTable } from './returnDistribution';

const normalQuantiles = createNormalQuantileTable();

describe.each([
  [7, 15],
  [30, 0.01],
  [-20, 60],
])('a return of %d and a volatility of %d', (returnPct, volatilityPct) => {
  const table = createGrossReturnTable(normalQuantiles, returnPct, volatilityPct);
  // The moments of a product of independent draws are the products of their moments.
  const yearMean = mean(table) ** 12;
  const yearSecondMoment = mean(table, (grossReturn) => grossReturn ** 2) ** 12;

  test('twelve draws have the mean of a steady year', () => {
    expect(yearMean).toBeCloseTo((1 + returnPct / 1200) ** 12, 10);
  });

  test('twelve draws have the volatility as their standard deviation', () => {
    expect(Math.sqrt(yearSecondMoment - yearMean ** 2)).toBeCloseTo(volatilityPct / 100, 8);
  });

  test('every gross return is positive', () => {
    expect(Math.min(...table)).toBeGreaterThan(0);
  });
});

test('with volatility 0, every entry is the steady return', () => {
  expect(new Set(createGrossReturnTable(normalQuantiles, 12, 0))).toEqual(new Set([1.01]));
});
