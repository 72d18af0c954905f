import fc from "fast-check";

import { groupItems } from "./groupItems";
import { createShingleSketch } from "./shingles";
import { calibrateSimilarity, RAW_BOUNDARY } from "./similarity";
import { MAX_WEIGHT } from "./sparseVector";

const yieldControl = async () => undefined;
const createRange = (start, end) => Array.from({ length: end - start }, (_, i) => start + i);

/** Creates an item whose vectors weigh `featureIds` equally. */
function createGroupingItem(id, featureIds, overrides = {}) {
  const weight = Math.round(MAX_WEIGHT / Math.sqrt(featureIds.length));
  const vector = Uint32Array.from(featureIds, (featureId) => featureId * 256 + weight).sort();
  return {
    id,
    storyId: null,
    isDuplicate: false,
    kind: "article",
    newsroomKey: id,
    publishedAt: 0,
    language: "en",
    hasFullText: true,
    sketch: createShingleSketch(""),
    embedding: { opening: vector, body: vector },
    ...overrides,
  };
}

async function getStories(items) {
  const groups = await groupItems(items, yieldControl);
  return groups.map(({ newItems }) => newItems.map(({ id }) => id).sort()).sort();
}

test("calibration maps the raw boundary to 0.85 and keeps 1", () => {
  expect(calibrateSimilarity(RAW_BOUNDARY)).toBeCloseTo(0.85);
  expect(calibrateSimilarity(1)).toBe(1);
});

test("an item that resembles one member of a story does not join it", async () => {
  const items = [
    createGroupingItem("a", createRange(0, 20)),
    createGroupingItem("b", createRange(10, 30)),
    createGroupingItem("c", createRange(22, 42)),
  ];
  expect(await getStories(items)).toEqual([["a", "b"], ["c"]]);
  expect(await getStories(items.slice(1))).toEqual([["b", "c"]]);
});

test("one shared feature does not join items, however heavy", async () => {
  const items = [createGroupingItem("a", [1, 2]), createGroupingItem("b", [1, 3])];
  expect(await getStories(items)).toEqual([["a"], ["b"]]);
});

test("a new item joins the closer of two stored stories", async () => {
  const items = [
    createGroupingItem("a", createRange(0, 20), { storyId: "first" }),
    createGroupingItem("b", createRange(5, 25), { storyId: "second" }),
    createGroupingItem("c", createRange(6, 26)),
  ];
  expect(await groupItems(items, yieldControl)).toEqual([
    { storyId: "second", newItems: [{ id: "c", isDuplicate: false }] },
  ]);
});

describe("for arbitrary items", () => {
  const arbitraryItems = fc
    .array(
      fc.record({
        featureIds: fc.uniqueArray(fc.nat(14), { minLength: 2, maxLength: 8 }),
        newsroomKey: fc.constantFrom(..."pqrstu"),
        storyId: fc.constantFrom(null, null, null, "first", "second"),
        language: fc.constantFrom("en", "fr", "ar"),
      }),
      { maxLength: 25 },
    )
    .map((entries) =>
      entries.map(({ featureIds, ...rest }, index) =>
        createGroupingItem(`${index}`, featureIds, rest),
      ),
    );
  const checkProperty = (check) => fc.assert(fc.asyncProperty(arbitraryItems, check), { seed: 3 });

  test("each new item is assigned exactly once", () =>
    checkProperty(async (items) => {
      const expectedIds = items.filter((item) => item.storyId === null).map((item) => item.id);
      expect((await getStories(items)).flat().sort()).toEqual(expectedIds.sort());
    }));

  test("embeddings never add a second item of one newsroom to a story", () =>
    checkProperty(async (items) => {
      for (const { storyId, newItems } of await groupItems(items, yieldControl)) {
        const storedItems = items.filter((item) => storyId !== null && item.storyId === storyId);
        const keys = [
          ...new Set(storedItems.map((item) => item.newsroomKey)),
          ...newItems.map(({ id }) => items[Number(id)].newsroomKey),
        ];
        expect(keys).toEqual([...new Set(keys)]);
      }
    }));
});
