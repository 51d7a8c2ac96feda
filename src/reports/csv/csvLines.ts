import { unparse } from 'papaparse';

export type CsvCell = string | number | null;

const LINE_END = '\r\n';

/** Text that a spreadsheet would evaluate. A plain negative number is not text, so it is exempt. */
const FORMULA_PATTERN = /^(?!-\d+([.,]\d+)?$)[=+\-@\t\r]/;

export function roundToCents(amount: number): number {
  return Math.round(amount * 100) / 100;
}

/**
 * Serialises `rows`, ending each with CRLF. A spreadsheet whose locale has a decimal comma reads only
 * decimal commas as numbers, and expects semicolons between fields.
 */
export function serializeRows(rows: CsvCell[][], decimalSeparator: string): string {
  const hasDecimalComma = decimalSeparator === ',';
  const localizeCell = (cell: CsvCell) => (typeof cell === 'number' ? String(cell).replace('.', ',') : cell);
  const text = unparse(hasDecimalComma ? rows.map((row) => row.map(localizeCell)) : rows, {
    delimiter: hasDecimalComma ? ';' : ',',
    newline: LINE_END,
    escapeFormulae: FORMULA_PATTERN,
  });
  return text + LINE_END;
}
