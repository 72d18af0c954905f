import { countReadLaterEntries } from "@/database/repositories/libraryEntries";
import { getShelves } from "@/database/repositories/shelves";
import type { LibraryKind } from "@/domain/library";
import { useDatabaseQuery } from "@/services/query/useDatabaseQuery";

const EMPTY_COUNTS = { article: 0, webpage: 0, video: 0 };

/** Queries the reader's own shelves, without Saved, Highlights and Read Later. */
export function useShelves() {
  return useDatabaseQuery({ queryKey: ["shelves"], topics: ["shelf"], read: getShelves });
}

export function useReadLaterCounts(): Record<LibraryKind, number> {
  const { data } = useDatabaseQuery({
    queryKey: ["readLaterCounts"],
    topics: ["libraryEntry"],
    read: countReadLaterEntries,
  });
  return data ?? EMPTY_COUNTS;
}
