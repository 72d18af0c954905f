import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Sheet, useSheetFieldFocus } from "@/components";
import { CodeForm } from "@/features/devices/CodeForm";
import { storeGrant } from "@/services/billing/unlock";

import { useUnlockAction } from "./useUnlockAction";

export function RedeemSheet({ isVisible, onClose }: { isVisible: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  // The code outlives the sheet, so closing it loses nothing.
  const [code, setCode] = useState("");
  const inputRef = useSheetFieldFocus(isVisible);
  const redemption = useUnlockAction(async ({ billing, database }, enteredCode: string) =>
    storeGrant(database, await billing.redeemCode(enteredCode)),
  );
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={t("purchase.redeem.title")}>
      <CodeForm
        inputRef={inputRef}
        label={t("purchase.redeem.label")}
        hint={t("purchase.redeem.hint")}
        submitLabel={t("purchase.redeem.submit")}
        code={code}
        error={redemption.failureMessage}
        isSubmitting={redemption.isPending}
        onChangeCode={(nextCode) => {
          setCode(nextCode);
          redemption.reset();
        }}
        onSubmit={redemption.mutate}
      />
    </Sheet>
  );
}
