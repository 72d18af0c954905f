import { getPlainText, type Block } from "@/domain/content/blocks";
import { countWords } from "@/domain/content/textMetrics";
import { convertHtmlToBlocks } from "@/domain/extraction/convertHtmlToBlocks";
import type { ExtractionResult } from "@/domain/extraction/extractArticle";
import { isCompleteText } from "@/domain/extraction/isCompleteText";
import { detectLanguage } from "@/domain/language/detectLanguage";
import { MAX_NAME_LENGTH, MAX_TITLE_LENGTH } from "@/domain/records/limits";
import { getNewsroomName } from "@/domain/sources/title";
import type { SourceEntry } from "@/domain/sources/types";
import { truncateText } from "@/domain/text/truncateText";

import { selectLeadImage } from "./leadImage";
import { createPageSummary, createSummary } from "./summary";
import type { Item } from "./types";

/** Languages that share the Latin script cannot be told apart by fewer words. */
const MIN_DETECTABLE_WORD_COUNT = 8;
const SITE_SUFFIX_PATTERN = /^ [-–—|] .{1,40}$/;
const LATIN_TEXT_PATTERN = /^[\0-\u024f\u2000-\u206f]*$/;

/** The stored fields of an item that its source or page determines, with its body. */
export interface ItemContent extends Omit<Item, "storyId" | "isDuplicate" | "readAt"> {
  blocks: Block[];
}

function analyzeText(blocks: Block[], title: string, declaredLanguage: string | null) {
  const text = getPlainText(blocks);
  const wordCount = countWords(text);
  const sample = text.startsWith(title) ? text : `${title}\n${text}`;
  const isAmbiguous =
    wordCount < MIN_DETECTABLE_WORD_COUNT &&
    countWords(sample) < MIN_DETECTABLE_WORD_COUNT &&
    LATIN_TEXT_PATTERN.test(sample);
  return { wordCount, language: detectLanguage(isAmbiguous ? "" : sample, declaredLanguage) };
}

function convertEntryContent({ content, title, url }: SourceEntry) {
  if (content.type === "blocks") {
    const { blocks } = content;
    return { blocks, summary: createSummary(blocks, title), isComplete: true };
  }
  const summaryBlocks = convertHtmlToBlocks(content.summaryHtml, content.baseUrl);
  const blocks =
    content.bodyHtml === null
      ? summaryBlocks
      : convertHtmlToBlocks(content.bodyHtml, content.baseUrl);
  return {
    blocks,
    summary: createSummary(summaryBlocks, title) || createSummary(blocks, title),
    isComplete: url === null || !content.hasOwnPage || isCompleteText(blocks),
  };
}

function selectImage({ kind, imageUrl }: SourceEntry, blocks: Block[]): string | null {
  // A video platform's thumbnail is right even when it is named "default".
  return kind === "video" ? imageUrl : selectLeadImage([imageUrl], blocks);
}

export function createItemContent(
  entry: SourceEntry,
  sourceName: string,
  now: number,
): ItemContent {
  const { blocks, summary, isComplete } = convertEntryContent(entry);
  // A card must not request a newsletter's remote image or reveal an image behind a warning.
  const hidesImage = entry.kind === "newsletter" || entry.contentWarning !== null;
  return {
    id: entry.id,
    kind: entry.kind,
    url: entry.url,
    title: truncateText(entry.title, MAX_TITLE_LENGTH),
    author: entry.author,
    sourceName: truncateText(
      entry.kind === "article" ? getNewsroomName(sourceName, entry.newsroomKey) : sourceName,
      MAX_NAME_LENGTH,
    ),
    newsroomKey: entry.newsroomKey,
    publishedAt: Math.min(entry.publishedAt ?? now, now),
    firstSeenAt: now,
    summary,
    imageUrl: hidesImage ? null : selectImage(entry, blocks),
    contentWarning: entry.contentWarning,
    extractionState: isComplete ? "ok" : "pending",
    blocks,
    ...analyzeText(blocks, entry.title, entry.declaredLanguage),
  };
}

/** Returns the page's headline when `title` is that headline followed by the site's name. */
function removeSiteSuffix(title: string, { title: headline }: ExtractionResult): string {
  if (!headline || !title.startsWith(headline)) return title;
  return SITE_SUFFIX_PATTERN.test(title.slice(headline.length)) ? headline : title;
}

/** Combines an item with its successfully extracted page. The feed's own metadata comes first. */
export function applyExtraction(item: Item, page: ExtractionResult): ItemContent {
  // An address that the reader added has no metadata until its page arrives.
  const isBareAddress = item.kind === "webpage" && item.extractionState !== "ok";
  const title = truncateText(
    (isBareAddress && page.title) || removeSiteSuffix(item.title, page),
    MAX_TITLE_LENGTH,
  );
  return {
    ...item,
    title,
    sourceName: truncateText((isBareAddress && page.siteName) || item.sourceName, MAX_NAME_LENGTH),
    publishedAt: Math.min(
      (isBareAddress && page.publishedAt) || item.publishedAt,
      item.firstSeenAt,
    ),
    author: item.author ?? page.byline,
    summary: item.summary || createPageSummary(page, title),
    // Feeds often carry only a thumbnail of the page's lead image.
    imageUrl: selectLeadImage([page.leadImageUrl, item.imageUrl], page.blocks),
    extractionState: "ok",
    blocks: page.blocks,
    ...analyzeText(page.blocks, title, item.language),
  };
}
