import type { Router } from "express";

import { blueskyRouter } from "./bluesky";
import { dailymotionRouter } from "./dailymotion";
import { mastodonRouter } from "./mastodon";
import { peertubeRouter } from "./peertube";
import { youtubeRouter } from "./youtube";

/** The provider stand-ins by host name. The server routes the public names here only in tests. */
export const PROVIDER_ROUTERS: Record<string, Router> = {
  "www.youtube.com": youtubeRouter,
  "api.dailymotion.com": dailymotionRouter,
  "public.api.bsky.app": blueskyRouter,
  "peertube.localhost": peertubeRouter,
  "mastodon.localhost": mastodonRouter,
};
