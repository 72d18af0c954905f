import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components";
import { useConnectionStatus } from "@/stores/connectionStore";

export function ConnectionBanner() {
  const { t } = useTranslation();
  const status = useConnectionStatus();
  if (status === "connected") return null;
  return (
    <Banner
      icon={status === "offline" ? CloudOff : CloudAlert}
      message={t(`paper.connection.${status}`)}
    />
  );
}
