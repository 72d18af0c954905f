import fc from "fast-check";
import range from "lodash/range";

import { DAY } from "@/domain/time";

import { groupItems } from "./groupItems";
import { createShingleSketch } from "./shingles";
import { calibrateSimilarity, RAW_BOUNDARY } from "./similarity";
import { createSparseVector } from "./sparseVector";

const yieldControl = async () => undefined;

const createVector = (featureIds) =>
  createSparseVector(featureIds.map((featureId) => ({ featureId, weight: 1 })));

/** Creates an item whose vectors weigh `featureIds` equally. */
function createGroupingItem(id, featureIds, overrides = {}) {
  const vector = createVector(featureIds);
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
    createGroupingItem("a", range(0, 20)),
    createGroupingItem("b", range(10, 30)),
    createGroupingItem("c", range(22, 42)),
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
    createGroupingItem("a", range(0, 20), { storyId: "first" }),
    createGroupingItem("b", range(5, 25), { storyId: "second" }),
    createGroupingItem("c", range(6, 26)),
  ];
  expect(await groupItems(items, yieldControl)).toEqual([
    { storyId: "second", newItems: [{ id: "c", isDuplicate: false }] },
  ]);
});

describe("a report on one side of an event", () => {
  const createStory = (ids, overrides = {}) =>
    [...ids].map((id, index) =>
      createGroupingItem(
        id,
        [...range(0, 10), ...range(100 + index * 10, 110 + index * 10)],
        overrides,
      ),
    );
  const body = createVector([...range(0, 5), ...range(200, 220)]);
  const createSecondaryReport = (overrides = {}) =>
    createGroupingItem("x", [], {
      embedding: { opening: createVector(range(200, 210)), body },
      ...overrides,
    });

  test("joins a story of three reports", async () => {
    expect(await getStories([...createStory("abc"), createSecondaryReport()])).toEqual([
      [..."abcx"],
    ]);
  });

  test("joins a stored story", async () => {
    const items = [...createStory("abc", { storyId: "stored" }), createSecondaryReport()];
    expect(await groupItems(items, yieldControl)).toMatchObject([{ storyId: "stored" }]);
  });

  test.each([
    ["opens like the story", { embedding: { opening: body, body } }],
    ["comes from one of the story's newsrooms", { newsroomKey: "a" }],
    ["is three days later", { publishedAt: 3 * DAY }],
    ["has no full text", { hasFullText: false }],
  ])("stays apart when it %s", async (_, overrides) => {
    const stories = await getStories([...createStory("abc"), createSecondaryReport(overrides)]);
    expect(stories).toContainEqual(["x"]);
  });

  test.each([
    ["two reports", createStory("ab")],
    [
      "two reports and a translation",
      [...createStory("ab"), ...createStory("c", { language: "fr" })],
    ],
    [
      "three copies",
      createStory("abc", { sketch: createShingleSketch("one two three four five six") }),
    ],
  ])("stays apart from a story of %s", async (_, story) => {
    expect(await getStories([...story, createSecondaryReport()])).toContainEqual(["x"]);
  });

  test("stays apart when the shared features are common among other stories", async () => {
    const others = range(1, 40).map((index) =>
      createGroupingItem(`${index}`, [...range(0, 5), ...range(index * 1_000, index * 1_000 + 59)]),
    );
    const stories = await getStories([...createStory("abc"), ...others, createSecondaryReport()]);
    expect(stories).toContainEqual(["x"]);
  });

  test("does not pull a new story into its own stored one", async () => {
    const items = [...createStory("abc"), createSecondaryReport({ storyId: "stored" })];
    expect(await groupItems(items, yieldControl)).toMatchObject([{ storyId: null }]);
  });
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
