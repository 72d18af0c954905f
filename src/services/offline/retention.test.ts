import { createImageServices } from "@test/createImageServices";
import { storeEdition, storeHighlight, storeItem } from "@test/storeLibrary";

import { addToShelf } from "@/database/repositories/libraryEntries";
import { putRecords } from "@/database/repositories/records";
import { evictItems } from "@/database/repositories/storage";
import { DAY, HOUR } from "@/domain/time";

import { createImagePrefetcher } from "./prefetch";
import { clearCache, evictExpiredEntries } from "./retention";

function createFixture() {
  const services = createImageServices();
  const selectValues = async (sql: string) =>
    (await services.database.select<{ value: string }>(sql)).map((row) => row.value).sort();
  let now = Date.now();
  jest.spyOn(Date, "now").mockImplementation(() => now);
  return {
    ...services,
    advanceClock: (milliseconds: number) => (now += milliseconds),
    getItemIds: () => selectValues("SELECT id AS value FROM items"),
    getImageUrls: () => selectValues("SELECT url AS value FROM cached_images"),
  };
}

afterEach(() => jest.restoreAllMocks());

describe.each([evictExpiredEntries, clearCache])("%p", (evict) => {
  test("deletes only old items that reached no edition, shelf or highlight", async () => {
    const services = createFixture();
    const { database } = services;
    await storeEdition(database, [await storeItem(database, { id: "lead" })]);
    await storeEdition(database, []);
    await storeItem(database, { id: "version", storyId: "lead" });
    await addToShelf(database, "deleted-shelf", await storeItem(database, { id: "shelved" }));
    await storeHighlight(database, await storeItem(database, { id: "highlighted" }));
    await storeItem(database, { id: "unreadLetter", kind: "newsletter" });
    await storeItem(database, { id: "readLetter", kind: "newsletter" });
    await putRecords(database, "readState", [{ id: "readLetter", readAt: 1 }]);
    await storeItem(database, { id: "unreached" });
    services.advanceClock(31 * DAY);
    await storeItem(database, { id: "recent" });

    await evict(services);

    expect(await services.getItemIds()).toEqual(
      ["lead", "version", "shelved", "highlighted", "unreadLetter", "recent"].sort(),
    );
  });

  test("deletes old images except those of current and kept items", async () => {
    const services = createFixture();
    const { database } = services;
    const blocks = [{ type: "figure" as const, url: "keptFigure", alt: "", caption: [] }];
    await addToShelf(database, "saved", await storeItem(database, { imageUrl: "kept", blocks }));
    await storeEdition(database, [await storeItem(database, { imageUrl: "past" })]);
    await storeEdition(database, [await storeItem(database, { imageUrl: "current" })]);
    for (const url of ["kept", "keptFigure", "past", "current"]) {
      await services.images.storeImage(url);
    }
    services.advanceClock(31 * DAY);

    await evict(services);

    expect(await services.getImageUrls()).toEqual(["current", "kept", "keptFigure"]);
  });
});

test("evicts the oldest images beyond the budget, at most once a day", async () => {
  const services = createFixture();
  await evictExpiredEntries(services);
  for (const url of ["first", "second", "third"]) {
    await services.images.storeImage(url);
    services.advanceClock(HOUR);
  }
  await services.database.run("UPDATE cached_images SET byte_count = 100e6");

  await evictExpiredEntries(services);
  expect(await services.getImageUrls()).toHaveLength(3);

  services.advanceClock(DAY);
  await evictExpiredEntries(services);
  expect(await services.getImageUrls()).toEqual(["second", "third"]);
});

test("spares an item that was kept after it was selected for eviction", async () => {
  const { database, getItemIds } = createFixture();
  await addToShelf(database, "saved", await storeItem(database, { id: "kept" }));
  await evictItems(database, ["kept"]);
  expect(await getItemIds()).toEqual(["kept"]);
});

test("stores cleared images again once their item is kept", async () => {
  const services = createFixture();
  const prefetchImages = createImagePrefetcher(services, () => true);
  const item = await storeItem(services.database, { imageUrl: "lead" });
  await storeEdition(services.database, [item]);
  await prefetchImages();
  await storeEdition(services.database, []);
  await clearCache(services);

  await addToShelf(services.database, "saved", item);
  await prefetchImages();

  expect(await services.getImageUrls()).toEqual(["lead"]);
});
