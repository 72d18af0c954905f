import type { Database } from "@/database/database";
import { foldText } from "@/domain/text/foldText";

const HIGHLIGHT_BATCH_SIZE = 100;
const UNINDEXED_HIGHLIGHTS_SQL = `FROM highlight_search_rows
  CROSS JOIN records ON kind = 'highlight' AND id = highlight_id WHERE is_indexed = 0`;

async function hasUnindexedHighlights(database: Database): Promise<boolean> {
  const rows = await database.select(`SELECT 1 ${UNINDEXED_HIGHLIGHTS_SQL} LIMIT 1`);
  return rows.length > 0;
}

function indexHighlightBatch(database: Database): Promise<void> {
  return database.transaction(async (transaction) => {
    const rows = await transaction.select<{ sequence: number; text: string; note: string }>(
      `SELECT sequence, data ->> 'text' AS text, data ->> 'note' AS note
       ${UNINDEXED_HIGHLIGHTS_SQL} LIMIT ?`,
      [HIGHLIGHT_BATCH_SIZE],
    );
    const rowsJson = JSON.stringify(
      rows.map(({ sequence, text, note }) => [sequence, foldText(text), foldText(note)]),
    );
    await transaction.run(
      `INSERT INTO highlight_search (rowid, text, note)
       SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)`,
      [rowsJson],
    );
    await transaction.run(
      `UPDATE highlight_search_rows SET is_indexed = 1
       WHERE sequence IN (SELECT value ->> 0 FROM json_each(?))`,
      [rowsJson],
    );
  });
}

/** Indexes the highlights that triggers have queued since the last call. */
export async function updateHighlightIndex(database: Database): Promise<void> {
  while (await hasUnindexedHighlights(database)) await indexHighlightBatch(database);
}
