import type { Api } from "@/services/api/createApi";
import { ApiError } from "@/services/api/errors";
import { getResponseData } from "@/services/api/responses";

import { BillingError, type Billing } from "./billing";

/** Production billing has no store vendor: it sells nothing, and the server holds the codes. */
export function createServerBilling({ client }: Api): Billing {
  return {
    getOffer: async () => null,
    purchase: () => Promise.reject(new BillingError("refused")),
    restore: async () => getResponseData(await client.GET("/entitlement")),
    async redeemCode(code) {
      try {
        return getResponseData(await client.POST("/entitlement/redeem", { body: { code } }));
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        if (error.code === "codeInUse") throw new BillingError("refused");
        throw new BillingError(error.code === "rateLimited" ? "rateLimited" : "invalidCode");
      }
    },
  };
}
