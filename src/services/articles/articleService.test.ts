import { createTestServices } from "@test/createTestServices";
import { createItem, createParagraphs } from "@test/factories";
import { createHttpError } from "@test/feedFixtures";

import { getItem, getItemBlocks, insertItems, saveItem } from "@/database/repositories/items";
import { addAddressToReadLater } from "@/database/repositories/libraryEntries";
import * as itemContent from "@/domain/items/itemContent";
import { DAY, MINUTE } from "@/domain/time";
import { sleep } from "@/services/scheduling";

const TIMEOUT = { status: "error", code: "timeout", httpStatus: null, retryAfterSeconds: null };

let services;

function createPage(paragraphCount = 8) {
  const paragraphs = Array.from(
    { length: paragraphCount },
    (_, index) => `<p>Ferry ${index} left the north pier at noon, and every seat was taken.</p>`,
  );
  return `<article><h1>Ferries</h1>${paragraphs.join("")}</article>`;
}

async function addItem(reply, overrides) {
  const item = createItem({ extractionState: "pending", wordCount: 3, ...overrides });
  await saveItem(services.database, item);
  services.web.replies.set(item.url, reply);
  return item;
}

const getState = async ({ id }) => (await getItem(services.database, id)).extractionState;

function refreshAfter(delay) {
  jest.spyOn(Date, "now").mockReturnValue(Date.now() + delay);
  return services.refresher.refreshSources();
}

beforeEach(() => {
  services = createTestServices();
});
afterEach(() => jest.restoreAllMocks());

describe("a video that was kept by its address", () => {
  const url = "https://www.youtube.com/watch?v=abcdefghijk";

  test("takes the title of its page", async () => {
    services.web.replies.set(url, '<meta property="og:title" content="Building a ferry">');
    const { id } = await addAddressToReadLater(services.database, url);
    await services.refresher.refreshSources();
    expect((await getItem(services.database, id)).title).toBe("Building a ferry");
  });

  test("stays playable when its page is missing", async () => {
    const item = await addAddressToReadLater(services.database, url);
    await services.refresher.refreshSources();
    expect(await getState(item)).toBe("ok");
    expect(await getItemBlocks(services.database, item.id)).toMatchObject([{ type: "video" }]);
  });
});

describe("retries", () => {
  test.each([
    ["a timeout", TIMEOUT],
    ["status 429", createHttpError(429)],
    ["status 503", createHttpError(503)],
  ])("a later refresh fetches a page that failed with %s", async (_, failure) => {
    const item = await addItem(failure);
    await refreshAfter(0);
    expect(await getState(item)).toBe("failed");
    services.web.replies.set(item.url, createPage());
    await refreshAfter(30 * MINUTE);
    expect(await getState(item)).toBe("ok");
  });

  test("no retry comes before the Retry-After time", async () => {
    await addItem(createHttpError(429, 3_600));
    await refreshAfter(0);
    await refreshAfter(59 * MINUTE);
    expect(services.web.requests).toHaveLength(1);
  });

  test.each([
    [404, 1],
    [403, 1],
    [500, 5],
  ])("status %d costs %d requests in all", async (httpStatus, requestCount) => {
    await addItem(createHttpError(httpStatus));
    for (let index = 0; index < 8; index++) await refreshAfter(DAY);
    expect(services.web.requests).toHaveLength(requestCount);
  });
});

describe("stored text", () => {
  test.each(["ok", "pending"])("of an item in state %s survives an error page", async (state) => {
    const blocks = createParagraphs("The whole report.");
    const item = await addItem(createPage(3), { extractionState: state, wordCount: 400, blocks });
    expect(await services.articles.extractItem(item)).toBe("failed");
    expect(await getItemBlocks(services.database, item.id)).toEqual(blocks);
  });

  test("survives a second feed that lists the same item", async () => {
    const item = await addItem(createPage());
    await services.articles.extractItem(item);
    await insertItems(services.database, [item]);
    expect(await getState(item)).toBe("ok");
  });
});

describe("extractPendingItems", () => {
  async function addItems(count, reply) {
    for (let index = 0; index < count; index++) await addItem(reply);
  }

  test("continues after a page that makes extraction throw", async () => {
    const items = [await addItem(createPage()), await addItem(createPage())];
    jest.spyOn(itemContent, "applyExtraction").mockImplementationOnce(() => {
      throw new RangeError("Unexpected");
    });
    await services.articles.extractPendingItems();
    expect((await Promise.all(items.map(getState))).sort()).toEqual(["failed", "ok"]);
  });

  test("reaches the pages behind a whole batch of stalled ones", async () => {
    let releaseStalledPages;
    const stalledReply = new Promise((resolve) => (releaseStalledPages = () => resolve(TIMEOUT)));
    await addItems(24, () => stalledReply);
    const lastItem = await addItem(createPage(), { publishedAt: 0 });
    await services.articles.extractPendingItems((count) => count > 0 && releaseStalledPages());
    expect(await getState(lastItem)).toBe("ok");
  });

  test("starts no request while it is suspended", async () => {
    await addItem(createPage());
    services.articles.suspendDuring(sleep(50).then(() => services.web.requests.push("resumed")));
    await services.articles.extractPendingItems();
    expect(services.web.requests).toMatchObject(["resumed", { kind: "page" }]);
  });
});
