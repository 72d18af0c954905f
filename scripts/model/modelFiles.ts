import { resolve } from "node:path";

/** Relative to the repository root, which is the working directory of every npm script. */
export const MODEL_PATH = resolve("assets/model/story-embedding.onnx");
export const KEY_INDEX_PATH = resolve("assets/model/story-embedding-keys.bin");
