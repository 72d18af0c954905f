import { SECOND } from "@/domain/time";
import type { Services } from "@/services/createServices";
import { getConnectionStatus, useConnectionStore } from "@/stores/connectionStore";

const PROBE_INTERVAL = 15 * SECOND;

/** Probes an unreachable server, and resumes the queued fetches once the connection is back. */
export function resumeRefreshOnReconnect({ api, refresher }: Services): () => void {
  // The client reports the result of each request to the connection store.
  const probeServer = () => void api.client.GET("/health").catch(() => undefined);
  const timer = setInterval(() => {
    if (getConnectionStatus() === "serverUnreachable") probeServer();
  }, PROBE_INTERVAL);
  const unsubscribe = useConnectionStore.subscribe((state, previousState) => {
    const status = getConnectionStatus(state);
    if (status === getConnectionStatus(previousState)) return;
    if (status === "connected") void refresher.refreshSources();
    else if (state.isOnline && !previousState.isOnline) probeServer();
  });
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
