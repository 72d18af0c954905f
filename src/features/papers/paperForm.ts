import type { TFunction } from "i18next";
import { z } from "zod";

import { MAX_KEYWORD_COUNT, MAX_NAME_LENGTH } from "@/domain/records/limits";
import { collapseWhitespace } from "@/domain/text/collapseWhitespace";
import { foldText } from "@/domain/text/foldText";

/** Commas and semicolons of the Latin, Arabic and East Asian scripts, and line breaks. */
const KEYWORD_SEPARATOR_PATTERN = /[,;،؛，、；\n]/;

/** Splits typed keywords, and keeps the first of those that differ only in case or accents. */
function parseKeywords(text: string): string[] {
  const keywords = new Map<string, string>();
  for (const part of text.split(KEYWORD_SEPARATOR_PATTERN)) {
    const keyword = collapseWhitespace(part);
    const key = foldText(keyword);
    if (keyword !== "" && !keywords.has(key)) keywords.set(key, keyword);
  }
  return [...keywords.values()];
}

export function createNameSchema(t: TFunction, otherNames: string[]) {
  const takenNames = new Set(otherNames.map((name) => name.toLowerCase()));
  return z
    .string()
    .trim()
    .min(1, t("common.nameRequired"))
    .max(MAX_NAME_LENGTH, t("papers.editor.tooLong", { count: MAX_NAME_LENGTH }))
    .refine((name) => !takenNames.has(name.toLowerCase()), t("papers.duplicateName"));
}

/** Validates a typed list of topic keywords or muted phrases. */
export function createPhrasesSchema(t: TFunction) {
  return z
    .string()
    .transform(parseKeywords)
    .refine(
      (keywords) => keywords.length <= MAX_KEYWORD_COUNT,
      t("papers.editor.tooManyKeywords", { count: MAX_KEYWORD_COUNT }),
    )
    .refine(
      (keywords) => keywords.every((keyword) => keyword.length <= MAX_NAME_LENGTH),
      t("papers.editor.keywordTooLong", { count: MAX_NAME_LENGTH }),
    )
    .refine((keywords) => keywords.every(foldText), t("papers.editor.keywordWithoutLetters"));
}

export function createPaperSchema(t: TFunction, otherNames: string[], minSourceCount: number) {
  return z.object({
    name: createNameSchema(t, otherNames),
    topicKeywords: createPhrasesSchema(t),
    sourceIds: z.array(z.string()).min(minSourceCount, t("papers.editor.sourceRequired")),
  });
}

export type PaperFormValues = z.input<ReturnType<typeof createPaperSchema>>;
export type PaperContent = z.output<ReturnType<typeof createPaperSchema>>;
