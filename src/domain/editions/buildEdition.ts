import { isSameDay } from "date-fns/isSameDay";

import type { YieldControl } from "@/domain/grouping/types";
import type { Item } from "@/domain/items/types";
import type { RecordData } from "@/domain/records/schemas";
import { createPhraseMatcher } from "@/domain/text/foldText";
import { HOUR } from "@/domain/time";

import { createStoryCard, groupByStory, selectLead, selectUnreadMembers } from "./stories";
import type { Edition, StoryCard } from "./types";

export const MAX_STORY_COUNT = 60;
export const CARRY_WINDOW = 48 * HOUR;

/** An item from one of the paper's sources that matches the paper's keywords. */
export interface Candidate {
  sourceId: string;
  /** True when the item arrived after the paper's current edition was built. */
  isNew: boolean;
  /** When the source was assigned to the paper. */
  assignedAt: number;
}

export type Appearance = Pick<Edition, "builtAt" | "finishedAt">;

export interface EditionInput {
  /** By item id. */
  candidates: Map<string, Candidate>;
  /** Every member of the candidates' stories. */
  members: Item[];
  /** By story id: the last edition of this paper that showed the story. */
  appearances: Map<string, Appearance>;
  /** The last edition of this paper that was finished on another device. */
  remoteProgress: RecordData<"paperProgress"> | null;
  mutedPhrases: string[];
  language: string;
  now: number;
}

interface DraftStory extends StoryCard {
  sourceIds: string[];
  publishedAt: number;
  hasNewItem: boolean;
}

export interface EditionDraft {
  stories: DraftStory[];
  overflowCount: number;
  mutedCount: number;
}

function isEligible(item: Item, { isNew, assignedAt }: Candidate, input: EditionInput): boolean {
  const { appearances, remoteProgress, now } = input;
  if (item.kind === "newsletter") return true;
  const isRecent = now - item.firstSeenAt <= CARRY_WINDOW;
  // Another device has no record of arrival times here, so the publication time stands in.
  const isSkippedRemotely =
    remoteProgress !== null &&
    remoteProgress.builtAt <= now &&
    Math.max(item.publishedAt, assignedAt) <= remoteProgress.builtAt &&
    !isSameDay(remoteProgress.builtAt, now);
  if (isSkippedRemotely) return false;

  const appearance = appearances.get(item.storyId);
  if (!appearance) return isNew || isRecent;
  if (isSameDay(appearance.builtAt, now)) return true;
  if (appearance.finishedAt === null) return isRecent;
  return isRecent && !item.isDuplicate && item.firstSeenAt > appearance.finishedAt;
}

function createDraftStory(members: Item[], input: EditionInput): DraftStory | null {
  const { items, isUpdate } = selectUnreadMembers(members);
  const candidates = items.flatMap((item) => {
    const candidate = input.candidates.get(item.id);
    return candidate && isEligible(item, candidate, input) ? [candidate] : [];
  });
  if (candidates.length === 0) return null;
  return {
    ...createStoryCard(selectLead(items, input.language), members, isUpdate),
    sourceIds: candidates.map((candidate) => candidate.sourceId),
    publishedAt: Math.max(...items.map((item) => item.publishedAt)),
    hasNewItem: candidates.some((candidate) => candidate.isNew),
  };
}

/** Keeps newsletters first, then each source's newest story, then the rest in rank order. */
function applyCap(rankedStories: DraftStory[]): DraftStory[] {
  const newestBySource = new Map<string, DraftStory>();
  for (const story of rankedStories) {
    for (const sourceId of story.sourceIds) {
      const newestTime = newestBySource.get(sourceId)?.publishedAt ?? -Infinity;
      if (story.publishedAt > newestTime) newestBySource.set(sourceId, story);
    }
  }
  const newestStories = new Set(newestBySource.values());
  const storiesByPriority = new Set([
    ...rankedStories.filter((story) => story.lead.kind === "newsletter"),
    ...rankedStories.filter((story) => newestStories.has(story)),
    ...rankedStories,
  ]);
  const keptStories = new Set([...storiesByPriority].slice(0, MAX_STORY_COUNT));
  return rankedStories.filter((story) => keptStories.has(story));
}

function compareRank(left: DraftStory, right: DraftStory): number {
  return right.versions.length - left.versions.length || right.publishedAt - left.publishedAt;
}

export async function buildEdition(
  input: EditionInput,
  yieldControl: YieldControl,
): Promise<EditionDraft> {
  const containsMutedPhrase = createPhraseMatcher(input.mutedPhrases);
  const isMuted = ({ lead }: DraftStory) =>
    containsMutedPhrase(lead.title) || containsMutedPhrase(lead.summary);
  const eligibleStories: DraftStory[] = [];
  let mutedCount = 0;
  for (const members of groupByStory(input.members).values()) {
    await yieldControl();
    const story = createDraftStory(members, input);
    if (story === null) continue;
    if (isMuted(story)) mutedCount++;
    else eligibleStories.push(story);
  }
  const stories = applyCap(eligibleStories.sort(compareRank));
  return { stories, overflowCount: eligibleStories.length - stories.length, mutedCount };
}
