import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useId, useState } from "react";
import { type FieldValues, useController, type UseControllerProps } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createStyles } from "@/theme";

import { ErrorText } from "./ErrorText";
import { IconButton } from "./IconButton";
import { InputBox, type InputProps } from "./InputBox";
import { Text } from "./Text";

export interface TextFieldProps extends InputProps {
  label: string;
  error?: string;
  hint?: string;
  /** Masks the text and adds a button that reveals it. */
  isSecure?: boolean;
}

export function TextField({ label, error, hint, isSecure, ...inputProps }: TextFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const descriptionId = useId();
  const [isRevealed, setIsRevealed] = useState(false);
  const description = error || hint;

  return (
    <View style={styles.field}>
      <Text variant="control" aria-hidden>
        {label}
      </Text>
      <InputBox
        aria-label={label}
        aria-describedby={description ? descriptionId : undefined}
        accessibilityHint={description}
        isInvalid={Boolean(error)}
        {...(isSecure && {
          secureTextEntry: !isRevealed,
          autoCapitalize: "none",
          autoCorrect: false,
          trailing: (
            <IconButton
              icon={isRevealed ? EyeOff : Eye}
              label={t(isRevealed ? "common.hidePassword" : "common.showPassword")}
              size={20}
              tone="secondary"
              onPress={() => setIsRevealed(!isRevealed)}
            />
          ),
        })}
        {...inputProps}
      />
      {error ? <ErrorText id={descriptionId} message={error} /> : null}
      {hint && !error ? (
        <Text id={descriptionId} variant="metadata" tone="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

type FormTextFieldProps<Values extends FieldValues, Output> = Pick<
  UseControllerProps<Values, UseControllerProps<Values>["name"], Output>,
  "control" | "name"
> &
  Omit<TextFieldProps, "value" | "onChangeText" | "onBlur" | "ref">;

/** Shows the field's validation message as it is, so schemas must hold translated messages. */
export function FormTextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={String(value ?? "")}
      onChangeText={onChange}
      onBlur={onBlur}
      error={props.error ?? fieldState.error?.message}
    />
  );
}

const useStyles = createStyles(() => ({ field: { gap: 6 } }));
