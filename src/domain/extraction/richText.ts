import type { RichText, TextSpan } from "@/domain/content/blocks";

import type { HtmlElement } from "./htmlTree";
import { resolveLink } from "./links";

export type TextFormat = Omit<TextSpan, "text">;

const FORMAT_BY_ELEMENT = new Map<string, TextFormat>([
  ["b", { isBold: true }],
  ["strong", { isBold: true }],
  ["dt", { isBold: true }],
  ["summary", { isBold: true }],
  ["i", { isItalic: true }],
  ["em", { isItalic: true }],
  ["cite", { isItalic: true }],
  ["code", { isCode: true }],
  ["kbd", { isCode: true }],
  ["sup", { isSuperscript: true }],
  ["sub", { isSubscript: true }],
]);
/** Soft hyphens, zero-width spaces and control characters would break search and grouping. */
const INVISIBLE_CHARACTER_PATTERN = /[\u0000-\u0008\u000b\u000e-\u001f\u00ad\u034f\u200b\ufeff]/g;
const VISIBLE_CHARACTER_PATTERN = /[^\s\u200c-\u200f\u2060\u2800]/;

/** Returns the format of the text inside `element`, given the format around it. */
export function applyFormat(format: TextFormat, element: HtmlElement, baseUrl: string): TextFormat {
  if (element.name === "a" && element.textLength > 0 && element.attributes.href) {
    const href = resolveLink(element.attributes.href, baseUrl);
    return href ? { ...format, href } : format;
  }
  const addedFormat = FORMAT_BY_ELEMENT.get(element.name);
  return addedFormat ? { ...format, ...addedFormat } : format;
}

/** Collects the spans of one paragraph and collapses whitespace across them as a browser does. */
export class RichTextBuilder {
  private spans: RichText = [];
  private lastFormat: TextFormat | null = null;
  private separator: "" | " " | "\n" = "";
  private separatorFormat: TextFormat = {};

  get endsWithLineBreak(): boolean {
    return this.separator === "\n";
  }

  appendText(rawText: string, format: TextFormat): void {
    const text = rawText.replace(INVISIBLE_CHARACTER_PATTERN, "");
    const trimmedText = VISIBLE_CHARACTER_PATTERN.test(text) ? text.trim() : "";
    if (trimmedText === "" ? text !== "" : text[0] !== trimmedText[0]) this.appendSpace(format);
    if (trimmedText === "") return;
    if (this.separator !== "" && this.spans.length > 0) {
      this.appendSpan(this.separator, this.separatorFormat);
    }
    this.separator = "";
    this.appendSpan(trimmedText, format);
    if (text[text.length - 1] !== trimmedText[trimmedText.length - 1]) this.appendSpace(format);
  }

  appendLineBreak(format: TextFormat): void {
    this.separator = "\n";
    this.separatorFormat = format;
  }

  /** Returns the collected spans and starts a new paragraph. */
  takeSpans(): RichText {
    const { spans } = this;
    this.spans = [];
    this.lastFormat = null;
    this.separator = "";
    return spans;
  }

  private appendSpace(format: TextFormat): void {
    if (this.separator !== "") return;
    this.separator = " ";
    this.separatorFormat = format;
  }

  private appendSpan(text: string, format: TextFormat): void {
    const lastSpan = this.spans[this.spans.length - 1];
    if (lastSpan && format === this.lastFormat) lastSpan.text += text;
    else this.spans.push({ text, ...format });
    this.lastFormat = format;
  }
}

export function joinRichTexts(parts: RichText[], separator: string): RichText {
  return parts
    .filter((part) => part.length > 0)
    .flatMap((part, index) => (index === 0 ? part : [{ text: separator }, ...part]));
}
