import type { VideoBlock } from "@/domain/content/blocks";
import { createYoutubeVideo } from "@/domain/content/videoBlocks";
import type { Feed } from "@/domain/feeds/types";
import type { FetchResource } from "@/domain/fetching";
import { SourceError } from "@/domain/sources/types";
import { getDisplayHost } from "@/domain/urls";

import { fetchFeedUpdate } from "./feed";
import { fetchDocument } from "./requests";
import type { SourceProvider } from "./types";
import { convertVideoFeed } from "./videoEntries";

const ORIGIN = "https://www.youtube.com";
const HOST_PATTERN = /^(?:(?:www|m|music)\.)?(?:youtube(?:-nocookie)?\.com|youtu\.be)$/;
const FEED_PARAMETERS = ["channel_id", "playlist_id", "user"];
/** Mixes, Watch Later and Liked Videos are personal and have no feed. */
const PUBLIC_PLAYLIST_PATTERN = /^(?!RD|WL$|LL$)[\w-]+$/;
const CHANNEL_PAGE_PATTERN =
  /^\/(?:@[^/]+|c\/[^/]+|(?!(?:watch|results|feeds?|playlist|shorts|live|embed|v)(?:\/|$))[\w-]+)/;
/** In order of reliability: a page also mentions the ids of other channels. */
const CHANNEL_ID_PATTERNS = [
  /videos\.xml\?channel_id(?:=|\\u003d)(UC[\w-]{22})/,
  /"externalId":\s*"(UC[\w-]{22})"/,
  /rel="canonical"\s+href="[^"]*\/channel\/(UC[\w-]{22})/,
];

function createFeedUrl(parameter: string, value: string): string {
  return `${ORIGIN}/feeds/videos.xml?${parameter}=${encodeURIComponent(value)}`;
}

function getSourceUrl(url: URL): string | null {
  if (!HOST_PATTERN.test(url.hostname)) return null;
  if (url.pathname === "/feeds/videos.xml") {
    const parameter = FEED_PARAMETERS.find((name) => url.searchParams.get(name));
    return parameter ? createFeedUrl(parameter, url.searchParams.get(parameter) ?? "") : null;
  }
  const playlistId = url.searchParams.get("list") ?? "";
  if (PUBLIC_PLAYLIST_PATTERN.test(playlistId)) return createFeedUrl("playlist_id", playlistId);
  const [, channelId, userName] =
    /^\/(?:channel\/(UC[\w-]{22})|user\/([\w.-]+))(?:\/|$)/.exec(url.pathname) ?? [];
  if (channelId) return createFeedUrl("channel_id", channelId);
  return userName ? createFeedUrl("user", userName) : null;
}

/** A handle or custom name has no feed parameter, so the channel id is read from its page. */
async function findSourceUrl(url: URL, fetchResource: FetchResource): Promise<string | null> {
  if (!HOST_PATTERN.test(url.hostname)) return null;
  const path = CHANNEL_PAGE_PATTERN.exec(url.pathname)?.[0];
  if (path === undefined) return null;
  const page = await fetchDocument({ url: ORIGIN + path }, fetchResource);
  if (getDisplayHost(page.url) === "consent.youtube.com") {
    throw new SourceError("httpError", "The channel page redirected to consent.youtube.com.");
  }
  const channelId = CHANNEL_ID_PATTERNS.map((pattern) => pattern.exec(page.body)?.[1]).find(
    Boolean,
  );
  if (channelId === undefined) throw new SourceError("noFeed", "The page has no channel id.");
  return createFeedUrl("channel_id", channelId);
}

function findVideo(url: URL): VideoBlock | null {
  if (!HOST_PATTERN.test(url.hostname)) return null;
  const pathPattern = url.hostname.endsWith("youtu.be")
    ? /^\/([^/]+)/
    : /^\/(?:shorts|live|embed|v)\/([^/]+)/;
  const videoId = url.searchParams.get("v") ?? pathPattern.exec(url.pathname)?.[1] ?? "";
  return /^[\w-]{11}$/.test(videoId) ? createYoutubeVideo(videoId) : null;
}

/** Shorts would crowd a finite paper, so they are kept only when a feed has nothing else. */
function removeShorts(feed: Feed): Feed {
  const items = feed.items.filter((item) => !item.url?.includes("/shorts/"));
  return items.length > 0 ? { ...feed, items } : feed;
}

export const youtubeProvider: SourceProvider = {
  id: "youtube",
  kind: "video",
  getSourceUrl,
  findSourceUrl,
  findVideo,
  fetchUpdate: (target, fetchResource) =>
    fetchFeedUpdate(target, fetchResource, (feed) =>
      convertVideoFeed(removeShorts(feed), target.fetchUrl, findVideo),
    ),
};
