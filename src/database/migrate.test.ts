import { copyFileSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { createTestDatabase } from "@test/createTestDatabase";
import { openTestConnection } from "@test/openTestConnection";

import { parseSearchQuery } from "@/domain/search/searchQuery";

import { createDatabase } from "./database";
import { getCurrentEdition } from "./repositories/editions";
import { getEntitlement } from "./repositories/entitlement";
import { getShelfPage } from "./repositories/libraryEntries";
import { countOutboxEntries } from "./repositories/outbox";
import { getPaper } from "./repositories/papers";
import { getReadingPosition } from "./repositories/readingPositions";
import { searchHighlights, searchStories } from "./repositories/search";
import { getSettings } from "./repositories/settings";

/** A released database. It is never regenerated: a schema change needs a new migration. */
const FIXTURE_PATH = join(__dirname, "../../test/fixtures/databaseVersion6.sqlite3");

let directory;
let connection;
let database;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), "endpaper-"));
  const filePath = join(directory, "database.sqlite3");
  copyFileSync(FIXTURE_PATH, filePath);
  connection = openTestConnection(filePath);
  database = createDatabase(async () => connection);
});

afterEach(() => {
  connection.close();
  rmSync(directory, { recursive: true });
});

describe("a version 6 database", () => {
  test("migrates to the schema of a new one", async () => {
    const sql = "SELECT name, sql FROM sqlite_schema ORDER BY name";
    expect(await database.select(sql)).toEqual(await createTestDatabase().select(sql));
  });

  test("keeps the paper, its edition and the reader's progress", async () => {
    expect((await getPaper(database, "default")).sourceIds).toEqual(["harbour"]);
    expect((await getCurrentEdition(database, "default")).cards).toMatchObject([
      { lead: { title: "Pier reopens" }, repeatCount: 1, isRead: true },
    ]);
    expect(await getReadingPosition(database, "pier")).toBe(9);
  });

  test("keeps the library and its search indexes", async () => {
    const terms = parseSearchQuery("tide");
    expect((await getShelfPage(database, { shelfId: "saved" }, 5)).entries).toMatchObject([
      { item: { id: "pier" } },
    ]);
    expect((await searchStories(database, "today", terms, 5)).stories).toMatchObject([
      { text: "The tide turned at noon." },
    ]);
    expect((await searchHighlights(database, terms, 5)).highlights).toMatchObject([
      { note: "Check the tables" },
    ]);
  });

  test("keeps the settings, the unlock and the edits that await a push", async () => {
    expect((await getSettings(database)).textSize).toBe(22);
    expect((await getEntitlement(database)).unlocked).toBe(true);
    expect(await countOutboxEntries(database)).toBe(7);
  });
});
