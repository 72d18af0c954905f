import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { EDITION_TOPICS, getEdition } from "@/database/repositories/editions";
import { getItemHighlights } from "@/database/repositories/highlights";
import { getItemBlocks, getStoryMembers, ITEM_TOPICS } from "@/database/repositories/items";
import { getReadingPosition } from "@/database/repositories/readingPositions";
import {
  getAdditions,
  getEarlierArticles,
  resolveItem,
} from "@/database/repositories/storyContext";
import type { Block } from "@/domain/content/blocks";
import { selectVersions } from "@/domain/editions/stories";
import type { Item } from "@/domain/items/types";
import { summarizeText } from "@/domain/summaries/summarizeText";
import { useDatabaseQuery } from "@/services/query/useDatabaseQuery";
import { yieldToEventLoop } from "@/services/scheduling";
import { useServices } from "@/services/ServicesContext";

/** Leaves the opening transition and the first paint undisturbed. */
const CONTEXT_DELAY_MS = 350;

export interface Article {
  item: Item;
  blocks: Block[];
  /** One item per newsroom, starting with `item`. */
  versions: Item[];
}

export function useArticle(itemId: string) {
  return useDatabaseQuery({
    queryKey: ["article", itemId],
    topics: [...ITEM_TOPICS, "highlight", "libraryEntry"],
    read: async (database): Promise<Article | null> => {
      const [item, members] = await Promise.all([
        resolveItem(database, itemId),
        getStoryMembers(database, [itemId]),
      ]);
      if (!item) return null;
      const blocks = await getItemBlocks(database, itemId);
      return { item, blocks, versions: selectVersions(item, members) };
    },
  });
}

export function useItemHighlights(itemId: string) {
  return useDatabaseQuery({
    queryKey: ["itemHighlights", itemId],
    topics: ["highlight"],
    read: (database) => getItemHighlights(database, itemId),
  });
}

/** Reads the position once per opening: it is not cached, and later writes do not refresh it. */
export function useInitialPosition(itemId: string) {
  const { database } = useServices();
  return useQuery({
    queryKey: ["readingPosition", itemId],
    queryFn: () => getReadingPosition(database, itemId),
    networkMode: "always",
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  });
}

export function useEdition(editionId: number | undefined) {
  return useDatabaseQuery({
    queryKey: ["edition", editionId],
    topics: EDITION_TOPICS,
    read: (database) => getEdition(database, editionId ?? 0),
    isEnabled: editionId !== undefined,
  }).data;
}

/** Computes the summary and the related articles shortly after the article has opened. */
export function useStoryContext({ item, blocks, versions }: Article) {
  const [isDue, setIsDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDue(true), CONTEXT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return useDatabaseQuery({
    queryKey: ["storyContext", versions.map(({ id, wordCount }) => [id, wordCount])],
    topics: [],
    read: async (database) => {
      const summary = summarizeText(blocks, item.language);
      await yieldToEventLoop();
      const additions = await getAdditions(database, item, blocks, versions);
      const earlierArticles = await getEarlierArticles(database, item, blocks);
      return { summary, additions, earlierArticles };
    },
    isEnabled: isDue && item.extractionState === "ok",
    keepsPreviousData: true,
  }).data;
}

export type StoryContext = ReturnType<typeof useStoryContext>;
