import { getPlainText, type Block } from "@/domain/content/blocks";
import { runSteps, type Steps } from "@/domain/steps";
import { resolveUrl } from "@/domain/urls";

import { buildBlocks } from "./buildBlocks";
import { isConsentText, isPaywalled } from "./detectWalls";
import { cleanArticleBlocks } from "./cleanArticleBlocks";
import { findByline, findPublicationTime } from "./findByline";
import { findHeadline } from "./findHeadline";
import { findLead } from "./findLead";
import { findMainContent } from "./findMainContent";
import { getText, type HtmlDocument, type HtmlElement } from "./htmlTree";
import { measureText, parseHtmlInSteps } from "./parseHtml";
import { ERROR_TITLE_PATTERN } from "./phrases";
import { readMetadata, type PageMetadata } from "./readMetadata";
import { readStructuredData } from "./readStructuredData";
import { removePageBoilerplate } from "./removeBoilerplate";
import { removePromotions } from "./removePromotions";
import { removeWidgetLabels } from "./removeWidgetLabels";

export interface ExtractionResult extends PageMetadata {
  state: "ok" | "failed" | "blocked";
  /** The body without its headline. Empty unless `state` is "ok". */
  blocks: Block[];
}

const MIN_ARTICLE_LENGTH = 140;
/** Below this length, text from a banner, a footer or an error page is not taken for an article. */
const MIN_DOUBTFUL_ARTICLE_LENGTH = 700;
const NO_METADATA: PageMetadata = {
  title: null,
  byline: null,
  siteName: null,
  description: null,
  leadImageUrl: null,
  publishedAt: null,
};

function getBaseUrl({ elements }: HtmlDocument, url: string): string {
  const reference = elements.find(({ name }) => name === "base")?.attributes.href;
  return (reference && resolveUrl(reference, url)) || url;
}

function addVisibleMetadata(
  metadata: PageMetadata,
  document: HtmlDocument,
  headline: HtmlElement,
): PageMetadata {
  return {
    ...metadata,
    title: getText(headline),
    byline: metadata.byline ?? findByline(document, headline),
    publishedAt: metadata.publishedAt ?? findPublicationTime(document, headline),
  };
}

/** Extracts the article from a page, whether or not the server has stripped it. */
export function* extractArticleInSteps(html: string, url: string): Steps<ExtractionResult> {
  const document = yield* parseHtmlInSteps(html);
  if (!document) return { ...NO_METADATA, state: "failed", blocks: [] };
  const baseUrl = getBaseUrl(document, url);
  const data = readStructuredData(document.jsonLdTexts);
  const declaredMetadata = readMetadata(document, data, baseUrl);
  const headline = findHeadline(document, declaredMetadata);
  const metadata = headline
    ? addVisibleMetadata(declaredMetadata, document, headline)
    : declaredMetadata;

  yield;
  const { containers, isBoilerplate } = findMainContent(document, headline);
  const [firstContainer = document.root] = containers;
  const lead = headline ? findLead(document, headline, firstContainer, metadata.description) : [];
  if (headline) headline.isRemoved = true;
  yield;
  for (const element of [...lead, ...containers]) removePageBoilerplate(element);
  for (const container of containers) {
    removePromotions(container, baseUrl);
    removeWidgetLabels(container);
  }
  yield;
  const blocks = cleanArticleBlocks(
    buildBlocks([...lead, ...containers], { baseUrl }),
    metadata.title,
    baseUrl,
  );

  yield;
  const text = getPlainText(blocks);
  // With a date or a byline, and outside any banner, such text is a story about consent.
  const isAttributed = metadata.publishedAt !== null || metadata.byline !== null;
  const isConsentWall = (isBoilerplate || !isAttributed) && isConsentText(text);
  if (isConsentWall || isPaywalled(document, data, containers.at(-1) ?? firstContainer, text)) {
    return { ...metadata, state: "blocked", blocks: [] };
  }
  const isDoubtful = isBoilerplate || ERROR_TITLE_PATTERN.test(metadata.title ?? "");
  if (measureText(text) < (isDoubtful ? MIN_DOUBTFUL_ARTICLE_LENGTH : MIN_ARTICLE_LENGTH)) {
    return { ...metadata, state: "failed", blocks: [] };
  }
  return { ...metadata, state: "ok", blocks };
}

export function extractArticle(html: string, url: string): ExtractionResult {
  return runSteps(extractArticleInSteps(html, url));
}
