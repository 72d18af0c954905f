import chunk from "lodash/chunk";
import Check from "lucide-react-native/icons/check";
import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Text, Touchable } from "@/components";
import { canUseBackground } from "@/domain/entitlements/policy";
import {
  ACCENT_IDS,
  ACCENTS,
  BACKGROUND_IDS,
  BACKGROUNDS,
  createStyles,
  MIN_TARGET_SIZE,
  useBreakpoint,
  useTheme,
} from "@/theme";

import { useReadingSettings } from "./useReadingSettings";

const BACKGROUNDS_PER_ROW = 6;

interface SwatchProps {
  label: string;
  color: string;
  size: number;
  isSelected: boolean;
  onPress: () => void;
  children?: ReactNode;
}

function Swatch({ label, color, size, isSelected, onPress, children }: SwatchProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.ring, { width: size, height: size }, isSelected && styles.selectedRing]}>
        <View style={[styles.disc, { backgroundColor: color }]}>{children}</View>
      </View>
    </Touchable>
  );
}

function SwatchGroup(props: { label: string; rowLength: number; children: ReactNode[] }) {
  const { label, rowLength, children } = props;
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {chunk(children, rowLength).map((swatches, index) => (
        <View key={index} style={styles.row}>
          {swatches}
        </View>
      ))}
    </View>
  );
}

/** `isWide` puts all backgrounds on one row. */
export function BackgroundPicker({ isWide = false }: { isWide?: boolean }) {
  const { t } = useTranslation();
  const { backgroundId, getFontFamily } = useTheme();
  const { isUnlocked, selectBackground } = useReadingSettings();
  return (
    <SwatchGroup
      label={t("reading.background")}
      rowLength={isWide ? BACKGROUND_IDS.length : BACKGROUNDS_PER_ROW}
    >
      {BACKGROUND_IDS.map((id) => {
        const { surface, ink } = BACKGROUNDS[id];
        const name = t(`reading.backgrounds.${id}`);
        const isLocked = !canUseBackground(id, isUnlocked);
        return (
          <Swatch
            key={id}
            label={isLocked ? t("reading.lockedOption", { name }) : name}
            color={surface}
            size={48}
            isSelected={id === backgroundId}
            onPress={() => void selectBackground(id)}
          >
            {isLocked ? (
              <Icon icon={Lock} size={14} color={ink} />
            ) : (
              <Text
                allowFontScaling={false}
                style={{ color: ink, fontFamily: getFontFamily("reading", 700) }}
              >
                Aa
              </Text>
            )}
          </Swatch>
        );
      })}
    </SwatchGroup>
  );
}

export function AccentPicker() {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const { contentWidth } = useBreakpoint("text");
  const { settings, changeSettings } = useReadingSettings();
  const fitsOneRow = contentWidth + 8 >= ACCENT_IDS.length * MIN_TARGET_SIZE;
  return (
    <SwatchGroup label={t("reading.accent")} rowLength={ACCENT_IDS.length / (fitsOneRow ? 1 : 2)}>
      {ACCENT_IDS.map((accent) => (
        <Swatch
          key={accent}
          label={t(`reading.accents.${accent}`)}
          color={ACCENTS[accent][scheme]}
          size={42}
          isSelected={accent === settings.accent}
          onPress={() => changeSettings({ accent })}
        >
          {accent === settings.accent && <Icon icon={Check} size={16} tone="inverse" />}
        </Swatch>
      ))}
    </SwatchGroup>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  group: { gap: 2, marginHorizontal: -spacing.xs, paddingTop: spacing.xs },
  row: { flexDirection: "row", justifyContent: "space-between" },
  target: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
  },
  ring: { padding: 2, borderRadius: radius.full, borderWidth: 2, borderColor: "transparent" },
  selectedRing: { borderColor: colors.accent },
  disc: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: "rgba(128, 128, 128, 0.45)",
  },
}));
