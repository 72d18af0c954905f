import { type RefObject, useEffect, useRef } from "react";
import { ScrollView, type View } from "react-native";

import { createStyles } from "@/theme";

import { Chip } from "../primitives/Chip";
import type { IconComponent } from "../primitives/Icon";
import { revealInRow } from "./revealInRow";

interface FilterTabsProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconComponent }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** Place it inside a gutter: it extends over the gutter so that tabs scroll to the screen's edge. */
export function FilterTabs<Value extends string>(props: FilterTabsProps<Value>) {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const selectedRef = useRef<View>(null);
  const revealSelection = () =>
    revealInRow(scrollRef.current, contentRef.current, selectedRef.current);
  useEffect(revealSelection, [props.value]);

  return (
    <ScrollView
      ref={scrollRef}
      innerViewRef={contentRef as RefObject<View>}
      horizontal
      onContentSizeChange={revealSelection}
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
          ref={value === props.value ? selectedRef : undefined}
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
