import type { DatabaseFile } from '../src/services/sqlite';

type StatementInterceptor = (sql: string) => Promise<void> | void;

/** Wraps `file` so that `intercept` runs before each statement. It may throw, or delay the statement. */
export function interceptStatements(file: DatabaseFile, intercept: StatementInterceptor): DatabaseFile {
  return {
    deleteFile: () => file.deleteFile(),
    async openConnection() {
      const connection = await file.openConnection();
      return {
        closeAsync: () => connection.closeAsync(),
        async execAsync(sql) {
          await intercept(sql);
          return connection.execAsync(sql);
        },
        async runAsync(sql, params) {
          await intercept(sql);
          return connection.runAsync(sql, params);
        },
        async getAllAsync(sql, params) {
          await intercept(sql);
          return connection.getAllAsync(sql, params);
        },
      };
    },
  };
}
