import type { Database } from "@/database/database";
import { getItemBlocks, saveItem } from "@/database/repositories/items";
import type { FetchResult } from "@/domain/fetching";
import type { Item } from "@/domain/items/types";
import { MAX_TITLE_LENGTH } from "@/domain/records/limits";
import { truncateText } from "@/domain/text/truncateText";
import { loadTextTasks } from "@/services/text/loadTextTasks";

/** Names a video that was kept by its address. It stays playable when its page cannot be read. */
export async function storeVideoPage(
  database: Database,
  item: Item,
  result: FetchResult,
): Promise<"ok"> {
  const tasks = await loadTextTasks();
  const page = result.status === "ok" ? await tasks.extractArticle(result.body, result.url) : null;
  await saveItem(database, {
    ...item,
    title: truncateText((item.title === item.url && page?.title) || item.title, MAX_TITLE_LENGTH),
    imageUrl: item.imageUrl ?? page?.leadImageUrl ?? null,
    extractionState: "ok",
    blocks: await getItemBlocks(database, item.id),
  });
  return "ok";
}
