import type { Database } from "@/database/database";
import type { Edition } from "@/domain/editions/types";

import { selectEditions } from "./editions";

/** The first and last day with a non-empty edition, as "yyyy-MM-dd". */
export interface ArchiveRange {
  firstDate: string;
  lastDate: string;
}

export async function getArchiveRange(database: Database): Promise<ArchiveRange | null> {
  const [row] = await database.select<ArchiveRange | { firstDate: null }>(
    `SELECT (SELECT date FROM editions WHERE story_count > 0 ORDER BY date LIMIT 1) AS firstDate,
            (SELECT date FROM editions WHERE story_count > 0 ORDER BY date DESC LIMIT 1) AS lastDate`,
  );
  return row && row.firstDate !== null ? row : null;
}

/** Returns the non-empty editions of `month` ("yyyy-MM"), the most recently built first. */
export function getMonthEditions(database: Database, month: string): Promise<Edition[]> {
  return selectEditions(
    database,
    "WHERE date BETWEEN ? AND ? AND story_count > 0 ORDER BY date DESC, id DESC",
    [`${month}-01`, `${month}-31`],
  );
}
