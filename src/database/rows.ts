import type { SqlConnection, SqlValue } from '../services/sqlite';

/** SQLite's default SQLITE_MAX_VARIABLE_NUMBER is 32,766; smaller statements keep each call short. */
const MAX_PARAMETER_COUNT = 2000;

/** Booleans are stored as 0 or 1, and arrays and objects as JSON. */
function convertToSqlValue(value: unknown): SqlValue {
  if (value === null || typeof value === 'string' || typeof value === 'number') return value;
  return typeof value === 'boolean' ? Number(value) : JSON.stringify(value);
}

/** Inserts rows that share their keys. `table` and the keys are identifiers from the code; values are bound. */
export async function insertRows(connection: SqlConnection, table: string, rows: Record<string, unknown>[]) {
  if (rows.length === 0) return;
  const columns = Object.keys(rows[0]);
  const placeholders = `(${columns.map(() => '?').join(', ')})`;
  const batchSize = Math.floor(MAX_PARAMETER_COUNT / columns.length);

  for (let start = 0; start < rows.length; start += batchSize) {
    const batch = rows.slice(start, start + batchSize);
    await connection.runAsync(
      `INSERT INTO ${table} (${columns.join(', ')}) VALUES ${batch.map(() => placeholders).join(', ')}`,
      batch.flatMap((row) => columns.map((column) => convertToSqlValue(row[column]))),
    );
  }
}

/** Returns null when `parse` throws, so that one unreadable row does not hide the others. */
export function parseOrNull<Result>(parse: () => Result): Result | null {
  try {
    return parse();
  } catch {
    return null;
  }
}
