import type { SceneName } from "../illustrations/scenes";

export interface Article {
  slug: string;
  title: string;
  summary: string;
  author: string;
  ageMinutes: number;
  /** `variant` selects the palette and the landscape. */
  image?: { scene: SceneName; variant: number; caption: string };
  /** Markdown, which may contain HTML. */
  body: string;
  /** "paywalled" needs the subscriber cookie; "scripted" is a page without text in its markup. */
  access?: "paywalled" | "scripted";
}

export interface Newsroom {
  /** The first label of the newsroom's `<name>.localhost` host. */
  name: string;
  title: string;
  tagline: string;
  language: "en" | "fr" | "ar";
  color: string;
  feedFormat: "rss" | "atom" | "json";
  hasFullTextFeed: boolean;
  isFeedFailing?: true;
  articles: Article[];
}

/** A newsroom as served from `origin`, with article ages counted back from `now`. */
export interface Site {
  newsroom: Newsroom;
  origin: string;
  now: number;
}
