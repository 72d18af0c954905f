import { createTestServices } from "@test/createTestServices";
import { createSource } from "@test/factories";
import { createHttpError, createRss } from "@test/feedFixtures";

import { selectItems } from "@/database/repositories/items";
import {
  addSources,
  deleteSource,
  getSources,
  renameSource,
} from "@/database/repositories/sources";
import { getFetchStates, saveFetchFailure } from "@/database/repositories/sourceStates";
import { DEFAULT_PAPER_ID } from "@/domain/papers/paper";
import { feedProvider } from "@/domain/providers/feed";
import { ServerUnreachableError } from "@/services/api/errors";

let services;

const getStoredItems = () => selectItems(services.database, "", []);
const getErrors = async () => (await getSources(services.database)).map((row) => row.lastError);

async function followSource(overrides) {
  const source = createSource(overrides);
  services.web.replies.set(
    source.url,
    createRss([`<title>Ferry</title><link>/${source.id}</link>`]),
  );
  await addSources(services.database, [source], [DEFAULT_PAPER_ID]);
  return source;
}

/** Runs `action` while the source's next request is in flight. */
function runDuringRequest({ url }, action) {
  const reply = services.web.replies.get(url);
  services.web.replies.set(url, async () => {
    services.web.replies.set(url, reply);
    await action();
    return services.web.fetchResource({ url, kind: "feed" });
  });
}

beforeEach(() => {
  services = createTestServices();
});
afterEach(() => jest.restoreAllMocks());

describe("a source that is edited during its request", () => {
  test.each([
    ["content", createRss(["<title>Ferry</title>"])],
    ["a failure", createHttpError(500)],
  ])("leaves nothing behind when it was deleted and %s arrives", async (_, reply) => {
    const source = await followSource();
    services.web.replies.set(source.url, reply);
    runDuringRequest(source, () => deleteSource(services.database, source.id));
    await services.refresher.refreshSources();
    expect(await getStoredItems()).toEqual([]);
    expect((await getFetchStates(services.database)).size).toBe(0);
  });

  test("keeps the name that the reader gave it", async () => {
    const source = await followSource({ title: "" });
    runDuringRequest(source, () => renameSource(services.database, source.id, "Local"));
    await services.refresher.refreshSources();
    expect(await getStoredItems()).toMatchObject([{ sourceName: "Local" }]);
  });
});

describe("failures", () => {
  test("a provider's exception becomes the error of that source alone", async () => {
    await followSource({ title: "A" });
    await followSource({ title: "B" });
    jest.spyOn(feedProvider, "fetchUpdate").mockRejectedValueOnce(new TypeError("Unexpected"));
    await services.refresher.refreshSources();
    expect(await getErrors()).toEqual(["noFeed", null]);
    expect(services.refresher.status.getState().error).toBeNull();
  });

  test("an error page with status 200 is the source's error", async () => {
    services.web.replies.set((await followSource()).url, "<html><h1>Back soon</h1></html>");
    await services.refresher.refreshSources();
    expect(await getErrors()).toEqual(["noFeed"]);
  });

  test("an unreachable server is not the source's error", async () => {
    const { url } = await followSource();
    services.web.replies.set(url, () => Promise.reject(new ServerUnreachableError("down")));
    await services.refresher.refreshSources();
    expect(await getErrors()).toEqual([null]);
  });

  test("a storage error is reported until an automatic refresh succeeds", async () => {
    await followSource();
    await services.database.run(
      "CREATE TRIGGER fail BEFORE INSERT ON items BEGIN SELECT raise(ABORT, 'full'); END",
    );
    await services.refresher.refreshSources();
    expect(services.refresher.status.getState().error?.message).toMatch("full");
    await services.database.run("DROP TRIGGER fail");
    await services.refresher.refreshSources();
    expect(services.refresher.status.getState().error).toBeNull();
  });

  test("a paper does not wait for a source that timed out before", async () => {
    const source = await followSource();
    await saveFetchFailure(services.database, source.id, "timeout", 0);
    services.web.replies.set(source.url, () => new Promise(() => {}));
    await expect(services.refresher.prepareItems("automatic")).resolves.toBeUndefined();
  });
});

test("a manual refresh during an automatic one fetches again afterwards", async () => {
  const source = await followSource();
  let manualRefresh;
  runDuringRequest(source, () => {
    manualRefresh = services.refresher.prepareItems("manual");
  });
  await services.refresher.prepareItems("automatic");
  services.web.replies.set(source.url, createRss(["<title>Late news</title>"]));
  await manualRefresh;
  expect((await getStoredItems()).map((item) => item.title)).toEqual(["Ferry", "Late news"]);
  expect(services.refresher.status.getState().progress).toBeNull();
});

test("unchanged sources are stored in a few writes", async () => {
  for (let index = 0; index < 20; index++) await followSource();
  await services.refresher.refreshSources();
  const listener = jest.fn();
  services.database.subscribe((topics) => topics.includes("sourceStates") && listener());
  const now = Date.now() + 1_000;
  jest.spyOn(Date, "now").mockReturnValue(now);
  await services.refresher.refreshSources("manual");
  const sources = await getSources(services.database);
  expect(sources.map((source) => source.lastFetchedAt)).toEqual(Array(20).fill(now));
  expect(listener.mock.calls.length).toBeLessThan(10);
});

test("notices that share one link keep their own text and stay separate stories", async () => {
  const notices = ["Dock shut", "Market moved", "Tram late"].map(
    (text) => `<title>${text}</title><link>/notices</link><description>${text}.</description>`,
  );
  const page = `<article>${"<p>The office lists every notice on this page.</p>".repeat(20)}</article>`;
  services.web.replies.set((await followSource()).url, createRss(notices));
  services.web.replies.set("https://news.example.org/notices", page);
  await services.refresher.refreshSources();
  expect(new Set((await getStoredItems()).map((item) => item.storyId)).size).toBe(3);
});
