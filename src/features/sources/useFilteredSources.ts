import { useMemo } from "react";

import { getSourceTitle } from "@/domain/sources/title";
import type { Source } from "@/domain/sources/types";
import { foldText } from "@/domain/text/foldText";
import { getDisplayHost } from "@/domain/urls";

/** A shorter list is shown without a search field. */
export const MIN_SEARCHABLE_SOURCE_COUNT = 15;

/** Returns the sources whose title or host contains `query`, ignoring case and accents. */
export function useFilteredSources(sources: Source[], query: string): Source[] {
  const foldedQuery = foldText(query);
  const isSearching = foldedQuery !== "";
  const searchTexts = useMemo(
    () =>
      isSearching
        ? sources.map((source) =>
            foldText(`${getSourceTitle(source)} ${getDisplayHost(source.url)}`),
          )
        : null,
    [sources, isSearching],
  );
  return useMemo(
    () =>
      searchTexts
        ? sources.filter((_, index) => searchTexts[index]?.includes(foldedQuery))
        : sources,
    [sources, searchTexts, foldedQuery],
  );
}
