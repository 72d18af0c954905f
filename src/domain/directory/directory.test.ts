import { createSourceId, resolveUrl } from "@/domain/urls";

import { DIRECTORY, searchDirectory, TOPICS } from "./directory";
import { READY_MADE_PAPERS } from "./readyMadePapers";
import { suggestRegion } from "./regions";

const searchTitles = (...parameters) => searchDirectory(...parameters).map((entry) => entry.title);

test("every entry has a valid address, topic and country", () => {
  const invalidEntries = DIRECTORY.filter(
    ({ feedUrl, topic, countryCode }) =>
      !resolveUrl(feedUrl) ||
      !TOPICS.includes(topic) ||
      (countryCode && !suggestRegion(countryCode)),
  );
  expect(invalidEntries).toEqual([]);
});

test("no feed is listed twice", () => {
  expect(new Set(DIRECTORY.map((entry) => createSourceId(entry.feedUrl))).size).toBe(
    DIRECTORY.length,
  );
});

test("the Africa section covers at least 34 countries", () => {
  const countryCodes = searchDirectory({ region: "africa" }).flatMap(
    (entry) => entry.countryCode ?? [],
  );
  expect(new Set(countryCodes).size).toBeGreaterThanOrEqual(34);
});

test("a query ignores case and accents", () => {
  expect(searchTitles({ query: " GUINEE matin" })).toEqual(["Guinée Matin"]);
});

test("a query matches the country's name", () => {
  const getCountryName = (code) => (code === "SN" ? "Sénégal" : "");
  expect(searchTitles({ query: "senegal" }, getCountryName)).toContain("PressAfrik");
});

test("filters combine", () => {
  expect(searchTitles({ countryCode: "KE", language: "sw" })).toEqual(["Taifa Leo"]);
});

test.each([
  ["ke", "africa"],
  ["BR", "latinAmerica"],
  ["ZZ", null],
  [null, null],
])("suggestRegion(%j) is %j", (code, expected) => expect(suggestRegion(code)).toBe(expected));

test("Africa has an English and a French ready-made paper", () => {
  const papers = READY_MADE_PAPERS.filter((paper) => paper.region === "africa");
  expect(papers.map((paper) => paper.language)).toEqual(["en", "fr"]);
});

test.each(READY_MADE_PAPERS)("$name has at most 10 sources, all in its language", (paper) => {
  const feedUrls = searchDirectory({ language: paper.language }).map((entry) => entry.feedUrl);
  expect(paper.sources.length).toBeLessThanOrEqual(10);
  expect(feedUrls).toEqual(expect.arrayContaining(paper.sources.map((source) => source.feedUrl)));
});
