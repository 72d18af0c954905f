import type { ChangeTopic, Database } from "@/database/database";
import { findOverLimitIds, FREE_SOURCE_LIMIT } from "@/domain/entitlements/policy";
import type { Source, SourceErrorCode } from "@/domain/sources/types";

import { getEntitlement } from "./entitlement";
import { addMemberships, removeMemberships } from "./papers";
import {
  deleteRecords,
  getRecords,
  parseRecordRow,
  putRecords,
  type RecordRow,
  type StoredRecord,
} from "./records";

export const SOURCE_TOPICS: ChangeTopic[] = ["source", "sourceStates", "entitlement"];

interface SourceRow extends RecordRow {
  redirectUrl: string | null;
  lastFetchedAt: number | null;
  lastError: SourceErrorCode | null;
}

export async function getSources(database: Database): Promise<Source[]> {
  const [rows, entitlement] = await Promise.all([
    database.select<SourceRow>(
      `SELECT id, data, redirect_url AS redirectUrl, last_fetched_at AS lastFetchedAt,
              last_error AS lastError
       FROM records LEFT JOIN source_states ON source_id = id
       WHERE kind = 'source' AND data IS NOT NULL
       ORDER BY data ->> 'title' COLLATE NOCASE`,
    ),
    getEntitlement(database),
  ]);
  const sources = rows.map((row) => {
    const record = parseRecordRow<"source">(row);
    const { redirectUrl, lastFetchedAt, lastError } = row;
    return { ...record, fetchUrl: redirectUrl ?? record.url, lastFetchedAt, lastError };
  });
  const overLimitIds = findOverLimitIds(sources, FREE_SOURCE_LIMIT, entitlement.unlocked);
  return sources.map((source) => ({ ...source, isOverLimit: overLimitIds.has(source.id) }));
}

/** Stores `sources` and assigns each of them to every paper in `paperIds`. */
export function addSources(
  database: Database,
  sources: StoredRecord<"source">[],
  paperIds: string[],
): Promise<void> {
  return database.transaction(async (transaction) => {
    await putRecords(transaction, "source", sources);
    await addMemberships(
      transaction,
      paperIds.flatMap((paperId) => sources.map(({ id }) => ({ paperId, sourceId: id }))),
    );
  });
}

/** Deletes the source with its memberships. Its items stay in past editions and the library. */
export function deleteSource(database: Database, sourceId: string): Promise<void> {
  return database.transaction(async (transaction) => {
    const memberships = await getRecords(transaction, "paperSource");
    await removeMemberships(
      transaction,
      memberships.filter((membership) => membership.sourceId === sourceId),
    );
    await deleteRecords(transaction, "source", [sourceId]);
    await transaction.run("DELETE FROM source_states WHERE source_id = ?", [sourceId]);
  });
}
