import { PAGE_URL, PARAGRAPHS, STORY } from "@test/pages";
import fc from "fast-check";

import { getPlainText } from "@/domain/content/blocks";

import { convertHtmlToBlocks } from "./convertHtmlToBlocks";
import { extractArticle } from "./extractArticle";
import { extractNewsletter } from "./extractNewsletter";
import { MAX_MARKUP_DEPTH } from "./parseHtml";

const PARAMETERS = { seed: 2027, numRuns: 300 };

const tagName = fc.constantFrom(
  ..."a article b base blockquote br div figcaption figure h1 h2 iframe img li meta noscript p picture pre script source svg table td th title tr ul".split(
    " ",
  ),
);
const attributeName = fc.constantFrom(
  ..."class content data-src href id rel src srcset style width".split(" "),
);
const attributeValue = fc.oneof(
  fc.constantFrom(
    "javascript:run()",
    "data:text/html,x",
    "//[",
    "/a.jpg",
    "cid:x",
    "sponsored",
    "caption",
    "byline",
  ),
  fc.string(),
);
const token = fc.oneof(
  fc
    .tuple(tagName, attributeName, attributeValue)
    .map(([tag, name, value]) => `<${tag} ${name}="${value}">`),
  tagName.map((tag) => `</${tag}>`),
  fc.constantFrom(...PARAGRAPHS, "<", "<!--", "&", "\n\n", "Advertisement"),
  fc.string({ unit: "binary" }),
);
const markup = fc.array(token, { maxLength: 60, size: "max" }).map((tokens) => tokens.join(""));

function listUrls(blocks) {
  const urls = [];
  JSON.stringify(blocks, (key, value) => {
    if (/^(href|url|\w+Url)$/.test(key) && value !== null) urls.push(value);
    return value;
  });
  return urls;
}

test.each([
  ["extractArticle", (html) => extractArticle(html, PAGE_URL).blocks],
  ["convertHtmlToBlocks", (html) => convertHtmlToBlocks(html, PAGE_URL)],
  ["extractNewsletter", (html) => extractNewsletter({ html, text: html, inlineImages: {} })],
])("%s yields only http, https and mailto URLs for any markup", (_name, extract) => {
  fc.assert(
    fc.property(markup, (html) => {
      expect(listUrls(extract(html)).filter((url) => !/^(https?|mailto):/.test(url))).toEqual([]);
    }),
    PARAMETERS,
  );
});

test("an article has blocks exactly when its state is ok", () => {
  fc.assert(
    fc.property(markup, (html) => {
      const { state, blocks } = extractArticle(html, PAGE_URL);
      expect(blocks.length > 0).toBe(state === "ok");
    }),
    PARAMETERS,
  );
});

test("JSON-LD of any shape leaves the body intact", () => {
  const fieldName = fc.constantFrom(
    "author",
    "publisher",
    "hasPart",
    "@graph",
    "datePublished",
    "headline",
  );
  fc.assert(
    fc.property(fieldName, fc.jsonValue(), (name, value) => {
      const json = JSON.stringify({ "@type": "Article", [name]: value }).replaceAll("<", "");
      const html = `<script type="application/ld+json">${json}</script>${STORY}`;
      expect(extractArticle(html, PAGE_URL).state).toBe("ok");
    }),
    PARAMETERS,
  );
});

describe("depth limit", () => {
  // The story adds two levels of its own.
  const createNestedPage = (depth) => "<div>".repeat(depth - 2) + STORY;

  test("markup at the limit is read", () => {
    const { blocks } = extractArticle(createNestedPage(MAX_MARKUP_DEPTH), PAGE_URL);
    expect(getPlainText(blocks)).toBe(PARAGRAPHS.join("\n"));
  });

  test.each([MAX_MARKUP_DEPTH + 1, 1_000_000])("markup of depth %d is refused", (depth) => {
    expect(extractArticle(createNestedPage(depth), PAGE_URL).state).toBe("failed");
    expect(convertHtmlToBlocks(createNestedPage(depth), PAGE_URL)).toEqual([]);
  });
});

test("a page of 20,000 paragraphs is read whole", () => {
  const paragraphs = Array.from(
    { length: 20_000 },
    (_, index) => `<p>Entry ${index} of the harbour log was checked.</p>`,
  );
  expect(extractArticle(paragraphs.join(""), PAGE_URL).blocks).toHaveLength(20_000);
});
