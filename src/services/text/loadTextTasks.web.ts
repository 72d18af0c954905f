import type { Remote } from "comlink";

import { connectWorker } from "@/database/adapter/connectWorker.web";

import type { TextWorker } from "./textWorker.web";

let workerPromise: Promise<Remote<TextWorker>> | undefined;

/** Starts the worker at the first call, and again at the next one if it failed to load. */
export function loadTextTasks(): Promise<Remote<TextWorker>> {
  return (workerPromise ??= connectWorker<TextWorker>(
    // Expo's bundler turns this expression into a bundle of its own.
    new Worker(new URL("./textWorker.web", window.location.href)),
  ).catch((error: unknown) => {
    workerPromise = undefined;
    throw error;
  }));
}
