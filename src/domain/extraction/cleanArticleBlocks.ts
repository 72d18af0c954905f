import {
  getPlainText,
  getRichTextString,
  getTextRuns,
  type Block,
  type FigureBlock,
} from "@/domain/content/blocks";

import {
  getBlockLinkDensity,
  getBlockText,
  matchesNotice,
  promoteBoldHeadings,
  removeTrailingBlocks,
} from "./blockFilters";
import { isSameSite } from "./links";
import {
  AD_LABEL_PATTERN,
  APPENDIX_HEADING_PATTERN,
  CROSS_REFERENCE_PATTERN,
  PHOTO_CREDIT_PATTERN,
  PROMPT_PATTERN,
  PURCHASE_PATTERN,
  SOLICITATION_PATTERN,
} from "./phrases";

const MIN_LINK_BLOCK_DENSITY = 0.75;
const MAX_FRAGMENT_LENGTH = 60;
const MAX_DATE_LINE_LENGTH = 120;
const MAX_CREDIT_LENGTH = 100;
const MAX_SOLICITATION_LENGTH = 350;
const MIN_DUPLICATE_LENGTH = 40;
const OPENING_BLOCK_COUNT = 3;
const MAX_LEADING_FRAGMENT_COUNT = 8;
/** A "Related stories" heading ends the article only if at most this share of the text follows. */
const MAX_APPENDIX_SHARE = 0.2;
const SENTENCE_END_PATTERN = /[.,!?:…。！？؟।"”»“)]$/;
const DATE_PATTERN = /\b20\d\d\b|\d:\d\d/;
const SOCIAL_URL_PATTERN =
  /^https?:\/\/(?:[\w-]+\.)?(?:(?:facebook|twitter|x|instagram|linkedin|pinterest|whatsapp|google|apple)\.com|t\.me|wa\.me)\//;

function isNotice(block: Block): boolean {
  if (matchesNotice(block, CROSS_REFERENCE_PATTERN)) {
    return getBlockLinkDensity(block) > 0 || getBlockText(block).length <= MAX_FRAGMENT_LENGTH;
  }
  return (
    matchesNotice(block, AD_LABEL_PATTERN) ||
    matchesNotice(block, PROMPT_PATTERN) ||
    matchesNotice(block, PHOTO_CREDIT_PATTERN, MAX_CREDIT_LENGTH)
  );
}

/** A picture whose whole caption is a linked headline advertises another article. */
function isTeaser({ caption }: FigureBlock, pageUrl: string): boolean {
  return (
    getRichTextString(caption).length > MAX_FRAGMENT_LENGTH &&
    caption.every(({ text, href }) => (href ? isSameSite(href, pageUrl) : text.trim() === ""))
  );
}

/** Links that stand alone promote the site or a shop. Those to other sites are usually sources. */
function isPromotionalLink(block: Block, pageUrl: string): boolean {
  if (block.type === "figure") return isTeaser(block, pageUrl);
  if (block.type === "quote" || block.type === "table") return false;
  const density = getBlockLinkDensity(block);
  if (density < MIN_LINK_BLOCK_DENSITY) return false;
  const text = getBlockText(block);
  if (block.type === "paragraph" && text.length * (1 - density) > MAX_FRAGMENT_LENGTH) return false;
  if (text === text.toUpperCase() && text !== text.toLowerCase()) return true;
  if (matchesNotice(block, PURCHASE_PATTERN) || matchesNotice(block, SOLICITATION_PATTERN))
    return true;
  return getTextRuns(block)
    .flat()
    .some(({ href }) => href && (isSameSite(href, pageUrl) || SOCIAL_URL_PATTERN.test(href)));
}

function removePromotionalLinks(blocks: Block[], pageUrl: string): Block[] {
  const isPromotional = blocks.map((block) => isPromotionalLink(block, pageUrl));
  return blocks.filter((block, index) => {
    const isListTitle =
      isPromotional[index + 1] &&
      blocks[index + 1]?.type === "list" &&
      (block.type === "heading" || matchesNotice(block, /[^.]$/, MAX_FRAGMENT_LENGTH));
    return !isPromotional[index] && !isListTitle;
  });
}

/** Dates, counters, section names and button labels: short, and not a sentence. */
function isFragment(block: Block): boolean {
  if (block.type !== "paragraph" && block.type !== "list") return false;
  const text = getBlockText(block);
  const maxLength = DATE_PATTERN.test(text) ? MAX_DATE_LINE_LENGTH : MAX_FRAGMENT_LENGTH;
  return text.length <= maxLength && !SENTENCE_END_PATTERN.test(text);
}

/** Keeps a longer run of short lines, which is a poem or a list of results. */
function removeLeadingFragments(blocks: Block[]): Block[] {
  const start = blocks.findIndex((block) => block.type === "paragraph" && !isFragment(block));
  if (start > MAX_LEADING_FRAGMENT_COUNT) return blocks;
  return blocks.filter((block, index) => index >= start || !isFragment(block));
}

/** Pages repeat the headline and the standfirst for different screen sizes. */
function removeRepeatedOpening(blocks: Block[], title: string | null): Block[] {
  const openingTexts = new Set<string>();
  return blocks.filter((block) => {
    if (block.type !== "paragraph" && block.type !== "heading") return true;
    const text = getBlockText(block);
    if (text === title || openingTexts.has(text)) return false;
    if (text.length >= MIN_DUPLICATE_LENGTH && openingTexts.size < OPENING_BLOCK_COUNT)
      openingTexts.add(text);
    return true;
  });
}

function removeAppendix(blocks: Block[]): Block[] {
  let remainingLength = getPlainText(blocks).length * MAX_APPENDIX_SHARE;
  let end = blocks.length;
  for (let index = blocks.length - 1; index > 0 && remainingLength > 0; index--) {
    const block = blocks[index] as Block;
    if (block.type === "heading" && matchesNotice(block, APPENDIX_HEADING_PATTERN)) end = index;
    remainingLength -= getBlockText(block).length;
  }
  return blocks.slice(0, end);
}

/** A long heading before any text is a standfirst, not the title of a section. */
function demoteStandfirst(blocks: Block[]): Block[] {
  const start = blocks.findIndex((block) => block.type === "paragraph");
  return blocks.map((block, index) =>
    index < start && block.type === "heading" && getBlockText(block).length > MAX_FRAGMENT_LENGTH
      ? { type: "paragraph", content: block.content }
      : block,
  );
}

function isTrailer(block: Block): boolean {
  return (
    block.type === "heading" ||
    matchesNotice(block, /^[^.]*:$|^[^\p{L}\p{N}]*$/u, MAX_FRAGMENT_LENGTH) ||
    matchesNotice(block, SOLICITATION_PATTERN, MAX_SOLICITATION_LENGTH)
  );
}

/** Removes what only its wording or position marks as foreign to the article. */
export function cleanArticleBlocks(
  allBlocks: Block[],
  title: string | null,
  pageUrl: string,
): Block[] {
  let blocks = removeAppendix(removeRepeatedOpening(allBlocks, title));
  blocks = removePromotionalLinks(blocks, pageUrl).filter((block) => !isNotice(block));
  blocks = removeTrailingBlocks(blocks, isTrailer);
  return demoteStandfirst(promoteBoldHeadings(removeLeadingFragments(blocks)));
}
