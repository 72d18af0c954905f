import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";

import { getItemHighlights, type Highlight } from "@/database/repositories/highlights";
import { getItemBlocks, getStoryMembers, ITEM_TOPICS } from "@/database/repositories/items";
import { getReadingPosition, saveReadingPosition } from "@/database/repositories/readingPositions";
import { resolveItem } from "@/database/repositories/storyContext";
import type { Block } from "@/domain/content/blocks";
import { selectVersions } from "@/domain/editions/stories";
import type { Item } from "@/domain/items/types";
import {
  createQueryOptions,
  useDatabaseQuery,
  type DatabaseQuery,
} from "@/services/query/useDatabaseQuery";
import { useServices } from "@/services/ServicesContext";

export interface Article {
  item: Item;
  blocks: Block[];
  /** One item per newsroom, starting with `item`. */
  versions: Item[];
}

function createArticleQuery(itemId: string): DatabaseQuery<Article | null> {
  return {
    queryKey: ["article", itemId],
    topics: [...ITEM_TOPICS, "highlight", "libraryEntry"],
    read: async (database) => {
      const [item, members] = await Promise.all([
        resolveItem(database, itemId),
        getStoryMembers(database, [itemId]),
      ]);
      if (!item) return null;
      const blocks = await getItemBlocks(database, itemId);
      return { item, blocks, versions: selectVersions(item, members) };
    },
  };
}

function createHighlightsQuery(itemId: string): DatabaseQuery<Highlight[]> {
  return {
    queryKey: ["itemHighlights", itemId],
    topics: ["highlight"],
    read: (database) => getItemHighlights(database, itemId),
  };
}

function createPositionQuery(itemId: string): DatabaseQuery<number> {
  return {
    queryKey: ["readingPosition", itemId],
    topics: [],
    read: (database) => getReadingPosition(database, itemId),
  };
}

export function useArticle(itemId: string) {
  return useDatabaseQuery(createArticleQuery(itemId));
}

export function useItemHighlights(itemId: string) {
  return useDatabaseQuery(createHighlightsQuery(itemId));
}

/** `savePosition` keeps the cached position current, without rendering the caller again. */
export function useReadingPosition(itemId: string) {
  const { database } = useServices();
  const queryClient = useQueryClient();
  const options = createQueryOptions(database, createPositionQuery(itemId));
  const { data, isPending } = useQuery({ ...options, notifyOnChangeProps: ["isPending"] });

  function savePosition(textOffset: number): Promise<void> {
    queryClient.setQueryData(options.queryKey, textOffset);
    return saveReadingPosition(database, itemId, textOffset);
  }

  return { textOffset: data ?? 0, isPending, savePosition };
}

/** Returns a function that reads an article ahead, so that it opens without a skeleton. */
export function useArticlePrefetch(): (item: Item) => void {
  const { database } = useServices();
  const queryClient = useQueryClient();
  return useCallback(
    ({ id, extractionState }) => {
      // An outdated copy without its text would request the page again.
      if (extractionState !== "ok") return;
      const queries: DatabaseQuery<unknown>[] = [
        createArticleQuery(id),
        createHighlightsQuery(id),
        createPositionQuery(id),
      ];
      for (const query of queries) {
        void queryClient.prefetchQuery(createQueryOptions(database, query));
      }
    },
    [database, queryClient],
  );
}
