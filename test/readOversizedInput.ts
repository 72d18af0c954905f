/** Prints how the parser named by the first argument refuses input that is past a limit. */
import { extractArticle } from "@/domain/extraction/extractArticle";
import { parseFeed } from "@/domain/feeds/parseFeed";
import { MAX_OPML_BYTES, parseOpml } from "@/domain/opml/parseOpml";

const MAX_BODY_LENGTH = 15 * 1024 * 1024;
const SITE_URL = "https://news.example.org/";

function fillText(prefix: string, unit: string, length: number): string {
  return prefix + unit.repeat((length - prefix.length) / unit.length);
}

function parseFilledOpml(unit: string, length: number) {
  return parseOpml(Buffer.from(fillText("<opml><body>", unit, length)));
}

const READERS: Record<string, () => unknown> = {
  deepPage: () => extractArticle(fillText("", "<div>", MAX_BODY_LENGTH), SITE_URL).state,
  deepFeed: () => parseFeed(fillText("<rss>", "<item>", MAX_BODY_LENGTH), SITE_URL),
  deepOpml: () => parseFilledOpml("<outline>", MAX_OPML_BYTES),
  longOpml: () => parseFilledOpml('<outline xmlUrl="https://a.example/feed"/>', MAX_OPML_BYTES),
  largeOpml: () => parseFilledOpml("<outline/>", 3 * MAX_OPML_BYTES),
};

try {
  console.log(READERS[process.argv[2] ?? ""]?.());
} catch (error) {
  console.log((error as { code?: string }).code);
}
