import type { ScheduleColumn, ScheduleColumnKey } from '../../reports/scheduleRows';

/** Three columns of figures fit the narrowest phone, so the table shows one of these sets at a time. */
const VIEW_COLUMN_KEYS = {
  payments: ['moneyIn', 'extraPayment', 'invested'],
  costs: ['repayment', 'interest', 'incomeTax'],
  balances: ['debt', 'portfolio', 'netWorth'],
  other: ['offsetChange', 'releasedToCash', 'taxSaved'],
} satisfies Record<string, ScheduleColumnKey[]>;

export type ScheduleViewName = keyof typeof VIEW_COLUMN_KEYS;
type ScheduleView = { name: ScheduleViewName; columns: ScheduleColumn[] };

export function selectColumns(columns: ScheduleColumn[], keys: ScheduleColumnKey[]): ScheduleColumn[] {
  return columns.filter(({ key }) => keys.includes(key));
}

/** The views that have at least one of `usedColumns`. */
export function listScheduleViews(usedColumns: ScheduleColumn[]): ScheduleView[] {
  return (Object.keys(VIEW_COLUMN_KEYS) as ScheduleViewName[])
    .map((name) => ({ name, columns: selectColumns(usedColumns, VIEW_COLUMN_KEYS[name]) }))
    .filter(({ columns }) => columns.length > 0);
}
