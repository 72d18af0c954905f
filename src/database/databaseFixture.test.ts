import { copyFileSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { createTestDatabase } from "@test/createTestDatabase";
import { openTestConnection } from "@test/openTestConnection";

import { getPlainText } from "@/domain/content/blocks";
import { READ_LATER_SHELF_ID, SAVED_SHELF_ID } from "@/domain/library";
import { DEFAULT_PAPER_ID } from "@/domain/papers/paper";
import { parseSearchQuery } from "@/domain/search/searchQuery";

import { createDatabase } from "./database";
import { MIGRATIONS } from "./migrations";
import { getCurrentEdition, getEdition } from "./repositories/editions";
import { getEntitlement } from "./repositories/entitlement";
import { getItemHighlights } from "./repositories/highlights";
import { getItem, getItemBlocks } from "./repositories/items";
import { countShelfEntries, getShelfPage } from "./repositories/libraryEntries";
import { getMailSenders } from "./repositories/mailSenders";
import { getActiveMutes } from "./repositories/mutes";
import { countOutboxEntries } from "./repositories/outbox";
import { getPaper } from "./repositories/papers";
import { getReadingPosition } from "./repositories/readingPositions";
import { searchHighlights, searchStories } from "./repositories/search";
import { getSettings } from "./repositories/settings";
import { getShelves } from "./repositories/shelves";
import { listSiteSessions } from "./repositories/siteSessions";
import { getSources } from "./repositories/sources";

/** Written at schema version 6. Never regenerate it: it stands for the devices of that release. */
const FIXTURE_PATH = "test/fixtures/databaseVersion6.sqlite3";

const directory = mkdtempSync(join(tmpdir(), "database-fixture-"));
const copyPath = join(directory, "copy.sqlite3");
copyFileSync(FIXTURE_PATH, copyPath);
const connection = openTestConnection(copyPath);
const database = createDatabase(async () => connection);

afterAll(() => {
  connection.close();
  rmSync(directory, { recursive: true });
});

describe("a database of schema version 6", () => {
  test("migrates to an intact database of the current version", async () => {
    expect(await database.select("PRAGMA user_version")).toEqual([
      { user_version: MIGRATIONS.length },
    ]);
    expect(await database.select("PRAGMA integrity_check")).toEqual([{ integrity_check: "ok" }]);
    expect(await database.select("PRAGMA foreign_key_check")).toEqual([]);
  });

  test("migrates to the schema of a new database", async () => {
    const sql = "SELECT name, sql FROM sqlite_schema ORDER BY name";
    expect(await database.select(sql)).toEqual(await createTestDatabase().select(sql));
  });

  test("keeps its sources and papers", async () => {
    expect(await getSources(database)).toMatchObject([
      { title: "Harbour Times", lastFetchedAt: expect.any(Number) },
      { title: "Le Littoral", url: "https://littoral.example/feed.xml" },
    ]);
    expect((await getPaper(database, DEFAULT_PAPER_ID))?.sourceIds).toHaveLength(2);
    expect(await getPaper(database, "transport")).toMatchObject({ topicKeywords: ["ferry"] });
  });

  test("keeps its current and past editions", async () => {
    const edition = await getCurrentEdition(database, DEFAULT_PAPER_ID);
    expect(edition?.cards.map(({ versions }) => versions.map(({ id }) => id))).toEqual([
      ["ferry", "ferry-fr"],
      ["tolls"],
      ["letter"],
    ]);
    expect(await getEdition(database, 1)).toMatchObject({
      finishedAt: expect.any(Number),
      cards: [{ lead: { id: "school" }, isRead: true }],
    });
  });

  test("keeps an article with its reading position", async () => {
    expect((await getItem(database, "school"))?.title).toBe("L’école rouvre au cœur du marché");
    expect(getPlainText(await getItemBlocks(database, "school"))).toBe(
      "Quand la marée monte, le quai se vide.\nLes élèves reviennent lundi.",
    );
    expect(await getReadingPosition(database, "school")).toBe(39);
  });

  test("keeps a highlight with its note", async () => {
    expect(await getItemHighlights(database, "school")).toMatchObject([
      { text: "la marée monte", startOffset: 6, note: "مدّ 🌊" },
    ]);
  });

  test("keeps its shelves, and a deleted one stays deleted", async () => {
    expect(await getShelves(database)).toMatchObject([{ id: "schools", name: "Schools" }]);
  });

  test.each([
    [SAVED_SHELF_ID, "ferry"],
    [READ_LATER_SHELF_ID, "tolls"],
    ["schools", "school"],
  ])("keeps the entry of the shelf %s", async (shelfId, id) => {
    expect((await getShelfPage(database, { shelfId }, 10)).entries).toMatchObject([
      { item: { id } },
    ]);
    expect(await countShelfEntries(database, shelfId)).toBe(1);
  });

  test("finds stories and highlights", async () => {
    const terms = parseSearchQuery("maree");
    expect((await searchStories(database, "past", terms, 5)).stories).toMatchObject([
      { item: { id: "school" } },
    ]);
    expect((await searchHighlights(database, terms, 5)).highlights).toMatchObject([{ id: "tide" }]);
  });

  test("keeps the reader's choices", async () => {
    expect((await getSettings(database)).textSize).toBe(21);
    expect((await getEntitlement(database)).unlocked).toBe(true);
    expect(await getActiveMutes(database)).toMatchObject([{ phrase: "regatta" }]);
    expect(await getMailSenders(database)).toMatchObject([{ name: "Tideline", messageCount: 1 }]);
    expect(await listSiteSessions(database)).toMatchObject([{ domain: "harbour.example" }]);
  });

  test("keeps the changes that were not synced", async () => {
    expect(await countOutboxEntries(database)).toBe(15);
  });
});
