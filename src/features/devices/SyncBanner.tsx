import { useNavigation } from "@react-navigation/native";
import RefreshCwOff from "lucide-react-native/icons/refresh-cw-off";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components";

import { useSyncStatus } from "./useSyncStatus";

/** Shown while uploads are stopped until the reader acts. */
export function SyncBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useSyncStatus();
  if (!status?.problem) return null;
  return (
    <Banner
      icon={RefreshCwOff}
      message={status.label}
      actionLabel={t(`devices.banner.${status.problem}`)}
      onAction={() => navigation.navigate("Devices")}
    />
  );
}
