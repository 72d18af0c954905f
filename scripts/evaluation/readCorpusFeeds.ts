import { readFileSync } from "node:fs";
import { join } from "node:path";

import { decodeBody } from "../../server/src/fetch-proxy/decode-body";

export interface CorpusFeed {
  file: string;
  feedUrl: string;
  text: string;
}

/** Reads the files that `expected.json` lists, decoded as the server decodes them. */
export function readCorpusFeeds(corpusDirectory: string): CorpusFeed[] {
  const inputs: Record<string, { feedUrl?: string; contentType?: string }> = JSON.parse(
    readFileSync(join(corpusDirectory, "expected.json"), "utf8"),
  );
  return Object.entries(inputs).map(([file, { feedUrl = "", contentType = null }]) => ({
    file,
    feedUrl,
    text: decodeBody(readFileSync(join(corpusDirectory, "files", file)), contentType),
  }));
}
