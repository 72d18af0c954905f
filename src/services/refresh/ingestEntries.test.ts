import { createTestDatabase } from "@test/createTestDatabase";
import { createParagraphs } from "@test/factories";

import { getItem, getItemBlocks, saveExtractionFailure } from "@/database/repositories/items";
import { addAddressToReadLater } from "@/database/repositories/libraryEntries";

import { ingestEntries } from "./ingestEntries";

const SOURCE = { id: "harbour", title: "Harbour Post" };
const BLOCKS = createParagraphs("The pier reopened on Monday.");

function createEntry({ id, url }, overrides = {}) {
  return {
    id,
    url,
    kind: "article",
    title: "Pier reopens",
    author: null,
    publishedAt: Date.now(),
    declaredLanguage: "en",
    imageUrl: null,
    newsroomKey: "harbour.example",
    contentWarning: null,
    content: { type: "blocks", blocks: BLOCKS },
    ...overrides,
  };
}

test("a feed's full text fills a kept address whose page is blocked", async () => {
  const database = createTestDatabase();
  const item = await addAddressToReadLater(database, "https://harbour.example/pier");
  await saveExtractionFailure(database, item.id, "blocked");
  await ingestEntries(database, SOURCE, [createEntry(item)]);
  expect(await getItem(database, item.id)).toMatchObject({
    kind: "article",
    title: "Pier reopens",
    extractionState: "ok",
  });
  expect(await getItemBlocks(database, item.id)).toEqual(BLOCKS);
});

test("a channel's entry names a video that was kept by its address", async () => {
  const database = createTestDatabase();
  const item = await addAddressToReadLater(database, "https://www.youtube.com/watch?v=abcdefghijk");
  const identity = { kind: "video", newsroomKey: "youtube:harbour" };
  await ingestEntries(database, SOURCE, [createEntry(item, identity)]);
  expect(await getItem(database, item.id)).toMatchObject({ ...identity, title: "Pier reopens" });
});
