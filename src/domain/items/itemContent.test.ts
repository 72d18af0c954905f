import { createItem } from "@test/factories";

import { applyExtraction, createItemContent } from "./itemContent";

function createContent(overrides, sourceTitle = "Harbour Times") {
  const entry = {
    id: "item",
    kind: "article",
    url: "https://harbourtimes.example/a",
    title: "Wildflowers.",
    author: null,
    publishedAt: null,
    declaredLanguage: null,
    imageUrl: null,
    newsroomKey: "harbourtimes.example",
    contentWarning: null,
    content: { type: "html", summaryHtml: "Wildflowers.", bodyHtml: null, baseUrl: "" },
    ...overrides,
  };
  return createItemContent(entry, sourceTitle, 0);
}

test.each([null, "fr"])("a text of a few words keeps the declared language %s", (language) => {
  const title = "Atom-Powered Robots Run Amok";
  expect(createContent({ title, declaredLanguage: language }).language).toBe(language);
});

test.each([
  ["World news | The Harbour Times", "The Harbour Times"],
  ["Harbour Times - Latest headlines", "Harbour Times"],
  ["Tides and weather - a daily report", "Tides and weather - a daily report"],
])("the feed title %j appears on a pill as %j", (sourceTitle, expected) => {
  expect(createContent({}, sourceTitle).sourceName).toBe(expected);
});

test.each([
  ["Fares rise | Harbour Times", "Fares rise"],
  ["Fares rise again", "Fares rise again"],
])("the feed's title %j becomes %j after extraction", (title, expected) => {
  const page = { title: "Fares rise", description: null, leadImageUrl: null, blocks: [] };
  expect(applyExtraction(createItem({ title }), page).title).toBe(expected);
});
