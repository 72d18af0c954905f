import fc from "fast-check";
import { DomUtils, parseDocument } from "htmlparser2";
import { expect, test } from "vitest";

import { stripPage } from "./strip-page.js";

const PARAMETERS = { seed: 2027, numRuns: 300 };

test("drops scripts, styles, SVG and comments", () => {
  const html =
    "<script>run()</script><style>p{}</style><!-- note --><p>A<svg><text>B</text></svg> C</p>";
  expect(stripPage(html)).toBe("<p>A C</p>");
});

test("keeps only the attributes that the app reads", () => {
  const html = '<a href="/a" class="x y" onclick="run()" data-id="7" style="color:red">A</a>';
  expect(stripPage(html)).toBe("<a class='x y' href=/a>A</a>");
});

test("keeps the parts of a style that hide an element or size an image", () => {
  const html =
    '<p style="color:red;display: none">A</p><img src="/a" style="border:0;width:1px;max-width:9px">';
  expect(stripPage(html)).toBe("<p style=display:none>A</p><img style=width:1px src=/a>");
});

test("keeps the lazy source of an image and drops its inline placeholder", () => {
  expect(stripPage('<img src="data:image/gif;base64,AAAA" data-src="/a.jpg">')).toBe(
    "<img data-src=/a.jpg>",
  );
});

test("keeps only the article's meta tags", () => {
  const html = `<link rel="stylesheet" href="/a.css"><meta name="viewport" content="x"><meta property="og:title" content="A">`;
  expect(stripPage(html)).toBe("<meta property=og:title content=A>");
});

test("keeps the article fields of JSON-LD, with markup escaped", () => {
  const html = String.raw`<script type="application/ld+json">{"@type":"Article","articleBody":"Long","headline":"<\/script>"}</script>`;
  expect(stripPage(html)).toBe(
    String.raw`<script type=application/ld+json>{"@type":"Article","headline":"\u003c/script>"}</script>`,
  );
});

test("collapses whitespace except in preformatted text", () => {
  expect(stripPage("<p>A \n B</p><pre>A \n B</pre>")).toBe("<p>A B</p><pre>A \n B</pre>");
});

test("passes deeply nested markup without overflowing the stack", () => {
  expect(stripPage("<div>".repeat(100_000))).toBe(
    "<div>".repeat(100_000) + "</div>".repeat(100_000),
  );
});

test("preserves any text and attribute value", () => {
  const value = fc
    .array(fc.constantFrom(..."&<>\"'=#;/`a1", "amp", "lt", "copy", "script"), { minLength: 1 })
    .map((parts) => parts.join(""));
  const escapeValue = (text: string) =>
    text.replace(/[&<"]/g, (character) => `&#${character.charCodeAt(0)};`);
  fc.assert(
    fc.property(value, value, (href, text) => {
      const document = parseDocument(
        stripPage(`<a href="${escapeValue(href)}">${escapeValue(text)}</a>`),
      );
      expect(DomUtils.getElementsByTagName("a", document)[0]?.attribs).toEqual({ href });
      expect(DomUtils.textContent(document)).toBe(text);
    }),
    PARAMETERS,
  );
});

test("leaves no script in any markup", () => {
  const token = fc.constantFrom(
    ..."<script>|</script>|<svg>|</svg>|<title>|</title>|<iframe>|<p>|</p>|<|<!--|-->|&lt;|script>|<a href='|'>".split(
      "|",
    ),
  );
  fc.assert(
    fc.property(fc.array(token, { maxLength: 30 }), (tokens) => {
      const document = parseDocument(stripPage(tokens.join("")));
      expect(DomUtils.getElementsByTagName("script", document)).toEqual([]);
    }),
    PARAMETERS,
  );
});
