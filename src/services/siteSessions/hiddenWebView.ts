import { randomUUID } from "expo-crypto";
import createLimiter from "p-limit";
import { create } from "zustand";

import { SECOND } from "@/domain/time";

import {
  type CaptureResult,
  createCaptureRequest,
  PAGE_TIMEOUT,
  upgradeToHttps,
  type WebViewMessage,
} from "./pageCapture";

/** Time for a page's own scripts to insert the subscriber text after the document has loaded. */
const RENDER_DELAY = 1.5 * SECOND;

const CLEAR_STORAGE_SCRIPT = `
  localStorage.clear();
  indexedDB.databases()
    .then(function (databases) {
      databases.forEach(function (database) { indexedDB.deleteDatabase(database.name); });
    })
    .finally(function () { window.ReactNativeWebView.postMessage("cleared"); });
  true;`;

interface HiddenWebViewJob {
  id: string;
  source: { uri: string } | { html: string; baseUrl: string };
  /** Runs each time a top-level document has loaded. */
  script: string;
  onMessage(message: WebViewMessage): void;
  onError(): void;
}

/** The job that the mounted HiddenWebViewHost must run, or null while it is idle. */
export const useHiddenWebViewJob = create<{ job: HiddenWebViewJob | null }>(() => ({ job: null }));

const runExclusively = createLimiter(1);

/** Resolves to the first non-null result of `parseMessage`, or null on an error or a timeout. */
function runJob<Result>(
  job: Pick<HiddenWebViewJob, "id" | "source" | "script">,
  parseMessage: (message: WebViewMessage) => Result | null,
): Promise<Result | null> {
  return runExclusively(async () => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const result = await new Promise<Result | null>((resolve) => {
      const onError = () => resolve(null);
      const onMessage = (message: WebViewMessage) => {
        const parsed = parseMessage(message);
        if (parsed !== null) resolve(parsed);
      };
      timer = setTimeout(onError, PAGE_TIMEOUT);
      useHiddenWebViewJob.setState({ job: { ...job, onMessage, onError } });
    });
    clearTimeout(timer);
    useHiddenWebViewJob.setState({ job: null });
    return result;
  });
}

/** Loads `url` on the device, with the cookies of the built-in browser. */
export async function loadPageWithSession(url: string): Promise<CaptureResult> {
  const id = randomUUID();
  const { script, parseMessage } = createCaptureRequest(id, url, RENDER_DELAY);
  const result = await runJob({ id, source: { uri: upgradeToHttps(url) }, script }, parseMessage);
  return result ?? { status: "error", code: "loadFailed" };
}

/** Clears the web storage of `origin` from an empty document, without a network request. */
export async function clearOriginStorage(origin: string): Promise<void> {
  const source = { html: "<!doctype html><title></title>", baseUrl: `${origin}/` };
  const isCleared = await runJob(
    { id: randomUUID(), source, script: CLEAR_STORAGE_SCRIPT },
    ({ data }) => (data === "cleared" ? true : null),
  );
  if (!isCleared) throw new Error(`The web storage of origin ${origin} was not cleared.`);
}
