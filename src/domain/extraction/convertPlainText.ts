import type { Block, RichText } from "@/domain/content/blocks";
import { splitAtUrls } from "@/domain/text/splitAtUrls";
import { resolveUrl } from "@/domain/urls";

/** Mail clients wrap at 60 to 80 columns; a line in this range continues on the next one. */
const MIN_WRAPPED_LENGTH = 50;
const MAX_WRAPPED_LENGTH = 80;
const LIST_MARKER_PATTERN = /^(?:[-*•]|\d{1,3}[.)])\s+/;
const RULE_PATTERN = /^[-=_*~]{3,}$/;

function linkUrls(text: string): RichText {
  return splitAtUrls(text).map((part) => {
    const href = part.isUrl ? resolveUrl(part.text) : null;
    return href ? { text: part.text, href } : { text: part.text };
  });
}

function unwrapLines(lines: string[]): RichText {
  const parts = lines.map((line, index) => {
    if (index === lines.length - 1) return line;
    const isWrapped = line.length >= MIN_WRAPPED_LENGTH && line.length <= MAX_WRAPPED_LENGTH;
    return line + (isWrapped || /^\p{Ll}/u.test(lines[index + 1] ?? "") ? " " : "\n");
  });
  return linkUrls(parts.join(""));
}

function createList(lines: string[]): Block {
  const items: string[][] = [];
  for (const line of lines) {
    if (LIST_MARKER_PATTERN.test(line)) items.push([line.replace(LIST_MARKER_PATTERN, "")]);
    else items.at(-1)?.push(line);
  }
  return { type: "list", isOrdered: /^\d/.test(lines[0] ?? ""), items: items.map(unwrapLines) };
}

function convertLines(allLines: string[]): Block[] {
  const lines = allLines.filter((line) => !RULE_PATTERN.test(line));
  if (lines.length === 0) return [];
  if (allLines.length === 2 && RULE_PATTERN.test(allLines[1] ?? "")) {
    return [{ type: "heading", level: 2, content: unwrapLines(lines) }];
  }
  if (lines.every((line) => line.startsWith(">"))) {
    const quotedLines = lines.map((line) => line.replace(/^[> ]+/, ""));
    const paragraphs = groupLines(quotedLines).map(unwrapLines);
    return paragraphs.length > 0 ? [{ type: "quote", paragraphs }] : [];
  }
  const itemLines = lines.filter((line) => LIST_MARKER_PATTERN.test(line));
  if (itemLines.length < 2) return [{ type: "paragraph", content: unwrapLines(lines) }];
  const listStart = lines.indexOf(itemLines[0] ?? "");
  return [...convertLines(lines.slice(0, listStart)), createList(lines.slice(listStart))];
}

function groupLines(lines: string[]): string[][] {
  const groups: string[][] = [[]];
  for (const line of lines) {
    if (line === "") groups.push([]);
    else groups.at(-1)?.push(line);
  }
  return groups.filter((group) => group.length > 0);
}

/** Converts plain text: blank lines separate blocks, wrapped lines are joined, URLs become links. */
export function convertPlainText(text: string): Block[] {
  return groupLines(text.split(/\r\n?|\n/).map((line) => line.trim())).flatMap(convertLines);
}
