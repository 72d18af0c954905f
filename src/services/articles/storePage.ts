import type { Database } from "@/database/database";
import { saveExtractionFailure, saveItem } from "@/database/repositories/items";
import { getPageFailureCount, savePageFailure } from "@/database/repositories/pageRetries";
import { extractArticleInSteps } from "@/domain/extraction/extractArticle";
import type { FetchResult } from "@/domain/fetching";
import { applyExtraction, type ItemContent } from "@/domain/items/itemContent";
import { getPageRetryTime, isBlockingError, isLossOfText } from "@/domain/items/pageFailures";
import type { ExtractionState, Item } from "@/domain/items/types";
import type { Steps } from "@/domain/steps";
import { runInSlices } from "@/services/runInSlices";

export interface Page {
  html: string;
  url: string;
  /** True when the server fetched the page, and absent when the reader's browser loaded it. */
  isProxied?: true;
}

type FailureState = "failed" | "blocked";

function* extractContent(
  item: Item,
  { html, url, isProxied }: Page,
): Steps<ItemContent | FailureState> {
  try {
    const page = yield* extractArticleInSteps(html, url);
    if (page.state !== "ok") return page.state;
    yield;
    const content = applyExtraction(item, page);
    // The page that the reader's browser shows replaces a feed's excerpt of any length.
    const isStoredTextProtected = isProxied || item.extractionState === "ok";
    return isStoredTextProtected && isLossOfText(item, content) ? "failed" : content;
  } catch {
    // An item that stayed pending would stop every later run at the same page.
    return "failed";
  }
}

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
  const content = await runInSlices(extractContent(item, page));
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
