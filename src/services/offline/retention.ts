import chunk from "lodash/chunk";

import { getDeviceValue, setDeviceValue } from "@/database/repositories/deviceValues";
import { resetObsoletePrefetches } from "@/database/repositories/prefetchTasks";
import {
  evictItems,
  getEvictableImages,
  getEvictableItems,
  type CacheEntry,
} from "@/database/repositories/storage";
import { DAY } from "@/domain/time";
import type { Services } from "@/services/createServices";
import { yieldToEventLoop } from "@/services/scheduling";

export const MAX_CACHE_DAYS = 30;
/** A younger item may still reach the next edition of a paper that was not opened lately. */
const MIN_ITEM_AGE = 7 * DAY;
const IMAGE_BYTE_BUDGET = 250e6;
const ITEM_BYTE_BUDGET = 50e6;
const BATCH_SIZE = 50;
const LAST_EVICTION_KEY = "lastEvictionAt";

type CacheServices = Pick<Services, "database" | "images">;

/** Returns the entries of `newestFirst` that are too old, or beyond the budget. */
function selectExpired(newestFirst: CacheEntry[], byteBudget: number, now: number): CacheEntry[] {
  let totalByteCount = 0;
  return newestFirst.filter(({ storedAt, byteCount }) => {
    totalByteCount += byteCount;
    return totalByteCount > byteBudget || now - storedAt > MAX_CACHE_DAYS * DAY;
  });
}

async function removeInBatches(entries: CacheEntry[], remove: (ids: string[]) => Promise<void>) {
  for (const batch of chunk(entries, BATCH_SIZE)) {
    await remove(batch.map(({ id }) => id));
    await yieldToEventLoop();
  }
}

async function evictEntries(
  { database, images }: CacheServices,
  selectEntries: (entries: CacheEntry[], byteBudget: number) => CacheEntry[],
): Promise<void> {
  await resetObsoletePrefetches(database);
  const imageEntries = selectEntries(await getEvictableImages(database), IMAGE_BYTE_BUDGET);
  await removeInBatches(imageEntries, images.removeImages);
  const itemEntries = await getEvictableItems(database, Date.now() - MIN_ITEM_AGE);
  await removeInBatches(selectEntries(itemEntries, ITEM_BYTE_BUDGET), (itemIds) =>
    evictItems(database, itemIds),
  );
}

/** Evicts by age and size budget, unless that was done within the last day. */
export async function evictExpiredEntries(services: CacheServices): Promise<void> {
  const now = Date.now();
  const lastEvictionAt = await getDeviceValue<number>(services.database, LAST_EVICTION_KEY);
  if (lastEvictionAt !== null && Math.abs(now - lastEvictionAt) < DAY) return;
  await evictEntries(services, (entries, byteBudget) => selectExpired(entries, byteBudget, now));
  await setDeviceValue(services.database, LAST_EVICTION_KEY, now);
}

/** Evicts everything that retention would evict sooner or later. */
export function clearCache(services: CacheServices): Promise<void> {
  return evictEntries(services, (entries) => entries);
}
