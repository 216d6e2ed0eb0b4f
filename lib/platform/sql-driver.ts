export type SqlValue = string | number | null | Uint8Array;

/** One SQLite connection. */
export interface SqlDriver {
  /** Runs statements that take no parameters and return no rows. */
  execute(sql: string): Promise<void>;
  /** Runs one statement and returns each row as an array of column values. */
  query(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
}
