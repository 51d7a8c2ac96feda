import initSqlJs from 'sql.js';

const sqlJsPromise = initSqlJs();

/** A database file in memory, on real SQLite. Its content outlives connections, as a file's does. */
export function createSqlJsDatabaseFile(initialBytes = undefined) {
  let database = null;

  async function getDatabase() {
    database ??= new (await sqlJsPromise).Database(initialBytes);
    return database;
  }

  async function queryRows(sql, params = []) {
    const statement = (await getDatabase()).prepare(sql, params);
    try {
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  }

  const executeSql = async (sql) => void (await getDatabase()).exec(sql);

  return {
    queryRows,
    executeSql,
    async openConnection() {
      // As on a new connection: no transaction is open, and foreign keys are off.
      await executeSql('ROLLBACK').catch(() => {});
      await executeSql('PRAGMA foreign_keys = OFF');
      return {
        execAsync: executeSql,
        runAsync: queryRows,
        getAllAsync: queryRows,
        closeAsync: async () => {},
      };
    },
    async deleteFile() {
      database?.close();
      database = new (await sqlJsPromise).Database();
    },
  };
}
