import fc from "fast-check";

import { createTestDatabase } from "@test/createTestDatabase";
import { createParagraphs } from "@test/factories";
import { storeEdition, storeHighlight, storeItem } from "@test/storeLibrary";

import type { Database } from "@/database/database";
import { parseSearchQuery } from "@/domain/search/searchQuery";

import { addToShelf } from "./libraryEntries";
import { deleteRecords, updateRecord } from "./records";
import { searchHighlights, searchStories, type StoryGroup } from "./search";

let database: Database;
beforeEach(() => {
  database = createTestDatabase();
});

function storeText(id: string, text: string, overrides = {}) {
  return storeItem(database, { id, blocks: createParagraphs(text), ...overrides });
}

async function findIds(group: StoryGroup, query: string, limit = 10): Promise<string[]> {
  const { stories } = await searchStories(database, group, parseSearchQuery(query), limit);
  return stories.map(({ item }) => item.id);
}

describe("matching", () => {
  test.each([
    ["L’École rouvre au cœur du marché", "ECOLE coeur"],
    ["The ecole opens", "école"],
    ["Hydropower from the north", "hy n"],
    ["افتتحت المدرسة أبوابها", "مدرسة"],
    ["افتتحت مدرسة جديدة", "المدرسة"],
    ["ذهب للمدرسةِ أحمد", "المدرسه احمد"],
    ["五国同意共享电网协议", "电网，共享"],
    ["Near or not, and far", 'NEAR( "OR" -not* AND'],
    ["The title: a body of work", "title:a ^body"],
  ])("finds %j with %j", async (text, query) => {
    await storeEdition(database, [await storeText("match", text), await storeText("other", "Zzz")]);
    expect(await findIds("today", query)).toEqual(["match"]);
  });

  test.each([
    ["Power lines", "power OR grid"],
    ["Power lines", "ower"],
    ["电力和网络", "电网"],
    ["مصنع جديد", "المص"],
  ])("does not find %j with %j", async (text, query) => {
    await storeEdition(database, [await storeText("item", text)]);
    expect(await findIds("today", query)).toEqual([]);
  });

  test("accepts any query", async () => {
    await storeEdition(database, [await storeText("item", "Text")]);
    const query = fc.oneof(fc.string(), fc.string({ unit: "binary" }));
    await fc.assert(
      fc.asyncProperty(query, async (text) => {
        await expect(findIds("today", `${text} absent`)).resolves.toEqual([]);
      }),
      { seed: 1 },
    );
  });
});

describe("stories", () => {
  test("separates current editions from earlier ones and the library", async () => {
    const carried = await storeText("carried", "tide");
    await storeEdition(database, [await storeText("earlier", "tide"), carried]);
    await addToShelf(database, "saved", await storeText("saved", "tide"));
    await storeText("unreached", "tide");
    await storeEdition(database, [carried]);

    expect(await findIds("today", "tide")).toEqual(["carried"]);
    expect(await findIds("past", "tide")).toEqual(["saved", "earlier"]);
  });

  test("treats the last edition of a deleted paper as past", async () => {
    await storeEdition(database, [await storeText("item", "tide")], { paperId: "work" });
    await deleteRecords(database, "paper", ["work"]);
    expect(await findIds("past", "tide")).toEqual(["item"]);
  });

  test("gives one version of a story: the lead, unless only another one matches", async () => {
    await storeEdition(database, [await storeText("lead", "tide")]);
    await storeText("french", "tide marée", { storyId: "lead" });

    expect(await findIds("today", "tide")).toEqual(["lead"]);
    expect(await findIds("today", "maree")).toEqual(["french"]);
  });

  test("lists headline matches first, then the newest", async () => {
    await storeEdition(database, [
      await storeText("headline", "Text", { title: "Tide" }),
      await storeText("older", "tide"),
      await storeText("newer", "tide"),
    ]);
    expect(await findIds("today", "tide")).toEqual(["headline", "newer", "older"]);
  });

  test("fills a page although one story has many versions", async () => {
    const leads = [await storeText("a", "tide"), await storeText("b", "tide")];
    await storeEdition(database, [...leads, await storeText("c", "tide")]);
    for (let index = 0; index < 30; index++) await storeText(`c${index}`, "tide", { storyId: "c" });

    const page = await searchStories(database, "today", parseSearchQuery("tide"), 2);

    expect(page.stories.map(({ item }) => item.storyId)).toEqual(["c", "b"]);
    expect(page.hasMore).toBe(true);
  });

  test("dates a past story by its last edition, unless the reader kept it", async () => {
    const items = [await storeText("archived", "tide"), await storeText("kept", "tide")];
    await storeEdition(database, items, { builtAt: 1_000 });
    await storeEdition(database, items, { builtAt: 2_000 });
    await storeEdition(database, []);
    await storeHighlight(database, items[1]!);

    const { stories } = await searchStories(database, "past", parseSearchQuery("tide"), 5);

    expect(stories).toMatchObject([
      { item: { id: "kept" }, archivedAt: null, editionId: null },
      { item: { id: "archived" }, archivedAt: 2_000, editionId: 2 },
    ]);
  });
});

describe("highlights", () => {
  const countMatches = async (query: string) =>
    (await searchHighlights(database, parseSearchQuery(query), 500)).highlights.length;

  test("follows edits of the note, and deletion", async () => {
    const item = await storeItem(database);
    const { id } = await storeHighlight(database, item, { text: "La marée", note: "Old" });
    expect(await countMatches("maree old")).toBe(1);

    await updateRecord(database, "highlight", id, { note: "New" });
    expect([await countMatches("old"), await countMatches("new")]).toEqual([0, 1]);

    await deleteRecords(database, "highlight", [id]);
    expect(await countMatches("maree")).toBe(0);
  });

  test("indexes more highlights than fit in one batch", async () => {
    const item = await storeItem(database);
    for (let index = 0; index < 210; index++) {
      await storeHighlight(database, item, { id: `highlight-${index}` });
    }
    expect(await countMatches("passage")).toBe(210);
  });
});
