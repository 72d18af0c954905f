import { escapeUTF8 } from "entities";
import fc from "fast-check";

import { createRss } from "@test/feedFixtures";

import { parseFeed } from "./parseFeed";

const FEED_URL = "https://feeds.example.org/harbour/feed.xml";
const parseItems = (text) => parseFeed(text, FEED_URL).items;
const parseRssItem = (content) => parseItems(createRss([content]))[0];

describe("formats", () => {
  test("links a bracketed address in a plain-text description", () => {
    const item = parseRssItem(`<title>Ferry</title>
      <media:description><![CDATA[Map: <https://a.example/?x=1&y=2>]]></media:description>`);
    const url = "https://a.example/?x=1&amp;y=2";
    expect(item.summaryHtml).toBe(`<p>Map: <a href="${url}">${url}</a></p>`);
  });

  test("reads an RSS 2.0 item", () => {
    const item = parseRssItem(`<title>Ferry returns</title><link>/ferry</link>
      <author>desk@example.org (Ada Obi)</author><pubDate>Tue, 10 Mar 2026 08:00:00 GMT</pubDate>
      <description>Short</description><content:encoded><![CDATA[<p>A &amp; B</p>]]></content:encoded>`);
    expect(item).toMatchObject({
      title: "Ferry returns",
      url: "https://news.example.org/ferry",
      author: "Ada Obi",
      publishedAt: Date.UTC(2026, 2, 10, 8),
      summaryHtml: "Short",
      bodyHtml: "<p>A &amp; B</p>",
    });
  });

  test("reads RSS 1.0 with an unusual namespace prefix", () => {
    const text = `<rdf:RDF xmlns:x="http://purl.org/dc/elements/1.1/"><channel><title>Wire</title></channel>
      <item><title>Rain</title><link>https://a.example/rain</link><x:date>2026-03-10</x:date></item></rdf:RDF>`;
    expect(parseFeed(text, FEED_URL)).toMatchObject({
      title: "Wire",
      items: [{ title: "Rain", publishedAt: Date.UTC(2026, 2, 10) }],
    });
  });

  test("reads Atom with nested xml:base, XHTML content and an inherited author", () => {
    const [item] = parseItems(`<feed xml:base="https://review.example.org/essays/" xml:lang="fr-CA">
      <author><name>Ada</name></author><entry xml:base="2026/"><title>Tides</title>
      <link rel="edit" href="edit"/><link href="tides"/>
      <content type="xhtml"><div><p>1 &lt; 2</p></div></content></entry></feed>`);
    expect(item).toMatchObject({
      url: "https://review.example.org/essays/2026/tides",
      author: "Ada",
      language: "fr",
      bodyHtml: "<div><p>1 &lt; 2</p></div>",
    });
  });

  test("reads JSON Feed, whose plain text stays text", () => {
    const items = [null, { id: 7, url: "note", content_text: "<b> is bold" }];
    const text = JSON.stringify({ version: "https://jsonfeed.org/version/1.1", items });
    expect(parseItems(text)).toMatchObject([
      { guid: "7", title: "<b> is bold", bodyHtml: "<p>&lt;b&gt; is bold</p>" },
    ]);
  });

  test.each([
    "<!doctype html><html><body>Not found <rss></rss></body></html>",
    '{"items":[]}',
    "<?xml version='1.0'?><error>Denied</error>",
    "",
  ])("returns null for %j", (text) => expect(parseFeed(text, FEED_URL)).toBeNull());
});

describe("titles", () => {
  test.each([
    ["Q&A on the caf&eacute;", "Q&A on the café"],
    ["It&amp;#8217;s open", "It’s open"],
    ["<![CDATA[<em>Dune</em> &amp; more]]>", "Dune & more"],
    ["The &lt;dialog&gt; element", "The <dialog> element"],
    ["Turnout <50% again", "Turnout <50% again"],
  ])("reads %s", (xml, expected) => {
    expect(parseRssItem(`<title>${xml}</title><link>/a</link>`).title).toBe(expected);
  });

  test("takes a missing title from the description", () => {
    const item = parseRssItem("<link>/a</link><description>&lt;p>Gate open.&lt;/p></description>");
    expect(item.title).toBe("Gate open.");
  });
});

describe("malformed markup", () => {
  test("keeps unescaped ampersands in a link", () => {
    const url = "https://a.example/s?id=1&region=2&copy=3";
    expect(parseRssItem(`<link>${url}</link>`).url).toBe(url);
  });

  test("accepts a byte order mark and a server warning before the root", () => {
    const text = `\ufeff\n<br><b>Warning</b><?xml version="1.0"?>${createRss(["<title>É</title>"])}`;
    expect(parseItems(text)).toMatchObject([{ title: "É" }]);
  });

  test("reads the fields after unbalanced HTML", () => {
    const item = parseRssItem(
      `<description>${"x<br>".repeat(2000)}</description><title>Ok</title>`,
    );
    expect(item.title).toBe("Ok");
  });

  test("finds the item after an unclosed one", () => {
    const items = parseItems(createRss(["<title>A</title><item><title>B</title>"]));
    expect(items.map((item) => item.title)).toEqual(["A", "B"]);
  });

  test("does not expand declared entities", () => {
    const text = `<!DOCTYPE rss [<!ENTITY big "text">]>${createRss(["<title>&big;</title>"])}`;
    expect(parseItems(text)[0].title).toBe("&big;");
  });

  test("refuses markup deeper than 1,000 elements", () => {
    expect(() => parseRssItem("<a>".repeat(1000))).toThrow("exceeds 1000");
  });
});

describe("images", () => {
  test.each([
    [
      "the widest Media RSS image",
      '<media:content url="/s.jpg" width="140"/><media:content url="/l.jpg" width="900"/>',
    ],
    ["an image enclosure", '<enclosure url="/a.mp3" type="audio/mpeg"/><enclosure url="/l.jpg"/>'],
    [
      "the first image that is not a pixel",
      '<description><![CDATA[<img src="/p.gif" width="1"><img src="/l.jpg">]]></description>',
    ],
  ])("uses %s", (_name, xml) => {
    expect(parseRssItem(`<title>A</title>${xml}`).imageUrl).toBe("https://news.example.org/l.jpg");
  });
});

describe("properties", () => {
  test("any escaped title is read back", () => {
    const titles = fc.stringMatching(/^[\w"'&>é]+( [\w"'&>é]+)*$/);
    fc.assert(
      fc.property(titles, (title) => {
        expect(parseRssItem(`<title>${escapeUTF8(title)}</title>`).title).toBe(title);
      }),
      { seed: 4 },
    );
  });

  test("a damaged feed yields only HTTP(S) links and never throws", () => {
    const text = createRss([
      "<title>A</title><link>https://a.example/a</link><description><![CDATA[<p>x</p>]]></description>",
      '<guid>javascript:alert(1)</guid><enclosure url="/b.png" type="image/png"/>',
    ]);
    const insertions = fc.constantFrom(
      "",
      "<",
      ">",
      "&",
      '"',
      "<!--",
      "]]>",
      "</item>",
      "<![CDATA[",
    );
    fc.assert(
      fc.property(fc.nat(text.length), fc.nat(30), insertions, (index, count, insertion) => {
        const feed = parseFeed(
          text.slice(0, index) + insertion + text.slice(index + count),
          FEED_URL,
        );
        const urls = feed?.items.flatMap((item) => [item.url, item.imageUrl]) ?? [];
        expect(urls.filter((url) => url !== null && !/^https?:/.test(url))).toEqual([]);
      }),
      { seed: 5, numRuns: 1000 },
    );
  });
});
