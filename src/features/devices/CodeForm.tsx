import { type Ref, useState } from "react";
import { useTranslation } from "react-i18next";
import { type TextInput, View } from "react-native";

import { Button, TextField } from "@/components";
import { createStyles } from "@/theme";

const MAX_CODE_LENGTH = 100;

interface CodeFormProps {
  inputRef?: Ref<TextInput>;
  label: string;
  hint: string;
  submitLabel: string;
  code: string;
  error: string | undefined;
  isSubmitting: boolean;
  onChangeCode: (code: string) => void;
  onSubmit: (code: string) => void;
}

/** The field and button for a pairing code or an offer code. */
export function CodeForm({ inputRef, ...props }: CodeFormProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isCodeMissing, setIsCodeMissing] = useState(false);

  function submitCode() {
    const code = props.code.trim();
    setIsCodeMissing(code === "");
    if (code !== "" && !props.isSubmitting) props.onSubmit(code);
  }

  return (
    <View style={styles.form}>
      <TextField
        ref={inputRef}
        label={props.label}
        hint={props.hint}
        error={isCodeMissing ? t("devices.codeRequired") : props.error}
        value={props.code}
        onChangeText={(code) => {
          setIsCodeMissing(false);
          props.onChangeCode(code);
        }}
        onSubmitEditing={submitCode}
        readOnly={props.isSubmitting}
        maxLength={MAX_CODE_LENGTH}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        enterKeyHint="go"
      />
      <Button label={props.submitLabel} isLoading={props.isSubmitting} onPress={submitCode} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({ form: { gap: spacing.lg } }));
