import type { Block } from "@/domain/content/blocks";

import {
  getBlockLinkDensity,
  getBlockText,
  matchesNotice,
  promoteBoldHeadings,
  removeTrailingBlocks,
} from "./blockFilters";
import {
  AD_LABEL_PATTERN,
  CROSS_REFERENCE_PATTERN,
  PHOTO_CREDIT_PATTERN,
  PROMPT_PATTERN,
  SOLICITATION_PATTERN,
} from "./phrases";
import type { PageMetadata } from "./readMetadata";

const MIN_LINK_BLOCK_DENSITY = 0.8;
const MAX_FRAGMENT_LENGTH = 60;
const MAX_CREDIT_LENGTH = 100;
const MAX_SOLICITATION_LENGTH = 350;
const MIN_DUPLICATE_LENGTH = 40;
const SENTENCE_END_PATTERN = /[.!?:…。！？؟।"”»“)]$/;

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

/** A visible address is content, as in a list of sources. Other links that stand alone are not. */
function isLinkBlock(block: Block): boolean {
  if (block.type === "quote" || block.type === "table") return false;
  return (
    getBlockLinkDensity(block) >= MIN_LINK_BLOCK_DENSITY &&
    !/^(?:https?:|www\.|\S+@)/.test(getBlockText(block))
  );
}

/** Dates, counters, section names and button labels: short, and not a sentence. */
function isFragment(block: Block): boolean {
  if (block.type !== "paragraph" && block.type !== "list") return false;
  const text = getBlockText(block);
  return text.length <= MAX_FRAGMENT_LENGTH && !SENTENCE_END_PATTERN.test(text);
}

function removeLeadingFragments(blocks: Block[]): Block[] {
  const start = blocks.findIndex((block) => block.type === "paragraph" && !isFragment(block));
  return blocks.filter((block, index) => index >= start || !isFragment(block));
}

function removeDuplicates(blocks: Block[], title: string | null): Block[] {
  const seenTexts = new Set<string>();
  return blocks.filter((block) => {
    if (block.type !== "paragraph" && block.type !== "heading") return true;
    const text = getBlockText(block);
    if (text === title || seenTexts.has(text)) return false;
    if (text.length >= MIN_DUPLICATE_LENGTH) seenTexts.add(text);
    return true;
  });
}

function isTrailer(block: Block): boolean {
  return (
    block.type === "heading" || matchesNotice(block, SOLICITATION_PATTERN, MAX_SOLICITATION_LENGTH)
  );
}

/** Removes what only its wording or position marks as foreign to the article. */
export function cleanArticleBlocks(blocks: Block[], { title }: PageMetadata): Block[] {
  const contentBlocks = removeDuplicates(blocks, title).filter(
    (block) => !isNotice(block) && !isLinkBlock(block),
  );
  return removeTrailingBlocks(
    removeLeadingFragments(promoteBoldHeadings(contentBlocks)),
    isTrailer,
  );
}
