import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import type { Item } from "@/domain/items/types";
import { useSessionRetry } from "@/features/browser/useSessionRetry";
import { useServices } from "@/services/ServicesContext";
import { useConnectionStatus } from "@/stores/connectionStore";

import type { LabeledAction, Notice } from "./document/types";

interface TextStatus {
  isLoading: boolean;
  /** Says why the full text is missing, and what to do. */
  notice: Notice | null;
}

/** Fetches a pending text, retries a failed one once per opening, and describes the outcome. */
export function useTextStatus(item: Item): TextStatus {
  const { t } = useTranslation();
  const { articles } = useServices();
  const isConnected = useConnectionStatus() === "connected";
  const isLoadingWithSession = useSessionRetry(item);
  const state = item.extractionState;
  const extraction = useQuery({
    queryKey: ["extraction", item.id],
    queryFn: () => articles.extractItem(item),
    enabled: isConnected && (state === "pending" || state === "failed"),
    networkMode: "always",
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  });

  if (state === "ok") return { isLoading: false, notice: null };
  if (isLoadingWithSession || (state === "pending" && isConnected && !extraction.isError)) {
    return { isLoading: true, notice: null };
  }

  const browse: LabeledAction = { id: "openInBrowser", label: t("article.actions.openInBrowser") };
  const retry: LabeledAction = { id: "reloadText", label: t("common.tryAgain") };
  const logIn: LabeledAction = { id: "logIn", label: t("article.actions.logIn") };
  const hasBrowser = Platform.OS !== "web";
  const notices = {
    pending: {
      title: t("article.notices.offline.title"),
      message: t("article.notices.offline.message"),
      actions: [retry, browse],
    },
    failed: {
      title: t("article.notices.failed.title"),
      message: t("article.notices.failed.message"),
      actions: [browse, retry],
    },
    blocked: {
      title: t("article.notices.blocked.title"),
      message: t(`article.notices.blocked.${hasBrowser ? "message" : "webMessage"}`, {
        name: item.sourceName,
      }),
      actions: hasBrowser ? [logIn, browse] : [browse],
    },
  };
  return { isLoading: false, notice: notices[state] };
}
