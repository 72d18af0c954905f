import type { StoredRecord } from "@/database/repositories/records";
import type { Block } from "@/domain/content/blocks";
import type { ItemContent } from "@/domain/items/itemContent";
import type { Item } from "@/domain/items/types";

let nextIndex = 1;

export function createParagraphs(...texts: string[]): Block[] {
  return texts.map((text) => ({ type: "paragraph", content: [{ text }] }));
}

/** Creates an unread item in a newsroom and a story of its own; `saveItem` stores it. */
export function createItem(overrides: Partial<Item & ItemContent> = {}): Item & ItemContent {
  const index = nextIndex++;
  const id = overrides.id ?? `item-${index}`;
  return {
    id,
    storyId: id,
    kind: "article",
    url: `https://newsroom-${index}.example/${id}`,
    title: `Headline ${index}`,
    author: null,
    sourceName: `Newsroom ${index}`,
    newsroomKey: `newsroom-${index}.example`,
    publishedAt: Date.now(),
    firstSeenAt: Date.now(),
    language: "en",
    summary: `Summary ${index}`,
    imageUrl: null,
    contentWarning: null,
    extractionState: "ok",
    wordCount: 400,
    isDuplicate: false,
    readAt: null,
    blocks: createParagraphs(`Body text ${index}`),
    ...overrides,
  };
}

export function createSource(
  overrides: Partial<StoredRecord<"source">> = {},
): StoredRecord<"source"> {
  const index = nextIndex++;
  return {
    id: `source-${index}`,
    kind: "feed",
    providerId: "feed",
    url: `https://newsroom-${index}.example/feed.xml`,
    siteUrl: null,
    title: `Newsroom ${index}`,
    region: null,
    isPaused: false,
    createdAt: index,
    ...overrides,
  };
}
