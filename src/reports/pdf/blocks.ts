import type { ExportSource } from '../exportSource';
import type { MoneyBasis } from '../moneyBasis';
import { pdfText } from '../../locales/en/export';
import type { StrategyResult } from '../../scenario/types';
import { type Markup, markup } from './markup';
import type { Block, Section } from './pagination';
import { estimateTextHeight, TEXT_STYLES } from './typography';

export type ReportContext = ExportSource & {
  moneyBasis: MoneyBasis;
  /** The at most three of `results` that the charts and the yearly table show. */
  featuredResults: StrategyResult[];
  bodyWidth: number;
  bodyHeight: number;
};

export const ROW_HEIGHTS = { regular: 18, dense: 12.5 };
export const NOTE_MARGIN = 5;
export const COLUMN_GAP = 18;

function createHeading(title: string): Block {
  return { content: markup`<h2 class="heading">${title}</h2>`, height: TEXT_STYLES.heading.lineHeight };
}

export function createNote(text: string, width: number): Block {
  return {
    content: markup`<p class="small muted note">${text}</p>`,
    height: estimateTextHeight(text, 'small', width) + NOTE_MARGIN,
  };
}

/** A table row of one line. The first cell is left-aligned, and the others are figures. */
export function createTableRow(
  cells: (Markup | string)[],
  density: keyof typeof ROW_HEIGHTS,
  className = '',
): Block {
  return {
    content: markup`<div class="row ${density} ${className}">${cells.map((cell) => markup`<div>${cell}</div>`)}</div>`,
    height: ROW_HEIGHTS[density],
  };
}

/** `columnHeader` is repeated on each page that the section reaches. */
export function createSection(title: string, body: Block[], columnHeader: Block[] = []): Section {
  return {
    header: [createHeading(title), ...columnHeader],
    continuedHeader: [createHeading(pdfText.continued(title)), ...columnHeader],
    body,
  };
}
