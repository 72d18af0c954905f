import type { Database } from "@/database/database";
import { deleteCachedImages, getCachedImageKeys } from "@/database/repositories/cachedImages";
import { resetAllPrefetches } from "@/database/repositories/prefetchTasks";
import { createYielder } from "@/services/scheduling";

import type { ImageFiles } from "./imageFiles";

/**
 * Deletes the rows of images whose files are gone, so that the next prefetch downloads them again.
 * An iOS backup restores the database without the files. The restored rows are the oldest ones, so
 * the check ends at the first file that exists.
 */
export async function deleteMissingImageRows(database: Database, files: ImageFiles): Promise<void> {
  const missingKeys: string[] = [];
  const yieldIfDue = createYielder();
  for (const key of await getCachedImageKeys(database)) {
    if ((await files.getUri(key)) !== null) break;
    missingKeys.push(key);
    await yieldIfDue();
  }
  if (missingKeys.length === 0) return;
  await database.transaction(async (transaction) => {
    await deleteCachedImages(transaction, missingKeys);
    await resetAllPrefetches(transaction);
  });
}
