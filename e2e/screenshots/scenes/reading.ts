import { getParagraphs, selectText } from "../../support/reader";
import type { Driver } from "../driver";
import type { Scene, Tour } from "../scene";
import { buildSampleEdition, openLeadStory, openSearchResult } from "./sampleData";

function createArticleScene(name: string, query: string): Scene {
  return { name, open: (app) => openSearchResult(app, query) };
}

async function fillLibrary(app: Driver): Promise<void> {
  for (const [index, keys] of ["js", "jsl", "jsl", "js"].entries()) {
    await app.page.getByRole("article").nth(index).waitFor();
    await app.page.keyboard.type(keys, { delay: 100 });
  }
}

export const reading: Tour = {
  name: "reading",
  prepare: buildSampleEdition,
  scenes: [
    { name: "article", open: openLeadStory },
    {
      name: "article-summary",
      open: (app) => app.page.getByText(app.translate("article.document.summaryOrigin")).click(),
    },
    {
      name: "article-selection",
      async open({ page }) {
        const words = (await getParagraphs(page).nth(1).innerText()).split(" ");
        // As with a drag, the focus leaves the summary, where a closing sheet would scroll back to.
        await getParagraphs(page).nth(1).click();
        await selectText(page, words.slice(0, 10).join(" "));
      },
      align: ({ page }) => getParagraphs(page).nth(1).scrollIntoViewIfNeeded(),
    },
    {
      name: "article-note",
      async open(app) {
        await app.waitUntilSettled();
        await app.pressButton("article.document.addNote");
        await app.fillField("article.highlight.note", "Compare with the 2019 plan.");
      },
    },
    {
      name: "article-panel",
      async open(app) {
        await app.pressButton("article.highlight.saveNote");
        await app.pressButton("reading.panelTitle");
      },
    },
    {
      name: "article-end",
      path: "/",
      open: openLeadStory,
      align: (app) => app.scrollToEnd(app.page.locator(".article-page button").last()),
    },
    { name: "article-menu", open: (app) => app.pressButton("common.more") },
    {
      name: "article-shelves",
      open: (app) => app.getControl("menuitem", "article.actions.addToShelf").click(),
    },
    createArticleScene("article-failed", "interactive census"),
    {
      name: "article-image",
      async open(app) {
        await app.page.locator(".article-page .image").click();
        await app.getControl("dialog", "article.viewer.image").locator("img").waitFor();
      },
    },
    createArticleScene("article-blocked", "dictionary sisters"),
    {
      name: "browser",
      open: (app) => app.showPath(new URL(app.page.url()).pathname.replace("article", "browser")),
    },
    createArticleScene("article-video", "wooden dinghy"),
    createArticleScene("article-post", "lighthouses blink"),
    createArticleScene("article-arabic", "السوق القديم"),
    { name: "article-listen", open: (app) => app.pressButton("article.actions.listen") },
    {
      name: "library-saved",
      path: "/",
      async open(app) {
        await fillLibrary(app);
        await app.showPath("/library");
      },
    },
    { name: "library-read-later", path: "/library/readLater" },
    { name: "library-highlights", path: "/library/highlights" },
    { name: "library-new-shelf", open: (app) => app.pressButton("library.shelf.create") },
    { name: "search-results", path: "/search?query=har" },
  ],
};
