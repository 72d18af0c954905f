import type * as OnnxRuntime from "onnxruntime-web";

import type { Embedder } from "./embedder";

/** Metro cannot bundle the runtime, so the app's own origin serves it from this directory. */
const RUNTIME_DIRECTORY = "/ort/";

async function loadRuntime(): Promise<typeof OnnxRuntime> {
  const script = document.createElement("script");
  script.src = `${RUNTIME_DIRECTORY}ort.wasm.min.js`;
  await new Promise((resolve, reject) => {
    script.onload = resolve;
    script.onerror = () => reject(new Error(`Failed to load ${script.src}`));
    document.head.append(script);
  }).finally(() => script.remove());
  const { ort } = window as unknown as { ort: typeof OnnxRuntime };
  ort.env.wasm.wasmPaths = RUNTIME_DIRECTORY;
  ort.env.wasm.numThreads = 1;
  return ort;
}

async function fetchBytes(url: string): Promise<Uint8Array> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

/** Loads the runtime, the stemmers and the model on first use, to keep them out of start-up. */
export async function loadEmbedder(): Promise<Embedder> {
  const [runtime, { createEmbedder, openModel }, { modelAsset, keyIndexAsset }] = await Promise.all(
    [loadRuntime(), import("./onnxEmbedder"), import("./modelAssets")],
  );
  const [runModel, keyIndexBytes] = await Promise.all([
    openModel(runtime, modelAsset.uri),
    fetchBytes(keyIndexAsset.uri),
  ]);
  return createEmbedder(runModel, keyIndexBytes);
}
