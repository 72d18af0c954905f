import type { SqlValue } from "@/database/adapter/connection";
import type { ChangeTopic, Database } from "@/database/database";
import { getPlainText, type Block } from "@/domain/content/blocks";
import type { Item } from "@/domain/items/types";
import { createMatchExpression, type SearchTerm } from "@/domain/search/searchQuery";

import { updateHighlightIndex } from "./highlightIndex";
import { selectHighlightPage, type HighlightPage } from "./highlightList";
import { CURRENT_ITEMS_SQL, IS_KEPT_SQL, LAST_EDITION_ID_SQL } from "./itemConditions";
import { getItems } from "./items";

export const SEARCH_TOPICS: ChangeTopic[] = ["items", "editions", "highlight", "libraryEntry"];

/** A story has several versions, so a page of stories needs more rows than it shows. */
const ROWS_PER_STORY = 4;

export interface StoryResult {
  item: Item;
  text: string;
  /** The latest edition that holds the story. Null for a past item that opens from the library. */
  editionId: number | null;
  /** When that edition was built. Null for a current or kept item, which is never locked. */
  archivedAt: number | null;
}

interface StoryPage {
  stories: StoryResult[];
  hasMore: boolean;
}

interface MatchRow {
  itemId: string;
  storyId: string;
  editionId: number | null;
  isKept: number;
  isLead: number;
}

export type StoryGroup = "today" | "past";

const GROUP_CONDITIONS: Record<StoryGroup, string> = {
  // The lower bound lets FTS5 stop at the oldest current item.
  today: `item_search.rowid >= (SELECT min(sequence) FROM current_items)
    AND story_id IN (SELECT story_id FROM current_items)`,
  past: `story_id NOT IN (SELECT story_id FROM current_items) AND (editionId IS NOT NULL OR isKept)`,
};

function selectMatches(database: Database, group: StoryGroup, parameters: SqlValue[]) {
  // FTS5 yields rows in rowid order without sorting, so the query ends once it has enough.
  return database.select<MatchRow>(
    `WITH current_items AS MATERIALIZED (${CURRENT_ITEMS_SQL})
     SELECT items.id AS itemId, story_id AS storyId, ${LAST_EDITION_ID_SQL} AS editionId,
            ${IS_KEPT_SQL} AS isKept,
            EXISTS (SELECT 1 FROM edition_stories WHERE lead_item_id = items.id) AS isLead
     FROM item_search CROSS JOIN items ON items.sequence = item_search.rowid
     WHERE item_search MATCH ? AND ${GROUP_CONDITIONS[group]}
     ORDER BY item_search.rowid DESC LIMIT ?`,
    parameters,
  );
}

/** Keeps one matching version of each story: a kept one, or else the lead, or else the first. */
function selectStoryMatches(rows: MatchRow[]): MatchRow[] {
  const getRank = (row: MatchRow) => 2 * row.isKept + row.isLead;
  const rowsByStory = new Map<string, MatchRow>();
  for (const row of rows) {
    const selected = rowsByStory.get(row.storyId);
    if (!selected || getRank(row) > getRank(selected)) rowsByStory.set(row.storyId, row);
  }
  return [...rowsByStory.values()];
}

/** Returns more than `limit` stories if that many match: headline matches first, newest first. */
async function findStories(
  database: Database,
  group: StoryGroup,
  terms: SearchTerm[],
  limit: number,
): Promise<MatchRow[]> {
  const expression = createMatchExpression(terms);
  for (let rowLimit = (limit + 1) * ROWS_PER_STORY; ; rowLimit *= ROWS_PER_STORY) {
    const titleRows = await selectMatches(database, group, [`title: (${expression})`, rowLimit]);
    const isTitlePageFull = titleRows.length === rowLimit;
    const rows = isTitlePageFull
      ? []
      : await selectMatches(database, group, [expression, rowLimit]);
    const versions = selectStoryMatches([...titleRows, ...rows]);
    if (versions.length > limit || (!isTitlePageFull && rows.length < rowLimit)) return versions;
  }
}

/** Searches the current editions ("today"), or earlier editions and the library ("past"). */
export async function searchStories(
  database: Database,
  group: StoryGroup,
  terms: SearchTerm[],
  limit: number,
): Promise<StoryPage> {
  const allRows = await findStories(database, group, terms, limit);
  if (allRows.length === 0) return { stories: [], hasMore: false };
  const rows = allRows.slice(0, limit);
  const items = await getItems(
    database,
    rows.map((row) => row.itemId),
  );
  const details = await database.select<{ blocks: string | null; builtAt: number | null }>(
    `SELECT (SELECT blocks FROM item_bodies WHERE item_id = value ->> 'itemId') AS blocks,
            (SELECT built_at FROM editions WHERE editions.id = value ->> 'editionId') AS builtAt
     FROM json_each(?) ORDER BY key`,
    [JSON.stringify(rows)],
  );
  const itemsById = new Map(items.map((item) => [item.id, item]));
  const stories = rows.flatMap(({ itemId, editionId, isKept }, index): StoryResult[] => {
    const item = itemsById.get(itemId);
    const { blocks, builtAt = null } = details[index] ?? {};
    const text = getPlainText(JSON.parse(blocks ?? "[]") as Block[]);
    if (!item) return [];
    if (group === "today") return [{ item, text, editionId, archivedAt: null }];
    // A kept item opens without its edition, whose other stories may be locked.
    if (isKept) return [{ item, text, editionId: null, archivedAt: null }];
    return [{ item, text, editionId, archivedAt: builtAt }];
  });
  return { stories, hasMore: allRows.length > limit };
}

/** Searches the quotes and notes of highlights. */
export async function searchHighlights(
  database: Database,
  terms: SearchTerm[],
  limit: number,
): Promise<HighlightPage> {
  await updateHighlightIndex(database);
  return selectHighlightPage(
    database,
    `+id IN (SELECT highlight_id FROM highlight_search
             CROSS JOIN highlight_search_rows ON sequence = highlight_search.rowid
             WHERE highlight_search MATCH ?)`,
    [createMatchExpression(terms)],
    limit,
  );
}
