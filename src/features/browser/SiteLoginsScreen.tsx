import KeyRound from "lucide-react-native/icons/key-round";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";

import {
  Button,
  confirmAction,
  EmptyState,
  ErrorState,
  ListRow,
  ListSkeleton,
  Screen,
  showToast,
  Text,
} from "@/components";
import { listSiteSessions, type SiteSession } from "@/database/repositories/siteSessions";
import { useFormatters } from "@/i18n/useFormatters";
import { useAction } from "@/services/query/useAction";
import { useDatabaseQuery } from "@/services/query/useDatabaseQuery";
import { forgetAllSiteSessions, forgetSiteSession } from "@/services/siteSessions/siteSessions";
import { createStyles } from "@/theme";

function SiteLoginRow({ session }: { session: SiteSession }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const { domain } = session;
  const forget = useAction(({ database }) => forgetSiteSession(database, session), {
    onSuccess: () => showToast({ message: t("browser.logins.forgotten", { domain }) }),
    onError: () => showToast({ message: t("browser.logins.forgetFailed") }),
  });

  async function confirmForget(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("browser.logins.forgetTitle", { domain }),
      message: t("browser.logins.forgetMessage"),
      confirmLabel: t("browser.logins.forget"),
      isDestructive: true,
    });
    if (isConfirmed) forget.mutate();
  }

  return (
    <ListRow
      icon={KeyRound}
      title={domain}
      subtitle={t("browser.logins.savedOn", { date: formatShortDate(session.updatedAt) })}
      trailing={
        <Button
          label={t("browser.logins.forget")}
          aria-label={t("browser.logins.forgetLabel", { domain })}
          variant="secondary"
          size="small"
          isLoading={forget.isPending}
          onPress={() => void confirmForget()}
        />
      }
    />
  );
}

/** Also offered without any login, because an abandoned login leaves cookies but no record. */
function ClearCookiesButton() {
  const { t } = useTranslation();
  const clearAll = useAction(({ database }) => forgetAllSiteSessions(database), {
    onSuccess: () => showToast({ message: t("browser.logins.cleared") }),
    onError: () => showToast({ message: t("browser.logins.clearAllFailed") }),
  });

  async function confirmClear(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("browser.logins.clearAllTitle"),
      message: t("browser.logins.clearAllMessage"),
      confirmLabel: t("common.clear"),
      isDestructive: true,
    });
    if (isConfirmed) clearAll.mutate();
  }

  return (
    <Button
      label={t("browser.logins.clearAll")}
      variant="destructive"
      isLoading={clearAll.isPending}
      onPress={() => void confirmClear()}
    />
  );
}

export function SiteLoginsScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const query = useDatabaseQuery({
    queryKey: ["siteSessions"],
    topics: ["siteSessions"],
    read: listSiteSessions,
  });
  const hasBuiltInBrowser = Platform.OS !== "web";

  function renderContent() {
    if (query.isPending) return <ListSkeleton rowCount={3} />;
    if (query.isError) return <ErrorState onRetry={() => void query.refetch()} />;
    if (query.data.length === 0) {
      return (
        <EmptyState
          icon={KeyRound}
          title={t("browser.logins.emptyTitle")}
          message={t(
            hasBuiltInBrowser ? "browser.logins.emptyMessage" : "browser.logins.webMessage",
          )}
        >
          {hasBuiltInBrowser && <ClearCookiesButton />}
        </EmptyState>
      );
    }
    return (
      <View style={styles.sections}>
        <Text tone="secondary">{t("browser.logins.introduction")}</Text>
        <View>
          {query.data.map((session) => (
            <SiteLoginRow key={session.domain} session={session} />
          ))}
        </View>
        <ClearCookiesButton />
      </View>
    );
  }

  return (
    <Screen title={t("browser.logins.title")} isScrollable>
      {renderContent()}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({ sections: { gap: spacing.lg } }));
