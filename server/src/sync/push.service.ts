import { isDeepStrictEqual } from "node:util";
import { HttpStatus, Inject, Injectable } from "@nestjs/common";
import { sql } from "kysely";
import { ApiException } from "../common/api-exception.js";
import { hashText } from "../common/hashing.js";
import { CONFIG, type Config } from "../config/config.js";
import { Database } from "../database/database.js";
import { clampRecord, mergeRecord } from "./merge-record.js";
import { fromRow, getRecordSize, type RecordState, toRow, writeRecords } from "./record-rows.js";
import type { SyncedRecord } from "./record.schemas.js";
import { type DatabaseTransaction, lockScope } from "./scopes.js";
import type { PushResponse } from "./sync.schemas.js";

type SyncedState = RecordState<SyncedRecord>;

@Injectable()
export class PushService {
  constructor(
    private readonly database: Database,
    @Inject(CONFIG) private readonly config: Config,
  ) {}

  /** Merges `records` into the scope, all or nothing. */
  pushRecords(scopeId: string, records: SyncedRecord[]): Promise<PushResponse> {
    return this.database.transaction().execute(async (transaction) => {
      const scope = await lockScope(transaction, scopeId);
      const storedStates = await selectStates(transaction, scopeId, records);

      const results = new Map<string, { pushed: SyncedRecord; state: SyncedState }>();
      for (const pushed of records) {
        const key = getRecordKey(pushed);
        const current = results.get(key)?.state ?? storedStates.get(key);
        results.set(key, { pushed, state: applyVersion(current, pushed, scope.serverTime) });
      }

      const changes: SyncedState[] = [];
      const corrections: SyncedRecord[] = [];
      let addedByteCount = 0;
      for (const [key, { pushed, state }] of results) {
        const stored = storedStates.get(key);
        if (!isDeepStrictEqual(state, stored)) changes.push(state);
        if (!isDeepStrictEqual(state.record, pushed)) corrections.push(state.record);
        addedByteCount += getRecordSize(state.record) - getRecordSize(stored?.record);
      }

      if (addedByteCount > 0) this.assertWithinQuota(scope.byteCount + addedByteCount);
      await writeRecords(transaction, scope, changes, addedByteCount);
      return { scopeId, serverTime: scope.serverTime, corrections };
    });
  }

  private assertWithinQuota(byteCount: number): void {
    const { SCOPE_QUOTA_MEGABYTES } = this.config;
    if (byteCount <= SCOPE_QUOTA_MEGABYTES * 1024 * 1024) return;
    const message = `The records would exceed the quota of ${SCOPE_QUOTA_MEGABYTES} MB per scope.`;
    throw new ApiException(HttpStatus.PAYLOAD_TOO_LARGE, "quotaExceeded", message);
  }
}

function getRecordKey({ kind, id }: SyncedRecord): string {
  return `${kind}:${id}`;
}

function applyVersion(
  current: SyncedState | undefined,
  pushed: SyncedRecord,
  serverTime: number,
): SyncedState {
  // A repeated push would be clamped to a later time, and overwrite the edits made in between.
  const versionHash = hashText(JSON.stringify(pushed));
  if (current?.clampedVersionHash === versionHash) return current;
  const clamped = clampRecord(pushed, current?.record, serverTime);
  return {
    record: current ? mergeRecord(current.record, clamped) : clamped,
    clampedVersionHash: clamped === pushed ? (current?.clampedVersionHash ?? null) : versionHash,
  };
}

async function selectStates(
  transaction: DatabaseTransaction,
  scopeId: string,
  records: SyncedRecord[],
): Promise<Map<string, SyncedState>> {
  const keys = records.map(toRow);
  const kinds = keys.map((key) => key.kind);
  const ids = keys.map((key) => key.idJson);
  const rows = await transaction
    .selectFrom("records")
    .selectAll()
    .where("scopeId", "=", scopeId)
    .where(
      sql<boolean>`(kind, id_json) in (select * from unnest(${kinds}::text[], ${ids}::text[]))`,
    )
    .execute();
  return new Map(
    rows.map((row) => {
      const record = fromRow(row) as SyncedRecord;
      return [getRecordKey(record), { record, clampedVersionHash: row.clampedVersionHash }];
    }),
  );
}
