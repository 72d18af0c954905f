import { useKeepAwake } from "expo-keep-awake";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import SkipBack from "lucide-react-native/icons/skip-back";
import SkipForward from "lucide-react-native/icons/skip-forward";
import X from "lucide-react-native/icons/x";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { Banner, IconButton, Menu, Text, Touchable, useMenu } from "@/components";
import { useReadingSettings } from "@/features/reading/useReadingSettings";
import { useFormatters } from "@/i18n/useFormatters";
import { createNarrator } from "@/services/speech/narrator";
import { createPassages, findPassageIndex } from "@/services/speech/passages";
import { createStyles, MIN_TARGET_SIZE } from "@/theme";

import type { Article } from "./articleQueries";

const RATES = [0.75, 1, 1.25, 1.5, 1.75, 2];

interface ListenBarProps {
  article: Article;
  /** Speech starts with the passage at this offset. */
  getStartOffset: () => number;
  onPassageChange: (offset: number | null) => void;
  onFinish: () => void;
  onClose: () => void;
}

function RateMenu({ rate, onChange }: { rate: number; onChange: (rate: number) => void }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const { anchorRef, openMenu, menuProps } = useMenu();
  const describeRate = (value: number) => ({ value: formatNumber(value) });
  return (
    <>
      <Touchable
        ref={anchorRef}
        aria-label={t("article.listen.speedLabel", describeRate(rate))}
        aria-haspopup="menu"
        feedback="highlight"
        onPress={openMenu}
        style={styles.rateButton}
      >
        <Text variant="label" isCentered maxFontSizeMultiplier={1.3}>
          {t("article.listen.rate", describeRate(rate))}
        </Text>
      </Touchable>
      <Menu
        {...menuProps}
        label={t("article.listen.speed")}
        items={RATES.map((value) => ({
          label: t("article.listen.rate", describeRate(value)),
          isSelected: value === rate,
          onPress: () => onChange(value),
        }))}
      />
    </>
  );
}

/** A phone that locks its screen suspends the app, and speech with it. */
function ScreenWakeLock() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Speaks the article for as long as it is mounted. */
export function ListenBar(props: ListenBarProps) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const { settings, changeSettings } = useReadingSettings();
  const [{ passages, narrator }] = useState(() => {
    const { item, blocks } = props.article;
    const passages = createPassages(item.title, blocks);
    const startIndex = findPassageIndex(passages, props.getStartOffset());
    const language = item.language ?? i18n.language;
    return { passages, narrator: createNarrator(passages, language, startIndex) };
  });
  const { status, passageIndex } = useStore(narrator.state);
  const isPlaying = status === "playing";
  const hasError = status === "noVoice" || status === "failed";
  const spokenOffset = hasError ? null : (passages[passageIndex]?.offset ?? null);
  const reportPassage = useEffectEvent(props.onPassageChange);
  const reportFinish = useEffectEvent(props.onFinish);

  useEffect(() => narrator.setRate(settings.speechRate), [narrator, settings.speechRate]);

  useEffect(() => {
    void narrator.play();
    return narrator.pause;
  }, [narrator]);

  useEffect(() => {
    reportPassage(spokenOffset);
    return () => reportPassage(null);
  }, [spokenOffset]);

  useEffect(() => {
    if (status === "finished") reportFinish();
  }, [status]);

  return (
    <>
      {isPlaying && <ScreenWakeLock />}
      {hasError && <Banner variant="error" message={t(`article.listen.${status}`)} />}
      <View role="toolbar" aria-label={t("article.listen.label")} style={styles.bar}>
        <View style={styles.side}>
          <RateMenu
            rate={settings.speechRate}
            onChange={(speechRate) => changeSettings({ speechRate })}
          />
        </View>
        <IconButton
          icon={SkipBack}
          label={t("article.listen.previous")}
          isDirectional
          onPress={() => narrator.skipPassages(-1)}
        />
        <IconButton
          icon={isPlaying ? Pause : Play}
          label={t(isPlaying ? "article.listen.pause" : "article.listen.play")}
          tone="inverse"
          size={20}
          isFilled
          onPress={() => (isPlaying ? narrator.pause() : void narrator.play())}
          style={styles.playButton}
        />
        <IconButton
          icon={SkipForward}
          label={t("article.listen.next")}
          isDirectional
          onPress={() => narrator.skipPassages(1)}
        />
        <View style={[styles.side, styles.endSide]}>
          <IconButton icon={X} label={t("article.listen.stop")} onPress={props.onClose} />
        </View>
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginHorizontal: -spacing.md,
    marginVertical: -spacing.xs,
  },
  side: { flex: 1, alignItems: "flex-start" },
  endSide: { alignItems: "flex-end" },
  playButton: { backgroundColor: colors.accent },
  rateButton: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
    borderRadius: radius.full,
  },
}));
