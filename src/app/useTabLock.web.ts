import { useEffect, useState } from "react";

import type { TabLock } from "./useTabLock";

const LOCK_NAME = "database";
/** A reloading page releases its lock within this time. */
const LOCK_WAIT_MILLISECONDS = 700;

/** Holds the lock until the page closes or another tab steals it. */
function requestLock(options: LockOptions, onGranted: () => void): void {
  let isGranted = false;
  navigator.locks
    .request(LOCK_NAME, options, () => {
      isGranted = true;
      onGranted();
      return new Promise(() => undefined);
    })
    .catch(() => {
      // Reloading ends the database worker, which frees the files for the tab that took over.
      if (isGranted) location.reload();
    });
}

/** Only one tab can open the database. A waiting tab takes over when the other one closes. */
export function useTabLock(): TabLock {
  const [status, setStatus] = useState<TabLock["status"]>("pending");
  const [waitController] = useState(() => new AbortController());

  useEffect(() => {
    const timer = setTimeout(() => setStatus("elsewhere"), LOCK_WAIT_MILLISECONDS);
    requestLock({ signal: waitController.signal }, () => {
      clearTimeout(timer);
      setStatus("held");
    });
    return () => clearTimeout(timer);
  }, [waitController]);

  function takeOver(): void {
    waitController.abort();
    requestLock({ steal: true }, () => setStatus("held"));
  }

  return { status, takeOver };
}
