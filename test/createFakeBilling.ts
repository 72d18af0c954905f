import { FREE_ENTITLEMENT, type Entitlement } from "@/domain/entitlements/policy";
import { BillingError, type Billing } from "@/services/billing/billing";

export const FAKE_OFFER_CODE = "FAKE-UNLOCK";

export type FakeBillingOutcome = "sell" | "refuse" | "cancel" | "stall";

/** A store that answers each purchase and restore as `getOutcome` says at that moment. */
export function createFakeBilling(getOutcome: () => FakeBillingOutcome = () => "sell"): Billing {
  let entitlement = FREE_ENTITLEMENT;

  async function applyOutcome(): Promise<void> {
    const outcome = getOutcome();
    if (outcome === "stall") await new Promise(() => undefined);
    if (outcome === "refuse") throw new BillingError("refused");
    if (outcome === "cancel") throw new BillingError("cancelled");
  }

  function grantUnlock(source: Entitlement["source"]): Entitlement {
    entitlement = { unlocked: true, source, verifiedAt: Date.now() };
    return entitlement;
  }

  return {
    getOffer: async () => ({ displayPrice: "$14.99" }),
    purchase: () => applyOutcome().then(() => grantUnlock("purchase")),
    restore: () => applyOutcome().then(() => entitlement),
    async redeemCode(code) {
      if (code.trim().toUpperCase() !== FAKE_OFFER_CODE) throw new BillingError("invalidCode");
      return grantUnlock("offerCode");
    },
  };
}
