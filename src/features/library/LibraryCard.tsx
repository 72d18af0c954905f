import type { ReactNode } from "react";
import { View } from "react-native";

import { MenuButton, Text, Touchable, type MenuItem } from "@/components";
import { useDirection } from "@/i18n/direction";
import { createStyles } from "@/theme";

interface LibraryCardProps {
  onPress: () => void;
  /** Drawn before the metadata. */
  badge?: ReactNode;
  metadata: string;
  menu?: { label: string; items: MenuItem[] };
  children: ReactNode;
}

/** The frame of an entry, a highlight or a search result: content, metadata and an optional menu. */
export function LibraryCard({ onPress, badge, metadata, menu, children }: LibraryCardProps) {
  const styles = useStyles();
  const direction = useDirection();
  return (
    <View role="article" style={styles.card}>
      <Touchable onPress={onPress} style={styles.link}>
        {children}
        <View style={[styles.footer, menu && styles.footerBesideMenu]}>
          {badge}
          <Text
            variant="metadata"
            tone="secondary"
            direction={direction}
            numberOfLines={2}
            style={styles.metadata}
          >
            {metadata}
          </Text>
        </View>
      </Touchable>
      {menu && <MenuButton {...menu} size={18} tone="secondary" style={styles.menuButton} />}
    </View>
  );
}

const useStyles = createStyles(({ spacing, radius }) => ({
  card: { paddingVertical: spacing.lg },
  link: { gap: spacing.sm, borderRadius: radius.image, outlineOffset: 5 },
  footer: { flexDirection: "row", alignItems: "center", gap: 6, minHeight: 18 },
  footerBesideMenu: { marginEnd: spacing.xxl },
  metadata: { flexShrink: 1 },
  menuButton: { position: "absolute", bottom: 3, end: -13 },
}));
