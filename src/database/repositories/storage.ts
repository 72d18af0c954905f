import type { Database } from "@/database/database";

import {
  createBodyImagesSql,
  IS_KEPT_SQL,
  LAST_EDITION_ID_SQL,
  OFFLINE_ITEMS_SQL,
} from "./itemConditions";

/** Something that retention may delete: an item by its id, or an image by its key. */
export interface CacheEntry {
  id: string;
  storedAt: number;
  byteCount: number;
}

const IS_EVICTABLE_SQL = `${LAST_EDITION_ID_SQL} IS NULL AND NOT ${IS_KEPT_SQL}
  AND (kind != 'newsletter' OR EXISTS (
    SELECT 1 FROM records
    WHERE records.kind = 'readState' AND records.id = items.id AND data ->> 'readAt' IS NOT NULL))`;

/** Returns the images that no current or kept item shows, newest first. */
export function getEvictableImages(database: Database): Promise<CacheEntry[]> {
  const isOfflineItem = "sequence IN (SELECT sequence FROM offline_items)";
  return database.select<CacheEntry>(
    `WITH offline_items AS MATERIALIZED (${OFFLINE_ITEMS_SQL})
     SELECT key AS id, stored_at AS storedAt, byte_count AS byteCount FROM cached_images
     WHERE url NOT IN (
       SELECT image_url FROM items WHERE ${isOfflineItem} AND image_url IS NOT NULL
       UNION ALL ${createBodyImagesSql(isOfflineItem)})
     ORDER BY stored_at DESC`,
  );
}

/** Returns the items from before `maxFirstSeenAt` that reached no edition, shelf or highlight. */
export function getEvictableItems(
  database: Database,
  maxFirstSeenAt: number,
): Promise<CacheEntry[]> {
  return database.select<CacheEntry>(
    `SELECT id, first_seen_at AS storedAt,
            (SELECT octet_length(blocks) FROM item_bodies WHERE item_id = items.id) AS byteCount
     FROM items WHERE first_seen_at < ? AND ${IS_EVICTABLE_SQL} ORDER BY first_seen_at DESC`,
    [maxFirstSeenAt],
  );
}

/** Deletes those of the items that are still evictable, since the reader may have kept one since. */
export async function evictItems(database: Database, itemIds: string[]): Promise<void> {
  await database.run(
    `DELETE FROM items WHERE id IN (SELECT value FROM json_each(?)) AND ${IS_EVICTABLE_SQL}`,
    [JSON.stringify(itemIds)],
  );
  database.notifyChange("items");
}

export interface StorageUse {
  textByteCount: number;
  imageByteCount: number;
}

export async function getStorageUse(database: Database): Promise<StorageUse> {
  const [use = { textByteCount: 0, imageByteCount: 0 }] = await database.select<StorageUse>(
    `SELECT (page_count - freelist_count) * page_size AS textByteCount,
            (SELECT total(byte_count) FROM cached_images) AS imageByteCount
     FROM pragma_page_count, pragma_freelist_count, pragma_page_size`,
  );
  return use;
}
