import { createHttpError, createRss, createWebWithReplies } from "@test/feedFixtures";

import { describeSource } from "./describeSource";
import { resolveSource } from "./resolveSource";

const HOME = "https://news.example.org/";
const FEED = createRss(["<title>Ferry returns</title><link>/ferry</link>"]);
const CONNECTION_FAILURE = { ...createHttpError(0), code: "connectionFailed", httpStatus: null };

const resolve = (input, replies) =>
  resolveSource(input, createWebWithReplies(replies).fetchResource);
const createLink = (type, href) => `<link rel=alternate type=${type} href=${href}>`;

test("a feed address is a source of kind feed", async () => {
  expect(await resolve(" News.Example.org/rss ", { [`${HOME}rss`]: FEED })).toMatchObject({
    ...describeSource(`${HOME}rss`),
    kind: "feed",
    title: "Harbour Post",
    entries: [{ title: "Ferry returns" }],
  });
});

test("a page without a body tag leads to a source of kind site", async () => {
  const replies = {
    [HOME]: `<!doctype html>${createLink("application/atom+xml", "/all.xml")}<p>Hello`,
    [`${HOME}all.xml`]: FEED,
  };
  expect(await resolve(HOME, replies)).toMatchObject({ kind: "site", url: `${HOME}all.xml` });
});

test("candidates are tried until one is a feed", async () => {
  const replies = {
    [HOME]: `<html>${createLink("application/json", "/index.json")}${createLink("text/xml", "/x")}`,
    [`${HOME}index.json`]: { documents: [] },
    [`${HOME}x`]: FEED,
  };
  expect((await resolve(HOME, replies)).url).toBe(`${HOME}x`);
});

test("an article's comments feed loses to the site's feed", async () => {
  const replies = {
    [`${HOME}ferry`]: `<html><link rel=alternate type=application/rss+xml title="Ferry Comments" href=/ferry/feed>`,
    [`${HOME}ferry/feed`]: FEED,
    [HOME]: `<html>${createLink("application/rss+xml", "/all.xml")}`,
    [`${HOME}all.xml`]: FEED,
  };
  expect((await resolve(`${HOME}ferry`, replies)).url).toBe(`${HOME}all.xml`);
});

test("another site's feed in an anchor is not followed", async () => {
  const replies = {
    [HOME]: '<html><a href="https://other.example/feed">Friends</a>',
    "https://other.example/feed": FEED,
  };
  await expect(resolve(HOME, replies)).rejects.toMatchObject({ code: "noFeed" });
});

test.each([
  ["has no feed links", "<html>Hello"],
  ["refuses the request", createHttpError(403)],
])("well-known paths are tried when the page %s", async (_name, page) => {
  const source = await resolve(HOME, { [HOME]: page, [`${HOME}atom.xml`]: FEED });
  expect(source.url).toBe(`${HOME}atom.xml`);
});

test("an address that only resembles a profile falls back to discovery", async () => {
  const replies = {
    [`${HOME}@ada`]: `<html>${createLink("application/rss+xml", "/feed/@ada")}`,
    [`${HOME}feed/@ada`]: FEED,
  };
  expect(await resolve(`${HOME}@ada`, replies)).toMatchObject({ providerId: "feed", kind: "site" });
});

test("no URL is requested twice", async () => {
  const web = createWebWithReplies({ [HOME]: "<html>Hello" });
  await expect(resolveSource(HOME, web.fetchResource)).rejects.toMatchObject({ code: "noFeed" });
  const urls = web.requests.map((request) => request.url);
  expect(urls).toEqual([...new Set(urls)]);
});

describe("when HTTPS does not connect", () => {
  const replies = {
    "https://post.localhost:4300/rss": CONNECTION_FAILURE,
    "http://post.localhost:4300/rss": FEED,
  };

  test("an address without a scheme uses HTTP", async () => {
    const source = await resolve("post.localhost:4300/rss", replies);
    expect(source.url).toBe("http://post.localhost:4300/rss");
  });

  test("a typed HTTPS address is not downgraded", async () => {
    await expect(resolve("https://post.localhost:4300/rss", replies)).rejects.toMatchObject({
      code: "connectionFailed",
    });
  });
});

test("a permanent redirect gives the source its final address", async () => {
  const redirect = { status: "ok", url: `${HOME}new`, isPermanentRedirect: true, body: FEED };
  const source = await resolve(`${HOME}old`, { [`${HOME}old`]: redirect, [`${HOME}new`]: FEED });
  expect(source).toMatchObject(describeSource(`${HOME}new`));
});

test("text that is no address is refused", async () => {
  await expect(resolve("harbour news", {})).rejects.toMatchObject({ code: "invalidUrl" });
});

test("a rejection of fetchResource passes through", async () => {
  const error = new TypeError("Network request failed");
  await expect(resolveSource(HOME, () => Promise.reject(error))).rejects.toBe(error);
});
