import { randomUUID } from "expo-crypto";
import { useEffect, useEffectEvent, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { announce, showToast } from "@/components";
import {
  addHighlight,
  type Highlight,
  QuoteTooLongError,
} from "@/database/repositories/highlights";
import { getPlainText } from "@/domain/content/blocks";
import { locateAnchors, type TextRange } from "@/domain/highlights/anchors";
import { MAX_QUOTE_LENGTH } from "@/domain/records/limits";
import { useFormatters } from "@/i18n/useFormatters";
import { useAction } from "@/services/query/useAction";

import type { Article } from "./articleQueries";
import type { HighlightMark } from "./document/types";
import type { OpenHighlight } from "./HighlightSheet";

/** Locates the stored `highlights` in the current text. `targetId` is the one to scroll to. */
export function useHighlighting(article: Article, highlights: Highlight[], targetId?: string) {
  const { item, blocks } = article;
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [sheetTarget, setSheetTarget] = useState<OpenHighlight | null>(null);
  const marks = useMemo(
    () =>
      locateAnchors(getPlainText(blocks), highlights).map(
        ({ id, startOffset, endOffset, note }): HighlightMark => ({
          id,
          startOffset,
          endOffset,
          hasNote: note !== "",
        }),
      ),
    [blocks, highlights],
  );
  const targetOffset = marks.find(({ id }) => id === targetId)?.startOffset;

  const isTargetLost =
    item.extractionState === "ok" &&
    targetOffset === undefined &&
    highlights.some(({ id }) => id === targetId);
  const reportLoss = useEffectEvent(() => showToast({ message: t("article.highlight.notFound") }));
  useEffect(() => {
    if (isTargetLost) reportLoss();
  }, [isTargetLost]);

  const { mutate: createHighlight } = useAction(
    ({ database }, { range }: { range: TextRange; opensNote: boolean }) =>
      addHighlight(database, { id: randomUUID(), item, plainText: getPlainText(blocks), range }),
    {
      onSuccess(highlight, { opensNote }) {
        if (!highlight) return;
        announce(t("article.highlight.added"));
        if (opensNote) setSheetTarget({ highlight, focusesNote: true });
      },
      onError: (error) =>
        showToast({
          message:
            error instanceof QuoteTooLongError
              ? t("article.highlight.tooLong", { limit: formatNumber(MAX_QUOTE_LENGTH) })
              : t("common.saveFailed"),
        }),
    },
  );

  function openHighlight(highlightId: string): void {
    const highlight = highlights.find(({ id }) => id === highlightId);
    if (highlight) setSheetTarget({ highlight, focusesNote: false });
  }

  const sheetProps = { target: sheetTarget, onClose: () => setSheetTarget(null) };
  return { marks, targetOffset, createHighlight, openHighlight, sheetProps };
}
