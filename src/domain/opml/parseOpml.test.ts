import fc from "fast-check";

import { MAX_OPML_BYTES, MAX_OPML_FEED_COUNT, parseOpml } from "./parseOpml";
import { serializeOpml } from "./serializeOpml";

const FEED_URL = "https://news.example.org/rss";
const createOpml = (body) => `<opml version="2.0"><body>${body}</body></opml>`;
const parseBody = (body) => parseOpml(Buffer.from(createOpml(body)));
const createOutlines = (count) =>
  Array.from({ length: count }, (_, index) => `<outline xmlUrl="${FEED_URL}/${index}"/>`).join("");

test("a nested feed has the name of its innermost group", () => {
  const body = `<outline text="News"><outline text="Coast"><outline text="Post" xmlUrl="${FEED_URL}"/></outline></outline>`;
  expect(parseBody(body)).toMatchObject([{ title: "Post", groupName: "Coast" }]);
});

test("an outline without text or type is imported", () => {
  expect(parseBody(`<outline><outline xmlurl="feed://news.example.org/rss"/></outline>`)).toEqual([
    { title: null, feedUrl: FEED_URL, siteUrl: null, groupName: null, isSite: false },
  ]);
});

test("unescaped ampersands are kept", () => {
  const feedUrl = `${FEED_URL}?x=1&copy=2`;
  expect(parseBody(`<outline text="Food & Drink" xmlUrl="${feedUrl}"/>`)).toMatchObject([
    { title: "Food & Drink", feedUrl },
  ]);
});

test("unescaped quotes and markup in a text attribute lose nothing", () => {
  const body = `<outline text="The "Post"" description="By <a href="/us">us</a>" xmlUrl="${FEED_URL}"/>`;
  expect(parseBody(body)).toMatchObject([{ title: 'The "Post"', feedUrl: FEED_URL }]);
});

test("no-break spaces separate attributes", () => {
  expect(parseBody(`<outline\u00a0text="Post"\u00a0xmlUrl="${FEED_URL}"/>`)).toHaveLength(1);
});

test("a repeated feed is returned each time", () => {
  expect(parseBody(`<outline xmlUrl="${FEED_URL}"/>`.repeat(2))).toHaveLength(2);
});

test("a feed without an HTTP address is reported as skipped, and a group is not", () => {
  const onSkip = jest.fn();
  const body = `<outline text="News"><outline xmlUrl="javascript:alert(1)"/><outline type="rss"/></outline>`;
  expect(parseOpml(Buffer.from(createOpml(body)), onSkip)).toEqual([]);
  expect(onSkip).toHaveBeenCalledTimes(2);
});

test.each([
  ["utf16le", "\ufeff"],
  ["utf8", "\ufeff"],
  ["latin1", '<?xml version="1.0" encoding="ISO-8859-1"?>'],
])("decodes %s", (encoding, prolog) => {
  const text = prolog + createOpml(`<outline text="Dépêche" xmlUrl="${FEED_URL}"/>`);
  expect(parseOpml(Buffer.from(text, encoding))[0].title).toBe("Dépêche");
});

test("the largest allowed list is imported", () => {
  expect(parseBody(createOutlines(MAX_OPML_FEED_COUNT))).toHaveLength(MAX_OPML_FEED_COUNT);
});

test.each([
  ["notOpml", "<html></html>"],
  ["tooLarge", " ".repeat(MAX_OPML_BYTES + 1)],
  ["tooManyFeeds", createOpml(createOutlines(MAX_OPML_FEED_COUNT + 1))],
  ["tooDeep", createOpml("<outline>".repeat(1000))],
])("throws %s", (code, text) => {
  expect(() => parseOpml(Buffer.from(text))).toThrow(expect.objectContaining({ code }));
});

test("an export imports back unchanged", () => {
  const parts = fc.constantFrom(
    "a",
    "é",
    "نبأ",
    '"',
    "'",
    "<",
    ">",
    "&",
    "&amp;",
    "x y",
    "text=",
    "🌊",
  );
  const names = fc.option(fc.array(parts, { minLength: 1 }).map((chosen) => chosen.join("")));
  const details = fc.array(fc.record({ title: names, groupName: names, isSite: fc.boolean() }));
  fc.assert(
    fc.property(details, (list) => {
      const feeds = list.map((each, index) => ({
        ...each,
        feedUrl: `${FEED_URL}?a=${index}&reg=1`,
        siteUrl: "https://news.example.org/",
      }));
      const importedFeeds = parseOpml(Buffer.from(serializeOpml("<Sources>", feeds)));
      expect(new Set(importedFeeds)).toEqual(new Set(feeds));
    }),
    { seed: 6 },
  );
});
