import { type Kysely, sql } from "kysely";

/** The metadata holds the feed's URL, so it becomes ciphertext like the body. */
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    truncate feed_cache;
    alter table feed_cache
      drop column metadata_json,
      add column metadata bytea,
      alter column body set storage external;
  `.execute(database);
}
