import createLimiter from "p-limit";

import { ensureItem } from "@/database/repositories/referencedItems";
import {
  completePrefetchTask,
  getBodyImageUrls,
  getMissingReferences,
  getPrefetchTasks,
  type PrefetchTask,
} from "@/database/repositories/prefetchTasks";
import { ApiError } from "@/services/api/errors";
import type { Services } from "@/services/createServices";
import { createYielder } from "@/services/scheduling";

const MAX_CONCURRENT_DOWNLOADS = 2;
/** A whole edition, so that every card has its image before any article has its figures. */
const TASK_BATCH_SIZE = 60;

/** True when the fault lies with the image or its address, so that other images may still load. */
function isImageRefusal(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 400 || error.status === 422);
}

/** Creates the items of entries and highlights from other devices. Resolves to their number. */
export async function createMissingItems({ database }: Pick<Services, "database">) {
  const references = await getMissingReferences(database);
  const yieldIfDue = createYielder();
  for (const reference of references) {
    await ensureItem(database, reference);
    await yieldIfDue();
  }
  return references.length;
}

/**
 * Returns a function that stores the images of current and kept items while `canContinue` holds.
 * It rejects when the server is unreachable or storage is full; the next call resumes.
 */
export function createImagePrefetcher(
  { database, images }: Pick<Services, "database" | "images">,
  canContinue: () => boolean,
): () => Promise<void> {
  const runLimited = createLimiter(MAX_CONCURRENT_DOWNLOADS);
  /** Items with an image that its host refused. They are tried again after the next launch. */
  const failedItemIds = new Set<string>();
  const canDownload = () => canContinue() && images.canDownloadImages();

  async function storeBatch(tasks: PrefetchTask[]): Promise<void> {
    const errors: unknown[] = [];
    const isStopped = () => errors.length > 0 || !canDownload();

    /** Resolves to true when every image is stored. */
    async function storeImages(itemId: string, urls: string[]): Promise<boolean> {
      let isComplete = true;
      for (const url of urls) {
        if (isStopped()) return false;
        await images.storeImage(url).catch((error: unknown) => {
          isComplete = false;
          if (isImageRefusal(error)) failedItemIds.add(itemId);
          else errors.push(error);
        });
      }
      return isComplete;
    }

    const leadResults = await runLimited.map(tasks, ({ itemId, imageUrl }) =>
      storeImages(itemId, imageUrl === null ? [] : [imageUrl]),
    );
    await runLimited.map(tasks, async (task, index) => {
      const urls = await getBodyImageUrls(database, task.itemId);
      const figureUrls = urls.filter((url) => url !== task.imageUrl);
      const hasFigures = await storeImages(task.itemId, figureUrls);
      if (hasFigures && leadResults[index]) await completePrefetchTask(database, task);
    });
    if (errors.length > 0) throw errors[0];
  }

  return async () => {
    while (canDownload()) {
      const tasks = await getPrefetchTasks(database, [...failedItemIds], TASK_BATCH_SIZE);
      if (tasks.length === 0) return;
      await storeBatch(tasks);
    }
  };
}
