import type { Query, QueryClient } from "@tanstack/react-query";

import type { ChangeTopic, Database } from "@/database/database";
import { sleep } from "@/services/scheduling";

const MIN_INTERVAL_MILLISECONDS = 150;

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: { topics?: ChangeTopic[]; isPersisted?: boolean };
  }
}

/**
 * Refetches each query whose topics changed: at once, then at intervals while changes continue.
 * A slow query delays no other, and has a longer interval.
 */
export function invalidateOnChange(database: Database, queryClient: QueryClient): () => void {
  const changedQueries = new Set<Query>();
  const refetchingQueries = new Set<Query>();

  async function refetchWhileChanged(query: Query): Promise<void> {
    refetchingQueries.add(query);
    while (changedQueries.has(query)) {
      // A first read in flight may predate the change, and invalidation would not restart it.
      if (query.state.fetchStatus === "fetching") await query.promise?.catch(() => undefined);
      changedQueries.delete(query);
      const startTime = performance.now();
      await queryClient.invalidateQueries({ predicate: (candidate) => candidate === query });
      await sleep(Math.max(MIN_INTERVAL_MILLISECONDS, performance.now() - startTime));
    }
    refetchingQueries.delete(query);
  }

  return database.subscribe((topics) => {
    for (const query of queryClient.getQueryCache().getAll()) {
      if (!query.meta?.topics?.some((topic) => topics.includes(topic))) continue;
      // `invalidateQueries` scans the whole cache, which holds many articles that were read ahead.
      if (!query.isActive() && query.state.fetchStatus === "idle") {
        query.invalidate();
        continue;
      }
      changedQueries.add(query);
      if (!refetchingQueries.has(query)) void refetchWhileChanged(query);
    }
  });
}
