import type { FetchResult } from "@/domain/fetching";
import type { SourceEntry } from "@/domain/sources/types";

import { createFakeWeb } from "./createFakeWeb";

/** Creates an RSS 2.0 document. Each element of `items` is the content of one item. */
export function createRss(items: string[], title = "Harbour Post"): string {
  const itemsXml = items.map((item) => `<item>${item}</item>`).join("");
  return `<rss version="2.0"><channel><title>${title}</title><link>https://news.example.org/</link>${itemsXml}</channel></rss>`;
}

export function createHttpError(
  httpStatus: number,
  retryAfterSeconds: number | null = null,
): FetchResult {
  return { status: "error", code: "httpError", httpStatus, retryAfterSeconds };
}

/** Creates a fake web from `replies` by URL. An object without a `status` is served as JSON. */
export function createWebWithReplies(replies: Record<string, string | object>) {
  const web = createFakeWeb();
  for (const [url, reply] of Object.entries(replies)) {
    const isFetchResult = typeof reply === "string" || "status" in reply;
    web.replies.set(url, isFetchResult ? (reply as FetchResult) : JSON.stringify(reply));
  }
  return web;
}

export function getEntryBlocks({ content }: SourceEntry) {
  return content.type === "blocks" ? content.blocks : [];
}
