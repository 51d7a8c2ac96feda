import type { Projection } from '../../engine';
import { commonText } from '../../locales/en/common';
import { disclaimerText } from '../../locales/en/disclaimer';
import { csvText as text } from '../../locales/en/export';
import { strategyRowText } from '../../locales/en/resultsReport';
import { getStrategyName } from '../../locales/en/strategies';
import { getCalendarDate } from '../../utils/dates';
import type { AssumptionRow, AssumptionSection } from '../assumptionRows';
import { createCurrentLawText } from '../currentLawText';
import type { ExportSource } from '../exportSource';
import { createHeadlineText, type HeadlineText } from '../headlineText';
import { createMoneyBasis } from '../moneyBasis';
import { createSchedule, SCHEDULE_COLUMNS, type ScheduleRow } from '../scheduleRows';
import { createStrategyRows } from '../strategyRows';
import { type CsvCell, roundToCents } from './csvLines';

/** Derived rates such as a dividend credit have more digits than any input. */
const MAX_RATE_FRACTION_DIGITS = 6;

export function createTitleRows({ content, runAt }: ExportSource): CsvCell[][] {
  return [
    [commonText.appName],
    [text.disclaimer, disclaimerText.full],
    [text.scenario, content.name],
    [text.runDate, getCalendarDate(new Date(runAt))],
    [text.amounts, text.amountsNote(content.currency)],
  ];
}

function createValueCells({ value, unit, text: displayText }: AssumptionRow, currency: string): CsvCell[] {
  if (value === undefined || unit === undefined) return [displayText];
  return unit === 'money'
    ? [roundToCents(value), currency, displayText]
    : [Number(value.toFixed(MAX_RATE_FRACTION_DIGITS)), text.units[unit], displayText];
}

export function createAssumptionRows(sections: AssumptionSection[], currency: string): CsvCell[][] {
  const rows = sections.flatMap((section) =>
    section.rows.map((row) => [section.title, row.label, ...createValueCells(row, currency)]),
  );
  return [[], [text.assumptions], text.assumptionColumns, ...rows];
}

export function createHeadlineRows(source: ExportSource): CsvCell[][] {
  const { results, inputs, formatter } = source;
  const moneyBasis = createMoneyBasis(inputs, false);
  const describeHeadline = ({ caption, figure, sentence }: HeadlineText) =>
    `${caption}: ${figure}. ${sentence}`;
  const rows = [[text.result, describeHeadline(createHeadlineText(results, inputs, moneyBasis, formatter))]];
  const currentLaw = createCurrentLawText(source, moneyBasis);
  return currentLaw ? [...rows, [currentLaw.label, describeHeadline(currentLaw)]] : rows;
}

export function createSummaryRows({ inputs, results, formatter }: ExportSource): CsvCell[][] {
  const todaysMoney = createMoneyBasis(inputs, true);
  const strategyRows = createStrategyRows(results, inputs, createMoneyBasis(inputs, false), formatter);
  const columnTitles = [
    strategyRowText.strategy,
    text.debtShare,
    strategyRowText.debtFree,
    text.monthsToDebtFree,
    strategyRowText.totalInterest,
    text.gainsAfterTax,
    strategyRowText.portfolio,
    strategyRowText.netWorth,
    strategyRowText.difference,
    text.netWorthToday,
  ];
  const rows = strategyRows.map((row, index) => {
    const amounts = [
      row.totalInterest.value,
      results[index].investmentGainsAfterTax,
      row.portfolio.value,
      row.netWorth.value,
      row.difference.value,
      todaysMoney.convertEndBalance(row.netWorth.value),
    ];
    return [row.name, row.debtSplitPct, row.debtFree.text, row.debtFree.value, ...amounts.map(roundToCents)];
  });
  return [[], [text.summary], columnTitles, ...rows];
}

export const MONTHLY_HEADER_ROWS: CsvCell[][] = [
  [],
  [text.monthly],
  [
    strategyRowText.strategy,
    text.monthNumber,
    text.month,
    ...SCHEDULE_COLUMNS.map(({ title }) => title),
    text.netWorthToday,
  ],
];

export function createMonthlyRows(
  { inputs }: ExportSource,
  projection: Projection,
  months: Pick<ScheduleRow, 'firstMonth' | 'lastMonth'>,
): CsvCell[][] {
  const strategyName = getStrategyName(projection.debtSplitPct);
  const todaysMoney = createMoneyBasis(inputs, true);
  return createSchedule(projection, inputs.startYearMonth, createMoneyBasis(inputs, false))
    .createMonthlyRows(months)
    .map(({ lastMonth, yearMonth, values }) => [
      strategyName,
      lastMonth,
      yearMonth,
      ...SCHEDULE_COLUMNS.map(({ key }) => roundToCents(values[key])),
      roundToCents(todaysMoney.convertBalance(values.netWorth, lastMonth)),
    ]);
}
