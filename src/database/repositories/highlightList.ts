import type { SqlValue } from "@/database/adapter/connection";
import type { Database } from "@/database/database";

import type { Highlight } from "./highlights";
import { parseRecordRow, type RecordRow } from "./records";

export interface HighlightPage {
  highlights: Highlight[];
  hasMore: boolean;
}

/**
 * Selects at most `limit` live highlights, newest first, with the stored item's title where there
 * is one. `condition` is an SQL expression on the table `records`.
 */
export async function selectHighlightPage(
  database: Database,
  condition: string,
  parameters: SqlValue[],
  limit: number,
): Promise<HighlightPage> {
  const rows = await database.select<RecordRow & { title: string | null }>(
    `SELECT id, data, (SELECT title FROM items WHERE items.id = data ->> 'itemId') AS title
     FROM records INDEXED BY highlights_by_time
     WHERE kind = 'highlight' AND data IS NOT NULL AND ${condition}
     ORDER BY data ->> 'createdAt' DESC LIMIT ?`,
    [...parameters, limit + 1],
  );
  const highlights = rows.slice(0, limit).map((row) => {
    const highlight = parseRecordRow<"highlight">(row);
    return { ...highlight, title: row.title ?? highlight.title };
  });
  return { highlights, hasMore: rows.length > limit };
}

export function getHighlightPage(database: Database, limit: number): Promise<HighlightPage> {
  return selectHighlightPage(database, "true", [], limit);
}

export async function getAllHighlights(database: Database): Promise<Highlight[]> {
  return (await getHighlightPage(database, Number.MAX_SAFE_INTEGER - 1)).highlights;
}
