import { range, sum } from 'd3-array';

import { pdfText } from '../../locales/en/export';
import type { AssumptionRow, AssumptionSection } from '../assumptionRows';
import { COLUMN_GAP, createSection, type ReportContext } from './blocks';
import { markup } from './markup';
import type { Block, Section } from './pagination';
import { estimateTextHeight, estimateTextWidth, TEXT_STYLES } from './typography';

const MAX_LISTED_LUMP_SUM_COUNT = 24;
const GROUP_TITLE_WIDTH = 48;
const RULE_LABEL_WIDTH = 76;
export const ENTRY_PADDING = 2;
export const GROUP_MARGIN = 5;
export const PROSE_MARGIN = 3;

/** A label and its value on one line, or on two when they do not fit. Prose always goes under its label. */
function createEntry({ label, text, isProse }: Omit<AssumptionRow, 'key'>, width: number): Block {
  const fitsOneLine = !isProse && estimateTextWidth(`${label}  ${text}`, 'small') <= width;
  const textHeight = fitsOneLine
    ? TEXT_STYLES.small.lineHeight
    : estimateTextHeight(label, 'small', width) + estimateTextHeight(text, 'small', width);
  return {
    content: markup`<div class="entry small ${isProse ? 'prose' : ''}"><span>${label}</span><span>${text}</span></div>`,
    height: textHeight + 2 * ENTRY_PADDING + (isProse ? PROSE_MARGIN : 0),
  };
}

function createEntryPairs(rows: AssumptionRow[], width: number): Block[] {
  return range(0, rows.length, 2).map((index) => {
    const entries = rows.slice(index, index + 2).map((row) => createEntry(row, (width - COLUMN_GAP) / 2));
    return {
      content: markup`<div class="columns">${entries[0].content}${entries[1]?.content ?? markup`<div></div>`}</div>`,
      height: Math.max(...entries.map(({ height }) => height)),
    };
  });
}

/** Entries in two columns, with the group's title beside the first line and its prose across both. */
function createGroup({ title, rows }: AssumptionSection, bodyWidth: number): Block[] {
  const width = bodyWidth - GROUP_TITLE_WIDTH - COLUMN_GAP;
  const lines = [
    ...createEntryPairs(
      rows.filter((row) => !row.isProse),
      width,
    ),
    ...rows.filter((row) => row.isProse).map((row) => createEntry(row, width)),
  ];
  return lines.map(({ content, height }, index) => ({
    content: markup`<div class="columns ${index === 0 ? 'group' : ''}">
      <b class="small" style="flex:0 0 ${GROUP_TITLE_WIDTH}pt">${index === 0 ? title : null}</b><div>${content}</div>
    </div>`,
    height: height + (index === 0 ? GROUP_MARGIN : 0),
  }));
}

function createRule({ label, text }: AssumptionRow, bodyWidth: number): Block {
  const labelHeight = estimateTextHeight(label, 'small', RULE_LABEL_WIDTH);
  const textHeight = estimateTextHeight(text, 'small', bodyWidth - RULE_LABEL_WIDTH - COLUMN_GAP);
  return {
    content: markup`<div class="columns small" style="padding-top:${PROSE_MARGIN}pt">
      <b style="flex:0 0 ${RULE_LABEL_WIDTH}pt">${label}</b><p class="muted">${text}</p>
    </div>`,
    height: Math.max(labelHeight, textHeight) + PROSE_MARGIN,
  };
}

/** The earliest lump sums, then a row that accounts for the rest. */
function summarizeLumpSums(rows: AssumptionRow[], { inputs, formatter }: ReportContext): AssumptionRow[] {
  if (rows.length <= MAX_LISTED_LUMP_SUM_COUNT) return rows;
  const { moreLumpSums } = pdfText.assumptions;
  const total = formatter.formatMoney(sum(inputs.lumpSums, ({ amount }) => amount));
  return [
    ...rows.slice(0, MAX_LISTED_LUMP_SUM_COUNT),
    {
      key: 'moreLumpSums',
      label: moreLumpSums.label(rows.length - MAX_LISTED_LUMP_SUM_COUNT),
      text: moreLumpSums.text(rows.length, total),
      isProse: true,
    },
  ];
}

/** The inputs, and the model's fixed rules as a section of their own. */
export function createAssumptionReportSections(
  context: ReportContext,
  groups: AssumptionSection[],
): Section[] {
  const { bodyWidth } = context;
  const inputBlocks = groups
    .filter(({ key }) => key !== 'model')
    .map((group) =>
      group.key === 'lumpSums' ? { ...group, rows: summarizeLumpSums(group.rows, context) } : group,
    )
    .flatMap((group) => createGroup(group, bodyWidth));
  const ruleSections = groups
    .filter(({ key }) => key === 'model')
    .map(({ title, rows }) =>
      createSection(
        title,
        rows.map((row) => createRule(row, bodyWidth)),
      ),
    );
  return [createSection(pdfText.assumptions.title, inputBlocks), ...ruleSections];
}
