import hashString from "fnv1a";

/** The model row that has no translations and the largest inverse document frequency. */
export const UNKNOWN_ROW = 0;
const FEATURE_ID_BIT_COUNT = 23;

export interface KeyIndex {
  modelChecksum: number;
  /** Returns the model row of `key`, or `UNKNOWN_ROW`. */
  findRow(key: number): number;
}

export function getStemKey(language: string, stem: string): number {
  return hashString(`${language}:${stem}`);
}

export function getStopWordKey(language: string, word: string): number {
  return hashString(`${language}!${word}`);
}

/** Returns the dimension of `feature` in the embedding space. */
export function getFeatureId(feature: string): number {
  // The trailing characters spread a difference in the last letter over the upper bits.
  return hashString(`${feature}..`) >>> (32 - FEATURE_ID_BIT_COUNT);
}

/**
 * Reads the index without parsing it. The file is an array of little-endian 32-bit integers:
 * the model's checksum, then each row's key in ascending order, so that a key's index is its row.
 */
export function openKeyIndex(bytes: Uint8Array): KeyIndex {
  const keys = new Uint32Array(new Uint8Array(bytes).buffer);
  return {
    modelChecksum: keys[0] ?? 0,
    findRow(key) {
      let [low, high] = [1, keys.length];
      while (low < high) {
        const middle = (low + high) >>> 1;
        if (keys[middle]! < key) low = middle + 1;
        else high = middle;
      }
      return keys[low] === key ? low : UNKNOWN_ROW;
    },
  };
}
