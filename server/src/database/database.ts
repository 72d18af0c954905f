import { Logger } from "@nestjs/common";
import { CamelCasePlugin, Kysely, PostgresDialect, type RawBuilder, sql } from "kysely";
import pg from "pg";
import { getErrorCode } from "../common/errors.js";
import { StartupError } from "../common/startup-error.js";
import type { Tables } from "./tables.js";

const CONNECTION_TIMEOUT_MILLISECONDS = 10_000;
const IDLE_TRANSACTION_TIMEOUT_MILLISECONDS = 60_000;

// Every bigint column holds a counter or a timestamp, both far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export class Database extends Kysely<Tables> {
  readonly pool: pg.Pool;

  constructor(connectionString: string, poolSize?: number) {
    const pool = new pg.Pool({
      connectionString,
      max: poolSize,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MILLISECONDS,
      keepAlive: true,
      // Releases the row locks of a replica that froze or lost its network.
      idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MILLISECONDS,
    });
    // Without listeners, a dropped connection would end the process. The pool replaces it.
    const logConnectionLoss = (error: Error) =>
      new Logger(Database.name).warn(`Connection lost (code ${getErrorCode(error) ?? "none"}).`);
    pool.on("error", logConnectionLoss);
    pool.on("connect", (client) => client.on("error", logConnectionLoss));
    super({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] });
    this.pool = pool;
  }
}

export async function assertReachable(database: Database, databaseUrl: string): Promise<void> {
  try {
    await sql`select 1`.execute(database);
  } catch (error) {
    const { host, pathname } = new URL(databaseUrl);
    const reason = error instanceof pg.DatabaseError ? error.message : getErrorCode(error);
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${host}${pathname} (${reason ?? "no response"}). ` +
        "Start PostgreSQL, or set DATABASE_URL to its address.",
      { cause: error },
    );
  }
}

/** Opens a connection for the duration of `callback`. */
export async function withDatabase<Result>(
  databaseUrl: string,
  callback: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = new Database(databaseUrl);
  try {
    await assertReachable(database, databaseUrl);
    return await callback(database);
  } finally {
    await database.destroy();
  }
}

/** The database's clock plus `seconds`. All replicas share that clock. */
export function getTimeFromNow(seconds: number): RawBuilder<Date> {
  return sql<Date>`now() + make_interval(secs => ${seconds})`;
}
