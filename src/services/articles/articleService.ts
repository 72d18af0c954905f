import type { Database } from "@/database/database";
import { getItem, getPendingItems, getRetryableItems } from "@/database/repositories/items";
import type { FetchResource } from "@/domain/fetching";
import type { Page } from "@/domain/items/pageContent";
import type { ExtractionState, Item } from "@/domain/items/types";
import { SECOND } from "@/domain/time";
import { createDeduplicator, waitAtMost } from "@/services/scheduling";

import { storeFetchResult, storePage } from "./storePage";
import { storeVideoPage } from "./storeVideoPage";

const PAGE_BATCH_SIZE = 24;
/** The next batch starts when no page has completed for this long. */
const STALL_TIMEOUT = SECOND / 2;

/** Receives the number of pages that the call has completed. */
type ProgressListener = (completedCount: number) => void;

/** Loads a page with the reader's site login; resolves to null when there is none for `url`. */
type SessionLoader = (url: string) => Promise<Page | null>;

export type ArticleService = ReturnType<typeof createArticleService>;

export function createArticleService(database: Database, fetchResource: FetchResource) {
  const extractions = createDeduplicator<ExtractionState>();
  let loadWithSession: SessionLoader | null = null;
  let suspension: Promise<unknown> = Promise.resolve();

  async function fetchAndExtract(item: Item): Promise<ExtractionState> {
    const { url } = item;
    if (url === null) return item.extractionState;
    if (item.kind === "video") {
      return storeVideoPage(database, item, await fetchResource({ url, kind: "page" }));
    }
    const sessionPage = await loadWithSession?.(url);
    if (sessionPage) return storePage(database, item, sessionPage);
    return storeFetchResult(database, item, await fetchResource({ url, kind: "page" }));
  }

  /** Fetches and extracts the item's page now. Rejects when the server is unreachable. */
  function extractItem(item: Item): Promise<ExtractionState> {
    return extractions.runOnce(item.id, () => fetchAndExtract(item));
  }

  /** Extracts the items of `getItems` in batches; a slow page does not delay the next batch. */
  async function extractItems(
    getItems: (database: Database, limit: number) => Promise<Item[]>,
    onProgress?: ProgressListener,
  ): Promise<void> {
    const startedIds = new Set<string>();
    const runningTasks = new Set<Promise<void>>();
    const errors: unknown[] = [];

    function startTask(item: Item): void {
      const task: Promise<void> = extractItem(item)
        .then(
          () => onProgress?.(startedIds.size - runningTasks.size + 1),
          (error: unknown) => void errors.push(error),
        )
        .finally(() => runningTasks.delete(task));
      startedIds.add(item.id);
      runningTasks.add(task);
    }

    while (errors.length === 0) {
      await suspension;
      const items = await getItems(database, PAGE_BATCH_SIZE + runningTasks.size);
      const batch = items.filter(({ id }) => !startedIds.has(id)).slice(0, PAGE_BATCH_SIZE);
      if (batch.length === 0) break;
      onProgress?.(startedIds.size - runningTasks.size);
      batch.forEach(startTask);
      // Downloads must not outrun extraction, or their bodies would pile up in memory.
      while (runningTasks.size > PAGE_BATCH_SIZE / 2) {
        const runningCount = runningTasks.size;
        await waitAtMost(Promise.race(runningTasks), STALL_TIMEOUT);
        if (runningTasks.size === runningCount) break;
      }
    }
    await Promise.all(runningTasks);
    if (errors.length > 0) throw errors[0];
  }

  return {
    extractItem,

    /** Extracts every pending item, those in editions first. */
    extractPendingItems: (onProgress?: ProgressListener) =>
      extractItems(getPendingItems, onProgress),

    /** Starts no further batch until `task` has settled, which leaves it the processor. */
    suspendDuring(task: Promise<unknown>): void {
      suspension = Promise.allSettled([suspension, task]);
    },

    /** Requests the pages again whose transient failure has passed its backoff. */
    retryFailedItems: () => extractItems(getRetryableItems),

    /** Extracts a page that the built-in browser has loaded. */
    async storePage(itemId: string, html: string, url: string): Promise<ExtractionState> {
      const item = await getItem(database, itemId);
      return item ? storePage(database, item, { html, url }) : "failed";
    },

    setSessionLoader(loader: SessionLoader | null): void {
      loadWithSession = loader;
    },
  };
}
