import { getRichTextString, getTextRuns, type Block, type RichText } from "@/domain/content/blocks";

const MAX_NOTICE_LENGTH = 250;
const MAX_BOLD_HEADING_LENGTH = 80;

export function getBlockText(block: Block): string {
  return getTextRuns(block).map(getRichTextString).join("\n");
}

export function getBlockLinkDensity(block: Block): number {
  let length = 0;
  let linkLength = 0;
  for (const span of getTextRuns(block).flat()) {
    length += span.text.length;
    if (span.href) linkLength += span.text.length;
  }
  return length === 0 ? 0 : linkLength / length;
}

/** Tests a short paragraph or heading. Longer text that uses the same words is part of the story. */
export function matchesNotice(
  block: Block,
  pattern: RegExp,
  maxLength = MAX_NOTICE_LENGTH,
): boolean {
  if (block.type !== "paragraph" && block.type !== "heading") return false;
  const text = getRichTextString(block.content);
  return text.length <= maxLength && pattern.test(text);
}

export function removeTrailingBlocks(
  blocks: Block[],
  isTrailer: (block: Block) => boolean,
): Block[] {
  let end = blocks.length;
  while (end > 0 && isTrailer(blocks[end - 1] as Block)) end--;
  return blocks.slice(0, end);
}

function isBoldLine(content: RichText): boolean {
  if (!content.every((span) => span.isBold)) return false;
  const text = getRichTextString(content);
  return text.length <= MAX_BOLD_HEADING_LENGTH && !/[.。]$|\n/.test(text);
}

/** Turns a short, wholly bold line above a paragraph into the subheading that it stands for. */
export function promoteBoldHeadings(blocks: Block[]): Block[] {
  return blocks.map((block, index) => {
    if (block.type !== "paragraph" || !isBoldLine(block.content)) return block;
    const next = blocks[index + 1];
    if (!next || next.type === "heading") return block;
    if (next.type === "paragraph" && isBoldLine(next.content)) return block;
    return { type: "heading", level: 3, content: block.content.map(({ isBold, ...span }) => span) };
  });
}
