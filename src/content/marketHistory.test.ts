import { deviation, maxIndex, mean, minIndex } from 'd3-array';

import { getMonthIndex, getYearMonth } from '../engine';
import { loadMarketHistory } from './marketHistory';

// Expected values were computed separately from the source CSV, for nominal returns unless marked real.
const { firstYearMonth, realGrossReturns } = loadMarketHistory();

test('covers every month from February 1871 to September 2026', () => {
  expect(firstYearMonth).toBe('1871-02');
  expect(realGrossReturns).toHaveLength(getMonthIndex(firstYearMonth, '2026-09'));
});

test("a return includes a month's dividend and removes that month's inflation", () => {
  expect(realGrossReturns[0]).toBeCloseTo((4.5 + 0.26 / 12) / 4.44 / (12.84 / 12.46), 12);
});

test('the real return is 7.10% a year', () => {
  expect(Math.expm1(12 * mean(realGrossReturns, Math.log))).toBeCloseTo(0.071, 4);
});

test('the annualised volatility is close to the nominal 13.9%', () => {
  expect(deviation(realGrossReturns, Math.log) * Math.sqrt(12)).toBeCloseTo(0.139, 2);
});

test('the lowest month is November 1929 and the highest is August 1932', () => {
  const indices = [minIndex(realGrossReturns), maxIndex(realGrossReturns)];

  expect(indices.map((index) => getYearMonth(firstYearMonth, index + 1))).toEqual(['1929-11', '1932-08']);
});

test('the data is parsed on first use, and only once', () => {
  jest.isolateModules(() => {
    const parseSpy = jest.spyOn(jest.requireActual('papaparse'), 'parse');
    const marketHistory = jest.requireActual('./marketHistory');
    expect(parseSpy).not.toHaveBeenCalled();

    marketHistory.loadMarketHistory();
    marketHistory.loadMarketHistory();

    expect(parseSpy).toHaveBeenCalledTimes(1);
  });
});
