import type { ItemKind } from "@/domain/items/types";

import type { SparseVector } from "./sparseVector";

export interface TextEmbedding {
  /** The opening words, which are all that an item without full text can be compared by. */
  opening: SparseVector;
  body: SparseVector;
}

export interface ShingleSketch {
  /** The smallest shingle hashes, in ascending order. */
  hashes: Uint32Array;
  /** The number of distinct shingles in the whole text. */
  shingleCount: number;
}

/** The fields that determine the similarity of two items. */
export interface EmbeddedText {
  publishedAt: number;
  language: string | null;
  hasFullText: boolean;
  /** Null for an item that joins only by shingles. */
  embedding: TextEmbedding | null;
}

export interface GroupingItem extends EmbeddedText {
  id: string;
  /** Null for an item that needs a story. */
  storyId: string | null;
  /** Meaningful only for an item that has a story. */
  isDuplicate: boolean;
  kind: ItemKind;
  newsroomKey: string;
  sketch: ShingleSketch;
}

/** Awaited between units of work, so that the caller can hand the thread to the interface. */
export type YieldControl = () => Promise<void>;
