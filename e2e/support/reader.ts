import { expect, type Page } from "@playwright/test";

import type { Article } from "../../dev/newsrooms/types";
import type { ScriptedSite } from "./scriptedSite";
import { followSite } from "./sources";

/** Publishes `articles`, follows their site, and opens the first one from the paper. */
export async function openArticle(page: Page, site: ScriptedSite, ...articles: Article[]) {
  const { title } = articles[0]!;
  await site.publishArticles(articles);
  await followSite(page, site);
  await page.getByText(title, { exact: true }).click();
  await expect(page.getByRole("heading", { level: 1, name: title })).toBeVisible();
  await expect(page.getByRole("progressbar", { name: "Fetching the article" })).toBeHidden();
}

export function getParagraphs(page: Page) {
  return page.getByRole("article").locator("p[data-offset]");
}

export function getScrollTop(page: Page): Promise<number> {
  return page.locator(".article-scroller").evaluate((scroller) => scroller.scrollTop);
}

/** Scrolls a paragraph to the top, and waits until the page has handled the scroll event. */
export async function scrollToParagraph(page: Page, index: number): Promise<void> {
  await page.evaluate(() => document.fonts.ready);
  await getParagraphs(page)
    .nth(index)
    .evaluate(async (paragraph) => {
      paragraph.scrollIntoView();
      await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    });
}

/** Expects the paragraph to start within one line of the top of the page. */
export async function expectParagraphAtTop(page: Page, index: number): Promise<void> {
  const measureDistance = () =>
    getParagraphs(page)
      .nth(index)
      .evaluate((paragraph) => {
        const scrollerTop = paragraph.closest(".article-scroller")!.getBoundingClientRect().top;
        return Math.abs(paragraph.getBoundingClientRect().top - scrollerTop);
      });
  await expect.poll(measureDistance).toBeLessThan(16);
}

/** Selects from the start of `firstWords` to the end of `lastWords`, each within one text node. */
export async function selectText(page: Page, firstWords: string, lastWords = firstWords) {
  const articleBody = page.locator(".article-page .body");
  await expect(articleBody).toContainText(lastWords);
  await articleBody.evaluate(
    (body, [first, last]) => {
      function findWords(words: string): [Node, number] {
        const walker = document.createTreeWalker(body, NodeFilter.SHOW_TEXT);
        while (walker.nextNode()) {
          const index = walker.currentNode.textContent!.indexOf(words);
          if (index >= 0) return [walker.currentNode, index];
        }
        throw new Error(`No text node contains "${words}".`);
      }
      const [endNode, endIndex] = findWords(last!);
      getSelection()!.setBaseAndExtent(...findWords(first!), endNode, endIndex + last!.length);
    },
    [firstWords, lastWords],
  );
}
