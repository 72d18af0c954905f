import type { ReadyMadePaper } from "@/domain/directory/readyMadePapers";

import { NEWSROOM_CATALOG } from "./newsrooms/catalog";

/** Returns the ready-made paper of the sample server on `port`. */
export function createSamplePaper(port: number): ReadyMadePaper {
  const getUrl = (siteName: string, path: string) => `http://${siteName}.localhost:${port}${path}`;
  return {
    id: "sample",
    name: "Sample paper",
    language: "en",
    region: null,
    sources: [
      ...NEWSROOM_CATALOG.map(({ name, title }) => ({ title, feedUrl: getUrl(name, "/feed") })),
      {
        title: "Slow Workshop",
        feedUrl: getUrl("peertube", "/feeds/videos.xml?videoChannelName=workshop"),
      },
      { title: "Ines Calloway", feedUrl: getUrl("mastodon", "/@ines.rss") },
    ],
  };
}
