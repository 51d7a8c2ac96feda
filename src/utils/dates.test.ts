import fc from 'fast-check';

import { describeInTimeZones } from '../../test/timeZones';
import { getMonthIndex, getYearMonth } from '../engine';
import { createLocalNoon, formatDate, formatDuration, formatInstantDate, getCalendarDate } from './dates';

describeInTimeZones(() => {
  it.each([
    ['just after midnight', [2027, 0, 1, 0, 1], '2027-01-01'],
    ['just before midnight', [2027, 11, 31, 23, 59], '2027-12-31'],
  ])('keeps the local date %s', (_, dateParts, expectedDate) => {
    expect(getCalendarDate(new Date(...dateParts))).toBe(expectedDate);
  });

  it('returns every calendar date unchanged from a picker round trip', () => {
    const calendarDates = fc
      .date({ min: new Date('1970-01-01'), max: new Date('2150-01-01'), noInvalidDate: true })
      .map((date) => date.toISOString().slice(0, 10));
    fc.assert(
      fc.property(
        calendarDates,
        (calendarDate) => getCalendarDate(createLocalNoon(calendarDate)) === calendarDate,
      ),
      { seed: 1, numRuns: 300, examples: [['2027-03-14'], ['2027-09-26']] },
    );
  });

  it('formats an instant as its local date', () => {
    expect(formatInstantDate(new Date(2027, 0, 10, 0, 30).toISOString())).toBe('10 Jan 2027');
  });

  it('formats a calendar date without moving it', () => {
    expect(formatDate('2027-01-01')).toBe('1 Jan 2027');
  });

  it('maps the first and last day of a month to the same model month', () => {
    expect(['2029-07-01', '2029-07-31'].map((date) => getMonthIndex('2027-01', date))).toEqual([31, 31]);
  });

  it('maps model month 300 to the December of the 25th year', () => {
    expect(getYearMonth('2027-01', 300)).toBe('2051-12');
  });
});

it.each([
  [1, '1 month'],
  [12, '1 year'],
  [137, '11 years 5 months'],
])('formats a duration of %i months', (monthCount, expectedText) => {
  expect(formatDuration(monthCount)).toBe(expectedText);
});
