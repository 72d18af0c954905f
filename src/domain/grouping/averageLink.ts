import PriorityQueue from "tinyqueue";

import { canMerge, shareNewsroom, type Cluster, type ClusterSet } from "./clusters";
import {
  calibrateSimilarity,
  getRawSimilarity,
  MIN_STORY_COSINE,
  RAW_BOUNDARY,
} from "./similarity";
import { visitSimilarPairs } from "./similarPairs";
import type { GroupingItem, YieldControl } from "./types";

/**
 * A report that covers one side of a widely reported event has a low average with the others, so
 * the average is raised by a power of the ratio of the cluster sizes.
 */
const SIZE_RATIO_EXPONENT = 0.2;
/** Lower, because the first report of a similar event may arrive before the others. */
const STORED_STORY_SIZE_RATIO_EXPONENT = 0.1;
/** Two clusters that both grew large while staying apart are usually similar but distinct events. */
const SMALLER_SIZE_EXPONENT = -0.15;
const MAX_EFFECTIVE_SIZE = 5;
/** No average can reach the boundary unless one pair reaches this raw similarity. */
export const MIN_PAIR_SIMILARITY = RAW_BOUNDARY / MAX_EFFECTIVE_SIZE ** SIZE_RATIO_EXPONENT;

/** Totals over the member pairs of two clusters. */
interface Link {
  similaritySum: number;
  pairCount: number;
  sharesNewsroom: boolean;
}

interface Candidate {
  left: Cluster;
  right: Cluster;
  cosine: number;
}

async function measureLink(
  left: Cluster,
  right: Cluster,
  yieldControl: YieldControl,
): Promise<Link> {
  const link = { similaritySum: 0, pairCount: 0, sharesNewsroom: shareNewsroom(left, right) };
  if (link.sharesNewsroom) return link;
  for (const leftItem of left.members) {
    for (const rightItem of right.members) {
      const similarity = getRawSimilarity(leftItem, rightItem);
      if (similarity === null) continue;
      link.similaritySum += similarity;
      link.pairCount++;
    }
    await yieldControl();
  }
  return link;
}

function addLinks(left: Link, right: Link): Link {
  return {
    similaritySum: left.similaritySum + right.similaritySum,
    pairCount: left.pairCount + right.pairCount,
    sharesNewsroom: left.sharesNewsroom || right.sharesNewsroom,
  };
}

function getAverageCosine(left: Cluster, right: Cluster, link: Link): number {
  const smallerSize = Math.min(left.reportCount, right.reportCount);
  const sizeRatio = Math.max(left.reportCount, right.reportCount) / smallerSize;
  const isStored = left.storyId !== null || right.storyId !== null;
  const ratioExponent = isStored ? STORED_STORY_SIZE_RATIO_EXPONENT : SIZE_RATIO_EXPONENT;
  const sizeFactor =
    Math.min(MAX_EFFECTIVE_SIZE, sizeRatio) ** ratioExponent *
    Math.min(MAX_EFFECTIVE_SIZE, smallerSize) ** SMALLER_SIZE_EXPONENT;
  return calibrateSimilarity((link.similaritySum / link.pairCount) * sizeFactor);
}

/** Merges the most similar clusters first, for as long as an average reaches the boundary. */
export async function mergeSimilarClusters(
  items: GroupingItem[],
  clusters: ClusterSet,
  yieldControl: YieldControl,
): Promise<void> {
  const linksByCluster = new Map<Cluster, Map<Cluster, Link>>();
  const candidates = new PriorityQueue<Candidate>([], (left, right) => right.cosine - left.cosine);

  function getLinks(cluster: Cluster): Map<Cluster, Link> {
    if (!linksByCluster.has(cluster)) linksByCluster.set(cluster, new Map());
    return linksByCluster.get(cluster)!;
  }

  async function getLink(left: Cluster, right: Cluster): Promise<Link> {
    return getLinks(left).get(right) ?? measureLink(left, right, yieldControl);
  }

  function storeLink(left: Cluster, right: Cluster, link: Link): void {
    getLinks(left).set(right, link);
    getLinks(right).set(left, link);
    if (link.sharesNewsroom || link.pairCount === 0) return;
    const cosine = getAverageCosine(left, right, link);
    if (cosine >= MIN_STORY_COSINE) candidates.push({ left, right, cosine });
  }

  async function linkItems(leftItem: GroupingItem, rightItem: GroupingItem): Promise<void> {
    const [left, right] = [clusters.getCluster(leftItem), clusters.getCluster(rightItem)];
    if (canMerge(left, right) && !getLinks(left).has(right)) {
      storeLink(left, right, await measureLink(left, right, yieldControl));
    }
  }

  await visitSimilarPairs(items, MIN_PAIR_SIMILARITY, linkItems, yieldControl);

  for (let candidate = candidates.pop(); candidate; candidate = candidates.pop()) {
    const { left, right } = candidate;
    if (!linksByCluster.has(left) || !linksByCluster.has(right)) continue;
    const merged = clusters.mergeClusters(left, right, left.reportCount + right.reportCount);
    for (const neighbor of new Set([...getLinks(left).keys(), ...getLinks(right).keys()])) {
      if (neighbor === left || neighbor === right) continue;
      if (canMerge(merged, neighbor)) {
        const link = addLinks(await getLink(left, neighbor), await getLink(right, neighbor));
        storeLink(merged, neighbor, link);
      }
      getLinks(neighbor).delete(left);
      getLinks(neighbor).delete(right);
    }
    linksByCluster.delete(left);
    linksByCluster.delete(right);
    await yieldControl();
  }
}
