import { MONTHS_PER_YEAR } from '../../engine';
import { commonText } from '../../locales/en/common';
import { pdfText } from '../../locales/en/export';
import {
  type ChartMode,
  createRateChangeAnnotations,
  createResultSeries,
  getChartCaption,
} from '../resultChartSeries';
import { createYearTicks } from '../timeAxis';
import { createNote, createSection, type ReportContext } from './blocks';
import { markup } from './markup';
import type { Section } from './pagination';
import { renderStrategyLabel, renderSvgChart } from './svgChart';

/** The two charts share the first page in this proportion of its height. */
const CHART_HEIGHT_SHARES = { balances: 0.235, netWorth: 0.15, difference: 0.15 };

export function createChartSection(context: ReportContext, mode: ChartMode): Section {
  const { featuredResults, inputs, moneyBasis, formatter, bodyWidth, bodyHeight } = context;
  const title = pdfText.chartTitles[mode];
  const height = Math.round(bodyHeight * CHART_HEIGHT_SHARES[mode]);
  const annotations = createRateChangeAnnotations(inputs, formatter);
  const caption = getChartCaption(mode, featuredResults[0].debtSplitPct, annotations.length > 0);

  const chart = renderSvgChart({
    width: bodyWidth,
    height,
    description: `${title}. ${caption}`,
    lines: createResultSeries(mode, featuredResults, moneyBasis),
    annotations,
    xTicks: createYearTicks(inputs.startYearMonth, inputs.horizonYears, MONTHS_PER_YEAR),
    formatValue: formatter.formatCompactMoney,
  });
  const legend = featuredResults.map(({ debtSplitPct }) => renderStrategyLabel(debtSplitPct));

  return createSection(moneyBasis.isTodaysMoney ? `${title}, ${commonText.inTodaysMoney}` : title, [
    { content: markup`<div class="legend small">${legend}</div>${chart}`, height },
    createNote(caption, bodyWidth),
  ]);
}
