import type { ChangeTopic } from "@/database/database";
import { SECOND } from "@/domain/time";
import type { Services } from "@/services/createServices";
import { getConnectionStatus, useConnectionStore } from "@/stores/connectionStore";
import { useSettingsStore } from "@/stores/settingsStore";

import { createImagePrefetcher, createMissingItems } from "./prefetch";
import { requestPersistentStorage } from "./requestPersistentStorage";
import { evictExpiredEntries } from "./retention";

/** Lets a burst of changes end, and what is on screen load first. */
const RUN_DELAY = SECOND;
const CONTENT_TOPICS: ChangeTopic[] = ["editions", "items", "libraryEntry", "highlight"];

/** Keeps current and kept items readable offline, and the cache within its budget. */
export function watchOfflineContent(services: Services): () => void {
  const { database, articles } = services;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;
  let isRunning = false;
  let isRunRequested = false;
  let hasRequestedPersistence = false;
  let hasCheckedImageFiles = false;
  const isConnected = () => !isStopped && getConnectionStatus() === "connected";
  const prefetchImages = createImagePrefetcher(services, isConnected);

  async function updateContent(): Promise<void> {
    // Eviction comes first, since it may free the space that the other steps need.
    await evictExpiredEntries(services);
    if (!hasCheckedImageFiles) await services.images.deleteMissingImageRows();
    hasCheckedImageFiles = true;
    const createdCount = await createMissingItems(services);
    // Without a connection the items stay pending until the refresh that follows reconnection.
    if (createdCount > 0 && isConnected()) await articles.extractPendingItems();
    await prefetchImages();
  }

  async function runUpdate(): Promise<void> {
    isRunning = true;
    isRunRequested = false;
    // Connection and storage faults have their own notices, and the next run resumes the work.
    await updateContent().catch(() => undefined);
    isRunning = false;
    if (isRunRequested) startTimer();
  }

  function startTimer(): void {
    if (!isStopped) timer = setTimeout(() => void runUpdate(), RUN_DELAY);
  }

  function requestRun(): void {
    if (!isRunRequested && !isRunning) startTimer();
    isRunRequested = true;
  }

  const unsubscribeFunctions = [
    database.subscribe((topics) => {
      if (!topics.some((topic) => CONTENT_TOPICS.includes(topic))) return;
      requestRun();
      // Some browsers ask the reader, so the request waits until there is something to keep.
      if (!hasRequestedPersistence) requestPersistentStorage();
      hasRequestedPersistence = true;
    }),
    useConnectionStore.subscribe((state, previous) => {
      const hasChanged =
        getConnectionStatus(state) !== getConnectionStatus(previous) ||
        state.isCellular !== previous.isCellular;
      if (hasChanged && isConnected()) requestRun();
    }),
    useSettingsStore.subscribe(({ settings }, previous) => {
      if (settings.imageDownloads !== previous.settings.imageDownloads) requestRun();
    }),
  ];
  requestRun();

  return () => {
    isStopped = true;
    clearTimeout(timer);
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
  };
}
