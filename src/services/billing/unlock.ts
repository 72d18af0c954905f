import type { Database } from "@/database/database";
import { getOriginEntitlement, setEntitlement } from "@/database/repositories/entitlement";
import type { Entitlement } from "@/domain/entitlements/policy";

import type { Billing } from "./billing";

interface UnlockDependencies {
  database: Database;
  billing: Billing;
}

/** Stores the result of a purchase or a redeemed code. Returns whether it is an unlock. */
export async function storeGrant(database: Database, entitlement: Entitlement): Promise<boolean> {
  if (entitlement.unlocked) await setEntitlement(database, "billing", entitlement);
  return entitlement.unlocked;
}

/**
 * Returns whether `billing` has an unlock. If it has none, the grant of an offer code ends, because
 * the code has moved to another scope. The grant of a store purchase never ends.
 */
export async function restoreUnlock({ database, billing }: UnlockDependencies): Promise<boolean> {
  const previousGrant = await getOriginEntitlement(database, "billing");
  const entitlement = await billing.restore();
  await database.transaction(async (transaction) => {
    const grant = await getOriginEntitlement(transaction, "billing");
    const isPurchased = grant?.unlocked && grant.source === "purchase";
    // A grant that was stored during the request is newer than the response.
    const isResponseStale = grant?.verifiedAt !== previousGrant?.verifiedAt;
    if (!isPurchased && !isResponseStale) await setEntitlement(transaction, "billing", entitlement);
  });
  return entitlement.unlocked;
}

/** Lets `billing` verify the offer code that it granted, once the server reports a locked scope. */
export async function verifyOfferCode(dependencies: UnlockDependencies): Promise<void> {
  const grant = await getOriginEntitlement(dependencies.database, "billing");
  if (!grant?.unlocked || grant.source !== "offerCode") return;
  const scopeEntitlement = await getOriginEntitlement(dependencies.database, "sync");
  if (scopeEntitlement?.unlocked === false) await restoreUnlock(dependencies);
}
