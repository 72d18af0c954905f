import { wrap, type Remote } from "comlink";

/** Resolves once the `open` method that `worker` exposes has run. A failure ends the worker. */
export async function connectWorker<Api extends { open(): Promise<void> }>(
  worker: Worker,
): Promise<Remote<Api>> {
  const remote = wrap<{ open(): Promise<void> }>(worker);
  const loadFailure = new Promise<never>((_resolve, reject) => {
    worker.onerror = (event) => reject(new Error("A worker failed to load", { cause: event }));
  });
  try {
    await Promise.race([remote.open(), loadFailure]);
  } catch (error) {
    worker.terminate();
    throw error;
  }
  return remote as Remote<Api>;
}
