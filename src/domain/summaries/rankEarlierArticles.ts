import { createTermExtractor, type ExtractTerms, type Term } from "./terms";

const MAX_RESULT_COUNT = 3;
/** News states its subject early, and the limit keeps long and short reports comparable. */
const MAX_TEXT_LENGTH = 2_500;
const MIN_SIMILARITY = 0.28;
/** Above this similarity two candidates are copies, and only the better one is shown. */
const COPY_SIMILARITY = 0.8;
const MIN_SHARED_TERM_COUNT = 5;
const TITLE_WEIGHT = 2;
const NAME_WEIGHT = 1.5;
const SPECIFIC_WORD_LENGTH = 6;

export interface DatedArticle {
  title: string;
  text: string;
  language: string | null;
  publishedAt: number;
}

/** Term weights with a Euclidean norm of 1. */
type TermVector = Map<string, number>;

/** Short Latin-script words are the frequent ones, also where no list of stop words exists. */
function estimateSpecificity({ kind, text }: Term): number {
  if (kind === "name") return NAME_WEIGHT;
  return /[a-z]/.test(text) ? Math.min(1, text.length / SPECIFIC_WORD_LENGTH) ** 2 : 1;
}

function createVector({ title, text }: DatedArticle, extractTerms: ExtractTerms): TermVector {
  const counts = new Map<string, number>();
  const specificities = new Map<string, number>();
  function addTerm(term: Term, count: number): void {
    counts.set(term.key, (counts.get(term.key) ?? 0) + count);
    specificities.set(
      term.key,
      Math.max(specificities.get(term.key) ?? 0, estimateSpecificity(term)),
    );
  }
  for (const term of extractTerms(title)) addTerm(term, TITLE_WEIGHT);
  for (const term of extractTerms(text.slice(0, MAX_TEXT_LENGTH))) addTerm(term, 1);
  const weights = [...counts].map(
    ([key, count]) => [key, (1 + Math.log(count)) * (specificities.get(key) ?? 0)] as const,
  );
  const norm = Math.hypot(...weights.map(([, weight]) => weight));
  return new Map(weights.map(([key, weight]) => [key, weight / norm]));
}

/** Returns the cosine, or 0 when too few terms are shared for it to be meaningful. */
function measureSimilarity(first: TermVector, second: TermVector): number {
  const products = [...first].flatMap(([key, weight]) =>
    second.has(key) ? [weight * (second.get(key) ?? 0)] : [],
  );
  if (products.length < MIN_SHARED_TERM_COUNT) return 0;
  return products.reduce((sum, product) => sum + product, 0);
}

/** Returns up to three `candidates` that precede `current` and share its subject, the best first. */
export function rankEarlierArticles<Candidate extends DatedArticle>(
  current: DatedArticle,
  candidates: Candidate[],
): Candidate[] {
  const extractTerms = createTermExtractor(current.language);
  const currentVector = createVector(current, extractTerms);
  const matches = candidates
    .filter((candidate) => candidate.publishedAt < current.publishedAt)
    .map((candidate) => {
      const vector = createVector(candidate, extractTerms);
      return { candidate, vector, similarity: measureSimilarity(currentVector, vector) };
    })
    .filter(({ similarity }) => similarity >= MIN_SIMILARITY && similarity < COPY_SIMILARITY)
    .sort((first, second) => second.similarity - first.similarity);

  const chosen: typeof matches = [];
  for (const match of matches) {
    if (chosen.length === MAX_RESULT_COUNT) break;
    const isCopy = chosen.some(
      ({ vector }) => measureSimilarity(vector, match.vector) >= COPY_SIMILARITY,
    );
    if (!isCopy) chosen.push(match);
  }
  return chosen.map((match) => match.candidate);
}
