import { createGroupingScenario } from "@test/createGroupingScenario";
import { loadTestEmbedder } from "@test/loadTestEmbedder";
import { FERRY_REPORTS, UNRELATED_REPORTS } from "@test/newsTexts";

import { insertEdition } from "@/database/repositories/editions";
import { setStoriesRead } from "@/database/repositories/readStates";
import { putRecords } from "@/database/repositories/records";
import { createSparseVector } from "@/domain/grouping/sparseVector";
import { DAY } from "@/domain/time";

const FERRY = FERRY_REPORTS.en;

afterEach(() => jest.restoreAllMocks());

describe("items of earlier refreshes", () => {
  const emptyDraft = { stories: [], overflowCount: 0, mutedCount: 0 };
  const header = { paperId: "main", date: "2027-01-10", builtAt: 1, configurationKey: "" };
  const createVector = (firstFeatureId) =>
    createSparseVector(
      Array.from({ length: 16 }, (_, index) => ({ featureId: firstFeatureId + index, weight: 1 })),
    );

  /** Stores a+b. The ungrouped item c is much closer to b than a is, and unrelated to a. */
  async function createWrongMerge() {
    const firstFeatureIds = [0, 10, 16];
    async function embedText(text) {
      const vector = createVector(firstFeatureIds[UNRELATED_REPORTS.indexOf(text)]);
      return { opening: vector, body: vector };
    }
    const context = createGroupingScenario(async () => ({ modelVersion: "1", embedText }));
    expect(await context.groupTexts(...UNRELATED_REPORTS.slice(0, 2))).toEqual(["a+b"]);
    await context.saveText("c", UNRELATED_REPORTS[2]);
    return context;
  }

  test("are grouped again with a similar new item", async () => {
    const { getStories } = await createWrongMerge();
    expect(await getStories()).toEqual(["a", "b+c"]);
  });

  test("keep their story once an edition was built", async () => {
    const { getStories, database } = await createWrongMerge();
    await insertEdition(database, { ...header, lastItemSequence: 2 }, emptyDraft);
    expect(await getStories()).toEqual(["a+b+c"]);
  });

  test("keep their story once it was read", async () => {
    const { getStories, database } = await createWrongMerge();
    await setStoriesRead(database, ["a"], true);
    expect(await getStories()).toEqual(["a+b+c"]);
  });
});

describe("changes", () => {
  test("an item that awaits extraction is grouped only on request", async () => {
    const { groupTexts, getStories } = createGroupingScenario();
    expect(await groupTexts(FERRY, [FERRY, { extractionState: "pending" }])).toEqual(["a", "b"]);
    expect(await getStories({ includePending: true })).toEqual(["a+b"]);
  });

  test.each(["a", "b"])("item %s leaves its story when its new text differs", async (id) => {
    const { groupTexts, saveText, getStories } = createGroupingScenario();
    await groupTexts(FERRY, FERRY_REPORTS.fr);
    await saveText(id, UNRELATED_REPORTS[0]);
    expect(await getStories()).toEqual(["a", "b"]);
  });

  test("a text that changes during grouping is grouped again", async () => {
    const embedder = await loadTestEmbedder();
    const embedText = jest.fn(embedder.embedText).mockImplementationOnce(async (...parameters) => {
      await saveText("a", FERRY);
      return embedder.embedText(...parameters);
    });
    const { groupTexts, saveText, getStories } = createGroupingScenario(async () => ({
      ...embedder,
      embedText,
    }));
    await groupTexts(UNRELATED_REPORTS[0], FERRY_REPORTS.fr);
    expect(await getStories()).toEqual(["a+b"]);
  });

  test("an item that is fetched again after its signature expired keeps its story", async () => {
    const { groupTexts, saveText, getStories, database } = createGroupingScenario();
    await groupTexts(FERRY, FERRY_REPORTS.fr);
    jest.spyOn(Date, "now").mockReturnValue(Date.now() + 6 * DAY);
    await saveText("a", FERRY);
    expect(await getStories()).toEqual(["a+b"]);
    expect(await database.select("SELECT 1 FROM item_signatures")).toEqual([]);
  });

  test.each([
    ["a", ["a", "b+c"]],
    ["b", ["a+c", "b"]],
  ])("item %s stays split off after its text changes", async (id, expected) => {
    const { groupTexts, saveText, getStories, grouper } = createGroupingScenario();
    await groupTexts(FERRY, FERRY, FERRY);
    await grouper.splitItem(id);
    await saveText(id, FERRY);
    expect(await getStories()).toEqual(expected);
  });

  test("a split that is restored from a backup is applied", async () => {
    const { groupTexts, getStories, database } = createGroupingScenario();
    await groupTexts(FERRY, FERRY);
    await putRecords(database, "storySplit", [{ id: "b", splitAt: 1 }]);
    expect(await getStories()).toEqual(["a", "b"]);
  });
});
