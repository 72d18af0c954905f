import { getImageUrls, getPlainText } from "@/domain/content/blocks";
import { extractArticle } from "@/domain/extraction/extractArticle";

import { stripPage } from "../../server/src/fetch-proxy/strip-page";
import { readCorpusPages } from "./readCorpusPages";

const [corpusDirectory] = process.argv.slice(2);
if (!corpusDirectory) {
  console.error("Usage: npm run -s evaluate:extraction -- <corpus_directory>");
  process.exit(2);
}

for (const { id, url, html } of readCorpusPages(corpusDirectory)) {
  const { state, blocks } = extractArticle(stripPage(html), url);
  console.log(
    JSON.stringify({ id, text: getPlainText(blocks), state, imageUrls: getImageUrls(blocks) }),
  );
}
