import { watchReadNewsletters } from "@/features/mail/watchReadNewsletters";
import type { Services } from "@/services/createServices";
import { resumeRefreshOnReconnect } from "@/services/refresh/resumeRefresh";
import { watchSettings } from "@/stores/settingsStore";

/** Starts the work that runs while the app is open. Returns the functions that stop it. */
export function startWatchers(services: Services): (() => void)[] {
  return [
    watchSettings(services.database),
    resumeRefreshOnReconnect(services),
    watchReadNewsletters(services),
  ];
}
