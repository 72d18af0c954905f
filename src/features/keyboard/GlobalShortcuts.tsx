import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Sheet, Text } from "@/components";
import { navigationRef, openTab } from "@/features/navigation/navigationRef";
import { createStyles } from "@/theme";

import { useShortcuts } from "./useShortcuts";

const SHORTCUTS = [
  ["j", "next"],
  ["k", "previous"],
  ["Enter", "open"],
  ["Esc", "back"],
  ["s", "save"],
  ["l", "readLater"],
  ["m", "markRead"],
  ["r", "refresh"],
  ["/", "search"],
  ["?", "help"],
] as const;

/** Handles the keys that work on every screen, and lists all shortcuts. */
export function GlobalShortcuts() {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isListVisible, setIsListVisible] = useState(false);

  useShortcuts({
    "/": () => openTab("Search"),
    "?": () => setIsListVisible(true),
    "Escape": () => {
      if (navigationRef.canGoBack()) navigationRef.goBack();
    },
  });

  return (
    <Sheet
      isVisible={isListVisible}
      title={t("keyboard.title")}
      onClose={() => setIsListVisible(false)}
    >
      {SHORTCUTS.map(([key, action]) => (
        <View key={key} accessible style={styles.row}>
          <Text style={styles.action}>{t(`keyboard.actions.${action}`)}</Text>
          <Text variant="control" isCentered style={styles.key}>
            {key}
          </Text>
        </View>
      ))}
    </Sheet>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: 6 },
  action: { flex: 1 },
  key: {
    minWidth: 30,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.image,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.fill,
  },
}));
