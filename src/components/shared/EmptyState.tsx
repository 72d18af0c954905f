import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CONTENT_WIDTHS, createStyles } from "@/theme";

import { Button } from "../primitives/Button";
import { Icon, type IconComponent } from "../primitives/Icon";
import { Text } from "../primitives/Text";
import { NewspaperDrawing } from "./NewspaperDrawing";

interface EmptyStateProps {
  title: string;
  message?: string;
  /** Without an icon, the newspaper drawing is shown. */
  icon?: IconComponent;
  /** Buttons, stacked at full width. */
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View aria-hidden style={[styles.picture, icon && styles.disc]}>
        {icon ? <Icon icon={icon} size={30} tone="accent" /> : <NewspaperDrawing />}
      </View>
      <Text variant={icon ? "leadHeadline" : "masthead"} headingLevel={2} isCentered>
        {title}
      </Text>
      {message ? (
        <Text variant="standfirst" tone="secondary" isCentered>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

interface ErrorStateProps extends Partial<EmptyStateProps> {
  onRetry: () => void;
}

export function ErrorState({ title, message, icon, onRetry, children }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={icon ?? CircleAlert}
      title={title ?? t("common.error.title")}
      message={message ?? t("common.error.message")}
    >
      <Button label={t("common.tryAgain")} onPress={() => onRetry()} />
      {children}
    </EmptyState>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  container: {
    flexGrow: 1,
    width: "100%",
    maxWidth: CONTENT_WIDTHS.narrow,
    alignSelf: "center",
    justifyContent: "center",
    gap: 6,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.xxxl,
  },
  picture: { alignSelf: "center", marginBottom: spacing.md },
  disc: { padding: spacing.gutter, borderRadius: radius.full, backgroundColor: colors.fill },
  actions: { marginTop: spacing.md, gap: 10 },
}));
