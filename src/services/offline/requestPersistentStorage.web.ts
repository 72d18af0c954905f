/** Asks the browser not to evict this site's storage when the disk runs low. It may decline. */
export function requestPersistentStorage(): void {
  navigator.storage.persist().catch(() => undefined);
}
