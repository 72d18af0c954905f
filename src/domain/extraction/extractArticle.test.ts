import { createPage, PAGE_URL, PARAGRAPHS, STORY } from "@test/pages";

import { getImageUrls, getPlainText } from "@/domain/content/blocks";

import { extractArticle } from "./extractArticle";

const STORY_TEXT = PARAGRAPHS.join("\n");
const [first, ...rest] = PARAGRAPHS.map((text) => `<p>${text}</p>`);

function extractPage(body, options) {
  return extractArticle(createPage(body, options), PAGE_URL);
}

function extractWithInsert(insert) {
  return extractPage(`<div>${first}${insert}${rest.join("")}</div>`);
}

describe("main content", () => {
  test("keeps a protocol-relative link to another site", () => {
    const insert =
      '<div><a href="//survey.example/rails">The engineers’ survey of the rails and the cable</a></div>';
    expect(getPlainText(extractWithInsert(insert).blocks)).toContain("survey of the rails");
  });

  test("is the body without headline, navigation, sidebar or footer", () => {
    const result = extractPage(STORY);
    expect(result.state).toBe("ok");
    expect(getPlainText(result.blocks)).toBe(STORY_TEXT);
  });

  test("is found without semantic elements or class names", () => {
    const html = `<div><a href="/">Home</a> <a href="/a">Archive</a></div><div>${PARAGRAPHS.join("<br><br>")}</div>`;
    expect(getPlainText(extractArticle(html, PAGE_URL).blocks)).toBe(STORY_TEXT);
  });

  test("is preferred to a longer comment thread", () => {
    const comment =
      "<p>I took that tram every day for years and never once saw it leave on time.</p>";
    const { blocks } = extractPage(`${STORY}<div id="comments">${comment.repeat(40)}</div>`);
    expect(getPlainText(blocks)).toBe(STORY_TEXT);
  });

  test("excludes the next article of an endless page", () => {
    const next = "<p>The swimming pool reopens in May with a new roof and a longer timetable.</p>";
    const { blocks } = extractPage(STORY, {
      after: `<article><h2>Pool</h2>${next.repeat(15)}</article>`,
    });
    expect(getPlainText(blocks)).toBe(STORY_TEXT);
  });

  test("survives a wrapper whose class names a sidebar", () => {
    const html = `<div class="page sidebar-right"><h1>Tram</h1>${STORY}</div>`;
    expect(getPlainText(extractArticle(html, PAGE_URL).blocks)).toBe(STORY_TEXT);
  });

  test("starts with the standfirst and the lead photograph", () => {
    const standfirst = "Thirty years after it closed, the hill line is to run again.";
    const { blocks } = extractPage(
      `<p class="standfirst">${standfirst}</p>
      <figure><img src="/tram.jpg"><figcaption>The last tram</figcaption></figure>${STORY}`,
    );
    expect(blocks.slice(0, 2)).toEqual([
      { type: "paragraph", content: [{ text: standfirst }] },
      {
        type: "figure",
        url: "https://gazette.example/tram.jpg",
        alt: "",
        caption: [{ text: "The last tram" }],
      },
    ]);
  });

  test("keeps right-to-left text with Latin words in logical order", () => {
    const sentence =
      "أعلنت البلدية أن الحافلات الجديدة مزودة بنظام GPS وتتسع لنحو 40 راكبا في كل رحلة.";
    const paragraphs = [1, 2, 3].map((number) => `${sentence} (${number})`);
    const ad = "<div><span>إعلان</span><p>اشتر هاتفك الجديد اليوم بنصف السعر من متجرنا.</p></div>";
    const { blocks } = extractPage(
      `<div dir="rtl"><p>${paragraphs.join("</p><p>")}</p>${ad}</div>`,
    );
    expect(getPlainText(blocks)).toBe(paragraphs.join("\n"));
  });
});

describe("boilerplate inside the body", () => {
  test.each([
    [
      "a sponsored box",
      '<div class="sponsored-box"><img src="/sofa.jpg"><p>Sink into a Plumwell sofa, now with free delivery.</p></div>',
    ],
    [
      "a labelled box with a generated class",
      '<div class="x9f2"><span>Paid content</span><p>Northgate loans are approved within one hour.</p></div>',
    ],
    ["an advertisement label", "<p>Advertisement</p>"],
    [
      "a price table",
      '<div class="price-comparison"><table><tr><td>Shopfast</td><td>$9</td></tr><tr><td>Kiosk</td><td>$8</td></tr></table></div>',
    ],
    ["a merchant logo", '<img src="/m/7.png" alt="Shopfast logo">'],
    [
      "a buy link",
      '<p><a rel="sponsored" href="https://shop.example/1"><img src="/m/8.png"> Get yours at Kiosk</a></p>',
    ],
    ["a cross-reference", '<p>Read more: <a href="/bus">Bus fares rise</a></p>'],
    [
      "a list of other stories",
      '<h3>Elsewhere</h3><ul><li><a href="/a">Bus fares rise again</a></li><li><a href="/b">Bridge shuts</a></li></ul>',
    ],
    [
      "a story card",
      '<div><img src="/c.jpg"><h3><a href="/c">Cyclists get a lane of their own</a></h3><p>It opens in spring, a year later than planned.</p></div>',
    ],
    [
      "a sign-up box",
      "<div><h4>The morning list</h4><p>Our newsletter arrives at six.</p><button>Join</button></div>",
    ],
    ["a player label", "<div><div>0:00</div><div>Mute</div></div>"],
    ["hidden text", '<p style="display: none">This sentence is never shown to a visitor.</p>'],
  ])("removes %s", (_name, insert) => {
    const { blocks } = extractWithInsert(insert);
    expect(getPlainText(blocks)).toBe(STORY_TEXT);
    expect(getImageUrls(blocks)).toEqual([]);
  });

  test.each([
    [
      "a paragraph about sponsors",
      "<p>Sponsored by a bakery, the first tram will carry advertising.</p>",
      "Sponsored by a bakery",
    ],
    [
      "a section named after sponsors",
      '<section id="sponsor"><h2>The sponsor</h2><p>A bakery pays for the paint.</p></section>',
      "A bakery pays",
    ],
    [
      "a link to a source",
      '<p><a href="https://council.example/report">The engineers’ report</a></p>',
      "engineers’ report",
    ],
    [
      "an embedded post",
      '<div class="social-embed"><blockquote>We waited thirty years.</blockquote></div>',
      "We waited",
    ],
    [
      "a date within a sentence",
      '<p>The works are due to begin on <span class="date">4 May</span> at the depot.</p>',
      "on 4 May at",
    ],
  ])("keeps %s", (_name, insert, expected) => {
    expect(getPlainText(extractWithInsert(insert).blocks)).toContain(expected);
  });

  test("keeps an article whose topic classes name sponsors", () => {
    const { blocks } = extractPage(
      `<div class="post tag-sponsored category-advertising">${STORY}</div>`,
    );
    expect(getPlainText(blocks)).toBe(STORY_TEXT);
  });
});

describe("metadata", () => {
  test("is read from JSON-LD and meta tags", () => {
    const graph = [
      {
        "@type": "NewsArticle",
        "author": [{ "@id": "#ada" }, { name: "Ben Oke" }],
        "datePublished": "2026-04-02T06:00:00Z",
      },
      { "@type": "Person", "@id": "#ada", "name": "Ada Mensah" },
    ];
    const head = `<script type="application/ld+json">${JSON.stringify({ "@graph": graph })}</script>
      <meta property="og:site_name" content="Hill Gazette"><meta property="og:image" content="/lead.jpg">
      <meta name="description" content="The line returns.">`;
    expect(extractPage(STORY, { head })).toMatchObject({
      title: "Hill tram to run again",
      byline: "Ada Mensah, Ben Oke",
      siteName: "Hill Gazette",
      description: "The line returns.",
      leadImageUrl: "https://gazette.example/lead.jpg",
      publishedAt: Date.UTC(2026, 3, 2, 6),
    });
  });

  test("falls back to the byline and time under the headline", () => {
    const byline =
      '<p class="byline">By Ada Le Roux, <time datetime="2026-04-02">2 April</time></p>';
    expect(extractPage(byline + STORY)).toMatchObject({
      byline: "Ada Le Roux",
      publishedAt: Date.UTC(2026, 3, 2),
    });
  });

  test("drops the site's name from the title of a page without a headline", () => {
    expect(extractArticle(`<title>Tram returns | Gazette</title>${STORY}`, PAGE_URL).title).toBe(
      "Tram returns",
    );
  });
});

describe("failure", () => {
  const links = '<li><a href="/story">A long headline about one of the stories of the day</a></li>';
  test.each([
    ["an empty response", ""],
    [
      "a page that scripts must fill",
      '<div id="root"></div><noscript>Please enable JavaScript.</noscript>',
    ],
    ["a list of links", createPage(`<ul>${links.repeat(30)}</ul>`)],
    ["an error page", `<title>Page not found</title><h1>Page not found</h1><div>${first}</div>`],
    ["a page with only a footer", `<footer>${first}</footer>`],
  ])("is reported for %s", (_name, html) => {
    expect(extractArticle(html, PAGE_URL)).toMatchObject({ state: "failed", blocks: [] });
  });
});

describe("metadata that is not what it claims to be", () => {
  const readMetadata = (tag) => extractArticle(`<head>${tag}</head>`, "https://news.example.org/a");

  test.each(["Photo: Ada Obi", "admin"])("the author %j is no byline", (author) => {
    expect(readMetadata(`<meta name="author" content="${author}">`).byline).toBeNull();
  });

  test.each([
    ["Léon Dupont", "Léon Dupont"],
    ["By Siméon Koffi on Monday", "Siméon Koffi"],
  ])("the author %j becomes %j", (author, expected) => {
    expect(readMetadata(`<meta name="author" content="${author}">`).byline).toBe(expected);
  });

  test.each([
    ["Harbour Times | The coast's best news", "Harbour Times"],
    ["https://news.example.org", null],
  ])("the site name %j becomes %j", (name, expected) => {
    expect(readMetadata(`<meta property="og:site_name" content="${name}">`).siteName).toBe(
      expected,
    );
  });
});

test("a picture that links to another article by its headline is removed", () => {
  const headline = "Goats clear the railway cutting in record time, and stay for the winter";
  const caption = `<figcaption><a href="/goats">${headline}</a></figcaption>`;
  const { blocks } = extractWithInsert(`<figure><img src="/goats.jpg">${caption}</figure>`);
  expect(getImageUrls(blocks)).toEqual([]);
});
