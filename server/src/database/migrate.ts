import { Migrator } from "kysely";
import { StartupError } from "../common/startup-error.js";
import type { Database } from "./database.js";
import * as createTables from "./migrations/0001-create-tables.js";
import * as cascadeScopeIds from "./migrations/0002-cascade-scope-ids.js";
import * as encryptFeedCache from "./migrations/0003-encrypt-feed-cache.js";

const MIGRATIONS = {
  "0001-create-tables": createTables,
  "0002-cascade-scope-ids": cascadeScopeIds,
  "0003-encrypt-feed-cache": encryptFeedCache,
};

function createMigrator(db: Database): Migrator {
  return new Migrator({ db, provider: { getMigrations: () => Promise.resolve(MIGRATIONS) } });
}

/** Applies pending migrations under a lock, and returns their names. */
export async function migrateToLatest(database: Database): Promise<string[]> {
  const { error, results = [] } = await createMigrator(database).migrateToLatest();
  if (error) throw new Error("A migration failed and was rolled back.", { cause: error });
  return results.map((result) => result.migrationName);
}

export async function assertMigrated(database: Database): Promise<void> {
  const migrations = await createMigrator(database).getMigrations();
  if (migrations.some((migration) => !migration.executedAt)) {
    throw new StartupError('The database has pending migrations. Run "npm run migrate" first.');
  }
}
