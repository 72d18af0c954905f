import { parseFeed } from "@/domain/feeds/parseFeed";

import { type CorpusFeed, readCorpusFeeds } from "./readCorpusFeeds";
import { readPathArgument } from "./readPathArgument";

function createPrediction({ file, text, feedUrl }: CorpusFeed) {
  try {
    const feed = parseFeed(text, feedUrl);
    if (feed === null) return { file, error: "The file is not a feed." };
    const items = feed.items.map(({ title, url, publishedAt }) => ({ title, url, publishedAt }));
    return { file, title: feed.title, items };
  } catch (error) {
    return { file, error: String(error) };
  }
}

const corpusDirectory = readPathArgument("npm run -s evaluate:feeds -- <corpus_directory>");
for (const corpusFeed of readCorpusFeeds(corpusDirectory)) {
  console.log(JSON.stringify(createPrediction(corpusFeed)));
}
