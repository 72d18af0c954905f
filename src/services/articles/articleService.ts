import type { Database } from "@/database/database";
import {
  getItem,
  getPendingItems,
  saveExtractionFailure,
  saveItem,
} from "@/database/repositories/items";
import { extractArticle } from "@/domain/extraction/extractArticle";
import type { FetchResource } from "@/domain/fetching";
import { applyExtraction } from "@/domain/items/itemContent";
import type { ExtractionState, Item } from "@/domain/items/types";
import { SECOND } from "@/domain/time";
import { createDeduplicator, waitAtMost } from "@/services/scheduling";

const PAGE_BATCH_SIZE = 24;
const BATCH_TIMEOUT = SECOND;
/** Statuses with which a site asks for a login, a payment or a real browser. */
const BLOCKING_STATUSES = [401, 402, 403];

/** Loads a page with the reader's site login; resolves to null when there is none for `url`. */
export type SessionLoader = (url: string) => Promise<{ html: string; url: string } | null>;

export type ArticleService = ReturnType<typeof createArticleService>;

export function createArticleService(database: Database, fetchResource: FetchResource) {
  const extractions = createDeduplicator<ExtractionState>();
  let loadWithSession: SessionLoader | null = null;

  async function storeExtraction(item: Item, html: string, url: string): Promise<ExtractionState> {
    const page = extractArticle(html, url);
    if (page.state === "ok") await saveItem(database, applyExtraction(item, page));
    else await saveExtractionFailure(database, item.id, page.state);
    return page.state;
  }

  async function fetchAndExtract(item: Item): Promise<ExtractionState> {
    const sessionPage = item.url === null ? null : await loadWithSession?.(item.url);
    if (sessionPage) return storeExtraction(item, sessionPage.html, sessionPage.url);
    const result = item.url === null ? null : await fetchResource({ url: item.url, kind: "page" });
    if (result?.status === "ok") return storeExtraction(item, result.body, result.url);
    const isBlocked =
      result?.status === "error" && BLOCKING_STATUSES.includes(result.httpStatus ?? 0);
    const state = isBlocked ? "blocked" : "failed";
    await saveExtractionFailure(database, item.id, state);
    return state;
  }

  /** Fetches and extracts the item's page now. Rejects when the server is unreachable. */
  function extractItem(item: Item): Promise<ExtractionState> {
    return extractions.runOnce(item.id, () => fetchAndExtract(item));
  }

  /** Extracts every pending item in batches; a slow page does not delay the next batch. */
  async function extractPendingItems(onProgress?: (completedCount: number) => void): Promise<void> {
    const startedTasks = new Map<string, Promise<void>>();
    const errors: unknown[] = [];
    let completedCount = 0;
    while (errors.length === 0) {
      const runningCount = startedTasks.size - completedCount;
      const pendingItems = await getPendingItems(database, PAGE_BATCH_SIZE + runningCount);
      const batch = pendingItems
        .filter(({ id }) => !startedTasks.has(id))
        .slice(0, PAGE_BATCH_SIZE);
      if (batch.length === 0) break;
      onProgress?.(completedCount);
      for (const item of batch) {
        const task = extractItem(item).then(
          () => {
            completedCount += 1;
            onProgress?.(completedCount);
          },
          (error: unknown) => void errors.push(error),
        );
        startedTasks.set(item.id, task);
      }
      await waitAtMost(Promise.all(batch.map(({ id }) => startedTasks.get(id))), BATCH_TIMEOUT);
    }
    await Promise.all(startedTasks.values());
    if (errors.length > 0) throw errors[0];
  }

  return {
    extractItem,
    extractPendingItems,

    /** Extracts a page that the built-in browser has loaded. */
    async storePage(itemId: string, html: string, url: string): Promise<ExtractionState> {
      const item = await getItem(database, itemId);
      return item ? storeExtraction(item, html, url) : "failed";
    },

    setSessionLoader(loader: SessionLoader | null): void {
      loadWithSession = loader;
    },
  };
}
