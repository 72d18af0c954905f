import { combineCosines, MAX_COSINE_FACTOR } from "./similarity";
import { createVectorIndex } from "./sparseVector";
import type { GroupingItem, YieldControl } from "./types";

/**
 * Returns the pairs with at least one new item whose raw similarity may reach `minSimilarity`.
 * The second item of a pair is always new.
 * Only the new items are indexed, so a small update costs one pass.
 */
export async function findSimilarPairs(
  items: GroupingItem[],
  minSimilarity: number,
  yieldControl: YieldControl,
): Promise<[GroupingItem, GroupingItem][]> {
  const pairs: [GroupingItem, GroupingItem][] = [];
  const embeddedItems = items.filter((item) => item.embedding !== null);
  const newItems = embeddedItems.filter((item) => item.storyId === null);
  const groupedItems = embeddedItems.filter((item) => item.storyId !== null);
  const [openingIndex, bodyIndex] = [createVectorIndex(), createVectorIndex()];
  const openingCosines = new Float32Array(newItems.length);
  const bodyCosines = new Float32Array(newItems.length);
  const minCosine = minSimilarity / MAX_COSINE_FACTOR;

  for (const [position, item] of [...newItems, ...groupedItems].entries()) {
    const { opening, body } = item.embedding!;
    openingIndex.writeCosines(opening, openingCosines);
    bodyIndex.writeCosines(body, bodyCosines);
    const indexedCount = Math.min(position, newItems.length);
    for (let index = 0; index < indexedCount; index++) {
      if (openingCosines[index]! < minCosine && bodyCosines[index]! < minCosine) continue;
      const other = newItems[index]!;
      const similarity = combineCosines(item, other, openingCosines[index]!, bodyCosines[index]!);
      if (similarity >= minSimilarity) pairs.push([item, other]);
    }
    if (item.storyId === null) {
      openingIndex.addVector(position, opening);
      bodyIndex.addVector(position, body);
    }
    await yieldControl();
  }
  return pairs;
}
