import { blueskyProvider } from "./bluesky";
import { dailymotionProvider } from "./dailymotion";
import { mastodonProvider } from "./mastodon";
import { peertubeProvider } from "./peertube";
import type { SourceProvider } from "./types";
import { vimeoProvider } from "./vimeo";
import { youtubeProvider } from "./youtube";

/** Providers with fixed hosts come first, since self-hosted ones match paths on any host. */
export const PLATFORM_PROVIDERS: readonly SourceProvider[] = [
  youtubeProvider,
  dailymotionProvider,
  vimeoProvider,
  blueskyProvider,
  peertubeProvider,
  mastodonProvider,
];
