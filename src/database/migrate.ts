import type { Connection } from "./adapter/connection";
import { MIGRATIONS } from "./migrations";
import { runAtomically } from "./runAtomically";

/** Applies each pending migration and its version number in one transaction. */
export async function migrate(connection: Connection, migrations = MIGRATIONS): Promise<void> {
  const [row] = (await connection.select("PRAGMA user_version", [])) as { user_version: number }[];
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new Error(
      `Database version ${storedVersion} is newer than the supported version ${migrations.length}`,
    );
  }
  for (const [index, sql] of migrations.entries()) {
    if (index < storedVersion) continue;
    await runAtomically(connection, () =>
      connection.runScript(`${sql}; PRAGMA user_version = ${index + 1}`),
    );
  }
}
