import fc from "fast-check";

import { createAnchor, locateAnchors } from "./anchors";

function anchorQuote(text, quote, startOffset = text.indexOf(quote)) {
  return createAnchor(text, { startOffset, endOffset: startOffset + quote.length });
}

test("a highlight follows its passage when text is inserted before it", () => {
  const text = `${"The boats waited. ".repeat(6)}It was then the tide turned, and they left.`;
  const anchor = anchorQuote(text, "the tide turned");
  expect(anchor).toMatchObject({ startOffset: 120, endOffset: 135 });

  const [located] = locateAnchors(`${"x".repeat(39)} ${text}`, [anchor]);

  expect(located).toMatchObject({ startOffset: 160, endOffset: 175 });
});

test("context decides between occurrences, even when another is nearer", () => {
  const text = "At dawn the tide turned again. At dusk the tide turned for good.";
  const anchor = anchorQuote(text, "the tide turned", text.lastIndexOf("the tide"));
  const edited = `An update was added to this one. ${text}`;

  expect(locateAnchors(edited, [anchor])[0].startOffset).toBe(edited.lastIndexOf("the tide"));
});

test("a passage that is gone is not located", () => {
  const anchor = anchorQuote("It was then the tide turned.", "the tide turned");

  expect(locateAnchors("It was then that the wind dropped.", [anchor])).toEqual([]);
});

test("a short quote does not move to an unrelated occurrence", () => {
  const anchor = anchorQuote("Boats wait for the tide every morning.", "tide");

  expect(locateAnchors("Prices rose on a tide of demand.", [anchor])).toEqual([]);
});

test("a change of quotation marks or spaces keeps the highlight", () => {
  const anchor = anchorQuote(`She said "it's over" and left.`, `"it's over"`);

  expect(locateAnchors("She said “it’s\u00a0over” and left.", [anchor])).toHaveLength(1);
});

test("outer whitespace is dropped, and whitespace alone gives no anchor", () => {
  expect(anchorQuote("one two\nthree", " two\n")).toMatchObject({ startOffset: 4, text: "two" });
  expect(anchorQuote("one\ntwo", "\n")).toBeNull();
});

test("no part of an anchor holds half of a surrogate pair", () => {
  const text = `${"🌊".repeat(30)}a tide.${"🌊".repeat(30)}`;
  const { prefix, suffix } = anchorQuote(text, " tide");

  expect(anchorQuote(text, "a tide").suffix.isWellFormed()).toBe(true);
  expect(anchorQuote(text, " tide.").prefix.isWellFormed()).toBe(true);
  expect([prefix.isWellFormed(), suffix.isWellFormed()]).toEqual([true, true]);
});

test("any passage is found again after any insertion before and after the text", () => {
  const words = fc.array(fc.constantFrom("tide", "the", "turned", "é", "🌊", "\n"), {
    minLength: 1,
    maxLength: 40,
  });
  const insertion = fc.stringMatching(/^[A-Z0-9]{0,80}$/);
  fc.assert(
    fc.property(
      words,
      fc.nat(),
      fc.nat(),
      insertion,
      insertion,
      (parts, from, size, head, tail) => {
        const text = parts.map((word, index) => `${word}${index}`).join(" ");
        const startOffset = from % text.length;
        const anchor = createAnchor(text, {
          startOffset,
          endOffset: startOffset + 1 + (size % 60),
        });
        fc.pre(anchor !== null);

        const [located] = locateAnchors(head + text + tail, [anchor]);

        expect(located.startOffset).toBe(head.length + anchor.startOffset);
        expect((head + text).slice(located.startOffset, located.endOffset)).toBe(anchor.text);
      },
    ),
    { seed: 20270110, numRuns: 300 },
  );
});
