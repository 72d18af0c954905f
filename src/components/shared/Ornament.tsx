import { View } from "react-native";

import { createStyles } from "@/theme";

import { Icon, type IconComponent } from "../primitives/Icon";

/** Double rules around a round accent icon. */
export function Ornament({ icon }: { icon: IconComponent }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.ornament}>
      <View style={styles.rules} />
      <View style={styles.disc}>
        <Icon icon={icon} size={26} tone="inverse" />
      </View>
      <View style={styles.rules} />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  ornament: { alignSelf: "stretch", flexDirection: "row", alignItems: "center", gap: spacing.lg },
  rules: { flex: 1, height: 6, borderTopWidth: 2, borderBottomWidth: 1, borderColor: colors.ink },
  disc: {
    width: 56,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
}));
