import { type ReactNode, type Ref, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";

import { useDirection } from "@/i18n/direction";
import { createStyles, useTheme } from "@/theme";

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

interface InputBoxProps extends InputProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
}

/** The filled box that TextField and SearchField share. */
export function InputBox({ leading, trailing, isInvalid, style, ...props }: InputBoxProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const isRtl = useDirection() === "rtl";
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {leading}
      <TextInput
        placeholderTextColor={colors.placeholder}
        cursorColor={colors.accent}
        selectionHandleColor={colors.accent}
        keyboardAppearance={scheme}
        aria-invalid={isInvalid}
        {...props}
        style={[
          styles.input,
          !trailing && styles.endPadding,
          props.multiline && styles.multiline,
          isRtl && styles.rightAligned,
          style,
        ]}
        onFocus={(event) => {
          setIsFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          props.onBlur?.(event);
        }}
      />
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radius, text }) => ({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingStart: spacing.md,
    borderRadius: radius.field,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.fill,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    paddingHorizontal: 0,
    paddingVertical: 10,
    fontFamily: text.input.fontFamily,
    fontSize: text.input.fontSize,
    color: colors.ink,
  },
  endPadding: { marginEnd: spacing.md },
  multiline: { minHeight: 96, textAlignVertical: "top" },
  rightAligned: { textAlign: "right" },
}));
