import { readFileSync } from "node:fs";
import { join } from "node:path";
import { gunzipSync } from "node:zlib";

export interface CorpusPage {
  id: string;
  url: string;
  html: string;
}

/** Reads `pages/<id>.html.gz` for each entry of `expected.json`, of which only `url` is used. */
export function readCorpusPages(corpusDirectory: string): CorpusPage[] {
  const entries = JSON.parse(
    readFileSync(join(corpusDirectory, "expected.json"), "utf8"),
  ) as Record<string, { url: string }>;
  return Object.entries(entries).map(([id, { url }]) => ({
    id,
    url,
    html: gunzipSync(readFileSync(join(corpusDirectory, "pages", `${id}.html.gz`))).toString(),
  }));
}
