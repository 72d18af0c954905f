import hashString from "fnv1a";

import { appendToGroup } from "./appendToGroup";

const MAX_TEXT_LENGTH = 9_000;
/** A passage ends at a line break or after a sentence's final punctuation. */
const PASSAGE_PATTERN = /(?:[^.!?。؟।።\n]|[.!?](?!\s))+[.!?。؟।።]*\s*/g;
/** A passage in this many items of one newsroom is boilerplate, however similar the items are. */
const REPEATED_ITEM_COUNT = 3;
/** Two items are revisions when one adds at most this many passages per shared passage. */
const MAX_REVISION_RATIO = 0.25;

function splitPassages(text: string): string[] {
  return text.slice(0, MAX_TEXT_LENGTH).match(PASSAGE_PATTERN) ?? [];
}

function hashPassage(passage: string): number {
  return hashString(passage.trim());
}

/** Returns the distinct hashes of the sentences and lines of `text`. */
export function getPassageHashes(text: string): Uint32Array {
  return Uint32Array.from(new Set(splitPassages(text).map(hashPassage)));
}

function areRevisions(left: Uint32Array, right: Uint32Array): boolean {
  const rightHashes = new Set(right);
  const sharedCount = left.filter((hash) => rightHashes.has(hash)).length;
  return Math.min(left.length, right.length) - sharedCount <= sharedCount * MAX_REVISION_RATIO;
}

/**
 * Returns a function that removes the passages that a newsroom repeats. `newsroomPassages` holds
 * the passage hashes of its recent items, including each item that the function will be given.
 */
export function createBoilerplateFilter(newsroomPassages: Uint32Array[]): (text: string) => string {
  const itemsByPassage = new Map<number, Uint32Array[]>();
  for (const hashes of newsroomPassages) {
    for (const hash of hashes) appendToGroup(itemsByPassage, hash, hashes);
  }

  function isBoilerplate(passage: string): boolean {
    const items = itemsByPassage.get(hashPassage(passage)) ?? [];
    if (items.length >= REPEATED_ITEM_COUNT) return true;
    return items.length === 2 && !areRevisions(items[0]!, items[1]!);
  }

  return (text) =>
    splitPassages(text)
      .filter((passage) => !isBoilerplate(passage))
      .join("");
}
