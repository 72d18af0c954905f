import fc from "fast-check";

import { createExcerpt } from "./createExcerpt";
import { splitAtMatches } from "./findMatches";
import { matchesAllTerms, parseSearchQuery } from "./searchQuery";

function getMatches(text: string, query: string): string[] {
  return splitAtMatches(text, parseSearchQuery(query))
    .filter((segment) => segment.isMatch)
    .map((segment) => segment.text);
}

describe("splitAtMatches", () => {
  test.each([
    ["L’École rouvre", "ecole", ["École"]],
    ["Cafe\u0301 noir", "CAFÉ", ["Cafe\u0301"]],
    ["Die Straße ist frei", "strass", ["Straße"]],
    ["The ﬁnal cut", "final", ["ﬁnal"]],
    ["A harvest, not a charvest", "harv", ["harvest"]],
    ["a shared power grid today", "grid power", ["power grid"]],
    ["Covid-19 and covid 20", "covid-19", ["Covid-19"]],
    ["五国同意共享电网协议", "电网", ["电网"]],
    ["افتتحت المَدْرَسَةُ أبوابها", "مدرسة", ["المَدْرَسَةُ"]],
    ["😀 tide 😀", "tide", ["tide"]],
  ])("maps the matches in %j for %j back to the original text", (text, query, expected) => {
    expect(getMatches(text, query)).toEqual(expected);
  });

  test("keeps every character of any text, and marks a match whenever one exists", () => {
    const text = fc.string({ unit: fc.constantFrom(...'aAéßﬁΣ电網ةلا\u064e\u0301😀 -.*("1') });
    fc.assert(
      fc.property(text, text, (content, query) => {
        const terms = parseSearchQuery(query.slice(0, 3));
        const segments = splitAtMatches(content, terms);
        expect(segments.map((segment) => segment.text).join("")).toBe(content);
        expect(segments.some((segment) => segment.isMatch)).toBe(
          terms.some((term) => matchesAllTerms(content, [term])),
        );
      }),
      { seed: 1, numRuns: 1_000 },
    );
  });
});

describe("createExcerpt", () => {
  const filler = "Nothing much happened on the quay that morning. ".repeat(10);

  test("starts at a word shortly before the match", () => {
    const excerpt = createExcerpt(`${filler}The tide turned. ${filler}`, parseSearchQuery("tide"));
    expect(excerpt).toMatch(/^…happened on the quay that morning\. The tide turned\..*…$/);
  });

  test("prefers the paragraph with the most terms", () => {
    const text = "The tide rose.\nThe moon rose.\nThe tide follows the moon.";
    expect(createExcerpt(text, parseSearchQuery("tide moon"))).toBe("The tide follows the moon.");
  });

  test("keeps the match near the start of text without spaces", () => {
    const excerpt = createExcerpt(`${"今天天气很好".repeat(50)}电网`, parseSearchQuery("电网"));
    expect(excerpt.indexOf("电网")).toBe(13);
  });

  test("gives the opening when only the headline matched", () => {
    expect(createExcerpt("First.\nSecond.", parseSearchQuery("tide"))).toBe("First.");
  });
});
