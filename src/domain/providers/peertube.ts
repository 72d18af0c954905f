import type { VideoBlock } from "@/domain/content/blocks";
import { createVideoBlock } from "@/domain/content/videoBlocks";
import type { FeedItem } from "@/domain/feeds/types";

import { fetchFeedUpdate } from "./feed";
import type { SourceProvider } from "./types";
import { convertVideoFeed } from "./videoEntries";

const FEED_PATH_PATTERN = /^\/feeds\/(?:podcast\/)?videos\.xml$/;
const ACTOR_PATH_PATTERN =
  /^\/(c|video-channels|a|accounts)\/([\w.:-]+)(?:(?:@|%40)([\w.-]+(?::\d+)?))?(?:\/(?:videos|video-channels|video-playlists|about))?\/?$/;
const PLAYLIST_PATH_PATTERN = /^\/(?:w\/p|videos\/watch\/playlist)\/([\w-]+)\/?$/;
const VIDEO_PATH_PATTERN = /^\/(?:w|videos\/(?:watch|embed))\/([\w-]+)\/?$/;
/** A base-58 short UUID or a UUID. Other sites also have /w/ paths, so an address must have one. */
const VIDEO_ID_PATTERN = /^(?:[1-9A-HJ-NP-Za-km-z]{22}|[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/;

/** The feed request itself confirms that the host runs PeerTube and knows the name. */
function createFeedUrl(url: URL): string | null {
  const playlistId = PLAYLIST_PATH_PATTERN.exec(url.pathname)?.[1];
  if (playlistId) return `${url.origin}/feeds/podcast/videos.xml?playlistId=${playlistId}`;
  const [, section, name, homeHost] = ACTOR_PATH_PATTERN.exec(url.pathname) ?? [];
  if (section === undefined) return null;
  const origin = homeHost ? `${url.protocol}//${homeHost}` : url.origin;
  const parameter = section.startsWith("a") ? "accountName" : "videoChannelName";
  return `${origin}/feeds/videos.xml?${parameter}=${name}`;
}

/** A feed's own `item` needs no check of the id's form. */
function findVideo(url: URL, item?: FeedItem): VideoBlock | null {
  const videoId = VIDEO_PATH_PATTERN.exec(url.pathname)?.[1];
  if (videoId === undefined || (!item && !VIDEO_ID_PATTERN.test(videoId))) return null;
  return createVideoBlock(`${url.origin}/w/${videoId}`, `${url.origin}/videos/embed/${videoId}`);
}

export const peertubeProvider: SourceProvider = {
  id: "peertube",
  kind: "video",
  isSelfHosted: true,
  getSourceUrl: (url) => (FEED_PATH_PATTERN.test(url.pathname) ? url.href : null),
  findSourceUrl: async (url) => createFeedUrl(url),
  findVideo,
  fetchUpdate: (target, fetchResource) =>
    fetchFeedUpdate(target, fetchResource, (feed) =>
      convertVideoFeed(feed, target.fetchUrl, findVideo),
    ),
};
