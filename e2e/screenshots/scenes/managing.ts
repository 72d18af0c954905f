import { DAY } from "../../../src/domain/time";
import type { Tour } from "../scene";
import { buildSampleEdition } from "./sampleData";

export const managing: Tour = {
  name: "managing",
  prepare: buildSampleEdition,
  scenes: [
    { name: "sources", path: "/sources" },
    {
      name: "source-detail",
      open: ({ page }) => page.getByRole("button", { name: /^Harbour Times/ }).click(),
    },
    {
      name: "source-failing",
      path: "/sources",
      open: ({ page }) => page.getByRole("button", { name: /^Evening Courier/ }).click(),
    },
    { name: "papers", path: "/papers" },
    { name: "paper-editor", path: "/papers/edit" },
    { name: "paper-editor-errors", open: (app) => app.pressButton("papers.editor.create") },
    {
      name: "mutes",
      path: "/mutes",
      async open(app) {
        await app.fillField("papers.mutes.phrase", "election, royal wedding");
        await app.page.keyboard.press("Enter");
      },
    },
    { name: "mutes-date", open: (app) => app.getControl("radio", "papers.mutes.date").click() },
    { name: "storage", path: "/settings/storage" },
    { name: "storage-confirmation", open: (app) => app.pressButton("storage.cache.clear") },
    {
      name: "archive",
      async open(app) {
        await app.pressButton("common.cancel");
        await app.showPath("/archive");
      },
    },
    { name: "edition", path: "/edition/1" },
    {
      name: "archive-locked",
      async open(app) {
        await app.page.clock.setSystemTime(Date.now() + 9 * DAY);
        await app.showPath("/archive");
      },
    },
    { name: "edition-locked", path: "/edition/1" },
  ],
};
