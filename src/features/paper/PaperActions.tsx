import { useNavigation } from "@react-navigation/native";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import Newspaper from "lucide-react-native/icons/newspaper";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Rss from "lucide-react-native/icons/rss";
import Settings from "lucide-react-native/icons/settings";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { IconButton, MenuButton, type MenuItem, useIsHeaderFolded } from "@/components";
import { LAYOUTS, type Layout } from "@/domain/settings";
import { LAYOUT_ICONS } from "@/features/reading/layoutIcons";
import { useAction } from "@/services/query/useAction";
import { updateSettings, useSettings } from "@/stores/settingsStore";
import { useBreakpoint } from "@/theme";

import { useFailingSourceCount } from "./paperQueries";

interface PaperActionsProps {
  paperId: string;
  /** Absent while the paper has nothing to show, which also hides archive and layout. */
  onRefresh?: () => void;
}

export function PaperActions({ paperId, onRefresh }: PaperActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { layout } = useSettings();
  const { isWide } = useBreakpoint();
  const failingSourceCount = useFailingSourceCount();
  const setLayout = useAction(({ database }, value: Layout) =>
    updateSettings(database, { layout: value }),
  );
  const isFolded = useIsHeaderFolded();

  const archiveItem = {
    label: t("navigation.archive"),
    icon: CalendarDays,
    onPress: () => navigation.navigate("Archive", { paperId }),
  };
  const layoutItems = LAYOUTS.map((value, index) => ({
    label: t(`paper.layouts.${value}`),
    icon: LAYOUT_ICONS[value],
    isSelected: value === layout,
    hasDividerAbove: isFolded && index === 0,
    onPress: () => setLayout.mutate(value),
  }));
  const refreshItem = onRefresh && {
    label: t("paper.refresh.action"),
    icon: RefreshCw,
    onPress: onRefresh,
  };
  const foldedItems: MenuItem[] = onRefresh && isFolded ? [archiveItem, ...layoutItems] : [];

  return (
    <>
      {refreshItem && isWide && Platform.OS === "web" && <IconButton {...refreshItem} size={20} />}
      {onRefresh && !isFolded && (
        <>
          <IconButton {...archiveItem} />
          <MenuButton icon={LayoutGrid} label={t("paper.layouts.label")} items={layoutItems} />
        </>
      )}
      <MenuButton
        label={t("common.more")}
        items={[
          ...foldedItems,
          {
            label: t("navigation.sources"),
            icon: Rss,
            count: failingSourceCount || undefined,
            hasDividerAbove: foldedItems.length > 0,
            onPress: () => navigation.navigate("Sources"),
          },
          {
            label: t("navigation.papers"),
            icon: Newspaper,
            onPress: () => navigation.navigate("Papers"),
          },
          {
            label: t("navigation.settings"),
            icon: Settings,
            onPress: () => navigation.navigate("Settings"),
          },
          refreshItem,
        ]}
      />
    </>
  );
}
