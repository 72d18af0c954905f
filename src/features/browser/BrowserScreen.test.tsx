import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createTestServices } from "@test/createTestServices";
import { createItem } from "@test/factories";
import { runPageScript, webViewCommands } from "@test/fakeWebView";
import { createPage, PAGE_URL, PARAGRAPHS, STORY } from "@test/pages";
import { renderScreens } from "@test/renderScreens";
import { BackHandler, Text } from "react-native";

import { getItem, getItemBlocks, saveItem } from "@/database/repositories/items";
import { listSiteSessions } from "@/database/repositories/siteSessions";
import { getPlainText } from "@/domain/content/blocks";
import { navigationRef } from "@/features/navigation/navigationRef";
import { useHiddenWebViewJob } from "@/services/siteSessions/hiddenWebView";
import { rememberSiteSession } from "@/services/siteSessions/siteSessions";
import { useConnectionStore } from "@/stores/connectionStore";

import { BrowserScreen } from "./BrowserScreen";
import { HiddenWebViewHost } from "./HiddenWebViewHost";
import { useSessionRetry } from "./useSessionRetry";

jest.mock("react-native-webview", () => jest.requireActual("@test/fakeWebView"));
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("@preeternal/react-native-cookie-manager", () => ({}));

const FULL_PAGE = createPage(STORY);
const LOCKED_PAGE = createPage(
  `<p>${PARAGRAPHS[0]}</p><div class="paywall">Subscribe to continue reading.</div>`,
  { head: '<script type="application/ld+json">{"isAccessibleForFree":false}</script>' },
);
const HIDDEN = { includeHiddenElements: true };

let services;

beforeEach(() => {
  jest.clearAllMocks();
  services = createTestServices();
});

async function storeItem(overrides) {
  const item = createItem({
    url: PAGE_URL,
    extractionState: "blocked",
    blocks: [],
    wordCount: 0,
    ...overrides,
  });
  await saveItem(services.database, item);
  return item;
}

async function renderArticle(Content = () => <Text>Article</Text>) {
  const Article = () => (
    <>
      <HiddenWebViewHost />
      <Content />
    </>
  );
  renderScreens({ Article, Browser: BrowserScreen }, services);
  await screen.findByText(/Article|Loading/);
}

async function openBrowser() {
  const item = await storeItem();
  await renderArticle();
  act(() => navigationRef.navigate("Browser", { itemId: item.id }));
  return { item, webView: await screen.findByTestId("siteWebView") };
}

async function captureVisiblePage(webView, html) {
  fireEvent.press(screen.getByText("Use this session"));
  await waitFor(() => expect(webViewCommands.injectJavaScript).toHaveBeenCalled());
  const [script] = webViewCommands.injectJavaScript.mock.lastCall;
  fireEvent(webView, "message", runPageScript(script, { url: PAGE_URL, html }));
}

/** Answers the hidden WebView's load with `html`, and returns the URL that it requested. */
async function serveHiddenPage(html) {
  const { props } = await screen.findByTestId("hiddenWebView", HIDDEN);
  const url = props.source.uri;
  await act(async () => props.onMessage(runPageScript(props.injectedJavaScript, { url, html })));
  return url;
}

async function waitForFullText(item) {
  await waitFor(async () => {
    const text = getPlainText(await getItemBlocks(services.database, item.id));
    expect(text).toContain(PARAGRAPHS.at(-1));
  });
}

describe("the built-in browser", () => {
  test("stores the full text, remembers the site and returns to the article", async () => {
    const { item, webView } = await openBrowser();
    await captureVisiblePage(webView, FULL_PAGE);
    await screen.findByText("Articles from gazette.example now open in full");
    await waitForFullText(item);
    expect(await listSiteSessions(services.database)).toMatchObject([
      { domain: "gazette.example" },
    ]);
    expect(navigationRef.getCurrentRoute().name).toBe("Article");
    expect(services.web.requests).toEqual([]);
  });

  test("stays open and remembers nothing while the article is still locked", async () => {
    const { webView } = await openBrowser();
    await captureVisiblePage(webView, LOCKED_PAGE);
    await screen.findByText(/still locked/);
    expect(await listSiteSessions(services.database)).toEqual([]);
    expect(navigationRef.getCurrentRoute().name).toBe("Browser");
  });

  test("loads the article itself when the login ended on another page", async () => {
    const { item, webView } = await openBrowser();
    fireEvent(webView, "navigationStateChange", { url: "https://gazette.example/me?token=1" });
    fireEvent.press(screen.getByText("Use this session"));
    expect(await serveHiddenPage(FULL_PAGE)).toBe(PAGE_URL);
    await screen.findByText(/now open in full/);
    await waitForFullText(item);
    const [{ visitedUrls }] = await listSiteSessions(services.database);
    expect(visitedUrls).toEqual([PAGE_URL, "https://gazette.example/me"]);
  });

  test("shows the host of the current page and warns without TLS", async () => {
    const { webView } = await openBrowser();
    fireEvent(webView, "navigationStateChange", { url: "http://login.other.example/form" });
    expect(screen.getByText("Not secure · login.other.example")).toBeOnTheScreen();
  });

  test.each(["tel:123", "intent://scan", "endpaper://add", "file:///data", "javascript:void(0)"])(
    "refuses to load %s",
    async (url) => {
      const { webView } = await openBrowser();
      expect(webView.props.onShouldStartLoadWithRequest({ url })).toBe(false);
    },
  );

  test("explains a failed load while offline and loads again on request", async () => {
    const { webView } = await openBrowser();
    act(() => useConnectionStore.setState({ isOnline: false }));
    fireEvent(webView, "error");
    expect(screen.getByText("You’re offline")).toBeOnTheScreen();
    fireEvent.press(screen.getByText("Try again"));
    expect(screen.getByTestId("siteWebView").props.source).toEqual({ uri: PAGE_URL });
  });

  test("gives the system back button to the page history", async () => {
    const { webView } = await openBrowser();
    const addListener = jest.spyOn(BackHandler, "addEventListener");
    fireEvent(webView, "navigationStateChange", { url: `${PAGE_URL}/login`, canGoBack: true });
    expect(addListener.mock.lastCall[1]()).toBe(true);
    expect(webViewCommands.goBack).toHaveBeenCalled();
  });

  test("says so when the article is not on the device", async () => {
    renderScreens({ Browser: BrowserScreen }, services, { itemId: "unknown" });
    expect(await screen.findByText("This article isn’t here")).toBeOnTheScreen();
  });
});

describe("with a stored login", () => {
  beforeEach(() => rememberSiteSession(services.database, PAGE_URL, []));

  test("a later article loads on the device, not through the server", async () => {
    await renderArticle();
    const item = await storeItem({ extractionState: "pending" });
    const extraction = services.articles.extractItem(item);
    await serveHiddenPage(FULL_PAGE);
    expect(await extraction).toBe("ok");
    expect(services.web.requests).toEqual([]);
    expect(screen.queryByTestId("hiddenWebView", HIDDEN)).toBeNull();
  });

  test("another site's article still goes through the server", async () => {
    await renderArticle();
    await services.articles.extractItem(await storeItem({ url: "https://other.example/a" }));
    expect(services.web.requests).toMatchObject([{ url: "https://other.example/a" }]);
  });

  test("an article falls back to the server when the hidden WebView fails", async () => {
    await renderArticle();
    services.web.replies.set(PAGE_URL, FULL_PAGE);
    const extraction = services.articles.extractItem(
      await storeItem({ extractionState: "pending" }),
    );
    const { props } = await screen.findByTestId("hiddenWebView", HIDDEN);
    await act(async () => props.onError());
    expect(await extraction).toBe("ok");
  });

  test("an article that a background refresh left blocked loads at the next start", async () => {
    const item = await storeItem();
    await renderArticle();
    await serveHiddenPage(FULL_PAGE);
    await waitForFullText(item);
  });

  test("an expired login is tried once and leaves the article blocked", async () => {
    const item = await storeItem();
    await renderArticle();
    await serveHiddenPage(LOCKED_PAGE);
    await act(async () => services.database.notifyChange("siteSessions"));
    expect((await getItem(services.database, item.id)).extractionState).toBe("blocked");
    expect(useHiddenWebViewJob.getState().job).toBeNull();
  });

  test("an old blocked article loads when it is opened", async () => {
    const item = await storeItem({ firstSeenAt: 0 });
    await renderArticle(function Content() {
      return <Text>{useSessionRetry(item) ? "Loading" : "Article"}</Text>;
    });
    await serveHiddenPage(FULL_PAGE);
    await screen.findByText("Article");
    await waitForFullText(item);
  });
});
