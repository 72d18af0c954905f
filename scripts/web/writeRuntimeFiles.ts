import { build } from "esbuild";
import { cp } from "node:fs/promises";
import path from "node:path";

import { REPOSITORY_ROOT } from "./paths";

const ONNX_FILE_NAMES = [
  "ort.wasm.min.js",
  "ort-wasm-simd-threaded.mjs",
  "ort-wasm-simd-threaded.wasm",
];

/**
 * Writes the WebAssembly runtimes that Metro cannot bundle to `outputDirectory`/ort and /sqlite.
 * They stay out of the root public/ directory, which Expo also copies into the phone apps.
 */
export async function writeRuntimeFiles(outputDirectory: string): Promise<void> {
  const onnxDirectory = path.dirname(require.resolve("onnxruntime-web"));
  await Promise.all([
    ...ONNX_FILE_NAMES.map((fileName) =>
      cp(path.join(onnxDirectory, fileName), path.join(outputDirectory, "ort", fileName)),
    ),
    cp(
      require.resolve("@sqlite.org/sqlite-wasm/sqlite3.wasm"),
      path.join(outputDirectory, "sqlite/sqlite3.wasm"),
    ),
    build({
      entryPoints: [path.join(REPOSITORY_ROOT, "src/database/adapter/sqliteWorker.ts")],
      outfile: path.join(outputDirectory, "sqlite/worker.js"),
      bundle: true,
      format: "esm",
      minify: true,
      target: "es2022",
    }),
  ]);
}
