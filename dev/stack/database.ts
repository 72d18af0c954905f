import { Client } from "pg";

export const DATABASE_URL =
  process.env.DATABASE_URL ?? "postgres://postgres:postgres@localhost:5432/endpaper";

/** Returns the URL of the database `databaseName` on DATABASE_URL's server. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `statement` in the maintenance database, which exists before the app's own does. */
export async function runMaintenanceStatement(statement: string): Promise<void> {
  const client = new Client({
    connectionString: getDatabaseUrl("postgres"),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}
