import type { DatabaseFile, SqlConnection } from '../services/sqlite';
import { MIGRATIONS } from './migrations';

type Operation<Result> = (connection: SqlConnection) => Promise<Result>;

/** One connection, on which operations run one at a time, in call order. */
export type Database = {
  runQuery<Result>(operation: Operation<Result>): Promise<Result>;
  /** Commits when `operation` resolves, and rolls back when it rejects. */
  runTransaction<Result>(operation: Operation<Result>): Promise<Result>;
  close(): Promise<void>;
};

export class NewerDatabaseError extends Error {
  constructor(version: number) {
    super(`Database user_version ${version} is above the supported version ${MIGRATIONS.length}`);
  }
}

function createDatabase(connection: SqlConnection): Database {
  let queueTail: Promise<unknown> = Promise.resolve();

  function runQuery<Result>(operation: Operation<Result>): Promise<Result> {
    const result = queueTail.then(() => operation(connection));
    queueTail = result.catch(() => undefined);
    return result;
  }

  function runTransaction<Result>(operation: Operation<Result>): Promise<Result> {
    return runQuery(async () => {
      await connection.execAsync('BEGIN IMMEDIATE');
      try {
        const result = await operation(connection);
        await connection.execAsync('COMMIT');
        return result;
      } catch (error) {
        // After some errors, such as SQLITE_FULL, SQLite has already rolled back and ROLLBACK itself fails.
        await connection.execAsync('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
  }

  return { runQuery, runTransaction, close: () => runQuery(() => connection.closeAsync()) };
}

/** Each migration commits together with its `user_version`. */
async function applyMigrations(database: Database): Promise<void> {
  const [{ user_version: storedVersion }] = await database.runQuery((connection) =>
    connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []),
  );
  if (storedVersion > MIGRATIONS.length) throw new NewerDatabaseError(storedVersion);

  for (let version = storedVersion; version < MIGRATIONS.length; version += 1) {
    await database.runTransaction(async (connection) => {
      for (const statement of MIGRATIONS[version]) await connection.execAsync(statement);
      await connection.execAsync(`PRAGMA user_version = ${version + 1}`);
    });
  }
}

/** Opens and migrates the database. On failure the connection is closed and the file is left as it was. */
export async function openDatabase(file: DatabaseFile): Promise<Database> {
  const database = createDatabase(await file.openConnection());
  try {
    // secure_delete overwrites deleted rows, so that deleted figures do not remain in the file.
    await database.runQuery((connection) =>
      connection.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON'),
    );
    await applyMigrations(database);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
