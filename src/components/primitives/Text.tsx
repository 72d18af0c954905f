import { createContext, use } from "react";
import { Platform, Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { type Direction, useDirection } from "@/i18n/direction";
import { type TextVariant, type Theme, useTheme } from "@/theme";

const TONE_COLORS = {
  ink: "ink",
  secondary: "secondaryInk",
  accent: "accent",
  danger: "danger",
  /** On an accent, danger or ink background. */
  inverse: "onAccent",
} as const;
const STARTS_WITH_RTL_LETTER = /^\P{L}*[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/u;
const MAX_HEADING_SCALE = 1.6;
/** Centred text avoids a lone word on its last line, in each platform's own way. */
const CENTERED_STYLE = {
  textAlign: "center",
  ...(Platform.OS === "web" && { textWrapStyle: "balance" }),
} as const;
const BALANCED_LINE_PROPS = {
  textBreakStrategy: "balanced",
  lineBreakStrategyIOS: "push-out",
} as const;

export type Tone = keyof typeof TONE_COLORS;

interface TextProps extends NativeTextProps {
  /** Defaults to "paragraph"; nested text inherits its parent's. */
  variant?: TextVariant;
  tone?: Tone;
  isCentered?: boolean;
  /** Takes direction and alignment from the text itself, not from the interface language. */
  isContent?: boolean;
  /** The direction of content whose children are not a single string. */
  direction?: Direction;
  headingLevel?: 1 | 2 | 3;
}

const IsNestedContext = createContext(false);

export function getToneColor(theme: Theme, tone: Tone): string {
  return theme.colors[TONE_COLORS[tone]];
}

export function detectDirection(text: string): Direction {
  return STARTS_WITH_RTL_LETTER.test(text) ? "rtl" : "ltr";
}

function getTextAlign(textDirection: Direction, layoutDirection: Direction) {
  // Phones swap "left" and "right" in a right-to-left layout; browsers do not.
  const leftAlignedDirection = Platform.OS === "web" ? "ltr" : layoutDirection;
  return textDirection === leftAlignedDirection ? "left" : "right";
}

export function Text(props: TextProps) {
  const { variant, tone, isCentered, isContent, direction, headingLevel, ...otherProps } = props;
  const { style, children, ...rest } = otherProps;
  const theme = useTheme();
  const isNested = use(IsNestedContext);
  const layoutDirection = useDirection();
  const contentDirection =
    isContent && typeof children === "string" ? detectDirection(children) : direction;
  const isLarge = variant === "display" || variant === "masthead" || variant === "leadHeadline";
  const textDirection = contentDirection ?? layoutDirection;
  // A line limit clips at the line box, which would cut off large descenders and Arabic dots.
  const needsDescenderPadding =
    rest.numberOfLines !== undefined && (isLarge || textDirection === "rtl");
  const descenderPadding =
    textDirection === "rtl" ? Math.ceil(theme.text[variant ?? "paragraph"].fontSize / 4) : 4;

  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? MAX_HEADING_SCALE : undefined}
      {...(headingLevel && { "role": "heading", "aria-level": headingLevel })}
      {...(isCentered && BALANCED_LINE_PROPS)}
      {...rest}
      style={[
        !isNested && {
          ...theme.text.paragraph,
          color: theme.colors.ink,
          textAlign: getTextAlign(textDirection, layoutDirection),
          writingDirection: contentDirection,
        },
        variant && theme.text[variant],
        tone && { color: getToneColor(theme, tone) },
        isCentered && CENTERED_STYLE,
        needsDescenderPadding && {
          paddingBottom: descenderPadding,
          marginBottom: -descenderPadding,
        },
        style,
      ]}
    >
      <IsNestedContext value>{children}</IsNestedContext>
    </NativeText>
  );
}
