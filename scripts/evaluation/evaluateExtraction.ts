import { getImageUrls, getPlainText } from "@/domain/content/blocks";
import { extractArticle } from "@/domain/extraction/extractArticle";

import { stripPage } from "../../server/src/fetch-proxy/strip-page";
import { readCorpusPages } from "./readCorpusPages";
import { readPathArgument } from "./readPathArgument";

const corpusDirectory = readPathArgument("npm run -s evaluate:extraction -- <corpus_directory>");

for (const { id, url, html } of readCorpusPages(corpusDirectory)) {
  const { state, blocks } = extractArticle(stripPage(html), url);
  console.log(
    JSON.stringify({ id, text: getPlainText(blocks), state, imageUrls: getImageUrls(blocks) }),
  );
}
