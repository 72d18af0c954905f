import fc from "fast-check";

import { createShingleSketch, measureOverlap } from "./shingles";

const createText = (start, end) =>
  Array.from({ length: end - start }, (_, index) => start + index).join("; ");
const measureTexts = (left, right) =>
  measureOverlap(createShingleSketch(left), createShingleSketch(right));

test("letter case, punctuation and number formats do not matter", () => {
  const overlap = measureTexts("The U.S. paid 1,200 dollars.", "the US paid 1 200 Dollars");
  expect(overlap.jaccard).toBe(1);
});

test("an excerpt is contained in its source", () => {
  const overlap = measureTexts(createText(0, 1_000), createText(0, 300));
  expect(overlap.containment).toBe(1);
  expect(overlap.jaccard).toBeLessThan(0.4);
});

test("the estimate of the Jaccard index is close to the exact value", () => {
  fc.assert(
    fc.property(fc.integer({ min: 10, max: 1_500 }), fc.nat(100), (wordCount, shiftPercent) => {
      const shift = Math.floor(((wordCount - 2) * shiftPercent) / 100);
      const expected = (wordCount - 2 - shift) / (wordCount - 2 + shift);
      const { jaccard } = measureTexts(
        createText(0, wordCount),
        createText(shift, wordCount + shift),
      );
      expect(Math.abs(jaccard - expected)).toBeLessThan(0.12);
    }),
    { seed: 3 },
  );
});
