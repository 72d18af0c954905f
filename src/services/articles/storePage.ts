import type { Database } from "@/database/database";
import { saveExtractionFailure, saveItem } from "@/database/repositories/items";
import { getPageFailureCount, savePageFailure } from "@/database/repositories/pageRetries";
import type { FetchResult } from "@/domain/fetching";
import type { FailureState, Page } from "@/domain/items/pageContent";
import { getPageRetryTime, isBlockingError } from "@/domain/items/pageFailures";
import type { ExtractionState, Item } from "@/domain/items/types";
import { loadTextTasks } from "@/services/text/loadTextTasks";

function storeFailure(
  database: Database,
  itemId: string,
  state: FailureState,
  getRetryAt: (previousFailureCount: number) => number | null = () => null,
): Promise<ExtractionState> {
  return database.transaction(async (transaction) => {
    await saveExtractionFailure(transaction, itemId, state);
    const retryAt = getRetryAt(await getPageFailureCount(transaction, itemId));
    await savePageFailure(transaction, itemId, retryAt);
    return state;
  });
}

export async function storePage(
  database: Database,
  item: Item,
  page: Page,
): Promise<ExtractionState> {
  const tasks = await loadTextTasks();
  const content = await tasks.extractPageContent(item, page);
  if (typeof content === "string") return storeFailure(database, item.id, content);
  await saveItem(database, content);
  return "ok";
}

/** Stores the page's article, or else the failure together with the time of a retry. */
export function storeFetchResult(
  database: Database,
  item: Item,
  result: FetchResult,
): Promise<ExtractionState> {
  if (result.status === "ok")
    return storePage(database, item, { url: result.url, html: result.body, isProxied: true });
  if (result.status === "notModified") return storeFailure(database, item.id, "failed");
  return storeFailure(database, item.id, isBlockingError(result) ? "blocked" : "failed", (count) =>
    getPageRetryTime(result, count, Date.now()),
  );
}
