const CONTEXT_LENGTH = 32;
/** A shorter quote can recur by chance, so some of its context must match too. */
const MIN_DISTINCTIVE_LENGTH = 24;
const MIN_CONTEXT_MATCH_LENGTH = 6;
const UNPAIRED_EDGE_SURROGATES = /^[\udc00-\udfff]|[\ud800-\udbff]$/g;

/** A half-open range of UTF-16 offsets into an article's plain text. */
export interface TextRange {
  startOffset: number;
  endOffset: number;
}

interface TextAnchor extends TextRange {
  text: string;
  prefix: string;
  suffix: string;
}

function sliceWholeCharacters(text: string, startOffset: number, endOffset: number): string {
  return text.slice(Math.max(0, startOffset), endOffset).replace(UNPAIRED_EDGE_SURROGATES, "");
}

/** Describes `range` without its outer whitespace. Returns null when nothing else is in it. */
export function createAnchor(plainText: string, range: TextRange): TextAnchor | null {
  const text = sliceWholeCharacters(plainText, range.startOffset, range.endOffset).trim();
  if (text === "") return null;
  const startOffset = plainText.indexOf(text, range.startOffset);
  const endOffset = startOffset + text.length;
  return {
    startOffset,
    endOffset,
    text,
    prefix: sliceWholeCharacters(plainText, startOffset - CONTEXT_LENGTH, startOffset),
    suffix: sliceWholeCharacters(plainText, endOffset, endOffset + CONTEXT_LENGTH),
  };
}

/** Unifies the characters that differ between a feed's text and its page's. Offsets are kept. */
function normalizeCharacters(text: string): string {
  return text.replace(/\s/g, " ").replace(/[‘’]/g, "'").replace(/[“”]/g, '"');
}

function countContextMatches(text: string, range: TextRange, prefix: string, suffix: string) {
  let prefixCount = 0;
  while (
    prefixCount < prefix.length &&
    text[range.startOffset - 1 - prefixCount] === prefix[prefix.length - 1 - prefixCount]
  ) {
    prefixCount++;
  }
  let suffixCount = 0;
  while (
    suffixCount < suffix.length &&
    text[range.endOffset + suffixCount] === suffix[suffixCount]
  ) {
    suffixCount++;
  }
  return prefixCount + suffixCount;
}

function findQuote(text: string, anchor: TextAnchor): TextRange | null {
  const quote = normalizeCharacters(anchor.text);
  const prefix = normalizeCharacters(anchor.prefix);
  const suffix = normalizeCharacters(anchor.suffix);
  if (quote === "") return null;
  const minMatchCount =
    quote.length >= MIN_DISTINCTIVE_LENGTH
      ? 0
      : Math.min(MIN_CONTEXT_MATCH_LENGTH, prefix.length + suffix.length);

  let best = { range: null as TextRange | null, matchCount: minMatchCount, distance: Infinity };
  for (let index = text.indexOf(quote); index >= 0; index = text.indexOf(quote, index + 1)) {
    const range = { startOffset: index, endOffset: index + quote.length };
    const matchCount = countContextMatches(text, range, prefix, suffix);
    const distance = Math.abs(index - anchor.startOffset);
    if ((matchCount - best.matchCount || best.distance - distance) > 0) {
      best = { range, matchCount, distance };
    }
  }
  return best.range;
}

/**
 * Returns the anchors whose passage is in `plainText`, with their current offsets. Among several
 * occurrences, the one with the most matching context wins, and then the nearest.
 */
export function locateAnchors<Anchor extends TextAnchor>(
  plainText: string,
  anchors: Anchor[],
): Anchor[] {
  if (anchors.length === 0) return [];
  const text = normalizeCharacters(plainText);
  return anchors.flatMap((anchor) => {
    const range = findQuote(text, anchor);
    return range ? [{ ...anchor, ...range }] : [];
  });
}
