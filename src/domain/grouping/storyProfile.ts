import {
  createSparseVector,
  MAX_WEIGHT,
  WEIGHT_BIT_COUNT,
  type SparseVector,
} from "./sparseVector";

const PROFILE_FEATURE_COUNT = 32;
/** How much each other story that has a feature lowers its weight. */
const FREQUENCY_PENALTY = 0.3;

/** Adds, for each feature id, the share of one story's `vectors` that have the feature. */
export function addStoryFrequencies(
  frequencies: Map<number, number>,
  vectors: SparseVector[],
): void {
  const share = 1 / vectors.length;
  for (const vector of vectors) {
    for (let index = 0; index < vector.length; index++) {
      const featureId = vector[index]! >>> WEIGHT_BIT_COUNT;
      frequencies.set(featureId, (frequencies.get(featureId) ?? 0) + share);
    }
  }
}

/**
 * Returns a vector of the features that many of a story's `vectors` have and few other stories do.
 * `storyFrequencies` covers all stories, including this one.
 */
export function createStoryProfile(
  vectors: SparseVector[],
  storyFrequencies: Map<number, number>,
): SparseVector {
  const totals = new Map<number, { weight: number; share: number }>();
  for (const element of vectors.flatMap((vector) => [...vector])) {
    const featureId = element >>> WEIGHT_BIT_COUNT;
    const { weight = 0, share = 0 } = totals.get(featureId) ?? {};
    totals.set(featureId, {
      weight: weight + (element & MAX_WEIGHT),
      share: share + 1 / vectors.length,
    });
  }
  const features = [...totals].map(([featureId, { weight, share }]) => {
    // One other story is exempt, since it may be the report that is compared with the profile.
    const otherStoryCount = Math.max(0, storyFrequencies.get(featureId)! - share - 1);
    return { featureId, weight: (weight * share) / (1 + FREQUENCY_PENALTY * otherStoryCount) };
  });
  features.sort((left, right) => right.weight - left.weight);
  return createSparseVector(features.slice(0, PROFILE_FEATURE_COUNT));
}
