import { createTestDatabase } from "@test/createTestDatabase";
import { createMemoryImageFiles } from "@test/createTestServices";
import { storeItem } from "@test/storeLibrary";

import { addToShelf } from "@/database/repositories/libraryEntries";
import { createImagePrefetcher } from "@/services/offline/prefetch";

import { deleteMissingImageRows } from "./deleteMissingImageRows";
import { createImageService } from "./imageService";

/** Runs a launch with `files`, and resolves to the URLs that it downloaded. */
async function launchWithFiles(database, files) {
  const requestedUrls = [];
  const images = createImageService({
    database,
    files,
    canDownloadImages: () => true,
    async fetchImage(url) {
      requestedUrls.push(url);
      return { bytes: new Uint8Array(1), naturalWidth: 800, naturalHeight: 600 };
    },
  });
  await deleteMissingImageRows(database, files);
  await createImagePrefetcher({ database, images }, () => true)();
  return requestedUrls;
}

let database;
let files;

beforeEach(async () => {
  database = createTestDatabase();
  files = createMemoryImageFiles();
  await addToShelf(database, "saved", await storeItem(database, { imageUrl: "lead" }));
  await launchWithFiles(database, files);
});

test("a saved item's image is downloaded again after a restore without files", async () => {
  expect(await launchWithFiles(database, createMemoryImageFiles())).toEqual(["lead"]);
});

test("an image whose file exists is not downloaded again", async () => {
  expect(await launchWithFiles(database, files)).toEqual([]);
});
