import { execFileSync } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const PLATFORMS = ["ios", "android", "web"];
const DEVELOPMENT_SOURCE = /^\/?(dev|test|e2e|server)\//;
const FONT_EXTENSION = /^(ttf|otf|woff2?)$/;
const MAX_FONT_BYTE_COUNT = 20e6;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string; ext: string }[] }>;
}

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, "utf8")) as Value;
}

function sumFileSizes(directory: string, relativePaths: string[]): number {
  return [...new Set(relativePaths)].reduce(
    (sum, relativePath) => sum + statSync(path.join(directory, relativePath)).size,
    0,
  );
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(1)} MB`;
}

/** The source maps list every module of every bundle. */
function checkSources(directory: string, filePaths: string[]): void {
  for (const platform of PLATFORMS) {
    const sources = filePaths
      .filter((filePath) => filePath.includes(`/js/${platform}/`) && filePath.endsWith(".map"))
      .flatMap((mapPath) => readJson<{ sources: string[] }>(path.join(directory, mapPath)).sources);
    if (!sources.some((source) => /^\/?src\/app\/Root\.tsx$/.test(source))) {
      throw new Error(`The ${platform} source maps do not list src/app/Root.tsx`);
    }
    const leakedSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
    if (leakedSources.length > 0) {
      throw new Error(`The ${platform} bundle contains ${leakedSources.join(", ")}`);
    }
  }
}

function checkPhoneSizes(directory: string, platform: string): void {
  const { fileMetadata } = readJson<ExportMetadata>(path.join(directory, "metadata.json"));
  const files = fileMetadata[platform];
  if (!files) throw new Error(`The export has no ${platform} bundle`);
  const getAssetPaths = (extension: RegExp) =>
    files.assets.filter(({ ext }) => extension.test(ext)).map((asset) => asset.path);
  // An export stores a font once, but a build ships a copy for each bundle that names its hash.
  const fontByteCount = [[files.bundle], getAssetPaths(/^js$/)].reduce((sum, bundlePaths) => {
    const code = bundlePaths
      .map((name) => readFileSync(path.join(directory, name), "latin1"))
      .join();
    const fontPaths = getAssetPaths(FONT_EXTENSION).filter((name) =>
      code.includes(path.basename(name)),
    );
    if (fontPaths.length === 0) throw new Error(`No font is named in ${bundlePaths.join(", ")}`);
    return sum + sumFileSizes(directory, fontPaths);
  }, 0);
  const otherAssetPaths = files.assets.flatMap((asset) =>
    FONT_EXTENSION.test(asset.ext) ? [] : [asset.path],
  );
  console.log(
    `${platform}: bytecode ${formatMegabytes(sumFileSizes(directory, [files.bundle]))}, ` +
      `fonts ${formatMegabytes(fontByteCount)}, ` +
      `other assets ${formatMegabytes(sumFileSizes(directory, otherAssetPaths))}`,
  );
  if (fontByteCount > MAX_FONT_BYTE_COUNT) {
    throw new Error(`The ${platform} fonts exceed ${formatMegabytes(MAX_FONT_BYTE_COUNT)}`);
  }
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), "endpaper-export-"));
try {
  execFileSync("npx", ["expo", "export", "--source-maps", "--output-dir", outputDirectory], {
    env: { ...process.env, EXPO_PUBLIC_SERVER_URL: "https://server.example" },
    stdio: ["ignore", "ignore", "inherit"],
  });
  checkSources(outputDirectory, readdirSync(outputDirectory, { recursive: true }) as string[]);
  checkPhoneSizes(outputDirectory, "ios");
  checkPhoneSizes(outputDirectory, "android");
  console.log("No production bundle contains development code.");
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
