import { type Block, getPlainText } from "@/domain/content/blocks";
import { countWords } from "@/domain/content/textMetrics";

import { listSentences } from "./sentences";
import { collectKeys, countTerms, createTermExtractor, measureCoverage, type Term } from "./terms";

const MAX_ADDITION_COUNT = 3;
const MAX_ADDITIONS_PER_VERSION = 2;
const MAX_VERSION_COUNT = 8;
const MAX_SENTENCES_PER_VERSION = 40;
/** Below this length the current text is a teaser, and every sentence of the others would be new. */
const MIN_CURRENT_WORD_COUNT = 60;
/** Above this share of known terms, a sentence is a paraphrase. */
const MAX_KNOWN_SHARE = 0.55;
const MIN_NEW_TERM_COUNT = 4;
const MIN_SHARED_TERM_COUNT = 2;
const MAX_COUNTED_FACT_COUNT = 3;

interface ArticleText {
  blocks: Block[];
  language: string | null;
}

interface ArticleVersion extends ArticleText {
  id: string;
  sourceName: string;
}

export interface Addition {
  itemId: string;
  sourceName: string;
  text: string;
}

/**
 * Returns up to three sentences from `others` that concern the story and state a number or a name
 * that `current` lacks. Versions in another language are skipped, since all their words are new.
 */
export function findAdditions(current: ArticleText, others: ArticleVersion[]): Addition[] {
  const currentText = getPlainText(current.blocks);
  if (countWords(currentText) < MIN_CURRENT_WORD_COUNT) return [];
  const extractTerms = createTermExtractor(current.language);
  const knownCounts = countTerms(extractTerms(currentText));

  const candidates = others
    .filter((version) => version.language === current.language)
    .slice(0, MAX_VERSION_COUNT)
    .flatMap(({ id, sourceName, blocks }) =>
      listSentences(blocks)
        .slice(0, MAX_SENTENCES_PER_VERSION)
        .filter((sentence) => sentence.isSelfContained)
        .map(({ text, index }) => {
          const terms = extractTerms(text);
          const score = scoreAddition(terms, knownCounts) / (1 + index / 15);
          return { addition: { itemId: id, sourceName, text }, terms, score };
        }),
    )
    .filter((candidate) => candidate.score > 0)
    .sort((first, second) => second.score - first.score);

  const additions: Addition[] = [];
  for (const { addition, terms } of candidates) {
    const versionCount = additions.filter(({ itemId }) => itemId === addition.itemId).length;
    // A chosen sentence makes its facts known, so each candidate is scored again.
    if (versionCount === MAX_ADDITIONS_PER_VERSION || scoreAddition(terms, knownCounts) === 0)
      continue;
    additions.push(addition);
    if (additions.length === MAX_ADDITION_COUNT) break;
    for (const { key } of terms) knownCounts.set(key, knownCounts.get(key) ?? 1);
  }
  return additions;
}

/** Returns 0 for a sentence that is off the subject, a paraphrase, or without a new fact. */
function scoreAddition(terms: Term[], knownCounts: Map<string, number>): number {
  const keys = collectKeys(terms);
  const newTerms = terms.filter((term) => !knownCounts.has(term.key));
  const sharedCounts = [...keys].flatMap((key) => knownCounts.get(key) ?? []);
  const isOnSubject =
    sharedCounts.length >= MIN_SHARED_TERM_COUNT && sharedCounts.some((count) => count > 1);
  const isNovel =
    collectKeys(newTerms).size >= MIN_NEW_TERM_COUNT &&
    measureCoverage(keys, knownCounts) <= MAX_KNOWN_SHARE;
  if (!isOnSubject || !isNovel) return 0;

  const numberCount = newTerms.filter((term) => term.kind === "number").length;
  const nameCount = newTerms.filter((term) => term.kind === "name").length;
  const factCount = Math.min(numberCount + nameCount / 2, MAX_COUNTED_FACT_COUNT);
  const relevance = sharedCounts.reduce((sum, count) => sum + Math.log(1 + count), 0);
  return (Math.sqrt(factCount) * relevance) / Math.sqrt(keys.size);
}
