import { createParagraphs } from "@test/factories";
import fc from "fast-check";

import { getPlainText } from "@/domain/content/blocks";

import { createPassages, findPassageIndex, MAX_PASSAGE_LENGTH } from "./passages";

test("the title comes first, and code is skipped without shifting offsets", () => {
  const blocks = [{ type: "code" as const, text: "x = 1" }, ...createParagraphs("It works.")];

  expect(createPassages("Title", blocks)).toEqual([
    { text: "Title", offset: null },
    { text: "It works.", offset: 6 },
  ]);
});

test("a long paragraph is cut between sentences", () => {
  const passages = createPassages("", createParagraphs("The tide turned at noon. ".repeat(200)));

  expect(passages).toHaveLength(10);
  expect(passages.every(({ text }) => text.endsWith("noon. "))).toBe(true);
});

test("speech starts with the paragraph in view, or with the title at the top", () => {
  const passages = createPassages("Title", createParagraphs("First.", "Second."));

  expect([0, 3, 9].map((offset) => findPassageIndex(passages, offset))).toEqual([0, 1, 2]);
});

test("passages hold all of the text, at their offsets and within the length limit", () => {
  const paragraph = fc.string({ unit: fc.constantFrom(..."aaaaa潮 .。"), size: "large" });
  fc.assert(
    fc.property(fc.array(paragraph, { maxLength: 4 }), (texts) => {
      const blocks = createParagraphs(...texts);
      const plainText = getPlainText(blocks);
      const passages = createPassages("", blocks);
      for (const { text, offset } of passages) {
        expect(text.length).toBeLessThanOrEqual(MAX_PASSAGE_LENGTH);
        expect(plainText.startsWith(text, offset)).toBe(true);
      }
      const spokenText = passages.map(({ text }) => text).join("");
      expect(spokenText.replace(/\s/g, "")).toBe(plainText.replace(/\s/g, ""));
    }),
    { seed: 20270110 },
  );
});
