import { useNavigation } from "@react-navigation/native";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import Lock from "lucide-react-native/icons/lock";
import Newspaper from "lucide-react-native/icons/newspaper";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Menu, Text, Touchable, useMenu } from "@/components";
import type { Paper } from "@/domain/papers/paper";
import { openTab } from "@/features/navigation/navigationRef";
import { usePaperName, useUnreadCounts } from "@/features/papers/usePapers";
import { createStyles, MIN_TARGET_SIZE } from "@/theme";

export function PaperSwitcher({ paper, papers }: { paper: Paper; papers: Paper[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const getPaperName = usePaperName();
  const { anchorRef, openMenu, menuProps } = useMenu();
  const unreadCounts = useUnreadCounts(menuProps.isVisible);

  return (
    <View role="heading" aria-level={1} style={styles.name}>
      <Touchable
        ref={anchorRef}
        aria-label={t("paper.switcher.label", { name: getPaperName(paper) })}
        aria-haspopup="menu"
        onPress={openMenu}
        style={styles.button}
      >
        <Text variant="masthead" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.name}>
          {getPaperName(paper)}
        </Text>
        <Icon icon={ChevronDown} size={18} />
      </Touchable>
      <Menu
        {...menuProps}
        label={t("navigation.papers")}
        items={[
          ...papers.map((option) => ({
            label: getPaperName(option),
            icon: option.isOverLimit ? Lock : Newspaper,
            count: unreadCounts[option.id] || undefined,
            isSelected: option.id === paper.id,
            onPress: () => openTab("Paper", { paperId: option.id }),
          })),
          {
            label: t("paper.switcher.newPaper"),
            icon: Plus,
            hasDividerAbove: true,
            onPress: () => navigation.navigate("PaperEditor", {}),
          },
        ]}
      />
    </View>
  );
}

const useStyles = createStyles(({ radius }) => ({
  button: {
    minHeight: MIN_TARGET_SIZE,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    borderRadius: radius.image,
  },
  name: { flexShrink: 1 },
}));
