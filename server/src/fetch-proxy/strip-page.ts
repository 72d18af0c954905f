import { Parser, type Handler } from "htmlparser2";

import { serializeAttributes } from "./strip-page-attributes.js";
import { stripJsonLd } from "./strip-page-json-ld.js";

const DROPPED_ELEMENTS = new Set(
  `audio canvas datalist input link noembed noframes object script select style svg template textarea
  track`.split(/\s+/),
);
const VOID_ELEMENTS = new Set(
  "area base basefont br col embed frame hr img link meta param source wbr".split(" "),
);
/** The parser passes their content on as one undecoded text, which extraction never reads. */
const RAW_TEXT_ELEMENTS = new Set(["iframe", "xmp", "plaintext"]);
const COLLAPSIBLE_WHITESPACE_PATTERN = /[ \t\n\r\f]{2,}|[\t\n\r\f]/g;

function escapeText(text: string): string {
  return text.replace(/&(?=[#\w]|$)/g, "&amp;").replaceAll("<", "&lt;");
}

class PageStripper implements Partial<Handler> {
  readonly output: string[] = [];
  private readonly openNames: string[] = [];
  private droppedDepth = 0;
  private preformattedDepth = 0;
  private jsonLdText: string | null = null;
  private pendingText = "";

  onopentag(name: string, attributes: Record<string, string>): void {
    if (this.droppedDepth > 0 || DROPPED_ELEMENTS.has(name)) {
      if (this.droppedDepth++ === 0 && attributes.type === "application/ld+json")
        this.jsonLdText = "";
      return;
    }
    const serializedAttributes = serializeAttributes(name, attributes);
    if (serializedAttributes === null) {
      this.droppedDepth++;
      return;
    }
    this.flushText();
    this.output.push(`<${name}${serializedAttributes}>`);
    this.openNames.push(name);
    if (name === "pre") this.preformattedDepth++;
  }

  ontext(text: string): void {
    if (this.jsonLdText !== null) this.jsonLdText += text;
    else if (this.droppedDepth === 0) this.pendingText += text;
  }

  onclosetag(): void {
    if (this.droppedDepth > 0) {
      if (--this.droppedDepth === 0) this.flushJsonLd();
      return;
    }
    const name = this.openNames.pop();
    if (name === undefined) return;
    if (RAW_TEXT_ELEMENTS.has(name)) this.pendingText = "";
    this.flushText();
    if (name === "pre") this.preformattedDepth--;
    if (!VOID_ELEMENTS.has(name)) this.output.push(`</${name}>`);
  }

  onend(): void {
    this.flushText();
  }

  private flushText(): void {
    const text = this.pendingText;
    if (text === "") return;
    this.pendingText = "";
    this.output.push(
      escapeText(
        this.preformattedDepth > 0 ? text : text.replace(COLLAPSIBLE_WHITESPACE_PATTERN, " "),
      ),
    );
  }

  private flushJsonLd(): void {
    const json = this.jsonLdText && stripJsonLd(this.jsonLdText);
    this.jsonLdText = null;
    if (json) this.output.push(`<script type=application/ld+json>${json}</script>`);
  }
}

/** Removes from a page, in one pass, everything that the app does not read. */
export function stripPage(html: string): string {
  const stripper = new PageStripper();
  new Parser(stripper).end(html);
  return stripper.output.join("");
}
