import { createTestDatabase } from "@test/createTestDatabase";
import { createItem, createParagraphs } from "@test/factories";
import { loadTestEmbedder } from "@test/loadTestEmbedder";
import {
  FERRY_REPORTS,
  INDEPENDENT_FERRY_REPORT,
  OTHER_FERRY_REPORT,
  UNRELATED_REPORTS,
} from "@test/newsTexts";

import { insertEdition } from "@/database/repositories/editions";
import { getItem, saveItem, selectItems } from "@/database/repositories/items";
import { setStoriesRead } from "@/database/repositories/readStates";
import { putRecords } from "@/database/repositories/records";
import { appendToGroup } from "@/domain/grouping/appendToGroup";
import { DAY, HOUR, SECOND } from "@/domain/time";
import { EmbeddingError } from "@/services/embedding/embedder";

import { createStoryGrouper } from "./storyGrouper";

const FERRY = FERRY_REPORTS.en;
const FERRY_LINES = FERRY.split("\n");
const BOILERPLATE = `${OTHER_FERRY_REPORT}\n${INDEPENDENT_FERRY_REPORT}`;
const failToLoad = () => Promise.reject(new Error("No runtime"));

function setUp(loadEmbedder = loadTestEmbedder, database = createTestDatabase()) {
  const grouper = createStoryGrouper({ database, loadEmbedder });
  const saveText = (id, text, overrides = {}) =>
    saveItem(
      database,
      createItem({ id, language: null, blocks: createParagraphs(text), ...overrides }),
    );
  async function getStories(options?) {
    await grouper.groupPendingItems(options);
    const stories = new Map();
    for (const item of await selectItems(database, "ORDER BY id", [])) {
      appendToGroup(stories, item.storyId, item.id);
    }
    return [...stories.values()].map((ids) => ids.join("+"));
  }
  /** Groups each `[text, overrides]` entry as the items a, b, c and so on. */
  async function groupTexts(...entries) {
    for (const [index, entry] of entries.entries()) {
      const [text, overrides] = [entry].flat();
      await saveText("abcdef"[index], text, overrides);
    }
    return getStories();
  }
  const isDuplicate = async (id) => (await getItem(database, id)).isDuplicate;
  return { database, grouper, saveText, getStories, groupTexts, isDuplicate };
}

afterEach(() => jest.restoreAllMocks().useRealTimers());

describe("embeddings", () => {
  test.each(["fr", "sw", "ar", "zh"])("a translation into %s is a duplicate", async (language) => {
    const { groupTexts, isDuplicate } = setUp();
    expect(await groupTexts(FERRY, FERRY_REPORTS[language])).toEqual(["a+b"]);
    expect([await isDuplicate("a"), await isDuplicate("b")]).toEqual([false, true]);
  });

  test("a later independent report joins the stored story as a fresh report", async () => {
    const { groupTexts, saveText, getStories, isDuplicate } = setUp();
    await groupTexts(FERRY);
    await saveText("b", INDEPENDENT_FERRY_REPORT);
    expect(await getStories()).toEqual(["a+b"]);
    expect(await isDuplicate("b")).toBe(false);
  });

  test.each(["en", "fr"])("a similar event stays apart from the %s report", async (language) => {
    expect(await setUp().groupTexts(FERRY_REPORTS[language], OTHER_FERRY_REPORT)).toEqual([
      "a",
      "b",
    ]);
  });

  test("a report on two events does not chain them", async () => {
    const bridge = [
      FERRY_REPORTS.fr.split("\n")[0],
      "Le Queen Nyasha a heurté une barge à Kasambe.",
    ];
    const stories = await setUp().groupTexts(FERRY, OTHER_FERRY_REPORT, bridge.join(" "));
    expect(stories).toEqual(["a+c", "b"]);
  });

  test.each([
    ["are more than 48 hours apart", {}, { publishedAt: Date.now() - 49 * HOUR }],
    ["come from one newsroom", { newsroomKey: "one.example" }, { newsroomKey: "one.example" }],
    ["include a newsletter", {}, { kind: "newsletter" }],
    ["include a video", {}, { kind: "video" }],
    ["include a post", {}, { kind: "post" }],
  ])("versions that %s stay apart", async (_, first, second) => {
    expect(await setUp().groupTexts([FERRY, first], [FERRY_REPORTS.fr, second])).toEqual([
      "a",
      "b",
    ]);
  });

  test("very short texts stay apart", async () => {
    const texts = [
      "Ferry Santa Oriana aground off Marvella.",
      "Marvella: Santa Oriana ferry aground.",
    ];
    expect(await setUp().groupTexts(...texts)).toEqual(["a", "b"]);
  });

  test("equal headlines do not join items", async () => {
    const entries = UNRELATED_REPORTS.map((text) => [text, { title: FERRY_LINES[0] }]);
    expect(await setUp().groupTexts(...entries)).toEqual(["a", "b", "c"]);
  });

  test("an item with only a summary joins by its opening words", async () => {
    const summary = FERRY_REPORTS.fr.split("\n")[0];
    const blocked = ["", { blocks: [], summary, extractionState: "blocked" }];
    expect(await setUp().groupTexts(FERRY, blocked)).toEqual(["a+b"]);
  });

  test("embeddings of another model version are replaced", async () => {
    const loadOldEmbedder = async () => ({
      modelVersion: "old",
      embedText: async () => ({ opening: Uint32Array.of(255), body: Uint32Array.of(255) }),
    });
    const old = setUp(loadOldEmbedder);
    await old.groupTexts(FERRY);
    const current = setUp(loadTestEmbedder, old.database);
    await current.saveText("b", FERRY_REPORTS.fr);
    expect(await current.getStories()).toEqual(["a+b"]);
  });
});

describe("shingles, without the runtime", () => {
  test.each([
    ["verbatim", FERRY],
    ["trimmed", FERRY_LINES.slice(0, 3).join("\n")],
    ["re-opened", [UNRELATED_REPORTS[0].split("\n")[0], ...FERRY_LINES.slice(1, 5)].join("\n")],
  ])("%s wire copy is a duplicate", async (_, copy) => {
    const { groupTexts, isDuplicate } = setUp(failToLoad);
    expect(await groupTexts(FERRY, copy)).toEqual(["a+b"]);
    expect(await isDuplicate("b")).toBe(true);
  });

  test("a copy joins four days later", async () => {
    const { groupTexts, saveText, getStories } = setUp(failToLoad);
    await groupTexts(FERRY);
    jest.spyOn(Date, "now").mockReturnValue(Date.now() + 4 * DAY);
    await saveText("b", FERRY);
    expect(await getStories()).toEqual(["a+b"]);
  });

  test("a republished article joins its first version", async () => {
    const site = { newsroomKey: "one.example" };
    const corrected = FERRY.replace("214", "215");
    expect(await setUp(failToLoad).groupTexts([FERRY, site], [corrected, site])).toEqual(["a+b"]);
  });

  test("a round-up does not join the articles that it quotes", async () => {
    const [first, second] = UNRELATED_REPORTS;
    const stories = await setUp(failToLoad).groupTexts(first, second, `${first}\n${second}`);
    expect(stories).toHaveLength(2);
    expect(stories).not.toContain("a+b");
  });

  test("the status is unavailable until a load succeeds", async () => {
    const loadEmbedder = jest.fn(loadTestEmbedder).mockImplementationOnce(failToLoad);
    const { grouper } = setUp(loadEmbedder);
    expect(await grouper.getEmbedderStatus()).toBe("unavailable");
    expect(await grouper.getEmbedderStatus()).toBe("ready");
  });

  test("a stalled load leaves copies grouped, and the model is used once it loads", async () => {
    const embedder = await loadTestEmbedder();
    jest.useFakeTimers({ advanceTimers: true });
    let finishLoad;
    const { groupTexts, saveText, getStories } = setUp(() => {
      setTimeout(() => jest.advanceTimersByTime(20 * SECOND));
      return new Promise((resolve) => (finishLoad = resolve));
    });
    expect(await groupTexts(FERRY, FERRY, FERRY_REPORTS.fr)).toEqual(["a+b", "c"]);
    finishLoad(embedder);
    await saveText("d", FERRY_REPORTS.sw);
    expect(await getStories()).toEqual(["a+b+c+d"]);
  });

  test("a failure during inference leaves copies grouped", async () => {
    const embedText = () => Promise.reject(new EmbeddingError("Out of memory"));
    const { groupTexts, grouper } = setUp(async () => ({ modelVersion: "1", embedText }));
    expect(await groupTexts(FERRY, FERRY)).toEqual(["a+b"]);
    expect(await grouper.getEmbedderStatus()).toBe("unavailable");
  });
});

describe("boilerplate", () => {
  const createSiteEntries = (newsroomKey, texts) =>
    texts.map((text) => [`${text}\n${BOILERPLATE}`, { newsroomKey }]);

  test.each([2, 3])("a long footer does not join %i articles of one site", async (count) => {
    const entries = createSiteEntries("one.example", UNRELATED_REPORTS.slice(0, count));
    expect(await setUp().groupTexts(...entries)).toHaveLength(count);
  });

  test("a footer that two sites share does not join their articles", async () => {
    const stories = await setUp().groupTexts(
      ...createSiteEntries("one.example", UNRELATED_REPORTS.slice(0, 2)),
      ...createSiteEntries("two.example", [UNRELATED_REPORTS[2], FERRY]),
    );
    expect(stories).toEqual(["a", "b", "c", "d"]);
  });

  test("a footer does not hide a copy", async () => {
    const entries = createSiteEntries("one.example", UNRELATED_REPORTS);
    const stories = await setUp(failToLoad).groupTexts(...entries, UNRELATED_REPORTS[0]);
    expect(stories).toEqual(["a+d", "b", "c"]);
  });

  test("one description on two videos of a channel does not join them", async () => {
    const video = [FERRY, { kind: "video", newsroomKey: "channel" }];
    expect(await setUp().groupTexts(video, video)).toEqual(["a", "b"]);
  });

  test("empty texts stay apart and are not grouped twice", async () => {
    const { groupTexts, database } = setUp();
    const empty = ["", { summary: "" }];
    expect(await groupTexts(empty, empty)).toEqual(["a", "b"]);
    expect(await database.select("SELECT id FROM items WHERE needs_grouping = 1")).toEqual([]);
  });
});

describe("items of earlier refreshes", () => {
  const emptyDraft = { stories: [], overflowCount: 0, mutedCount: 0 };
  const header = { paperId: "main", date: "2027-01-10", builtAt: 1, configurationKey: "" };
  const createVector = (firstFeatureId) =>
    Uint32Array.from({ length: 16 }, (_, index) => (firstFeatureId + index) * 256 + 64);

  /** Stores a+b. The ungrouped item c is much closer to b than a is, and unrelated to a. */
  async function setUpWrongMerge() {
    const firstFeatureIds = [0, 10, 16];
    async function embedText(text) {
      const vector = createVector(firstFeatureIds[UNRELATED_REPORTS.indexOf(text)]);
      return { opening: vector, body: vector };
    }
    const context = setUp(async () => ({ modelVersion: "1", embedText }));
    expect(await context.groupTexts(...UNRELATED_REPORTS.slice(0, 2))).toEqual(["a+b"]);
    await context.saveText("c", UNRELATED_REPORTS[2]);
    return context;
  }

  test("are grouped again with a similar new item", async () => {
    const { getStories } = await setUpWrongMerge();
    expect(await getStories()).toEqual(["a", "b+c"]);
  });

  test("keep their story once an edition was built", async () => {
    const { getStories, database } = await setUpWrongMerge();
    await insertEdition(database, { ...header, lastItemSequence: 2 }, emptyDraft);
    expect(await getStories()).toEqual(["a+b+c"]);
  });

  test("keep their story once it was read", async () => {
    const { getStories, database } = await setUpWrongMerge();
    await setStoriesRead(database, ["a"], true);
    expect(await getStories()).toEqual(["a+b+c"]);
  });
});

describe("changes", () => {
  test("an item that awaits extraction is grouped only on request", async () => {
    const { groupTexts, getStories } = setUp();
    expect(await groupTexts(FERRY, [FERRY, { extractionState: "pending" }])).toEqual(["a", "b"]);
    expect(await getStories({ includePending: true })).toEqual(["a+b"]);
  });

  test.each(["a", "b"])("item %s leaves its story when its new text differs", async (id) => {
    const { groupTexts, saveText, getStories } = setUp();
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
    const { groupTexts, saveText, getStories } = setUp(async () => ({ ...embedder, embedText }));
    await groupTexts(UNRELATED_REPORTS[0], FERRY_REPORTS.fr);
    expect(await getStories()).toEqual(["a+b"]);
  });

  test("an item that is fetched again after its signature expired keeps its story", async () => {
    const { groupTexts, saveText, getStories, database } = setUp();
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
    const { groupTexts, saveText, getStories, grouper } = setUp();
    await groupTexts(FERRY, FERRY, FERRY);
    await grouper.splitItem(id);
    await saveText(id, FERRY);
    expect(await getStories()).toEqual(expected);
  });

  test("a split that is restored from a backup is applied", async () => {
    const { groupTexts, getStories, database } = setUp();
    await groupTexts(FERRY, FERRY);
    await putRecords(database, "storySplit", [{ id: "b", splitAt: 1 }]);
    expect(await getStories()).toEqual(["a", "b"]);
  });
});
