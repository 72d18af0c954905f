import type { Database } from "@/database/database";
import { getEntitlement } from "@/database/repositories/entitlement";
import { getSources } from "@/database/repositories/sources";
import { canAddSource } from "@/domain/entitlements/policy";
import { requestUnlock } from "@/features/purchase/requestUnlock";
import { createSourceFinder } from "@/services/sources/followSources";

/** Resolves to whether `candidates` may be followed, asking for the unlock if they do not fit. */
export async function requestSourceCapacity(
  database: Database,
  candidates: { url: string }[],
): Promise<boolean> {
  const [sources, { unlocked }] = await Promise.all([
    getSources(database),
    getEntitlement(database),
  ]);
  const findSource = createSourceFinder(sources);
  const newCount = candidates.filter(({ url }) => !findSource(url)).length;
  const isAllowed = newCount === 0 || canAddSource(sources.length + newCount - 1, unlocked);
  return isAllowed || requestUnlock("sources");
}
