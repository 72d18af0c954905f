import chunk from "lodash/chunk";
import Lock from "lucide-react-native/icons/lock";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  type NativeScrollEvent,
  Platform,
  ScrollView,
  useWindowDimensions,
  View,
} from "react-native";

import { Icon, Text, Touchable } from "@/components";
import { canUseTypeface } from "@/domain/entitlements/policy";
import { useDirection } from "@/i18n/direction";
import { createStyles, SPACING, type Typeface, TYPEFACES, usePreviewFontFamily } from "@/theme";

import { useReadingSettings } from "./useReadingSettings";

/** Every tile has one width, so that the row holds still while faces load. */
const TILE_WIDTH = 140;
/** Leaves part of a third tile in view on a small phone, which shows that the row scrolls. */
const NARROW_TILE_WIDTH = 124;
const NARROW_WINDOW_WIDTH = 360;
const MAX_PICKER_WIDTH = 720;

function TypefaceName({ name, fontFamily }: { name: string; fontFamily?: string }) {
  const styles = useStyles();
  return (
    <Text
      isCentered
      numberOfLines={2}
      maxFontSizeMultiplier={1.2}
      style={[styles.name, fontFamily !== undefined && { fontFamily }]}
    >
      {name}
    </Text>
  );
}

function TypefaceSample({ typeface }: { typeface: Typeface }) {
  return <TypefaceName name={typeface.name} fontFamily={usePreviewFontFamily(typeface)} />;
}

/** Scrolls sideways through the typefaces, in `rowCount` rows. Place it inside a gutter. */
export function TypefacePicker({ rowCount }: { rowCount: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isRightToLeft = useDirection() === "rtl";
  const { width } = useWindowDimensions();
  const { settings, isUnlocked, selectTypeface } = useReadingSettings();
  const scrollRef = useRef<ScrollView>(null);
  const columns = chunk(TYPEFACES, rowCount);
  const tileWidth = width < NARROW_WINDOW_WIDTH ? NARROW_TILE_WIDTH : TILE_WIDTH;
  const tileStride = tileWidth + SPACING.sm;
  const visibleCount = Math.ceil(Math.min(width, MAX_PICKER_WIDTH) / tileStride);
  const [initialIndex] = useState(() => {
    const index = columns.findIndex((column) => column.some(({ id }) => id === settings.typeface));
    // Scroll offsets of a right-to-left row differ by platform, so that row opens at its start.
    return isRightToLeft ? 0 : Math.max(0, index - 1);
  });
  const [seenRange, setSeenRange] = useState({ first: initialIndex, last: initialIndex });

  function handleScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
    // In a right-to-left row, browsers count down from zero, and phones from the left edge.
    const distance =
      isRightToLeft && Platform.OS !== "web"
        ? contentSize.width - layoutMeasurement.width - contentOffset.x
        : Math.abs(contentOffset.x);
    const index = Math.max(0, Math.floor(distance / tileStride));
    const { first, last } = seenRange;
    if (index >= first && index <= last) return;
    setSeenRange({ first: Math.min(first, index), last: Math.max(last, index) });
  }

  function renderTile(typeface: Typeface, isSeen: boolean) {
    const { id, name } = typeface;
    const isLocked = !canUseTypeface(id, isUnlocked);
    const isSelected = id === settings.typeface;
    return (
      <Touchable
        key={id}
        role="radio"
        aria-checked={isSelected}
        aria-label={isLocked ? t("reading.lockedOption", { name }) : name}
        onPress={() => void selectTypeface(id)}
        style={[styles.tile, { width: tileWidth }, isSelected && styles.selectedTile]}
      >
        {isSeen ? <TypefaceSample typeface={typeface} /> : <TypefaceName name={name} />}
        {isLocked && (
          <View style={styles.lock}>
            <Icon icon={Lock} size={11} tone="secondary" />
          </View>
        )}
      </Touchable>
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={t("reading.typeface")}
      scrollEventThrottle={100}
      onScroll={(event) => handleScroll(event.nativeEvent)}
      onContentSizeChange={() =>
        initialIndex > 0 &&
        scrollRef.current?.scrollTo({ x: initialIndex * tileStride, animated: false })
      }
      style={styles.scroller}
      contentContainerStyle={styles.columns}
    >
      {columns.map((column, index) => {
        const isSeen = index >= seenRange.first && index <= seenRange.last + visibleCount;
        return (
          <View key={index} style={styles.column}>
            {column.map((typeface) => renderTile(typeface, isSeen))}
          </View>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  columns: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  column: { gap: spacing.sm },
  tile: {
    height: 48,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.rule,
  },
  selectedTile: {
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.fill,
    paddingHorizontal: spacing.xs - 1,
  },
  lock: { position: "absolute", top: spacing.xs, end: 5 },
  name: { flexShrink: 1, fontSize: 14, lineHeight: 18 },
}));
