import { decodeHTML } from "entities";

import type { Block } from "@/domain/content/blocks";

import { buildBlocks } from "./buildBlocks";
import { convertPlainText } from "./convertPlainText";
import { getBlockLinkDensity, matchesNotice } from "./blockFilters";
import { parseHtml } from "./parseHtml";
import { FEED_TRAILER_PATTERN, PROMPT_PATTERN } from "./phrases";
import { removeFragmentBoilerplate } from "./removeBoilerplate";

const MAX_TRAILER_LENGTH = 500;
const BLOCK_MARKUP_PATTERN = /<(?:p|div|br|pre|table)\b/i;
const MARKUP_PATTERN = /<(?:\/?[a-z][\w:-]*[\s/>]|!)/i;

function isFeedBoilerplate(block: Block): boolean {
  return (
    matchesNotice(block, FEED_TRAILER_PATTERN, MAX_TRAILER_LENGTH) ||
    (matchesNotice(block, PROMPT_PATTERN) && getBlockLinkDensity(block) > 0.5)
  );
}

function convertMarkup(html: string, baseUrl: string): Block[] {
  // Some systems mark up only links and emphasis, and separate paragraphs by blank lines.
  const document = parseHtml(
    BLOCK_MARKUP_PATTERN.test(html) ? html : html.replace(/\n\r?\n/g, "<br><br>"),
  );
  if (!document) return [];
  removeFragmentBoilerplate(document.root);
  return buildBlocks([document.root], { baseUrl });
}

/** Converts a feed body or a social post, all of which is content, to blocks. */
export function convertHtmlToBlocks(html: string, baseUrl: string): Block[] {
  const blocks = MARKUP_PATTERN.test(html)
    ? convertMarkup(html, baseUrl)
    : convertPlainText(decodeHTML(html));
  return blocks.filter((block) => !isFeedBoilerplate(block));
}
