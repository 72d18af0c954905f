import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { AppState } from "react-native";

import { MINUTE } from "@/domain/time";
import type { Services } from "@/services/createServices";
import { waitAtMost } from "@/services/scheduling";
import { registerWidgetHandler, updateWidget } from "@/services/widgets/homeWidget";
import { loadWidgetSnapshot } from "@/services/widgets/loadWidgetSnapshot";
import { loadSettings } from "@/stores/settingsStore";

const TASK_NAME = "refreshSources";
const MINIMUM_INTERVAL_MINUTES = 30;
/** The system ends a task after a few minutes, and the widget must be updated before that. */
const REFRESH_TIMEOUT = 2 * MINUTE;

async function refreshWidget(services: Services): Promise<void> {
  await updateWidget(await loadWidgetSnapshot(services));
}

/** Stores new items but builds no edition: that happens when the reader opens the paper. */
async function runBackgroundRefresh(services: Services): Promise<BackgroundTaskResult> {
  try {
    await loadSettings(services.database);
    const tasks = [services.sync.syncNow(), services.refresher.refreshSources()];
    await waitAtMost(Promise.allSettled(tasks), REFRESH_TIMEOUT);
    await refreshWidget(services);
    return BackgroundTaskResult.Success;
  } catch (error) {
    console.warn("The background refresh failed.", error);
    return BackgroundTaskResult.Failed;
  }
}

/**
 * Registers the background refresh and the widget. An entry point must call this at module scope,
 * because the system starts both by loading the bundle without rendering the application.
 */
export function registerBackgroundWork(getServices: () => Services): void {
  defineTask(TASK_NAME, () => runBackgroundRefresh(getServices()));
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(
    (error: unknown) => console.warn(`Task ${TASK_NAME} could not be scheduled.`, error),
  );
  registerWidgetHandler(() => loadWidgetSnapshot(getServices()));
  // The widget becomes visible only when the reader leaves the application.
  AppState.addEventListener("change", (state) => {
    if (state === "active") return;
    refreshWidget(getServices()).catch((error: unknown) =>
      console.warn("The widget could not be updated.", error),
    );
  });
}
