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

  /** `export` closes and reopens the connection, which rolls back and resets every pragma. */
  const exportBytes = async () => (await getDatabase()).export();
  const executeSql = async (sql) => void (await getDatabase()).exec(sql);

  return {
    queryRows,
    executeSql,
    exportBytes,
    async openConnection() {
      await exportBytes();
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
