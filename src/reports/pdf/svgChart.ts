import { getStrategyName } from '../../locales/en/strategies';
import { getStrategyStyle } from '../../styles/seriesStyles';
import { LIGHT_COLORS } from '../../styles/tokens';
import {
  type AxisTick,
  type ChartScale,
  createAreaPath,
  createLinePath,
  createValueAxis,
  getPointX,
  getValueY,
} from '../chartGeometry';
import type { ResultSeries } from '../resultChartSeries';
import { type Markup, markup } from './markup';
import { estimateTextWidth } from './typography';

type SvgChart = {
  width: number;
  height: number;
  description: string;
  lines: Omit<ResultSeries, 'key'>[];
  bands?: { debtSplitPct: number; lowValues: number[]; highValues: number[] }[];
  annotations?: AxisTick[];
  xTicks: AxisTick[];
  formatValue(value: number): string;
};

const PLOT_MARGINS = { top: 12, right: 12, bottom: 17, minLeft: 32 };
const LABEL_GAP = 6;

const getColor = (debtSplitPct: number) => LIGHT_COLORS[getStrategyStyle(debtSplitPct).color];

/** A strategy's shape, centred on the origin. Shapes tell the lines apart on a monochrome printout. */
function renderShape(debtSplitPct: number): Markup {
  const fill = getColor(debtSplitPct);
  const shapes = {
    circle: markup`<circle r="3" fill="${fill}"/>`,
    square: markup`<rect x="-2.8" y="-2.8" width="5.6" height="5.6" rx="1" fill="${fill}"/>`,
    diamond: markup`<path d="M0-3.6 3.6 0 0 3.6-3.6 0Z" fill="${fill}"/>`,
  };
  return shapes[getStrategyStyle(debtSplitPct).shape];
}

export function renderStrategyLabel(debtSplitPct: number): Markup {
  const marker = markup`<svg class="marker" viewBox="-4 -4 8 8" aria-hidden="true">${renderShape(debtSplitPct)}</svg>`;
  return markup`<span class="strategy">${marker}${getStrategyName(debtSplitPct)}</span>`;
}

/** Centres each label on its point. One that would overlap its successor is dropped. */
function renderTickLabels(ticks: AxisTick[], scale: ChartScale, y: number): Markup[] {
  let freeRight = Infinity;
  return [...ticks].reverse().flatMap(({ index, label }) => {
    const x = getPointX(scale, index);
    const halfWidth = estimateTextWidth(label, 'small') / 2;
    if (x + halfWidth > freeRight) return [];
    freeRight = x - halfWidth - LABEL_GAP;
    return markup`<text x="${x}" y="${y}" text-anchor="middle">${label}</text>`;
  });
}

function renderLine(scale: ChartScale, { debtSplitPct, values, stroke }: SvgChart['lines'][number]): Markup {
  const path = createLinePath(scale, values);
  const line = markup`<path class="line ${stroke}" d="${path}" stroke="${getColor(debtSplitPct)}"/>`;
  if (stroke === 'dashed') return line;
  const endIndex = values.length - 1;
  const end = `${getPointX(scale, endIndex)} ${getValueY(scale, values[endIndex])}`;
  return markup`${line}<g transform="translate(${end})">${renderShape(debtSplitPct)}</g>`;
}

export function renderSvgChart(chart: SvgChart): Markup {
  const { width, height, lines, bands = [], annotations = [] } = chart;
  const { tickValues, ...valueRange } = createValueAxis([
    ...lines.map(({ values }) => values),
    ...bands.flatMap(({ lowValues, highValues }) => [lowValues, highValues]),
  ]);
  const valueLabels = tickValues.map(chart.formatValue);
  const plot = {
    left: Math.max(
      PLOT_MARGINS.minLeft,
      ...valueLabels.map((label) => estimateTextWidth(label, 'small') + LABEL_GAP),
    ),
    right: width - PLOT_MARGINS.right,
    top: PLOT_MARGINS.top,
    bottom: height - PLOT_MARGINS.bottom,
  };
  const scale = { ...valueRange, plot, pointCount: lines[0].values.length };

  const grid = tickValues.map((value, index) => {
    const y = getValueY(scale, value);
    return markup`<path class="${value === 0 ? 'axis' : 'grid'}" d="M${plot.left} ${y}H${plot.right}"/>
      <text x="${plot.left - LABEL_GAP}" y="${y}" dy="2.6" text-anchor="end">${valueLabels[index]}</text>`;
  });
  const rules = annotations.map(
    ({ index }) => markup`<path class="rule" d="M${getPointX(scale, index)} ${plot.top}V${plot.bottom}"/>`,
  );
  const areas = bands.map(
    ({ debtSplitPct, lowValues, highValues }) =>
      markup`<path class="band" d="${createAreaPath(scale, highValues, lowValues)}" fill="${getColor(debtSplitPct)}"/>`,
  );

  return markup`<svg class="chart" role="img" aria-label="${chart.description}"
    width="${width}pt" height="${height}pt" viewBox="0 0 ${width} ${height}">
    ${grid}${rules}${areas}${lines.map((line) => renderLine(scale, line))}
    ${renderTickLabels(chart.xTicks, scale, height - 4)}${renderTickLabels(annotations, scale, plot.top - 4)}
  </svg>`;
}
