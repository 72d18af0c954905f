/** A run of text with uniform formatting. `href` is always an http, https or mailto URL. */
export interface TextSpan {
  text: string;
  isBold?: true;
  isItalic?: true;
  isCode?: true;
  isSuperscript?: true;
  isSubscript?: true;
  href?: string;
}

/** Inline content. A "\n" inside a span is a line break. */
export type RichText = TextSpan[];

export interface FigureBlock {
  type: "figure";
  /** An http or https URL, or a raster `data:` URL for an inline newsletter image. */
  url: string;
  alt: string;
  caption: RichText;
  width?: number;
  height?: number;
}

export interface VideoBlock {
  type: "video";
  title: string;
  watchUrl: string;
  /** The provider's player URL, or null when the video can only be watched on its site. */
  embedUrl: string | null;
  thumbnailUrl: string | null;
}

/** The only representation of article content: feeds, pages, mail and threads all produce it. */
export type Block =
  | { type: "paragraph"; content: RichText }
  | { type: "heading"; level: 2 | 3; content: RichText }
  | { type: "quote"; paragraphs: RichText[] }
  | { type: "list"; isOrdered: boolean; items: RichText[] }
  | { type: "table"; hasHeaderRow: boolean; rows: RichText[][] }
  | { type: "code"; text: string }
  | FigureBlock
  | VideoBlock;

export function getRichTextString(content: RichText): string {
  return content.map((span) => span.text).join("");
}

/** Returns the block's body text runs in reading order. Captions are not body text. */
export function getTextRuns(block: Block): RichText[] {
  switch (block.type) {
    case "paragraph":
    case "heading":
      return [block.content];
    case "quote":
      return block.paragraphs;
    case "list":
      return block.items;
    case "table":
      return block.rows.flat();
    case "code":
      return [[{ text: block.text }]];
    case "figure":
    case "video":
      return [];
  }
}

/** Joins all body text runs with "\n". Highlight offsets index into this string. */
export function getPlainText(blocks: Block[]): string {
  return blocks.flatMap(getTextRuns).map(getRichTextString).join("\n");
}

export function getImageUrls(blocks: Block[]): string[] {
  return blocks.flatMap((block) => (block.type === "figure" ? [block.url] : []));
}
