import path from "node:path";

import { test } from "../support/fixtures";
import { Driver } from "./driver";
import { loadApp, runTour, showViewport, sortViewports } from "./scene";
import { TOURS } from "./tours";
import { VARIANTS } from "./variants";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../screenshots");
/** Matches `<variant>/<viewport>-<scheme>/<scene>`, the path of an image without its extension. */
const FILE_FILTER = new RegExp(process.env.SCREENSHOT_FILTER ?? "");

for (const [variantName, variant] of Object.entries(VARIANTS)) {
  test.describe(variantName, () => {
    test.use({ locale: variant.locale });

    for (const tour of TOURS) {
      const listShots = (sceneName: string, viewports = variant.viewports) =>
        viewports
          .flatMap((viewport) =>
            variant.colorSchemes.map((colorScheme) => ({
              viewport,
              colorScheme,
              file: `${variantName}/${viewport}-${colorScheme}/${sceneName}`,
            })),
          )
          .filter(({ file }) => FILE_FILTER.test(file));
      // Scenes build on each other, so only those after the last match can be skipped.
      const sceneCount = tour.scenes.findLastIndex(({ name }) => listShots(name).length > 0) + 1;
      if (sceneCount === 0) continue;

      test(tour.name, async ({ page }) => {
        const app = new Driver(page, new Intl.Locale(variant.locale).language);
        await loadApp(app);
        if (variant.configure) {
          await app.showPath("/settings/reading");
          await variant.configure(app);
        }
        await runTour(app, { ...tour, scenes: tour.scenes.slice(0, sceneCount) }, async (scene) => {
          const shots = listShots(scene.name, sortViewports(app, variant.viewports));
          for (const { viewport, colorScheme, file } of shots) {
            await page.emulateMedia({ colorScheme });
            await showViewport(app, scene, viewport);
            await page.mouse.move(0, 0);
            await app.waitForImages();
            await page.screenshot({
              path: path.join(OUTPUT_DIRECTORY, `${file}.png`),
              animations: "disabled",
            });
          }
        });
      });
    }
  });
}
