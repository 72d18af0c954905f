import { cp, writeFile } from "node:fs/promises";
import path from "node:path";

import { REPOSITORY_ROOT } from "./paths";

const ICON_SIZES = [192, 512];
const THEME_COLOR = "#FAF8F3";

/** The elements that the exported page needs in its head to be installable. */
export const MANIFEST_HEAD_HTML = [
  '<link rel="manifest" href="/manifest.webmanifest">',
  '<link rel="apple-touch-icon" href="/icons/192.png">',
].join("");

/** Writes the web app manifest and its icons to `outputDirectory`. */
export async function writeManifest(outputDirectory: string): Promise<void> {
  const icons = await Promise.all(
    ICON_SIZES.map(async (size) => {
      const src = `/icons/${size}.png`;
      await cp(
        path.join(REPOSITORY_ROOT, `assets/icons/web-${size}.png`),
        path.join(outputDirectory, src),
      );
      return { src, sizes: `${size}x${size}`, type: "image/png", purpose: "any maskable" };
    }),
  );
  const manifest = {
    id: "/",
    name: "Endpaper",
    short_name: "Endpaper",
    description: "A daily news reader that ends.",
    start_url: "/",
    display: "standalone",
    background_color: THEME_COLOR,
    theme_color: THEME_COLOR,
    categories: ["news"],
    icons,
  };
  await writeFile(path.join(outputDirectory, "manifest.webmanifest"), JSON.stringify(manifest));
}
