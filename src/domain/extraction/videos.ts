import type { VideoBlock } from "@/domain/content/blocks";
import { collapseWhitespace } from "@/domain/text/collapseWhitespace";
import { resolveUrl } from "@/domain/urls";

import { type HtmlElement } from "./htmlTree";

type VideoUrls = Omit<VideoBlock, "type" | "title">;

/** Each pattern captures the video's id, which is the only part of the address that is reused. */
const PLAYERS: { pattern: RegExp; createUrls: (id: string, url: URL) => VideoUrls }[] = [
  {
    pattern: /^https?:\/\/(?:www\.)?youtube(?:-nocookie)?\.com\/embed\/(?!videoseries)([\w-]{11})/,
    createUrls: (id) => ({
      watchUrl: `https://www.youtube.com/watch?v=${id}`,
      embedUrl: `https://www.youtube-nocookie.com/embed/${id}`,
      thumbnailUrl: `https://i.ytimg.com/vi/${id}/hqdefault.jpg`,
    }),
  },
  {
    pattern: /^https?:\/\/player\.vimeo\.com\/video\/(\d+)/,
    createUrls: (id, url) => {
      // An unlisted video plays only with its privacy hash.
      const hash = /[?&]h=(\w+)/.exec(url.search)?.[1];
      return {
        watchUrl: `https://vimeo.com/${id}${hash ? `/${hash}` : ""}`,
        embedUrl: `https://player.vimeo.com/video/${id}${hash ? `?h=${hash}` : ""}`,
        thumbnailUrl: null,
      };
    },
  },
  {
    pattern:
      /^https?:\/\/(?:www\.|geo\.)?dailymotion\.com\/(?:embed\/video\/|player.*[?&]video=)(\w+)/,
    createUrls: (id) => ({
      watchUrl: `https://www.dailymotion.com/video/${id}`,
      embedUrl: `https://www.dailymotion.com/embed/video/${id}`,
      thumbnailUrl: `https://www.dailymotion.com/thumbnail/video/${id}`,
    }),
  },
  {
    // PeerTube runs on any host, so it is recognised by its path and its UUID or short id.
    pattern: /^https:\/\/[^/]+\/videos\/embed\/([\da-f-]{36}|\w{22})(?:[?#]|$)/,
    createUrls: (id, { origin }) => ({
      watchUrl: `${origin}/videos/watch/${id}`,
      embedUrl: `${origin}/videos/embed/${id}`,
      thumbnailUrl: null,
    }),
  },
];

/** Returns null unless the frame embeds a known video player. */
export function createVideo({ attributes }: HtmlElement, baseUrl: string): VideoBlock | null {
  const source = attributes["data-src"] ?? attributes["data-lazy-src"] ?? attributes.src;
  const url = source && resolveUrl(source, baseUrl);
  if (!url) return null;
  for (const { pattern, createUrls } of PLAYERS) {
    const id = pattern.exec(url)?.[1];
    if (!id) continue;
    const title = collapseWhitespace(attributes.title ?? "");
    return { type: "video", title, ...createUrls(id, new URL(url)) };
  }
  return null;
}
