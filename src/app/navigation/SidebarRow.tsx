import { Icon, type IconComponent, Text, Touchable } from "@/components";
import { createStyles, MIN_TARGET_SIZE } from "@/theme";

import { hasFinePointer } from "./hasFinePointer";

const POINTER_ROW_HEIGHT = 36;

interface SidebarRowProps {
  icon: IconComponent;
  label: string;
  /** A count or a keyboard shortcut. */
  detail?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function SidebarRow({ icon, label, detail, isSelected, onPress }: SidebarRowProps) {
  const styles = useStyles();
  const tone = isSelected ? "accent" : "ink";
  return (
    <Touchable
      aria-current={isSelected ? "page" : undefined}
      accessibilityState={{ selected: isSelected }}
      feedback={isSelected ? "opacity" : "highlight"}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <Icon icon={icon} size={18} tone={tone} />
      <Text
        tone={tone}
        numberOfLines={1}
        style={[styles.label, isSelected && styles.selectedLabel]}
      >
        {label}
      </Text>
      {detail ? (
        <Text variant="metadata" tone="secondary">
          {detail}
        </Text>
      ) : null}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing, text }) => ({
  row: {
    minHeight: hasFinePointer() ? POINTER_ROW_HEIGHT : MIN_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 10,
    borderRadius: spacing.sm,
  },
  selectedRow: { backgroundColor: colors.fill },
  label: { flex: 1 },
  selectedLabel: { fontFamily: text.label.fontFamily },
}));
