import { type Kysely, sql } from "kysely";

/** Lets the operator replace scope ids after a restore, which makes devices sync from the start. */
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table installations
      drop constraint installations_scope_id_fkey,
      add foreign key (scope_id) references scopes on update cascade on delete cascade;

    alter table records
      drop constraint records_scope_id_fkey,
      add foreign key (scope_id) references scopes on update cascade on delete cascade;

    alter table offer_codes
      drop constraint offer_codes_scope_id_fkey,
      add foreign key (scope_id) references scopes on update cascade on delete set null;
  `.execute(database);
}
