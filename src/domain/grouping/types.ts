/**
 * A sparse vector. Each element packs a feature id (upper 24 bits) and its quantised weight
 * (lower 8 bits). Elements are sorted by feature id.
 */
export type SparseVector = Uint32Array;

export interface TextEmbedding {
  /** The opening words, which are all that an item without full text can be compared by. */
  opening: SparseVector;
  body: SparseVector;
}
