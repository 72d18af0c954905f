import type { Database } from "@/database/database";
import type { RecordKind, RecordVersion } from "@/domain/records/schemas";

import { renameSourceItems } from "./items";
import { getRecords } from "./records";

/** Selects the rows of a `serializeVersions` parameter, with the columns of the records table. */
export const VERSION_ROWS = `(
  SELECT value ->> 0 AS kind, value ->> 1 AS id, value ->> 2 AS updated_at, value ->> 3 AS data
  FROM json_each(?)
)`;

export const VERSION_COLUMNS = "kind, id, updated_at AS updatedAt, data";

export interface VersionRow {
  kind: RecordKind;
  id: string;
  updatedAt: number;
  data: string | null;
}

export function serializeVersions(versions: RecordVersion[]): string {
  return JSON.stringify(
    versions.map(({ kind, id, updatedAt, data }) => [
      kind,
      id,
      updatedAt,
      data && JSON.stringify(data),
    ]),
  );
}

export function parseVersionRow({ kind, id, updatedAt, data }: VersionRow): RecordVersion {
  return { kind, id, updatedAt, data: JSON.parse(data ?? "null") as unknown } as RecordVersion;
}

async function getSourceTitles(database: Database): Promise<Map<string, string>> {
  return new Map((await getRecords(database, "source")).map(({ id, title }) => [id, title]));
}

/** Aligns this device's fetch states and pills with source records that another device changed. */
async function reconcileSources(database: Database, previousTitles: Map<string, string>) {
  // A source that is followed again must start with a first fetch.
  await database.run(
    `DELETE FROM source_states
     WHERE source_id IN (SELECT id FROM records WHERE kind = 'source' AND data IS NULL)`,
  );
  for (const [id, title] of await getSourceTitles(database)) {
    const previousTitle = previousTitles.get(id);
    if (previousTitle && title && title !== previousTitle) {
      await renameSourceItems(database, id, title);
    }
  }
}

/**
 * Stores the server's versions, except those of records with an edit in the outbox: the server
 * merges such an edit when it is pushed, and answers with the result.
 */
export async function applyServerVersions(
  database: Database,
  versions: RecordVersion[],
): Promise<void> {
  if (versions.length === 0) return;
  const hasSources = versions.some(({ kind }) => kind === "source");
  const previousTitles = hasSources ? await getSourceTitles(database) : null;
  const changedRows = await database.select<{ kind: RecordKind }>(
    `INSERT INTO records (kind, id, updated_at, data)
     SELECT * FROM ${VERSION_ROWS} incoming
     WHERE NOT EXISTS (SELECT 1 FROM outbox WHERE kind = incoming.kind AND id = incoming.id)
     ON CONFLICT (kind, id) DO UPDATE SET updated_at = excluded.updated_at, data = excluded.data
     WHERE updated_at != excluded.updated_at OR data IS NOT excluded.data
     RETURNING kind`,
    [serializeVersions(versions)],
  );
  const changedKinds = new Set(changedRows.map((row) => row.kind));
  if (previousTitles && changedKinds.has("source"))
    await reconcileSources(database, previousTitles);
  database.notifyChange(...changedKinds);
}

/** Stamps each record in the outbox later than its tombstone in `versions`, so that it survives. */
export async function supersedeTombstones(
  database: Database,
  versions: RecordVersion[],
): Promise<void> {
  await database.run(
    `UPDATE records SET updated_at = max(records.updated_at, tombstone.updated_at + 1)
     FROM ${VERSION_ROWS} tombstone JOIN outbox USING (kind, id)
     WHERE records.kind = tombstone.kind AND records.id = tombstone.id`,
    [serializeVersions(versions.filter((version) => version.data === null))],
  );
}

/** Forgets every deletion, pushed or not. */
export async function removeTombstones(database: Database): Promise<void> {
  await database.run(
    "DELETE FROM outbox WHERE (kind, id) IN (SELECT kind, id FROM records WHERE data IS NULL)",
  );
  await database.run("DELETE FROM records WHERE data IS NULL");
}
