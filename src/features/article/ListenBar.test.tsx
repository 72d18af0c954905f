import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createTestServices } from "@test/createTestServices";
import { createItem, createParagraphs } from "@test/factories";
import { renderScreens } from "@test/renderScreens";
import { storeEdition, storeItem } from "@test/storeLibrary";
import { speak, stop } from "expo-speech";

import { navigationRef } from "@/features/navigation/navigationRef";

import { ArticleScreen } from "./ArticleScreen";

jest.mock("./document/ArticleDocument", () => jest.requireActual("@test/fakeArticleDocument"));
jest.mock("react-native-webview", () => ({ WebView: "WebView" }));
jest.mock("expo-speech", () => ({
  speak: jest.fn(),
  stop: jest.fn(async () => undefined),
  getAvailableVoicesAsync: async () => [{ language: "en-GB" }, { language: "fr_FR" }],
}));

beforeEach(() => jest.clearAllMocks());

async function startListening(...items) {
  const services = createTestServices();
  for (const item of items) await storeItem(services.database, item);
  await storeEdition(services.database, items);
  const params = { itemId: items[0].id, editionId: 1 };
  renderScreens({ Article: ArticleScreen, Settings: () => null }, services, params);
  fireEvent.press(await screen.findByRole("button", { name: "Listen" }));
}

/** Resolves to the options of the utterance, once `text` is being spoken. */
async function waitForUtterance(text) {
  await waitFor(() => expect(speak).toHaveBeenLastCalledWith(text, expect.anything()));
  return (speak as jest.Mock).mock.lastCall[1];
}

async function finishUtterance(text) {
  const { onDone } = await waitForUtterance(text);
  await act(async () => onDone());
}

test("speech marks its passage and goes on to the next story, in that story's language", async () => {
  const first = createItem({ blocks: createParagraphs("One.", "Two.") });
  const second = createItem({ language: "fr" });
  await startListening(first, second);

  await finishUtterance(first.title);
  await finishUtterance("One.");
  expect(screen.getByTestId("article-document").props.spokenOffset).toBe(5);
  await finishUtterance("Two.");

  expect(await waitForUtterance(second.title)).toMatchObject({ language: "fr" });
});

test("resuming continues at the word where speech was paused", async () => {
  await startListening(createItem({ title: "The tide turned" }));
  const utterance = await waitForUtterance("The tide turned");
  utterance.onBoundary({ charIndex: 4 });

  fireEvent.press(screen.getByRole("button", { name: "Pause" }));
  // Browsers report a cancelled utterance as finished.
  act(() => utterance.onDone());
  fireEvent.press(screen.getByRole("button", { name: "Resume" }));

  await waitForUtterance("tide turned");
  expect(speak).toHaveBeenCalledTimes(2);
});

test("a new speed applies at once", async () => {
  await startListening(createItem({ title: "Title" }));
  await waitForUtterance("Title");

  fireEvent.press(screen.getByRole("button", { name: "Speed, 1×" }));
  fireEvent.press(await screen.findByRole("menuitem", { name: "1.5×" }));

  await waitFor(() =>
    expect(speak).toHaveBeenLastCalledWith("Title", expect.objectContaining({ rate: 1.5 })),
  );
});

test("leaving the article stops speech", async () => {
  await startListening(createItem({ title: "Title" }));
  await waitForUtterance("Title");
  (stop as jest.Mock).mockClear();

  act(() => navigationRef.navigate("Settings"));

  await waitFor(() => expect(stop).toHaveBeenCalled());
});

test("a language without a voice gets a message, and no other language's voice", async () => {
  await startListening(createItem({ language: "am" }));

  expect(await screen.findByText(/no voice for the article’s language/)).toBeOnTheScreen();
  expect(speak).not.toHaveBeenCalled();
});
