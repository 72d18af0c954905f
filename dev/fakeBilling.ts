import { createFakeBilling, type FakeBillingOutcome } from "@test/createFakeBilling";

import type { Api } from "@/services/api/createApi";
import type { Billing } from "@/services/billing/billing";
import { createServerBilling } from "@/services/billing/serverBilling";

declare global {
  /** Set it in the developer console to choose how the fake store answers. */
  var fakeBillingOutcome: FakeBillingOutcome | undefined;
}

/** Sells through the fake store, and redeems codes on the dev server like production does. */
export function createDevBilling(api: Api): Billing {
  const store = createFakeBilling(() => globalThis.fakeBillingOutcome ?? "sell");
  const server = createServerBilling(api);
  return {
    ...store,
    redeemCode: server.redeemCode,
    async restore() {
      const purchase = await store.restore();
      return purchase.unlocked ? purchase : server.restore();
    },
  };
}
