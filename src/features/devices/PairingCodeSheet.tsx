import { setStringAsync } from "expo-clipboard";
import Check from "lucide-react-native/icons/check";
import Copy from "lucide-react-native/icons/copy";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { announce, Button, Sheet, showToast, Text } from "@/components";
import { SECOND } from "@/domain/time";
import { useAction } from "@/services/query/useAction";
import { createStyles } from "@/theme";

import { useLinkedDevices } from "./useLinkedDevices";

const JOIN_POLL_INTERVAL = 2 * SECOND;

export interface PairingCode {
  code: string;
  expiresAt: number;
  /** The devices that were linked when the code was issued. */
  deviceIds: string[];
}

interface PairingCodeViewProps {
  pairingCode: PairingCode;
  isRenewing: boolean;
  onRenew: () => void;
  onClose: () => void;
}

function useRemainingSeconds(expiresAt: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), SECOND / 2);
    return () => clearInterval(timer);
  }, []);
  return Math.max(0, Math.ceil((expiresAt - now) / SECOND));
}

function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

function ActiveCode({ pairingCode, onClose }: PairingCodeViewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { code, deviceIds } = pairingCode;
  const groupedCode = `${code.slice(0, code.length / 2)}-${code.slice(code.length / 2)}`;
  const copying = useAction(() => setStringAsync(groupedCode), {
    onSuccess: (isCopied) => isCopied && announce(t("devices.code.copied")),
  });
  const joinedName = useLinkedDevices(JOIN_POLL_INTERVAL).data?.find(
    (device) => !deviceIds.includes(device.id),
  )?.name;

  const reportJoin = useEffectEvent((name: string) => {
    showToast({ message: t("devices.code.joined", { name }) });
    onClose();
  });
  useEffect(() => {
    if (joinedName !== undefined) reportJoin(joinedName);
  }, [joinedName]);

  return (
    <>
      <Text tone="secondary">{t("devices.code.instructions")}</Text>
      <View style={styles.codeBox}>
        <Text variant="title" selectable isCentered maxFontSizeMultiplier={1.2} style={styles.code}>
          {groupedCode}
        </Text>
      </View>
      <Button
        label={t(copying.data ? "devices.code.copied" : "devices.code.copy")}
        icon={copying.data ? Check : Copy}
        variant="secondary"
        onPress={() => copying.mutate()}
      />
    </>
  );
}

function PairingCodeView(props: PairingCodeViewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const remainingSeconds = useRemainingSeconds(props.pairingCode.expiresAt);
  if (remainingSeconds === 0) {
    return (
      <View style={styles.content}>
        <Text role="alert">{t("devices.code.expired")}</Text>
        <Button
          label={t("devices.code.renew")}
          isLoading={props.isRenewing}
          onPress={props.onRenew}
        />
      </View>
    );
  }
  return (
    <View style={styles.content}>
      <ActiveCode {...props} />
      <Text role="timer" variant="metadata" tone="secondary" isCentered style={styles.countdown}>
        {t("devices.code.countdown", { time: formatCountdown(remainingSeconds) })}
      </Text>
    </View>
  );
}

type PairingCodeSheetProps = PairingCodeViewProps & { isVisible: boolean };

export function PairingCodeSheet({ isVisible, ...props }: PairingCodeSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet isVisible={isVisible} onClose={props.onClose} title={t("devices.code.title")}>
      <PairingCodeView key={props.pairingCode.code} {...props} />
    </Sheet>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  content: { gap: spacing.md },
  codeBox: {
    paddingVertical: spacing.xl,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.rule,
  },
  code: { fontSize: 30, lineHeight: 38, letterSpacing: 2, writingDirection: "ltr" },
  countdown: { fontVariant: ["tabular-nums"] },
}));
