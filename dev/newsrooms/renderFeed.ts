import { escapeUTF8 } from "entities";

import { getArticleMetadata, renderArticleBody } from "./articleMarkup";
import type { Site } from "./types";

export const FEED_CONTENT_TYPES = {
  rss: "application/rss+xml",
  atom: "application/atom+xml",
  json: "application/feed+json",
};

function getEntries(site: Site) {
  return site.newsroom.articles
    .map((article) => ({
      ...article,
      ...getArticleMetadata(site, article),
      html: site.newsroom.hasFullTextFeed ? renderArticleBody(site, article) : undefined,
    }))
    .sort((first, second) => first.ageMinutes - second.ageMinutes);
}

function renderRss(site: Site): string {
  const items = getEntries(site).map(
    (entry) => `<item>
<title>${escapeUTF8(entry.title)}</title>
<link>${entry.url}</link>
<guid>${entry.url}</guid>
<dc:creator>${escapeUTF8(entry.author)}</dc:creator>
<pubDate>${entry.date.toUTCString()}</pubDate>
<description>${escapeUTF8(entry.summary)}</description>
${entry.html ? `<content:encoded>${escapeUTF8(entry.html)}</content:encoded>` : ""}
${entry.imageUrl ? `<media:content url="${entry.imageUrl}" medium="image" width="1200" height="750"/>` : ""}
</item>`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
<rss version="2.0" xmlns:dc="http://purl.org/dc/elements/1.1/" xmlns:media="http://search.yahoo.com/mrss/" xmlns:content="http://purl.org/rss/1.0/modules/content/">
<channel>
<title>${escapeUTF8(site.newsroom.title)}</title>
<link>${site.origin}/</link>
<description>${escapeUTF8(site.newsroom.tagline)}</description>
<language>${site.newsroom.language}</language>
${items.join("\n")}
</channel>
</rss>`;
}

function renderAtom(site: Site): string {
  const entries = getEntries(site).map(
    (entry) => `<entry>
<title>${escapeUTF8(entry.title)}</title>
<link href="${entry.url}"/>
<id>${entry.url}</id>
<author><name>${escapeUTF8(entry.author)}</name></author>
<published>${entry.date.toISOString()}</published>
<updated>${entry.date.toISOString()}</updated>
<summary>${escapeUTF8(entry.summary)}</summary>
${entry.html ? `<content type="html">${escapeUTF8(entry.html)}</content>` : ""}
${entry.imageUrl ? `<link rel="enclosure" type="image/jpeg" href="${entry.imageUrl}"/>` : ""}
</entry>`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
<feed xmlns="http://www.w3.org/2005/Atom" xml:lang="${site.newsroom.language}">
<title>${escapeUTF8(site.newsroom.title)}</title>
<link href="${site.origin}/"/>
<id>${site.origin}/</id>
<updated>${new Date(site.now).toISOString()}</updated>
${entries.join("\n")}
</feed>`;
}

function renderJsonFeed(site: Site): string {
  return JSON.stringify({
    version: "https://jsonfeed.org/version/1.1",
    title: site.newsroom.title,
    home_page_url: `${site.origin}/`,
    language: site.newsroom.language,
    items: getEntries(site).map((entry) => ({
      id: entry.url,
      url: entry.url,
      title: entry.title,
      summary: entry.summary,
      content_html: entry.html ?? escapeUTF8(entry.summary),
      image: entry.imageUrl,
      date_published: entry.date.toISOString(),
      authors: [{ name: entry.author }],
    })),
  });
}

export function renderFeed(site: Site): string {
  return { rss: renderRss, atom: renderAtom, json: renderJsonFeed }[site.newsroom.feedFormat](site);
}
