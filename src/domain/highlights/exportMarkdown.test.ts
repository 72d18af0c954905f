import { formatHighlightsAsMarkdown } from "./exportMarkdown";

const HIGHLIGHT = {
  itemId: "tide",
  url: "https://news.example/tide",
  title: "The tide",
  sourceName: "Harbour Times",
  startOffset: 0,
  endOffset: 5,
  text: "First",
  prefix: "",
  suffix: "",
  note: "",
  createdAt: 0,
};

test("groups passages by article in text order, with their notes", () => {
  const markdown = formatHighlightsAsMarkdown("Highlights", [
    { ...HIGHLIGHT, startOffset: 90, text: "Second\nThird", note: "Check this" },
    { ...HIGHLIGHT, itemId: "letter", url: null, title: "A letter", text: "Dear reader" },
    HIGHLIGHT,
  ]);

  expect(markdown.split("\n\n")).toEqual([
    "# Highlights",
    "## The tide",
    "[Harbour Times](<https://news.example/tide>)",
    "> First",
    "> Second\n>\n> Third",
    "Check this",
    "## A letter",
    "Harbour Times",
    "> Dear reader\n",
  ]);
});

test.each([
  ["<script>alert(1)</script>", "\\<script\\>alert(1)\\</script\\>"],
  ["![x](https://evil.example/a.png)", "!\\[x\\](https://evil.example/a.png)"],
  ["# Not a *heading* &amp;", "\\# Not a \\*heading\\* \\&amp;"],
  ["1. Not a list", "1\\. Not a list"],
  ["    - indented", "\\- indented"],
  ["a\r===", "a ==="],
])("keeps %j as text", (text, expected) => {
  const markdown = formatHighlightsAsMarkdown("H", [{ ...HIGHLIGHT, title: text, text }]);
  expect(markdown).toContain(`## ${expected}\n`);
  expect(markdown).toContain(`> ${expected}\n`);
});

test("links only to web addresses", () => {
  const markdown = formatHighlightsAsMarkdown("H", [{ ...HIGHLIGHT, url: "javascript:alert(1)" }]);
  expect(markdown).not.toContain("javascript");
});
