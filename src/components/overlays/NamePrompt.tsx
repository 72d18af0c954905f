import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../primitives/Button";
import { TextField, type TextFieldProps } from "../primitives/TextField";
import { Sheet } from "./Sheet";
import { useSheetFieldFocus } from "./useSheetFieldFocus";

interface NamePromptProps {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  label?: string;
  initialValue?: string;
  submitLabel?: string;
  /** Returns a translated message for invalid text. By default, only empty text is invalid. */
  validate?: (text: string) => string | undefined;
  /** Receives the trimmed text. The sheet closes on success and shows an error on rejection. */
  onSubmit: (text: string) => unknown;
  inputProps?: Omit<TextFieldProps, "label" | "value" | "onChangeText" | "error">;
}

export function NamePrompt(props: NamePromptProps) {
  const { isVisible, onClose, initialValue = "" } = props;
  const { t } = useTranslation();
  const inputRef = useSheetFieldFocus(isVisible);
  const [text, setText] = useState(initialValue);
  const [error, setError] = useState<string>();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [wasVisible, setWasVisible] = useState(isVisible);

  if (isVisible !== wasVisible) {
    setWasVisible(isVisible);
    setText(initialValue);
    setError(undefined);
  }

  async function submitText() {
    if (isSubmitting || !isVisible) return;
    const trimmedText = text.trim();
    const requiredError = trimmedText === "" ? t("common.nameRequired") : undefined;
    const validationError = props.validate ? props.validate(trimmedText) : requiredError;
    setError(validationError);
    if (validationError) return;
    setIsSubmitting(true);
    try {
      await props.onSubmit(trimmedText);
      onClose();
    } catch {
      setError(t("common.saveFailed"));
    } finally {
      setIsSubmitting(false);
    }
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={props.title}
      isDirty={text.trim() !== initialValue.trim()}
      footer={
        <Button
          label={props.submitLabel ?? t("common.save")}
          isLoading={isSubmitting}
          onPress={submitText}
        />
      }
    >
      <TextField
        {...(!props.inputProps?.multiline && { enterKeyHint: "done", onSubmitEditing: submitText })}
        {...props.inputProps}
        ref={inputRef}
        label={props.label ?? t("common.name")}
        value={text}
        error={error}
        onChangeText={(nextText) => {
          setText(nextText);
          setError(undefined);
        }}
      />
    </Sheet>
  );
}
