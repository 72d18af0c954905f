import ExternalLink from "lucide-react-native/icons/external-link";
import KeyRound from "lucide-react-native/icons/key-round";
import { useTranslation } from "react-i18next";

import { Button, EmptyState, Screen } from "@/components";
import { getDisplayHost } from "@/domain/urls";
import { openLink } from "@/features/navigation/openLink";

/** A web page cannot read another site's content or cookies, so the article opens in a new tab. */
export function SiteBrowser({ articleUrl }: { articleUrl: string }) {
  const { t } = useTranslation();
  return (
    <Screen title={t("browser.title")} isScrollable>
      <EmptyState
        icon={KeyRound}
        title={t("browser.unavailable.title", { host: getDisplayHost(articleUrl) })}
        message={t("browser.unavailable.message")}
      >
        <Button
          label={t("browser.openInBrowser")}
          icon={ExternalLink}
          onPress={() => openLink(articleUrl)}
        />
      </EmptyState>
    </Screen>
  );
}
