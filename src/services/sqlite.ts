export type SqlValue = string | number | null;

/** The part of expo-sqlite's asynchronous API that the app uses. */
export type SqlConnection = {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
};

export type DatabaseFile = {
  openConnection(): Promise<SqlConnection>;
  /** Requires that no connection is open. */
  deleteFile(): Promise<void>;
};
