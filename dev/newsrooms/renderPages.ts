import { escapeUTF8 } from "entities";

import { createSamplePaper } from "../samplePaper";
import { getArticleMetadata, renderArticleBody } from "./articleMarkup";
import { FEED_CONTENT_TYPES } from "./renderFeed";
import type { Article, Site } from "./types";

const LABELS = {
  en: {
    home: "Front page",
    feed: "Feed",
    related: "Related stories",
    notice: "An invented newsroom for development. All rights reserved.",
  },
  fr: {
    home: "À la une",
    feed: "Flux",
    related: "À lire aussi",
    notice: "Une rédaction fictive pour le développement. Tous droits réservés.",
  },
  ar: {
    home: "الرئيسية",
    feed: "الخلاصة",
    related: "أخبار ذات صلة",
    notice: "غرفة أخبار خيالية لأغراض التطوير. جميع الحقوق محفوظة.",
  },
};

const STYLE = `body{max-width:42rem;margin:auto;padding:1rem;font:1.1rem/1.6 Georgia,serif;color:#1c1f21}
h1,h2{line-height:1.2}a{color:var(--brand)}img{max-width:100%;height:auto}figure{margin:1rem 0}
.masthead{border-bottom:3px solid var(--brand)}.brand{font-size:2rem;font-weight:700;text-decoration:none}
nav a{margin-inline-end:1rem}figcaption,footer,.byline{font:.85rem system-ui;color:#595d61}
.sponsored-box,.paywall{background:#efece4;padding:1rem}label,input,button{display:block;font:inherit;margin:.4rem 0}`;

function renderLayout({ newsroom }: Site, title: string, mainHtml: string, headHtml = ""): string {
  const labels = LABELS[newsroom.language];
  const newsroomTitle = escapeUTF8(newsroom.title);
  return `<!doctype html>
<html lang="${newsroom.language}" dir="${newsroom.language === "ar" ? "rtl" : "ltr"}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1">
<title>${escapeUTF8(title)} | ${newsroomTitle}</title>
<meta property="og:site_name" content="${newsroomTitle}">
<link rel="alternate" type="${FEED_CONTENT_TYPES[newsroom.feedFormat]}" title="${newsroomTitle}" href="/feed">
<style>:root{--brand:${newsroom.color}}${STYLE}</style>${headHtml}</head>
<body><header class="masthead"><a class="brand" href="/">${newsroomTitle}</a>
<nav><a href="/">${labels.home}</a><a href="/feed">${labels.feed}</a></nav></header>
<main>${mainHtml}</main>
<footer><p>© ${newsroomTitle}. ${labels.notice}</p></footer></body></html>`;
}

function renderArticleLink({ slug, title }: Article): string {
  return `<a href="/articles/${slug}">${escapeUTF8(title)}</a>`;
}

export function renderHomePage(site: Site): string {
  const teasers = site.newsroom.articles.map(
    (article) =>
      `<section><h2>${renderArticleLink(article)}</h2><p>${escapeUTF8(article.summary)}</p></section>`,
  );
  return renderLayout(site, site.newsroom.tagline, teasers.join("\n"));
}

function renderPaywall(article: Article): string {
  return `<div class="paid-content"></div>
<div class="paywall"><h2>Subscribe to continue reading</h2>
<p>This article is for subscribers only. Already a subscriber?</p>
<a href="/login?article=${article.slug}">Log in</a></div>`;
}

export function renderArticlePage(site: Site, article: Article, isSubscriber = false): string {
  if (article.access === "scripted") {
    const script = `document.getElementById("graphic").innerHTML=${JSON.stringify(`<h1>${escapeUTF8(article.title)}</h1>${renderArticleBody(site, article)}`)}`;
    return renderLayout(site, article.title, `<div id="graphic"></div><script>${script}</script>`);
  }

  const { url, imageUrl, date } = getArticleMetadata(site, article);
  const isPaywalled = article.access === "paywalled";
  const structuredData = {
    "@context": "https://schema.org",
    "@type": "NewsArticle",
    "headline": article.title,
    "datePublished": date.toISOString(),
    "author": { "@type": "Person", "name": article.author },
    "isAccessibleForFree": !isPaywalled,
    "hasPart": isPaywalled
      ? { "@type": "WebPageElement", "isAccessibleForFree": false, "cssSelector": ".paid-content" }
      : undefined,
  };
  const headHtml = `<link rel="canonical" href="${url}">
<meta property="og:title" content="${escapeUTF8(article.title)}">
<meta name="description" content="${escapeUTF8(article.summary)}">
${imageUrl ? `<meta property="og:image" content="${imageUrl}">` : ""}
<script type="application/ld+json">${JSON.stringify(structuredData).replaceAll("<", "\\u003c")}</script>`;

  const [teaser, ...paidParagraphs] = article.body.split("\n\n");
  const paidMarkdown = isSubscriber
    ? `<div class="paid-content">\n\n${paidParagraphs.join("\n\n")}\n\n</div>`
    : renderPaywall(article);
  const markdown = isPaywalled ? `${teaser}\n\n${paidMarkdown}` : article.body;
  const relatedItems = site.newsroom.articles
    .filter((other) => other !== article)
    .slice(0, 3)
    .map((other) => `<li>${renderArticleLink(other)}</li>`);

  const mainHtml = `<article><header><h1>${escapeUTF8(article.title)}</h1>
<p class="byline"><span rel="author">${escapeUTF8(article.author)}</span> · <time datetime="${date.toISOString()}">${date.toLocaleDateString(site.newsroom.language, { dateStyle: "long" })}</time></p></header>
<div class="article-body">${renderArticleBody(site, article, markdown)}</div></article>
<aside class="related"><h2>${LABELS[site.newsroom.language].related}</h2><ul>${relatedItems.join("")}</ul></aside>`;
  return renderLayout(site, article.title, mainHtml, headHtml);
}

export function renderLoginPage(site: Site, hasFailed: boolean): string {
  const mainHtml = `<h1>Log in</h1>${hasFailed ? '<p role="alert">Wrong email or password.</p>' : ""}
<form method="post"><label>Email <input name="email" type="email" required></label>
<label>Password <input name="password" type="password" required></label><button>Log in</button></form>`;
  return renderLayout(site, "Log in", mainHtml);
}

/** Returns a page that links to every source of the sample paper on `port`. */
export function renderIndexPage(port: number): string {
  const items = createSamplePaper(port).sources.map(
    ({ title, feedUrl }) => `<li>${title}: <a href="${feedUrl}">${feedUrl}</a></li>`,
  );
  return `<!doctype html><meta charset="utf-8"><title>Sample sources</title><style>${STYLE}</style><h1>Sample sources</h1><ul>${items.join("")}</ul>`;
}
