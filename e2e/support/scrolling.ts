import { expect, type Locator } from "@playwright/test";

/**
 * Scrolls the visible screen down, half a viewport at a time, until its virtualised list has
 * mounted `target`. `onStep` runs at each scroll position.
 */
export async function scrollUntilMounted(target: Locator, onStep?: () => Promise<unknown>) {
  const screen = target.page().getByRole("main");
  await expect(async () => {
    const isMounted = await target.isVisible();
    await onStep?.();
    if (isMounted) return;
    await screen.evaluate((main) => {
      for (const element of Array.from(main.querySelectorAll("div"))) {
        if (getComputedStyle(element).overflowY !== "auto") continue;
        element.scrollBy(0, element.clientHeight / 2);
      }
    });
    throw new Error(`${target} is not mounted.`);
  }).toPass({ intervals: [200], timeout: 60_000 });
}
