import type { Block } from "@/domain/content/blocks";

import { buildBlocks } from "./buildBlocks";
import { convertPlainText } from "./convertPlainText";
import { matchesNotice } from "./blockFilters";
import { parseHtml } from "./parseHtml";
import { MAIL_FURNITURE_PATTERN } from "./phrases";
import { removeClutter } from "./removeClutter";

export interface NewsletterMessage {
  html: string | null;
  text: string | null;
  /** Data URLs by content id, without angle brackets. */
  inlineImages: Record<string, string>;
}

function convertHtmlPart({ html, inlineImages }: NewsletterMessage): Block[] {
  const document = html ? parseHtml(html) : null;
  if (!document) return [];
  removeClutter(document.root);
  return buildBlocks([document.root], { baseUrl: "", inlineImages });
}

export function extractNewsletter(message: NewsletterMessage): Block[] {
  const htmlBlocks = convertHtmlPart(message);
  const blocks = htmlBlocks.length > 0 ? htmlBlocks : convertPlainText(message.text ?? "");
  return blocks.filter((block) => !matchesNotice(block, MAIL_FURNITURE_PATTERN));
}
