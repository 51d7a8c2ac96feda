import { calculateProjection, MONTHS_PER_YEAR } from '../../engine';
import { type ChunkedTask, runInChunks } from '../../engine/chunkedRunner';
import type { TextFile } from '../../services/files/types';
import { createSafeFileName } from '../../utils/fileNames';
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

function* generateCsvText(source: ExportSource): ChunkedTask<string> {
  const { inputs, results, formatter } = source;
  const parts = [BYTE_ORDER_MARK];
  const appendRows = (rows: CsvCell[][]) => parts.push(serializeRows(rows, formatter.decimalSeparator));

  for (const createRows of [createTitleRows, createHeadlineRows, createAssumptionRows, createSummaryRows]) {
    appendRows(createRows(source));
    yield 0;
  }

  appendRows(MONTHLY_HEADER_ROWS);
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
