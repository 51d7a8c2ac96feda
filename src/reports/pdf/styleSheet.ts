import { LIGHT_COLORS as colors } from '../../styles/tokens';
import { ENTRY_PADDING, GROUP_MARGIN, PROSE_MARGIN } from './assumptionSections';
import { COLUMN_GAP, NOTE_MARGIN, ROW_HEIGHTS } from './blocks';
import { SECTION_GAP } from './pagination';
import { getBodySize, PAGE_MARGINS, type Paper } from './paper';
import { PANEL_GAP, PANEL_PADDING } from './summarySections';
import { TEXT_STYLES } from './typography';

/** WebKit rounds the sheet to whole pixels. A page of its full height could spill onto a blank one. */
const PAGE_HEIGHT_SLACK = 4;

const textRules = Object.entries(TEXT_STYLES).map(
  ([name, { fontSize, lineHeight }]) =>
    `.${name} { font-size: ${fontSize}pt; line-height: ${lineHeight}pt; }`,
);

/** Every vertical length comes from the constant that pagination uses for the same element. */
export function createStyleSheet(paper: Paper): string {
  const body = getBodySize(paper);
  const { side, top } = PAGE_MARGINS;
  return `
@page { size: ${paper.widthPoints}pt ${paper.heightPoints}pt; margin: 0; }
* { box-sizing: border-box; margin: 0; }
html { -webkit-text-size-adjust: 100%; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { color: ${colors.textPrimary}; font-family: -apple-system, Roboto, Arial, sans-serif; overflow-wrap: break-word; }
h1, h2, b, .figure { font-weight: 600; }
${textRules.join('\n')}
.title { text-align: left; }
.figure { white-space: nowrap; }
.muted { color: ${colors.textSecondary}; }
.note { padding-top: ${NOTE_MARGIN}pt; }

.page { position: relative; width: ${paper.widthPoints}pt; height: ${paper.heightPoints - PAGE_HEIGHT_SLACK}pt; }
.page + .page { page-break-before: always; }
header, main, footer { position: absolute; left: ${side}pt; width: ${body.width}pt; }
header { top: 32pt; height: 28pt; display: flex; align-items: center; gap: 7pt; padding-bottom: 8pt; border-bottom: 0.5pt solid ${colors.border}; }
header svg { flex: none; width: 19pt; height: 19pt; }
header span { flex: none; }
header p { flex: 1; min-width: 0; margin-left: 16pt; text-align: right; white-space: nowrap; overflow: hidden; text-overflow: ellipsis; }
main { top: ${top}pt; height: ${body.height}pt; }
footer { top: ${top + body.height + 8}pt; display: flex; gap: 24pt; padding-top: 6pt; border-top: 0.5pt solid ${colors.border}; font-size: 7pt; line-height: 9pt; }
footer b { flex: none; }
section { position: relative; }
section + section { margin-top: ${SECTION_GAP}pt; }

.panels { display: flex; gap: ${PANEL_GAP}pt; }
.panel { padding: ${PANEL_PADDING}pt; border-radius: 9pt; background: ${colors.surfaceInset}; }
.panel:first-child { background: ${colors.accentTint}; }
.columns { display: flex; gap: ${COLUMN_GAP}pt; }
.columns > * { flex: 1; min-width: 0; }

.row { display: flex; align-items: center; white-space: nowrap; font-variant-numeric: tabular-nums; }
.row > div { flex: 1; min-width: 0; text-align: right; }
.row > div:first-child { flex: 0 0 68pt; text-align: left; }
.regular { height: ${ROW_HEIGHTS.regular}pt; font-size: 8.5pt; border-bottom: 0.5pt solid ${colors.divider}; }
.dense { height: ${ROW_HEIGHTS.dense}pt; font-size: 7.5pt; }
.titles { color: ${colors.textSecondary}; font-size: 7.5pt; border-bottom: 0.5pt solid ${colors.border}; }
.strategies > div:nth-child(5) { font-weight: 600; }
.strategies.titles > div { font-weight: 400; }
.strategies > div:nth-child(2) { flex: 0 0 62pt; }
.strategies > div:nth-child(6) { flex: 1.5; }
.yearly { padding: 0 3pt; }
.yearly > div:first-child { flex: 0 0 40pt; }
.yearly.dense:not(.titles) > div:nth-child(3n + 4) { font-weight: 600; }
.groups { border: none; font-weight: 600; }
.groups > div + div { margin-left: 18pt; padding-bottom: 2pt; text-align: center; border-bottom: 0.5pt solid ${colors.border}; }
.shaded { background: ${colors.surfaceInset}; }

.group { padding-top: ${GROUP_MARGIN}pt; }
.group > b { padding-top: ${ENTRY_PADDING}pt; color: ${colors.accentText}; white-space: nowrap; }
.entry { display: flex; flex-wrap: wrap; align-content: start; column-gap: 5pt; padding: ${ENTRY_PADDING}pt 0 ${ENTRY_PADDING - 0.75}pt; border-bottom: 0.75pt solid ${colors.divider}; }
.entry > :first-child { color: ${colors.textSecondary}; }
.entry > :last-child { margin-left: auto; text-align: right; }
.entry.prose { display: block; margin-top: ${PROSE_MARGIN}pt; border-color: transparent; }
.entry.prose > :first-child { display: block; color: inherit; font-weight: 600; }
.entry.prose > :last-child { color: ${colors.textSecondary}; }

.strategy { white-space: nowrap; }
.marker { width: 7pt; height: 7pt; margin-right: 4pt; vertical-align: -0.5pt; }
.legend { position: absolute; top: 5pt; right: 0; display: flex; gap: 12pt; }
.chart { display: block; overflow: visible; font-size: 7.5px; }
.chart text { fill: ${colors.textSecondary}; }
.grid, .axis, .rule { stroke: ${colors.divider}; stroke-width: 0.6; }
.axis { stroke: ${colors.border}; stroke-width: 0.9; }
.rule { stroke: ${colors.textSecondary}; stroke-dasharray: 0.6 2; }
.line { fill: none; stroke-width: 1.6; stroke-linejoin: round; }
.line.dashed { stroke-width: 1; stroke-dasharray: 3 2.5; }
.band { opacity: 0.16; }`;
}
