import type { Database } from "@/database/database";
import type { StoryGroup } from "@/domain/grouping/groupItems";
import { createStableId } from "@/domain/hashing";

import type { TimeRange } from "./groupingInput";
import { IS_READ_SQL } from "./storyConditions";

/** Gives each item with a `storySplit` record a story that no other item can join. */
export function applyStorySplits(database: Database): Promise<void> {
  return database.transaction(async (transaction) => {
    const changedRows = await transaction.select(
      `UPDATE items SET story_id = 'split:' || id, is_duplicate = 0, needs_grouping = 0
       WHERE id IN (SELECT id FROM records WHERE kind = 'storySplit' AND data IS NOT NULL)
         AND (story_id != 'split:' || id OR needs_grouping = 1)
       RETURNING id`,
    );
    if (changedRows.length > 0) transaction.notifyChange("items");
  });
}

/** Leaves a changed item in its story when the other members are too old to compare it with. */
export function keepExpiredStories(database: Database): Promise<void> {
  return database.run(
    `UPDATE items SET needs_grouping = 0
     WHERE needs_grouping = 1
       AND (SELECT count(*) > 0 AND count(item_sequence) = 0
            FROM items AS member LEFT JOIN item_signatures ON item_sequence = member.sequence
            WHERE member.story_id = items.story_id AND member.needs_grouping = 0)`,
  );
}

/**
 * Returns the items published in `range` whose story may still change: they are
 * unread, and arrived after the latest edition was built.
 */
export async function getProvisionalItemIds(
  database: Database,
  range: TimeRange,
): Promise<Set<string>> {
  const rows = await database.select<{ id: string }>(
    `SELECT id FROM items
     WHERE published_at BETWEEN ? AND ?
       AND sequence > (SELECT coalesce(max(last_item_sequence), 0) FROM editions)
       AND NOT ${IS_READ_SQL}`,
    [range.start, range.end],
  );
  return new Set(rows.map((row) => row.id));
}

/** Returns those of `itemIds` that already name a story with other members. */
async function getUsedStoryIds(database: Database, itemIds: string[]): Promise<Set<string>> {
  const rows = await database.select<{ storyId: string }>(
    `SELECT DISTINCT story_id AS storyId FROM items
     WHERE story_id IN (SELECT value FROM json_each(?)) AND id != story_id`,
    [JSON.stringify(itemIds)],
  );
  return new Set(rows.map((row) => row.storyId));
}

/**
 * Stores the result of grouping. An item that was split off or changed in the meantime is skipped:
 * the first has a story id of its own, and the second has lost its signature.
 */
export function saveStoryGroups(database: Database, groups: StoryGroup[]): Promise<void> {
  return database.transaction(async (transaction) => {
    const usedStoryIds = await getUsedStoryIds(
      transaction,
      groups.map(({ newItems }) => newItems[0]!.id),
    );
    const createStoryId = (itemId: string) =>
      usedStoryIds.has(itemId) ? createStableId(itemId, String(Date.now())) : itemId;
    const assignments = groups.flatMap(({ storyId, newItems }) => {
      const assignedId = storyId ?? createStoryId(newItems[0]!.id);
      return newItems.map(({ id, isDuplicate }) => [id, assignedId, Number(isDuplicate)]);
    });
    await transaction.run(
      `UPDATE items SET story_id = value ->> 1, is_duplicate = value ->> 2, needs_grouping = 0
       FROM json_each(?) WHERE items.id = value ->> 0
         AND (needs_grouping = 1 OR story_id != 'split:' || items.id)
         AND EXISTS (SELECT 1 FROM item_signatures WHERE item_sequence = sequence)`,
      [JSON.stringify(assignments)],
    );
    transaction.notifyChange("items");
  });
}
