import { getPlainText, type Block } from "@/domain/content/blocks";
import { countWords } from "@/domain/content/textMetrics";

import { PAYWALL_PATTERN, READ_MORE_PATTERN } from "./phrases";

const MIN_WORD_COUNT = 150;
/** Summaries are one paragraph, so a single paragraph must be much longer to count as an article. */
const MIN_SINGLE_PARAGRAPH_WORD_COUNT = 350;
const ENDING_LENGTH = 200;
const ELLIPSIS_PATTERN = /(?:…|\.\.\.)[\s\])»›→>]*$/;

/** Tells a whole article in a feed from a teaser. A wrong "false" only costs one page fetch. */
export function isCompleteText(blocks: Block[]): boolean {
  const text = getPlainText(blocks);
  const lines = text.split("\n");
  const minWordCount = lines.length > 1 ? MIN_WORD_COUNT : MIN_SINGLE_PARAGRAPH_WORD_COUNT;
  if (countWords(text) < minWordCount) return false;
  return !lines
    .slice(-2)
    .map((line) => line.slice(-ENDING_LENGTH))
    .some((ending) =>
      [ELLIPSIS_PATTERN, READ_MORE_PATTERN, PAYWALL_PATTERN].some((pattern) =>
        pattern.test(ending),
      ),
    );
}
