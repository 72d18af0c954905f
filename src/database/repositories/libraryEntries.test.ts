import fc from "fast-check";

import { createTestDatabase } from "@test/createTestDatabase";
import { createItem } from "@test/factories";

import type { Database } from "@/database/database";

import {
  addAddressToReadLater,
  addToShelf,
  countReadLaterEntries,
  countShelfEntries,
  getItemShelfIds,
  getShelfPage,
  moveToShelf,
  removeFromShelf,
  toggleShelfEntry,
  undoLibraryChange,
} from "./libraryEntries";
import { deleteRecords, getRecords } from "./records";
import { createShelf } from "./shelves";
import { applyServerVersions } from "./syncRecords";

const item = createItem();
let database: Database;
beforeEach(() => {
  database = createTestDatabase();
});

test("pages a shelf with the latest entry first", async () => {
  const now = jest.spyOn(Date, "now");
  for (const [index, id] of ["b", "c", "a"].entries()) {
    now.mockReturnValue(index);
    await addToShelf(database, "saved", createItem({ id }));
  }
  now.mockRestore();

  expect(await getShelfPage(database, { shelfId: "saved" }, 2)).toMatchObject({
    entries: [{ itemId: "a" }, { itemId: "c" }],
    hasMore: true,
  });
});

test("counts Read Later by kind", async () => {
  for (const kind of ["article", "post", "video"] as const) {
    await addToShelf(database, "readLater", createItem({ kind }));
  }
  await addToShelf(database, "saved", item);
  expect(await countReadLaterEntries(database)).toEqual({ article: 2, webpage: 0, video: 1 });
});

test("shows an entry of a deleted shelf in Saved once, and removes it from there", async () => {
  const shelfId = await createShelf(database, "Energy");
  await addToShelf(database, shelfId, item);
  await addToShelf(database, "saved", item);
  await deleteRecords(database, "shelf", [shelfId]);

  expect((await getShelfPage(database, { shelfId: "saved" }, 9)).entries).toHaveLength(1);
  await removeFromShelf(database, "saved", item.id);
  expect(await getItemShelfIds(database, item.id)).toEqual([]);
});

test.each([
  ["an empty shelf", ["saved"]],
  ["a shelf that already holds the item", ["saved", "readLater"]],
])("undoes a move to %s exactly", async (_name, shelfIds) => {
  for (const shelfId of shelfIds) await addToShelf(database, shelfId, item);
  const initialEntries = await getRecords(database, "libraryEntry");

  const change = await moveToShelf(database, item.id, "saved", "readLater");
  expect(await getItemShelfIds(database, item.id)).toEqual(["readLater"]);

  await undoLibraryChange(database, change);
  expect(await getRecords(database, "libraryEntry")).toEqual(initialEntries);
});

test("keeps an address that is longer than a title may be", async () => {
  const url = `https://harbour.example/click?token=${"a".repeat(2_000)}`;
  await addAddressToReadLater(database, url);
  expect(await getRecords(database, "libraryEntry")).toMatchObject([{ url }]);
});

test("undoing a toggle returns the entry with its time of saving", async () => {
  const now = jest.spyOn(Date, "now").mockReturnValue(1);
  await toggleShelfEntry(database, "saved", item);
  now.mockRestore();
  const removal = await toggleShelfEntry(database, "saved", item);
  expect(await getItemShelfIds(database, item.id)).toEqual([]);
  await undoLibraryChange(database, removal);
  expect(await getRecords(database, "libraryEntry")).toMatchObject([{ savedAt: 1 }]);
});

test("counts and pages equal those of the stored entries, after any synced changes", async () => {
  const change = fc.record({
    itemId: fc.constantFrom("a", "b", "c", "d", "e", "f"),
    shelfId: fc.constantFrom("readLater", "saved"),
    kind: fc.constantFrom("article", "webpage", "video"),
    isDeleted: fc.boolean(),
  });
  const property = fc.asyncProperty(fc.array(change, { size: "medium" }), async (changes) => {
    const database = createTestDatabase();
    const versions = changes.map(({ isDeleted, ...entry }, index) => ({
      kind: "libraryEntry",
      id: `${entry.shelfId}:${entry.itemId}`,
      updatedAt: index,
      data: isDeleted ? null : { ...entry, savedAt: index },
    }));
    await applyServerVersions(database, versions);

    for (const shelfId of ["readLater", "saved"]) {
      const expected = (await getRecords(database, "libraryEntry"))
        .filter((entry) => entry.shelfId === shelfId)
        .sort((first, second) => second.savedAt - first.savedAt);
      expect(await countShelfEntries(database, shelfId)).toBe(expected.length);
      expect((await getShelfPage(database, { shelfId }, 2)).entries).toMatchObject(
        expected.slice(0, 2),
      );
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 20 });
});
