import path from "node:path";
import { generateSW } from "workbox-build";

export const SERVICE_WORKER_HEAD_HTML =
  '<script>addEventListener("load",()=>navigator.serviceWorker?.register("/sw.js"))</script>';

/** Generates the service worker that lets the export in `outputDirectory` start offline. */
export async function writeServiceWorker(outputDirectory: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: path.join(outputDirectory, "sw.js"),
    globDirectory: outputDirectory,
    globPatterns: [
      "{index.html,manifest.webmanifest,favicon.ico}",
      "{_expo,icons,sqlite}/**",
      "assets/**/{Literata,Inter}[-_.]*",
    ],
    // Expo writes the assets of packages below assets/node_modules, which Workbox skips by default.
    globIgnores: [],
    // These names hold a content hash. Chromium keeps a script's compiled code only when the script
    // is cached under its own URL, without a revision parameter.
    dontCacheBustURLsMatching: /^(?:_expo|assets)\//,
    maximumFileSizeToCacheInBytes: 30_000_000,
    navigateFallback: "/index.html",
    runtimeCaching: [
      {
        // Asset file names hold a content hash, so a cached copy is never stale.
        urlPattern: ({ url, sameOrigin }) => sameOrigin && url.pathname.startsWith("/assets/"),
        handler: "CacheFirst",
        options: { cacheName: "assets", expiration: { maxEntries: 200 } },
      },
      {
        urlPattern: ({ url, sameOrigin }) => sameOrigin && url.pathname.startsWith("/ort/"),
        handler: "StaleWhileRevalidate",
        options: { cacheName: "onnx-runtime" },
      },
    ],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    mode: "production",
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(`Service worker is incomplete: ${warnings.join(" ")}`);
}
