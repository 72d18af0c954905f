import type { VideoBlock } from "@/domain/content/blocks";
import { createVideoBlock } from "@/domain/content/videoBlocks";
import { convertHtmlToBlocks } from "@/domain/extraction/convertHtmlToBlocks";
import type { Feed, FeedItem } from "@/domain/feeds/types";
import type { SourceContent, SourceEntry } from "@/domain/sources/types";
import { createItemId, getUrlKey } from "@/domain/urls";

type VideoDetails = Pick<
  FeedItem,
  "title" | "author" | "publishedAt" | "language" | "imageUrl" | "summaryHtml" | "bodyHtml"
>;

/** Creates an entry whose content is the player followed by the description. */
export function createVideoEntry(
  video: VideoBlock,
  details: VideoDetails,
  sourceUrl: string,
): SourceEntry {
  const thumbnailUrl = details.imageUrl ?? video.thumbnailUrl;
  const description = convertHtmlToBlocks(details.bodyHtml ?? details.summaryHtml, video.watchUrl);
  return {
    id: createItemId(video.watchUrl),
    kind: "video",
    url: video.watchUrl,
    title: details.title,
    author: details.author,
    publishedAt: details.publishedAt,
    declaredLanguage: details.language,
    imageUrl: thumbnailUrl,
    newsroomKey: getUrlKey(sourceUrl),
    contentWarning: null,
    content: {
      type: "blocks",
      blocks: [{ ...video, title: details.title, thumbnailUrl }, ...description],
    },
  };
}

/** Converts a platform's feed. An item that `findVideo` does not recognize keeps only its link. */
export function convertVideoFeed(
  feed: Feed,
  sourceUrl: string,
  findVideo: (url: URL, item: FeedItem) => VideoBlock | null,
): SourceContent {
  const entries = feed.items.flatMap((item) => {
    if (item.url === null) return [];
    const video = findVideo(new URL(item.url), item) ?? createVideoBlock(item.url, null);
    return [createVideoEntry(video, item, sourceUrl)];
  });
  return { title: feed.title, siteUrl: feed.siteUrl, entries };
}
