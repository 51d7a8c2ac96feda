import { analyzeBreakEven } from '../../engine';
import { pdfText } from '../../locales/en/export';
import { regionNames } from '../../locales/en/regions';
import { strategyRowText } from '../../locales/en/resultsReport';
import { formatYearMonth } from '../../utils/dates';
import { createBreakEvenText } from '../breakEvenText';
import { createCurrentLawText } from '../currentLawText';
import { createHeadlineText, type HeadlineText } from '../headlineText';
import { createStrategyRows, STRATEGY_FIGURE_KEYS } from '../strategyRows';
import { createNote, createSection, createTableRow, type ReportContext } from './blocks';
import { markup } from './markup';
import type { Block, Section } from './pagination';
import { renderStrategyLabel } from './svgChart';
import { estimateTextHeight, TEXT_STYLES } from './typography';

export const PANEL_PADDING = 12;
export const PANEL_GAP = 10;
const HEADLINE_PANEL_SHARE = 0.58;

export function createTitleSection({ content, inputs, moneyBasis, bodyWidth }: ReportContext): Section {
  const subtitle = [
    regionNames[content.region],
    pdfText.period(formatYearMonth(inputs.startYearMonth), moneyBasis.endMonthLabel),
    pdfText.amountsIn(content.currency),
  ].join(' · ');
  const block = {
    content: markup`<h1 class="title" dir="auto">${content.name}</h1><p class="body muted">${subtitle}</p>`,
    height: estimateTextHeight(content.name, 'title', bodyWidth) + TEXT_STYLES.body.lineHeight,
  };
  return { header: [], continuedHeader: [], body: [block] };
}

function createPanel(caption: string, figure: string, text: string, width: number): Block {
  const textWidth = width - 2 * PANEL_PADDING;
  return {
    content: markup`<div class="panel" style="width:${width}pt">
      <p class="small muted">${caption}</p><p class="figure">${figure}</p><p class="body">${text}</p>
    </div>`,
    height:
      2 * PANEL_PADDING +
      estimateTextHeight(caption, 'small', textWidth) +
      estimateTextHeight(figure, 'figure', textWidth) +
      estimateTextHeight(text, 'body', textWidth),
  };
}

/** Adds the figure under current tax law, and its own sentence if that names another strategy. */
function describeHeadline(context: ReportContext, { sentence, subjectSplitPct }: HeadlineText): string {
  const currentLaw = createCurrentLawText(context, context.moneyBasis);
  if (!currentLaw) return sentence;
  const text = `${sentence} ${currentLaw.label}: ${currentLaw.figure}.`;
  return currentLaw.subjectSplitPct === subjectSplitPct ? text : `${text} ${currentLaw.sentence}`;
}

/** The headline beside the break-even return. */
export function createHeadlineSection(context: ReportContext): Section {
  const { results, inputs, moneyBasis, formatter, bodyWidth } = context;
  const headline = createHeadlineText(results, inputs, moneyBasis, formatter);
  const breakEven = createBreakEvenText(analyzeBreakEven(inputs), inputs, formatter);
  const headlineWidth = Math.round(bodyWidth * HEADLINE_PANEL_SHARE);
  const panels = [
    createPanel(headline.caption, headline.figure, describeHeadline(context, headline), headlineWidth),
    createPanel(breakEven.title, breakEven.figure, breakEven.sentence, bodyWidth - headlineWidth - PANEL_GAP),
  ];
  const block = {
    content: markup`<div class="panels">${panels.map(({ content }) => content)}</div>`,
    height: Math.max(...panels.map(({ height }) => height)),
  };
  return { header: [], continuedHeader: [], body: [block] };
}

export function createStrategySection(context: ReportContext): Section {
  const { results, featuredResults, inputs, moneyBasis, formatter, bodyWidth } = context;
  const text = pdfText.strategies;
  const figureKeys = STRATEGY_FIGURE_KEYS.filter((key) => key !== 'difference' || results.length > 1);
  const columnTitles = [strategyRowText.strategy, ...figureKeys.map((key) => strategyRowText[key])];
  const rows = createStrategyRows(results, inputs, moneyBasis, formatter).map((row) =>
    createTableRow(
      [renderStrategyLabel(row.debtSplitPct), ...figureKeys.map((key) => row[key].text)],
      'regular',
      'strategies',
    ),
  );
  const notes = [text.note(moneyBasis.label)];
  if (featuredResults.length < results.length) notes.push(text.featured(results.length));

  return createSection(
    text.title(moneyBasis.endMonthLabel),
    [...rows, createNote(notes.join(' '), bodyWidth)],
    [createTableRow(columnTitles, 'regular', 'strategies titles')],
  );
}
