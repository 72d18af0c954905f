import { readFileSync } from "node:fs";

import type { Embedder } from "@/services/embedding/embedder";
import {
  createEmbedder,
  openModel,
  type RunModel,
  type Runtime,
} from "@/services/embedding/onnxEmbedder";

import { KEY_INDEX_PATH, MODEL_PATH } from "../scripts/model/modelFiles";

let embedder: Promise<Embedder> | undefined;

/** Opens the shipped model on onnxruntime-web, which Jest provides as the global `ort`. */
export async function openTestModel(): Promise<RunModel> {
  const runtime = (globalThis as { ort?: Runtime }).ort ?? (await import("onnxruntime-web"));
  return openModel(runtime, MODEL_PATH);
}

/** Loads the real model once per process or test file. */
export function loadTestEmbedder(): Promise<Embedder> {
  return (embedder ??= openTestModel().then((runModel) =>
    createEmbedder(runModel, readFileSync(KEY_INDEX_PATH)),
  ));
}
