export interface TabLock {
  /** "elsewhere" means that another browser tab has the database open. */
  status: "pending" | "held" | "elsewhere";
  takeOver: () => void;
}

/** A phone runs one instance of the app, so the lock is always held. */
export function useTabLock(): TabLock {
  return { status: "held", takeOver: () => undefined };
}
