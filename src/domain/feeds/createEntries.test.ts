import { createRss } from "@test/feedFixtures";

import { runSteps } from "@/domain/steps";

import { createEntries } from "./createEntries";
import { parseFeed } from "./parseFeed";

function readEntries(items, feedUrl = "https://news.example.org/home.xml") {
  const feed = parseFeed(createRss(items), feedUrl);
  return runSteps(createEntries(feed, { sourceId: feedUrl, feedUrl }));
}

const readIds = (items) => readEntries(items).map((entry) => entry.id);
const createNotice = (title) => `<title>${title}</title><link>/notices</link>`;

test("one link and text under several GUIDs is one entry", () => {
  const items = [0, 1, 2].map((index) => `${createNotice("Dock shut")}<guid>a#${index}</guid>`);
  expect(readEntries(items)).toHaveLength(1);
});

test("links that differ by tracking parameters are one entry", () => {
  const queries = ["p=1&amp;utm_source=x", "gclid=9&amp;p=1", "p=2"];
  const entries = readEntries(queries.map((query) => `<title>A</title><link>/s?${query}</link>`));
  expect(entries.map((entry) => entry.url)).toEqual([
    "https://news.example.org/s?p=1",
    "https://news.example.org/s?p=2",
  ]);
});

test("different entries that share a link stay separate", () => {
  expect(new Set(readIds(["A", "B", "C"].map(createNotice))).size).toBe(3);
});

test("entries that share a link keep their ids when the feed moves on", () => {
  const firstIds = readIds(["B", "C", "D"].map(createNotice));
  const secondIds = readIds(["A", "B", "C"].map(createNotice));
  expect(secondIds.slice(1)).toEqual(firstIds.slice(0, 2));
});

test("successive entries that link to the home page get different ids", () => {
  expect(readIds(["<title>A</title><link>/</link>"])).not.toEqual(
    readIds(["<title>B</title><link>/</link>"]),
  );
});

test.each(["true", "false"])("a GUID's scheme is ignored when isPermaLink is %s", (value) => {
  const createItem = (scheme) =>
    `<title>A</title><guid isPermaLink="${value}">${scheme}://news.example.org/a</guid>`;
  expect(readIds([createItem("http")])).toEqual(readIds([createItem("https")]));
});

test("an edited headline keeps its id", () => {
  expect(readIds([createNotice("Dok shut")])).toEqual(readIds([createNotice("Dock shut")]));
});

test("an article in two section feeds has one id and one newsroom", () => {
  const [first] = readEntries([createNotice("A")]);
  const [second] = readEntries([createNotice("A")], "https://feeds.example.org/business.xml");
  expect(second).toMatchObject({ id: first.id, newsroomKey: "example.org" });
});

test("a feed proxy's link counts for the publisher's newsroom", () => {
  const [entry] = readEntries(["<link>http://feedproxy.google.com/~r/post/1</link>"]);
  expect(entry.newsroomKey).toBe("example.org");
});

test("an item without a link, text or image is dropped", () => {
  expect(readEntries(["<title></title><link></link>"])).toEqual([]);
});

test("an image that most entries share is not their lead image", () => {
  const entries = readEntries(
    ["cover", "cover", "cover", "guest"].map(
      (name, index) => `<link>/${index}</link><itunes:image href="/${name}.jpg"/>`,
    ),
  );
  expect(entries.map((entry) => entry.imageUrl)).toEqual([
    null,
    null,
    null,
    "https://news.example.org/guest.jpg",
  ]);
});

test.each([
  ["no link", ""],
  ["the site's link", "<link>https://news.example.org/</link>"],
])("an episode with %s opens its audio file and keeps the feed's text", (_, link) => {
  const enclosure = '<enclosure type="audio/mpeg" url="https://cdn.example.net/1.mp3"/>';
  expect(readEntries([`<title>Episode 1</title>${link}${enclosure}`])).toMatchObject([
    {
      url: "https://cdn.example.net/1.mp3",
      newsroomKey: "example.org",
      content: { hasOwnPage: false },
    },
  ]);
});
