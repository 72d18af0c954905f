import chunk from "lodash/chunk";

import type { Database } from "@/database/database";
import { isSyncedKind, type RecordKind, type RecordVersion } from "@/domain/records/schemas";

import { getCorrectedTime } from "./syncClock";
import {
  parseVersionRow,
  serializeVersions,
  VERSION_COLUMNS,
  VERSION_ROWS,
  type VersionRow,
} from "./syncRecords";

const BATCH_SIZE = 1_000;

/** Returns every record that is not deleted, from one consistent state. */
export function getLiveRecords(database: Database): Promise<RecordVersion[]> {
  return database.transaction(async (transaction) => {
    const records: RecordVersion[] = [];
    for (;;) {
      const { kind = "", id = "" } = records.at(-1) ?? {};
      const rows = await transaction.select<VersionRow>(
        `SELECT ${VERSION_COLUMNS} FROM records
         WHERE (kind, id) > (?, ?) AND data IS NOT NULL ORDER BY kind, id LIMIT ?`,
        [kind, id, BATCH_SIZE],
      );
      records.push(...rows.map(parseVersionRow));
      if (rows.length < BATCH_SIZE) return records;
    }
  });
}

async function mergeBatch(database: Database, records: RecordVersion[]): Promise<number> {
  const changedRows = await database.select<{ kind: RecordKind; id: string }>(
    `INSERT INTO records (kind, id, updated_at, data) SELECT * FROM ${VERSION_ROWS} WHERE true
     ON CONFLICT (kind, id) DO UPDATE
     SET data = excluded.data,
         updated_at = iif(data IS NULL, max(?, updated_at + 1), excluded.updated_at)
     WHERE data IS NULL OR (excluded.updated_at > updated_at AND excluded.data != data)
     RETURNING kind, id`,
    [serializeVersions(records), await getCorrectedTime(database)],
  );
  await database.run(
    "REPLACE INTO outbox (kind, id) SELECT value ->> 'kind', value ->> 'id' FROM json_each(?)",
    [JSON.stringify(changedRows.filter((row) => isSyncedKind(row.kind)))],
  );
  database.notifyChange("outbox", ...new Set(changedRows.map((row) => row.kind)));
  return changedRows.length;
}

/**
 * Merges `records`, all or nothing, and returns the number of changes. The later version of a
 * record wins. A deleted record returns as a new edit, so that linked devices get it back too.
 */
export function mergeRecords(database: Database, records: RecordVersion[]): Promise<number> {
  return database.transaction(async (transaction) => {
    let changeCount = 0;
    for (const batch of chunk(records, BATCH_SIZE)) {
      changeCount += await mergeBatch(transaction, batch);
    }
    return changeCount;
  });
}
