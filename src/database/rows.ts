import type { SqlConnection, SqlValue } from '../services/sqlite';

/** Building this many rows takes a fraction of a frame, and binds far fewer than SQLite's 32,766 parameters. */
const ROWS_PER_INSERT = 150;

/** Booleans are stored as 0 or 1, and arrays and objects as JSON. */
function convertToSqlValue(value: unknown): SqlValue {
  if (value === null || typeof value === 'string' || typeof value === 'number') return value;
  return typeof value === 'boolean' ? Number(value) : JSON.stringify(value);
}

/** '(?, ?, ?)' for three values. */
export function formatPlaceholders(values: unknown[]): string {
  return `(${values.map(() => '?').join(', ')})`;
}

type Row = Record<string, unknown>;

async function insertBatch(connection: SqlConnection, table: string, batch: Row[]): Promise<void> {
  const columns = Object.keys(batch[0]);
  const placeholders = formatPlaceholders(columns);
  await connection.runAsync(
    `INSERT INTO ${table} (${columns.join(', ')}) VALUES ${batch.map(() => placeholders).join(', ')}`,
    batch.flatMap((row) => columns.map((column) => convertToSqlValue(row[column]))),
  );
}

/**
 * Inserts rows that share their keys. `table` and the keys are identifiers from the code; values are bound.
 * `rows` is read one batch at a time, so a generator builds each batch in its own turn of the event loop.
 */
export async function insertRows(
  connection: SqlConnection,
  table: string,
  rows: Iterable<Row>,
): Promise<void> {
  let batch: Row[] = [];
  for (const row of rows) {
    batch.push(row);
    if (batch.length === ROWS_PER_INSERT) {
      await insertBatch(connection, table, batch);
      batch = [];
    }
  }
  if (batch.length > 0) await insertBatch(connection, table, batch);
}

/** Returns null when `parse` throws, so that one unreadable row does not hide the others. */
export function parseOrNull<Result>(parse: () => Result): Result | null {
  try {
    return parse();
  } catch {
    return null;
  }
}
