import { ScrollView } from "react-native";

import { createStyles } from "@/theme";

import { Chip } from "../primitives/Chip";
import type { IconComponent } from "../primitives/Icon";

interface FilterTabsProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconComponent }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** Place it inside a gutter: it extends over the gutter so that tabs scroll to the screen's edge. */
export function FilterTabs<Value extends string>(props: FilterTabsProps<Value>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="tablist"
      aria-label={props.label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.tabs}
    >
      {props.options.map(({ value, label, icon }) => (
        <Chip
          key={value}
          role="tab"
          label={label}
          icon={icon}
          isSelected={value === props.value}
          onPress={() => props.onChange(value)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  tabs: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
}));
