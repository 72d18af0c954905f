import { Parser, type Handler } from "htmlparser2";

import { runSteps, writeInSteps, type Steps } from "@/domain/steps";

import type { HtmlDocument, HtmlElement } from "./htmlTree";

export const MAX_MARKUP_DEPTH = 1000;

const BLOCK_ELEMENTS = new Set(
  `address article aside blockquote body caption center dd details dialog div dl dt fieldset
  figcaption figure footer form h1 h2 h3 h4 h5 h6 header hgroup hr html legend li main menu nav ol p
  pre section summary table tbody td tfoot th thead tr ul`.split(/\s+/),
);
const SKIPPED_ELEMENTS = new Set(
  `annotation audio canvas datalist noembed noframes object rp rt script select style svg template
  textarea title xml`.split(/\s+/),
);
/** Their content is fallback text for browsers that cannot show the element. */
const TEXTLESS_ELEMENTS = new Set(["iframe", "video"]);

const COLLAPSIBLE_WHITESPACE_PATTERN = /[ \t\n\r\f]{2,}|[\t\n\r\f]/g;
const DENSE_SCRIPT_PATTERN = /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/;
const DENSE_SCRIPT_WEIGHT = 2;

class DepthLimitError extends Error {}

/** Returns a length that is comparable across scripts: CJK text says more per character. */
export function measureText(text: string): number {
  const length = text.trim().length;
  return length > 0 && DENSE_SCRIPT_PATTERN.test(text) ? length * DENSE_SCRIPT_WEIGHT : length;
}

function createElement(
  name: string,
  attributes: HtmlElement["attributes"],
  parent: HtmlElement | null,
  index: number,
  textOffset: number,
): HtmlElement {
  return {
    name,
    attributes,
    parent,
    children: [],
    isBlock: BLOCK_ELEMENTS.has(name),
    index,
    lastIndex: index,
    textOffset,
    textLength: 0,
    linkTextLength: 0,
    ownTextLength: 0,
    ownLinkTextLength: 0,
    imageCount: name === "img" ? 1 : 0,
    isRemoved: false,
  };
}

class TreeBuilder implements Partial<Handler> {
  private current = createElement("body", {}, null, 0, 0);
  private depth = 0;
  private linkDepth = 0;
  private preformattedDepth = 0;
  private skippedDepth = 0;
  private skippedKind: "title" | "jsonLd" | "other" = "other";
  private pendingText = "";
  private textOffset = 0;
  readonly document: HtmlDocument = {
    root: this.current,
    elements: [this.current],
    title: "",
    jsonLdTexts: [],
  };

  onopentag(name: string, attributes: Record<string, string>): void {
    if (++this.depth > MAX_MARKUP_DEPTH) throw new DepthLimitError();
    if (this.skippedDepth > 0) {
      this.skippedDepth++;
    } else if (SKIPPED_ELEMENTS.has(name)) {
      this.flushText();
      this.skippedDepth = 1;
      if (name === "title") this.skippedKind = "title";
      else this.skippedKind = attributes.type === "application/ld+json" ? "jsonLd" : "other";
    } else {
      this.flushText();
      const { elements } = this.document;
      const element = createElement(
        name,
        attributes,
        this.current,
        elements.length,
        this.textOffset,
      );
      elements.push(element);
      this.current.children.push(element);
      this.current = element;
      if (name === "a" && attributes.href !== undefined) this.linkDepth++;
      else if (name === "pre") this.preformattedDepth++;
    }
  }

  ontext(text: string): void {
    if (this.skippedDepth === 0 || this.skippedKind !== "other") this.pendingText += text;
  }

  onclosetag(): void {
    // The parser also closes a tag that the input cut off before it was opened.
    if (this.depth === 0) return;
    this.depth--;
    if (this.skippedDepth === 0) {
      this.closeElement();
    } else if (--this.skippedDepth === 0) {
      if (this.skippedKind === "title") this.document.title ||= this.pendingText;
      else if (this.skippedKind === "jsonLd") this.document.jsonLdTexts.push(this.pendingText);
      this.pendingText = "";
    }
  }

  onend(): void {
    this.closeElement();
  }

  private closeElement(): void {
    this.flushText();
    const element = this.current;
    const { parent } = element;
    element.lastIndex = this.document.elements.length - 1;
    if (!parent) return;
    if (element.name === "a" && element.attributes.href !== undefined) this.linkDepth--;
    else if (element.name === "pre") this.preformattedDepth--;
    parent.textLength += element.textLength;
    parent.linkTextLength += element.linkTextLength;
    parent.imageCount += element.imageCount;
    // An inline element that wraps blocks, such as a custom element, is laid out as a block.
    if (element.isBlock) {
      parent.isBlock = true;
    } else {
      parent.ownTextLength += element.ownTextLength;
      parent.ownLinkTextLength += element.ownLinkTextLength;
    }
    this.current = parent;
  }

  private flushText(): void {
    const text = this.pendingText;
    if (text === "") return;
    this.pendingText = "";
    const element = this.current;
    if (TEXTLESS_ELEMENTS.has(element.name)) return;
    const normalizedText =
      this.preformattedDepth > 0 ? text : text.replace(COLLAPSIBLE_WHITESPACE_PATTERN, " ");
    element.children.push(normalizedText);
    const length = measureText(normalizedText);
    this.textOffset += length;
    element.textLength += length;
    element.ownTextLength += length;
    if (this.linkDepth > 0) {
      element.linkTextLength += length;
      element.ownLinkTextLength += length;
    }
  }
}

/** Returns null, without reading further, when elements nest deeper than `MAX_MARKUP_DEPTH`. */
export function* parseHtmlInSteps(html: string): Steps<HtmlDocument | null> {
  const builder = new TreeBuilder();
  try {
    yield* writeInSteps(new Parser(builder), html);
  } catch (error) {
    if (error instanceof DepthLimitError) return null;
    throw error;
  }
  return builder.document;
}

export function parseHtml(html: string): HtmlDocument | null {
  return runSteps(parseHtmlInSteps(html));
}
