import { z } from "zod";

import { parseJson } from "@/domain/feeds/parseJson";
import { SECOND } from "@/domain/time";
import { getNewsroomKey, resolveUrl } from "@/domain/urls";

export const MAX_PAGE_MEGABYTES = 15;
const MAX_PAGE_LENGTH = MAX_PAGE_MEGABYTES * 1024 * 1024;
export const PAGE_TIMEOUT = 15 * SECOND;

interface CapturedPage {
  url: string;
  html: string;
}

export type CaptureError = "tooLarge" | "loadFailed";

export type CaptureResult =
  { status: "ok"; page: CapturedPage } | { status: "error"; code: CaptureError };

/** A message from a WebView. `url` is reported by the platform, so a page cannot forge it. */
export interface WebViewMessage {
  /** The sending frame's URL on iOS, and only its origin on Android. */
  url: string;
  data: string;
}

interface CaptureRequest {
  /** Evaluates in the page and posts its markup. */
  script: string;
  /** Returns null for a message that is not the answer to this request from the expected site. */
  parseMessage(message: WebViewMessage): CaptureResult | null;
}

const captureMessageSchema = z.object({
  requestId: z.string(),
  url: z.string(),
  /** Null when the markup exceeds MAX_PAGE_LENGTH. */
  html: z.string().nullable(),
});

function createCaptureScript(requestId: string, delay: number): string {
  return `setTimeout(function () {
    var root = document.documentElement.cloneNode(true);
    root.querySelectorAll('script:not([type="application/ld+json"]), style, svg, input')
      .forEach(function (element) { element.remove(); });
    var html = root.outerHTML;
    window.ReactNativeWebView.postMessage(JSON.stringify({
      requestId: ${JSON.stringify(requestId)},
      url: location.href,
      html: html.length > ${MAX_PAGE_LENGTH} ? null : html
    }));
  }, ${delay}); true;`;
}

/** Returns true when `url` is an HTTP(S) URL of the site that `siteUrl` belongs to. */
export function isSameSite(url: string, siteUrl: string): boolean {
  const httpUrl = resolveUrl(url);
  return httpUrl !== null && getNewsroomKey(httpUrl) === getNewsroomKey(siteUrl);
}

/** Feeds often link over HTTP, which a release build cannot load. An explicit port is left alone. */
export function upgradeToHttps(url: string): string {
  return url.replace(/^http:(?=\/\/[^/?#:]+(?:[/?#]|$))/i, "https:");
}

/**
 * Prepares the capture of a page of `articleUrl`'s site, `delay` milliseconds after injection.
 * Any script in any frame can post a message, so each one is checked for its origin and size.
 */
export function createCaptureRequest(
  requestId: string,
  articleUrl: string,
  delay: number,
): CaptureRequest {
  return {
    script: createCaptureScript(requestId, delay),
    parseMessage({ url: senderUrl, data }) {
      if (!isSameSite(senderUrl, articleUrl)) return null;
      // JSON escaping at most doubles ordinary markup, so a longer message is not parsed at all.
      if (data.length > 2 * MAX_PAGE_LENGTH) return { status: "error", code: "tooLarge" };
      const message = parseJson(data, captureMessageSchema);
      if (message?.requestId !== requestId || !isSameSite(message.url, articleUrl)) return null;
      if (message.html === null || message.html.length > MAX_PAGE_LENGTH) {
        return { status: "error", code: "tooLarge" };
      }
      return { status: "ok", page: { url: message.url, html: message.html } };
    },
  };
}
