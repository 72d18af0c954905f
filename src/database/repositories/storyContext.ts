import type { Database } from "@/database/database";
import type { Item } from "@/domain/items/types";
import { createAnyPhraseExpression } from "@/domain/search/searchQuery";

import { getItem, selectItems } from "./items";
import { ensureItem, type ItemReference } from "./referencedItems";

const MAX_CANDIDATE_COUNT = 12;

/** Returns the item, after creating it if only a highlight or a library entry refers to it. */
export async function resolveItem(database: Database, itemId: string): Promise<Item | null> {
  const item = await getItem(database, itemId);
  if (item) return item;
  const [row] = await database.select<{ data: string }>(
    `SELECT data FROM records INDEXED BY records_by_item
     WHERE kind IN ('highlight', 'libraryEntry') AND data ->> 'itemId' = ? LIMIT 1`,
    [itemId],
  );
  return row ? ensureItem(database, JSON.parse(row.data) as ItemReference) : null;
}

/** Returns the best matches of `keywords` that led a story in an edition built before `item` came. */
export async function searchEarlierLeads(
  database: Database,
  item: Item,
  keywords: string[],
): Promise<Item[]> {
  const expression = createAnyPhraseExpression(keywords);
  if (expression === "") return [];
  return selectItems(
    database,
    `JOIN (SELECT rowid, rank FROM item_search WHERE item_search MATCH ?) AS hit
       ON hit.rowid = items.sequence
     WHERE story_id != ? AND published_at < ? AND language IS ? AND content_warning IS NULL
       AND EXISTS (SELECT 1 FROM edition_stories JOIN editions ON editions.id = edition_id
                   WHERE lead_item_id = items.id AND built_at < ?)
     ORDER BY hit.rank LIMIT ?`,
    [
      expression,
      item.storyId,
      item.publishedAt,
      item.language,
      item.firstSeenAt,
      MAX_CANDIDATE_COUNT,
    ],
  );
}
