import type { Database } from "@/database/database";
import { getItemBlocks } from "@/database/repositories/items";
import { searchEarlierLeads } from "@/database/repositories/storyContext";
import { getPlainText, type Block } from "@/domain/content/blocks";
import type { Item } from "@/domain/items/types";
import type { Addition } from "@/domain/summaries/findAdditions";
import { loadTextTasks } from "@/services/text/loadTextTasks";

const MAX_COMPARED_VERSION_COUNT = 8;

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
  const tasks = await loadTextTasks();
  const current = { blocks, language: item.language };
  return tasks.findAdditions(current, await attachBlocks(database, others));
}

/** Returns reports on the same subject that led a story in an edition built before `item` came. */
export async function getEarlierArticles(
  database: Database,
  item: Item,
  blocks: Block[],
): Promise<Item[]> {
  const tasks = await loadTextTasks();
  const text = getPlainText(blocks);
  const keywords = await tasks.suggestKeywords(item.title, text, item.language);
  const candidates = await searchEarlierLeads(database, item, keywords);
  const texts = (await attachBlocks(database, candidates)).map(({ blocks, ...candidate }) => ({
    ...candidate,
    text: getPlainText(blocks),
  }));
  const rankedIds = await tasks.rankEarlierArticleIds({ ...item, text }, texts);
  return rankedIds.flatMap((id) => candidates.find((candidate) => candidate.id === id) ?? []);
}
