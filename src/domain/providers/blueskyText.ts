import { z } from "zod";

import type { RichText } from "@/domain/content/blocks";
import { createListSchema, optionalText } from "@/domain/feeds/parseJson";
import { resolveUrl } from "@/domain/urls";

export const BLUESKY_ORIGIN = "https://bsky.app";

const featureSchema = z.object({ uri: optionalText, did: optionalText, tag: optionalText });
const facetSchema = z.object({
  index: z.object({ byteStart: z.int().min(0), byteEnd: z.int().min(0) }),
  features: createListSchema(featureSchema),
});

export const richTextFields = {
  text: optionalText,
  facets: createListSchema(facetSchema).catch([]),
};

function getFeatureUrl({ uri, did, tag }: z.infer<typeof featureSchema>): string | null {
  if (did) return resolveUrl(`${BLUESKY_ORIGIN}/profile/${did}`);
  return resolveUrl(tag ? `${BLUESKY_ORIGIN}/hashtag/${tag}` : uri);
}

/** Converts post text to paragraphs. Facet offsets count UTF-8 bytes, not UTF-16 code units. */
export function convertFacetedText(record: {
  text: string;
  facets: z.infer<typeof facetSchema>[];
}): RichText[] {
  const bytes = new TextEncoder().encode(record.text);
  const decoder = new TextDecoder();
  const paragraphs: RichText[] = [[]];
  let offset = 0;

  function appendText(end: number, href: string | null): void {
    const parts = decoder.decode(bytes.subarray(offset, end)).split(/\n\s*\n/);
    parts.forEach((text, index) => {
      if (index > 0) paragraphs.push([]);
      if (text !== "") paragraphs[paragraphs.length - 1]?.push(href ? { text, href } : { text });
    });
    offset = end;
  }

  const facets = [...record.facets].sort(
    (first, second) => first.index.byteStart - second.index.byteStart,
  );
  for (const { index, features } of facets) {
    if (index.byteStart < offset || index.byteEnd <= index.byteStart) continue;
    appendText(index.byteStart, null);
    appendText(index.byteEnd, features.map(getFeatureUrl).find(Boolean) ?? null);
  }
  appendText(bytes.length, null);
  return paragraphs.filter((paragraph) => paragraph.some((span) => span.text.trim() !== ""));
}
