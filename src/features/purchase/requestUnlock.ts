import type { FreeTierLimit } from "@/domain/entitlements/policy";
import { navigationRef } from "@/features/navigation/navigationRef";
import { useSettingsStore } from "@/stores/settingsStore";

let resolveRequest: ((isUnlocked: boolean) => void) | null = null;

/** Opens Purchase for `limit`. Resolves when it closes, to whether the blocked action may run. */
export function requestUnlock(limit: FreeTierLimit): Promise<boolean> {
  resolveRequest?.(false);
  navigationRef.navigate("Purchase", { limit });
  return new Promise((resolve) => {
    resolveRequest = resolve;
  });
}

/** Called by the Purchase screen when it closes. */
export function settleUnlockRequest(): void {
  resolveRequest?.(useSettingsStore.getState().isUnlocked);
  resolveRequest = null;
}
