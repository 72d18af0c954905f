import { DAY, HOUR } from "@/domain/time";

import type { SourceEntry } from "./types";

const FIRST_FETCH_WINDOW = 48 * HOUR;
const FIRST_FETCH_FALLBACK_COUNT = 3;
/** An unseen entry older than this is a feed that exposed its back catalogue, not news. */
const MAX_BACKDATING = 30 * DAY;
const RETAINED_SEEN_ID_COUNT = 300;

function selectFirstEntries(entries: SourceEntry[], now: number): SourceEntry[] {
  const recentEntries = entries.filter(
    ({ publishedAt }) => publishedAt !== null && now - publishedAt <= FIRST_FETCH_WINDOW,
  );
  if (recentEntries.length > 0) return recentEntries;
  return [...entries]
    .sort((first, second) => (second.publishedAt ?? 0) - (first.publishedAt ?? 0))
    .slice(0, FIRST_FETCH_FALLBACK_COUNT);
}

/** Selects the entries to store. `seenItemIds` is null on a source's first fetch. */
export function selectAdmittedEntries(
  entries: SourceEntry[],
  seenItemIds: string[] | null,
  now: number,
): SourceEntry[] {
  if (seenItemIds === null) return selectFirstEntries(entries, now);
  const seenIds = new Set(seenItemIds);
  return entries.filter(
    ({ id, publishedAt }) => !seenIds.has(id) && now - (publishedAt ?? now) <= MAX_BACKDATING,
  );
}

/** Keeps recently dropped ids too, because some feeds alternate between two cached versions. */
export function mergeSeenItemIds(entries: SourceEntry[], seenItemIds: string[] | null): string[] {
  const ids = new Set([...entries.map((entry) => entry.id), ...(seenItemIds ?? [])]);
  return [...ids].slice(0, entries.length + RETAINED_SEEN_ID_COUNT);
}
