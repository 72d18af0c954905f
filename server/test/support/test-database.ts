import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import {
  prepareDatabase,
  replaceDatabaseName,
  withMaintenanceDatabase,
} from "../../dev/create-database.js";
import { parseConfig } from "../../src/config/config.js";

interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Creates a migrated, uniquely named database on the server of DATABASE_URL. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `endpaper_test_${randomUUID().replaceAll("-", "")}`;
  const url = replaceDatabaseName(parseConfig(process.env).DATABASE_URL, name);
  await prepareDatabase(url);
  return {
    url,
    async drop() {
      await withMaintenanceDatabase(url, (database) =>
        sql`drop database ${sql.id(name)} with (force)`.execute(database),
      );
    },
  };
}
