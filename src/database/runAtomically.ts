import type { Connection } from "./adapter/connection";

/** Wraps `work` in a SQLite transaction on `connection`. */
export async function runAtomically<Result>(
  connection: Connection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.runScript("BEGIN IMMEDIATE");
  try {
    const result = await work();
    await connection.runScript("COMMIT");
    return result;
  } catch (error) {
    // SQLite rolls back by itself when storage is full, and then rejects ROLLBACK.
    await connection.runScript("ROLLBACK").catch(() => undefined);
    throw error;
  }
}
