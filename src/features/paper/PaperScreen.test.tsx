import { createTestServices } from "@test/createTestServices";
import { createItem, createSource } from "@test/factories";
import { renderScreens } from "@test/renderScreens";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { notificationAsync } from "expo-haptics";
import { AppState, FlatList, I18nManager, Text } from "react-native";

import { getCurrentEdition } from "@/database/repositories/editions";
import { getItem, linkItemsToSource, saveItem } from "@/database/repositories/items";
import { getItemShelfIds } from "@/database/repositories/libraryEntries";
import { addSources } from "@/database/repositories/sources";
import { DEFAULT_PAPER_ID } from "@/domain/papers/paper";
import { DAY } from "@/domain/time";
import { navigationRef } from "@/features/navigation/navigationRef";
import { useConnectionStore } from "@/stores/connectionStore";

import { PaperScreen } from "./PaperScreen";

jest.mock("expo-haptics");

const source = createSource({ isPaused: true });
let services;

function ArticleStub({ route }) {
  return <Text>Article {route.params.itemId}</Text>;
}

async function storeItems(...overrides) {
  await addSources(services.database, [source], [DEFAULT_PAPER_ID]);
  for (const item of overrides.map(createItem)) {
    await saveItem(services.database, item);
    await linkItemsToSource(services.database, [item.id], source.id);
    await services.database.run("UPDATE items SET story_id = ?, needs_grouping = 0 WHERE id = ?", [
      item.storyId,
      item.id,
    ]);
  }
}

function renderPaper() {
  renderScreens({ Paper: PaperScreen, Article: ArticleStub }, services);
}

function findCard(title) {
  return screen.findByRole("button", { name: new RegExp(`^${title}`) });
}

function runCardAction(card, actionName) {
  fireEvent(card, "accessibilityAction", { nativeEvent: { actionName } });
}

function getEdition() {
  return getCurrentEdition(services.database, DEFAULT_PAPER_ID);
}

beforeEach(() => {
  services = createTestServices();
});
afterEach(() => jest.clearAllMocks());

test("a new reader is invited to add sources", async () => {
  renderPaper();
  expect(await screen.findByRole("button", { name: "Add sources" })).toBeOnTheScreen();
});

test("a card offers its other version as a screen-reader action", async () => {
  await storeItems(
    { id: "lead", title: "Bridge opens", wordCount: 900 },
    { id: "other", storyId: "lead", sourceName: "The Ledger" },
  );
  renderPaper();
  runCardAction(await findCard("Bridge opens"), "Open the version from The Ledger");
  expect(await screen.findByText("Article other")).toBeOnTheScreen();
});

test("a long press marks a story read and advances the dateline", async () => {
  await storeItems({ title: "Bridge opens" }, { title: "Harvest" });
  renderPaper();
  fireEvent(await findCard("Bridge opens"), "longPress");
  fireEvent.press(await screen.findByText("Mark as read"));
  expect(await screen.findByText("1 of 2 read · 2 min left")).toBeOnTheScreen();
});

test.each([
  ["left", false],
  ["right", true],
])("a swipe to the %s adds the story to Read Later when isRTL is %s", async (direction, isRtl) => {
  const replacedProperty = jest.replaceProperty(I18nManager, "isRTL", isRtl);
  await storeItems({ id: "bridge", title: "Bridge opens" });
  renderPaper();
  fireEvent(await findCard("Bridge opens"), "swipeableOpen", direction);
  replacedProperty.restore();
  await screen.findByText("Added to Read Later");
  expect(await getItemShelfIds(services.database, "bridge")).toEqual(["readLater"]);
});

test("a second swipe leaves the story in Read Later", async () => {
  await storeItems({ id: "bridge", title: "Bridge opens" });
  renderPaper();
  fireEvent(await findCard("Bridge opens"), "swipeableOpen", "left");
  await screen.findByText("Added to Read Later");

  fireEvent(await findCard("Bridge opens"), "swipeableOpen", "left");

  await screen.findByText("Already in your library");
  expect(await getItemShelfIds(services.database, "bridge")).toEqual(["readLater"]);
});

test("Quick reads leaves out long stories", async () => {
  await storeItems({ title: "Brief", wordCount: 600 }, { title: "Essay", wordCount: 3000 });
  renderPaper();
  await findCard("Essay");
  fireEvent.press(screen.getByRole("tab", { name: "Quick reads" }));
  await screen.findByText("Back to all stories");
  expect([screen.queryByText("Brief") !== null, screen.queryByText("Essay")]).toEqual([true, null]);
});

test("reaching the final card finishes the edition with haptic feedback", async () => {
  await storeItems({ title: "Bridge opens" });
  renderPaper();
  await findCard("Bridge opens");
  fireEvent(screen.UNSAFE_getByType(FlatList), "viewableItemsChanged", {
    viewableItems: [{ item: "end" }],
  });
  await waitFor(async () => expect((await getEdition()).finishedAt).not.toBeNull());
  expect(notificationAsync).toHaveBeenCalledTimes(1);
});

test("marking the rest as read leaves newsletters unread", async () => {
  await storeItems({ id: "report" }, { id: "letter", kind: "newsletter" });
  renderPaper();
  fireEvent.press(await screen.findByRole("button", { name: "Mark the rest as read" }));
  await screen.findByText("1 story marked as read");
  expect((await getItem(services.database, "letter")).readAt).toBeNull();
});

test.each([
  [{ isOnline: false }, "Offline — showing saved paper"],
  [{ isServerReachable: false }, "Can’t reach Endpaper — showing saved paper"],
])("the connection state %j shows its banner", async (state, message) => {
  await storeItems({ title: "Bridge opens" });
  useConnectionStore.setState(state);
  renderPaper();
  await findCard("Bridge opens");
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test("full storage during a refresh is named, and the saved paper stays", async () => {
  await storeItems({ title: "Bridge opens" });
  renderPaper();
  await findCard("Bridge opens");
  act(() => services.refresher.status.setState({ error: new Error("database or disk is full") }));
  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByText("Bridge opens")).toBeOnTheScreen();
});

describe("on the next day, with a new story", () => {
  let dateSpy;

  beforeEach(async () => {
    await storeItems({ title: "Bridge opens" });
    renderPaper();
    fireEvent.press(await findCard("Bridge opens"));
    dateSpy = jest.spyOn(Date, "now").mockReturnValue(Date.now() + DAY);
    await act(() => storeItems({ title: "Harvest" }));
  });
  afterEach(() => dateSpy.mockRestore());

  test("returning from the article keeps the edition under the reader", async () => {
    const openPaper = jest.spyOn(services.editions, "openPaper");
    await act(async () => navigationRef.goBack());
    await findCard("Bridge opens");
    expect(openPaper).not.toHaveBeenCalled();
  });

  test("returning to the app builds the new edition", async () => {
    await act(async () => navigationRef.goBack());
    act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener("active")));
    expect(await findCard("Harvest")).toBeOnTheScreen();
  });
});
