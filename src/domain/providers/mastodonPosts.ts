import { z } from "zod";

import type { Block } from "@/domain/content/blocks";
import { createVideoBlock } from "@/domain/content/videoBlocks";
import { convertHtmlToBlocks } from "@/domain/extraction/convertHtmlToBlocks";
import { convertHtmlToText } from "@/domain/feeds/feedText";
import { parseDate } from "@/domain/feeds/parseDate";
import { createListSchema, optionalText } from "@/domain/feeds/parseJson";
import type { FeedItem } from "@/domain/feeds/types";
import { parseLanguageTag } from "@/domain/language/parseLanguageTag";
import { resolveUrl } from "@/domain/urls";

import { type Post, UNSPECIFIED_CONTENT_WARNING } from "./threads";

/** In RSS, a warning is a leading paragraph with a localized label, followed by a rule. */
const RSS_WARNING_PATTERN = /^<p>(?:<strong>[^<]*<\/strong>)?(.*?)<\/p>\s*<hr\s*\/?>/s;

const attachmentSchema = z.object({
  type: z.string(),
  url: optionalText,
  preview_url: optionalText,
  description: optionalText,
});

export const statusSchema = z.object({
  id: z.string(),
  created_at: optionalText,
  url: optionalText,
  content: optionalText,
  language: optionalText,
  spoiler_text: optionalText,
  sensitive: z.boolean().catch(false),
  in_reply_to_id: optionalText,
  in_reply_to_account_id: optionalText,
  account: z.object({ id: z.string() }).optional(),
  reblog: z.unknown().optional(),
  media_attachments: createListSchema(attachmentSchema).catch([]),
});

export type Status = z.infer<typeof statusSchema>;

function convertAttachment(attachment: z.infer<typeof attachmentSchema>, postUrl: string): Block[] {
  if (attachment.type === "image") {
    const url = resolveUrl(attachment.url || attachment.preview_url, postUrl);
    return url === null ? [] : [{ type: "figure", url, alt: attachment.description, caption: [] }];
  }
  if (attachment.type === "unknown") return [];
  const video = createVideoBlock(postUrl, null, resolveUrl(attachment.preview_url, postUrl));
  return [{ ...video, title: attachment.description }];
}

export function convertStatus(status: Status, profileUrl: string): Post {
  const url = resolveUrl(status.url) ?? `${profileUrl}/${encodeURIComponent(status.id)}`;
  return {
    id: status.id,
    parentId: status.in_reply_to_id || null,
    url,
    publishedAt: parseDate(status.created_at),
    language: parseLanguageTag(status.language),
    contentWarning:
      status.spoiler_text.trim() || (status.sensitive ? UNSPECIFIED_CONTENT_WARNING : null),
    blocks: [
      ...convertHtmlToBlocks(status.content, url),
      ...status.media_attachments.flatMap((attachment) => convertAttachment(attachment, url)),
    ],
  };
}

/** RSS has no reply ids, so each item is a root post. */
export function convertRssItem(item: FeedItem): Post[] {
  if (item.url === null) return [];
  const [warningHtml = "", warning = ""] = RSS_WARNING_PATTERN.exec(item.summaryHtml) ?? [];
  const blocks = convertHtmlToBlocks(item.summaryHtml.slice(warningHtml.length), item.url);
  if (item.imageUrl) blocks.push({ type: "figure", url: item.imageUrl, alt: "", caption: [] });
  const { url, publishedAt } = item;
  const contentWarning = convertHtmlToText(warning) || null;
  return [{ id: url, parentId: null, url, publishedAt, language: null, contentWarning, blocks }];
}
