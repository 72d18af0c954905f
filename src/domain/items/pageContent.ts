import { extractArticleInSteps } from "@/domain/extraction/extractArticle";
import type { Steps } from "@/domain/steps";

import { applyExtraction, type ItemContent } from "./itemContent";
import { isLossOfText } from "./pageFailures";
import type { Item } from "./types";

export interface Page {
  html: string;
  url: string;
  /** True when the server fetched the page, and absent when the reader's browser loaded it. */
  isProxied?: true;
}

export type FailureState = "failed" | "blocked";

/** Returns `item` with the article of its page, or why its stored text stays. Never throws. */
export function* extractPageContent(
  item: Item,
  { html, url, isProxied }: Page,
): Steps<ItemContent | FailureState> {
  try {
    const page = yield* extractArticleInSteps(html, url);
    if (page.state !== "ok") return page.state;
    yield;
    const content = applyExtraction(item, page);
    // The page that the reader's browser shows replaces a feed's excerpt of any length.
    const isStoredTextProtected = isProxied || item.extractionState === "ok";
    return isStoredTextProtected && isLossOfText(item, content) ? "failed" : content;
  } catch {
    // An item that stayed pending would stop every later run at the same page.
    return "failed";
  }
}
