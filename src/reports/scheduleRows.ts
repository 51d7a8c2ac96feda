import { range, sum } from 'd3-array';

import { getYearMonth, MONTHS_PER_YEAR, type Projection } from '../engine';
import { scheduleText as text } from '../locales/en/schedule';
import type { MoneyBasis } from './moneyBasis';
import { formatModelMonth } from './timeAxis';

export type ScheduleColumnKey = keyof Projection['series'];

/** A flow is summed over the row's months, as paid. A balance is the last month's, in the money basis. */
export type ScheduleColumn = { key: ScheduleColumnKey; title: string; kind: 'flow' | 'balance' };

export type ScheduleRow = {
  /** Model months, both included. They are equal in a monthly row. */
  firstMonth: number;
  lastMonth: number;
  /** The 'YYYY-MM' of `lastMonth`. */
  yearMonth: string;
  /** 'Jul 2040', '2040' for a calendar year, or 'Jul 2040 to Jun 2041'. */
  label: string;
  values: Record<ScheduleColumnKey, number>;
};

const FLOW_KEYS = [
  'moneyIn',
  'taxSaved',
  'repayment',
  'extraPayment',
  'offsetChange',
  'releasedToCash',
  'invested',
  'interest',
  'incomeTax',
] as const;
const BALANCE_KEYS = ['debt', 'portfolio', 'netWorth'] as const;

/** In every row, `moneyIn + taxSaved = repayment + extraPayment + offsetChange + releasedToCash + invested`. */
export const SCHEDULE_COLUMNS: ScheduleColumn[] = [
  ...FLOW_KEYS.map((key) => ({ key, title: text.columns[key], kind: 'flow' as const })),
  ...BALANCE_KEYS.map((key) => ({ key, title: text.columns[key], kind: 'balance' as const })),
];

const OPTIONAL_COLUMN_KEYS: ScheduleColumnKey[] = ['taxSaved', 'offsetChange', 'releasedToCash'];

/** `SCHEDULE_COLUMNS` without the deduction and offset columns that are zero throughout `projections`. */
export function listUsedColumns(projections: Projection[]): ScheduleColumn[] {
  return SCHEDULE_COLUMNS.filter(
    ({ key }) =>
      !OPTIONAL_COLUMN_KEYS.includes(key) ||
      projections.some(({ series }) => series[key].some((amount) => amount !== 0)),
  );
}

function formatPeriod(startYearMonth: string, firstMonth: number, lastMonth: number): string {
  const lastLabel = formatModelMonth(startYearMonth, lastMonth);
  if (firstMonth === lastMonth) return lastLabel;
  const isCalendarYear = lastMonth - firstMonth + 1 === MONTHS_PER_YEAR && startYearMonth.endsWith('-01');
  return isCalendarYear
    ? getYearMonth(startYearMonth, lastMonth).slice(0, 4)
    : text.period(formatModelMonth(startYearMonth, firstMonth), lastLabel);
}

export function createSchedule({ series }: Projection, startYearMonth: string, moneyBasis: MoneyBasis) {
  const monthCount = series.debt.length - 1;

  function createRow(firstMonth: number, lastMonth: number): ScheduleRow {
    const entries = SCHEDULE_COLUMNS.map(({ key, kind }) => [
      key,
      kind === 'flow'
        ? sum(series[key].slice(firstMonth, lastMonth + 1))
        : moneyBasis.convertBalance(series[key][lastMonth], lastMonth),
    ]);
    return {
      firstMonth,
      lastMonth,
      yearMonth: getYearMonth(startYearMonth, lastMonth),
      label: formatPeriod(startYearMonth, firstMonth, lastMonth),
      values: Object.fromEntries(entries),
    };
  }

  return {
    /** Every month, or those of one yearly row. */
    createMonthlyRows: ({ firstMonth, lastMonth } = { firstMonth: 1, lastMonth: monthCount }) =>
      range(firstMonth, lastMonth + 1).map((month) => createRow(month, month)),
    /** Twelve months each, counted from the start month. */
    createYearlyRows: () =>
      range(1, monthCount, MONTHS_PER_YEAR).map((month) => createRow(month, month + MONTHS_PER_YEAR - 1)),
    createTotalRow: () => ({ ...createRow(1, monthCount), label: text.total }),
  };
}
