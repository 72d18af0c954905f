import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createTestServices } from "@test/createTestServices";
import { createItem } from "@test/factories";
import { createPage, PAGE_URL, STORY } from "@test/pages";
import { renderScreens } from "@test/renderScreens";
import { pressControl } from "@test/sourceScreens";
import { storeHighlight, storeItem } from "@test/storeLibrary";

import { addToShelf, getItemShelfIds } from "@/database/repositories/libraryEntries";
import { deleteRecords } from "@/database/repositories/records";
import { createShelf, getShelves } from "@/database/repositories/shelves";
import { navigationRef } from "@/features/navigation/navigationRef";

import { LibraryScreen } from "./LibraryScreen";
import { ShelfPickerSheet } from "./ShelfPickerSheet";

const SCREENS = { Library: LibraryScreen, Article: () => null };

function submitField(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
  fireEvent(screen.getByLabelText(label), "submitEditing");
}

test("removes an entry with a swipe, and restores it with Undo", async () => {
  const services = createTestServices();
  const item = await storeItem(services.database);
  await addToShelf(services.database, "saved", item);
  renderScreens(SCREENS, services);

  fireEvent(await screen.findByText(item.title), "swipeableOpen", "left");
  await screen.findByText("Nothing saved yet");
  await pressControl("Undo");

  expect(await screen.findByText(item.title)).toBeOnTheScreen();
});

test("shows Saved, with the shelf's entries, when another device deletes the open shelf", async () => {
  const services = createTestServices();
  const shelfId = await createShelf(services.database, "Energy");
  const item = createItem({ url: null });
  await addToShelf(services.database, shelfId, item);
  renderScreens(SCREENS, services, { shelfId });
  await screen.findByRole("tab", { name: "Energy", selected: true });

  await act(() => deleteRecords(services.database, "shelf", [shelfId]));

  await screen.findByRole("tab", { name: "Saved", selected: true });
  expect(await screen.findByText(/On another device/)).toBeOnTheScreen();
});

test("refuses a shelf name that is taken", async () => {
  const services = createTestServices();
  renderScreens(SCREENS, services);

  await pressControl("New shelf");
  submitField("Name", " read later ");

  expect(await screen.findByText("You already have a shelf with this name.")).toBeOnTheScreen();
  expect(await getShelves(services.database)).toEqual([]);
});

test("shows the page's title once an added address is extracted", async () => {
  const services = createTestServices();
  services.web.replies.set(PAGE_URL, createPage(STORY));
  renderScreens(SCREENS, services, { shelfId: "readLater" });

  await pressControl("Add an address");
  submitField("Address", "gazette.example/city/tram");

  expect(await screen.findByText("Hill tram to run again")).toBeOnTheScreen();
});

test("opens a highlight in its article", async () => {
  const services = createTestServices();
  const item = await storeItem(services.database);
  const { id } = await storeHighlight(services.database, item, { note: "Check this" });
  renderScreens(SCREENS, services, { shelfId: "highlights" });

  fireEvent.press(await screen.findByText("Check this"));

  expect(navigationRef.getCurrentRoute()?.params).toEqual({ itemId: item.id, highlightId: id });
});

test("the shelf picker toggles shelves and puts the item on a new one", async () => {
  const services = createTestServices();
  const item = createItem();
  await addToShelf(services.database, "saved", item);
  const Picker = () => <ShelfPickerSheet item={item} isVisible onClose={() => undefined} />;
  renderScreens({ Picker }, services);

  fireEvent.press(await screen.findByRole("checkbox", { name: "Saved", checked: true }));
  await pressControl("New shelf");
  submitField("Name", "Energy");

  await screen.findByRole("checkbox", { name: "Energy", checked: true });
  await waitFor(async () =>
    expect(await getItemShelfIds(services.database, item.id)).toHaveLength(1),
  );
});

test("two quick presses in the shelf picker cancel each other", async () => {
  const services = createTestServices();
  const item = createItem();
  const Picker = () => <ShelfPickerSheet item={item} isVisible onClose={() => undefined} />;
  renderScreens({ Picker }, services);
  const checkbox = await screen.findByRole("checkbox", { name: "Saved" });

  fireEvent.press(checkbox);
  fireEvent.press(checkbox);
  fireEvent.press(screen.getByRole("checkbox", { name: "Read Later" }));

  await screen.findByRole("checkbox", { name: "Read Later", checked: true });
  expect(await getItemShelfIds(services.database, item.id)).toEqual(["readLater"]);
});
