import { appendToGroup } from "./appendToGroup";
import { findCopyLinks, hasUnrelatedExcerpt } from "./copyDetection";
import type { GroupingItem, YieldControl } from "./types";

export interface StoryGroup {
  /** The existing story that `newItems` join, or null when they form a new story. */
  storyId: string | null;
  newItems: { id: string; isDuplicate: boolean }[];
}

export async function groupItems(
  items: GroupingItem[],
  yieldControl: YieldControl,
): Promise<StoryGroup[]> {
  const newItems = items.filter((item) => item.storyId === null);
  const groupedItems = items.filter((item) => item.storyId !== null);
  const stories = new Map<string, GroupingItem[]>();
  for (const item of items) appendToGroup(stories, item.storyId ?? `new:${item.id}`, item);
  const clusters = new Map(
    [...stories.values()].flatMap((members) => members.map((item) => [item, members] as const)),
  );
  const getStoryId = (members: GroupingItem[]) =>
    members.find((item) => item.storyId !== null)?.storyId ?? null;
  for (const link of await findCopyLinks(newItems, groupedItems, yieldControl)) {
    const [left, right] = [clusters.get(link.longer)!, clusters.get(link.shorter)!];
    if (left === right || (getStoryId(left) !== null && getStoryId(right) !== null)) continue;
    if (link.isExcerpt && hasUnrelatedExcerpt(link, left)) continue;
    left.push(...right);
    for (const item of right) clusters.set(item, left);
  }
  return [...new Set(newItems.map((item) => clusters.get(item)!))].map((members) => ({
    storyId: getStoryId(members),
    newItems: members
      .filter((item) => item.storyId === null)
      .map((item, index) => ({
        id: item.id,
        isDuplicate: index > 0 || getStoryId(members) !== null,
      })),
  }));
}
