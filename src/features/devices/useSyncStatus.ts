import { useTranslation } from "react-i18next";

import { getSyncState } from "@/database/repositories/syncState";
import { getSyncProblem } from "@/domain/sync/syncState";
import { useFormatters } from "@/i18n/useFormatters";
import { useDatabaseQuery } from "@/services/query/useDatabaseQuery";

/** Returns null while loading. */
export function useSyncStatus() {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const state = useDatabaseQuery({
    queryKey: ["syncState"],
    topics: ["deviceValues"],
    read: getSyncState,
  }).data;
  if (!state) return null;
  const { mode, lastPulledAt } = state;
  const problem = getSyncProblem(state);

  function getLabel(): string {
    if (problem) return t(`devices.status.${problem}`);
    if (mode === "off") return t("devices.status.off");
    if (lastPulledAt === null) return t("devices.status.never");
    return t("devices.status.synced", { time: formatRelativeTime(lastPulledAt) });
  }

  return { mode, problem, label: getLabel() };
}
