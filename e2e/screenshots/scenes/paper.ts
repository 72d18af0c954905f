import { PORTS } from "../../support/environment";
import type { Driver } from "../driver";
import type { Scene, Tour } from "../scene";
import { followSamplePaper, waitForEdition } from "./sampleData";

const isServerUrl = (url: URL) => url.port === String(PORTS.server);

function createLayoutScene(layout: string): Scene {
  return {
    name: `paper-layout-${layout}`,
    path: "/",
    open: (app) => app.chooseMenuItem("paper.layouts.label", `paper.layouts.${layout}`),
  };
}

function createEndAligner(titleKey: string) {
  return (app: Driver) => app.scrollToEnd(app.getControl("heading", titleKey));
}

export const paper: Tour = {
  name: "paper",
  scenes: [
    {
      name: "paper-unreachable",
      async open(app) {
        await app.page.route(isServerUrl, (route) => route.abort());
        await followSamplePaper(app);
        await app.waitForText("paper.connection.emptyTitle");
      },
    },
    {
      name: "paper-loading",
      isLoading: true,
      async open(app) {
        await app.page.route(isServerUrl, () => {});
        await app.pressButton("common.tryAgain");
      },
    },
    {
      name: "paper",
      async open(app) {
        await app.page.unrouteAll({ behavior: "ignoreErrors" });
        await app.page.reload();
        await waitForEdition(app);
      },
    },
    {
      name: "paper-focus",
      open: ({ page }) => page.keyboard.type("jjjmk"),
      align: ({ page }) => page.keyboard.type("jk"),
    },
    { name: "paper-final-card", align: createEndAligner("paper.final.title") },
    { name: "paper-menu", path: "/", open: (app) => app.pressButton("common.more") },
    {
      name: "paper-switcher",
      path: "/",
      open: (app) =>
        app.pressButton("paper.switcher.label", { name: app.translate("paper.defaultName") }),
    },
    {
      name: "paper-versions",
      path: "/",
      open: ({ page }) => page.getByRole("main").locator("[aria-haspopup=dialog]").first().click(),
    },
    {
      name: "paper-view-end",
      path: "/",
      open: (app) => app.getControl("tab", "paper.views.coveredEverywhere").click(),
      align: createEndAligner("paper.viewEnd.title"),
    },
    ...["magazine", "grid", "list"].map(createLayoutScene),
    {
      name: "paper-offline",
      async open(app) {
        await app.page.context().setOffline(true);
        await app.waitForText("paper.connection.offline");
      },
    },
  ],
};
