import Bookmark from "lucide-react-native/icons/bookmark";
import CirclePlay from "lucide-react-native/icons/circle-play";
import FileText from "lucide-react-native/icons/file-text";
import Folder from "lucide-react-native/icons/folder";
import Globe from "lucide-react-native/icons/globe";
import Highlighter from "lucide-react-native/icons/highlighter";
import Lock from "lucide-react-native/icons/lock";
import Newspaper from "lucide-react-native/icons/newspaper";
import Rss from "lucide-react-native/icons/rss";
import Search from "lucide-react-native/icons/search";
import Settings from "lucide-react-native/icons/settings";
import { useTranslation } from "react-i18next";
import { Platform, ScrollView, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { SectionHeader, Text } from "@/components";
import { FREE_SOURCE_LIMIT } from "@/domain/entitlements/policy";
import { HIGHLIGHTS_SHELF_ID, READ_LATER_SHELF_ID, SAVED_SHELF_ID } from "@/domain/library";
import { useReadLaterCounts, useShelves } from "@/features/library/libraryQueries";
import { navigationRef, openTab } from "@/features/navigation/navigationRef";
import type { CurrentRoute } from "@/features/navigation/routes";
import { usePaperName, usePapers, useUnreadCounts } from "@/features/papers/usePapers";
import { useSources } from "@/features/sources/useSources";
import { useFormatters } from "@/i18n/useFormatters";
import { useIsUnlocked, useSettingsStore } from "@/stores/settingsStore";
import { createStyles, SIDEBAR_WIDTH } from "@/theme";

import { SidebarRow } from "./SidebarRow";
import { useCurrentRoute } from "./useCurrentRoute";

const READ_LATER_ROWS = [
  { kind: "article", icon: FileText, labelKey: "navigation.articles" },
  { kind: "webpage", icon: Globe, labelKey: "navigation.webPages" },
  { kind: "video", icon: CirclePlay, labelKey: "navigation.videos" },
] as const;
const SHELF_ROWS = [
  { shelfId: SAVED_SHELF_ID, icon: Bookmark, labelKey: "navigation.saved" },
  { shelfId: HIGHLIGHTS_SHELF_ID, icon: Highlighter, labelKey: "navigation.highlights" },
] as const;

/** The row that stays selected while a screen below it is shown. */
const SECTIONS: Partial<Record<CurrentRoute["name"], "sources" | "settings">> = {
  Sources: "sources",
  SourceDetail: "sources",
  AddSources: "sources",
  ImportOpml: "sources",
  Settings: "settings",
  ReadingSettings: "settings",
  Mutes: "settings",
  Mail: "settings",
  Devices: "settings",
  Backup: "settings",
  Storage: "settings",
  SiteLogins: "settings",
  Privacy: "settings",
  About: "settings",
};

/** Rendered beside the stack, so it navigates through `navigationRef`. */
export function Sidebar() {
  const { t } = useTranslation();
  const route = useCurrentRoute();
  const styles = useStyles();
  const readLaterCounts = useReadLaterCounts();
  const { data: shelves = [] } = useShelves();
  const shelfRows = [
    ...SHELF_ROWS.map(({ labelKey, ...row }) => ({ ...row, label: t(labelKey) })),
    ...shelves.map(({ id, name }) => ({ shelfId: id, icon: Folder, label: name })),
  ];
  const formatCount = useCountFormatter();
  const section = route && SECTIONS[route.name];
  const library =
    route?.name === "Library"
      ? { shelfId: route.params?.shelfId ?? SAVED_SHELF_ID, kind: route.params?.kind ?? "article" }
      : undefined;

  return (
    <SafeAreaView
      edges={["top", "bottom"]}
      role="navigation"
      aria-label={t("navigation.main")}
      style={styles.sidebar}
    >
      <ScrollView style={styles.scroller} contentContainerStyle={styles.content}>
        <Text variant="masthead" numberOfLines={1} style={styles.wordmark}>
          {t("common.appName")}
        </Text>
        <SidebarRow
          icon={Search}
          label={t("navigation.search")}
          detail={Platform.OS === "web" ? "/" : undefined}
          isSelected={route?.name === "Search"}
          onPress={() => openTab("Search")}
        />

        <SectionHeader title={t("navigation.papers")} style={styles.sectionHeader} />
        <PaperRows isPaperShown={route?.name === "Paper"} />

        <SectionHeader title={t("navigation.readLater")} style={styles.sectionHeader} />
        {READ_LATER_ROWS.map(({ kind, icon, labelKey }) => (
          <SidebarRow
            key={kind}
            icon={icon}
            label={t(labelKey)}
            detail={formatCount(readLaterCounts[kind])}
            isSelected={library?.shelfId === READ_LATER_SHELF_ID && library.kind === kind}
            onPress={() => openTab("Library", { shelfId: READ_LATER_SHELF_ID, kind })}
          />
        ))}

        <SectionHeader title={t("navigation.library")} style={styles.sectionHeader} />
        {shelfRows.map(({ shelfId, icon, label }) => (
          <SidebarRow
            key={shelfId}
            icon={icon}
            label={label}
            isSelected={library?.shelfId === shelfId}
            onPress={() => openTab("Library", { shelfId })}
          />
        ))}

        <View style={styles.spacer} />
        <SourcesRow isSelected={section === "sources"} />
        <SidebarRow
          icon={Settings}
          label={t("navigation.settings")}
          isSelected={section === "settings"}
          onPress={() => navigationRef.navigate("Settings", undefined, { pop: true })}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

function useCountFormatter(): (count?: number) => string | undefined {
  const { formatNumber } = useFormatters();
  return (count) => (count ? formatNumber(count) : undefined);
}

function PaperRows({ isPaperShown }: { isPaperShown: boolean }) {
  const { data: papers = [] } = usePapers();
  const selectedPaperId = useSettingsStore((state) => state.selectedPaperId);
  const unreadCounts = useUnreadCounts();
  const getPaperName = usePaperName();
  const formatCount = useCountFormatter();
  return papers.map((paper) => (
    <SidebarRow
      key={paper.id}
      icon={paper.isOverLimit ? Lock : Newspaper}
      label={getPaperName(paper)}
      detail={formatCount(unreadCounts[paper.id])}
      isSelected={isPaperShown && paper.id === selectedPaperId}
      onPress={() => openTab("Paper", { paperId: paper.id })}
    />
  ));
}

function SourcesRow({ isSelected }: { isSelected: boolean }) {
  const { t } = useTranslation();
  const sourceCount = useSources().data?.length;
  const isUnlocked = useIsUnlocked();
  const formatCount = useCountFormatter();
  return (
    <SidebarRow
      icon={Rss}
      label={t("navigation.sources")}
      detail={
        isUnlocked || sourceCount === undefined
          ? formatCount(sourceCount)
          : t("navigation.sourceUsage", { sourceCount, limit: FREE_SOURCE_LIMIT })
      }
      isSelected={isSelected}
      onPress={() => navigationRef.navigate("Sources", undefined, { pop: true })}
    />
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  sidebar: { borderEndWidth: 1, borderColor: colors.rule },
  scroller: { width: SIDEBAR_WIDTH - 1 },
  content: { flexGrow: 1, padding: spacing.md },
  wordmark: { fontSize: 23, paddingHorizontal: 10, paddingTop: 9, paddingBottom: spacing.md },
  sectionHeader: { paddingHorizontal: 10 },
  spacer: { flexGrow: 1, minHeight: spacing.xl },
}));
