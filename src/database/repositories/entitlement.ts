import type { Database } from "@/database/database";
import { FREE_ENTITLEMENT, type Entitlement } from "@/domain/entitlements/policy";

import { getDeviceValue, setDeviceValue } from "./deviceValues";

/** The two grants are stored apart, so that a pull never removes what `Billing` granted. */
const ORIGINS = ["billing", "sync"] as const;

type Origin = (typeof ORIGINS)[number];

export function getOriginEntitlement(
  database: Database,
  origin: Origin,
): Promise<Entitlement | null> {
  return getDeviceValue<Entitlement>(database, `entitlement.${origin}`);
}

export async function getEntitlement(database: Database): Promise<Entitlement> {
  for (const origin of ORIGINS) {
    const entitlement = await getOriginEntitlement(database, origin);
    if (entitlement?.unlocked) return entitlement;
  }
  return FREE_ENTITLEMENT;
}

export async function setEntitlement(
  database: Database,
  origin: Origin,
  entitlement: Entitlement,
): Promise<void> {
  await setDeviceValue(database, `entitlement.${origin}`, entitlement);
  database.notifyChange("entitlement");
}
