import MonitorSmartphone from "lucide-react-native/icons/monitor-smartphone";
import { useTranslation } from "react-i18next";

import { Banner, Button, confirmAction, ListRow, ListSkeleton, SectionHeader } from "@/components";
import { SECOND } from "@/domain/time";
import { useFormatters } from "@/i18n/useFormatters";
import { ApiError } from "@/services/api/errors";
import { useAction } from "@/services/query/useAction";
import type { LinkedDevice } from "@/services/sync/syncClient";

import { useLinkedDevices } from "./useLinkedDevices";

const POLL_INTERVAL = 30 * SECOND;

export function DeviceList() {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const { data: devices, isLoadingError, refetch } = useLinkedDevices(POLL_INTERVAL);
  const unlinking = useAction(async ({ sync }, device: LinkedDevice) => {
    await sync.unlinkDevice(device.id).catch((error: unknown) => {
      // Another device has unlinked it already.
      if (!(error instanceof ApiError && error.code === "notFound")) throw error;
    });
    if (device.isCurrent) await sync.enableSync();
    await refetch();
  });

  async function confirmUnlink(device: LinkedDevice) {
    const isConfirmed = await confirmAction({
      title: device.isCurrent
        ? t("devices.unlink.currentTitle")
        : t("devices.unlink.title", { name: device.name }),
      message: t("devices.unlink.message"),
      confirmLabel: t("devices.unlink.action"),
      isDestructive: true,
    });
    if (isConfirmed) unlinking.mutate(device);
  }

  function describeDevice({ isCurrent, lastSyncedAt }: LinkedDevice): string {
    if (isCurrent) return t("devices.thisDevice");
    if (lastSyncedAt === null) return t("devices.status.never");
    return t("devices.status.synced", { time: formatRelativeTime(lastSyncedAt) });
  }

  return (
    <>
      <SectionHeader title={t("devices.listTitle")} />
      {isLoadingError && (
        <Banner
          variant="info"
          message={t("devices.listFailed")}
          actionLabel={t("common.retry")}
          onAction={() => void refetch()}
        />
      )}
      {!devices && !isLoadingError && <ListSkeleton rowCount={1} />}
      {devices?.map((device) => (
        <ListRow
          key={device.id}
          icon={MonitorSmartphone}
          title={device.name}
          subtitle={describeDevice(device)}
          trailing={
            devices.length > 1 && (
              <Button
                label={t("devices.unlink.action")}
                aria-label={
                  device.isCurrent
                    ? t("devices.unlink.currentLabel")
                    : t("devices.unlink.label", { name: device.name })
                }
                variant="secondary"
                size="small"
                isLoading={unlinking.isPending && unlinking.variables.id === device.id}
                onPress={() => void confirmUnlink(device)}
              />
            )
          }
        />
      ))}
    </>
  );
}
