import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useRef } from "react";

import { i18n } from "@/i18n/i18n";

import { guardPageUnload } from "./guardPageUnload";
import { confirmAction } from "./overlayStore";

export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: i18n.t("common.discard.title"),
    message: i18n.t("common.discard.message"),
    confirmLabel: i18n.t("common.discard.confirm"),
    cancelLabel: i18n.t("common.discard.cancel"),
    isDestructive: true,
  });
}

/**
 * Asks before the screen is removed while `isDirty`. After a successful save, call the returned
 * `allowRemoval` before navigating away.
 */
export function useDiscardGuard(isDirty: boolean): { allowRemoval: () => void } {
  const navigation = useNavigation();
  const isRemovalAllowed = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isRemovalAllowed.current) return navigation.dispatch(data.action);
    void confirmDiscard().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  useEffect(() => {
    if (!isDirty) return;
    isRemovalAllowed.current = false;
    return guardPageUnload();
  }, [isDirty]);

  return {
    allowRemoval: () => {
      isRemovalAllowed.current = true;
    },
  };
}
