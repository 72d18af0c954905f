export type SqlValue = string | number | null | Uint8Array;

/** One SQLite connection. Each platform provides an `openConnection` that returns it. */
export interface Connection {
  select(sql: string, parameters: SqlValue[]): Promise<unknown[]>;
  run(sql: string, parameters: SqlValue[]): Promise<void>;
  /** Runs several statements that take no parameters. */
  runScript(sql: string): Promise<void>;
}

export const DATABASE_FILE_NAME = "endpaper.sqlite3";
