import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner, Button } from "@/components";
import type { Billing, Offer } from "@/services/billing/billing";
import { restoreUnlock, storeGrant } from "@/services/billing/unlock";
import { waitAtMost } from "@/services/scheduling";
import { useServices } from "@/services/ServicesContext";
import { createStyles } from "@/theme";

import { RedeemSheet } from "./RedeemSheet";
import { BILLING_TIMEOUT, useUnlockAction } from "./useUnlockAction";

async function loadOffer(billing: Billing): Promise<Offer | null> {
  let offer: Offer | null | undefined;
  await waitAtMost(
    billing.getOffer().then((result) => (offer = result)),
    BILLING_TIMEOUT,
  );
  if (offer === undefined) throw new Error(`getOffer exceeded ${BILLING_TIMEOUT} ms.`);
  return offer;
}

export function PurchaseActions() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { billing } = useServices();
  const [isRedeeming, setIsRedeeming] = useState(false);
  const offer = useQuery({
    queryKey: ["offer"],
    queryFn: () => loadOffer(billing),
    networkMode: "always",
    retry: false,
  });
  const request = useUnlockAction(async (services, kind: "purchase" | "restore") =>
    kind === "restore"
      ? restoreUnlock(services)
      : storeGrant(services.database, await services.billing.purchase()),
  );
  const pendingKind = request.isPending ? request.variables : null;
  const isBuyingUnavailable = offer.data === null;
  const redeemButton = (
    <Button
      label={t("purchase.redeem.title")}
      variant={isBuyingUnavailable ? "primary" : "text"}
      disabled={request.isPending}
      onPress={() => setIsRedeeming(true)}
    />
  );

  return (
    <View style={styles.actions}>
      {request.failureMessage ? <Banner variant="error" message={request.failureMessage} /> : null}
      {offer.isPending && <Button label={t("purchase.loadingOffer")} isLoading />}
      {offer.isLoadingError && (
        <Banner
          variant="error"
          message={t("purchase.offerFailed")}
          actionLabel={t("common.retry")}
          onAction={() => void offer.refetch()}
        />
      )}
      {offer.data && (
        <Button
          label={t("purchase.buy", { price: offer.data.displayPrice })}
          isLoading={pendingKind === "purchase"}
          disabled={request.isPending}
          onPress={() => request.mutate("purchase")}
        />
      )}
      {isBuyingUnavailable && <Banner variant="info" message={t("purchase.unavailable")} />}
      {isBuyingUnavailable && redeemButton}
      <View style={styles.links}>
        <Button
          label={t("purchase.restore")}
          variant="text"
          isLoading={pendingKind === "restore"}
          disabled={request.isPending}
          onPress={() => request.mutate("restore")}
        />
        {!isBuyingUnavailable && redeemButton}
      </View>
      <RedeemSheet isVisible={isRedeeming} onClose={() => setIsRedeeming(false)} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  actions: { gap: spacing.sm },
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
}));
