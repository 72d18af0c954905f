import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createTestServices } from "@test/createTestServices";
import { createItem, createParagraphs } from "@test/factories";
import { createPage, STORY } from "@test/pages";
import { renderScreens } from "@test/renderScreens";
import { storeEdition, storeHighlight, storeItem } from "@test/storeLibrary";
import { openURL } from "expo-linking";
import { Text } from "react-native";

import { getItem, saveItem } from "@/database/repositories/items";
import { saveReadingPosition } from "@/database/repositories/readingPositions";
import { textTasks } from "@/services/text/textTasks";
import { useConnectionStore } from "@/stores/connectionStore";

import { ArticleScreen } from "./ArticleScreen";

jest.mock("./document/ArticleDocument", () => jest.requireActual("@test/fakeArticleDocument"));
jest.mock("react-native-webview", () => ({ WebView: "WebView" }));
jest.mock("expo-linking", () => ({ openURL: jest.fn(async () => true) }));

let services;

beforeEach(() => {
  jest.clearAllMocks();
  services = createTestServices();
});

function showArticle(params) {
  const Browser = () => <Text>Built-in browser</Text>;
  renderScreens({ Article: ArticleScreen, Browser }, services, params);
}

async function openItem(overrides = {}) {
  const item = await storeItem(services.database, { wordCount: 3, ...overrides });
  showArticle({ itemId: item.id });
  await screen.findByRole("heading", { name: item.title });
  return item;
}

const getDocumentProps = () => screen.getByTestId("article-document").props;
const sendEvent = (event) => act(() => getDocumentProps().onEvent(event));
const getReadAt = async (item) => (await getItem(services.database, item.id)).readAt;

test("opening marks the story read, and not again after Mark as unread", async () => {
  const item = await openItem();
  fireEvent.press(screen.getByRole("button", { name: "More" }));

  fireEvent.press(await screen.findByRole("menuitem", { name: "Mark as unread" }));
  await screen.findByText("Marked as unread");
  await act(() => saveItem(services.database, { ...item, title: "Corrected" }));
  await screen.findByRole("heading", { name: "Corrected" });

  expect(await getReadAt(item)).toBeNull();
});

test.each(["onContentProcessDidTerminate", "onRenderProcessGone"])(
  "after %s, a new document opens at the passage that was being read",
  async (callbackName) => {
    await openItem();
    await sendEvent({ type: "scroll", textOffset: 7 });
    const previousDocument = screen.getByTestId("article-document");

    await act(async () => getDocumentProps().dom[callbackName]());

    expect(screen.getByTestId("article-document") === previousDocument).toBe(false);
    expect(getDocumentProps().startOffset).toBe(7);
  },
);

test.each(["pending", "failed"])("a %s article is fetched on opening", async (extractionState) => {
  services.web.replies.set("https://news.example/a", createPage(STORY));

  await openItem({ url: "https://news.example/a", extractionState });

  expect(await screen.findByText(/reopen the hill tram/)).toBeOnTheScreen();
});

test("a failed article shows its excerpt and opens the original page", async () => {
  const item = await openItem({ extractionState: "pending", blocks: createParagraphs("Excerpt") });

  fireEvent.press(await screen.findByRole("button", { name: "Open in browser" }));

  expect(screen.getByText("Excerpt")).toBeOnTheScreen();
  expect(openURL).toHaveBeenCalledWith(item.url);
  expect(services.web.requests).toHaveLength(1);
});

test("a blocked article leads to the built-in browser", async () => {
  await openItem({ extractionState: "blocked" });

  fireEvent.press(await screen.findByRole("button", { name: "Log in" }));

  expect(await screen.findByText("Built-in browser")).toBeOnTheScreen();
});

test("a text that is missing offline loads when the connection returns", async () => {
  useConnectionStore.setState({ isOnline: false });
  const item = await openItem({ extractionState: "pending" });
  expect(screen.getByText("The full text isn’t here yet")).toBeOnTheScreen();
  services.web.replies.set(item.url, createPage(STORY));

  act(() => useConnectionStore.setState({ isOnline: true }));

  expect(await screen.findByText(/reopen the hill tram/)).toBeOnTheScreen();
});

test("a content warning withholds the body until it is asked for", async () => {
  await openItem({ contentWarning: "Spoilers", blocks: createParagraphs("The butler did it") });
  expect(screen.queryByText("The butler did it")).toBeNull();

  fireEvent.press(screen.getByRole("button", { name: "Show post" }));

  expect(await screen.findByText("The butler did it")).toBeOnTheScreen();
});

test("a newsletter's remote images wait for Show images", async () => {
  await openItem({ kind: "newsletter", url: null, newsroomKey: "mail:editor@letters.example" });
  expect(getDocumentProps().allowsRemoteImages).toBe(false);

  await sendEvent({ type: "action", id: "showImages" });

  await waitFor(() => expect(getDocumentProps().allowsRemoteImages).toBe(true));
});

test("a link with another scheme is never opened", async () => {
  await openItem();

  await sendEvent({ type: "openLink", url: "intent://scan#Intent;end" });

  expect(openURL).not.toHaveBeenCalled();
});

test("the player gets a web view of its own, without a bridge or a private session", async () => {
  await openItem();
  const embedUrl = 'https://video.example/embed/1?"><script>';

  await sendEvent({ type: "playVideo", video: { title: "", watchUrl: "", embedUrl } });

  const { source, onMessage, incognito } = screen.UNSAFE_getByType("WebView" as never).props;
  expect(source.html).toContain('src="https://video.example/embed/1?');
  expect(source.html).not.toContain("<script>");
  expect([onMessage, incognito]).toEqual([undefined, undefined]);
});

test("the article starts at the stored position", async () => {
  const item = await storeItem(services.database);
  await saveReadingPosition(services.database, item.id, 5);

  showArticle({ itemId: item.id });

  await waitFor(() => expect(getDocumentProps().startOffset).toBe(5));
});

test("the next story follows, and the last one leads to the final card", async () => {
  const first = await storeItem(services.database);
  const second = await storeItem(services.database);
  await storeEdition(services.database, [first, second]);
  showArticle({ itemId: first.id, editionId: 1 });

  fireEvent.press(await screen.findByRole("button", { name: second.title }));
  fireEvent.press(await screen.findByRole("button", { name: "Finish the edition" }));

  expect(await screen.findByText("You’re up to date")).toBeOnTheScreen();
  expect(await getReadAt(second)).not.toBeNull();
});

test("a newsletter from another device shows its quotes alone", async () => {
  const item = createItem({ kind: "newsletter", url: null });
  await storeHighlight(services.database, item, { id: "h", text: "The tide turned" });

  showArticle({ itemId: item.id, highlightId: "h" });

  expect(await screen.findByText("The tide turned")).toBeOnTheScreen();
  expect(screen.queryByTestId("article-document")).toBeNull();
});

test("an unknown id leads back to the paper", async () => {
  showArticle({ itemId: "unknown" });

  expect(await screen.findByRole("button", { name: "Go to your paper" })).toBeOnTheScreen();
});

test("the summary panel is removed when the summary cannot be computed", async () => {
  jest.spyOn(textTasks, "summarizeText").mockRejectedValueOnce(new Error("The worker failed."));

  await openItem({ wordCount: 500 });

  await waitFor(() => expect(getDocumentProps().header.summary).toEqual([]));
});
