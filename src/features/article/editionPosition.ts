import type { StoryCard } from "@/domain/editions/types";
import type { Item } from "@/domain/items/types";

export interface EditionPosition {
  index: number;
  storyCount: number;
  previous: Item | null;
  /** Null at the last story, after which comes the final card. */
  next: Item | null;
}

/** Returns the index of the card that shows `item` as its lead or as another version, or -1. */
export function findCardIndex(cards: StoryCard[], item: Item): number {
  const leadIndex = cards.findIndex(({ lead }) => lead.id === item.id);
  return leadIndex >= 0 ? leadIndex : cards.findIndex(({ lead }) => lead.storyId === item.storyId);
}

export function getEditionPosition(cards: StoryCard[], index: number): EditionPosition | null {
  if (!cards[index]) return null;
  return {
    index,
    storyCount: cards.length,
    previous: cards[index - 1]?.lead ?? null,
    next: cards[index + 1]?.lead ?? null,
  };
}
