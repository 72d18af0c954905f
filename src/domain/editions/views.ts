import { getReadingMinutes } from "@/domain/content/textMetrics";
import type { Item } from "@/domain/items/types";

import type { StoryCard } from "./types";

const MAX_QUICK_READ_MINUTES = 3;
const MIN_WIDE_COVERAGE_COUNT = 3;

export const PAPER_VIEWS = ["all", "quickReads", "coveredEverywhere", "nowhereElse"] as const;
export type PaperView = (typeof PAPER_VIEWS)[number];

/** Returns null when the length is unknown: for a video, or without the full text. */
export function getItemMinutes(item: Item): number | null {
  const hasKnownLength = item.extractionState === "ok" && item.kind !== "video";
  return hasKnownLength ? getReadingMinutes(item.wordCount) : null;
}

export function isInView(card: StoryCard, view: PaperView): boolean {
  switch (view) {
    case "all":
      return true;
    case "quickReads":
      return (getItemMinutes(card.lead) ?? Infinity) <= MAX_QUICK_READ_MINUTES;
    case "coveredEverywhere":
      return card.versions.length >= MIN_WIDE_COVERAGE_COUNT;
    case "nowhereElse":
      return card.versions.length === 1;
  }
}

export function getEditionTotals(cards: StoryCard[]) {
  const unreadCards = cards.filter((card) => !card.isRead);
  const newsroomKeys = cards.flatMap((card) => card.versions.map((item) => item.newsroomKey));
  return {
    readCount: cards.length - unreadCards.length,
    remainingMinutes: unreadCards.reduce((sum, card) => sum + (getItemMinutes(card.lead) ?? 0), 0),
    newsroomCount: new Set(newsroomKeys).size,
    repeatCount: cards.reduce((sum, card) => sum + card.repeatCount, 0),
  };
}
