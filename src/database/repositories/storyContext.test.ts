import { createTestDatabase } from "@test/createTestDatabase";
import { createItem } from "@test/factories";

import { READ_LATER_SHELF_ID } from "@/domain/library";

import { addToShelf } from "./libraryEntries";
import { resolveItem } from "./storyContext";

test("an item that only a library entry refers to is created for extraction", async () => {
  const database = createTestDatabase();
  const item = createItem();
  await addToShelf(database, READ_LATER_SHELF_ID, item);

  expect(await resolveItem(database, item.id)).toMatchObject({
    url: item.url,
    title: item.title,
    extractionState: "pending",
  });
});
