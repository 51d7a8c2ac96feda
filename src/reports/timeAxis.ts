import { range } from 'd3-array';

import { getYearMonth, MONTHS_PER_YEAR } from '../engine';
import { commonText } from '../locales/en/common';
import { formatYearMonth } from '../utils/dates';
import type { AxisTick } from './chartGeometry';

const MAX_INTERVAL_COUNT = 5;
const YEAR_STEPS = [1, 2, 5, 10];

/** 'Jul 2040' for the end of a model month, and 'Start' for month 0. */
export function formatModelMonth(startYearMonth: string, monthIndex: number): string {
  return monthIndex === 0 ? commonText.chartStart : formatYearMonth(getYearMonth(startYearMonth, monthIndex));
}

/** Ticks from the start to the horizon, for a series with `pointsPerYear` points a year (12 or 1). */
export function createYearTicks(
  startYearMonth: string,
  horizonYears: number,
  pointsPerYear: number,
): AxisTick[] {
  const yearStep = YEAR_STEPS.find((step) => horizonYears / step <= MAX_INTERVAL_COUNT) ?? horizonYears;
  return [...range(0, horizonYears, yearStep), horizonYears].map((year) => ({
    index: year * pointsPerYear,
    label:
      year === 0 ? commonText.chartStart : getYearMonth(startYearMonth, year * MONTHS_PER_YEAR).slice(0, 4),
  }));
}
