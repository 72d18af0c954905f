import { useNavigation } from "@react-navigation/native";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import GalleryVertical from "lucide-react-native/icons/gallery-vertical";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import List from "lucide-react-native/icons/list";
import Newspaper from "lucide-react-native/icons/newspaper";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Rss from "lucide-react-native/icons/rss";
import Settings from "lucide-react-native/icons/settings";
import { useTranslation } from "react-i18next";
import { Platform, useWindowDimensions } from "react-native";

import { IconButton, MenuButton, type MenuItem } from "@/components";
import { LAYOUTS, type Layout } from "@/domain/settings";
import { useAction } from "@/services/query/useAction";
import { updateSettings, useSettings } from "@/stores/settingsStore";
import { useBreakpoint } from "@/theme";

import { useFailingSourceCount } from "./paperQueries";

/** Below this pane width, at the default text size, archive and layout fold into the menu. */
const MIN_UNFOLDED_WIDTH = 340;
const LAYOUT_ICONS = { paper: Newspaper, magazine: GalleryVertical, grid: LayoutGrid, list: List };

interface PaperActionsProps {
  paperId: string;
  /** Absent while the paper has nothing to show, which also hides archive and layout. */
  onRefresh?: () => void;
}

export function PaperActions({ paperId, onRefresh }: PaperActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { layout } = useSettings();
  const { paneWidth, isWide } = useBreakpoint();
  const { fontScale } = useWindowDimensions();
  const failingSourceCount = useFailingSourceCount();
  const setLayout = useAction(({ database }, value: Layout) =>
    updateSettings(database, { layout: value }),
  );
  const isFolded = paneWidth / Math.min(fontScale, 1.4) < MIN_UNFOLDED_WIDTH;

  const archiveItem = {
    label: t("navigation.archive"),
    icon: CalendarDays,
    onPress: () => navigation.navigate("Archive", { paperId }),
  };
  const layoutItems = LAYOUTS.map((value) => ({
    label: t(`paper.layouts.${value}`),
    icon: LAYOUT_ICONS[value],
    isSelected: value === layout,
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
