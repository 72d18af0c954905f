import { useEffect, useState } from "react";

import { getAdditions, getEarlierArticles } from "@/services/articles/storyContext";
import { useDatabaseQuery } from "@/services/query/useDatabaseQuery";
import { yieldToEventLoop } from "@/services/scheduling";
import { loadTextTasks } from "@/services/text/loadTextTasks";

import type { Article } from "./articleQueries";

/** Leaves the opening transition and the first paint undisturbed. */
const CONTEXT_DELAY_MS = 350;
const EMPTY_CONTEXT = { summary: [], additions: [], earlierArticles: [] };

/** Computes the summary and the related articles shortly after the article has opened. */
export function useStoryContext({ item, blocks, versions }: Article) {
  const [isDue, setIsDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDue(true), CONTEXT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const { data, isError } = useDatabaseQuery({
    queryKey: ["storyContext", versions.map(({ id, wordCount }) => [id, wordCount])],
    topics: [],
    read: async (database) => {
      const tasks = await loadTextTasks();
      const summary = await tasks.summarizeText(blocks, item.language);
      await yieldToEventLoop();
      const additions = await getAdditions(database, item, blocks, versions);
      const earlierArticles = await getEarlierArticles(database, item, blocks);
      return { summary, additions, earlierArticles };
    },
    isEnabled: isDue && item.extractionState === "ok",
    keepsPreviousData: true,
  });
  // An undefined context would leave an empty summary panel in the header.
  return data ?? (isError ? EMPTY_CONTEXT : undefined);
}

export type StoryContext = ReturnType<typeof useStoryContext>;
