import { type Block, getPlainText } from "@/domain/content/blocks";
import { countWords } from "@/domain/content/textMetrics";

import { listSentences } from "./sentences";
import { collectKeys, createTermExtractor, measureCoverage } from "./terms";

const MIN_WORD_COUNT = 100;
const MIN_SENTENCE_COUNT = 4;
const THREE_SENTENCE_WORD_COUNT = 300;
/** Bounds the work on a very long text; later sentences would lose on position anyway. */
const MAX_CANDIDATE_COUNT = 150;
/** The score of the first sentence is multiplied by 1 + LEAD_BONUS, and the bonus then decays. */
const LEAD_BONUS = 1.5;
const DEPENDENT_SENTENCE_FACTOR = 0.4;
const MAX_REPEATED_SHARE = 0.6;

/**
 * Returns two or three sentences of the article in their original order, or none for a short text.
 * A sentence scores by how often its terms recur, its position, and what it adds to those chosen.
 */
export function summarizeText(blocks: Block[], language: string | null): string[] {
  const wordCount = countWords(getPlainText(blocks));
  const sentences = listSentences(blocks).slice(0, MAX_CANDIDATE_COUNT);
  if (wordCount < MIN_WORD_COUNT || sentences.length < MIN_SENTENCE_COUNT) return [];

  const extractTerms = createTermExtractor(language);
  const candidates = sentences.map((each) => ({
    ...each,
    keys: collectKeys(extractTerms(each.text)),
  }));
  const sentenceCounts = new Map<string, number>();
  for (const key of candidates.flatMap((candidate) => [...candidate.keys])) {
    sentenceCounts.set(key, (sentenceCounts.get(key) ?? 0) + 1);
  }

  const chosen: typeof candidates = [];
  const coveredKeys = new Set<string>();

  function scoreSentence({ keys, index, isSelfContained }: (typeof candidates)[number]): number {
    const newKeys = [...keys].filter((key) => !coveredKeys.has(key));
    const weight = newKeys.reduce(
      (sum, key) => sum + Math.log(0.5 + (sentenceCounts.get(key) ?? 1)),
      0,
    );
    const positionFactor = 1 + LEAD_BONUS / (1 + index / 2);
    const contextFactor = isSelfContained ? 1 : DEPENDENT_SENTENCE_FACTOR;
    return (weight / Math.sqrt(keys.size)) * positionFactor * contextFactor;
  }

  const targetCount = wordCount >= THREE_SENTENCE_WORD_COUNT ? 3 : 2;
  while (chosen.length < targetCount) {
    const [best] = candidates
      .filter(
        ({ keys }) => keys.size > 0 && measureCoverage(keys, coveredKeys) <= MAX_REPEATED_SHARE,
      )
      .map((candidate) => ({ candidate, score: scoreSentence(candidate) }))
      .sort((first, second) => second.score - first.score);
    if (best === undefined) break;
    chosen.push(best.candidate);
    for (const key of best.candidate.keys) coveredKeys.add(key);
  }
  if (chosen.length < 2) return [];
  return chosen.sort((first, second) => first.index - second.index).map(({ text }) => text);
}
