import type { VideoBlock } from "@/domain/content/blocks";
import {
  createDailymotionVideo,
  createVideoBlock,
  createVimeoVideo,
  createYoutubeVideo,
} from "@/domain/content/videoBlocks";
import { collapseWhitespace } from "@/domain/text/collapseWhitespace";
import { resolveUrl } from "@/domain/urls";

import { type HtmlElement } from "./htmlTree";

/** Each pattern captures the video's id, which is the only part of the address that is reused. */
const PLAYERS: { pattern: RegExp; createBlock: (id: string, url: URL) => VideoBlock }[] = [
  {
    pattern: /^https?:\/\/(?:www\.)?youtube(?:-nocookie)?\.com\/embed\/(?!videoseries)([\w-]{11})/,
    createBlock: createYoutubeVideo,
  },
  {
    pattern: /^https?:\/\/player\.vimeo\.com\/video\/(\d+)/,
    createBlock: (id, { search }) => createVimeoVideo(id, /[?&]h=(\w+)/.exec(search)?.[1]),
  },
  {
    pattern:
      /^https?:\/\/(?:www\.|geo\.)?dailymotion\.com\/(?:embed\/video\/|player.*[?&]video=)(\w+)/,
    createBlock: createDailymotionVideo,
  },
  {
    // PeerTube runs on any host, so it is recognised by its path and its UUID or short id.
    pattern: /^https:\/\/[^/]+\/videos\/embed\/([\da-f-]{36}|\w{22})(?:[?#]|$)/,
    createBlock: (id, { origin }) =>
      createVideoBlock(`${origin}/videos/watch/${id}`, `${origin}/videos/embed/${id}`),
  },
];

/** Returns null unless the frame embeds a known video player. */
export function createVideo({ attributes }: HtmlElement, baseUrl: string): VideoBlock | null {
  const source = attributes["data-src"] ?? attributes["data-lazy-src"] ?? attributes.src;
  const url = source && resolveUrl(source, baseUrl);
  if (!url) return null;
  for (const { pattern, createBlock } of PLAYERS) {
    const id = pattern.exec(url)?.[1];
    if (!id) continue;
    const title = collapseWhitespace(attributes.title ?? "");
    return { ...createBlock(id, new URL(url)), title };
  }
  return null;
}
