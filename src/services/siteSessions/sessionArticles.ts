import { AppState } from "react-native";

import { selectItems } from "@/database/repositories/items";
import { getSiteSession, listSiteSessions } from "@/database/repositories/siteSessions";
import { DAY } from "@/domain/time";
import { getNewsroomKey } from "@/domain/urls";
import type { Services } from "@/services/createServices";

import { loadPageWithSession } from "./hiddenWebView";

const MAX_BLOCKED_ITEM_AGE = 2 * DAY;

/**
 * Makes articles of sites with a login load through the hidden WebView, and returns the function
 * that undoes it. Recent articles that were blocked before the login, or during a background
 * refresh, where no WebView exists, are loaded again.
 */
export function connectSiteSessions({
  database,
  articles,
}: Pick<Services, "database" | "articles">): () => void {
  const attemptKeys = new Set<string>();
  let isConnected = true;

  const isWebViewAvailable = () => isConnected && AppState.currentState !== "background";

  async function retryBlockedItems(): Promise<void> {
    const sessions = await listSiteSessions(database);
    if (sessions.length === 0) return;
    const items = await selectItems(
      database,
      "WHERE extraction_state = 'blocked' AND first_seen_at > ? ORDER BY first_seen_at DESC",
      [Date.now() - MAX_BLOCKED_ITEM_AGE],
    );
    for (const item of items) {
      const domain = getNewsroomKey(item.url ?? "");
      const session = sessions.find((candidate) => candidate.domain === domain);
      // Each login gets one attempt per item, so an expired one does not load pages repeatedly.
      const attemptKey = `${item.id}:${session?.updatedAt}`;
      if (!session || attemptKeys.has(attemptKey) || !isWebViewAvailable()) continue;
      attemptKeys.add(attemptKey);
      await articles.extractItem(item);
    }
  }

  // A failure means that the device is offline. The item stays blocked and is retried when opened.
  const startRetry = () => void retryBlockedItems().catch(() => undefined);

  articles.setSessionLoader(async (url) => {
    if (!isWebViewAvailable() || !(await getSiteSession(database, getNewsroomKey(url))))
      return null;
    const result = await loadPageWithSession(url);
    return result.status === "ok" ? result.page : null;
  });
  const unsubscribe = database.subscribe((topics) => {
    if (topics.includes("siteSessions")) startRetry();
  });
  const appStateSubscription = AppState.addEventListener("change", (state) => {
    if (state === "active") startRetry();
  });
  startRetry();

  return () => {
    isConnected = false;
    articles.setSessionLoader(null);
    unsubscribe();
    appStateSubscription.remove();
  };
}
