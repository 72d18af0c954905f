import hashString from "fnv1a";

import { tokenize } from "@/domain/language/tokenize";

import type { ShingleSketch } from "./types";

const SKETCH_SIZE = 160;
const MAX_HASH = 0xffffffff;

export interface ShingleOverlap {
  jaccard: number;
  /** The share of the shorter text's shingles that the longer text has too. */
  containment: number;
}

function combineHashes(left: number, right: number): number {
  const product = Math.imul(left, 0x9e3779b1) ^ right;
  return Math.imul(product ^ (product >>> 15), 0x85ebca6b) >>> 0;
}

/** Returns a bottom-k sketch of the three-word shingles of `text`. */
export function createShingleSketch(text: string): ShingleSketch {
  const wordHashes = tokenize(text).map((token) => hashString(token.text.toLowerCase()));
  const shingles = new Set<number>();
  for (let index = 2; index < wordHashes.length; index++) {
    const pairHash = combineHashes(wordHashes[index - 2]!, wordHashes[index - 1]!);
    shingles.add(combineHashes(pairHash, wordHashes[index]!));
  }
  return {
    hashes: Uint32Array.from(shingles).sort().slice(0, SKETCH_SIZE),
    shingleCount: shingles.size,
  };
}

/** Returns the largest hash up to which `sketch` holds every shingle of its text. */
function getCompleteRangeEnd({ hashes, shingleCount }: ShingleSketch): number {
  return hashes.length < shingleCount ? hashes[hashes.length - 1]! : MAX_HASH;
}

/** Estimates the overlap from the hash range that both sketches cover; exact for short texts. */
export function measureOverlap(left: ShingleSketch, right: ShingleSketch): ShingleOverlap {
  const rangeEnd = Math.min(getCompleteRangeEnd(left), getCompleteRangeEnd(right));
  const leftSample = left.hashes.filter((hash) => hash <= rangeEnd);
  const rightSample = new Set(right.hashes.filter((hash) => hash <= rangeEnd));
  const sharedCount = leftSample.filter((hash) => rightSample.has(hash)).length;
  if (sharedCount === 0) return { jaccard: 0, containment: 0 };
  return {
    jaccard: sharedCount / (leftSample.length + rightSample.size - sharedCount),
    containment: sharedCount / Math.min(leftSample.length, rightSample.size),
  };
}
