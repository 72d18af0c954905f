import type { Database } from "@/database/database";
import {
  syncedRecordSchemas,
  type RecordVersion,
  type SyncedRecordKind,
} from "@/domain/records/schemas";
import { MAX_PUSH_RECORD_COUNT } from "@/domain/sync/pushBatch";

import { parseVersionRow, VERSION_COLUMNS, type VersionRow } from "./syncRecords";

export interface OutboxEntry {
  sequence: number;
  record: RecordVersion<SyncedRecordKind>;
}

/** Returns up to one push of entries that follow `afterSequence`, oldest first. */
export async function getOutboxEntries(
  database: Database,
  afterSequence: number,
  filter: "all" | "tombstones",
): Promise<OutboxEntry[]> {
  const rows = await database.select<VersionRow & { sequence: number }>(
    `SELECT sequence, ${VERSION_COLUMNS} FROM outbox CROSS JOIN records USING (kind, id)
     WHERE sequence > ? ${filter === "tombstones" ? "AND data IS NULL" : ""}
     ORDER BY sequence LIMIT ?`,
    [afterSequence, MAX_PUSH_RECORD_COUNT],
  );
  return rows.map((row) => ({
    sequence: row.sequence,
    record: parseVersionRow(row) as OutboxEntry["record"],
  }));
}

/** A record that was edited after `entries` were read has a new sequence number, and stays. */
export async function removeOutboxEntries(
  database: Database,
  entries: OutboxEntry[],
): Promise<void> {
  await database.run("DELETE FROM outbox WHERE sequence IN (SELECT value FROM json_each(?))", [
    JSON.stringify(entries.map((entry) => entry.sequence)),
  ]);
  database.notifyChange("outbox");
}

export async function enqueueAllRecords(database: Database): Promise<void> {
  await database.run(
    `REPLACE INTO outbox (kind, id)
     SELECT kind, id FROM records WHERE kind IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(Object.keys(syncedRecordSchemas))],
  );
  database.notifyChange("outbox");
}

export async function countOutboxEntries(database: Database): Promise<number> {
  const [row] = await database.select<{ entryCount: number }>(
    "SELECT count(*) AS entryCount FROM outbox",
  );
  return row?.entryCount ?? 0;
}

/** Returns the sequence number of the newest entry, or 0 when the outbox is empty. */
export async function getLastOutboxSequence(database: Database): Promise<number> {
  const [row] = await database.select<{ sequence: number | null }>(
    "SELECT max(sequence) AS sequence FROM outbox",
  );
  return row?.sequence ?? 0;
}
