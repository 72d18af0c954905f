import { mergeSimilarClusters, MIN_PAIR_SIMILARITY } from "./averageLink";
import { canMerge, createClusterSet, type Cluster } from "./clusters";
import { areCopies, findCopyLinks, hasUnrelatedExcerpt } from "./copyDetection";
import { attachSecondaryReports } from "./secondaryReports";
import { areTranslations } from "./similarity";
import { visitSimilarPairs } from "./similarPairs";
import type { GroupingItem, YieldControl } from "./types";

export interface StoryGroup {
  /** The stored story that `newItems` join, or null when they form a new story. */
  storyId: string | null;
  newItems: { id: string; isDuplicate: boolean }[];
}

/** A much longer text is a fuller report, even when it contains the original. */
const MAX_DUPLICATE_LENGTH_RATIO = 2.5;

function isDuplicateOf(item: GroupingItem, original: GroupingItem): boolean {
  const isFullerReport =
    original.hasFullText &&
    item.sketch.shingleCount > original.sketch.shingleCount * MAX_DUPLICATE_LENGTH_RATIO;
  return !isFullerReport && (areTranslations(item, original) || areCopies(item, original));
}

/** Orders members so that each can only be a duplicate of one before it. */
function compareOriginality(left: GroupingItem, right: GroupingItem): number {
  const getRank = (item: GroupingItem) => Number(item.storyId === null || item.isDuplicate);
  return getRank(left) - getRank(right) || left.publishedAt - right.publishedAt;
}

async function createStoryGroup(cluster: Cluster, yieldControl: YieldControl): Promise<StoryGroup> {
  const members = [...cluster.members].sort(compareOriginality);
  const newItems: StoryGroup["newItems"] = [];
  for (const [index, item] of members.entries()) {
    if (item.storyId !== null) continue;
    const isDuplicate = members.slice(0, index).some((earlier) => isDuplicateOf(item, earlier));
    newItems.push({ id: item.id, isDuplicate });
    await yieldControl();
  }
  return { storyId: cluster.storyId, newItems };
}

/** Returns the ids of the stored stories that have a member similar to a new item. */
export async function findAffectedStoryIds(
  items: GroupingItem[],
  yieldControl: YieldControl,
): Promise<Set<string>> {
  const storyIds = new Set<string>();
  function addStoryId({ storyId }: GroupingItem): void {
    if (storyId !== null) storyIds.add(storyId);
  }
  if (items.some((item) => item.storyId !== null)) {
    await visitSimilarPairs(items, MIN_PAIR_SIMILARITY, addStoryId, yieldControl);
  }
  return storyIds;
}

/**
 * Finds a story for each of `items` whose `storyId` is null: first by shingles, then by the
 * average similarity of embeddings, then by the profiles of large stories. The other items keep their stories.
 */
export async function groupItems(
  items: GroupingItem[],
  yieldControl: YieldControl,
): Promise<StoryGroup[]> {
  const newItems = items.filter((item) => item.storyId === null);
  const groupedItems = items.filter((item) => item.storyId !== null);
  const clusters = createClusterSet(items);

  for (const link of await findCopyLinks(newItems, groupedItems, yieldControl)) {
    await yieldControl();
    const [longer, shorter] = [clusters.getCluster(link.longer), clusters.getCluster(link.shorter)];
    if (!canMerge(longer, shorter)) continue;
    if (link.isExcerpt && hasUnrelatedExcerpt(link, longer.members)) continue;
    clusters.mergeClusters(longer, shorter, Math.max(longer.reportCount, shorter.reportCount));
  }
  await mergeSimilarClusters(items, clusters, yieldControl);
  await attachSecondaryReports(items, clusters, yieldControl);

  const groups: StoryGroup[] = [];
  for (const cluster of new Set(newItems.map(clusters.getCluster))) {
    groups.push(await createStoryGroup(cluster, yieldControl));
  }
  return groups;
}
