import type { TextEmbedding } from "@/domain/grouping/types";

/** Maps texts in any supported language to vectors in one shared space. */
export interface Embedder {
  /** Embeddings from different model versions are not comparable. */
  modelVersion: string;
  /** `language` is an ISO 639-1 code, or null when unknown. */
  embedText(text: string, language: string | null): Promise<TextEmbedding>;
}

/** The runtime loaded the model but failed to run it. */
export class EmbeddingError extends Error {}
