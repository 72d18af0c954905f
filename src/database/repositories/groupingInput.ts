import type { SqlValue } from "@/database/adapter/connection";
import type { Database } from "@/database/database";
import type { Report } from "@/domain/editions/followUps";
import type { GroupingItem, TextEmbedding } from "@/domain/grouping/types";

import { decodeIntegers } from "./signatures";
import { IS_READ_SQL } from "./storyConditions";

export interface TimeRange {
  start: number;
  end: number;
}

interface EmbeddingColumns {
  sequence: number;
  hasFullText: number;
  openingVector: Uint8Array | null;
  bodyVector: Uint8Array | null;
}

type ReportRow = Omit<Report, "hasFullText" | "embedding"> & EmbeddingColumns;

interface GroupingItemRow
  extends
    Omit<GroupingItem, "isDuplicate" | "hasFullText" | "sketch" | "embedding">,
    EmbeddingColumns {
  isDuplicate: number;
  shingleCount: number;
  shingleHashes: Uint8Array;
}

const PAGE_SIZE = 200;

/**
 * Selects signed items that the reader has not split off, in order of arrival. Each page of rows
 * is a query of its own, so that decoding does not block the thread.
 */
async function selectSignedItems<Row extends EmbeddingColumns, Value>(
  database: Database,
  query: { columns: string; condition: string; parameters: SqlValue[] },
  parseRow: (row: Row) => Value,
): Promise<Value[]> {
  const values: Value[] = [];
  let rows: Row[] = [];
  do {
    rows = await database.select<Row>(
      `SELECT sequence, id, items.newsroom_key AS newsroomKey, published_at AS publishedAt,
              item_signatures.language, has_full_text AS hasFullText, ${query.columns}
       FROM item_signatures CROSS JOIN items ON sequence = item_sequence
       WHERE ${query.condition} AND item_sequence > ? AND NOT EXISTS (
         SELECT 1 FROM records
         WHERE records.kind = 'storySplit' AND records.id = items.id AND data IS NOT NULL)
       ORDER BY item_sequence LIMIT ${PAGE_SIZE}`,
      [...query.parameters, rows.at(-1)?.sequence ?? 0],
    );
    values.push(...rows.map(parseRow));
  } while (rows.length === PAGE_SIZE);
  return values;
}

function decodeEmbedding({ openingVector, bodyVector }: EmbeddingColumns): TextEmbedding | null {
  return bodyVector && { opening: decodeIntegers(openingVector), body: decodeIntegers(bodyVector) };
}

function parseGroupingItem(row: GroupingItemRow): GroupingItem {
  const { id, storyId, kind, newsroomKey, publishedAt, language } = row;
  return {
    id,
    storyId,
    kind,
    newsroomKey,
    publishedAt,
    language,
    isDuplicate: row.isDuplicate === 1,
    hasFullText: row.hasFullText === 1,
    sketch: { hashes: decodeIntegers(row.shingleHashes), shingleCount: row.shingleCount },
    embedding: decodeEmbedding(row),
  };
}

/** Returns the publication times of the items that await a story, or null when there is none. */
export async function getUngroupedTimeRange(database: Database): Promise<TimeRange | null> {
  const [range] = await database.select<TimeRange>(
    `SELECT min(published_at) AS start, max(published_at) AS "end"
     FROM items JOIN item_signatures ON item_sequence = sequence
     WHERE needs_grouping = 1 HAVING count(*) > 0`,
  );
  return range ?? null;
}

/** Embeddings are read only for items that have `modelVersion` and lie in the time range. */
export function getGroupingItems(
  database: Database,
  { modelVersion, start, end }: TimeRange & { modelVersion: string | null },
): Promise<GroupingItem[]> {
  const isComparable = "model_version = ?1 AND published_at BETWEEN ?2 AND ?3";
  const columns = `iif(needs_grouping, NULL, story_id) AS storyId, kind, is_duplicate AS isDuplicate,
    shingle_count AS shingleCount, shingle_hashes AS shingleHashes,
    iif(${isComparable}, opening_vector, NULL) AS openingVector,
    iif(${isComparable}, body_vector, NULL) AS bodyVector`;
  return selectSignedItems(
    database,
    { columns, condition: "shingle_hashes IS NOT NULL", parameters: [modelVersion, start, end] },
    parseGroupingItem,
  );
}

function parseReport(row: ReportRow): Report {
  return { ...row, hasFullText: row.hasFullText === 1, embedding: decodeEmbedding(row) };
}

function selectReports(database: Database, condition: string, parameters: SqlValue[]) {
  const columns = `story_id AS storyId, title, model_version AS modelVersion,
    opening_vector AS openingVector, body_vector AS bodyVector`;
  return selectSignedItems(
    database,
    { columns, condition: `body_vector IS NOT NULL AND ${condition}`, parameters },
    parseReport,
  );
}

/** Returns those of `itemIds` that have an embedding. */
export function getReports(database: Database, itemIds: string[]): Promise<Report[]> {
  return selectReports(
    database,
    "item_sequence IN (SELECT sequence FROM items WHERE id IN (SELECT value FROM json_each(?)))",
    [JSON.stringify(itemIds)],
  );
}

/** Returns the read items that have an embedding. */
export function getReadReports(database: Database): Promise<Report[]> {
  return selectReports(database, IS_READ_SQL, []);
}

/** Returns the items of the newsroom that have an embedding. */
export function getNewsroomReports(database: Database, newsroomKey: string): Promise<Report[]> {
  return selectReports(database, "item_signatures.newsroom_key = ?", [newsroomKey]);
}
