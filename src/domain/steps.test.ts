import { createRss } from "@test/feedFixtures";

import { extractArticleInSteps } from "./extraction/extractArticle";
import { parseFeed, parseFeedInSteps } from "./feeds/parseFeed";

const FEED_URL = "https://news.example.org/feed";

test("a long page is extracted in many steps", () => {
  const html = "<p>The ferry left at noon, and it was full.</p>".repeat(10_000);
  expect([...extractArticleInSteps(html, FEED_URL)].length).toBeGreaterThan(50);
});

test("a long feed is parsed in many steps", () => {
  const feed = createRss(Array(500).fill("<title>Ferry</title>"));
  expect([...parseFeedInSteps(feed, FEED_URL)].length).toBeGreaterThan(500);
});

test("markup that spans two chunks is read whole, wherever the boundary falls", () => {
  const item = `<title><![CDATA[A <b> & B]]></title><!-- note --><link href="/a?b=1&amp;c=2"/>`;
  const [expected] = parseFeed(createRss([item]), FEED_URL).items;
  for (let length = 7_800; length < 8_200; length++) {
    expect(parseFeed(createRss([" ".repeat(length) + item]), FEED_URL).items).toEqual([expected]);
  }
});
