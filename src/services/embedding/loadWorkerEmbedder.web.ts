import type * as OnnxRuntime from "onnxruntime-web";

import type { Embedder } from "./embedder";
import { createEmbedder, openModel } from "./onnxEmbedder";

/** Metro cannot bundle the runtime, so the app's own origin serves it from this directory. */
const RUNTIME_DIRECTORY = "/ort/";

declare function importScripts(url: string): void;
declare const ort: typeof OnnxRuntime;

async function fetchBytes(url: string): Promise<Uint8Array> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

/** Runs in the text worker. */
export async function loadWorkerEmbedder(modelUrl: string, keyIndexUrl: string): Promise<Embedder> {
  importScripts(`${RUNTIME_DIRECTORY}ort.wasm.min.js`);
  ort.env.wasm.wasmPaths = RUNTIME_DIRECTORY;
  ort.env.wasm.numThreads = 1;
  const [runModel, keyIndexBytes] = await Promise.all([
    openModel(ort, modelUrl),
    fetchBytes(keyIndexUrl),
  ]);
  return createEmbedder(runModel, keyIndexBytes);
}
