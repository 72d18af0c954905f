import type { Database } from "@/database/database";
import { getEntitlement } from "@/database/repositories/entitlement";
import { getPapers } from "@/database/repositories/papers";
import { canAddThemedPaper } from "@/domain/entitlements/policy";
import { requestUnlock } from "@/features/purchase/requestUnlock";

/** Resolves to whether a themed paper may be created, asking for the unlock at the free limit. */
export async function requestPaperCapacity(database: Database): Promise<boolean> {
  const [papers, { unlocked }] = await Promise.all([getPapers(database), getEntitlement(database)]);
  const themedPaperCount = papers.filter((paper) => paper.isThemed).length;
  return canAddThemedPaper(themedPaperCount, unlocked) || requestUnlock("papers");
}
