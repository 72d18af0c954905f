import { PARAGRAPHS } from "@test/pages";

import { getImageUrls, getPlainText } from "@/domain/content/blocks";

import { extractNewsletter } from "./extractNewsletter";

const [FIRST, SECOND] = PARAGRAPHS;

function createLayout(...cells) {
  const rows = cells.map((cell) => `<tr><td><table><tr><td>${cell}</td></tr></table></td></tr>`);
  return `<table width="600">${rows.join("")}</table>`;
}

const extractHtml = (html, inlineImages = {}) =>
  extractNewsletter({ html, text: null, inlineImages });
const extractText = (text) => extractNewsletter({ html: null, text, inlineImages: {} });

describe("HTML part", () => {
  test("layout tables become headings and paragraphs", () => {
    expect(extractHtml(createLayout(`<b>Transport</b><br><br>${FIRST}`, SECOND))).toEqual([
      { type: "heading", level: 3, content: [{ text: "Transport" }] },
      { type: "paragraph", content: [{ text: FIRST }] },
      { type: "paragraph", content: [{ text: SECOND }] },
    ]);
  });

  test("a data table is kept", () => {
    const table =
      "<table><tr><th>Stop</th><th>Time</th></tr><tr><td>Mill Street</td><td>6:10</td></tr></table>";
    expect(extractHtml(createLayout(FIRST, table))[1]).toEqual({
      type: "table",
      hasHeaderRow: true,
      rows: [
        [[{ text: "Stop" }], [{ text: "Time" }]],
        [[{ text: "Mill Street" }], [{ text: "6:10" }]],
      ],
    });
  });

  test("columns made of th cells are layout", () => {
    const row = `<tr><th><p>${FIRST}</p><p>${SECOND}</p></th><th><p>${SECOND}</p></th></tr>`;
    expect(extractHtml(`<table>${row}${row}</table>`).map(({ type }) => type)).not.toContain(
      "table",
    );
  });

  test("the preheader, web link, social icons and footer are removed", () => {
    const html = `<div style="max-height:0;overflow:hidden">Trams are back&zwnj;&nbsp;</div>${createLayout(
      '<a href="https://letter.example/9">View in browser</a>',
      FIRST,
      '<a href="https://social.example/"><img src="https://letter.example/s.png" width="32"></a>',
      '<a href="https://social.example/a">Facebook</a> | <a href="https://social.example/b">Instagram</a>',
      'Had enough? <a href="https://letter.example/stop">Unsubscribe</a>',
      "Hill Letter, 4 Mill Street",
    )}`;
    expect(extractHtml(html)).toEqual([{ type: "paragraph", content: [{ text: FIRST }] }]);
  });

  test.each([
    'width="1" height="1"',
    'style="width:1px!important;height:1px!important"',
    'style="display:none"',
    'height="0"',
  ])("a tracking pixel with %s is removed", (attributes) => {
    expect(
      getImageUrls(extractHtml(`${FIRST}<img src="https://letter.example/o/9" ${attributes}>`)),
    ).toEqual([]);
  });

  test("sections whose class names would be boilerplate on a web page are kept", () => {
    const html = `<div class="newsletter-item">${FIRST}</div><div class="trending">${SECOND}</div><p class="date">4 May</p>`;
    expect(getPlainText(extractHtml(html))).toBe(`${FIRST}\n${SECOND}\n4 May`);
  });

  test("a story about unsubscribing is kept", () => {
    const html = createLayout(FIRST, "Why nobody can unsubscribe", SECOND);
    expect(getPlainText(extractHtml(html))).toContain("Why nobody can unsubscribe");
  });

  test("cid references resolve only to attached raster images", () => {
    const inlineImages = {
      "map@letter": "data:image/png;base64,AAAA",
      "vector": "data:image/svg+xml;base64,AAAA",
    };
    const html = `${FIRST}<img src="cid:map%40letter"><img src="cid:vector"><img src="cid:constructor">`;
    expect(getImageUrls(extractHtml(html, inlineImages))).toEqual([inlineImages["map@letter"]]);
  });

  test("the text part stands in when the HTML part has no text", () => {
    expect(
      getPlainText(extractNewsletter({ html: "<p> </p>", text: FIRST, inlineImages: {} })),
    ).toBe(FIRST);
  });
});

describe("text part", () => {
  test("hard-wrapped lines are joined and short lines are kept apart", () => {
    const wrapped = FIRST.replace(/(.{55,70}) /g, "$1\r\n");
    expect(getPlainText(extractText(`${wrapped}\r\n\r\nYours,\r\nAda`))).toBe(
      `${FIRST}\nYours,\nAda`,
    );
  });

  test("bare addresses become links without their closing punctuation", () => {
    expect(extractText("See https://letter.example/map.")[0].content).toEqual([
      { text: "See " },
      { text: "https://letter.example/map", href: "https://letter.example/map" },
      { text: "." },
    ]);
  });

  test("underlined titles, lists and quotations are recognised", () => {
    const blocks = extractText("News\n====\n\nToday:\n- Trams\n- Buses\n\n> At last.");
    expect(blocks.map(({ type }) => type)).toEqual(["heading", "paragraph", "list", "quote"]);
  });

  test("markup stays text", () => {
    expect(getPlainText(extractText("<b>Bold</b> <script>run()</script>"))).toBe(
      "<b>Bold</b> <script>run()</script>",
    );
  });

  test("the footer is removed", () => {
    expect(
      getPlainText(extractText(`${FIRST}\n\n--\n\nUnsubscribe: https://letter.example/stop`)),
    ).toBe(FIRST);
  });
});
