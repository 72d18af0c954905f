import { randomInt } from "node:crypto";

import type { Article } from "../../dev/newsrooms/types";

const SYLLABLES = [..."bdfgklmnprstvz"].flatMap((consonant) =>
  [..."aeiou"].map((vowel) => consonant + vowel),
);

// The templates hold almost only stop words, so generated articles share no subject and never group.
const SENTENCE_TEMPLATES = [
  "The @ of @ was with the @ when they were there, and it has been that way for #.",
  "There would have been # of them in @, but the @ and the @ were not what they should be.",
  "What @ and @ have had from the @ is more than those who were in @ could have.",
  "It was only after the @ that @ had # of these, which is why the @ is still with them.",
  "Although @ would not have the @, there are now # others who will, and @ is among them.",
  "They were both at the @ before @, while everything else was through the @ and into @.",
];

function pickRandom(values: string[]): string {
  return values[randomInt(values.length)]!;
}

function createName(): string {
  const name = Array.from({ length: 4 }, () => pickRandom(SYLLABLES)).join("");
  return name.charAt(0).toUpperCase() + name.slice(1);
}

/** Returns `paragraphCount` paragraphs of about 70 words each, around names unique to this call. */
export function createBody(paragraphCount = 5): string {
  const names = Array.from({ length: 24 }, createName);
  const createSentence = () =>
    pickRandom(SENTENCE_TEMPLATES)
      .replace(/@/g, () => pickRandom(names))
      .replace(/#/g, () => String(randomInt(100, 9999)));
  const createParagraph = () => Array.from({ length: 4 }, createSentence).join(" ");
  return Array.from({ length: paragraphCount }, createParagraph).join("\n\n");
}

/** Returns an article with a unique title and body. Articles that share `body` form one story. */
export function createArticle(overrides: Partial<Article> = {}): Article {
  const subject = createName();
  return {
    slug: subject.toLowerCase(),
    title: `Report from ${subject}`,
    summary: `What happened in ${subject} this week.`,
    author: "News desk",
    ageMinutes: 30,
    body: createBody(),
    ...overrides,
  };
}
