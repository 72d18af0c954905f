export type ItemKind = "article" | "webpage" | "video" | "post" | "newsletter";

export type ExtractionState = "pending" | "ok" | "failed" | "blocked";

/** A stored article, page, video, thread or newsletter, without its body. Times are epoch ms. */
export interface Item {
  id: string;
  storyId: string;
  kind: ItemKind;
  url: string | null;
  title: string;
  author: string | null;
  sourceName: string;
  newsroomKey: string;
  publishedAt: number;
  firstSeenAt: number;
  /** ISO 639-1 code, or null when unknown. */
  language: string | null;
  /** Plain-text standfirst or opening words. */
  summary: string;
  imageUrl: string | null;
  contentWarning: string | null;
  extractionState: ExtractionState;
  wordCount: number;
  /** True when the text is a copy or a translation of another member of the story. */
  isDuplicate: boolean;
  /** Null while the item is unread. */
  readAt: number | null;
}
