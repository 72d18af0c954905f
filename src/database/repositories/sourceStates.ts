import type { Database } from "@/database/database";
import type { Validators } from "@/domain/fetching";
import type { FetchState } from "@/domain/sources/schedule";
import type { SourceErrorCode } from "@/domain/sources/types";

import { getSources } from "./sources";

/** Keeps a response that arrives after its source was deleted from recreating the source's state. */
const FOLLOWED_SOURCE_SQL = "records.kind = 'source' AND records.data IS NOT NULL";

/** Returns the fetch state by source id. A source that was never fetched has none. */
export async function getFetchStates(database: Database): Promise<Map<string, FetchState>> {
  const rows = await database.select<
    Omit<FetchState, "validators"> & { sourceId: string; validators: string | null }
  >(
    `SELECT source_id AS sourceId, validators, validated_at AS validatedAt,
            last_fetched_at AS lastFetchedAt, last_error AS lastError,
            failure_count AS failureCount, retry_at AS retryAt
     FROM source_states`,
  );
  return new Map(
    rows.map(({ sourceId, validators, ...state }) => [
      sourceId,
      { ...state, validators: JSON.parse(validators ?? "null") as Validators | null },
    ]),
  );
}

/** Returns the ids that the source listed recently, or null before its first content arrived. */
export async function getSeenItemIds(
  database: Database,
  sourceId: string,
): Promise<string[] | null> {
  const [row] = await database.select<{ seenItemIds: string | null }>(
    "SELECT seen_item_ids AS seenItemIds FROM source_states WHERE source_id = ?",
    [sourceId],
  );
  return JSON.parse(row?.seenItemIds ?? "null") as string[] | null;
}

export interface FetchSuccess {
  validators: Validators | null;
  /** Present when the source sent content rather than "not modified". */
  content?: { seenItemIds: string[]; permanentUrl: string | null };
}

export async function saveFetchSuccesses(
  database: Database,
  successesBySourceId: Record<string, FetchSuccess>,
): Promise<void> {
  await database.run(
    `INSERT INTO source_states
       (source_id, validators, last_fetched_at, validated_at, seen_item_ids, redirect_url)
     SELECT key, value -> 'validators', ?1, iif(value -> 'content' IS NULL, NULL, ?1),
            value -> '$.content.seenItemIds', value ->> '$.content.permanentUrl'
     FROM json_each(?2) CROSS JOIN records ON records.id = key WHERE ${FOLLOWED_SOURCE_SQL}
     ON CONFLICT (source_id) DO UPDATE SET
       validators = excluded.validators,
       last_fetched_at = excluded.last_fetched_at,
       validated_at = coalesce(excluded.validated_at, validated_at),
       seen_item_ids = coalesce(excluded.seen_item_ids, seen_item_ids),
       redirect_url = coalesce(excluded.redirect_url, redirect_url),
       last_error = NULL, failure_count = 0, retry_at = NULL`,
    [Date.now(), JSON.stringify(successesBySourceId)],
  );
  database.notifyChange("sourceStates");
}

export function saveFetchSuccess(
  database: Database,
  sourceId: string,
  success: FetchSuccess,
): Promise<void> {
  return saveFetchSuccesses(database, { [sourceId]: success });
}

export async function saveFetchFailure(
  database: Database,
  sourceId: string,
  errorCode: SourceErrorCode,
  retryAt: number,
): Promise<void> {
  await database.run(
    `INSERT INTO source_states (source_id, last_error, retry_at, failure_count)
     SELECT id, ?2, ?3, 1 FROM records WHERE id = ?1 AND ${FOLLOWED_SOURCE_SQL}
     ON CONFLICT (source_id) DO UPDATE SET
       last_error = excluded.last_error, retry_at = excluded.retry_at,
       failure_count = failure_count + 1`,
    [sourceId, errorCode, retryAt],
  );
  database.notifyChange("sourceStates");
}

/** A paused or over-limit source is not fetched, so its last error does not count. */
export async function countFailingSources(database: Database): Promise<number> {
  return (await getSources(database)).filter(
    ({ lastError, isPaused, isOverLimit }) => lastError !== null && !isPaused && !isOverLimit,
  ).length;
}
