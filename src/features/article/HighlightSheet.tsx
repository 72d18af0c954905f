import { setStringAsync } from "expo-clipboard";
import Copy from "lucide-react-native/icons/copy";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Sheet, showToast, TextField, useSheetFieldFocus } from "@/components";
import type { Highlight } from "@/database/repositories/highlights";
import { deleteRecords, putRecords, updateRecord } from "@/database/repositories/records";
import { MAX_NOTE_LENGTH } from "@/domain/records/limits";
import { useUndoableAction } from "@/features/undo/useUndoableAction";
import { useAction } from "@/services/query/useAction";
import { createStyles } from "@/theme";

import { Quote } from "./Quote";

export interface OpenHighlight {
  highlight: Highlight;
  focusesNote: boolean;
}

interface HighlightSheetProps {
  /** Null hides the sheet. */
  target: OpenHighlight | null;
  onClose: () => void;
}

export function HighlightSheet({ target, onClose }: HighlightSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const inputRef = useSheetFieldFocus(target?.focusesNote ?? false);
  const [draft, setDraft] = useState<{ target: OpenHighlight | null; note: string } | null>(null);
  const storedNote = target?.highlight.note ?? "";
  const note = draft?.target === target ? draft.note : storedNote;
  const isDirty = note.trim() !== storedNote;

  const saveNote = useAction(
    ({ database }, { id }: Highlight) =>
      updateRecord(database, "highlight", id, { note: note.trim() }),
    { onSuccess: onClose },
  );
  const { mutate: removeHighlight } = useUndoableAction(async (database, highlight: Highlight) => {
    await deleteRecords(database, "highlight", [highlight.id]);
    onClose();
    return {
      message: t("article.highlight.removed"),
      undo: () => putRecords(database, "highlight", [{ ...highlight, note: note.trim() }]),
    };
  });
  const { mutate: copyQuote } = useAction(async (_services, { text }: Highlight) => {
    await setStringAsync(text);
    if (!isDirty) onClose();
    showToast({ message: t("article.highlight.copied") });
  });

  return (
    <Sheet
      isVisible={target !== null}
      onClose={onClose}
      title={t("article.highlight.title")}
      isDirty={isDirty}
      footer={
        target && (
          <Button
            label={t(isDirty ? "article.highlight.saveNote" : "common.done")}
            isLoading={saveNote.isPending}
            onPress={() => (isDirty ? saveNote.mutate(target.highlight) : onClose())}
          />
        )
      }
    >
      {target && (
        <View style={styles.content}>
          <Quote text={target.highlight.text} maxLineCount={4} />
          <TextField
            ref={inputRef}
            label={t("article.highlight.note")}
            placeholder={t("article.highlight.notePlaceholder")}
            multiline
            maxLength={MAX_NOTE_LENGTH}
            value={note}
            onChangeText={(text) => setDraft({ target, note: text })}
          />
          <View style={styles.actions}>
            <Button
              label={t("article.highlight.copy")}
              icon={Copy}
              variant="secondary"
              onPress={() => copyQuote(target.highlight)}
              style={styles.action}
            />
            <Button
              label={t("common.remove")}
              icon={Trash}
              variant="secondary"
              onPress={() => removeHighlight(target.highlight)}
              style={styles.action}
            />
          </View>
        </View>
      )}
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { gap: spacing.lg, marginBottom: -spacing.md },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  action: { flexGrow: 1 },
}));
