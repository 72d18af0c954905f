import initializeSqlite, { type Database } from "@sqlite.org/sqlite-wasm";
import { expose } from "comlink";

import { DATABASE_FILE_NAME, type SqlValue } from "./connection";

let database: Database;

/** Runs in a web worker, the only context with synchronous access to the origin's file system. */
const sqliteWorker = {
  async open(): Promise<void> {
    const sqlite = await initializeSqlite();
    const pool = await sqlite.installOpfsSAHPoolVfs({});
    database = new pool.OpfsSAHPoolDb(`/${DATABASE_FILE_NAME}`);
    // This file system has no shared memory, so the write-ahead log requires an exclusive lock.
    database.exec("PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL");
  },
  select(sql: string, parameters: SqlValue[]): unknown[] {
    return database.selectObjects(sql, parameters.length > 0 ? parameters : undefined);
  },
  run(sql: string, parameters: SqlValue[]): void {
    database.exec({ sql, bind: parameters.length > 0 ? parameters : undefined });
  },
};

export type SqliteWorker = typeof sqliteWorker;

expose(sqliteWorker);
