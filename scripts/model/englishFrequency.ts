import { join } from "node:path";

import { stemWord } from "@/domain/language/stemming";
import { tokenize } from "@/domain/language/tokenize";

import { addCount, type Counts } from "./counts";
import { readColumns } from "./translationPairs";

const stemCache = new Map<string, string>();

export function getEnglishStems(text: string): string[] {
  return tokenize(text.toLowerCase())
    .filter((token) => token.text.length > 1 && !/^\d/.test(token.text))
    .map(({ text: word }) => {
      const stem = stemCache.get(word) ?? stemWord(word, "en");
      stemCache.set(word, stem);
      return stem;
    });
}

/** Returns the probability of each English stem in a mixture of news, reports and subtitles. */
export function getEnglishProbabilities(lexiconDirectory: string): Counts {
  const readSentences = (file: string) =>
    readColumns(join(lexiconDirectory, file)).map(([, english]) => ({ text: english, count: 1 }));
  const subtitleWords = readColumns(join(lexiconDirectory, "frequency/en.tsv")).map(
    ([text, count]) => ({ text, count: Number(count) }),
  );
  const corpora = [
    { weight: 0.45, texts: readSentences("hornmt/am.tsv") },
    { weight: 0.15, texts: readSentences("tico19/fr.tsv") },
    { weight: 0.4, texts: subtitleWords },
  ];

  const probabilities: Counts = new Map();
  for (const { weight, texts } of corpora) {
    const counts: Counts = new Map();
    let totalCount = 0;
    for (const { text, count } of texts) {
      for (const stem of getEnglishStems(text)) {
        addCount(counts, stem, count);
        totalCount += count;
      }
    }
    for (const [stem, count] of counts) {
      addCount(probabilities, stem, (weight * count) / totalCount);
    }
  }
  return probabilities;
}
