const WORDS_PER_MINUTE = 230;
const IDEOGRAPHS_PER_WORD = 2;
const IDEOGRAPH_PATTERN = /[\u3040-\u30ff\u3400-\u9fff]/g;

/** Counts words. Chinese and Japanese have no word separators, so their characters are counted. */
export function countWords(text: string): number {
  const ideographCount = text.match(IDEOGRAPH_PATTERN)?.length ?? 0;
  const spacedText = ideographCount > 0 ? text.replace(IDEOGRAPH_PATTERN, " ") : text;
  const spacedWordCount = spacedText.match(/[^\s\u3001\u3002\uff0c]+/g)?.length ?? 0;
  return spacedWordCount + Math.ceil(ideographCount / IDEOGRAPHS_PER_WORD);
}

export function getReadingMinutes(wordCount: number): number {
  return Math.max(1, Math.round(wordCount / WORDS_PER_MINUTE));
}
