import type { ComponentProps } from "react";

import { ShelfPickerSheet } from "@/features/library/ShelfPickerSheet";
import { ReadingPanel } from "@/features/reading/ReadingPanel";
import { VersionsSheet } from "@/features/stories/VersionsSheet";

import type { Article } from "./articleQueries";
import { HighlightSheet } from "./HighlightSheet";

export type SheetName = "panel" | "shelves" | "versions";

interface ArticleSheetsProps {
  article: Article;
  openSheet: SheetName | null;
  highlightSheet: ComponentProps<typeof HighlightSheet>;
  onSelectVersion: (itemId: string) => void;
  onClose: () => void;
}

export function ArticleSheets({ article, openSheet, onClose, ...props }: ArticleSheetsProps) {
  return (
    <>
      <ReadingPanel isVisible={openSheet === "panel"} onClose={onClose} />
      <ShelfPickerSheet item={article.item} isVisible={openSheet === "shelves"} onClose={onClose} />
      <VersionsSheet
        isVisible={openSheet === "versions"}
        versions={article.versions}
        onSelect={({ id }) => props.onSelectVersion(id)}
        onClose={onClose}
      />
      <HighlightSheet {...props.highlightSheet} />
    </>
  );
}
