import type { Database } from "@/database/database";
import { getPlainText, type Block } from "@/domain/content/blocks";
import type { GroupingItem } from "@/domain/grouping/types";
import type { ExtractionState, ItemKind } from "@/domain/items/types";

export type Signature = Pick<GroupingItem, "language" | "hasFullText" | "sketch" | "embedding"> & {
  /** Null when the embedding model was unavailable. */
  modelVersion: string | null;
};

export interface ItemText {
  sequence: number;
  kind: ItemKind;
  newsroomKey: string;
  language: string | null;
  extractionState: ExtractionState;
  text: string;
}

export interface TimeRange {
  start: number;
  end: number;
}

interface SignatureRow extends Omit<
  GroupingItem,
  "isDuplicate" | "hasFullText" | "sketch" | "embedding"
> {
  sequence: number;
  isDuplicate: number;
  hasFullText: number;
  shingleCount: number;
  shingleHashes: Uint8Array;
  openingVector: Uint8Array | null;
  bodyVector: Uint8Array | null;
}

const PAGE_SIZE = 200;

function encodeIntegers(values: Uint32Array): Uint8Array {
  return new Uint8Array(values.slice().buffer);
}

/** Copies the bytes, because a driver may return a view that is not aligned to four bytes. */
function decodeIntegers(bytes: Uint8Array | null): Uint32Array {
  return new Uint32Array(new Uint8Array(bytes ?? []).buffer);
}

/** Returns the sequence numbers of flagged items that have no signature row yet. */
export async function getUnhashedSequences(
  database: Database,
  includePending: boolean,
): Promise<number[]> {
  const rows = await database.select<{ sequence: number }>(
    `SELECT sequence FROM items
     WHERE needs_grouping = 1 AND (? OR extraction_state != 'pending')
       AND NOT EXISTS (SELECT 1 FROM item_signatures WHERE item_sequence = sequence)`,
    [Number(includePending)],
  );
  return rows.map((row) => row.sequence);
}

/** Returns the items whose signature is incomplete or from a model other than `modelVersion`. */
export function getUnsignedItems(
  database: Database,
  modelVersion: string | null,
): Promise<{ sequence: number; newsroomKey: string }[]> {
  return database.select(
    `SELECT item_sequence AS sequence, newsroom_key AS newsroomKey FROM item_signatures
     WHERE shingle_hashes IS NULL OR (?1 IS NOT NULL AND model_version IS NOT ?1)`,
    [modelVersion],
  );
}

/** Returns each item's body text, or its summary when it has no body. Headlines are left out. */
export async function getItemTexts(database: Database, sequences: number[]): Promise<ItemText[]> {
  const rows = await database.select<Omit<ItemText, "text"> & { summary: string; blocks: string }>(
    `SELECT sequence, kind, newsroom_key AS newsroomKey, language, summary,
            extraction_state AS extractionState, coalesce(blocks, '[]') AS blocks
     FROM items LEFT JOIN item_bodies ON item_id = id
     WHERE sequence IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(sequences)],
  );
  return rows.map(({ blocks, summary, ...item }) => ({
    ...item,
    text: getPlainText(JSON.parse(blocks) as Block[]) || summary,
  }));
}

/** Creates the signature row, which `saveSignature` completes. */
export function savePassageHashes(
  database: Database,
  sequence: number,
  passageHashes: Uint32Array,
): Promise<void> {
  return database.run(
    `REPLACE INTO item_signatures (item_sequence, newsroom_key, created_at, passage_hashes)
     SELECT sequence, newsroom_key, ?, coalesce(?, x'') FROM items WHERE sequence = ?`,
    [Date.now(), encodeIntegers(passageHashes), sequence],
  );
}

export async function getNewsroomPassageHashes(
  database: Database,
  newsroomKey: string,
): Promise<Uint32Array[]> {
  const rows = await database.select<{ hashes: Uint8Array }>(
    "SELECT passage_hashes AS hashes FROM item_signatures WHERE newsroom_key = ?",
    [newsroomKey],
  );
  return rows.map((row) => decodeIntegers(row.hashes));
}

export function saveSignature(
  database: Database,
  sequence: number,
  { hasFullText, language, sketch, modelVersion, embedding }: Signature,
): Promise<void> {
  // Some drivers bind an empty array as NULL, which would mark the signature as incomplete.
  return database.run(
    `UPDATE item_signatures
     SET has_full_text = ?, language = ?, shingle_count = ?, shingle_hashes = coalesce(?, x''),
         model_version = ?, opening_vector = ?, body_vector = ?
     WHERE item_sequence = ?`,
    [
      Number(hasFullText),
      language,
      sketch.shingleCount,
      encodeIntegers(sketch.hashes),
      modelVersion,
      embedding && encodeIntegers(embedding.opening),
      embedding && encodeIntegers(embedding.body),
      sequence,
    ],
  );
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

function parseSignatureRow(row: SignatureRow): GroupingItem {
  const { id, storyId, kind, newsroomKey, publishedAt, language, openingVector, bodyVector } = row;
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
    embedding: bodyVector && {
      opening: decodeIntegers(openingVector),
      body: decodeIntegers(bodyVector),
    },
  };
}

/**
 * Returns every signed item that the reader has not split off, in order of arrival. Embeddings
 * are read only when they are from `modelVersion` and the item was published in the time range.
 */
export async function getGroupingItems(
  database: Database,
  embeddingFilter: TimeRange & { modelVersion: string | null },
): Promise<GroupingItem[]> {
  const { modelVersion, start, end } = embeddingFilter;
  const items: GroupingItem[] = [];
  let rows: SignatureRow[] = [];
  do {
    rows = await database.select<SignatureRow>(
      `SELECT sequence, id, iif(needs_grouping, NULL, story_id) AS storyId, kind,
              items.newsroom_key AS newsroomKey, published_at AS publishedAt,
              item_signatures.language, has_full_text AS hasFullText,
              is_duplicate AS isDuplicate, shingle_count AS shingleCount,
              shingle_hashes AS shingleHashes,
              iif(model_version = ?1 AND published_at BETWEEN ?2 AND ?3, opening_vector, NULL)
                AS openingVector,
              iif(model_version = ?1 AND published_at BETWEEN ?2 AND ?3, body_vector, NULL)
                AS bodyVector
       FROM item_signatures CROSS JOIN items ON sequence = item_sequence
       WHERE item_sequence > ?4 AND shingle_hashes IS NOT NULL AND NOT EXISTS (
         SELECT 1 FROM records
         WHERE records.kind = 'storySplit' AND records.id = items.id AND data IS NOT NULL)
       ORDER BY item_sequence LIMIT ${PAGE_SIZE}`,
      [modelVersion, start, end, rows.at(-1)?.sequence ?? 0],
    );
    items.push(...rows.map(parseSignatureRow));
  } while (rows.length === PAGE_SIZE);
  return items;
}

export function deleteSignaturesBefore(database: Database, time: number): Promise<void> {
  return database.run("DELETE FROM item_signatures WHERE created_at < ?", [time]);
}
