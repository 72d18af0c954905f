import { getRichTextString, getTextRuns, type Block } from "@/domain/content/blocks";

import { AD_LABEL_PATTERN, CROSS_REFERENCE_PATTERN, PROMPT_PATTERN } from "./phrases";

const MAX_NOTICE_LENGTH = 250;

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

/** Removes cross-references, prompts and link lists from an article's blocks. */
export function filterArticleBlocks(blocks: Block[]): Block[] {
  const keptBlocks = blocks.filter(
    (block) =>
      !matchesNotice(block, AD_LABEL_PATTERN) &&
      !matchesNotice(block, CROSS_REFERENCE_PATTERN) &&
      !matchesNotice(block, PROMPT_PATTERN) &&
      getBlockLinkDensity(block) < 0.8,
  );
  return removeTrailingBlocks(keptBlocks, (block) => block.type === "heading");
}
