import { createTestDatabase } from "@test/createTestDatabase";
import { createItem, createParagraphs } from "@test/factories";
import { openTestConnection } from "@test/openTestConnection";

import { createDatabase } from "./database";
import { migrate } from "./migrate";
import { getItem, saveItem } from "./repositories/items";
import { deleteRecords, getRecords, putRecords, updateRecord } from "./repositories/records";

const shelf = { id: "energy", name: "Energy", createdAt: 1 };

afterEach(() => jest.restoreAllMocks());

describe("transactions", () => {
  test("a failure rolls back and notifies nobody", async () => {
    const database = createTestDatabase();
    const listener = jest.fn();
    database.subscribe(listener);
    const failingWrite = database.transaction(async (transaction) => {
      await putRecords(transaction, "shelf", [shelf]);
      throw new Error("interrupted");
    });
    await expect(failingWrite).rejects.toThrow("interrupted");
    expect(await getRecords(database, "shelf")).toEqual([]);
    expect(listener).not.toHaveBeenCalled();
  });

  test("full storage fails the write and keeps the stored data usable", async () => {
    const database = createTestDatabase();
    await putRecords(database, "shelf", [shelf]);
    await database.select("PRAGMA max_page_count = 1");
    const item = createItem({ blocks: createParagraphs("word ".repeat(100_000)) });
    await expect(saveItem(database, item)).rejects.toThrow(/disk is full/);
    expect(await getItem(database, item.id)).toBeNull();
    expect(await getRecords(database, "shelf")).toEqual([shelf]);
  });

  test("a database that failed to open is opened again at the next use", async () => {
    const openConnection = jest
      .fn(async () => openTestConnection())
      .mockRejectedValueOnce(new Error("locked"));
    const database = createDatabase(openConnection);
    await expect(getRecords(database, "shelf")).rejects.toThrow("locked");
    expect(await getRecords(database, "shelf")).toEqual([]);
  });
});

describe("migrations", () => {
  const createFirst = "CREATE TABLE first (value)";
  const createSecond = "CREATE TABLE second (value)";

  test("an interrupted migration leaves the previous version, and completes later", async () => {
    const connection = openTestConnection();
    await expect(migrate(connection, [createFirst, `${createSecond}; INVALID`])).rejects.toThrow();
    expect(await connection.select("PRAGMA user_version", [])).toEqual([{ user_version: 1 }]);
    await migrate(connection, [createFirst, createSecond]);
    expect(await connection.select("SELECT * FROM second", [])).toEqual([]);
  });

  test("a database from a newer release is refused", async () => {
    const connection = openTestConnection();
    await migrate(connection, [createFirst, createSecond]);
    await expect(migrate(connection, [createFirst])).rejects.toThrow("version 2 is newer");
  });
});

describe("records", () => {
  test("an edit is stamped later than its predecessor when the clock was set back", async () => {
    const database = createTestDatabase();
    jest.spyOn(Date, "now").mockReturnValue(5_000);
    await putRecords(database, "shelf", [shelf]);
    jest.spyOn(Date, "now").mockReturnValue(1_000);
    await updateRecord(database, "shelf", shelf.id, { name: "Power" });
    expect(await database.select("SELECT updated_at FROM records")).toEqual([
      { updated_at: 5_001 },
    ]);
  });

  test("a deletion is a tombstone in the outbox", async () => {
    const database = createTestDatabase();
    await putRecords(database, "shelf", [shelf]);
    await deleteRecords(database, "shelf", [shelf.id]);
    expect(await database.select("SELECT id, data FROM outbox NATURAL JOIN records")).toEqual([
      { id: shelf.id, data: null },
    ]);
  });

  test("a local kind never enters the outbox", async () => {
    const database = createTestDatabase();
    await putRecords(database, "storySplit", [{ id: "item", splitAt: 1 }]);
    expect(await database.select("SELECT * FROM outbox")).toEqual([]);
  });

  test("text with quotes, NUL and a lone surrogate is stored unchanged", async () => {
    const database = createTestDatabase();
    const record = { ...shelf, name: "'\"\\ \0 \ud83d 😀" };
    await putRecords(database, "shelf", [record]);
    expect(await getRecords(database, "shelf")).toEqual([record]);
  });
});
