import { showToast } from "@/components";
import { isExternalUrl } from "@/domain/externalUrl";
import { i18n } from "@/i18n/i18n";
import { openExternally } from "@/services/links/systemLinks";

function reportFailure(): void {
  showToast({ message: i18n.t("article.actions.openFailed") });
}

/** Opens a web or mail address outside the app. Any other `url` is reported as a failure. */
export function openLink(url: string | null): void {
  if (url !== null && isExternalUrl(url)) openExternally(url).catch(reportFailure);
  else reportFailure();
}
