import { setStringAsync } from "expo-clipboard";
import Copy from "lucide-react-native/icons/copy";
import ExternalLink from "lucide-react-native/icons/external-link";
import Link from "lucide-react-native/icons/link";
import Pause from "lucide-react-native/icons/pause";
import Pencil from "lucide-react-native/icons/pencil";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  Button,
  IconButton,
  ListRow,
  NamePrompt,
  SectionHeader,
  showToast,
  SwitchRow,
} from "@/components";
import { updateRecord } from "@/database/repositories/records";
import { renameSource } from "@/database/repositories/sources";
import { MAX_NAME_LENGTH } from "@/domain/records/limits";
import { getSourceTitle } from "@/domain/sources/title";
import type { Source } from "@/domain/sources/types";
import { getDisplayHost, resolveUrl } from "@/domain/urls";
import { openLink } from "@/features/navigation/openLink";
import { useFormatters } from "@/i18n/useFormatters";
import { useAction } from "@/services/query/useAction";
import { useServices } from "@/services/ServicesContext";

import { getSourceSection } from "./sourceRows";
import { useRetrySource } from "./useSourceActions";

function LastFetchRow({ source }: { source: Source }) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const retry = useRetrySource();
  const { lastFetchedAt } = source;
  return (
    <ListRow
      icon={RefreshCw}
      title={t("sources.detail.lastFetch")}
      subtitle={
        lastFetchedAt === null ? t("sources.notFetched") : formatRelativeTime(lastFetchedAt)
      }
      trailing={
        getSourceSection(source) === "active" && (
          <Button
            label={t("sources.detail.checkNow")}
            variant="secondary"
            size="small"
            isLoading={retry.isPending}
            onPress={() => retry.mutate(source)}
          />
        )
      }
    />
  );
}

export function SourceSettings({ source, onDelete }: { source: Source; onDelete: () => void }) {
  const { t } = useTranslation();
  const { database } = useServices();
  const [isRenaming, setIsRenaming] = useState(false);
  const setPaused = useAction((_, isPaused: boolean) =>
    updateRecord(database, "source", source.id, { isPaused }),
  );
  const copyAddress = useAction(async () => {
    if (await setStringAsync(source.fetchUrl)) showToast({ message: t("sources.detail.copied") });
  });
  // A restored or synced record can hold any text, and only HTTP(S) addresses may be opened.
  const siteUrl = resolveUrl(source.siteUrl ?? "");

  return (
    <View>
      <SectionHeader title={t("navigation.settings")} />
      <ListRow icon={Pencil} title={t("common.rename")} onPress={() => setIsRenaming(true)} />
      <SwitchRow
        icon={Pause}
        title={t("sources.detail.pause")}
        subtitle={t("sources.detail.pauseHint")}
        value={source.isPaused}
        onValueChange={setPaused.mutate}
      />
      <LastFetchRow source={source} />
      <ListRow
        icon={Link}
        title={t("sources.detail.address")}
        subtitle={source.fetchUrl}
        trailing={
          <IconButton
            icon={Copy}
            label={t("sources.detail.copyAddress")}
            size={19}
            tone="secondary"
            onPress={() => copyAddress.mutate()}
            style={{ marginEnd: -12 }}
          />
        }
      />
      {siteUrl !== null && (
        <ListRow
          icon={ExternalLink}
          title={t("sources.detail.visitSite")}
          subtitle={getDisplayHost(siteUrl)}
          onPress={() => openLink(siteUrl)}
        />
      )}
      <ListRow
        icon={Trash}
        title={t("sources.detail.remove")}
        isDestructive
        hasDivider={false}
        onPress={onDelete}
      />
      <NamePrompt
        isVisible={isRenaming}
        onClose={() => setIsRenaming(false)}
        title={t("sources.detail.renameTitle")}
        initialValue={getSourceTitle(source)}
        inputProps={{ maxLength: MAX_NAME_LENGTH }}
        onSubmit={(title) => renameSource(database, source.id, title)}
      />
    </View>
  );
}
