import { appendToGroup } from "@/domain/grouping/appendToGroup";
import type { Item } from "@/domain/items/types";
import { HOUR } from "@/domain/time";

import type { StoryCard } from "./types";

/** A fresh report counts as a development when it is this much later than the read versions. */
export const MIN_DEVELOPMENT_DELAY = 3 * HOUR;

export function groupByStory(items: Item[]): Map<string, Item[]> {
  const stories = new Map<string, Item[]>();
  for (const item of items) appendToGroup(stories, item.storyId, item);
  return stories;
}

function compareTextLength(first: Item, second: Item): number {
  const hasFullText = (item: Item) => Number(item.extractionState === "ok");
  return hasFullText(second) - hasFullText(first) || second.wordCount - first.wordCount;
}

/** Returns the longest text in `language`, or else the longest. `members` must not be empty. */
export function selectLead(members: Item[], language: string): Item {
  const matchesLanguage = (item: Item) => Number(item.language === language);
  return members.reduce((lead, item) =>
    (matchesLanguage(item) - matchesLanguage(lead) || compareTextLength(lead, item)) > 0
      ? item
      : lead,
  );
}

/** Returns `first`, followed by the longest version of each other newsroom. */
export function selectVersions(first: Item, members: Item[]): Item[] {
  const versions = new Map([[first.newsroomKey, first]]);
  for (const item of [...members].sort(compareTextLength)) {
    if (!versions.has(item.newsroomKey)) versions.set(item.newsroomKey, item);
  }
  return [...versions.values()];
}

/**
 * Returns the members that the reader has yet to see: all members of an unread story, or the
 * developments of a read one. Later copies and translations of a read story are not among them.
 */
export function selectUnreadMembers(members: Item[]): { items: Item[]; isUpdate: boolean } {
  const readMembers = members.filter((item) => item.readAt !== null);
  if (readMembers.length === 0) return { items: members, isUpdate: false };
  const lastReadReportTime = Math.max(...readMembers.map((item) => item.publishedAt));
  const developments = members.filter(
    (item) => !item.isDuplicate && item.publishedAt - lastReadReportTime >= MIN_DEVELOPMENT_DELAY,
  );
  return { items: developments, isUpdate: true };
}

export function createStoryCard(lead: Item, members: Item[], isUpdate: boolean): StoryCard {
  return {
    lead,
    versions: selectVersions(lead, members),
    isUpdate,
    isRead: (isUpdate ? [lead] : members).some((item) => item.readAt !== null),
    repeatCount: members.length - 1,
  };
}
