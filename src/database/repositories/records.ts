import type { Database } from "@/database/database";
import {
  isSyncedKind,
  recordSchemas,
  type RecordData,
  type RecordKind,
} from "@/domain/records/schemas";

import { getCorrectedTime } from "./syncClock";

export type StoredRecord<Kind extends RecordKind> = RecordData<Kind> & { id: string };

export interface RecordRow {
  id: string;
  data: string;
}

export function parseRecordRow<Kind extends RecordKind>(row: RecordRow): StoredRecord<Kind> {
  return { ...(JSON.parse(row.data) as RecordData<Kind>), id: row.id };
}

export async function getRecords<Kind extends RecordKind>(
  database: Database,
  kind: Kind,
): Promise<StoredRecord<Kind>[]> {
  const rows = await database.select<RecordRow>(
    "SELECT id, data FROM records WHERE kind = ? AND data IS NOT NULL",
    [kind],
  );
  return rows.map(parseRecordRow<Kind>);
}

export async function getRecord<Kind extends RecordKind>(
  database: Database,
  kind: Kind,
  id: string,
): Promise<StoredRecord<Kind> | null> {
  const [row] = await database.select<RecordRow>(
    "SELECT id, data FROM records WHERE kind = ? AND id = ? AND data IS NOT NULL",
    [kind, id],
  );
  return row ? parseRecordRow<Kind>(row) : null;
}

/** Stores local edits with their outbox rows. Each is stamped later than the version it replaces. */
async function storeEdits(
  database: Database,
  kind: RecordKind,
  edits: [id: string, data: string | null][],
): Promise<void> {
  if (edits.length === 0) return;
  const editsJson = JSON.stringify(edits);
  await database.transaction(async (transaction) => {
    await transaction.run(
      `INSERT INTO records (kind, id, updated_at, data)
       SELECT ?, value ->> 0, ?, value ->> 1 FROM json_each(?) WHERE true
       ON CONFLICT (kind, id) DO UPDATE
       SET data = excluded.data, updated_at = max(excluded.updated_at, updated_at + 1)`,
      [kind, await getCorrectedTime(transaction), editsJson],
    );
    transaction.notifyChange(kind);
    if (!isSyncedKind(kind)) return;
    await transaction.run(
      "REPLACE INTO outbox (kind, id) SELECT ?, value ->> 0 FROM json_each(?)",
      [kind, editsJson],
    );
    transaction.notifyChange("outbox");
  });
}

/** Creates or replaces records. Rejects invalid data, which the server would refuse later. */
export async function putRecords<Kind extends RecordKind>(
  database: Database,
  kind: Kind,
  records: StoredRecord<Kind>[],
): Promise<void> {
  await storeEdits(
    database,
    kind,
    records.map((record) => [record.id, JSON.stringify(recordSchemas[kind].parse(record))]),
  );
}

/** Changes fields of a record. Does nothing when the record is missing or deleted. */
export function updateRecord<Kind extends RecordKind>(
  database: Database,
  kind: Kind,
  id: string,
  changes: Partial<RecordData<Kind>>,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const record = await getRecord(transaction, kind, id);
    if (record) await putRecords(transaction, kind, [{ ...record, ...changes }]);
  });
}

export function deleteRecords(database: Database, kind: RecordKind, ids: string[]): Promise<void> {
  return storeEdits(
    database,
    kind,
    ids.map((id) => [id, null]),
  );
}
