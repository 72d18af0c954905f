import type { TFunction } from "i18next";

import { UNSPECIFIED_CONTENT_WARNING } from "@/domain/providers/threads";

/** Translates the stored placeholder for a warning without text. An author's text is unchanged. */
export function translateContentWarning(contentWarning: string, t: TFunction): string {
  return contentWarning === UNSPECIFIED_CONTENT_WARNING
    ? t("paper.card.sensitiveContent")
    : contentWarning;
}
