import { parseFeed } from "@/domain/feeds/parseFeed";

import { type CorpusFeed, readCorpusFeeds } from "./readCorpusFeeds";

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

const corpusDirectory = process.argv[2];
if (corpusDirectory === undefined) {
  console.error("Usage: npm run -s evaluate:feeds -- <corpus_directory>");
  process.exit(2);
}
for (const corpusFeed of readCorpusFeeds(corpusDirectory)) {
  console.log(JSON.stringify(createPrediction(corpusFeed)));
}
