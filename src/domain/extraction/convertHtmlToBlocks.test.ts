import { getImageUrls, getPlainText } from "@/domain/content/blocks";

import { convertHtmlToBlocks } from "./convertHtmlToBlocks";

const convert = (html) => convertHtmlToBlocks(html, "https://blog.example/posts/one");
const createParagraph = (text) => ({ type: "paragraph", content: [{ text }] });

describe("text", () => {
  test("keeps inline formats and collapses whitespace across them", () => {
    expect(
      convert('<p> A\n <b>bold </b> <a href="../two">link</a>, x<sup>2</sup> </p>')[0].content,
    ).toEqual([
      { text: "A " },
      { text: "bold ", isBold: true },
      { text: "link", href: "https://blog.example/two" },
      { text: ", x" },
      { text: "2", isSuperscript: true },
    ]);
  });

  test("breaks a line at one br and a paragraph at two", () => {
    expect(convert("a<br>b<br> <br>c")).toEqual([createParagraph("a\nb"), createParagraph("c")]);
  });

  test("splits plain text at blank lines", () => {
    expect(convert("Fish &amp; chips.\n\n1 < 2")).toEqual([
      createParagraph("Fish & chips."),
      createParagraph("1 < 2"),
    ]);
  });

  test("splits text with only inline markup at blank lines", () => {
    expect(getPlainText(convert("One <b>two</b>.\n\nThree."))).toBe("One two.\nThree.");
  });

  test("builds headings, quotations, lists and code", () => {
    const html = `<h2>Title</h2><h4>Minor</h4><blockquote><p>One</p><p>Two</p></blockquote>
      <ol><li>First<ul><li>Inner</li></ul></li><li>Second</li></ol><pre>if (a)\n  b();</pre>`;
    expect(convert(html)).toEqual([
      { type: "heading", level: 2, content: [{ text: "Title" }] },
      { type: "heading", level: 3, content: [{ text: "Minor" }] },
      { type: "quote", paragraphs: [[{ text: "One" }], [{ text: "Two" }]] },
      {
        type: "list",
        isOrdered: true,
        items: [[{ text: "First" }], [{ text: "Inner" }], [{ text: "Second" }]],
      },
      { type: "code", text: "if (a)\n  b();" },
    ]);
  });
});

describe("untrusted input", () => {
  test("escaped markup stays text", () => {
    expect(convert("<p>&lt;img src=x onerror=run()&gt;</p>")).toEqual([
      createParagraph("<img src=x onerror=run()>"),
    ]);
  });

  test("scripts, styles, handlers and unknown frames are dropped", () => {
    const html =
      '<script>run()</script><style>p{}</style><p onclick="run()">Text</p><iframe src="https://other.example/"></iframe>';
    expect(convert(html)).toEqual([createParagraph("Text")]);
  });

  test.each([
    "javascript:run()",
    " JaVa\tScript:run()",
    "data:text/html,x",
    "file:///notes",
    "tel:1",
  ])("the address %j is neither a link nor an image", (address) => {
    expect(convert(`<a href="${address}">Text</a><img src="${address}">`)).toEqual([
      createParagraph("Text"),
    ]);
  });

  test("a mailto link survives", () => {
    expect(convert('<a href="mailto:desk@blog.example">Write</a>')[0].content[0].href).toBe(
      "mailto:desk@blog.example",
    );
  });
});

describe("images", () => {
  test.each([
    ["data-src", '<img src="data:image/gif;base64,R0lGOD" data-src="/a.jpg">'],
    [
      "data-lazy-src with a fallback",
      '<img src="/placeholder.png" data-lazy-src="/a.jpg"><noscript><img src="/a-800.jpg"></noscript>',
    ],
    ["noscript", '<img><noscript><img src="/a.jpg"></noscript>'],
    ["srcset", '<img src="/s.jpg" srcset="/s.jpg 400w,/a.jpg 1280w, /xl.jpg 3000w">'],
    ["picture", '<picture><source srcset="/a.jpg"><img></picture>'],
    ["a zoom button", '<button><img src="/a.jpg"></button>'],
  ])("are read once from %s", (_name, html) => {
    expect(getImageUrls(convert(html))).toEqual(["https://blog.example/a.jpg"]);
  });

  test("keep commas within a srcset address", () => {
    expect(
      getImageUrls(convert('<img srcset="/w_400,q_8/a.jpg 1x, /w_800,q_8/a.jpg 2x">')),
    ).toEqual(["https://blog.example/w_800,q_8/a.jpg"]);
  });

  test("carry their size and caption", () => {
    const html =
      '<div class="wp-caption"><img src="/a.jpg" width="640" height="480" alt="A quay"><p>At dawn</p></div>';
    expect(convert(html)).toEqual([
      {
        type: "figure",
        url: "https://blog.example/a.jpg",
        alt: "A quay",
        caption: [{ text: "At dawn" }],
        width: 640,
        height: 480,
      },
    ]);
  });

  test("leave an emoji picture in the sentence as its character", () => {
    expect(convert('<p>Done <img class="emoji" alt="🎉" src="/emoji/1.png"></p>')).toEqual([
      createParagraph("Done 🎉"),
    ]);
  });
});

test("the caption of an unsupported embed is not given to the preceding picture", () => {
  const html = `<figure><img src="/quay.jpg"></figure>
    <figure><iframe src="https://maps.example/1"></iframe><figcaption>Map</figcaption></figure>`;
  expect(convert(html)).toMatchObject([{ type: "figure", caption: [] }]);
});

describe("videos", () => {
  test.each([
    ["//www.youtube.com/embed/abcdefghijk?rel=0", "https://www.youtube.com/watch?v=abcdefghijk"],
    ["https://player.vimeo.com/video/123?h=9f", "https://vimeo.com/123/9f"],
    [
      "https://geo.dailymotion.com/player/p.html?video=x8a",
      "https://www.dailymotion.com/video/x8a",
    ],
    [
      "https://tube.example/videos/embed/9c9de5e8-0a1e-484a-b099-e80766180a6d",
      "https://tube.example/videos/watch/9c9de5e8-0a1e-484a-b099-e80766180a6d",
    ],
  ])("are recognised at %s", (source, watchUrl) => {
    expect(convert(`<iframe title="Film" src="${source}"></iframe>`)).toMatchObject([
      { type: "video", title: "Film", watchUrl },
    ]);
  });
});

describe("feed boilerplate", () => {
  test.each([
    [
      "the publishing system's trailer",
      '<p>The post <a href="/1">One</a> appeared first on <a href="/">Blog</a>.</p>',
    ],
    ["a tracking pixel", '<img src="https://stats.example/b.gif" width="1" height="1">'],
    [
      "share buttons",
      '<div class="share-links"><a href="https://social.example/s">Post it</a></div>',
    ],
    ["a sponsored box", '<div class="sponsor">Try Plumwell sofas, which are delivered free.</div>'],
  ])("loses %s", (_name, boilerplate) => {
    expect(convert(`<p>Text</p>${boilerplate}`)).toEqual([createParagraph("Text")]);
  });
});
