import { useQueryClient } from "@tanstack/react-query";
import Check from "lucide-react-native/icons/check";
import ImageIcon from "lucide-react-native/icons/image";
import ImageOff from "lucide-react-native/icons/image-off";
import Wifi from "lucide-react-native/icons/wifi";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  Button,
  ButtonRow,
  confirmAction,
  ErrorState,
  Icon,
  ListRow,
  Screen,
  SectionHeader,
  showToast,
  Skeleton,
  SkeletonGroup,
  Text,
} from "@/components";
import { getStorageUse } from "@/database/repositories/storage";
import type { Settings } from "@/domain/settings";
import { useFormatters } from "@/i18n/useFormatters";
import { removeUnusedImageUris } from "@/services/images/useImage";
import { clearCache, MAX_CACHE_DAYS } from "@/services/offline/retention";
import { useAction } from "@/services/query/useAction";
import { useDatabaseQuery } from "@/services/query/useDatabaseQuery";
import { updateSettings, useSettings } from "@/stores/settingsStore";
import { createStyles } from "@/theme";

import { getTotalByteCount, StorageUsage } from "./StorageUsage";

const DOWNLOAD_OPTIONS = [
  { value: "always", icon: ImageIcon },
  { value: "wifiOnly", icon: Wifi },
  { value: "never", icon: ImageOff },
] as const;

export function StorageScreen() {
  const { t } = useTranslation();
  const { formatByteSize } = useFormatters();
  const styles = useStyles();
  const queryClient = useQueryClient();
  const { imageDownloads } = useSettings();
  const usageQuery = useDatabaseQuery({
    queryKey: ["storageUse"],
    topics: ["images", "items"],
    read: getStorageUse,
  });
  const { mutate: setImageDownloads } = useAction(
    ({ database }, value: Settings["imageDownloads"]) =>
      updateSettings(database, { imageDownloads: value }),
  );
  const clearing = useAction(async (services) => {
    const measureUse = async () => getTotalByteCount(await getStorageUse(services.database));
    const initialByteCount = await measureUse();
    await clearCache(services);
    removeUnusedImageUris(queryClient);
    const freedByteCount = initialByteCount - (await measureUse());
    const size = formatByteSize(freedByteCount);
    showToast({
      message:
        freedByteCount > 0
          ? t("storage.cache.cleared", { size })
          : t("storage.cache.nothingCleared"),
    });
  });

  async function confirmClearing(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("storage.cache.confirmTitle"),
      message: t("storage.cache.confirmMessage"),
      confirmLabel: t("common.clear"),
    });
    if (isConfirmed) clearing.mutate();
  }

  return (
    <Screen title={t("storage.title")} isScrollable>
      {usageQuery.isError && <ErrorState onRetry={usageQuery.refetch} />}
      {usageQuery.isSuccess && <StorageUsage use={usageQuery.data} />}
      {usageQuery.isPending && (
        <SkeletonGroup style={styles.skeleton}>
          <Skeleton width={140} height={54} />
          <Skeleton height={10} />
          <Skeleton width="60%" />
        </SkeletonGroup>
      )}

      <SectionHeader title={t("storage.downloads.title")} />
      <View role="radiogroup" aria-label={t("storage.downloads.title")}>
        {DOWNLOAD_OPTIONS.map(({ value, icon }) => (
          <ListRow
            key={value}
            role="radio"
            aria-checked={value === imageDownloads}
            icon={icon}
            title={t(`storage.downloads.${value}`)}
            subtitle={t(`storage.downloads.${value}Hint`)}
            accessory={
              <View style={styles.check}>
                {value === imageDownloads && <Icon icon={Check} size={20} tone="accent" />}
              </View>
            }
            onPress={() => setImageDownloads(value)}
          />
        ))}
      </View>

      <SectionHeader title={t("storage.cache.title")} />
      <View style={styles.cache}>
        <Text variant="standfirst" tone="secondary">
          {t("storage.cache.message")}
        </Text>
        <ButtonRow>
          <Button
            variant="secondary"
            label={t("storage.cache.clear")}
            isLoading={clearing.isPending}
            onPress={() => void confirmClearing()}
          />
        </ButtonRow>
        <Text variant="metadata" tone="secondary">
          {t("storage.cache.automatic", { count: MAX_CACHE_DAYS })}
        </Text>
      </View>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  skeleton: { gap: spacing.lg, paddingVertical: spacing.md },
  check: { width: 20 },
  cache: { gap: spacing.md, paddingTop: spacing.xs },
}));
