import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";

import { Driver } from "./screenshots/driver";
import { loadApp, runTour, showViewport, sortViewports } from "./screenshots/scene";
import { TOURS } from "./screenshots/tours";
import { expect, test } from "./support/fixtures";

test.use({ contextOptions: { reducedMotion: "reduce" } });
test.describe.configure({ timeout: 600_000 });

async function findSevereViolations(page: Page): Promise<string[]> {
  // Legacy mode analyses in the page itself, instead of opening another page for each run.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ["violations"], rules: { "target-size": { enabled: true } } })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id} (${nodes.length}): ${nodes[0]?.html}`);
}

for (const tour of TOURS) {
  test(`axe finds no serious or critical violation in the ${tour.name} scenes`, async ({
    page,
  }) => {
    const app = new Driver(page, "en");
    await loadApp(app);
    await runTour(app, tour, async (scene) => {
      for (const viewport of sortViewports(app, ["phone", "desktop"])) {
        await showViewport(app, scene, viewport);
        expect.soft(await findSevereViolations(page), `${scene.name}, ${viewport}`).toEqual([]);
      }
    });
  });
}
