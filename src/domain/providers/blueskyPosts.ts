import { z } from "zod";

import type { Block } from "@/domain/content/blocks";
import { createVideoBlock } from "@/domain/content/videoBlocks";
import { parseDate } from "@/domain/feeds/parseDate";
import { createListSchema, optionalText } from "@/domain/feeds/parseJson";
import { parseLanguageTag } from "@/domain/language/parseLanguageTag";
import { resolveUrl } from "@/domain/urls";

import { BLUESKY_ORIGIN, convertFacetedText, richTextFields } from "./blueskyText";
import { type Post, UNSPECIFIED_CONTENT_WARNING } from "./threads";

const OPT_OUT_LABEL = "!no-unauthenticated";
const HIDE_LABEL = "!hide";
const WARNING_LABELS = ["!warn", "porn", "sexual", "nudity", "graphic-media"];

const labelsSchema = createListSchema(z.object({ val: z.string() }))
  .catch([])
  .transform((labels) => labels.map((label) => label.val));
export const authorSchema = z.object({
  did: z.string(),
  handle: optionalText,
  displayName: optionalText,
  labels: labelsSchema,
});
const imagesSchema = createListSchema(z.object({ fullsize: z.string(), alt: optionalText }));
const mediaSchema = z.object({
  $type: z.string(),
  images: imagesSchema.optional(),
  items: imagesSchema.optional(),
  external: z.object({ uri: z.string(), title: optionalText, thumb: optionalText }).optional(),
  thumbnail: optionalText,
  alt: optionalText,
});
const quoteSchema = z.object({
  uri: z.string(),
  author: authorSchema,
  labels: labelsSchema,
  value: z.object(richTextFields),
});
const embedSchema = mediaSchema.extend({
  media: mediaSchema.optional(),
  // recordWithMedia nests the quote one level deeper. A blocked or deleted quote has no value.
  record: z
    .union([quoteSchema, z.object({ record: quoteSchema }).transform(({ record }) => record)])
    .optional()
    .catch(undefined),
});
const referenceSchema = z.object({ uri: z.string() });

export const postViewSchema = z.object({
  uri: z.string(),
  author: authorSchema,
  indexedAt: optionalText,
  replyCount: z.number().optional(),
  labels: labelsSchema,
  embed: embedSchema.optional().catch(undefined),
  record: z.object({
    ...richTextFields,
    createdAt: optionalText,
    langs: z.array(z.string()).catch([]),
    reply: z.object({ root: referenceSchema, parent: referenceSchema }).optional(),
  }),
});

export type PostView = z.infer<typeof postViewSchema>;

/** The API returns the posts of authors who refuse logged-out viewing; clients must hide them. */
export function hasOptedOut(author: PostView["author"]): boolean {
  return author.labels.includes(OPT_OUT_LABEL);
}

function getPostUrl(uri: string): string {
  const [, , did, , recordKey] = uri.split("/");
  return `${BLUESKY_ORIGIN}/profile/${did}/post/${recordKey}`;
}

function createFigures(reference: string, alt: string): Block[] {
  const url = resolveUrl(reference);
  return url === null ? [] : [{ type: "figure", url, alt, caption: [] }];
}

function convertMedia(media: z.infer<typeof mediaSchema>, postUrl: string): Block[] {
  if (media.$type === "app.bsky.embed.video#view") {
    return [{ ...createVideoBlock(postUrl, null, resolveUrl(media.thumbnail)), title: media.alt }];
  }
  const href = resolveUrl(media.external?.uri ?? "");
  if (media.external && href !== null) {
    const link: Block = {
      type: "paragraph",
      content: [{ text: media.external.title || href, href }],
    };
    return [...createFigures(media.external.thumb, ""), link];
  }
  const images = media.images ?? media.items ?? [];
  return images.flatMap((image) => createFigures(image.fullsize, image.alt));
}

function convertQuote(quote: z.infer<typeof quoteSchema> | undefined): Block[] {
  if (!quote || hasOptedOut(quote.author) || quote.labels.includes(HIDE_LABEL)) return [];
  const attribution = [{ text: `@${quote.author.handle}`, href: getPostUrl(quote.uri) }];
  return [{ type: "quote", paragraphs: [...convertFacetedText(quote.value), attribution] }];
}

export function convertPostView(view: PostView): Post {
  const { record, embed } = view;
  const url = getPostUrl(view.uri);
  const labels = [...view.labels, ...view.author.labels];
  // The client sets createdAt, so it counts only when it precedes the server's indexedAt.
  const dates = [parseDate(record.createdAt), parseDate(view.indexedAt)].filter(
    (date) => date !== null,
  );
  const blocks = [
    ...convertFacetedText(record).map((content): Block => ({ type: "paragraph", content })),
    ...(embed ? convertMedia(embed.media ?? embed, url) : []),
    ...convertQuote(embed?.record),
  ];
  const isSensitive = WARNING_LABELS.some((label) => labels.includes(label));
  return {
    id: view.uri,
    parentId: record.reply?.parent.uri ?? null,
    url,
    publishedAt: dates.length > 0 ? Math.min(...dates) : null,
    language: parseLanguageTag(record.langs[0]),
    contentWarning: isSensitive ? UNSPECIFIED_CONTENT_WARNING : null,
    blocks: labels.includes(HIDE_LABEL) ? [] : blocks,
  };
}
