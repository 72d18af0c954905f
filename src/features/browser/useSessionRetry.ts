import { useQuery } from "@tanstack/react-query";

import { getSiteSession } from "@/database/repositories/siteSessions";
import type { Item } from "@/domain/items/types";
import { getNewsroomKey } from "@/domain/urls";
import { useServices } from "@/services/ServicesContext";

/** Loads a blocked `item` again if its site has a login. Returns true while that is in progress. */
export function useSessionRetry(item: Item): boolean {
  const { database, articles } = useServices();
  return useQuery({
    queryKey: ["sessionRetry", item.id],
    enabled: item.extractionState === "blocked",
    queryFn: async () => {
      const session = await getSiteSession(database, getNewsroomKey(item.url ?? ""));
      return session && articles.extractItem(item);
    },
    gcTime: 0,
    staleTime: Infinity,
    retry: false,
  }).isLoading;
}
