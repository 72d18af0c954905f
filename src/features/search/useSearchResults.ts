import { useMemo, useState } from "react";

import type { Database } from "@/database/database";
import type { Highlight } from "@/database/repositories/highlights";
import {
  SEARCH_TOPICS,
  searchHighlights,
  searchStories,
  type StoryGroup,
  type StoryResult,
} from "@/database/repositories/search";
import { getSources, SOURCE_TOPICS } from "@/database/repositories/sources";
import { matchesAllTerms, parseSearchQuery, type SearchTerm } from "@/domain/search/searchQuery";
import type { Source } from "@/domain/sources/types";
import { getDisplayHost } from "@/domain/urls";
import { usePagedQuery } from "@/features/library/usePagedQuery";

const INITIAL_RESULT_LIMIT = 5;

type ResultGroup = StoryGroup | "highlights" | "sources";

/** A result with the terms that found it, which may lag behind the field while the reader types. */
export type SearchResult = { key: string; terms: SearchTerm[] } & (
  | { type: "story"; story: StoryResult }
  | { type: "highlight"; highlight: Highlight }
  | { type: "source"; source: Source }
);

async function searchGroup(
  database: Database,
  group: ResultGroup,
  terms: SearchTerm[],
  limit: number,
): Promise<{ results: SearchResult[]; hasMore: boolean }> {
  const identifyResult = (id: string) => ({ key: `${group}:${id}`, terms });
  if (group === "highlights") {
    const { highlights, hasMore } = await searchHighlights(database, terms, limit);
    const results = highlights.map((highlight): SearchResult => ({
      ...identifyResult(highlight.id),
      type: "highlight",
      highlight,
    }));
    return { results, hasMore };
  }
  if (group === "sources") {
    const results = (await getSources(database))
      .filter(({ title, url, siteUrl }) =>
        matchesAllTerms(`${title} ${getDisplayHost(siteUrl ?? url)}`, terms),
      )
      .map((source): SearchResult => ({ ...identifyResult(source.id), type: "source", source }));
    return { results: results.slice(0, limit), hasMore: results.length > limit };
  }
  const { stories, hasMore } = await searchStories(database, group, terms, limit);
  const results = stories.map((story): SearchResult => ({
    ...identifyResult(story.item.id),
    type: "story",
    story,
  }));
  return { results, hasMore };
}

function useGroupQuery(group: ResultGroup, terms: SearchTerm[]) {
  const query = usePagedQuery({
    queryKey: ["search", group, terms],
    topics: group === "sources" ? SOURCE_TOPICS : SEARCH_TOPICS,
    initialLimit: INITIAL_RESULT_LIMIT,
    read: (database, limit) => searchGroup(database, group, terms, limit),
    isEnabled: terms.length > 0,
  });
  return { group, ...query };
}

export type GroupQuery = ReturnType<typeof useGroupQuery>;

/**
 * Returns the query of each group, in the order in which they are shown. A search starts only once
 * the previous one has ended, so that fast typing never queues searches for outdated text.
 */
export function useSearchResults(text: string) {
  const [searchedText, setSearchedText] = useState(text);
  const terms = useMemo(() => parseSearchQuery(searchedText), [searchedText]);
  const groupQueries = [
    useGroupQuery("today", terms),
    useGroupQuery("past", terms),
    useGroupQuery("highlights", terms),
    useGroupQuery("sources", terms),
  ];
  const queries = terms.length > 0 ? groupQueries : [];
  const isSearching = queries.some((query) => query.isLoading);
  if (searchedText !== text && !isSearching) setSearchedText(text);
  return { queries, searchedText, isSearching };
}
