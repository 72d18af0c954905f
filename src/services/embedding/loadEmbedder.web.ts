import { loadTextTasks } from "@/services/text/loadTextTasks.web";

import { EmbeddingError, type Embedder } from "./embedder";
import { keyIndexAsset, modelAsset } from "./modelAssets";

/** Loads the runtime and the model into the text worker. */
export async function loadEmbedder(): Promise<Embedder> {
  const worker = await loadTextTasks();
  const embedder = await worker.loadEmbedder(modelAsset.uri, keyIndexAsset.uri);
  return {
    modelVersion: await embedder.modelVersion,
    embedText: (text, language) =>
      // An error loses its class between threads.
      embedder.embedText(text, language).catch((cause: unknown) => {
        throw new EmbeddingError("The worker failed to embed a text", { cause });
      }),
  };
}
