import { getRichTextString, type Block, type RichText } from "@/domain/content/blocks";

import { isCaptioned } from "./captions";
import { getChildElements, getRawText, isHeading, type HtmlElement } from "./htmlTree";
import { createFigure, readEmoji, type ImageContext } from "./images";
import { applyFormat, joinRichTexts, RichTextBuilder, type TextFormat } from "./richText";
import { readDataTable } from "./tables";
import { createVideo } from "./videos";

const MAX_HEADING_LENGTH = 200;
/** A list whose items average more text than this is a sequence of sections, as in a live blog. */
const MAX_AVERAGE_ITEM_LENGTH = 700;
const NO_FORMAT: TextFormat = {};

function isTextList(element: HtmlElement): boolean {
  if (element.name !== "ul" && element.name !== "ol") return false;
  return element.textLength <= MAX_AVERAGE_ITEM_LENGTH * getChildElements(element).length;
}

class BlockBuilder {
  readonly blocks: Block[] = [];
  private readonly text = new RichTextBuilder();
  private readonly imageUrls = new Set<string>();
  /** The outermost heading, quotation or list around the current text. */
  private container: HtmlElement | null = null;
  /** The container that produced the last block, so that further text extends that block. */
  private lastContainer: HtmlElement | null = null;
  private isNewListItem = false;
  /** While set, text is collected here, for a caption or a table cell, and forms no block. */
  private collectedRuns: RichText[] | null = null;
  private lastImage: HtmlElement | null = null;

  constructor(private readonly context: ImageContext) {}

  visit(element: HtmlElement, format: TextFormat): void {
    if (element.isRemoved) return;
    if (element.name === "br") return this.addLineBreak(format);
    if (element.name === "img") return this.addImage(element, format);
    if (element.name === "iframe") return this.addBlock(createVideo(element, this.context.baseUrl));
    if (this.collectedRuns) return this.visitChildren(element, format);
    if (element.name === "pre") return this.addCode(element);
    if (isCaptioned(element)) return this.addCaptioned(element);
    const rows = element.name === "table" ? readDataTable(element) : null;
    if (rows) return this.addTable(rows);
    const isContainer =
      !this.container &&
      (element.name === "blockquote" || isHeading(element) || isTextList(element));
    if (isContainer || element.name === "li") {
      this.flushText();
      this.isNewListItem = true;
    }
    if (isContainer) this.container = element;
    this.visitChildren(element, format);
    if (isContainer) this.container = null;
  }

  flushText(): void {
    const content = this.text.takeSpans();
    if (content.length === 0) return;
    if (this.collectedRuns) {
      this.collectedRuns.push(content);
      return;
    }
    const { container } = this;
    const lastBlock = container && container === this.lastContainer ? this.blocks.at(-1) : null;
    if (lastBlock?.type === "quote") lastBlock.paragraphs.push(content);
    else if (lastBlock?.type !== "list") this.blocks.push(this.createTextBlock(content));
    else if (this.isNewListItem) lastBlock.items.push(content);
    else for (const span of [{ text: "\n" }, ...content]) lastBlock.items.at(-1)?.push(span);
    this.lastContainer = container;
    this.isNewListItem = false;
  }

  private createTextBlock(content: RichText): Block {
    const name = this.container?.name;
    if (name === "blockquote") return { type: "quote", paragraphs: [content] };
    if (name === "ul" || name === "ol") {
      return { type: "list", isOrdered: name === "ol", items: [content] };
    }
    if (name && getRichTextString(content).length <= MAX_HEADING_LENGTH) {
      return { type: "heading", level: name <= "h2" ? 2 : 3, content };
    }
    return { type: "paragraph", content };
  }

  private visitChildren(element: HtmlElement, outerFormat: TextFormat): void {
    const format = applyFormat(outerFormat, element, this.context.baseUrl);
    if (element.isBlock) this.flushText();
    for (const child of element.children) {
      if (typeof child === "string") this.text.appendText(child, format);
      else this.visit(child, format);
    }
    if (element.isBlock) this.flushText();
  }

  private collectText(element: HtmlElement): RichText {
    this.flushText();
    const runs: RichText[] = [];
    this.collectedRuns = runs;
    this.visitChildren(element, NO_FORMAT);
    this.flushText();
    this.collectedRuns = null;
    return joinRichTexts(runs, " ");
  }

  /** Two consecutive line breaks separate paragraphs. */
  private addLineBreak(format: TextFormat): void {
    if (this.text.endsWithLineBreak) this.flushText();
    else this.text.appendLineBreak(format);
  }

  private addBlock(block: Block | null): void {
    if (!block) return;
    this.flushText();
    this.blocks.push(block);
    this.lastContainer = null;
  }

  private addImage(image: HtmlElement, format: TextFormat): void {
    const emoji = readEmoji(image);
    if (emoji) return this.text.appendText(emoji, format);
    const figure = createFigure(image, this.context);
    if (!figure || this.imageUrls.has(figure.url)) return;
    // A lazy image and its `noscript` copy often differ in size, and so in address.
    const isFallback =
      image.parent?.name === "noscript" || this.lastImage?.parent?.name === "noscript";
    if (isFallback && this.lastImage && image.index - this.lastImage.index <= 2) return;
    this.imageUrls.add(figure.url);
    this.lastImage = image;
    this.addBlock(figure);
  }

  private addCaptioned(element: HtmlElement): void {
    this.flushText();
    const previousBlockCount = this.blocks.length;
    const caption = this.collectText(element);
    // The caption of a `figure` whose content was dropped does not describe the preceding block.
    if (element.name === "figure" && this.blocks.length === previousBlockCount) return;
    const lastBlock = this.blocks.at(-1);
    if (lastBlock?.type === "figure") {
      if (lastBlock.caption.length === 0) lastBlock.caption = caption;
    } else if (lastBlock?.type === "quote" && element.name === "figcaption" && caption.length > 0) {
      lastBlock.paragraphs.push(caption);
    }
  }

  private addCode(element: HtmlElement): void {
    const text = getRawText(element).replace(/^\n+/, "").trimEnd();
    if (text !== "") this.addBlock({ type: "code", text });
  }

  private addTable(rows: HtmlElement[][]): void {
    this.addBlock({
      type: "table",
      hasHeaderRow: rows[0]?.every(({ name }) => name === "th") ?? false,
      rows: rows.map((row) => row.map((cell) => this.collectText(cell))),
    });
  }
}

/** Converts elements to typed blocks in the given order, skipping those marked as removed. */
export function buildBlocks(elements: HtmlElement[], context: ImageContext): Block[] {
  const builder = new BlockBuilder(context);
  for (const element of elements) {
    builder.visit(element, NO_FORMAT);
    builder.flushText();
  }
  return builder.blocks;
}
