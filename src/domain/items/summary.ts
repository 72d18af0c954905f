import { getRichTextString, getTextRuns, type Block, type RichText } from "@/domain/content/blocks";
import { PHOTO_CREDIT_PATTERN, READ_MORE_PATTERN } from "@/domain/extraction/phrases";
import { convertHtmlToText } from "@/domain/feeds/feedText";
import { collapseWhitespace } from "@/domain/text/collapseWhitespace";
import { truncateText } from "@/domain/text/truncateText";

const MAX_SUMMARY_LENGTH = 400;
const OPENING_BLOCK_COUNT = 8;
/** A shorter description is usually a site's slogan, a section name or a prompt. */
const MIN_DESCRIPTION_LENGTH = 60;
/** Bylines, dates and labels are shorter than this, and do not end as a sentence does. */
const MAX_LABEL_LENGTH = 40;
const SENTENCE_END_PATTERN = /[.!?…:"”»)\]。！？؟।።]$/;
const ELLIPSIS_PATTERN = /(?:[\s.,;:]{0,3}(?:…|\.\.\.)|\s?[[(](?:…|\.\.\.)[\])])$/;
const PERMALINK_PATTERN = /^\W*(?:permalink|comments?|\[link\])?\W*$/i;

/** Returns the text before a "Read more" link. */
function removeContinuationLink(content: RichText): string {
  const linkIndex = content.findIndex(({ href, text }) => href && READ_MORE_PATTERN.test(text));
  const text = getRichTextString(linkIndex < 0 ? content : content.slice(0, linkIndex));
  // Without its link, the phrase is recognized only at the very end.
  const match = READ_MORE_PATTERN.exec(text);
  const isAtEnd = match && /^[\s.…»›→>\])]*$/.test(text.slice(match.index + match[0].length));
  return isAtEnd ? text.slice(0, match.index && match.index + 1).replace(/[[(]$/, "") : text;
}

function isProse(line: string): boolean {
  const isPermalink = /^[\0-\u007f\u2190-\u27ff]*$/.test(line) && PERMALINK_PATTERN.test(line);
  return !isPermalink && !PHOTO_CREDIT_PATTERN.test(line);
}

/** Returns "" when `text` adds nothing to `title`, and otherwise `text` without a repeated title. */
function removeTitle(text: string, title: string): string {
  if (title.includes(text.replace(/…$/, ""))) return "";
  if (title === "" || !text.startsWith(title)) return text;
  const remainder = text.slice(title.length);
  // A title that was derived from the text, or that the first sentence continues, stays.
  return /^ (?:[-–—|] |\p{Lu})/u.test(remainder) || (/[.!?]$/.test(title) && remainder[0] === " ")
    ? remainder.replace(/^ (?:[-–—|] )?/, "")
    : text;
}

function formatSummary(text: string, title: string): string {
  const line = collapseWhitespace(text).replace(ELLIPSIS_PATTERN, "…");
  return truncateText(removeTitle(line, title), MAX_SUMMARY_LENGTH);
}

/** Returns the opening words of `blocks` as a card's standfirst, or "" when there are none. */
export function createSummary(blocks: Block[], title: string): string {
  const lines = blocks
    .slice(0, OPENING_BLOCK_COUNT)
    .filter(({ type }) => type === "paragraph" || type === "quote")
    .flatMap(getTextRuns)
    .map((content) => removeContinuationLink(content).trim())
    .filter((line) => line !== title && isProse(line));
  const firstSentenceIndex = lines.findIndex(
    (line) => line.length > MAX_LABEL_LENGTH || SENTENCE_END_PATTERN.test(line),
  );
  const text = lines.slice(Math.max(firstSentenceIndex, 0)).join(" ");
  return formatSummary(text.slice(0, title.length + 2 * MAX_SUMMARY_LENGTH), title);
}

/** Prefers the page's own description, unless it is short or a cut copy of the opening words. */
export function createPageSummary(
  { description, blocks }: { description: string | null; blocks: Block[] },
  title: string,
): string {
  // Some publishing systems escape the description twice, or leave its markup in.
  const summary = formatSummary(convertHtmlToText(description ?? ""), title);
  const isUsable = summary.length >= MIN_DESCRIPTION_LENGTH && !summary.endsWith("…");
  return isUsable ? summary : createSummary(blocks, title) || summary;
}
