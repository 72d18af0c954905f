import type { Database } from "@/database/database";
import { getPlainText, type Block } from "@/domain/content/blocks";
import type { Item } from "@/domain/items/types";
import { createAnyPhraseExpression } from "@/domain/search/searchQuery";
import { findAdditions, type Addition } from "@/domain/summaries/findAdditions";
import { rankEarlierArticles } from "@/domain/summaries/rankEarlierArticles";
import { suggestKeywords } from "@/domain/summaries/suggestKeywords";

import { getItem, getItemBlocks, selectItems } from "./items";
import { ensureItem, type ItemReference } from "./referencedItems";

const MAX_CANDIDATE_COUNT = 12;
const MAX_COMPARED_VERSION_COUNT = 8;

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

function attachBlocks(database: Database, items: Item[]) {
  return Promise.all(
    items.map(async (item) => ({ ...item, blocks: await getItemBlocks(database, item.id) })),
  );
}

/** Returns sentences from the other `versions` of the story with facts that `blocks` lack. */
export async function getAdditions(
  database: Database,
  item: Item,
  blocks: Block[],
  versions: Item[],
): Promise<Addition[]> {
  const others = versions
    .filter(({ id, extractionState }) => id !== item.id && extractionState === "ok")
    .filter(({ language, contentWarning }) => language === item.language && !contentWarning)
    .slice(0, MAX_COMPARED_VERSION_COUNT);
  return findAdditions({ blocks, language: item.language }, await attachBlocks(database, others));
}

/** Returns reports on the same subject that led a story in an edition built before `item` came. */
export async function getEarlierArticles(
  database: Database,
  item: Item,
  blocks: Block[],
): Promise<Item[]> {
  const text = getPlainText(blocks);
  const expression = createAnyPhraseExpression(suggestKeywords(item.title, text, item.language));
  if (expression === "") return [];
  const candidates = await selectItems(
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
  const texts = (await attachBlocks(database, candidates)).map((candidate) => ({
    ...candidate,
    text: getPlainText(candidate.blocks),
  }));
  const rankedIds = rankEarlierArticles({ ...item, text }, texts).map(({ id }) => id);
  return rankedIds.flatMap((id) => candidates.find((candidate) => candidate.id === id) ?? []);
}
