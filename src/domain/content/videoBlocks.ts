import type { VideoBlock } from "./blocks";

export const VIMEO_PLAYER_URL = "https://player.vimeo.com/video/";

/** Creates a video with an empty title. */
export function createVideoBlock(
  watchUrl: string,
  embedUrl: string | null,
  thumbnailUrl: string | null = null,
): VideoBlock {
  return { type: "video", title: "", watchUrl, embedUrl, thumbnailUrl };
}

export function createYoutubeVideo(videoId: string): VideoBlock {
  return createVideoBlock(
    `https://www.youtube.com/watch?v=${videoId}`,
    `https://www.youtube-nocookie.com/embed/${videoId}`,
    `https://i.ytimg.com/vi/${videoId}/hqdefault.jpg`,
  );
}

/** An unlisted video plays only with its `privacyHash`. */
export function createVimeoVideo(videoId: string, privacyHash: string | undefined): VideoBlock {
  return createVideoBlock(
    `https://vimeo.com/${videoId}${privacyHash ? `/${privacyHash}` : ""}`,
    `${VIMEO_PLAYER_URL}${videoId}${privacyHash ? `?h=${privacyHash}` : ""}`,
  );
}

export function createDailymotionVideo(videoId: string): VideoBlock {
  return createVideoBlock(
    `https://www.dailymotion.com/video/${videoId}`,
    `https://geo.dailymotion.com/player.html?video=${videoId}`,
    `https://www.dailymotion.com/thumbnail/video/${videoId}`,
  );
}
