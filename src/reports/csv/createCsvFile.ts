import { calculateProjection, MONTHS_PER_YEAR } from '../../engine';
import { type ChunkedTask, runInChunks } from '../../engine/chunkedRunner';
import type { TextFile } from '../../services/files/types';
import { createSafeFileName } from '../../utils/fileNames';
import { generateAssumptionSections } from '../chunkedAssumptions';
import type { ExportSource } from '../exportSource';
import { type CsvCell, serializeRows } from './csvLines';
import {
  createAssumptionRows,
  createHeadlineRows,
  createMonthlyRows,
  createSummaryRows,
  createTitleRows,
  MONTHLY_HEADER_ROWS,
} from './csvRows';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

const ROWS_PER_STEP = 50;

function* generateCsvText(source: ExportSource): ChunkedTask<string> {
  const { content, inputs, results, formatter } = source;
  const parts = [BYTE_ORDER_MARK];
  const appendRows = (rows: CsvCell[][]) => parts.push(serializeRows(rows, formatter.decimalSeparator));

  const assumptionSections = yield* generateAssumptionSections(source, formatter);
  const leadingRows = [
    ...createTitleRows(source),
    ...createHeadlineRows(source),
    ...createAssumptionRows(assumptionSections, content.currency),
    ...createSummaryRows(source),
    ...MONTHLY_HEADER_ROWS,
  ];
  for (let rowIndex = 0; rowIndex < leadingRows.length; rowIndex += ROWS_PER_STEP) {
    yield 0;
    appendRows(leadingRows.slice(rowIndex, rowIndex + ROWS_PER_STEP));
  }

  for (const [resultIndex, { debtSplitPct }] of results.entries()) {
    // A stored result has no monthly flows, so they are recomputed from its inputs.
    const projection = calculateProjection(inputs, debtSplitPct);
    for (let year = 0; year < inputs.horizonYears; year += 1) {
      yield (resultIndex + year / inputs.horizonYears) / results.length;
      const months = { firstMonth: year * MONTHS_PER_YEAR + 1, lastMonth: (year + 1) * MONTHS_PER_YEAR };
      appendRows(createMonthlyRows(source, projection, months));
    }
  }
  return parts.join('');
}

/** Builds the export in chunks. docs/exports.md gives the layout. */
export async function createCsvFile(source: ExportSource): Promise<TextFile> {
  return {
    fileName: createSafeFileName(source.content.name, 'csv'),
    mimeType: 'text/csv',
    text: await runInChunks(generateCsvText(source), {}),
  };
}
