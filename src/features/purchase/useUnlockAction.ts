import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";

import { showToast } from "@/components";
import { SECOND } from "@/domain/time";
import { ServerUnreachableError } from "@/services/api/errors";
import { BillingError } from "@/services/billing/billing";
import type { Services } from "@/services/createServices";
import { useAction } from "@/services/query/useAction";
import { waitAtMost } from "@/services/scheduling";
import { loadSettings } from "@/stores/settingsStore";

export const BILLING_TIMEOUT = 15 * SECOND;

type Outcome = "unlocked" | "notFound" | "timeout";

function describeError(error: Error, t: TFunction): string {
  if (error instanceof BillingError) return t(`purchase.outcome.${error.code}`);
  if (error instanceof ServerUnreachableError) return t("common.serverUnreachable");
  return t("purchase.outcome.failed");
}

/**
 * Runs `request`, which stores its result and resolves to whether that is an unlock. The timeout
 * ends only the wait, so an unlock that arrives later still takes effect.
 */
export function useUnlockAction<Variables = void>(
  request: (services: Services, variables: Variables) => Promise<boolean>,
) {
  const { t } = useTranslation();
  const action = useAction(
    async (services, variables: Variables): Promise<Outcome> => {
      let outcome: Outcome = "timeout";
      const task = request(services, variables).then(async (isUnlocked) => {
        await loadSettings(services.database);
        outcome = isUnlocked ? "unlocked" : "notFound";
        if (isUnlocked) showToast({ message: t("purchase.outcome.unlocked") });
      });
      await waitAtMost(task, BILLING_TIMEOUT);
      return outcome;
    },
    { onError: () => undefined },
  );

  function getFailureMessage(): string | undefined {
    if (action.error) return describeError(action.error, t);
    if (!action.data || action.data === "unlocked") return undefined;
    return t(`purchase.outcome.${action.data}`);
  }

  return { ...action, failureMessage: getFailureMessage() };
}
