import { createItem } from "@test/factories";

import { DAY, HOUR } from "@/domain/time";

import { buildEdition, MAX_STORY_COUNT } from "./buildEdition";

const now = new Date(2026, 2, 10, 12).getTime();

function createReport(hoursAgo, overrides = {}) {
  const time = now - hoursAgo * HOUR;
  return createItem({ publishedAt: time, firstSeenAt: time, ...overrides });
}

function buildDraft(members, { isNew = true, ...overrides } = {}) {
  const input = {
    members,
    candidates: new Map(
      members.map((item) => [item.id, { sourceId: item.newsroomKey, assignedAt: 0, isNew }]),
    ),
    appearances: new Map(),
    remoteProgress: null,
    mutedPhrases: [],
    language: "en",
    now,
    ...overrides,
  };
  return buildEdition(input, async () => undefined);
}

function getLeadIds(draft) {
  return draft.stories.map((story) => story.lead.id);
}

function buildDraftAfterAppearance(item, appearance) {
  return buildDraft([item], { isNew: false, appearances: new Map([[item.storyId, appearance]]) });
}

describe("order and lead", () => {
  test("orders by newsroom count, then by recency", async () => {
    const draft = await buildDraft([
      createReport(5, { id: "older" }),
      createReport(1, { id: "newer" }),
      createReport(9, { id: "shared" }),
      createReport(8, { storyId: "shared", wordCount: 10 }),
    ]);
    expect(getLeadIds(draft)).toEqual(["shared", "newer", "older"]);
  });

  test("leads with the longest text in the reader's language", async () => {
    const draft = await buildDraft([
      createReport(1, { storyId: "story", language: "fr", wordCount: 900 }),
      createReport(1, { storyId: "story", id: "expected", wordCount: 500 }),
      createReport(1, { storyId: "story", wordCount: 300 }),
    ]);
    expect(getLeadIds(draft)).toEqual(["expected"]);
  });

  test("leads with the longest text when none is in the reader's language", async () => {
    const draft = await buildDraft([
      createReport(1, { storyId: "story", language: "pt", wordCount: 300 }),
      createReport(1, { storyId: "story", id: "expected", language: "fr", wordCount: 900 }),
    ]);
    expect(getLeadIds(draft)).toEqual(["expected"]);
  });

  test("counts two items of one newsroom as one version", async () => {
    const shared = { storyId: "story", newsroomKey: "news.example" };
    const draft = await buildDraft([createReport(1, shared), createReport(2, shared)]);
    expect(draft.stories[0].versions).toHaveLength(1);
  });
});

describe("read stories", () => {
  const readReport = createReport(8, { id: "story", readAt: now - 7 * HOUR });

  test("a later copy does not return", async () => {
    const copy = createReport(1, { storyId: "story", isDuplicate: true });
    expect((await buildDraft([readReport, copy])).stories).toEqual([]);
  });

  test("a report from the same hours does not return", async () => {
    expect((await buildDraft([readReport, createReport(7, { storyId: "story" })])).stories).toEqual(
      [],
    );
  });

  test("a fresh report from hours later returns as an update", async () => {
    const development = createReport(1, { storyId: "story", wordCount: 100 });
    expect((await buildDraft([readReport, development])).stories).toMatchObject([
      { lead: { id: development.id }, isUpdate: true, isRead: false },
    ]);
  });
});

describe("unopened stories", () => {
  test("stay on the same day, even after the edition was finished", async () => {
    const appearance = { builtAt: now - 3 * HOUR, finishedAt: now - 2 * HOUR };
    expect((await buildDraftAfterAppearance(createReport(4), appearance)).stories).toHaveLength(1);
  });

  test("carry into the next day when the edition was not finished", async () => {
    const appearance = { builtAt: now - DAY, finishedAt: null };
    expect((await buildDraftAfterAppearance(createReport(25), appearance)).stories).toHaveLength(1);
  });

  test("do not carry into the next day when the edition was finished", async () => {
    const appearance = { builtAt: now - DAY, finishedAt: now - DAY + HOUR };
    expect((await buildDraftAfterAppearance(createReport(25), appearance)).stories).toEqual([]);
  });

  test("expire after 48 hours", async () => {
    const appearance = { builtAt: now - DAY, finishedAt: null };
    expect((await buildDraftAfterAppearance(createReport(49), appearance)).stories).toEqual([]);
  });

  test("do not return when another device finished the paper yesterday", async () => {
    const remoteProgress = { builtAt: now - DAY, finishedAt: now - DAY + HOUR };
    const skipped = createReport(25, { firstSeenAt: now });
    const later = createReport(23.5, { firstSeenAt: now });
    expect(getLeadIds(await buildDraft([skipped, later], { remoteProgress }))).toEqual([later.id]);
  });

  test("are not hidden by a device whose clock is days fast", async () => {
    const remoteProgress = { builtAt: now + 3 * DAY, finishedAt: now + 3 * DAY };
    expect((await buildDraft([createReport(1)], { remoteProgress })).stories).toHaveLength(1);
  });

  test("never expire when they are newsletters", async () => {
    const newsletter = createReport(500, { kind: "newsletter" });
    const appearance = { builtAt: now - DAY, finishedAt: now - DAY + HOUR };
    expect((await buildDraftAfterAppearance(newsletter, appearance)).stories).toHaveLength(1);
  });
});

describe("the cap", () => {
  const busyReports = Array.from({ length: 70 }, (_, index) =>
    createReport(index / 100, { newsroomKey: "busy.example" }),
  );

  test("reports the stories that it left out", async () => {
    const draft = await buildDraft(busyReports);
    expect([draft.stories.length, draft.overflowCount]).toEqual([MAX_STORY_COUNT, 10]);
  });

  test("keeps a quiet source's newest story", async () => {
    const quietReport = createReport(30);
    expect(getLeadIds(await buildDraft([...busyReports, quietReport]))).toContain(quietReport.id);
  });

  test("keeps every newsletter", async () => {
    const newsletters = [40, 41].map((hoursAgo) =>
      createReport(hoursAgo, { kind: "newsletter", newsroomKey: "mailbox" }),
    );
    expect(getLeadIds(await buildDraft([...busyReports, ...newsletters])).slice(-2)).toEqual(
      newsletters.map((item) => item.id),
    );
  });

  test("applies after muting", async () => {
    const mutedReport = createReport(0, { title: "L’ÉLECTION approche" });
    const draft = await buildDraft([mutedReport, ...busyReports], { mutedPhrases: ["election"] });
    expect(draft).toMatchObject({ mutedCount: 1, overflowCount: 10 });
  });
});
