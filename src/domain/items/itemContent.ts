import { getImageUrls, getPlainText, getRichTextString, type Block } from "@/domain/content/blocks";
import { countWords } from "@/domain/content/textMetrics";
import { convertHtmlToBlocks } from "@/domain/extraction/convertHtmlToBlocks";
import type { ExtractionResult } from "@/domain/extraction/extractArticle";
import { isCompleteText } from "@/domain/extraction/isCompleteText";
import { detectLanguage } from "@/domain/language/detectLanguage";
import { MAX_NAME_LENGTH, MAX_TITLE_LENGTH } from "@/domain/records/schemas";
import type { SourceEntry } from "@/domain/sources/types";
import { truncateText } from "@/domain/text/truncateText";

import type { Item } from "./types";

const MAX_SUMMARY_LENGTH = 400;

/** The stored fields of an item that its source or page determines, with its body. */
export interface ItemContent extends Omit<Item, "storyId" | "isDuplicate" | "readAt"> {
  blocks: Block[];
}

function getOpeningText(blocks: Block[]): string {
  const paragraphs = blocks
    .slice(0, 8)
    .flatMap((block) => (block.type === "paragraph" ? [getRichTextString(block.content)] : []));
  return truncateText(paragraphs.join(" ").replace(/\s+/g, " "), MAX_SUMMARY_LENGTH);
}

function measureText(blocks: Block[], title: string, declaredLanguage: string | null) {
  const text = getPlainText(blocks);
  return {
    wordCount: countWords(text),
    language: detectLanguage(`${title}\n${text}`, declaredLanguage),
  };
}

function convertEntryContent({ content, url }: SourceEntry) {
  if (content.type === "blocks") {
    return { blocks: content.blocks, summary: getOpeningText(content.blocks), isComplete: true };
  }
  const summaryBlocks = convertHtmlToBlocks(content.summaryHtml, content.baseUrl);
  const blocks =
    content.bodyHtml === null
      ? summaryBlocks
      : convertHtmlToBlocks(content.bodyHtml, content.baseUrl);
  return {
    blocks,
    summary: getOpeningText(summaryBlocks) || getOpeningText(blocks),
    isComplete: url === null || isCompleteText(blocks),
  };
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
    sourceName: truncateText(sourceName, MAX_NAME_LENGTH),
    newsroomKey: entry.newsroomKey,
    publishedAt: Math.min(entry.publishedAt ?? now, now),
    firstSeenAt: now,
    summary,
    imageUrl: hidesImage ? null : (entry.imageUrl ?? getImageUrls(blocks)[0] ?? null),
    contentWarning: entry.contentWarning,
    extractionState: isComplete ? "ok" : "pending",
    blocks,
    ...measureText(blocks, entry.title, entry.declaredLanguage),
  };
}

/** Combines an item with its successfully extracted page. The feed's own metadata comes first. */
export function applyExtraction(item: Item, page: ExtractionResult): ItemContent {
  // An address that the reader added has no metadata until its page arrives.
  const isBareAddress = item.kind === "webpage" && item.extractionState !== "ok";
  const title = truncateText((isBareAddress && page.title) || item.title, MAX_TITLE_LENGTH);
  return {
    ...item,
    title,
    sourceName: truncateText((isBareAddress && page.siteName) || item.sourceName, MAX_NAME_LENGTH),
    publishedAt: Math.min(
      (isBareAddress && page.publishedAt) || item.publishedAt,
      item.firstSeenAt,
    ),
    author: item.author ?? page.byline,
    summary:
      item.summary ||
      truncateText(page.description ?? getOpeningText(page.blocks), MAX_SUMMARY_LENGTH),
    // Feeds often carry only a thumbnail of the page's lead image.
    imageUrl: page.leadImageUrl ?? item.imageUrl,
    extractionState: "ok",
    blocks: page.blocks,
    ...measureText(page.blocks, title, item.language),
  };
}
