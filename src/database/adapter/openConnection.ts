import { openDatabaseAsync } from "expo-sqlite";

import { DATABASE_FILE_NAME, type Connection } from "./connection";

export async function openConnection(): Promise<Connection> {
  // Finalizing statements on close also finalizes FTS5's internal ones, which crashes SQLite.
  const database = await openDatabaseAsync(DATABASE_FILE_NAME, {
    finalizeUnusedStatementsBeforeClosing: false,
  });
  await database.execAsync("PRAGMA journal_mode = WAL");
  return {
    select: (sql, parameters) => database.getAllAsync(sql, parameters),
    run: async (sql, parameters) => {
      await database.runAsync(sql, parameters);
    },
    runScript: (sql) => database.execAsync(sql),
  };
}
