import { NavigationContext } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import { type ReactNode, use } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { createStyles, useBreakpoint } from "@/theme";

import { IconButton } from "../primitives/IconButton";
import { Text } from "../primitives/Text";

/** Aligns the glyph of an outer 44-point button with the gutter. */
const BUTTON_OVERHANG = -11;
const MIN_UNFOLDED_WIDTH = 340;
const MAX_TITLE_SCALE = 1.4;

export interface ScreenHeaderProps {
  /** Also the browser's document title. */
  title: string;
  variant: "back" | "large" | "modal";
  /** Drawn in place of the title; null leaves the space empty. */
  titleContent?: ReactNode;
  actions?: ReactNode;
  /** Replaces going back, for the back or close button. */
  onBack?: () => void;
}

/** True when a large title leaves no room for three actions, so that some fold into the menu. */
export function useIsHeaderFolded(): boolean {
  const { fontScale } = useWindowDimensions();
  return useBreakpoint().paneWidth / Math.min(fontScale, MAX_TITLE_SCALE) < MIN_UNFOLDED_WIDTH;
}

export function ScreenHeader({ title, variant, titleContent, actions, onBack }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = use(NavigationContext);
  const goBack = () => (onBack ? onBack() : navigation?.goBack());

  return (
    <View style={styles.header}>
      {variant === "back" && (
        <IconButton
          icon={ChevronLeft}
          label={t("common.back")}
          size={24}
          isDirectional
          onPress={goBack}
          style={styles.backButton}
        />
      )}
      <View style={styles.title}>
        {titleContent === undefined ? (
          <Text
            variant={variant === "large" ? "masthead" : "title"}
            headingLevel={1}
            numberOfLines={variant === "large" ? 1 : 2}
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
            style={styles.titleText}
          >
            {title}
          </Text>
        ) : (
          titleContent
        )}
      </View>
      <View style={styles.actions}>
        {actions}
        {variant === "modal" && <IconButton icon={X} label={t("common.close")} onPress={goBack} />}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { minHeight: 52, flexDirection: "row", alignItems: "center" },
  backButton: { marginStart: BUTTON_OVERHANG },
  title: { flex: 1, flexDirection: "row", alignItems: "center", marginEnd: spacing.sm },
  titleText: { flexShrink: 1 },
  actions: { flexDirection: "row", alignItems: "center", marginEnd: BUTTON_OVERHANG },
}));
