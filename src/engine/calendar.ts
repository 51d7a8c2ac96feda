export const MONTHS_PER_YEAR = 12;

/** Months since January of year 0. Accepts 'YYYY-MM' and 'YYYY-MM-DD'. */
export function getAbsoluteMonth(calendarString: string): number {
  return Number(calendarString.slice(0, 4)) * MONTHS_PER_YEAR + Number(calendarString.slice(5, 7)) - 1;
}

/** The model month that contains `calendarString`. `startYearMonth` is month 1. */
export function getMonthIndex(startYearMonth: string, calendarString: string): number {
  return getAbsoluteMonth(calendarString) - getAbsoluteMonth(startYearMonth) + 1;
}

/** The 'YYYY-MM' of a model month. Inverse of `getMonthIndex`. */
export function getYearMonth(startYearMonth: string, monthIndex: number): string {
  const absoluteMonth = getAbsoluteMonth(startYearMonth) + monthIndex - 1;
  const year = Math.floor(absoluteMonth / MONTHS_PER_YEAR);
  const month = (absoluteMonth % MONTHS_PER_YEAR) + 1;
  return `${year}-${String(month).padStart(2, '0')}`;
}
