import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { createStyles } from "@/theme";

import { IconButton } from "../primitives/IconButton";
import { Text } from "../primitives/Text";
import { SheetFrame, useIsSheetMounted } from "./SheetFrame";
import { confirmDiscard } from "./useDiscardGuard";
import { useIsScreenFocused } from "./useIsScreenFocused";

interface SheetProps {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  /** False leaves the page undimmed, so that changes to it can be judged. */
  isDimmed?: boolean;
  /** Asks before a dismissal discards what was typed. */
  isDirty?: boolean;
  /** False when the children are a list that scrolls by itself. */
  isScrollable?: boolean;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet on phones and a dialog in wide windows. Hidden while its screen is covered. */
export function Sheet(props: SheetProps) {
  const isScreenFocused = useIsScreenFocused();
  return useIsSheetMounted(props.isVisible) && isScreenFocused ? <SheetPanel {...props} /> : null;
}

function SheetPanel(props: SheetProps) {
  const { isVisible, onClose, title, isDimmed = true, isDirty, isScrollable = true } = props;
  const { t } = useTranslation();
  const styles = useStyles();

  function requestClose() {
    if (!isDirty) return onClose();
    void confirmDiscard().then((isConfirmed) => isConfirmed && onClose());
  }

  return (
    <SheetFrame
      isVisible={isVisible}
      label={title}
      isDimmed={isDimmed}
      onDismiss={requestClose}
      header={
        <View style={styles.header}>
          <Text variant="title" headingLevel={2} numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <IconButton icon={X} label={t("common.close")} size={20} onPress={requestClose} />
        </View>
      }
    >
      {isScrollable ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
          {props.children}
        </ScrollView>
      ) : (
        props.children
      )}
      {props.footer ? <View style={styles.footer}>{props.footer}</View> : null}
    </SheetFrame>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: spacing.md,
    paddingStart: spacing.gutter,
    paddingEnd: spacing.sm,
  },
  title: { flex: 1 },
  body: { padding: spacing.gutter, paddingTop: spacing.xs },
  footer: { padding: spacing.gutter, paddingTop: 0, gap: spacing.sm },
}));
