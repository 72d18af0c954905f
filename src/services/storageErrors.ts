/** Recognizes the full-storage errors of SQLite, the phones' file systems and browsers. */
export function isStorageFullError(error: Error | null): boolean {
  return /disk is full|SQLITE_FULL|no space left|QuotaExceeded/i.test(String(error));
}
