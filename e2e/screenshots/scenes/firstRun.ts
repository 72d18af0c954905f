import { getSampleUrl } from "../../support/environment";
import type { Driver } from "../driver";
import type { Tour } from "../scene";

const OUTLINES = Array.from(
  { length: 22 },
  (_, index) =>
    `<outline text="Gazette ${index}" xmlUrl="${getSampleUrl(`gazette-${index}`, "/feed")}"/>`,
);

async function chooseFile(app: Driver, text: string): Promise<void> {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent("filechooser"),
    app.pressButton("onboarding.import.choose"),
  ]);
  await fileChooser.setFiles({
    name: "feeds.opml",
    mimeType: "text/xml",
    buffer: Buffer.from(text),
  });
}

export const firstRun: Tour = {
  name: "first-run",
  scenes: [
    { name: "paper-empty", path: "/" },
    { name: "shortcuts", open: ({ page }) => page.keyboard.press("?") },
    {
      name: "add",
      async open(app) {
        await app.pressButton("common.close");
        await app.showPath("/add");
      },
    },
    { name: "add-filter-menu", open: (app) => app.pressButton("onboarding.filters.country.label") },
    { name: "add-ready-made", path: "/add?section=readyMade" },
    {
      name: "add-ready-made-sheet",
      open: ({ page }) => page.getByRole("button", { name: /^Sample paper/ }).click(),
    },
    {
      name: "add-no-match",
      path: "/add",
      open: (app) => app.fillField("onboarding.search", "zzzz"),
    },
    {
      name: "add-preview",
      path: `/add?address=${getSampleUrl("harbour-times")}`,
      open: (app) => app.waitForText("onboarding.preview.latest"),
    },
    {
      name: "add-no-feed",
      path: `/add?address=${getSampleUrl("media", "/nothing")}`,
      open: ({ page }) => page.getByRole("main").getByRole("alert").waitFor(),
    },
    { name: "import", path: "/import" },
    { name: "sources-empty", path: "/sources" },
    { name: "library-empty", path: "/library" },
    { name: "read-later-empty", path: "/library/readLater?kind=webpage" },
    { name: "search-start", path: "/search" },
    { name: "search-empty", path: "/search?query=zzyzx" },
    { name: "archive-empty", path: "/archive" },
    { name: "share", path: `/share?url=${getSampleUrl("field-notes")}` },
    { name: "share-no-address", path: "/share" },
    { name: "article-missing", path: "/article/unknown" },
    { name: "edition-missing", path: "/edition/0" },
    { name: "browser-missing", path: "/browser/unknown" },
    { name: "not-found", path: "/nowhere" },
    { name: "import-failed", path: "/import", open: (app) => chooseFile(app, "<html></html>") },
    {
      name: "import-done",
      path: "/import",
      async open(app) {
        await chooseFile(app, `<opml><body>${OUTLINES.join("")}</body></opml>`);
        await app.waitForText("onboarding.import.review");
      },
    },
    { name: "sources-over-limit", open: (app) => app.pressButton("onboarding.import.review") },
  ],
};
