import type { Query, QueryClient } from "@tanstack/react-query";

import type { ChangeTopic, Database } from "@/database/database";
import { sleep } from "@/services/scheduling";

const INVALIDATION_INTERVAL_MILLISECONDS = 150;

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: { topics?: ChangeTopic[]; isPersisted?: boolean };
  }
}

/** Refetches queries whose topics changed: at once, then at intervals while changes continue. */
export function invalidateOnChange(database: Database, queryClient: QueryClient): () => void {
  const pendingTopics = new Set<ChangeTopic>();
  let isFlushing = false;

  async function flushTopics(): Promise<void> {
    isFlushing = true;
    while (pendingTopics.size > 0) {
      const topics = new Set(pendingTopics);
      pendingTopics.clear();
      const predicate = (query: Query) =>
        query.meta?.topics?.some((topic) => topics.has(topic)) ?? false;
      // A first read in flight may predate the change, and invalidation would not restart it.
      const runningQueries = queryClient
        .getQueryCache()
        .findAll({ predicate, fetchStatus: "fetching" });
      await Promise.allSettled(runningQueries.flatMap((query) => query.promise ?? []));
      await queryClient.invalidateQueries({ predicate });
      await sleep(INVALIDATION_INTERVAL_MILLISECONDS);
    }
    isFlushing = false;
  }

  return database.subscribe((topics) => {
    for (const topic of topics) pendingTopics.add(topic);
    if (!isFlushing) void flushTopics();
  });
}
