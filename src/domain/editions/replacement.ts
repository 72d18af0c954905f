import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";

import { createStableId } from "@/domain/hashing";
import type { Paper } from "@/domain/papers/paper";
import { MINUTE } from "@/domain/time";

import type { EditionDraft } from "./buildEdition";
import type { Edition, StoryCard } from "./types";

const FINISHED_EDITION_LIFETIME = 30 * MINUTE;

/** Formats the local calendar day of `time` as yyyy-MM-dd. */
export function getEditionDate(time: number | Date): string {
  return format(time, "yyyy-MM-dd");
}

export function getConfigurationKey({ sourceIds, topicKeywords }: Paper): string {
  return createStableId([...sourceIds].sort().join(), ...topicKeywords);
}

/** True when opening the paper may replace `edition`, provided that there are new stories. */
export function isEditionExpired(edition: Edition, now: number): boolean {
  return (
    edition.storyCount === 0 ||
    // After a change of time zone, the stored date and the local day of builtAt can differ.
    edition.date < getEditionDate(now) ||
    !isSameDay(edition.builtAt, now) ||
    (edition.finishedAt !== null && now - edition.finishedAt > FINISHED_EDITION_LIFETIME)
  );
}

/** Counts stories with new items. A late version of an unread card only adds a pill to it. */
export function countNewStories(draft: EditionDraft, currentCards: StoryCard[]): number {
  const unreadStoryIds = new Set(
    currentCards.filter((card) => !card.isRead).map((card) => card.lead.storyId),
  );
  return draft.stories.filter(
    (story) => story.hasNewItem && !unreadStoryIds.has(story.lead.storyId),
  ).length;
}
