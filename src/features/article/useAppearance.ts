import { useTranslation } from "react-i18next";
import { Platform, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useDirection } from "@/i18n/direction";
import { useSettings } from "@/stores/settingsStore";
import { SYSTEM_FONT_STACK, useBreakpoint, useTheme } from "@/theme";

import type { Appearance } from "./document/types";

/** Describes the theme, the text size and the pane to the document. */
export function useAppearance(hasBottomBar: boolean): Appearance {
  const { colors, scheme, typeface, strongContrast, getFontFamily } = useTheme();
  const { textSize } = useSettings();
  const { contentWidth } = useBreakpoint("text");
  const { bottom } = useSafeAreaInsets();
  const window = useWindowDimensions();
  // Android's web view applies the system text size by itself, and iOS's does not.
  const fontScale = Platform.OS === "ios" ? window.fontScale : 1;

  return {
    typefaceId: typeface.id,
    strongContrast,
    direction: useDirection(),
    interfaceLanguage: useTranslation().i18n.language,
    variables: {
      "--scheme": scheme,
      "--surface": colors.surface,
      "--fill": colors.fill,
      "--ink": colors.ink,
      "--secondary-ink": colors.secondaryInk,
      "--rule": colors.rule,
      "--outline": colors.outline,
      "--accent": colors.accent,
      "--highlight": colors.highlight,
      "--font-scale": String(fontScale),
      "--text-size": `${textSize * fontScale}px`,
      "--content-width": `${contentWidth}px`,
      "--bottom-inset": `${hasBottomBar ? 0 : bottom}px`,
      // A phone's web view has no Inter, which would ship twice, so it takes the system's face.
      "--font-control": `${getFontFamily("control", 500)}, ${SYSTEM_FONT_STACK}`,
      "--font-control-bold": `${getFontFamily("control", 600)}, ${SYSTEM_FONT_STACK}`,
    },
  };
}
