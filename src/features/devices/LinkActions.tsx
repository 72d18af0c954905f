import { StackActions, useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components";
import { SECOND } from "@/domain/time";
import { useAction } from "@/services/query/useAction";

import { type PairingCode, PairingCodeSheet } from "./PairingCodeSheet";
import { DEVICES_QUERY_KEY } from "./useLinkedDevices";

export function EnterCodeButton({ variant }: { variant: "primary" | "secondary" }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t("devices.enterCode")}
      variant={variant}
      onPress={() => navigation.dispatch(StackActions.push("Devices", { mode: "join" }))}
    />
  );
}

export function ShowCodeButton() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const [pairingCode, setPairingCode] = useState<PairingCode | null>(null);
  const [isCodeVisible, setIsCodeVisible] = useState(false);
  const creation = useAction(
    async ({ sync }): Promise<PairingCode> => {
      // The joining device's first pull must find everything.
      await sync.syncNow();
      const devices = await sync.listDevices();
      queryClient.setQueryData(DEVICES_QUERY_KEY, devices);
      const { code, expiresInSeconds } = await sync.createPairingCode();
      const expiresAt = Date.now() + expiresInSeconds * SECOND;
      return { code, expiresAt, deviceIds: devices.map((device) => device.id) };
    },
    {
      onSuccess(nextCode) {
        setPairingCode(nextCode);
        setIsCodeVisible(true);
      },
    },
  );
  return (
    <>
      <Button
        label={t("devices.showCode")}
        isLoading={creation.isPending}
        onPress={() => creation.mutate()}
      />
      {pairingCode && (
        <PairingCodeSheet
          isVisible={isCodeVisible}
          pairingCode={pairingCode}
          isRenewing={creation.isPending}
          onRenew={() => creation.mutate()}
          onClose={() => setIsCodeVisible(false)}
        />
      )}
    </>
  );
}
