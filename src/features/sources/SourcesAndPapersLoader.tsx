import type { ReactNode } from "react";

import { ErrorState, ListSkeleton, Screen } from "@/components";
import type { Paper } from "@/domain/papers/paper";
import type { Source } from "@/domain/sources/types";
import { usePapers } from "@/features/papers/usePapers";

import { useSources } from "./useSources";

export interface SourcesAndPapers {
  sources: Source[];
  papers: Paper[];
  defaultPaper: Paper;
}

interface SourcesAndPapersLoaderProps {
  title: string;
  /** Returns a whole Screen. */
  children: (data: SourcesAndPapers) => ReactNode;
}

/** Shows a screen's loading and error states until the sources and papers have been read. */
export function SourcesAndPapersLoader({ title, children }: SourcesAndPapersLoaderProps) {
  const sourcesQuery = useSources();
  const papersQuery = usePapers();
  const sources = sourcesQuery.data;
  const papers = papersQuery.data;
  const defaultPaper = papers?.find((paper) => !paper.isThemed);
  if (sources && papers && defaultPaper) return children({ sources, papers, defaultPaper });

  const refetchAll = () => Promise.all([sourcesQuery.refetch(), papersQuery.refetch()]);
  return (
    <Screen title={title} isScrollable>
      {sourcesQuery.isError || papersQuery.isError ? (
        <ErrorState onRetry={refetchAll} />
      ) : (
        <ListSkeleton />
      )}
    </Screen>
  );
}
