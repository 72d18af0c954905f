import type { FetchRequest, FetchResource, FetchResult } from "@/domain/fetching";
import { ApiError } from "./errors";
import { readLines } from "./readLines";
import { assertResponseOk } from "./responses";
import type { components } from "./schema.generated";
import type { SendRequest } from "./transport";

const MAX_BATCH_SIZE = 100;
/** The server's limit. A longer URL could push its whole batch past the request size limit. */
const MAX_URL_LENGTH = 8_192;
/** Platforms open five or six connections per host, which sync and images need too. */
const BUSY_STREAM_COUNT = 3;
const BUSY_BATCH_DELAY_MILLISECONDS = 250;

interface PendingFetch {
  request: FetchRequest;
  resolve: (result: FetchResult) => void;
  reject: (error: unknown) => void;
}

/** Sends the calls of one tick as a batch, and resolves each call when its line arrives. */
export function createFetchResource(sendRequest: SendRequest): FetchResource {
  const queue: PendingFetch[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  let openStreamCount = 0;

  async function streamBatch(batch: PendingFetch[]): Promise<void> {
    const body: components["schemas"]["FetchBatch"] = {
      requests: batch.map(({ request }) => request),
    };
    await sendRequest(
      { method: "POST", path: "/fetch", body: JSON.stringify(body) },
      async (response, restartTimeout) => {
        await assertResponseOk(response);
        let resultCount = 0;
        const resolveLine = (line: string) => {
          const isHeartbeat = line === "";
          if (isHeartbeat) return;
          const { index, result } = JSON.parse(line) as components["schemas"]["FetchLine"];
          batch[index]?.resolve(result);
          resultCount += 1;
        };
        if (response.body) await readLines(response.body, resolveLine, restartTimeout);
        if (resultCount < batch.length) {
          throw new Error(`The stream ended after ${resultCount} of ${batch.length} results.`);
        }
      },
    );
  }

  async function settleBatch(batch: PendingFetch[]): Promise<void> {
    openStreamCount += 1;
    try {
      await streamBatch(batch);
    } catch (error) {
      // Calls whose line arrived are settled already, and ignore this.
      for (const { resolve, reject } of batch) {
        if (error instanceof ApiError && error.code === "rateLimited") {
          resolve(createErrorResult("rateLimited", error.retryAfterSeconds));
        } else {
          reject(error);
        }
      }
    } finally {
      openStreamCount -= 1;
      flushQueue();
    }
  }

  function flushQueue(): void {
    clearTimeout(timer);
    timer = undefined;
    while (queue.length > 0) void settleBatch(queue.splice(0, MAX_BATCH_SIZE));
  }

  return (request) =>
    new Promise((resolve, reject) => {
      if (request.url.length > MAX_URL_LENGTH)
        return resolve(createErrorResult("invalidUrl", null));
      queue.push({ request, resolve, reject });
      const delay = openStreamCount < BUSY_STREAM_COUNT ? 0 : BUSY_BATCH_DELAY_MILLISECONDS;
      timer ??= setTimeout(flushQueue, delay);
    });
}

function createErrorResult(
  code: "invalidUrl" | "rateLimited",
  retryAfterSeconds: number | null,
): FetchResult {
  return { status: "error", code, httpStatus: null, retryAfterSeconds };
}
