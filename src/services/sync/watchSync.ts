import { focusManager } from "@tanstack/react-query";

import { getLastOutboxSequence } from "@/database/repositories/outbox";
import { MINUTE, SECOND } from "@/domain/time";
import { ServerUnreachableError } from "@/services/api/errors";
import type { Services } from "@/services/createServices";
import { getConnectionStatus, useConnectionStore } from "@/stores/connectionStore";

const WRITE_DELAY = SECOND;
const POLL_INTERVAL = MINUTE;
const MIN_RETRY_DELAY = 2 * SECOND;
const MAX_RETRY_DELAY = 5 * MINUTE;

/** Exponential, with jitter so that devices do not all return at once after an outage. */
function getRetryDelay(failureCount: number): number {
  const delay = Math.min(MIN_RETRY_DELAY * 2 ** (failureCount - 1), MAX_RETRY_DELAY);
  return delay * (1 - Math.random() / 2);
}

/**
 * Syncs at start, after writes, on reconnection, when the app enters or leaves the foreground, and
 * at intervals in between. Returns the function that stops it.
 */
export function watchSync({ database, sync }: Pick<Services, "database" | "sync">): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let runningCount = 0;
  let seenSequence = 0;
  let isWritePending = false;
  let isStopped = false;

  function scheduleRun(delay: number): void {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(() => void runSync(), delay);
  }

  async function runSync(): Promise<void> {
    clearTimeout(timer);
    isWritePending = false;
    runningCount += 1;
    try {
      await sync.syncNow();
      failureCount = 0;
      if (!isWritePending && focusManager.isFocused()) scheduleRun(POLL_INTERVAL);
    } catch (error) {
      if (!(error instanceof ServerUnreachableError)) console.warn("The sync failed.", error);
      failureCount += 1;
      scheduleRun(getRetryDelay(failureCount));
    } finally {
      runningCount -= 1;
    }
  }

  /** The outbox also changes when a push empties it, which needs no further run. */
  async function handleOutboxChange(): Promise<void> {
    const sequence = await getLastOutboxSequence(database);
    if (sequence <= seenSequence) return;
    seenSequence = sequence;
    // Further writes neither postpone the run nor shorten a backoff.
    if (isWritePending || failureCount > 0) return;
    isWritePending = true;
    scheduleRun(WRITE_DELAY);
  }

  const stopFunctions = [
    database.subscribe((topics) => {
      if (topics.includes("outbox")) void handleOutboxChange();
    }),
    focusManager.subscribe((isFocused) => {
      if (isFocused || isWritePending) void runSync();
    }),
    useConnectionStore.subscribe((state, previousState) => {
      const isReconnected =
        getConnectionStatus(state) === "connected" &&
        getConnectionStatus(previousState) !== "connected";
      // A run's own requests change the status too, and must not defeat the backoff.
      if (isReconnected && runningCount === 0) void runSync();
    }),
  ];
  void runSync();

  return () => {
    isStopped = true;
    clearTimeout(timer);
    stopFunctions.forEach((stop) => stop());
  };
}
