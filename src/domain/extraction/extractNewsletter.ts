import { getPlainText, type Block } from "@/domain/content/blocks";

import {
  getBlockLinkDensity,
  getBlockText,
  matchesNotice,
  promoteBoldHeadings,
  removeTrailingBlocks,
} from "./blockFilters";
import { buildBlocks } from "./buildBlocks";
import { convertPlainText } from "./convertPlainText";
import { parseHtml } from "./parseHtml";
import {
  AD_LABEL_PATTERN,
  MAIL_FOOTER_PATTERN,
  MAIL_HEADER_PATTERN,
  PROMPT_PATTERN,
} from "./phrases";
import { removeFragmentBoilerplate } from "./removeBoilerplate";

interface NewsletterMessage {
  html: string | null;
  text: string | null;
  /** Data URLs by content id, without angle brackets. */
  inlineImages: Record<string, string>;
}

const MAX_HEADER_LINE_LENGTH = 200;
const MAX_FOOTER_LINE_LENGTH = 500;
/** After the first line of a footer, only short lines such as a postal address may follow. */
const MAX_ADDRESS_LENGTH = 160;
const MAX_FOOTER_BLOCK_COUNT = 12;
const SOCIAL_NAMES_PATTERN =
  /^(?:(?:facebook|twitter|x|instagram|linkedin|youtube|tiktok|threads|bluesky|mastodon|website|like|comment|share|forward)(?:[\s|·•,/]+|$))+$/i;

function convertHtmlPart({ html, inlineImages }: NewsletterMessage): Block[] {
  const document = html ? parseHtml(html) : null;
  if (!document) return [];
  removeFragmentBoilerplate(document.root);
  return promoteBoldHeadings(buildBlocks([document.root], { baseUrl: "", inlineImages }));
}

/** The words alone are not enough, since a story may be about unsubscribing. */
function isFooterLine(block: Block): boolean {
  const text = getBlockText(block);
  if (text.length > MAX_FOOTER_LINE_LENGTH || !MAIL_FOOTER_PATTERN.test(text)) return false;
  return text.length <= MAX_ADDRESS_LENGTH || getBlockLinkDensity(block) > 0;
}

function removeFooter(blocks: Block[]): Block[] {
  let end = blocks.length;
  const firstIndex = Math.max(1, blocks.length - MAX_FOOTER_BLOCK_COUNT);
  for (let index = blocks.length - 1; index >= firstIndex; index--) {
    const block = blocks[index] as Block;
    if (isFooterLine(block)) end = index;
    else if (getBlockText(block).length > MAX_ADDRESS_LENGTH) break;
  }
  return blocks.slice(0, end);
}

function isMailBoilerplate(block: Block): boolean {
  return (
    matchesNotice(block, MAIL_HEADER_PATTERN, MAX_HEADER_LINE_LENGTH) ||
    matchesNotice(block, AD_LABEL_PATTERN) ||
    (getBlockLinkDensity(block) > 0.5 &&
      (matchesNotice(block, SOCIAL_NAMES_PATTERN) || matchesNotice(block, PROMPT_PATTERN)))
  );
}

function cleanMailBlocks(blocks: Block[]): Block[] {
  const contentBlocks = removeFooter(blocks.filter((block) => !isMailBoilerplate(block)));
  return removeTrailingBlocks(
    contentBlocks,
    (block) => block.type === "heading" || matchesNotice(block, /^[-_=*\s]+$/),
  );
}

/** Converts the HTML part of a newsletter, or its text part when the HTML part has no text. */
export function extractNewsletter(message: NewsletterMessage): Block[] {
  const htmlBlocks = cleanMailBlocks(convertHtmlPart(message));
  if (getPlainText(htmlBlocks) !== "") return htmlBlocks;
  return [...htmlBlocks, ...cleanMailBlocks(convertPlainText(message.text ?? ""))];
}
