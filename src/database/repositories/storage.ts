import type { Database } from "@/database/database";

import { CURRENT_ITEMS_SQL, IS_KEPT_SQL, LAST_EDITION_ID_SQL } from "./itemConditions";
import type { ItemReference } from "./referencedItems";

/** Something that retention may delete: an item by its id, or an image by its key. */
export interface CacheEntry {
  id: string;
  storedAt: number;
  byteCount: number;
}

/** An item whose images are to be stored ahead. */
export interface PrefetchTask {
  itemId: string;
  contentKey: string;
  imageUrl: string | null;
}

/** Selects the items that must be readable offline. A lower rank is needed sooner. */
const OFFLINE_ITEMS_SQL = `
  SELECT sequence, position + iif(is_lead, 0, 1000) AS rank FROM (${CURRENT_ITEMS_SQL})
  UNION ALL
  SELECT sequence, 2000 FROM records INDEXED BY records_by_item
  CROSS JOIN items ON items.id = data ->> 'itemId'
  WHERE records.kind IN ('libraryEntry', 'highlight') AND data ->> 'itemId' IS NOT NULL`;

/** Changes when extraction replaces an item's excerpt with its full text. */
const CONTENT_KEY_SQL = "extraction_state || word_count || coalesce(image_url, '')";

const IS_EVICTABLE_SQL = `${LAST_EDITION_ID_SQL} IS NULL AND NOT ${IS_KEPT_SQL}
  AND (kind != 'newsletter' OR EXISTS (
    SELECT 1 FROM records
    WHERE records.kind = 'readState' AND records.id = items.id AND data ->> 'readAt' IS NOT NULL))`;

/** Selects the image URLs in the bodies of the items that `itemCondition` selects. */
function createBodyImagesSql(itemCondition: string): string {
  return `SELECT coalesce(value ->> 'url', value ->> 'thumbnailUrl') AS url
    FROM items CROSS JOIN item_bodies ON item_id = items.id CROSS JOIN json_each(blocks)
    WHERE ${itemCondition} AND coalesce(value ->> 'url', value ->> 'thumbnailUrl') IS NOT NULL`;
}

/** Returns what synced or restored records say about items that this device lacks and can fetch. */
export async function getMissingReferences(database: Database): Promise<ItemReference[]> {
  const rows = await database.select<{ data: string }>(
    `SELECT data FROM records INDEXED BY records_by_item
     WHERE kind IN ('libraryEntry', 'highlight') AND data ->> 'itemId' IS NOT NULL
       AND data ->> 'itemId' NOT IN (SELECT id FROM items) AND data ->> 'url' IS NOT NULL`,
  );
  return rows.map((row) => JSON.parse(row.data) as ItemReference);
}

/** Returns leads, then other versions, then kept items. A newsletter's images wait for consent. */
export function getPrefetchTasks(
  database: Database,
  excludedItemIds: string[],
  limit: number,
): Promise<PrefetchTask[]> {
  return database.select<PrefetchTask>(
    `SELECT id AS itemId, ${CONTENT_KEY_SQL} AS contentKey, image_url AS imageUrl
     FROM (${OFFLINE_ITEMS_SQL}) CROSS JOIN items USING (sequence)
     LEFT JOIN prefetched_items ON item_id = id
     WHERE kind != 'newsletter' AND content_key IS NOT ${CONTENT_KEY_SQL}
       AND id NOT IN (SELECT value FROM json_each(?))
     GROUP BY sequence ORDER BY min(rank), sequence DESC LIMIT ?`,
    [JSON.stringify(excludedItemIds), limit],
  );
}

export async function getBodyImageUrls(database: Database, itemId: string): Promise<string[]> {
  const rows = await database.select<{ url: string }>(createBodyImagesSql("items.id = ?"), [
    itemId,
  ]);
  return rows.map((row) => row.url);
}

export function completePrefetchTask(database: Database, task: PrefetchTask): Promise<void> {
  return database.run(
    "REPLACE INTO prefetched_items (item_id, content_key) SELECT id, ? FROM items WHERE id = ?",
    [task.contentKey, task.itemId],
  );
}

/** Forgets items that are no longer needed offline, so that keeping one fetches its images again. */
export function resetObsoletePrefetches(database: Database): Promise<void> {
  return database.run(
    `DELETE FROM prefetched_items WHERE item_id NOT IN (
       SELECT id FROM (${OFFLINE_ITEMS_SQL}) CROSS JOIN items USING (sequence))`,
  );
}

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
