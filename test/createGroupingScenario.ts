import { getItem, saveItem, selectItems } from "@/database/repositories/items";
import { appendToGroup } from "@/domain/grouping/appendToGroup";
import { createStoryGrouper } from "@/services/grouping/storyGrouper";

import { createTestDatabase } from "./createTestDatabase";
import { createItem, createParagraphs } from "./factories";
import { loadTestEmbedder } from "./loadTestEmbedder";

/** Creates a grouper. `getStories` groups, and returns each story as its item ids joined by "+". */
export function createGroupingScenario(
  loadEmbedder = loadTestEmbedder,
  database = createTestDatabase(),
) {
  const grouper = createStoryGrouper({ database, loadEmbedder });
  const saveText = (id, text, overrides = {}) =>
    saveItem(
      database,
      createItem({ id, language: null, blocks: createParagraphs(text), ...overrides }),
    );
  async function getStories(options?) {
    await grouper.groupPendingItems(options);
    const stories = new Map();
    for (const item of await selectItems(database, "ORDER BY id", [])) {
      appendToGroup(stories, item.storyId, item.id);
    }
    return [...stories.values()].map((ids) => ids.join("+"));
  }
  /** Groups each `[text, overrides]` entry as the items a, b, c and so on. */
  async function groupTexts(...entries) {
    for (const [index, entry] of entries.entries()) {
      const [text, overrides] = [entry].flat();
      await saveText("abcdef"[index], text, overrides);
    }
    return getStories();
  }
  const isDuplicate = async (id) => (await getItem(database, id)).isDuplicate;
  return { database, grouper, saveText, getStories, groupTexts, isDuplicate };
}
