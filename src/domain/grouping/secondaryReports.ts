import meanBy from "lodash/meanBy";

import { appendToGroup } from "./appendToGroup";
import { shareNewsroom, type Cluster, type ClusterSet } from "./clusters";
import { areCopies } from "./copyDetection";
import { areInSimilarityWindow } from "./similarity";
import { createVectorIndex, getCosine, type SparseVector } from "./sparseVector";
import { addStoryFrequencies, createStoryProfile } from "./storyProfile";
import type { GroupingItem, TextEmbedding, YieldControl } from "./types";

/** Fewer independent reports do not show which features belong to the event. */
const MIN_PROFILED_REPORT_COUNT = 3;
/** Bounds the work per story. */
const MAX_SAMPLE_SIZE = 24;
const MIN_PROFILE_SCORE = 0.2;

type FullTextItem = GroupingItem & { embedding: TextEmbedding };

interface SampledCluster {
  cluster: Cluster;
  sample: FullTextItem[];
}

type ProfiledStory = SampledCluster & { profile: SparseVector };

function hasFullTextEmbedding(item: GroupingItem): item is FullTextItem {
  return item.hasFullText && item.embedding !== null;
}

/** True when one language has `minCount` items that are not copies of each other. */
function hasIndependentReports(items: GroupingItem[], minCount: number): boolean {
  const reportsByLanguage = new Map<string | null, GroupingItem[]>();
  return items.some((item) => {
    const reports = reportsByLanguage.get(item.language) ?? [];
    if (reports.some((report) => areCopies(report, item))) return false;
    appendToGroup(reportsByLanguage, item.language, item);
    return reportsByLanguage.get(item.language)!.length >= minCount;
  });
}

function isNewSingleReport({ storyId, members }: Cluster): boolean {
  return storyId === null && !hasIndependentReports(members.slice(0, MAX_SAMPLE_SIZE), 2);
}

/**
 * A report that opens like the story, and yet did not join it, announces a similar but distinct
 * event. The cosine of the openings is therefore subtracted from that of the body and the profile.
 */
function getProfileScore({ embedding }: FullTextItem, { sample, profile }: ProfiledStory): number {
  const openingCosine = meanBy(sample, (member) =>
    getCosine(embedding.opening, member.embedding.opening),
  );
  return getCosine(embedding.body, profile) - openingCosine;
}

async function createProfiledStories(
  sampledClusters: SampledCluster[],
  yieldControl: YieldControl,
): Promise<ProfiledStory[]> {
  const getBodies = (sample: FullTextItem[]) => sample.map((item) => item.embedding.body);
  const storyFrequencies = new Map<number, number>();
  for (const { sample } of sampledClusters) {
    addStoryFrequencies(storyFrequencies, getBodies(sample));
    await yieldControl();
  }
  const stories: ProfiledStory[] = [];
  for (const { cluster, sample } of sampledClusters) {
    if (cluster.reportCount < MIN_PROFILED_REPORT_COUNT) continue;
    if (hasIndependentReports(sample, MIN_PROFILED_REPORT_COUNT)) {
      const profile = createStoryProfile(getBodies(sample), storyFrequencies);
      stories.push({ cluster, sample, profile });
    }
    await yieldControl();
  }
  return stories;
}

/** Returns a function that finds the stories whose score for `sample` may reach the minimum. */
async function createStoryIndex(stories: ProfiledStory[], yieldControl: YieldControl) {
  const profileIndex = createVectorIndex();
  for (const [index, { profile }] of stories.entries()) {
    profileIndex.addVector(index, profile);
    await yieldControl();
  }
  const cosines = new Float32Array(stories.length);
  function findItemCandidates(item: FullTextItem): ProfiledStory[] {
    profileIndex.writeCosines(item.embedding.body, cosines);
    return stories.filter(
      ({ sample }, index) =>
        cosines[index]! >= MIN_PROFILE_SCORE &&
        sample.some((member) => areInSimilarityWindow(member, item)),
    );
  }
  return (sample: FullTextItem[]) => new Set(sample.flatMap(findItemCandidates));
}

/**
 * Adds a new, single report to a widely reported story when its body has that story's distinctive
 * features. Such a report covers one side of the event, so its average similarity is low.
 */
export async function attachSecondaryReports(
  items: GroupingItem[],
  clusters: ClusterSet,
  yieldControl: YieldControl,
): Promise<void> {
  const sampledClusters: SampledCluster[] = [];
  const singleReports: SampledCluster[] = [];
  for (const cluster of new Set(items.filter(hasFullTextEmbedding).map(clusters.getCluster))) {
    const sample = cluster.members.filter(hasFullTextEmbedding).slice(0, MAX_SAMPLE_SIZE);
    sampledClusters.push({ cluster, sample });
    if (isNewSingleReport(cluster)) singleReports.push({ cluster, sample });
    await yieldControl();
  }
  if (singleReports.length === 0) return;

  const stories = await createProfiledStories(sampledClusters, yieldControl);
  const findCandidates = await createStoryIndex(stories, yieldControl);
  for (const { cluster, sample } of singleReports) {
    let bestMatch: { cluster: Cluster; score: number } | undefined;
    for (const story of findCandidates(sample)) {
      // The story may have gained a report since it was profiled.
      const storyCluster = clusters.getCluster(story.sample[0]!);
      if (shareNewsroom(storyCluster, cluster)) continue;
      const score = meanBy(sample, (item) => getProfileScore(item, story));
      if (score >= (bestMatch?.score ?? MIN_PROFILE_SCORE))
        bestMatch = { cluster: storyCluster, score };
      await yieldControl();
    }
    if (bestMatch) {
      const reportCount = bestMatch.cluster.reportCount + cluster.reportCount;
      clusters.mergeClusters(bestMatch.cluster, cluster, reportCount);
    }
    await yieldControl();
  }
}
