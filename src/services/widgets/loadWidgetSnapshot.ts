import type { TFunction } from "i18next";

import { getPaper } from "@/database/repositories/papers";
import { getEffectiveSettings } from "@/domain/entitlements/policy";
import { DEFAULT_PAPER_ID } from "@/domain/papers/paper";
import type { Settings } from "@/domain/settings";
import { getTranslator, i18n, resolveLanguage } from "@/i18n/i18n";
import { translateContentWarning } from "@/i18n/translateContentWarning";
import type { Services } from "@/services/createServices";
import type { PaperPreview } from "@/services/editions/editionService";
import { loadSettings, useSettingsStore } from "@/stores/settingsStore";
import { type ColorScheme, createTheme } from "@/theme";

import type { WidgetColors, WidgetSnapshot } from "./widgetSnapshot";

const APP_URL = "endpaper://";

type WidgetContent = Pick<WidgetSnapshot, "headline" | "detail" | "status" | "url">;

function describePaper(preview: PaperPreview, hasSources: boolean, t: TFunction): WidgetContent {
  const { editionId, stories, isFinished } = preview;
  const unreadStories = isFinished ? [] : stories.filter((story) => !story.isRead);
  const lead = unreadStories[0]?.lead;
  if (lead) {
    const query = editionId === null ? "" : `?editionId=${editionId}`;
    return {
      headline: lead.contentWarning ? translateContentWarning(lead.contentWarning, t) : lead.title,
      detail: lead.sourceName,
      status: t("widgets.unreadCount", { count: unreadStories.length }),
      url: `${APP_URL}article/${encodeURIComponent(lead.id)}${query}`,
    };
  }
  if (!hasSources) {
    return {
      headline: t("widgets.noSources"),
      detail: "",
      status: t("widgets.addSources"),
      url: `${APP_URL}add`,
    };
  }
  const isEmpty = stories.length === 0;
  return {
    headline: isEmpty ? t("widgets.nothingNew") : t("widgets.finished"),
    detail: isEmpty ? "" : t("widgets.storyCount", { count: stories.length }),
    status: t("widgets.openPaper"),
    url: APP_URL,
  };
}

function getWidgetColors(settings: Settings, systemScheme: ColorScheme): WidgetColors {
  // iOS 16 ignores the widget's own background, so the ink must follow the system's scheme.
  const { colors } = createTheme({ ...settings, theme: "system" }, systemScheme);
  const { surface, ink, secondaryInk, accent } = colors;
  return { surface, ink, secondaryInk, accent };
}

/** Describes the default paper as it would open now. Runs without any mounted screen. */
export async function loadWidgetSnapshot({
  database,
  editions,
}: Pick<Services, "database" | "editions">): Promise<WidgetSnapshot> {
  await loadSettings(database);
  const { settings: storedSettings, isUnlocked } = useSettingsStore.getState();
  const settings = getEffectiveSettings(storedSettings, isUnlocked);
  const language = resolveLanguage(settings.language);
  const t = getTranslator(language);
  const paper = await getPaper(database, DEFAULT_PAPER_ID);
  const preview = await editions.previewPaper(DEFAULT_PAPER_ID);
  return {
    ...describePaper(preview, Boolean(paper?.sourceIds.length), t),
    paperName: paper?.name || t("paper.defaultName"),
    isRightToLeft: i18n.dir(language) === "rtl",
    lightColors: getWidgetColors(settings, "light"),
    darkColors: getWidgetColors(settings, "dark"),
  };
}
