import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";

import type { ChangeTopic, Database } from "@/database/database";
import { useDatabaseQuery } from "@/services/query/useDatabaseQuery";

interface PagedQueryOptions<Page> {
  /** A change of key returns to the first page. */
  queryKey: unknown[];
  topics: ChangeTopic[];
  initialLimit: number;
  read: (database: Database, limit: number) => Promise<Page>;
  isEnabled?: boolean;
}

/**
 * Reads the first rows of a list as one live query. Each `loadMore` triples the limit, which keeps
 * the total work proportional to the number of rows that were reached.
 */
export function usePagedQuery<Page extends { hasMore: boolean }>(options: PagedQueryOptions<Page>) {
  const { queryKey, topics, initialLimit, read, isEnabled = true } = options;
  // A tab stays mounted, and need not follow every change while it is hidden.
  const isFocused = useIsFocused();
  const listKey = JSON.stringify(queryKey);
  const [paging, setPaging] = useState({ listKey, limit: initialLimit });
  const limit = paging.listKey === listKey ? paging.limit : initialLimit;
  const { data, isError, isPlaceholderData, refetch } = useDatabaseQuery({
    queryKey: [...queryKey, limit],
    topics,
    read: (database) => read(database, limit),
    isEnabled: isEnabled && isFocused,
    keepsPreviousData: true,
  });

  function loadMore(): void {
    if (data?.hasMore && !isPlaceholderData) setPaging({ listKey, limit: limit * 3 });
  }

  // While it is loading, `data` may still hold the previous key's or limit's page.
  const isLoading = !isError && (data === undefined || isPlaceholderData);
  return { data, isError, isLoading, refetch, loadMore };
}
