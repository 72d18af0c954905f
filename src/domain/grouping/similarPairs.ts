import { combineCosines, MAX_COSINE_FACTOR } from "./similarity";
import { createVectorIndex } from "./sparseVector";
import type { GroupingItem, YieldControl } from "./types";

/**
 * Calls `visitPair` for each pair with at least one new item whose raw similarity may reach
 * `minSimilarity`. Only the new items are indexed, so a small update costs one pass.
 */
export async function visitSimilarPairs(
  items: GroupingItem[],
  minSimilarity: number,
  visitPair: (item: GroupingItem, newItem: GroupingItem) => Promise<void> | void,
  yieldControl: YieldControl,
): Promise<void> {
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
      if (similarity >= minSimilarity) await visitPair(item, other);
    }
    if (item.storyId === null) {
      openingIndex.addVector(position, opening);
      bodyIndex.addVector(position, body);
    }
    await yieldControl();
  }
}
