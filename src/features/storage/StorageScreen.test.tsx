import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createImageServices } from "@test/createImageServices";
import { renderScreens } from "@test/renderScreens";
import { storeItem } from "@test/storeLibrary";

import { addToShelf } from "@/database/repositories/libraryEntries";
import { getSettings } from "@/database/repositories/settings";

import { StorageScreen } from "./StorageScreen";

test("stores the picture setting", async () => {
  const services = createImageServices();
  renderScreens({ Storage: StorageScreen }, services);

  fireEvent.press(await screen.findByRole("radio", { name: /^On Wi-Fi only/ }));

  await waitFor(async () =>
    expect((await getSettings(services.database)).imageDownloads).toBe("wifiOnly"),
  );
});

test("clears the cache after asking, and keeps the picture of a saved article", async () => {
  const services = createImageServices();
  const { database, images } = services;
  await addToShelf(database, "saved", await storeItem(database, { imageUrl: "kept" }));
  for (const url of ["kept", "past", "older"]) await images.storeImage(url);
  renderScreens({ Storage: StorageScreen }, services);
  await screen.findByText("3 kB");

  fireEvent.press(screen.getByRole("button", { name: "Clear cache" }));
  fireEvent.press(await screen.findByRole("button", { name: "Clear" }));

  await screen.findByText("2 kB cleared");
  expect(await screen.findByText("1 kB")).toBeOnTheScreen();
});
