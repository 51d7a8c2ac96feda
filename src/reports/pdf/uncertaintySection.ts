import { selectOuterEntries, selectUnlockedResults } from '../../scenario/strategies';
import { sum } from 'd3-array';

import { MONTHS_PER_YEAR } from '../../engine';
import { pdfText } from '../../locales/en/export';
import type { SimulationRun } from '../../scenario/types';
import { createYearTicks } from '../timeAxis';
import { createPercentileTable, createTailRows, createUncertaintyHeadline } from '../uncertaintyRows';
import {
  COLUMN_GAP,
  createNote,
  createSection,
  createTableRow,
  NOTE_MARGIN,
  type ReportContext,
} from './blocks';
import { markup } from './markup';
import type { Block, Section } from './pagination';
import { renderStrategyLabel, renderSvgChart } from './svgChart';
import { estimateTextHeight } from './typography';

const CHART_WIDTH = 190;
const CHART_HEIGHT = 128;

/** Bands for the first and last strategy only: more would hide each other. */
function createFanChart(context: ReportContext, { result, content }: SimulationRun): Block[] {
  const { inputs, moneyBasis, formatter, maxHybridCount } = context;
  const strategies = selectOuterEntries(
    selectUnlockedResults(result.strategies, content.strategies, maxHybridCount),
  );
  if (strategies.length === 0) return [];

  const convertSeries = (series: number[]) => moneyBasis.convertSeries(series, MONTHS_PER_YEAR);
  const { chartCaption } = pdfText.uncertainty;
  const chart = renderSvgChart({
    width: CHART_WIDTH,
    height: CHART_HEIGHT,
    description: `${pdfText.chartTitles.netWorth}. ${chartCaption}`,
    lines: strategies.map(({ debtSplitPct, p50 }) => ({
      debtSplitPct,
      values: convertSeries(p50),
      stroke: 'solid',
    })),
    bands: strategies.map(({ debtSplitPct, p10, p90 }) => ({
      debtSplitPct,
      lowValues: convertSeries(p10),
      highValues: convertSeries(p90),
    })),
    xTicks: createYearTicks(inputs.startYearMonth, inputs.horizonYears, 1),
    formatValue: formatter.formatCompactMoney,
  });
  return [{ content: chart, height: CHART_HEIGHT }, createNote(chartCaption, CHART_WIDTH)];
}

function createPercentileBlocks(context: ReportContext, simulation: SimulationRun, width: number): Block[] {
  const { moneyBasis, formatter, maxHybridCount } = context;
  const table = createPercentileTable(simulation, moneyBasis, formatter.formatMoney, maxHybridCount);
  if (table.rows.length === 0) return [];
  return [
    createTableRow(table.columnTitles, 'regular', 'titles'),
    ...table.rows.map(({ debtSplitPct, cells }) =>
      createTableRow([renderStrategyLabel(debtSplitPct), ...cells.slice(1)], 'regular'),
    ),
    createNote(`${table.title}. ${table.note}`, width),
  ];
}

export function createUncertaintySection(context: ReportContext, simulation: SimulationRun): Section {
  const { moneyBasis, formatter, bodyWidth } = context;
  const { isTie, figure, sentence, note } = createUncertaintyHeadline(simulation, formatter);
  const lead = isTie ? sentence : `${figure} ${sentence}`;
  const tableWidth = bodyWidth - CHART_WIDTH - COLUMN_GAP;
  const tailNotes = createTailRows(simulation, moneyBasis, formatter).map((row) =>
    createNote(row.sentence, tableWidth),
  );

  const columns = [
    [...createPercentileBlocks(context, simulation, tableWidth), ...tailNotes],
    createFanChart(context, simulation),
  ];
  const [table, chart] = columns.map((blocks) => blocks.map(({ content }) => content));
  return createSection(pdfText.uncertainty.title, [
    {
      content: markup`<p class="body" style="margin-bottom:${NOTE_MARGIN}pt"><b>${lead}</b> ${note}</p>`,
      height: estimateTextHeight(`${lead} ${note}`, 'body', bodyWidth) + NOTE_MARGIN,
    },
    {
      content: markup`<div class="columns"><div>${table}</div><div style="flex:0 0 ${CHART_WIDTH}pt">${chart}</div></div>`,
      height: Math.max(...columns.map((blocks) => sum(blocks, (block) => block.height))),
    },
  ]);
}
