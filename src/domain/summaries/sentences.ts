import { type Block, getRichTextString } from "@/domain/content/blocks";
import { countWords } from "@/domain/content/textMetrics";

const MIN_WORD_COUNT = 7;
const MAX_WORD_COUNT = 60;
/** Chinese and Amharic terminators need no following space. */
const BOUNDARY_PATTERN = /(?:[。！？።፧]|፡፡)[”’」』）»"]*\s*|[.!?؟।۔]+(?:\s?»|[”’"')\]])*\s+|\n+/g;
const TERMINATOR_PATTERN = /(?:[.!?؟।۔。！？።፧]|፡፡)\s?[”’"'」』）)»]*$/;
const ABBREVIATION_PATTERN =
  /(?:^|[\s(.-])(?:\p{L}|Mrs?|Ms|Mmes?|MM|Dra?|Pr|Prof|Sra?|Jr|Ste?|Mt|Gen|Col|Lt|Sgt|Capt|Sen|Rep|Gov|Rev|Hon|Bw|Bi|Dk|Dkt|No|Nr|vs|ca|bzw|Inc|Corp|Co|Ltd|Jan|Feb|Aug|Sept?|Oct|Nov|Dec|Calif|Fla)\.\s+$/u;
const ABBREVIATION_CONTEXT_LENGTH = 12;
/** Openings that refer to an earlier sentence, in English, French, Portuguese, Spanish and German. */
const DEPENDENT_OPENING_PATTERN =
  /^(?:he|she|it|they|his|her|their|its|this|that|these|those|but|and|so|yet|however|instead|we|i|ils?|elles?|cela|cet?|cette|ces|mais|et|eles?|elas?|isso|mas|ella|ellos|esto|eso|pero|er|sie|dies|aber|doch)[\s,'’]/i;
const QUOTATION_START_PATTERN = /^["“«„‘'「—–-]/;

interface Sentence {
  text: string;
  /** The position among the article's sentences. */
  index: number;
  /** False for a quotation and for a sentence that begins with a pronoun or a conjunction. */
  isSelfContained: boolean;
}

export function splitSentences(text: string): string[] {
  const sentences: string[] = [];
  let start = 0;
  for (const match of text.matchAll(BOUNDARY_PATTERN)) {
    const end = match.index + match[0].length;
    const context = text.slice(Math.max(start, end - ABBREVIATION_CONTEXT_LENGTH), end);
    const continuesSentence =
      /^\p{Ll}/u.test(text.charAt(end)) || ABBREVIATION_PATTERN.test(context);
    if (continuesSentence && !match[0].includes("\n")) continue;
    sentences.push(text.slice(start, end).trim());
    start = end;
  }
  return [...sentences, text.slice(start).trim()].filter(Boolean);
}

function hasBalancedQuotes(text: string): boolean {
  return (text.match(/["“”„«»「」]/g)?.length ?? 0) % 2 === 0;
}

/** Returns the complete statements of the article's paragraphs that can be shown on their own. */
export function listSentences(blocks: Block[]): Sentence[] {
  return blocks
    .flatMap((block) => (block.type === "paragraph" ? getRichTextString(block.content) : []))
    .flatMap(splitSentences)
    .map((text, index) => ({
      text,
      index,
      isSelfContained: !DEPENDENT_OPENING_PATTERN.test(text) && !QUOTATION_START_PATTERN.test(text),
    }))
    .filter(({ text }) => {
      const wordCount = countWords(text);
      const isStatement = TERMINATOR_PATTERN.test(text) && !/[?？؟]$|https?:\/\/|©/.test(text);
      const hasUsualLength = wordCount >= MIN_WORD_COUNT && wordCount <= MAX_WORD_COUNT;
      return isStatement && hasUsualLength && hasBalancedQuotes(text);
    });
}
