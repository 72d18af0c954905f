import createLimiter from "p-limit";

import type { Database } from "@/database/database";
import { putRecords } from "@/database/repositories/records";
import {
  deleteSignaturesBefore,
  getGroupingItems,
  getUngroupedTimeRange,
  getUnhashedSequences,
} from "@/database/repositories/signatures";
import {
  applyStorySplits,
  keepExpiredStories,
  saveStoryGroups,
} from "@/database/repositories/storyAssignments";
import { groupItems } from "@/domain/grouping/groupItems";
import { SIMILARITY_WINDOW } from "@/domain/grouping/similarity";
import { DAY } from "@/domain/time";
import { EmbeddingError, type Embedder } from "@/services/embedding/embedder";
import { createYielder } from "@/services/scheduling";

import { hashPassages, signItems } from "./signItems";

/** How long a late copy can still join its original. */
const SIGNATURE_RETENTION = 5 * DAY;

export type EmbedderStatus = "ready" | "unavailable";

export interface StoryGrouper {
  /**
   * Assigns a story to each flagged item. Items that still await extraction are included only
   * with `includePending`. Calls run one at a time.
   */
  groupPendingItems(options?: { includePending?: boolean }): Promise<void>;
  /** Moves the item to a story of its own, for good. */
  splitItem(itemId: string): Promise<void>;
  /** Loads the model if needed. While it is unavailable, only copies are grouped. */
  getEmbedderStatus(): Promise<EmbedderStatus>;
}

interface StoryGrouperDependencies {
  database: Database;
  loadEmbedder: () => Promise<Embedder>;
}

export function createStoryGrouper({
  database,
  loadEmbedder,
}: StoryGrouperDependencies): StoryGrouper {
  const runExclusively = createLimiter(1);
  let embedderPromise: Promise<Embedder | null> | undefined;

  /** A failed load is retried on the next call, since on web it may be a network failure. */
  function getEmbedder(): Promise<Embedder | null> {
    return (embedderPromise ??= loadEmbedder().catch(() => {
      embedderPromise = undefined;
      return null;
    }));
  }

  async function groupFlaggedItems(includePending: boolean): Promise<void> {
    const yieldControl = createYielder();
    await deleteSignaturesBefore(database, Date.now() - SIGNATURE_RETENTION);
    await applyStorySplits(database);
    await keepExpiredStories(database);
    await hashPassages(
      database,
      await getUnhashedSequences(database, includePending),
      yieldControl,
    );
    const range = await getUngroupedTimeRange(database);
    if (range === null) return;

    const embedder = await getEmbedder();
    try {
      await signItems(database, embedder, yieldControl);
    } catch (error) {
      if (!(error instanceof EmbeddingError)) throw error;
      embedderPromise = Promise.resolve(null);
      await signItems(database, null, yieldControl);
    }
    const items = await getGroupingItems(database, {
      modelVersion: embedder?.modelVersion ?? null,
      start: range.start - SIMILARITY_WINDOW,
      end: range.end + SIMILARITY_WINDOW,
    });
    await saveStoryGroups(database, await groupItems(items, yieldControl));
  }

  return {
    groupPendingItems: ({ includePending = false } = {}) =>
      runExclusively(() => groupFlaggedItems(includePending)),
    splitItem: (itemId) =>
      database.transaction(async (transaction) => {
        await putRecords(transaction, "storySplit", [{ id: itemId, splitAt: Date.now() }]);
        await applyStorySplits(transaction);
      }),
    getEmbedderStatus: async () => ((await getEmbedder()) ? "ready" : "unavailable"),
  };
}
