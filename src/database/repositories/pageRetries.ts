import type { Database } from "@/database/database";

export async function getPageFailureCount(database: Database, itemId: string): Promise<number> {
  const [row] = await database.select<{ failureCount: number }>(
    "SELECT failure_count AS failureCount FROM page_retries WHERE item_id = ?",
    [itemId],
  );
  return row?.failureCount ?? 0;
}

/** Counts a failed request for the item's page. `retryAt` is null when no retry is to follow. */
export function savePageFailure(
  database: Database,
  itemId: string,
  retryAt: number | null,
): Promise<void> {
  return database.run(
    `INSERT INTO page_retries (item_id, failure_count, retry_at)
     SELECT id, 1, ? FROM items WHERE id = ? AND extraction_state = 'failed'
     ON CONFLICT (item_id) DO UPDATE SET
       failure_count = failure_count + 1, retry_at = excluded.retry_at`,
    [retryAt, itemId],
  );
}
