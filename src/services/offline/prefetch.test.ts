import { createImageServices } from "@test/createImageServices";
import { createItem } from "@test/factories";
import { storeEdition, storeHighlight, storeItem } from "@test/storeLibrary";

import { getItem, saveItem } from "@/database/repositories/items";
import { addToShelf } from "@/database/repositories/libraryEntries";
import type { Block } from "@/domain/content/blocks";
import { ServerUnreachableError } from "@/services/api/errors";

import { createImagePrefetcher, createMissingItems } from "./prefetch";

const createFigure = (url: string): Block => ({ type: "figure", url, alt: "", caption: [] });

function createFixture() {
  const services = createImageServices();
  return { ...services, prefetchImages: createImagePrefetcher(services, () => true) };
}

test("stores leads, other versions and kept items, then figures, two at a time", async () => {
  const { database, server, prefetchImages } = createFixture();
  await storeEdition(database, [await storeItem(database, { imageUrl: "past" })]);
  await addToShelf(database, "saved", await storeItem(database, { imageUrl: "kept" }));
  const first = await storeItem(database, { imageUrl: "first", blocks: [createFigure("figure")] });
  await storeItem(database, { imageUrl: "version", storyId: first.id });
  await storeEdition(database, [first, await storeItem(database, { imageUrl: "second" })]);

  await prefetchImages();

  expect(server.requestedUrls).toEqual(["first", "second", "version", "kept", "figure"]);
  expect(server.maxRunningCount).toBe(2);
});

test("never requests the images of a newsletter", async () => {
  const { database, server, prefetchImages } = createFixture();
  const blocks = [createFigure("tracker")];
  const newsletter = await storeItem(database, { kind: "newsletter", blocks });
  await storeEdition(database, [newsletter]);
  await addToShelf(database, "saved", newsletter);

  await prefetchImages();

  expect(server.requestedUrls).toEqual([]);
});

test("waits while the setting forbids downloads or the server is unreachable", async () => {
  const { database, server, prefetchImages } = createFixture();
  await storeEdition(database, [await storeItem(database, { imageUrl: "lead" })]);

  server.isDownloadAllowed = false;
  await prefetchImages();
  Object.assign(server, { isDownloadAllowed: true, isReachable: false });
  await expect(prefetchImages()).rejects.toThrow(ServerUnreachableError);
  expect(server.requestedUrls).toEqual([]);

  server.isReachable = true;
  await prefetchImages();
  expect(server.requestedUrls).toEqual(["lead"]);
});

test("continues past a broken image, and does not request it again", async () => {
  const { database, server, prefetchImages } = createFixture();
  const blocks = [createFigure("figure")];
  await storeEdition(database, [await storeItem(database, { imageUrl: "broken", blocks })]);

  await prefetchImages();
  await prefetchImages();

  expect(server.requestedUrls).toEqual(["broken", "figure"]);
});

test("stores the figures that a later extraction adds", async () => {
  const { database, server, prefetchImages } = createFixture();
  const item = await storeItem(database, { imageUrl: "lead", extractionState: "pending" });
  await storeEdition(database, [item]);
  await prefetchImages();

  await saveItem(database, { ...item, extractionState: "ok", blocks: [createFigure("figure")] });
  await prefetchImages();

  expect(server.requestedUrls).toEqual(["lead", "figure"]);
});

test("shows the stored thumbnail when the full image cannot be fetched", async () => {
  const { images, server } = createFixture();
  const thumbnail = await images.loadImage({ url: "lead", size: "thumbnail" });
  server.isReachable = false;
  expect(await images.loadImage({ url: "lead", size: "full" })).toEqual(thumbnail);
});

test("creates the items of synced records that have an address", async () => {
  const services = createFixture();
  const article = createItem();
  await storeHighlight(services.database, article);
  await addToShelf(services.database, "saved", createItem({ kind: "newsletter", url: null }));

  expect(await createMissingItems(services)).toBe(1);
  expect(await getItem(services.database, article.id)).toMatchObject({
    title: article.title,
    extractionState: "pending",
  });
  expect(await createMissingItems(services)).toBe(0);
});
