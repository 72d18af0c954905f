import type { VideoBlock } from "@/domain/content/blocks";
import { createVimeoVideo, VIMEO_PLAYER_URL } from "@/domain/content/videoBlocks";
import type { FeedItem } from "@/domain/feeds/types";

import { fetchFeedUpdate } from "./feed";
import type { SourceProvider } from "./types";
import { convertVideoFeed } from "./videoEntries";

const HOST_PATTERN = /^(?:(?:www|player)\.)?vimeo\.com$/;
const VIDEO_PATH_PATTERN =
  /^(?:\/video|\/channels\/[^/]+|\/groups\/[^/]+\/videos)?\/(\d+)(?:\/([\da-f]+))?\/?$/;
const OWNER_PATH_PATTERN =
  /^\/((?:channels|groups)\/[\w-]+|(?!(?:channels|groups|search|watch|showcase|ondemand)(?:\/|$))[\w-]+)(?:\/|$)/;

function findVideo(url: URL, item?: FeedItem): VideoBlock | null {
  if (!HOST_PATTERN.test(url.hostname)) return null;
  const [, videoId, pathHash] = VIDEO_PATH_PATTERN.exec(url.pathname) ?? [];
  if (videoId === undefined) return null;
  const hash = pathHash ?? /^[\da-f]+$/.exec(url.searchParams.get("h") ?? "")?.[0];
  const video = createVimeoVideo(videoId, hash);
  // The feed's player URL carries the hash of an unlisted video.
  return item?.embedUrl?.startsWith(VIMEO_PLAYER_URL)
    ? { ...video, embedUrl: item.embedUrl }
    : video;
}

function getSourceUrl(url: URL): string | null {
  if (!HOST_PATTERN.test(url.hostname) || findVideo(url) !== null) return null;
  if (url.pathname.endsWith("/rss")) return `https://vimeo.com${url.pathname}`;
  const owner = OWNER_PATH_PATTERN.exec(url.pathname)?.[1];
  return owner ? `https://vimeo.com/${owner}/videos/rss` : null;
}

export const vimeoProvider: SourceProvider = {
  id: "vimeo",
  kind: "video",
  getSourceUrl,
  findVideo,
  fetchUpdate: (target, fetchResource) =>
    fetchFeedUpdate(target, fetchResource, (feed) => ({
      ...convertVideoFeed(feed, target.fetchUrl, findVideo),
      title: feed.title.replace(/^Vimeo \/ /, "").replace(/[’']s? videos$/, ""),
    })),
};
