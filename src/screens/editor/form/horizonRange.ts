import { INPUT_LIMITS } from '../../../config/inputLimits';
import { getYearMonth, MONTHS_PER_YEAR } from '../../../engine';
import type { ScenarioContent } from '../../../scenario/types';
import { createLocalNoon, getCalendarDate } from '../../../utils/dates';

/** The months that pickers offer: those of the horizon, or of the longest one while it is invalid. */
export function getHorizonRange({ startYearMonth, horizonYears }: ScenarioContent) {
  const years = Number.isNaN(horizonYears) ? INPUT_LIMITS.horizonYears.max : horizonYears;
  return { firstMonth: startYearMonth, lastMonth: getYearMonth(startYearMonth, years * MONTHS_PER_YEAR) };
}

/** The first and last 'YYYY-MM-DD' of `getHorizonRange`. */
export function getHorizonDates(content: ScenarioContent) {
  const { firstMonth, lastMonth } = getHorizonRange(content);
  const lastDay = createLocalNoon(`${getYearMonth(lastMonth, 2)}-01`);
  lastDay.setDate(0);
  return { minDate: `${firstMonth}-01`, maxDate: getCalendarDate(lastDay) };
}
