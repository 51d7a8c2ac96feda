import { max } from 'd3-array';

import { calculateProjection } from '../../engine';
import type { ChunkedTask } from '../../engine/chunkedRunner';
import { pdfText } from '../../locales/en/export';
import { scheduleText } from '../../locales/en/schedule';
import { formatYearMonth } from '../../utils/dates';
import { createSchedule, SCHEDULE_COLUMNS, type ScheduleRow } from '../scheduleRows';
import { createNote, createSection, createTableRow, type ReportContext } from './blocks';
import type { Block, Section } from './pagination';
import { renderStrategyLabel } from './svgChart';

const BALANCE_COLUMNS = SCHEDULE_COLUMNS.filter(({ kind }) => kind === 'balance');

/** From here, a whole amount no longer fits one of nine columns. */
const MIN_ABBREVIATED_AMOUNT = 1e8;

/** The year-end balances of the featured strategies, side by side. */
export function* generateYearlySection(context: ReportContext): ChunkedTask<Section> {
  const { featuredResults, content, inputs, moneyBasis, formatter, bodyWidth } = context;
  const schedules: ScheduleRow[][] = [];
  for (const { debtSplitPct } of featuredResults) {
    const projection = calculateProjection(inputs, debtSplitPct);
    schedules.push(createSchedule(projection, inputs.startYearMonth, moneyBasis).createYearlyRows());
    yield 0;
  }

  const amountsByYear = schedules[0].map((_, yearIndex) =>
    schedules.flatMap((rows) => BALANCE_COLUMNS.map(({ key }) => rows[yearIndex].values[key])),
  );
  const isAbbreviated = (max(amountsByYear.flat(), Math.abs) ?? 0) >= MIN_ABBREVIATED_AMOUNT;
  const formatAmount = (amount: number) =>
    isAbbreviated ? formatter.formatCompactMoney(amount) : formatter.formatNumber(amount);

  const rows: Block[] = [];
  for (const [yearIndex, amounts] of amountsByYear.entries()) {
    const cells = [formatYearMonth(schedules[0][yearIndex].yearMonth), ...amounts.map(formatAmount)];
    rows.push(createTableRow(cells, 'dense', yearIndex % 2 === 1 ? 'yearly shaded' : 'yearly'));
    yield yearIndex / amountsByYear.length;
  }

  const strategyLabels = featuredResults.map(({ debtSplitPct }) => renderStrategyLabel(debtSplitPct));
  const columnTitles = featuredResults.flatMap(() => BALANCE_COLUMNS.map(({ title }) => title));
  return createSection(scheduleText.title, rows, [
    createNote(pdfText.yearly.note(content.currency, moneyBasis.isTodaysMoney), bodyWidth),
    createTableRow(['', ...strategyLabels], 'regular', 'yearly groups'),
    createTableRow([pdfText.yearly.yearEnd, ...columnTitles], 'dense', 'yearly titles'),
  ]);
}
