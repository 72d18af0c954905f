import { useQuery } from "@tanstack/react-query";
import ALargeSmall from "lucide-react-native/icons/a-large-small";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import DatabaseBackup from "lucide-react-native/icons/database-backup";
import HardDrive from "lucide-react-native/icons/hard-drive";
import Info from "lucide-react-native/icons/info";
import KeyRound from "lucide-react-native/icons/key-round";
import LockOpen from "lucide-react-native/icons/lock-open";
import Mail from "lucide-react-native/icons/mail";
import MonitorSmartphone from "lucide-react-native/icons/monitor-smartphone";
import Newspaper from "lucide-react-native/icons/newspaper";
import Rss from "lucide-react-native/icons/rss";
import Shield from "lucide-react-native/icons/shield";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import VolumeX from "lucide-react-native/icons/volume-x";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { Banner, ListRow, Screen, SectionHeader } from "@/components";
import { useSyncStatus } from "@/features/devices/useSyncStatus";
import { useMailboxStatus } from "@/features/mail/useMailboxStatus";
import type { ScreenProps } from "@/features/navigation/routes";
import { useServices } from "@/services/ServicesContext";
import { useIsUnlocked } from "@/stores/settingsStore";

import { LanguageRow } from "./LanguageRow";

function EmbedderNotice() {
  const { t } = useTranslation();
  const { grouper } = useServices();
  const { data: status } = useQuery({
    queryKey: ["embedderStatus"],
    queryFn: () => grouper.getEmbedderStatus(),
    networkMode: "always",
  });
  if (status !== "unavailable") return null;
  return <Banner variant="info" icon={TriangleAlert} message={t("settings.embedderUnavailable")} />;
}

export function SettingsScreen({ navigation }: ScreenProps<"Settings">) {
  const { t } = useTranslation();
  const tier = useIsUnlocked() ? "unlocked" : "free";
  const mailbox = useMailboxStatus();
  const sync = useSyncStatus();

  return (
    <Screen title={t("navigation.settings")} isScrollable>
      <EmbedderNotice />
      <ListRow
        icon={tier === "free" ? LockOpen : BadgeCheck}
        title={t(`settings.tier.${tier}.title`)}
        subtitle={t(`settings.tier.${tier}.subtitle`)}
        onPress={() => navigation.navigate("Purchase")}
      />

      <SectionHeader title={t("settings.sections.appearance")} />
      <ListRow
        icon={ALargeSmall}
        title={t("settings.reading.title")}
        subtitle={t("settings.reading.subtitle")}
        onPress={() => navigation.navigate("ReadingSettings")}
      />
      <LanguageRow />

      <SectionHeader title={t("settings.sections.paper")} />
      <ListRow
        icon={Rss}
        title={t("navigation.sources")}
        onPress={() => navigation.navigate("Sources")}
      />
      <ListRow
        icon={Newspaper}
        title={t("navigation.papers")}
        onPress={() => navigation.navigate("Papers")}
      />
      <ListRow
        icon={VolumeX}
        title={t("settings.mutes")}
        onPress={() => navigation.navigate("Mutes")}
      />
      <ListRow
        icon={Mail}
        title={t("settings.newsletters.title")}
        subtitle={mailbox?.label ?? t("settings.newsletters.subtitle")}
        subtitleTone={mailbox?.needsAttention ? "danger" : "secondary"}
        onPress={() => navigation.navigate("Mail")}
      />

      <SectionHeader title={t("settings.sections.data")} />
      <ListRow
        icon={MonitorSmartphone}
        title={t("devices.title")}
        subtitle={sync?.label}
        subtitleTone={sync?.problem ? "danger" : "secondary"}
        onPress={() => navigation.navigate("Devices")}
      />
      <ListRow
        icon={DatabaseBackup}
        title={t("settings.backup.title")}
        onPress={() => navigation.navigate("Backup")}
      />
      <ListRow
        icon={HardDrive}
        title={t("settings.storage")}
        onPress={() => navigation.navigate("Storage")}
      />
      {Platform.OS !== "web" && (
        <ListRow
          icon={KeyRound}
          title={t("settings.siteLogins")}
          onPress={() => navigation.navigate("SiteLogins")}
        />
      )}

      <SectionHeader title={t("common.appName")} />
      <ListRow
        icon={Shield}
        title={t("settings.privacy.title")}
        onPress={() => navigation.navigate("Privacy")}
      />
      <ListRow
        icon={Info}
        title={t("settings.about.title")}
        onPress={() => navigation.navigate("About")}
      />
    </Screen>
  );
}
