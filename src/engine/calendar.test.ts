import { getMonthIndex, getYearMonth } from '.';

const MONTHS_FROM_NOVEMBER_2027 = [
  ['2027-10', 0],
  ['2027-11', 1],
  ['2027-12', 2],
  ['2028-01', 3],
  ['2077-10', 600],
];

test.each(MONTHS_FROM_NOVEMBER_2027)('%s has month index %i', (yearMonth, monthIndex) => {
  expect(getMonthIndex('2027-11', yearMonth)).toBe(monthIndex);
});

test.each(MONTHS_FROM_NOVEMBER_2027)('%s is the year-month of index %i', (yearMonth, monthIndex) => {
  expect(getYearMonth('2027-11', monthIndex)).toBe(yearMonth);
});

test.each(['2028-02-01', '2028-02-29'])('the date %s belongs to its calendar month', (date) => {
  expect(getMonthIndex('2027-11', date)).toBe(4);
});
