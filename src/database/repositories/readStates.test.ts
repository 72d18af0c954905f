import { createTestServices } from "@test/createTestServices";
import { storeItem } from "@test/storeLibrary";

import { selectItems } from "./items";
import { markItemOpened } from "./readStates";
import { putRecords } from "./records";

let services;

async function getReadIds() {
  const items = await selectItems(services.database, "ORDER BY sequence", []);
  return items.filter((item) => item.readAt !== null).map((item) => item.id);
}

beforeEach(async () => {
  services = createTestServices();
  for (const id of ["a", "b", "c"]) await storeItem(services.database, { id, storyId: "a" });
});

test("opening one version marks the whole story read", async () => {
  await markItemOpened(services.database, "b");
  expect(await getReadIds()).toEqual(["a", "b", "c"]);
});

describe("splitting the opened version off", () => {
  test("makes the story that the reader never saw unread", async () => {
    await markItemOpened(services.database, "a");
    await services.grouper.splitItem("a");
    expect(await getReadIds()).toEqual(["a"]);
  });

  test("keeps the story read when another version was opened too", async () => {
    await markItemOpened(services.database, "a");
    await markItemOpened(services.database, "b");
    await services.grouper.splitItem("b");
    expect(await getReadIds()).toEqual(["a", "b", "c"]);
  });

  test("keeps the story read when another device read it earlier", async () => {
    await putRecords(services.database, "readState", [{ id: "a", readAt: 1 }]);
    await markItemOpened(services.database, "b");
    await services.grouper.splitItem("b");
    expect(await getReadIds()).toEqual(["a", "b", "c"]);
  });
});
