import { appendToGroup } from "./appendToGroup";
import { measureOverlap } from "./shingles";
import type { GroupingItem, YieldControl } from "./types";

const MIN_JACCARD = 0.6;
const MIN_SHINGLE_COUNT = 4;
/** Within one newsroom, a shorter repeated text is a placeholder rather than a copy. */
const MIN_NEWSROOM_SHINGLE_COUNT = 15;
const MIN_CONTAINMENT = 0.65;
const MIN_CONTAINED_SHINGLE_COUNT = 40;
const MIN_CONTAINED_LENGTH_RATIO = 0.15;
/** Candidates share at least two of their smallest hashes. */
const INDEXED_HASH_COUNT = 64;
const MIN_SHARED_HASH_COUNT = 2;
/** Bounds the work per item when a text has many copies or a phrase is very common. */
const MAX_POSTING_COUNT = 24;

export interface CopyLink {
  shorter: GroupingItem;
  longer: GroupingItem;
  jaccard: number;
  /** True when the link rests on containment alone, as with trimmed or re-opened wire copy. */
  isExcerpt: boolean;
}

export function isWrittenReport(item: Pick<GroupingItem, "kind">): boolean {
  return item.kind === "article" || item.kind === "webpage";
}

function getCopyLink(left: GroupingItem, right: GroupingItem): CopyLink | null {
  const [shorter, longer] =
    left.sketch.shingleCount <= right.sketch.shingleCount ? [left, right] : [right, left];
  const { shingleCount } = shorter.sketch;
  if (shingleCount < MIN_SHINGLE_COUNT) return null;
  // A channel often gives all its videos one description.
  const mayBePlaceholder = left.kind === "video" || shingleCount < MIN_NEWSROOM_SHINGLE_COUNT;
  if (left.newsroomKey === right.newsroomKey && mayBePlaceholder) return null;

  const { jaccard, containment } = measureOverlap(left.sketch, right.sketch);
  if (jaccard >= MIN_JACCARD) return { shorter, longer, jaccard, isExcerpt: false };
  const isExcerpt =
    containment >= MIN_CONTAINMENT &&
    shingleCount >= MIN_CONTAINED_SHINGLE_COUNT &&
    shingleCount >= longer.sketch.shingleCount * MIN_CONTAINED_LENGTH_RATIO &&
    isWrittenReport(left) &&
    isWrittenReport(right);
  return isExcerpt ? { shorter, longer, jaccard, isExcerpt } : null;
}

export function areCopies(left: GroupingItem, right: GroupingItem): boolean {
  return getCopyLink(left, right) !== null;
}

/** Returns the copies among pairs with at least one new item, closest copies first. */
export async function findCopyLinks(
  newItems: GroupingItem[],
  groupedItems: GroupingItem[],
  yieldControl: YieldControl,
): Promise<CopyLink[]> {
  const newItemsByHash = new Map<number, GroupingItem[]>();
  const links: CopyLink[] = [];
  for (const item of [...newItems, ...groupedItems]) {
    const sharedCounts = new Map<GroupingItem, number>();
    for (const hash of item.sketch.hashes.subarray(0, INDEXED_HASH_COUNT)) {
      const postings = newItemsByHash.get(hash) ?? [];
      for (const other of postings) sharedCounts.set(other, (sharedCounts.get(other) ?? 0) + 1);
      if (item.storyId === null && postings.length < MAX_POSTING_COUNT) {
        appendToGroup(newItemsByHash, hash, item);
      }
    }
    for (const [other, sharedCount] of sharedCounts) {
      const link = sharedCount >= MIN_SHARED_HASH_COUNT ? getCopyLink(item, other) : null;
      if (link) links.push(link);
    }
    await yieldControl();
  }
  return links.sort((left, right) => right.jaccard - left.jaccard);
}

/** Detects a round-up: joining its unrelated excerpts would put two events in one story. */
export function hasUnrelatedExcerpt(link: CopyLink, longerItemMembers: GroupingItem[]): boolean {
  return longerItemMembers.some((member) => {
    if (member === link.longer) return false;
    const memberLink = getCopyLink(member, link.longer);
    return (
      memberLink?.shorter === member &&
      measureOverlap(member.sketch, link.shorter.sketch).containment < MIN_CONTAINMENT / 2
    );
  });
}
