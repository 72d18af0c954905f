import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import { View } from "react-native";

import { Icon, ListRow } from "@/components";
import type { SourceKind } from "@/domain/sources/types";
import { createStyles } from "@/theme";

import { SOURCE_ICONS } from "./sourceKinds";

interface SourceToggleRowProps {
  kind: SourceKind;
  title: string;
  subtitle: string;
  isChecked: boolean;
  onPress: () => void;
}

/** A source as one checkbox, pressable across its width. */
export function SourceToggleRow({ kind, isChecked, ...rowProps }: SourceToggleRowProps) {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isChecked}
      icon={SOURCE_ICONS[kind]}
      accessory={
        <View style={[styles.disc, isChecked && styles.checkedDisc]}>
          <Icon icon={isChecked ? Check : Plus} size={18} tone={isChecked ? "inverse" : "accent"} />
        </View>
      }
    />
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  disc: {
    width: 32,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.fill,
  },
  checkedDisc: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
