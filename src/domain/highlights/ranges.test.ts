import fc from "fast-check";

import { getRichTextString } from "@/domain/content/blocks";

import { splitRun } from "./ranges";

test("a range keeps the formatting of the spans that it cuts", () => {
  const content = [{ text: "The " }, { text: "tide turned", isItalic: true as const }];
  const range = { startOffset: 102, endOffset: 108 };

  const segments = splitRun(content, 100, [range]);

  expect(segments.map(({ spans, range }) => [spans, range])).toEqual([
    [[{ text: "Th" }], null],
    [[{ text: "e " }, { text: "tide", isItalic: true }], range],
    [[{ text: " turned", isItalic: true }], null],
  ]);
});

test("a range inside another stays reachable", () => {
  const outer = { startOffset: 0, endOffset: 10 };
  const inner = { startOffset: 3, endOffset: 5 };

  const segments = splitRun([{ text: "0123456789" }], 0, [outer, inner]);

  expect(segments.map(({ range }) => range)).toEqual([outer, inner, outer]);
});

test("the segments always spell the run's text", () => {
  const content = fc.array(fc.record({ text: fc.string() }));
  const range = fc
    .tuple(fc.nat(80), fc.nat(40))
    .map(([startOffset, length]) => ({ startOffset, endOffset: startOffset + length }));
  fc.assert(
    fc.property(content, fc.nat(40), fc.array(range), (spans, offset, ranges) => {
      const pieces = splitRun(spans, offset, ranges).flatMap((segment) => segment.spans);
      expect(getRichTextString(pieces)).toBe(getRichTextString(spans));
    }),
    { seed: 20270110 },
  );
});
