import { watchReadNewsletters } from "@/features/mail/watchReadNewsletters";
import type { Services } from "@/services/createServices";
import { watchOfflineContent } from "@/services/offline/watchOfflineContent";
import { resumeRefreshOnReconnect } from "@/services/refresh/resumeRefresh";
import { watchSync } from "@/services/sync/watchSync";
import { watchSettings } from "@/stores/settingsStore";

/** Starts the work that runs while the app is open. Returns the functions that stop it. */
export function startWatchers(services: Services): (() => void)[] {
  return [
    watchSettings(services.database),
    resumeRefreshOnReconnect(services),
    watchOfflineContent(services),
    watchReadNewsletters(services),
    watchSync(services),
  ];
}
