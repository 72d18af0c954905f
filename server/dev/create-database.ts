import { sql } from "kysely";
import { getErrorCode } from "../src/common/errors.js";
import { type Database, withDatabase } from "../src/database/database.js";
import { migrateToLatest } from "../src/database/migrate.js";

const INVALID_CATALOG_NAME = "3D000";

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Connects to the `postgres` database on the server of `databaseUrl`. */
export function withMaintenanceDatabase<Result>(
  databaseUrl: string,
  callback: (database: Database) => Promise<Result>,
): Promise<Result> {
  return withDatabase(replaceDatabaseName(databaseUrl, "postgres"), callback);
}

/** Creates the database if it is missing, and applies pending migrations. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  try {
    await withDatabase(databaseUrl, migrateToLatest);
  } catch (error) {
    if (!(error instanceof Error) || getErrorCode(error.cause) !== INVALID_CATALOG_NAME)
      throw error;
    const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await withMaintenanceDatabase(databaseUrl, (database) =>
      sql`create database ${sql.id(name)}`.execute(database.withoutPlugins()),
    );
    await withDatabase(databaseUrl, migrateToLatest);
  }
}
