import type { ReactNode } from "react";
import { View } from "react-native";

import { Ornament, Text, type IconComponent } from "@/components";
import { CONTENT_WIDTHS, createStyles } from "@/theme";

import { FINAL_CARD_ELEMENT_ID } from "./cardElementId";

interface EndCardFrameProps {
  icon: IconComponent;
  title: string;
  subtitle: string;
  children: ReactNode;
}

export function EndCardFrame({ icon, title, subtitle, children }: EndCardFrameProps) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Ornament icon={icon} />
      <View id={FINAL_CARD_ELEMENT_ID} tabIndex={-1} style={styles.heading}>
        <Text variant="masthead" headingLevel={2} isCentered>
          {title}
        </Text>
        <Text variant="standfirst" tone="secondary" isCentered>
          {subtitle}
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ spacing, radius }) => ({
  card: {
    width: "100%",
    maxWidth: CONTENT_WIDTHS.narrow,
    alignSelf: "center",
    gap: spacing.gutter,
    paddingTop: spacing.xxxl,
    paddingBottom: spacing.xl,
  },
  heading: { gap: spacing.xs, borderRadius: radius.image },
}));
