import type { RecordData } from "@/domain/records/schemas";
import { collapseWhitespace } from "@/domain/text/collapseWhitespace";
import { resolveUrl } from "@/domain/urls";

type Highlight = RecordData<"highlight">;

const INLINE_SYNTAX = /[\\`*_[\]<>&|~#$]/g;
/** The marker of a list item, a rule or a heading underline, at the start of a line. */
const BLOCK_MARKER = /^(\d*)([-+=.)])/;

/** Returns `text` as one line that Markdown renders literally. */
function escapeLine(text: string): string {
  return collapseWhitespace(text).replace(INLINE_SYNTAX, "\\$&").replace(BLOCK_MARKER, "$1\\$2");
}

function escapeParagraphs(text: string): string[] {
  return text.split("\n").map(escapeLine).filter(Boolean);
}

function formatSource({ sourceName, url }: Highlight): string {
  const href = url === null ? null : resolveUrl(url);
  if (href === null) return escapeLine(sourceName);
  return `[${escapeLine(sourceName)}](<${href.replace(/[<>\\\s]/g, encodeURIComponent)}>)`;
}

function formatHighlight({ text, note }: Highlight): string[] {
  const quote = escapeParagraphs(text).map((paragraph) => `> ${paragraph}`);
  return [quote.join("\n>\n"), ...escapeParagraphs(note)];
}

/** Lists articles in the order of their first highlight, and each one's passages in text order. */
export function formatHighlightsAsMarkdown(title: string, highlights: Highlight[]): string {
  const articles = new Map<string, { first: Highlight; passages: Highlight[] }>();
  for (const highlight of highlights) {
    const article = articles.get(highlight.itemId) ?? { first: highlight, passages: [] };
    article.passages.push(highlight);
    articles.set(highlight.itemId, article);
  }
  const sections = [...articles.values()].flatMap(({ first, passages }) => [
    `## ${escapeLine(first.title)}`,
    formatSource(first),
    ...passages
      .sort((left, right) => left.startOffset - right.startOffset)
      .flatMap(formatHighlight),
  ]);
  return `${[`# ${escapeLine(title)}`, ...sections].join("\n\n")}\n`;
}
