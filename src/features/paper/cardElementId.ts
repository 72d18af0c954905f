import type { StoryCard } from "@/domain/editions/types";

export function getCardElementId(card: StoryCard): string {
  return `story-${card.lead.id}`;
}

export const FINAL_CARD_ELEMENT_ID = "final-card";
