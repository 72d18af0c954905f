import { addTranslation, type TranslationTable } from "./counts";

export type SentencePair = [foreign: string[], english: string[]];

const ITERATION_COUNT = 6;
const DIAGONAL_TENSION = 2;
const NULL_PROBABILITY = 0.002;
const SEED_INITIAL_WEIGHT = 30;
const SEED_PSEUDOCOUNT = 0.5;

/** Parallel arrays with one cell per possible link between two words of a sentence pair. */
interface Cells {
  pairIndexes: number[];
  priors: number[];
}

/**
 * Trains IBM Model 1 in one direction and returns each cell's posterior. `sourceIds` maps a word
 * pair to its conditioning word, and `targetPositions` maps a cell to its generated token.
 */
function getPosteriors(
  { pairIndexes, priors }: Cells,
  sourceIds: number[],
  targetPositions: number[],
  isSeeded: boolean[],
): Float64Array {
  const posteriors = new Float64Array(priors.length);
  let counts = Float64Array.from(isSeeded, (seeded) => (seeded ? SEED_INITIAL_WEIGHT : 1));
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const sourceTotals = new Float64Array(counts.length * 2);
    counts.forEach((count, pair) => (sourceTotals[sourceIds[pair]!]! += count));
    const targetTotals = new Float64Array(priors.length).fill(NULL_PROBABILITY);
    pairIndexes.forEach((pair, cell) => {
      posteriors[cell] = (priors[cell]! * counts[pair]!) / sourceTotals[sourceIds[pair]!]!;
      targetTotals[targetPositions[cell]!]! += posteriors[cell];
    });
    counts = Float64Array.from(isSeeded, (seeded) => (seeded ? SEED_PSEUDOCOUNT : 1e-9));
    pairIndexes.forEach((pair, cell) => {
      counts[pair]! += posteriors[cell]! /= targetTotals[targetPositions[cell]!]!;
    });
  }
  return posteriors;
}

function getIndex(indexes: Map<string, number>, key: string): number {
  if (!indexes.has(key)) indexes.set(key, indexes.size);
  return indexes.get(key)!;
}

/**
 * Returns the expected number of links between each foreign and English stem: the product of the
 * posteriors of both directions. Pairs for which `isSeed` holds start with a higher probability.
 */
export function countAlignmentLinks(
  sentencePairs: SentencePair[],
  isSeed: (foreign: string, english: string) => boolean,
): TranslationTable {
  const pairIndexes = new Map<string, number>();
  const cells: Cells = { pairIndexes: [], priors: [] };
  const foreignPositions: number[] = [];
  const englishPositions: number[] = [];
  let [foreignOffset, englishOffset] = [0, 0];
  for (const [foreignStems, englishStems] of sentencePairs) {
    if (foreignStems.length === 0 || englishStems.length === 0) continue;
    foreignStems.forEach((foreign, foreignIndex) => {
      englishStems.forEach((english, englishIndex) => {
        const distance =
          (foreignIndex + 0.5) / foreignStems.length - (englishIndex + 0.5) / englishStems.length;
        cells.pairIndexes.push(getIndex(pairIndexes, `${foreign} ${english}`));
        cells.priors.push(Math.exp(-DIAGONAL_TENSION * Math.abs(distance)));
        foreignPositions.push(foreignOffset + foreignIndex);
        englishPositions.push(englishOffset + englishIndex);
      });
    });
    foreignOffset += foreignStems.length;
    englishOffset += englishStems.length;
  }

  const pairs = [...pairIndexes.keys()].map((key) => key.split(" ") as [string, string]);
  const isSeeded = pairs.map(([foreign, english]) => isSeed(foreign, english));
  const wordIds = new Map<string, number>();
  const foreignIds = pairs.map(([foreign]) => getIndex(wordIds, foreign));
  const englishIds = pairs.map(([, english]) => getIndex(wordIds, english));
  const forward = getPosteriors(cells, foreignIds, englishPositions, isSeeded);
  const backward = getPosteriors(cells, englishIds, foreignPositions, isSeeded);

  const linkCounts = new Float64Array(pairs.length);
  cells.pairIndexes.forEach(
    (pair, cell) => (linkCounts[pair]! += forward[cell]! * backward[cell]!),
  );
  const links: TranslationTable = new Map();
  pairs.forEach(([foreign, english], pair) => {
    addTranslation(links, foreign, english, linkCounts[pair]!);
  });
  return links;
}
