import { getPlainText, type Block } from "@/domain/content/blocks";

import { buildBlocks } from "./buildBlocks";
import { filterArticleBlocks } from "./filterBlocks";
import { findHeadline } from "./findHeadline";
import { findMainContent } from "./findMainContent";
import { getText } from "./htmlTree";
import { measureText, parseHtml } from "./parseHtml";
import { readMetadata, type PageMetadata } from "./readMetadata";
import { readStructuredData } from "./readStructuredData";
import { removeClutter } from "./removeClutter";

export interface ExtractionResult extends PageMetadata {
  state: "ok" | "failed" | "blocked";
  /** The body without its headline. Empty unless `state` is "ok". */
  blocks: Block[];
}

const MIN_ARTICLE_LENGTH = 140;
const NO_METADATA: PageMetadata = {
  title: null,
  byline: null,
  siteName: null,
  description: null,
  leadImageUrl: null,
  publishedAt: null,
};

/** Extracts the article from a page, whether or not the server has stripped it. */
export function extractArticle(html: string, url: string): ExtractionResult {
  const document = parseHtml(html);
  if (!document) return { ...NO_METADATA, state: "failed", blocks: [] };
  const metadata = readMetadata(document, readStructuredData(document.jsonLdTexts), url);
  const headline = findHeadline(document, metadata.title);
  if (headline) {
    headline.isRemoved = true;
    metadata.title = getText(headline);
  }
  const content = findMainContent(document, headline);
  removeClutter(content);
  const blocks = filterArticleBlocks(buildBlocks([content], { baseUrl: url }));
  if (measureText(getPlainText(blocks)) < MIN_ARTICLE_LENGTH) {
    return { ...metadata, state: "failed", blocks: [] };
  }
  return { ...metadata, state: "ok", blocks };
}
