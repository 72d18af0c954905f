import fc from "fast-check";

import { cleanUrl, createItemId, getNewsroomKey, normalizeAddress, resolveUrl } from "./urls";

describe("resolveUrl", () => {
  test.each(["javascript:alert(1)", "data:text/html,x", "file:///notes", " "])(
    "rejects %j",
    (reference) => expect(resolveUrl(reference, "https://news.example.org/")).toBeNull(),
  );

  test("resolves a relative reference", () => {
    expect(resolveUrl("../b", "https://news.example.org/x/y/a")).toBe(
      "https://news.example.org/x/b",
    );
  });

  test("agrees with the WHATWG parser on absolute URLs", () => {
    const parts = ["/", "a", ".", "..", "%2e", "?", "#", "'", " ", "é", "=", "\\", "^", "|"];
    const suffixes = fc.array(fc.constantFrom(...parts)).map((chosen) => chosen.join(""));
    fc.assert(
      fc.property(suffixes, (suffix) => {
        const url = `https://news.example.org/${suffix}`;
        expect(resolveUrl(url)).toBe(new URL(url).href);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe("normalizeAddress", () => {
  test.each([
    ["  News.Example.ORG ", "https://news.example.org/"],
    ["news. example. org/Feed", "https://news.example.org/Feed"],
    ["HTTP://news.example.org/rss", "http://news.example.org/rss"],
    ["https//news.example.org", "https://news.example.org/"],
    ["feed://news.example.org/rss", "https://news.example.org/rss"],
    ["feed:http://news.example.org/rss", "http://news.example.org/rss"],
    ["<https://news.example.org/rss>", "https://news.example.org/rss"],
    ["\u200fnews.example.org.", "https://news.example.org/"],
    ["Bridge reopens https://news.example.org/a#top", "https://news.example.org/a"],
    ["http://post.localhost:4300/feed", "http://post.localhost:4300/feed"],
    ["post.localhost:4300", "https://post.localhost:4300/"],
  ])("reads %j", (input, expected) => expect(normalizeAddress(input)).toBe(expected));

  test.each(["", "harbour news", "harbour", "2026", "ftp://example.org", "ada@example.org"])(
    "rejects %j",
    (input) => expect(normalizeAddress(input)).toBeNull(),
  );
});

test("cleanUrl removes tracking and keeps other parameters as written", () => {
  expect(cleanUrl("https://a.example/s?fbclid=1&id=a%20b&utm_source=rss&ref=4#xtor=RSS-1")).toBe(
    "https://a.example/s?id=a%20b&ref=4",
  );
});

describe("createItemId", () => {
  test("ignores the scheme, www, a trailing slash and tracking", () => {
    expect(createItemId("http://www.a.example/s/?utm_medium=x")).toBe(
      createItemId("https://a.example/s"),
    );
  });

  test("distinguishes other parameters", () => {
    expect(createItemId("https://a.example/?id=7")).not.toBe(
      createItemId("https://a.example/?id=8"),
    );
  });
});

test.each([
  ["https://business.example.co.ke/a", "example.co.ke"],
  ["https://ada.substack.com/p/a", "ada.substack.com"],
  ["https://ada.blogspot.com/a", "ada.blogspot.com"],
  ["http://post.localhost:4300/a", "post.localhost"],
  ["http://127.0.0.1:4300/a", "127.0.0.1"],
])("getNewsroomKey of %s is %s", (url, expected) => expect(getNewsroomKey(url)).toBe(expected));
