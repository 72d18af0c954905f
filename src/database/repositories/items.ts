import type { SqlValue } from "@/database/adapter/connection";
import type { ChangeTopic, Database } from "@/database/database";
import { getPlainText, type Block } from "@/domain/content/blocks";
import type { ItemContent } from "@/domain/items/itemContent";
import { isPlaceholderItem } from "@/domain/items/placeholder";
import type { ExtractionState, Item } from "@/domain/items/types";
import { foldText } from "@/domain/text/foldText";

export const ITEM_TOPICS: ChangeTopic[] = ["items", "readState"];

/** Selects items with their read state. `clauses` follows the FROM clause of the table `items`. */
export async function selectItems(
  database: Database,
  clauses: string,
  parameters: SqlValue[],
): Promise<Item[]> {
  const rows = await database.select<Omit<Item, "isDuplicate"> & { isDuplicate: number }>(
    `SELECT items.id, story_id AS storyId, items.kind, url, title, author,
            source_name AS sourceName, newsroom_key AS newsroomKey, published_at AS publishedAt,
            first_seen_at AS firstSeenAt, language, summary, image_url AS imageUrl,
            content_warning AS contentWarning, extraction_state AS extractionState,
            word_count AS wordCount, is_duplicate AS isDuplicate,
            (SELECT data ->> 'readAt' FROM records
             WHERE records.kind = 'readState' AND records.id = items.id) AS readAt
     FROM items ${clauses}`,
    parameters,
  );
  return rows.map((row) => ({ ...row, isDuplicate: row.isDuplicate === 1 }));
}

export async function getItem(database: Database, itemId: string): Promise<Item | null> {
  const [item] = await selectItems(database, "WHERE id = ?", [itemId]);
  return item ?? null;
}

/** Returns the stored items among `itemIds`, in no particular order. */
export function getItems(database: Database, itemIds: string[]): Promise<Item[]> {
  return selectItems(database, "WHERE id IN (SELECT value FROM json_each(?))", [
    JSON.stringify(itemIds),
  ]);
}

/** Returns every member of the stories that `itemIds` belong to, in order of arrival. */
export function getStoryMembers(database: Database, itemIds: string[]): Promise<Item[]> {
  return selectItems(
    database,
    `WHERE story_id IN (SELECT story_id FROM items WHERE id IN (SELECT value FROM json_each(?)))
     ORDER BY sequence`,
    [JSON.stringify(itemIds)],
  );
}

/** Returns items that await extraction: those in editions first, then the most recent. */
export function getPendingItems(database: Database, limit: number): Promise<Item[]> {
  return selectItems(
    database,
    `WHERE extraction_state = 'pending'
     ORDER BY EXISTS (SELECT 1 FROM edition_stories WHERE lead_item_id = items.id) DESC,
              published_at DESC
     LIMIT ?`,
    [limit],
  );
}

/** Returns failed items whose page is due for another attempt, the most recent first. */
export function getRetryableItems(database: Database, limit: number): Promise<Item[]> {
  return selectItems(
    database,
    `WHERE id IN (SELECT item_id FROM page_retries WHERE retry_at <= ?)
       AND extraction_state = 'failed'
     ORDER BY published_at DESC
     LIMIT ?`,
    [Date.now(), limit],
  );
}

export async function countPendingItems(database: Database): Promise<number> {
  const [row] = await database.select<{ itemCount: number }>(
    "SELECT count(*) AS itemCount FROM items WHERE extraction_state = 'pending'",
  );
  return row?.itemCount ?? 0;
}

export async function getItemBlocks(database: Database, itemId: string): Promise<Block[]> {
  const [row] = await database.select<{ blocks: string }>(
    "SELECT blocks FROM item_bodies WHERE item_id = ?",
    [itemId],
  );
  return row ? (JSON.parse(row.blocks) as Block[]) : [];
}

function createPlaceholders(rows: SqlValue[][]): string {
  return rows.map((row) => `(${row.map(() => "?").join()})`).join();
}

/** Inserts the items or replaces their content, together with their bodies and search index rows. */
function saveItems(database: Database, items: ItemContent[]): Promise<void> {
  const itemRows = items.map((item) => [
    item.id,
    item.id,
    item.kind,
    item.url,
    item.title,
    item.author,
    item.sourceName,
    item.newsroomKey,
    item.publishedAt,
    item.firstSeenAt,
    item.language,
    item.summary,
    item.imageUrl,
    item.contentWarning,
    item.extractionState,
    item.wordCount,
  ]);
  const bodyRows = items.map(({ id, blocks }) => [id, JSON.stringify(blocks)]);
  const searchRows = items.map(({ id, title, blocks }) => [
    id,
    foldText(title),
    foldText(getPlainText(blocks)),
  ]);
  return database.transaction(async (transaction) => {
    await transaction.run(
      `INSERT INTO items (id, story_id, kind, url, title, author, source_name, newsroom_key,
         published_at, first_seen_at, language, summary, image_url, content_warning,
         extraction_state, word_count)
       VALUES ${createPlaceholders(itemRows)}
       ON CONFLICT (id) DO UPDATE SET
         kind = excluded.kind, title = excluded.title, author = excluded.author,
         source_name = excluded.source_name, newsroom_key = excluded.newsroom_key,
         published_at = excluded.published_at,
         language = excluded.language, summary = excluded.summary, image_url = excluded.image_url,
         content_warning = excluded.content_warning, extraction_state = excluded.extraction_state,
         word_count = excluded.word_count, needs_grouping = 1`,
      itemRows.flat(),
    );
    await transaction.run(
      `REPLACE INTO item_bodies (item_id, blocks) VALUES ${createPlaceholders(bodyRows)}`,
      bodyRows.flat(),
    );
    await transaction.run(
      `REPLACE INTO item_search (rowid, title, body)
       SELECT sequence, column2, column3
       FROM (VALUES ${createPlaceholders(searchRows)}) CROSS JOIN items ON id = column1`,
      searchRows.flat(),
    );
    transaction.notifyChange("items");
  });
}

export function saveItem(database: Database, item: ItemContent): Promise<void> {
  return saveItems(database, [item]);
}

/** Returns those of `itemIds` that are stored with content of their own. */
export async function getPopulatedItemIds(database: Database, itemIds: string[]) {
  const items = await getItems(database, itemIds);
  return new Set(items.filter((item) => !isPlaceholderItem(item)).map(({ id }) => id));
}

/** Stores those of `items` that are missing or placeholders. Any other item keeps its text. */
export function insertItems(database: Database, items: ItemContent[]): Promise<void> {
  return database.transaction(async (transaction) => {
    const storedIds = await getPopulatedItemIds(
      transaction,
      items.map(({ id }) => id),
    );
    const newItems = items.filter(({ id }) => !storedIds.has(id));
    if (newItems.length > 0) await saveItems(transaction, newItems);
  });
}

/** Records a failed or blocked extraction. Text that was extracted earlier is kept. */
export async function saveExtractionFailure(
  database: Database,
  itemId: string,
  state: Extract<ExtractionState, "failed" | "blocked">,
): Promise<void> {
  await database.run(
    "UPDATE items SET extraction_state = ? WHERE id = ? AND extraction_state != 'ok'",
    [state, itemId],
  );
  database.notifyChange("items");
}

export async function linkItemsToSource(
  database: Database,
  itemIds: string[],
  sourceId: string,
): Promise<void> {
  await database.run(
    "INSERT OR IGNORE INTO item_sources (item_id, source_id) SELECT value, ? FROM json_each(?)",
    [sourceId, JSON.stringify(itemIds)],
  );
}

/** Applies a source's new title to the pills of its items. */
export async function renameSourceItems(
  database: Database,
  sourceId: string,
  sourceName: string,
): Promise<void> {
  await database.run(
    `UPDATE items SET source_name = ?
     WHERE kind != 'newsletter' AND id IN (SELECT item_id FROM item_sources WHERE source_id = ?)`,
    [sourceName, sourceId],
  );
  database.notifyChange("items");
}
