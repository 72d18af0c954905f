import { createParagraphs } from "@test/factories";

import { convertHtmlToBlocks } from "@/domain/extraction/convertHtmlToBlocks";

import { createPageSummary, createSummary } from "./summary";

const TITLE = "Ferry fares rise";
const OPENING = "The harbour board approved the new fares on Monday after a long debate.";

describe("createSummary", () => {
  test.each([
    ["a linked prompt", `They met … <a href="/a">Continue reading ${TITLE}</a>`, "They met…"],
    ["a plain prompt", "They met at noon. Read more »", "They met at noon."],
    ["a bracketed ellipsis", "They met at the [&#8230;]", "They met at the…"],
    ["a permalink", '<p>They met.</p><p><a href="/a">∞ Permalink</a></p>', "They met."],
    ["a photo credit", "<p>Photo: Ada Obi.</p><p>They met.</p>", "They met."],
    ["a byline above the text", "<p>ADA OBI</p><p>They met.</p>", "They met."],
    ["the title as a paragraph", `<p>${TITLE}</p><p>They met.</p>`, "They met."],
    ["the title before a dash", `${TITLE} - The board met.`, "The board met."],
    ["a text that only repeats the title", TITLE, ""],
  ])("removes %s", (_, html, expected) => {
    expect(createSummary(convertHtmlToBlocks(html, "https://a.example/"), TITLE)).toBe(expected);
  });

  test.each([
    ["a sentence that continues the title", `${TITLE} again in June.`],
    ["the words of a prompt inside a sentence", "Read more books, doctors say."],
    ["a short line in another script", "渡轮票价上涨"],
  ])("keeps %s", (_, text) => {
    expect(createSummary(createParagraphs(text), TITLE)).toBe(text);
  });

  test("keeps a link post's quotation after its attribution", () => {
    const html = "<p>Ada Obi:</p><blockquote>Fares rose.</blockquote><p>No surprise.</p>";
    expect(createSummary(convertHtmlToBlocks(html, "https://a.example/"), TITLE)).toBe(
      "Ada Obi: Fares rose. No surprise.",
    );
  });
});

describe("createPageSummary", () => {
  const blocks = createParagraphs(OPENING);

  test.each(["Visit the post for more.", TITLE, `${OPENING.slice(0, -8)}...`])(
    "replaces the description %j by the opening words",
    (description) => expect(createPageSummary({ description, blocks }, TITLE)).toBe(OPENING),
  );

  test("removes markup and entities from a description", () => {
    const text = "Islanders & visitors will pay a fifth more from the first of June.";
    const description = `<p>${text.replace("&", "&amp;")}&nbsp;</p>`;
    expect(createPageSummary({ description, blocks }, TITLE)).toBe(text);
  });
});
