import { appendToGroup } from "./appendToGroup";
import type { GroupingItem } from "./types";

/** A story under construction. A merge replaces two clusters with a new one. */
export interface Cluster {
  /** The stored story that the cluster contains, if any. */
  storyId: string | null;
  members: GroupingItem[];
  /** The number of members that are not copies. */
  reportCount: number;
}

export interface ClusterSet {
  getCluster(item: GroupingItem): Cluster;
  mergeClusters(left: Cluster, right: Cluster, reportCount: number): Cluster;
}

/** Two stored stories never merge, because each may already be a card that the reader has seen. */
export function canMerge(left: Cluster, right: Cluster): boolean {
  return left !== right && (left.storyId === null || right.storyId === null);
}

/** Within one newsroom, only copies share a story. */
export function shareNewsroom(left: Cluster, right: Cluster): boolean {
  const newsroomKeys = new Set(left.members.map((member) => member.newsroomKey));
  return right.members.some((member) => newsroomKeys.has(member.newsroomKey));
}

/** Starts with one cluster per stored story and one per new item. */
export function createClusterSet(items: GroupingItem[]): ClusterSet {
  const clustersByItem = new Map<GroupingItem, Cluster>();
  function addCluster(cluster: Cluster): Cluster {
    for (const member of cluster.members) clustersByItem.set(member, cluster);
    return cluster;
  }

  const membersByStory = new Map<string, GroupingItem[]>();
  for (const item of items) {
    if (item.storyId === null) addCluster({ storyId: null, members: [item], reportCount: 1 });
    else appendToGroup(membersByStory, item.storyId, item);
  }
  for (const [storyId, members] of membersByStory) {
    const reportCount = Math.max(1, members.filter((member) => !member.isDuplicate).length);
    addCluster({ storyId, members, reportCount });
  }

  return {
    getCluster: (item) => clustersByItem.get(item)!,
    mergeClusters: (left, right, reportCount) =>
      addCluster({
        storyId: left.storyId ?? right.storyId,
        members: [...left.members, ...right.members],
        reportCount,
      }),
  };
}
