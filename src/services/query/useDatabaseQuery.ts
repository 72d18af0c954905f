import { keepPreviousData, queryOptions, useQuery, type QueryKey } from "@tanstack/react-query";

import type { ChangeTopic, Database } from "@/database/database";
import { useServices } from "@/services/ServicesContext";

export interface DatabaseQuery<Data> {
  queryKey: QueryKey;
  /** The query is read again after a change to any of these. */
  topics: ChangeTopic[];
  /** Reads the device's database only, and resolves to null rather than undefined. */
  read: (database: Database) => Promise<Data>;
  isEnabled?: boolean;
  /** Keeps the previous key's result on screen while the next one loads. */
  keepsPreviousData?: boolean;
  /** Keeps a copy in AsyncStorage for the first paint. */
  isPersisted?: boolean;
}

export function createQueryOptions<Data>(database: Database, query: DatabaseQuery<Data>) {
  const { queryKey, topics, read, isEnabled = true, keepsPreviousData, isPersisted } = query;
  return queryOptions({
    queryKey,
    queryFn: () => read(database),
    meta: { topics, isPersisted },
    enabled: isEnabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    networkMode: "always",
    staleTime: Infinity,
    retry: false,
  });
}

export function useDatabaseQuery<Data>(query: DatabaseQuery<Data>) {
  return useQuery(createQueryOptions(useServices().database, query));
}
