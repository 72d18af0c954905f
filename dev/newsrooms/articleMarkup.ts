import { escapeUTF8 } from "entities";
import { marked } from "marked";

import { getPastDate } from "../sampleServer/sampleClock";
import type { Article, Site } from "./types";

/** Returns the absolute URLs and the publication date of `article` on `site`. */
export function getArticleMetadata({ origin, now }: Site, { slug, image, ageMinutes }: Article) {
  return {
    url: `${origin}/articles/${slug}`,
    imageUrl: image && `${origin}/images/${image.scene}-${image.variant}.jpg`,
    date: getPastDate(ageMinutes, now),
  };
}

/** Returns the lead figure of `article` followed by `markdown` as HTML. */
export function renderArticleBody(site: Site, article: Article, markdown = article.body): string {
  const { imageUrl } = getArticleMetadata(site, article);
  const figure = article.image
    ? `<figure><img src="${imageUrl}" width="1200" height="750" alt=""><figcaption>${escapeUTF8(article.image.caption)}</figcaption></figure>`
    : "";
  return figure + marked.parse(markdown, { async: false });
}
