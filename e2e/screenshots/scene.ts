import { expect, test } from "@playwright/test";

import type { Driver } from "./driver";

export interface Scene {
  name: string;
  /** The screen to start from. Without it, the scene continues from the previous one. */
  path?: string;
  open?: (app: Driver) => Promise<unknown>;
  /** Runs after each change of viewport, to restore a scroll position. */
  align?: (app: Driver) => Promise<unknown>;
  /** The scene shows a skeleton or a spinner that never ends. */
  isLoading?: boolean;
}

/** Scenes that share one page load and its data, in order. */
export interface Tour {
  name: string;
  prepare?: (app: Driver) => Promise<unknown>;
  scenes: Scene[];
}

export const VIEWPORTS = {
  small: { width: 320, height: 640 },
  phone: { width: 390, height: 844 },
  tablet: { width: 834, height: 1112 },
  desktop: { width: 1360, height: 860 },
};

export type ViewportName = keyof typeof VIEWPORTS;

export async function loadApp({ page }: Driver): Promise<void> {
  await page.goto("/");
  await expect(page.getByRole("main")).toBeVisible({ timeout: 120_000 });
}

function isCurrentViewport({ page }: Driver, name: ViewportName): boolean {
  return page.viewportSize()?.width === VIEWPORTS[name].width;
}

/** Puts the current viewport first, which saves one layout of the whole app per scene. */
export function sortViewports(app: Driver, names: ViewportName[]): ViewportName[] {
  const getRank = (name: ViewportName) => (isCurrentViewport(app, name) ? 0 : 1);
  return [...names].sort((first, second) => getRank(first) - getRank(second));
}

export async function showViewport(app: Driver, scene: Scene, name: ViewportName): Promise<void> {
  await app.page.setViewportSize(VIEWPORTS[name]);
  await app.waitUntilSettled(scene.isLoading);
  await scene.align?.(app);
}

/** Opens each scene and calls `inspect`. A scene that fails does not stop the later ones. */
export async function runTour(app: Driver, tour: Tour, inspect: (scene: Scene) => Promise<void>) {
  await tour.prepare?.(app);
  for (const scene of tour.scenes) {
    await test
      .step(scene.name, async () => {
        // The smallest viewport folds controls that scenes press.
        if (isCurrentViewport(app, "small")) await app.page.setViewportSize(VIEWPORTS.phone);
        if (scene.path) await app.showPath(scene.path);
        await scene.open?.(app);
        await inspect(scene);
      })
      .catch((error: Error) => expect.soft(error.message, `Scene ${scene.name}`).toBe(""));
  }
}
