import { type Kysely, sql } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table scopes (
      id uuid primary key default gen_random_uuid(),
      revision bigint not null default 0,
      byte_count bigint not null default 0
    );

    create table installations (
      id uuid primary key default gen_random_uuid(),
      scope_id uuid not null references scopes on delete cascade,
      token_hash text not null unique,
      device_name text not null,
      created_at timestamptz not null default now(),
      last_synced_at timestamptz
    );
    create index on installations (scope_id);

    create table pairing_codes (
      code_hash text primary key,
      installation_id uuid not null unique references installations on delete cascade,
      expires_at timestamptz not null
    );

    create table offer_codes (
      code_hash text primary key,
      scope_id uuid references scopes on delete set null,
      created_at timestamptz not null default now()
    );
    create index on offer_codes (scope_id);

    create table records (
      scope_id uuid not null references scopes on delete cascade,
      kind text collate "C" not null,
      id_json text collate "C" not null,
      data_json text not null,
      updated_at bigint not null,
      clamped_version_hash text,
      revision bigint not null,
      primary key (scope_id, kind, id_json)
    );
    create index on records (scope_id, revision);

    -- The remaining tables are disposable, so they skip the write-ahead log.
    create unlogged table feed_cache (
      url_hash text primary key,
      version bigint not null default 0,
      expires_at timestamptz not null default now(),
      lease_expires_at timestamptz,
      metadata_json text,
      error_json text,
      body bytea
    );

    create unlogged table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );
  `.execute(database);
}
