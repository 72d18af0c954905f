import { z } from "zod";

import type { VideoBlock } from "@/domain/content/blocks";
import { createDailymotionVideo } from "@/domain/content/videoBlocks";
import { createListSchema, optionalText } from "@/domain/feeds/parseJson";
import type { FetchResource } from "@/domain/fetching";
import type { SourceEntry, SourceUpdate } from "@/domain/sources/types";
import { resolveUrl } from "@/domain/urls";

import { fetchDocument, fetchIfChanged, readJson } from "./requests";
import type { FetchTarget, SourceProvider } from "./types";
import { createVideoEntry } from "./videoEntries";

const ORIGIN = "https://www.dailymotion.com";
const HOST_PATTERN = /^(?:(?:www|m|touch|geo)\.)?dailymotion\.com$/;
const FIELDS = "id,title,description,url,thumbnail_url,created_time,owner.screenname";
const PAGE_SIZE = 30;
const MAX_PAGE_COUNT = 2;
const OWNER_PATH_PATTERN =
  /^(?:\/rss)?\/(?:(playlist\/x[a-z\d]+)|(?:user\/)?(?!(?:video|embed|swf|search|crawler|playlist|player(?:\.html)?|user|rss)(?:\/|$))([\w.-]+))/i;

const videoSchema = z.object({
  "id": z.string().regex(/^\w+$/),
  "title": optionalText,
  "description": optionalText,
  "thumbnail_url": optionalText,
  /** Unix seconds. */
  "created_time": z.number().nullable().catch(null),
  "owner.screenname": optionalText,
});
const pageSchema = z.object({
  list: createListSchema(videoSchema),
  has_more: z.boolean().catch(false),
});

function findVideo(url: URL): VideoBlock | null {
  const isShortLink = url.hostname === "dai.ly";
  if (!isShortLink && !HOST_PATTERN.test(url.hostname)) return null;
  const pattern = isShortLink
    ? /^\/([a-z\d]+)/i
    : /(?:^(?:\/embed)?\/video\/|[?&]video=)([a-z\d]+)/i;
  const videoId = pattern.exec(url.pathname + url.search)?.[1];
  return videoId ? createDailymotionVideo(videoId) : null;
}

function getSourceUrl(url: URL): string | null {
  if (!HOST_PATTERN.test(url.hostname)) return null;
  const [, playlistPath, userName] = OWNER_PATH_PATTERN.exec(url.pathname) ?? [];
  const path = playlistPath ?? userName?.toLowerCase();
  return path ? `${ORIGIN}/${path}` : null;
}

function createEntry(video: z.infer<typeof videoSchema>, sourceUrl: string): SourceEntry {
  const details = {
    title: video.title,
    author: video["owner.screenname"] || null,
    publishedAt: video.created_time === null ? null : video.created_time * 1000,
    language: null,
    imageUrl: resolveUrl(video.thumbnail_url),
    summaryHtml: video.description,
    bodyHtml: null,
  };
  return createVideoEntry(createDailymotionVideo(video.id), details, sourceUrl);
}

function fetchUpdate(target: FetchTarget, fetchResource: FetchResource): Promise<SourceUpdate> {
  const path = new URL(target.fetchUrl).pathname.slice(1);
  const objectPath = path.startsWith("playlist/") ? path : `user/${path}`;
  const url = `https://api.dailymotion.com/${objectPath}/videos?fields=${FIELDS}&sort=recent&limit=${PAGE_SIZE}`;
  return fetchIfChanged({ url, validators: target.validators }, fetchResource, async (document) => {
    let page = readJson(document, pageSchema);
    const videos = [...page.list];
    for (let pageNumber = 2; page.has_more && pageNumber <= MAX_PAGE_COUNT; pageNumber++) {
      const nextDocument = await fetchDocument({ url: `${url}&page=${pageNumber}` }, fetchResource);
      page = readJson(nextDocument, pageSchema);
      videos.push(...page.list);
    }
    return {
      status: "changed",
      title: videos[0]?.["owner.screenname"] || path,
      siteUrl: target.fetchUrl,
      entries: videos.map((video) => createEntry(video, target.fetchUrl)),
      validators: document.validators,
      permanentUrl: null,
    };
  });
}

export const dailymotionProvider: SourceProvider = {
  id: "dailymotion",
  kind: "video",
  getSourceUrl,
  findVideo,
  fetchUpdate,
};
