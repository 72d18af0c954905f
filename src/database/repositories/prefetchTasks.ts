import type { Database } from "@/database/database";

import { createBodyImagesSql, OFFLINE_ITEMS_SQL } from "./itemConditions";
import type { ItemReference } from "./referencedItems";

/** An item whose images are to be stored ahead. */
export interface PrefetchTask {
  itemId: string;
  contentKey: string;
  imageUrl: string | null;
}

/** Changes when extraction replaces an item's excerpt with its full text. */
const CONTENT_KEY_SQL = "extraction_state || word_count || coalesce(image_url, '')";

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

export function resetAllPrefetches(database: Database): Promise<void> {
  return database.run("DELETE FROM prefetched_items");
}
