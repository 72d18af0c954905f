import { createGroupingScenario } from "@test/createGroupingScenario";
import { loadTestEmbedder } from "@test/loadTestEmbedder";
import {
  FERRY_REPORTS,
  INDEPENDENT_FERRY_REPORT,
  OTHER_FERRY_REPORT,
  UNRELATED_REPORTS,
} from "@test/newsTexts";

import { HOUR } from "@/domain/time";

const FERRY = FERRY_REPORTS.en;

test.each(["fr", "sw", "ar", "zh"])("a translation into %s is a duplicate", async (language) => {
  const { groupTexts, isDuplicate } = createGroupingScenario();
  expect(await groupTexts(FERRY, FERRY_REPORTS[language])).toEqual(["a+b"]);
  expect([await isDuplicate("a"), await isDuplicate("b")]).toEqual([false, true]);
});

test("a later independent report joins the stored story as a fresh report", async () => {
  const { groupTexts, saveText, getStories, isDuplicate } = createGroupingScenario();
  await groupTexts(FERRY);
  await saveText("b", INDEPENDENT_FERRY_REPORT);
  expect(await getStories()).toEqual(["a+b"]);
  expect(await isDuplicate("b")).toBe(false);
});

test.each(["en", "fr"])("a similar event stays apart from the %s report", async (language) => {
  expect(
    await createGroupingScenario().groupTexts(FERRY_REPORTS[language], OTHER_FERRY_REPORT),
  ).toEqual(["a", "b"]);
});

test("a report on two events does not chain them", async () => {
  const mixedLines = [
    FERRY_REPORTS.fr.split("\n")[0],
    "Le Queen Nyasha a heurté une barge à Kasambe.",
  ];
  const stories = await createGroupingScenario().groupTexts(
    FERRY,
    OTHER_FERRY_REPORT,
    mixedLines.join(" "),
  );
  expect(stories).toEqual(["a+c", "b"]);
});

test.each([
  ["are more than 48 hours apart", {}, { publishedAt: Date.now() - 49 * HOUR }],
  ["come from one newsroom", { newsroomKey: "one.example" }, { newsroomKey: "one.example" }],
  ["include a newsletter", {}, { kind: "newsletter" }],
  ["include a video", {}, { kind: "video" }],
  ["include a post", {}, { kind: "post" }],
])("versions that %s stay apart", async (_, first, second) => {
  expect(
    await createGroupingScenario().groupTexts([FERRY, first], [FERRY_REPORTS.fr, second]),
  ).toEqual(["a", "b"]);
});

test("very short texts stay apart", async () => {
  const texts = [
    "Ferry Santa Oriana aground off Marvella.",
    "Marvella: Santa Oriana ferry aground.",
  ];
  expect(await createGroupingScenario().groupTexts(...texts)).toEqual(["a", "b"]);
});

test.each(["PORT BELCASTRO (WNS) — ", "Port Belcastro, May 3 (Wirenews) - ", "PORT BELCASTRO -- "])(
  "the dateline %p does not join an excerpt to an unrelated report",
  async (dateline) => {
    const excerpt = "The power company was set to begin to shut off some of its lines on that day…";
    const stories = await createGroupingScenario().groupTexts(
      `${dateline}A man was hurt in a fight on a train, and the police say that they have found the man who did it.`,
      [dateline + excerpt, { extractionState: "failed" }],
    );
    expect(stories).toEqual(["a", "b"]);
  },
);

test("shared years alone do not join excerpts", async () => {
  const excerpts = [
    "The town had more visitors in 2018 than it did in 2015, and they want to come back for more.",
    "Entre 2015 et 2018, il a fait ce que personne ne voulait faire, et il ne le dit pas souvent.",
  ];
  const entries = excerpts.map((text) => [text, { extractionState: "failed" }]);
  expect(await createGroupingScenario().groupTexts(...entries)).toEqual(["a", "b"]);
});

test("equal headlines do not join items", async () => {
  const entries = UNRELATED_REPORTS.map((text) => [text, { title: FERRY.split("\n")[0] }]);
  expect(await createGroupingScenario().groupTexts(...entries)).toEqual(["a", "b", "c"]);
});

test("an item with only a summary joins by its opening words", async () => {
  const summary = FERRY_REPORTS.fr.split("\n")[0];
  const blocked = ["", { blocks: [], summary, extractionState: "blocked" }];
  expect(await createGroupingScenario().groupTexts(FERRY, blocked)).toEqual(["a+b"]);
});

test("embeddings of another model version are replaced", async () => {
  const loadOldEmbedder = async () => ({
    modelVersion: "old",
    embedText: async () => ({ opening: Uint32Array.of(255), body: Uint32Array.of(255) }),
  });
  const old = createGroupingScenario(loadOldEmbedder);
  await old.groupTexts(FERRY);
  const current = createGroupingScenario(loadTestEmbedder, old.database);
  await current.saveText("b", FERRY_REPORTS.fr);
  expect(await current.getStories()).toEqual(["a+b"]);
});
