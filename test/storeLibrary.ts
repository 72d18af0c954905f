import type { Database } from "@/database/database";
import { insertEdition } from "@/database/repositories/editions";
import type { Highlight } from "@/database/repositories/highlights";
import { saveItem } from "@/database/repositories/items";
import { putRecords } from "@/database/repositories/records";
import { getItemReference } from "@/database/repositories/referencedItems";
import { getEditionDate } from "@/domain/editions/replacement";
import { createStoryCard } from "@/domain/editions/stories";
import type { Item } from "@/domain/items/types";
import { DEFAULT_PAPER_ID } from "@/domain/papers/paper";

import { createItem } from "./factories";

/** Stores an item, in the story `storyId` when that is given. */
export async function storeItem(database: Database, overrides?: Parameters<typeof createItem>[0]) {
  const item = createItem(overrides);
  await saveItem(database, item);
  await database.run("UPDATE items SET story_id = ? WHERE id = ?", [item.storyId, item.id]);
  return item;
}

/** Stores an edition with one story per item of `leads`. The last one stored is the current one. */
export function storeEdition(
  database: Database,
  leads: Item[],
  { builtAt = Date.now(), paperId = DEFAULT_PAPER_ID } = {},
): Promise<void> {
  const date = getEditionDate(builtAt);
  const stories = leads.map((lead) => ({
    ...createStoryCard(lead, [lead], false),
    sourceIds: [],
    publishedAt: lead.publishedAt,
    hasNewItem: true,
  }));
  return insertEdition(
    database,
    { paperId, date, builtAt, configurationKey: "", lastItemSequence: 0 },
    { stories, overflowCount: 0, mutedCount: 0 },
  );
}

export async function storeHighlight(
  database: Database,
  item: Item,
  overrides: Partial<Highlight> = {},
): Promise<Highlight> {
  const { text = "A passage" } = overrides;
  const highlight = {
    ...getItemReference(item),
    id: `highlight-${item.id}`,
    startOffset: 0,
    endOffset: text.length,
    text,
    prefix: "",
    suffix: "",
    note: "",
    createdAt: Date.now(),
    ...overrides,
  };
  await putRecords(database, "highlight", [highlight]);
  return highlight;
}
