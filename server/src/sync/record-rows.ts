import type { Tables } from "../database/tables.js";
import type { StoredRecord } from "./record.schemas.js";
import type { DatabaseTransaction, LockedScope } from "./scopes.js";

/** Approximates the tuple header and index entries, so that tombstones count toward the quota. */
const ROW_OVERHEAD_BYTES = 200;

type RecordRow = Pick<Tables["records"], "kind" | "idJson" | "dataJson" | "updatedAt">;

export interface RecordState<Record extends StoredRecord = StoredRecord> {
  record: Record;
  /** Hash of the last pushed version that was clamped, as it was pushed. */
  clampedVersionHash: string | null;
}

export function toRow({ kind, id, updatedAt, data }: StoredRecord): RecordRow {
  return { kind, idJson: JSON.stringify(id), updatedAt, dataJson: JSON.stringify(data) };
}

/** Rows were validated when they were pushed. */
export function fromRow({ kind, idJson, updatedAt, dataJson }: RecordRow): StoredRecord {
  const id: unknown = JSON.parse(idJson);
  const data: unknown = JSON.parse(dataJson);
  return { kind, id, updatedAt, data } as StoredRecord;
}

export function getRecordSize(record: StoredRecord | undefined): number {
  return record ? ROW_OVERHEAD_BYTES + Buffer.byteLength(JSON.stringify(record)) : 0;
}

/** Stores `states` under the scope's next revisions. */
export async function writeRecords(
  transaction: DatabaseTransaction,
  scope: LockedScope,
  states: RecordState[],
  addedByteCount = 0,
): Promise<void> {
  if (states.length === 0) return;
  const rows = states.map(({ record, clampedVersionHash }, index) => ({
    ...toRow(record),
    scopeId: scope.id,
    clampedVersionHash,
    revision: scope.revision + index + 1,
  }));
  await transaction
    .insertInto("records")
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(["scopeId", "kind", "idJson"]).doUpdateSet((builder) => ({
        dataJson: builder.ref("excluded.dataJson"),
        updatedAt: builder.ref("excluded.updatedAt"),
        clampedVersionHash: builder.ref("excluded.clampedVersionHash"),
        revision: builder.ref("excluded.revision"),
      })),
    )
    .execute();
  await transaction
    .updateTable("scopes")
    .set({ revision: scope.revision + rows.length, byteCount: scope.byteCount + addedByteCount })
    .where("id", "=", scope.id)
    .execute();
}
