import { extractArticleInSteps } from "@/domain/extraction/extractArticle";
import { createItemContent } from "@/domain/items/itemContent";
import { extractPageContent, type Page } from "@/domain/items/pageContent";
import type { Item } from "@/domain/items/types";
import { detectLanguage } from "@/domain/language/detectLanguage";
import type { SourceEntry } from "@/domain/sources/types";
import { mapInSteps } from "@/domain/steps";
import { findAdditions } from "@/domain/summaries/findAdditions";
import { rankEarlierArticles, type DatedArticle } from "@/domain/summaries/rankEarlierArticles";
import { suggestKeywords } from "@/domain/summaries/suggestKeywords";
import { summarizeText } from "@/domain/summaries/summarizeText";
import { runInSlices } from "@/services/runInSlices";

/**
 * The work that is slow or needs the language tables. Call it through `loadTextTasks`. Arguments
 * and results must be plain data, because a browser copies them between threads.
 */
export const textTasks = {
  createItemContents: (entries: SourceEntry[], sourceName: string, now: number) =>
    runInSlices(mapInSteps(entries, (entry) => createItemContent(entry, sourceName, now))),
  extractArticle: (html: string, url: string) => runInSlices(extractArticleInSteps(html, url)),
  extractPageContent: (item: Item, page: Page) => runInSlices(extractPageContent(item, page)),
  detectLanguage: async (text: string) => detectLanguage(text, null),
  findAdditions: async (...input: Parameters<typeof findAdditions>) => findAdditions(...input),
  rankEarlierArticleIds: async (
    current: DatedArticle,
    candidates: (DatedArticle & Pick<Item, "id">)[],
  ) => rankEarlierArticles(current, candidates).map(({ id }) => id),
  suggestKeywords: async (...input: Parameters<typeof suggestKeywords>) =>
    suggestKeywords(...input),
  summarizeText: async (...input: Parameters<typeof summarizeText>) => summarizeText(...input),
};

export type TextTasks = typeof textTasks;
