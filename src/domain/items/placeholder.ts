import type { Item } from "./types";

/** True for an item that was created from its address alone, and has received no text since. */
export function isPlaceholderItem({ kind, wordCount }: Item): boolean {
  return (kind === "webpage" || kind === "video") && wordCount === 0;
}
