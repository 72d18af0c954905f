import RefreshCwOff from "lucide-react-native/icons/refresh-cw-off";
import Unlink from "lucide-react-native/icons/unlink";
import { useTranslation } from "react-i18next";

import { Button, EmptyState, ListSkeleton, Screen } from "@/components";
import { ConnectionBanner } from "@/features/connection/ConnectionBanner";
import type { ScreenProps } from "@/features/navigation/routes";
import { useAction } from "@/services/query/useAction";

import { JoinView } from "./JoinView";
import { EnterCodeButton } from "./LinkActions";
import { SyncOverview } from "./SyncOverview";
import { useSyncStatus } from "./useSyncStatus";

function SyncStopped({ mode }: { mode: "unlinked" | "off" }) {
  const { t } = useTranslation();
  const enabling = useAction(async ({ sync }) => {
    await sync.enableSync();
    await sync.syncNow();
  });
  return (
    <EmptyState
      icon={mode === "off" ? RefreshCwOff : Unlink}
      title={t(`devices.${mode}.title`)}
      message={t(`devices.${mode}.message`)}
    >
      {mode === "unlinked" && <EnterCodeButton variant="primary" />}
      <Button
        label={t(`devices.${mode}.enable`)}
        variant={mode === "off" ? "primary" : "secondary"}
        isLoading={enabling.isPending}
        onPress={() => enabling.mutate()}
      />
      {mode === "off" && <EnterCodeButton variant="secondary" />}
    </EmptyState>
  );
}

export function DevicesScreen({ route }: ScreenProps<"Devices">) {
  const { t } = useTranslation();
  const status = useSyncStatus();
  if (route.params?.mode === "join") return <JoinView />;
  return (
    <Screen title={t("devices.title")} banner={<ConnectionBanner />} isScrollable>
      {!status && <ListSkeleton rowCount={3} />}
      {status && status.mode !== "on" && <SyncStopped mode={status.mode} />}
      {status?.mode === "on" && (
        <SyncOverview
          statusLabel={status.label}
          isQuotaExceeded={status.problem === "quotaExceeded"}
        />
      )}
    </Screen>
  );
}
