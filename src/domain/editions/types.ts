import type { Item } from "@/domain/items/types";

export interface Edition {
  id: number;
  paperId: string;
  /** The local calendar day of `builtAt`, as yyyy-MM-dd. */
  date: string;
  builtAt: number;
  finishedAt: number | null;
  /** Identifies the paper's sources and keywords at the time of the build. */
  configurationKey: string;
  /** Items with a higher sequence number arrived after the build. */
  lastItemSequence: number;
  storyCount: number;
  /** Stories that the cap left out. */
  overflowCount: number;
  mutedCount: number;
}

/** A story as an edition shows it. */
export interface StoryCard {
  lead: Item;
  /** One item per newsroom, starting with the lead. */
  versions: Item[];
  /** True for a development of a story that was read before. */
  isUpdate: boolean;
  isRead: boolean;
  /** The number of items that the card replaces, besides the lead. */
  repeatCount: number;
}

export interface EditionContent extends Edition {
  cards: StoryCard[];
}
