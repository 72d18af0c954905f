import { createFakeSyncServer } from "@test/createFakeSyncServer";
import {
  createHighlight,
  createIds,
  createSyncDevice,
  pairDevices,
  putHighlights,
  syncDevices,
} from "@test/createSyncDevice";
import { createTestDatabase } from "@test/createTestDatabase";
import fc from "fast-check";
import { readFileSync } from "node:fs";

import { getLiveRecords } from "@/database/repositories/backup";
import { getEntitlement, setEntitlement } from "@/database/repositories/entitlement";
import { countOutboxEntries } from "@/database/repositories/outbox";
import { getPaper } from "@/database/repositories/papers";
import { deleteRecords, getRecord, getRecords, putRecords } from "@/database/repositories/records";
import { BackupError, MAX_BACKUP_BYTES } from "@/domain/backup/backupFile";

import { exportBackup, restoreBackup } from "./backup";

const FIXTURE = readFileSync("test/fixtures/backupVersion1.json", "utf8");
const FIXTURE_RECORDS = JSON.parse(FIXTURE).records;
const UNLOCK = { unlocked: true, source: "purchase", verifiedAt: 1 };

const restoreText = (database, text) => restoreBackup(database, Buffer.from(text));
const changeFixture = (changes) => JSON.stringify({ ...JSON.parse(FIXTURE), ...changes });
const appendRecord = (record) => changeFixture({ records: [...FIXTURE_RECORDS, record] });

describe("reading", () => {
  test("a version 1 file opens, and its synced records enter the outbox", async () => {
    const database = createTestDatabase();
    expect(await restoreText(database, FIXTURE)).toBe(12);
    expect(await getPaper(database, "p1")).toMatchObject({ name: "Work", sourceIds: ["f1"] });
    expect(await countOutboxEntries(database)).toBe(10);
  });

  test.each([
    ["a byte order mark", Buffer.from(`\ufeff${FIXTURE}`)],
    ["CRLF line endings", Buffer.from(FIXTURE.replaceAll("\n", "\r\n"))],
    ["UTF-16LE", Buffer.from(`\ufeff${FIXTURE}`, "utf16le")],
    ["UTF-16BE", Buffer.from(`\ufeff${FIXTURE}`, "utf16le").swap16()],
  ])("a file saved with %s gives the same records", async (_, bytes) => {
    const database = createTestDatabase();
    await restoreBackup(database, bytes);
    expect(await getLiveRecords(database)).toEqual(FIXTURE_RECORDS);
  });

  test.each([
    ["an empty file", "foreign", ""],
    ["an OPML file", "foreign", '<opml version="2.0"/>'],
    ["other JSON", "foreign", '{"version":1,"records":[]}'],
    ["a later version", "newer", changeFixture({ version: 2, records: null })],
    ["a truncated file", "damaged", FIXTURE.slice(0, -200)],
    [
      "a file converted to Latin-1",
      "damaged",
      Buffer.from(FIXTURE.replace(/[^\0-\xff]/g, "?"), "latin1"),
    ],
    ["an invalid field", "damaged", FIXTURE.replace('"splitAt"', '"other"')],
    [
      "a script address",
      "damaged",
      FIXTURE.replace("https://littoral.example/ecole", "javascript:1"),
    ],
    ["a tombstone", "damaged", appendRecord({ kind: "shelf", id: "a", updatedAt: 1, data: null })],
    [
      "an entitlement",
      "damaged",
      appendRecord({ kind: "entitlement", id: "unlock", updatedAt: 1, data: UNLOCK }),
    ],
    ["an oversized file", "tooLarge", Buffer.alloc(MAX_BACKUP_BYTES + 1)],
  ])("%s is refused as %s and changes nothing", async (_, code, content) => {
    const database = createTestDatabase();
    await expect(restoreText(database, content)).rejects.toMatchObject({ code });
    expect(await getLiveRecords(database)).toEqual([]);
    expect((await getEntitlement(database)).unlocked).toBe(false);
  });

  test("a corrupted file is either restored or refused without a change", async () => {
    const database = createTestDatabase();
    const edit = fc.tuple(fc.nat(FIXTURE.length), fc.nat(20), fc.uint8Array({ maxLength: 4 }));
    const property = fc.asyncProperty(edit, async ([index, length, insertion]) => {
      const bytes = Buffer.from(FIXTURE);
      const corrupted = Buffer.concat([
        bytes.subarray(0, index),
        insertion,
        bytes.subarray(index + length),
      ]);
      const previousRecords = await getLiveRecords(database);
      await restoreBackup(database, corrupted).catch(async (error) => {
        expect(error).toBeInstanceOf(BackupError);
        expect(await getLiveRecords(database)).toEqual(previousRecords);
      });
    });
    await fc.assert(property, { seed: 6, numRuns: 300 });
  });
});

describe("exporting", () => {
  test("holds neither the unlock nor deleted records", async () => {
    const database = createTestDatabase();
    await setEntitlement(database, "billing", UNLOCK);
    await deleteRecords(database, "highlight", ["a"]);
    expect(JSON.parse(await exportBackup(database))).toEqual({
      format: "endpaper-backup",
      version: 1,
      exportedAt: expect.any(String),
      records: [],
    });
  });

  test("any text survives an export and a restore", async () => {
    const notesArbitrary = fc.array(fc.string({ unit: "binary" }), { maxLength: 20 });
    const property = fc.asyncProperty(notesArbitrary, async (notes) => {
      const [origin, destination] = [createTestDatabase(), createTestDatabase()];
      const highlights = createIds(notes.length).map((id, index) =>
        createHighlight(id, notes[index]),
      );
      await putRecords(origin, "highlight", highlights);
      await restoreText(destination, await exportBackup(origin));
      expect(await getRecords(destination, "highlight")).toEqual(highlights);
    });
    await fc.assert(property, { seed: 6, numRuns: 20 });
  });
});

describe("merging", () => {
  test("the later version of a record wins in either direction", async () => {
    const database = createTestDatabase();
    await putHighlights(database, ["a"], "earlier");
    const earlierBackup = await exportBackup(database);
    await putHighlights(database, ["a"], "later");
    expect(await restoreText(database, earlierBackup)).toBe(0);

    const staleDatabase = createTestDatabase();
    await restoreText(staleDatabase, earlierBackup);
    await restoreText(staleDatabase, await exportBackup(database));
    expect((await getRecord(staleDatabase, "highlight", "a")).note).toBe("later");
  });

  test("a deleted record returns on every linked device, and a newer one stays", async () => {
    const server = createFakeSyncServer();
    const [first, second] = [createSyncDevice(server), createSyncDevice(server)];
    await pairDevices(first, second);
    await putHighlights(first.database, ["deleted"]);
    const backup = await exportBackup(first.database);
    await deleteRecords(first.database, "highlight", ["deleted"]);
    await putHighlights(first.database, ["newer"]);
    await syncDevices(first, second);

    await restoreText(first.database, backup);
    await syncDevices(first, second);
    expect(await second.getIds("highlight")).toEqual(["deleted", "newer"]);
  });

  test("a restore that runs out of storage changes nothing", async () => {
    const [origin, destination] = [createTestDatabase(), createTestDatabase()];
    await putHighlights(origin, createIds(2_500));
    const [{ page_count: pageCount }] = await destination.select("PRAGMA page_count");
    const backup = await exportBackup(origin);
    const [{ page_size: pageSize }] = await destination.select("PRAGMA page_size");
    await destination.select(
      `PRAGMA max_page_count = ${pageCount + Math.round((0.7 * backup.length) / pageSize)}`,
    );
    await expect(restoreText(destination, backup)).rejects.toThrow("disk is full");
    expect(await getLiveRecords(destination)).toEqual([]);
  });
});
