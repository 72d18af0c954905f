import type { Embedder } from "./embedder";

export function loadEmbedder(): Promise<Embedder> {
  return Promise.reject(new Error("No embedding model is bundled"));
}
