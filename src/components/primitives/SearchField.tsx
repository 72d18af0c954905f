import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";

import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { InputBox, type InputProps } from "./InputBox";

interface SearchFieldProps extends InputProps {
  /** The accessible name, and the placeholder unless one is given. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  isInvalid?: boolean;
}

export function SearchField({ label, ...props }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      leading={<Icon icon={Search} size={18} tone="secondary" />}
      trailing={
        props.value !== "" && (
          <IconButton
            icon={X}
            label={t("common.clear")}
            size={18}
            tone="secondary"
            onPress={() => props.onChangeText("")}
          />
        )
      }
      {...props}
    />
  );
}
