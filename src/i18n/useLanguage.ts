import { useSyncExternalStore } from "react";

import { i18n } from "./i18n";

function subscribe(onChange: () => void): () => void {
  i18n.on("languageChanged", onChange);
  return () => i18n.off("languageChanged", onChange);
}

/** Returns the interface's language. It costs far less than `useTranslation`, per card of a list. */
export function useLanguage(): string {
  return useSyncExternalStore(subscribe, () => i18n.language);
}
