import type { TFunction } from "i18next";

import { getItemMinutes } from "@/domain/editions/views";
import type { Item } from "@/domain/items/types";
import { useLanguage } from "@/i18n/useLanguage";

/** Returns a function that gives an item's language code, or null in the reader's language. */
export function useLanguageCode(): (item: Item) => string | null {
  const language = useLanguage();
  return (item) => (item.language === language ? null : (item.language?.toUpperCase() ?? null));
}

/** Returns "6 min read", or what stands in for an unknown length. */
export function getLengthLabel(
  item: Item,
  t: TFunction,
  length: "long" | "short" = "long",
): string | null {
  const minutes = getItemMinutes(item);
  if (minutes !== null) return t(`paper.length.${length}`, { count: minutes });
  if (item.kind === "video") return t("paper.length.video");
  if (item.extractionState === "blocked") return t("paper.length.blocked");
  return item.extractionState === "failed" ? t("paper.length.failed") : null;
}
