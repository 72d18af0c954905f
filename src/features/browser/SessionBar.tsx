import ArrowLeft from "lucide-react-native/icons/arrow-left";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button, ErrorText, IconButton, Text } from "@/components";
import { MAX_PAGE_MEGABYTES } from "@/services/siteSessions/pageCapture";
import { CONTENT_WIDTHS, createStyles, SPACING } from "@/theme";

import type { CaptureOutcome } from "./useSessionCapture";

interface SessionBarProps {
  domain: string;
  /** The result of the last capture, if there was one. */
  outcome: CaptureOutcome | undefined;
  isCapturing: boolean;
  canGoBack: boolean;
  onGoBack: () => void;
  onUseSession: () => void;
}

export function SessionBar(props: SessionBarProps) {
  const { domain, outcome, isCapturing, canGoBack, onGoBack, onUseSession } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.md;

  return (
    <View style={[styles.bar, { paddingBottom }]}>
      {outcome && outcome !== "ok" ? (
        <ErrorText message={t(`browser.captureError.${outcome}`, { limit: MAX_PAGE_MEGABYTES })} />
      ) : (
        <Text variant="metadata" tone="secondary" isCentered>
          {t("browser.hint", { domain })}
        </Text>
      )}
      <View style={styles.controls}>
        <IconButton
          icon={ArrowLeft}
          label={t("browser.previousPage")}
          isDirectional
          disabled={!canGoBack}
          onPress={onGoBack}
        />
        <Button
          label={t("browser.useSession")}
          isLoading={isCapturing}
          onPress={onUseSession}
          style={styles.mainButton}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  bar: {
    alignItems: "center",
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
  controls: {
    width: "100%",
    maxWidth: CONTENT_WIDTHS.narrow,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
  mainButton: { flex: 1 },
}));
