import { type Block, getRichTextString, getTextRuns } from "@/domain/content/blocks";

/** Far below Android's limit of 4,000, and about half a minute of speech. */
export const MAX_PASSAGE_LENGTH = 500;
/** Where a long paragraph is cut, in order of preference: after a sentence, then after a word. */
const BREAK_PATTERNS = [/[.!?؟።]["'”’»]?\s+|[。！？]/g, /\s+/g];

export interface Passage {
  text: string;
  /** The start in the article's plain text, or null for the title. */
  offset: number | null;
}

function findBreakIndex(text: string): number {
  if (text.length <= MAX_PASSAGE_LENGTH) return text.length;
  const head = text.slice(0, MAX_PASSAGE_LENGTH);
  for (const pattern of BREAK_PATTERNS) {
    const match = [...head.matchAll(pattern)].at(-1);
    if (match) return match.index + match[0].length;
  }
  return MAX_PASSAGE_LENGTH;
}

function splitText(text: string, offset: number | null): Passage[] {
  const passages: Passage[] = [];
  for (let index = 0; index < text.length;) {
    const length = findBreakIndex(text.slice(index, index + MAX_PASSAGE_LENGTH + 1));
    const passageText = text.slice(index, index + length);
    passages.push({ text: passageText, offset: offset === null ? null : offset + index });
    index += length;
  }
  return passages.filter((passage) => passage.text.trim() !== "");
}

/** Returns the title and the prose in reading order. Tables and code are not spoken. */
export function createPassages(title: string, blocks: Block[]): Passage[] {
  const passages = splitText(title, null);
  let offset = 0;
  for (const block of blocks) {
    for (const text of getTextRuns(block).map(getRichTextString)) {
      if (block.type !== "table" && block.type !== "code")
        passages.push(...splitText(text, offset));
      offset += text.length + 1;
    }
  }
  return passages;
}

/** Returns the index of the passage that holds `textOffset`. Offset 0 starts with the title. */
export function findPassageIndex(passages: Passage[], textOffset: number): number {
  if (textOffset === 0) return 0;
  return Math.max(0, passages.filter(({ offset }) => (offset ?? 0) <= textOffset).length - 1);
}
