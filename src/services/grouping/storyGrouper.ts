import createLimiter from "p-limit";

import type { Database } from "@/database/database";
import {
  getGroupingItems,
  getUngroupedTimeRange,
  type TimeRange,
} from "@/database/repositories/groupingInput";
import { revertInheritedReads } from "@/database/repositories/readStates";
import { putRecords } from "@/database/repositories/records";
import { deleteSignaturesBefore, getUnhashedSequences } from "@/database/repositories/signatures";
import {
  applyStorySplits,
  getProvisionalItemIds,
  keepExpiredStories,
  saveStoryGroups,
} from "@/database/repositories/storyAssignments";
import { findAffectedStoryIds, groupItems } from "@/domain/grouping/groupItems";
import { SIMILARITY_WINDOW } from "@/domain/grouping/similarity";
import type { GroupingItem, YieldControl } from "@/domain/grouping/types";
import { DAY, SECOND } from "@/domain/time";
import { EmbeddingError, type Embedder } from "@/services/embedding/embedder";
import { createYielder, waitAtMost } from "@/services/scheduling";

import { hashPassages, signItems } from "./signItems";

/** How long a late copy can still join its original. */
const SIGNATURE_RETENTION = 5 * DAY;
/** On web the model is a download, which must not hold back an edition. */
const MODEL_LOAD_TIMEOUT = 20 * SECOND;

type EmbedderStatus = "ready" | "unavailable";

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

function extendByWindow({ start, end }: TimeRange): TimeRange {
  return { start: start - SIMILARITY_WINDOW, end: end + SIMILARITY_WINDOW };
}

/**
 * Clears the story of the provisional items near a new item, so that they are grouped again with
 * it. The result then depends little on how items were divided between refreshes.
 */
async function clearProvisionalStories(
  database: Database,
  items: GroupingItem[],
  range: TimeRange,
  yieldControl: YieldControl,
): Promise<GroupingItem[]> {
  const provisionalIds = await getProvisionalItemIds(database, range);
  const storyIds = await findAffectedStoryIds(
    items.filter((item) => item.storyId === null || provisionalIds.has(item.id)),
    yieldControl,
  );
  return items.map((item) =>
    item.storyId !== null && storyIds.has(item.storyId) && provisionalIds.has(item.id)
      ? { ...item, storyId: null }
      : item,
  );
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

  /** Returns null after `MODEL_LOAD_TIMEOUT`. The load continues, for a later call to use. */
  async function waitForEmbedder(): Promise<Embedder | null> {
    const loading = getEmbedder();
    await waitAtMost(loading, MODEL_LOAD_TIMEOUT);
    // A settled `loading` wins the race, because it comes first.
    return Promise.race([loading, Promise.resolve(null)]);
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

    const embedder = await waitForEmbedder();
    try {
      await signItems(database, embedder, yieldControl);
    } catch (error) {
      if (!(error instanceof EmbeddingError)) throw error;
      embedderPromise = Promise.resolve(null);
      await signItems(database, null, yieldControl);
    }
    // An item that is grouped again needs the embeddings of its own window too.
    const regroupedRange = extendByWindow(range);
    const storedItems = await getGroupingItems(database, {
      modelVersion: embedder?.modelVersion ?? null,
      ...extendByWindow(regroupedRange),
    });
    const items = await clearProvisionalStories(
      database,
      storedItems,
      regroupedRange,
      yieldControl,
    );
    await saveStoryGroups(database, await groupItems(items, yieldControl));
  }

  return {
    groupPendingItems: ({ includePending = false } = {}) =>
      runExclusively(() => groupFlaggedItems(includePending)),
    splitItem: (itemId) =>
      database.transaction(async (transaction) => {
        await revertInheritedReads(transaction, itemId);
        await putRecords(transaction, "storySplit", [{ id: itemId, splitAt: Date.now() }]);
        await applyStorySplits(transaction);
      }),
    getEmbedderStatus: async () => ((await getEmbedder()) ? "ready" : "unavailable"),
  };
}
