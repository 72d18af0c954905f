import type { Entitlement } from "@/domain/entitlements/policy";

export interface Offer {
  /** The price as the store formats it, with its currency. */
  displayPrice: string;
}

type BillingErrorCode = "cancelled" | "refused" | "invalidCode" | "rateLimited";

export class BillingError extends Error {
  constructor(readonly code: BillingErrorCode) {
    super(`The billing request failed with code "${code}"`);
    this.name = "BillingError";
  }
}

/** Sells and restores the one-off unlock. Methods reject with `BillingError` when declined. */
export interface Billing {
  /** Resolves to null when buying is unavailable. */
  getOffer(): Promise<Offer | null>;
  purchase(): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  redeemCode(code: string): Promise<Entitlement>;
}
