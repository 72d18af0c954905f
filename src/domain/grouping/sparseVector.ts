import { appendToGroup } from "./appendToGroup";
import { DATE_FEATURE_IDS } from "./numberFeatures";

/**
 * A unit vector. Each element packs a feature id (upper bits) and its weight (lower 8 bits), and
 * elements are sorted.
 */
export type SparseVector = Uint32Array;

export const WEIGHT_BIT_COUNT = 8;
export const MAX_WEIGHT = 2 ** WEIGHT_BIT_COUNT - 1;

/** One shared number or name is often a coincidence, so it counts at most twice the others. */
const MAX_LARGEST_PRODUCT_RATIO = 2;
/** Unrelated texts often name the same years and days. */
const MAX_DATE_PRODUCT_RATIO = 5;

/** Normalises and packs `features`, whose ids must be distinct. */
export function createSparseVector(
  features: { featureId: number; weight: number }[],
): SparseVector {
  const scale = MAX_WEIGHT / Math.hypot(...features.map(({ weight }) => weight));
  return Uint32Array.from(
    features,
    ({ featureId, weight }) => (featureId << WEIGHT_BIT_COUNT) | Math.round(weight * scale),
  ).sort();
}

/** Returns the cosine, reduced when it rests almost entirely on a single feature, or on dates. */
export function getCosine(left: SparseVector, right: SparseVector): number {
  let sum = 0;
  let largestProduct = 0;
  let dateProductSum = 0;
  let rightIndex = 0;
  for (let leftIndex = 0; leftIndex < left.length; leftIndex++) {
    const element = left[leftIndex]!;
    const featureStart = element & ~MAX_WEIGHT;
    while (rightIndex < right.length && right[rightIndex]! < featureStart) rightIndex++;
    const rightWeight = (right[rightIndex] ?? Infinity) - featureStart;
    if (rightWeight > MAX_WEIGHT) continue;
    const product = (element & MAX_WEIGHT) * rightWeight;
    sum += product;
    if (DATE_FEATURE_IDS.has(element >>> WEIGHT_BIT_COUNT)) dateProductSum += product;
    largestProduct = Math.max(largestProduct, product);
  }
  const maxSum = Math.min(
    (sum - largestProduct) * (1 + MAX_LARGEST_PRODUCT_RATIO),
    (sum - dateProductSum) * (1 + MAX_DATE_PRODUCT_RATIO),
  );
  return Math.min(sum, maxSum) / MAX_WEIGHT ** 2;
}

/** An inverted index: a query visits only the vectors that share a feature with it. */
export function createVectorIndex() {
  /** Feature id to elements that pack a vector's position and its weight. */
  const postingsByFeature = new Map<number, number[]>();

  function addVector(position: number, vector: SparseVector): void {
    for (const element of vector) {
      const posting = (position << WEIGHT_BIT_COUNT) | (element & MAX_WEIGHT);
      appendToGroup(postingsByFeature, element >>> WEIGHT_BIT_COUNT, posting);
    }
  }

  /** Writes the plain cosine of `vector` and each indexed vector to that vector's position. */
  function writeCosines(vector: SparseVector, cosines: Float32Array): void {
    cosines.fill(0);
    for (const element of vector) {
      const postings = postingsByFeature.get(element >>> WEIGHT_BIT_COUNT) ?? [];
      const weight = (element & MAX_WEIGHT) / MAX_WEIGHT ** 2;
      for (let index = 0; index < postings.length; index++) {
        const posting = postings[index]!;
        cosines[posting >>> WEIGHT_BIT_COUNT]! += weight * (posting & MAX_WEIGHT);
      }
    }
  }

  return { addVector, writeCosines };
}
