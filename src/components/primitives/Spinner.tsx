import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { useTheme } from "@/theme";

export function Spinner({ label, size }: { label?: string; size?: "small" | "large" }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={label ?? t("common.loading")}
      size={size}
      color={colors.accent}
    />
  );
}
