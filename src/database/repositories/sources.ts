import type { ChangeTopic, Database } from "@/database/database";
import { findOverLimitIds, FREE_SOURCE_LIMIT } from "@/domain/entitlements/policy";
import type { Source, SourceErrorCode } from "@/domain/sources/types";

import { getEntitlement } from "./entitlement";
import { renameSourceItems } from "./items";
import {
  addMemberships,
  createMemberships,
  type Membership,
  removeMatchingMemberships,
} from "./papers";
import {
  deleteRecords,
  getRecords,
  parseRecordRow,
  putRecords,
  type RecordRow,
  type StoredRecord,
  updateRecord,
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
    const sourceIds = sources.map((source) => source.id);
    await addMemberships(transaction, createMemberships(paperIds, sourceIds));
  });
}

/** Also renames the source on the pills of its stored items. */
export function renameSource(database: Database, sourceId: string, title: string): Promise<void> {
  return database.transaction(async (transaction) => {
    await updateRecord(transaction, "source", sourceId, { title });
    await renameSourceItems(transaction, sourceId, title);
  });
}

interface DeletedSources {
  sources: StoredRecord<"source">[];
  memberships: Membership[];
}

/** Deletes sources with their memberships. Their items stay in past editions and the library. */
export function deleteSources(database: Database, sourceIds: string[]): Promise<DeletedSources> {
  const idSet = new Set(sourceIds);
  return database.transaction(async (transaction) => {
    const sources = (await getRecords(transaction, "source")).filter(({ id }) => idSet.has(id));
    const memberships = await removeMatchingMemberships(transaction, ({ sourceId }) =>
      idSet.has(sourceId),
    );
    await deleteRecords(transaction, "source", sourceIds);
    await transaction.run(
      "DELETE FROM source_states WHERE source_id IN (SELECT value FROM json_each(?))",
      [JSON.stringify(sourceIds)],
    );
    return { sources, memberships };
  });
}

export async function deleteSource(database: Database, sourceId: string): Promise<void> {
  await deleteSources(database, [sourceId]);
}

/** Reverts `deleteSources`. The fetch state is not restored, so the next refresh fetches them. */
export function restoreSources(database: Database, deleted: DeletedSources): Promise<void> {
  return database.transaction(async (transaction) => {
    await putRecords(transaction, "source", deleted.sources);
    await addMemberships(transaction, deleted.memberships);
  });
}
