import { DAY, HOUR } from "@/domain/time";

import type { SourceEntry } from "./types";

const FIRST_FETCH_WINDOW = 48 * HOUR;
const FIRST_FETCH_FALLBACK_COUNT = 3;
/** An unseen entry older than this is a feed that exposed its back catalogue, not news. */
const MAX_BACKDATING = 30 * DAY;
const RETAINED_SEEN_ID_COUNT = 300;

function isBackdated({ publishedAt }: SourceEntry, now: number): boolean {
  return now - (publishedAt ?? now) > MAX_BACKDATING;
}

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
  return entries.filter((entry) => !seenIds.has(entry.id) && !isBackdated(entry, now));
}

/**
 * Keeps recently dropped ids too, because some feeds alternate between two cached versions. An
 * entry that was refused as backdated stays unseen, since `now` may come from a wrong clock.
 */
export function mergeSeenItemIds(
  entries: SourceEntry[],
  seenItemIds: string[] | null,
  now: number,
): string[] {
  const previousIds = new Set(seenItemIds);
  const seenEntries = entries.filter(
    (entry) => seenItemIds === null || previousIds.has(entry.id) || !isBackdated(entry, now),
  );
  const ids = new Set([...seenEntries.map((entry) => entry.id), ...previousIds]);
  return [...ids].slice(0, entries.length + RETAINED_SEEN_ID_COUNT);
}
