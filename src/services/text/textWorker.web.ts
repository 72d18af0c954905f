import { expose, proxy } from "comlink";

import { loadWorkerEmbedder } from "@/services/embedding/loadWorkerEmbedder.web";

import { textTasks } from "./textTasks";

const textWorker = {
  ...textTasks,
  /** Its reply shows that the script has loaded. */
  open: async () => undefined,
  loadEmbedder: async (modelUrl: string, keyIndexUrl: string) =>
    proxy(await loadWorkerEmbedder(modelUrl, keyIndexUrl)),
};

export type TextWorker = typeof textWorker;

expose(textWorker);
