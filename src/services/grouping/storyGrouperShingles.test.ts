import { createGroupingScenario } from "@test/createGroupingScenario";
import { loadTestEmbedder } from "@test/loadTestEmbedder";
import {
  FERRY_REPORTS,
  INDEPENDENT_FERRY_REPORT,
  OTHER_FERRY_REPORT,
  UNRELATED_REPORTS,
} from "@test/newsTexts";

import { DAY, SECOND } from "@/domain/time";
import { EmbeddingError } from "@/services/embedding/embedder";

const FERRY = FERRY_REPORTS.en;
const FERRY_LINES = FERRY.split("\n");
const BOILERPLATE = `${OTHER_FERRY_REPORT}\n${INDEPENDENT_FERRY_REPORT}`;
const rejectModelLoad = () => Promise.reject(new Error("No runtime"));

afterEach(() => jest.restoreAllMocks().useRealTimers());

describe("without the runtime", () => {
  test.each([
    ["verbatim", FERRY],
    ["trimmed", FERRY_LINES.slice(0, 3).join("\n")],
    ["re-opened", [UNRELATED_REPORTS[0].split("\n")[0], ...FERRY_LINES.slice(1, 5)].join("\n")],
  ])("%s wire copy is a duplicate", async (_, copy) => {
    const { groupTexts, isDuplicate } = createGroupingScenario(rejectModelLoad);
    expect(await groupTexts(FERRY, copy)).toEqual(["a+b"]);
    expect(await isDuplicate("b")).toBe(true);
  });

  test("a copy joins four days later", async () => {
    const { groupTexts, saveText, getStories } = createGroupingScenario(rejectModelLoad);
    await groupTexts(FERRY);
    jest.spyOn(Date, "now").mockReturnValue(Date.now() + 4 * DAY);
    await saveText("b", FERRY);
    expect(await getStories()).toEqual(["a+b"]);
  });

  test("a republished article joins its first version", async () => {
    const site = { newsroomKey: "one.example" };
    const corrected = FERRY.replace("214", "215");
    expect(
      await createGroupingScenario(rejectModelLoad).groupTexts([FERRY, site], [corrected, site]),
    ).toEqual(["a+b"]);
  });

  test("a round-up does not join the articles that it quotes", async () => {
    const [first, second] = UNRELATED_REPORTS;
    const stories = await createGroupingScenario(rejectModelLoad).groupTexts(
      first,
      second,
      `${first}\n${second}`,
    );
    expect(stories).toHaveLength(2);
    expect(stories).not.toContain("a+b");
  });

  test("the status is unavailable until a load succeeds", async () => {
    const loadEmbedder = jest.fn(loadTestEmbedder).mockImplementationOnce(rejectModelLoad);
    const { grouper } = createGroupingScenario(loadEmbedder);
    expect(await grouper.getEmbedderStatus()).toBe("unavailable");
    expect(await grouper.getEmbedderStatus()).toBe("ready");
  });

  test("a stalled load leaves copies grouped, and the model is used once it loads", async () => {
    const embedder = await loadTestEmbedder();
    jest.useFakeTimers({ advanceTimers: true });
    let finishLoad;
    const { groupTexts, saveText, getStories } = createGroupingScenario(() => {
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
    const { groupTexts, grouper } = createGroupingScenario(async () => ({
      modelVersion: "1",
      embedText,
    }));
    expect(await groupTexts(FERRY, FERRY)).toEqual(["a+b"]);
    expect(await grouper.getEmbedderStatus()).toBe("unavailable");
  });
});

describe("boilerplate", () => {
  const createSiteEntries = (newsroomKey, texts) =>
    texts.map((text) => [`${text}\n${BOILERPLATE}`, { newsroomKey }]);

  test.each([2, 3])("a long footer does not join %i articles of one site", async (count) => {
    const entries = createSiteEntries("one.example", UNRELATED_REPORTS.slice(0, count));
    expect(await createGroupingScenario().groupTexts(...entries)).toHaveLength(count);
  });

  test("a footer that two sites share does not join their articles", async () => {
    const stories = await createGroupingScenario().groupTexts(
      ...createSiteEntries("one.example", UNRELATED_REPORTS.slice(0, 2)),
      ...createSiteEntries("two.example", [UNRELATED_REPORTS[2], FERRY]),
    );
    expect(stories).toEqual(["a", "b", "c", "d"]);
  });

  test("a footer does not hide a copy", async () => {
    const entries = createSiteEntries("one.example", UNRELATED_REPORTS);
    const stories = await createGroupingScenario(rejectModelLoad).groupTexts(
      ...entries,
      UNRELATED_REPORTS[0],
    );
    expect(stories).toEqual(["a+d", "b", "c"]);
  });

  test("one description on two videos of a channel does not join them", async () => {
    const video = [FERRY, { kind: "video", newsroomKey: "channel" }];
    expect(await createGroupingScenario().groupTexts(video, video)).toEqual(["a", "b"]);
  });

  test("empty texts stay apart and are not grouped twice", async () => {
    const { groupTexts, database } = createGroupingScenario();
    const empty = ["", { summary: "" }];
    expect(await groupTexts(empty, empty)).toEqual(["a", "b"]);
    expect(await database.select("SELECT id FROM items WHERE needs_grouping = 1")).toEqual([]);
  });
});
