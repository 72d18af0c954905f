import { waitFor } from "@testing-library/react-native";

import { createImageServices } from "@test/createImageServices";
import { createItem } from "@test/factories";
import { createPage, PAGE_URL, STORY } from "@test/pages";
import { storeEdition, storeItem } from "@test/storeLibrary";

import { saveCachedImage } from "@/database/repositories/cachedImages";
import { getDeviceValue } from "@/database/repositories/deviceValues";
import { getItem } from "@/database/repositories/items";
import { addToShelf } from "@/database/repositories/libraryEntries";
import { createStableId } from "@/domain/hashing";
import { useConnectionStore } from "@/stores/connectionStore";

import { watchOfflineContent } from "./watchOfflineContent";

let stopWatching: () => void;
afterEach(() => stopWatching());

test("extracts the article of an entry that arrives by sync", async () => {
  const services = createImageServices();
  const item = createItem({ url: PAGE_URL });
  services.web.replies.set(PAGE_URL, createPage(STORY));
  stopWatching = watchOfflineContent(services);

  await addToShelf(services.database, "saved", item);

  await waitFor(async () =>
    expect((await getItem(services.database, item.id))?.extractionState).toBe("ok"),
  );
});

test("stores images once the connection returns", async () => {
  const services = createImageServices();
  const { database, server } = services;
  await storeEdition(database, [await storeItem(database, { imageUrl: "lead" })]);
  useConnectionStore.setState({ isOnline: false });
  stopWatching = watchOfflineContent(services);
  await waitFor(async () =>
    expect(await getDeviceValue(database, "lastEvictionAt")).not.toBeNull(),
  );
  expect(server.requestedUrls).toEqual([]);

  useConnectionStore.setState({ isOnline: true });

  await waitFor(() => expect(server.requestedUrls).toEqual(["lead"]));
});

test("downloads an image again whose row was restored without its file", async () => {
  const services = createImageServices();
  const { database, server } = services;
  await addToShelf(database, "saved", await storeItem(database, { imageUrl: "lead" }));
  const size = { naturalWidth: 800, naturalHeight: 600, byteCount: 1 };
  await saveCachedImage(database, { key: createStableId("lead", "full"), url: "lead", ...size });

  stopWatching = watchOfflineContent(services);

  await waitFor(() => expect(server.requestedUrls).toEqual(["lead"]));
});
