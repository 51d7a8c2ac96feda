import { MONTHS_PER_YEAR } from '../engine';
import { commonText } from '../locales/en/common';

const padTwoDigits = (value: number) => String(value).padStart(2, '0');

/** The 'YYYY-MM-DD' that `instant` falls on in the device's time zone. */
export function getCalendarDate(instant: Date): string {
  return `${instant.getFullYear()}-${padTwoDigits(instant.getMonth() + 1)}-${padTwoDigits(instant.getDate())}`;
}

/** Local noon on a 'YYYY-MM-DD'. Noon exists on every day, whatever daylight saving does. */
export function createLocalNoon(calendarDate: string): Date {
  const [year, month, day] = calendarDate.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

/** 'Jul 2040' for '2040-07' or '2040-07-15'. */
export function formatYearMonth(calendarString: string): string {
  return `${commonText.monthNames[Number(calendarString.slice(5, 7)) - 1]} ${calendarString.slice(0, 4)}`;
}

/** '15 Jul 2040' for '2040-07-15'. */
export function formatDate(calendarDate: string): string {
  return `${Number(calendarDate.slice(8, 10))} ${formatYearMonth(calendarDate)}`;
}

/** The local date of an ISO instant, as `formatDate` writes it. */
export function formatInstantDate(isoInstant: string): string {
  return formatDate(getCalendarDate(new Date(isoInstant)));
}

/** '11 years 5 months' for 137. */
export function formatDuration(monthCount: number): string {
  const years = Math.floor(monthCount / MONTHS_PER_YEAR);
  const months = monthCount % MONTHS_PER_YEAR;
  if (years === 0) return commonText.months(months);
  return months === 0 ? commonText.years(years) : `${commonText.years(years)} ${commonText.months(months)}`;
}
