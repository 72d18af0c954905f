import { useEffect } from "react";
import { Platform, type StyleProp, View, type ViewStyle } from "react-native";

import { createStyles } from "@/theme";

import { announce } from "../announce";
import { Button } from "../primitives/Button";
import { Icon, type IconComponent } from "../primitives/Icon";
import { Text } from "../primitives/Text";

const VARIANT_TONES = { status: "inverse", info: "ink", error: "danger" } as const;

interface BannerProps {
  message: string;
  icon?: IconComponent;
  /** "status" is an edge-to-edge ink strip; the others are cards inside the gutters. */
  variant?: keyof typeof VARIANT_TONES;
  actionLabel?: string;
  onAction?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Banner(props: BannerProps) {
  const { message, icon, variant = "status", actionLabel, onAction, style } = props;
  const styles = useStyles();
  const tone = VARIANT_TONES[variant];
  const isStrip = variant === "status";
  const isAlert = variant !== "info";

  useEffect(() => {
    // Browsers announce the alert role themselves.
    if (isAlert && Platform.OS !== "web") announce(message);
  }, [isAlert, message]);

  return (
    <View style={[styles.banner, isStrip ? styles.strip : styles.card, style]}>
      {icon && <Icon icon={icon} size={isStrip ? 16 : 20} tone={tone} />}
      <Text
        role={isAlert ? "alert" : undefined}
        variant={isStrip ? "control" : "paragraph"}
        tone={tone}
        style={isStrip ? styles.stripMessage : styles.cardMessage}
      >
        {message}
      </Text>
      {actionLabel ? (
        <Button
          label={actionLabel}
          variant={isStrip ? "secondary" : "text"}
          size="small"
          onPress={onAction}
          style={isStrip ? styles.stripAction : styles.cardAction}
        />
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  banner: { flexDirection: "row", alignItems: "center", justifyContent: "center" },
  strip: { gap: spacing.sm, paddingHorizontal: spacing.gutter, backgroundColor: colors.ink },
  card: {
    flexWrap: "wrap",
    columnGap: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.fill,
  },
  stripMessage: { flexShrink: 1, paddingVertical: spacing.sm },
  // The action moves below a message that it would leave less than this width.
  cardMessage: { flexGrow: 1, flexShrink: 1, flexBasis: 170, paddingVertical: spacing.md },
  stripAction: { maxWidth: "40%" },
  cardAction: { maxWidth: "100%", marginStart: "auto", marginEnd: -10 },
}));
