import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import FileDown from "lucide-react-native/icons/file-down";
import FileUp from "lucide-react-native/icons/file-up";
import Lock from "lucide-react-native/icons/lock";
import Plus from "lucide-react-native/icons/plus";
import Rss from "lucide-react-native/icons/rss";
import Search from "lucide-react-native/icons/search";
import Trash from "lucide-react-native/icons/trash";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import {
  Banner,
  Button,
  EmptyState,
  IconButton,
  MenuButton,
  Screen,
  SearchField,
  SectionHeader,
  useContentInsets,
} from "@/components";
import type { Source } from "@/domain/sources/types";
import { useMailboxStatus } from "@/features/mail/useMailboxStatus";
import { createStyles } from "@/theme";

import { SEARCHABLE_LIST_PROPS } from "./searchableListProps";
import { SourceCounter } from "./SourceCounter";
import { SourceRow } from "./SourceRow";
import { createSourceRows } from "./sourceRows";
import { type SourcesAndPapers, SourcesAndPapersLoader } from "./SourcesAndPapersLoader";
import { MIN_SEARCHABLE_SOURCE_COUNT, useFilteredSources } from "./useFilteredSources";
import { useDeleteSources, useExportOpml } from "./useSourceActions";

export function SourcesScreen() {
  const { t } = useTranslation();
  return (
    <SourcesAndPapersLoader title={t("navigation.sources")}>
      {(data) => (data.sources.length > 0 ? <SourcesView {...data} /> : <EmptySources />)}
    </SourcesAndPapersLoader>
  );
}

function EmptySources() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t("navigation.sources")} isScrollable>
      <EmptyState icon={Rss} title={t("sources.empty.title")} message={t("sources.empty.message")}>
        <Button label={t("onboarding.title")} onPress={() => navigation.navigate("AddSources")} />
        <Button
          label={t("onboarding.import.title")}
          variant="secondary"
          onPress={() => navigation.navigate("ImportOpml")}
        />
      </EmptyState>
    </Screen>
  );
}

function SourcesActions({ sources }: { sources: Source[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const exportOpml = useExportOpml();
  const deleteSources = useDeleteSources();
  // Undo cannot restore a mailbox's password, so the mailbox is disconnected on its own screen.
  const feeds = sources.filter((source) => source.kind !== "newsletter");
  const overLimitIds = feeds.filter((source) => source.isOverLimit).map((source) => source.id);
  return (
    <>
      <IconButton
        icon={Plus}
        label={t("onboarding.title")}
        onPress={() => navigation.navigate("AddSources")}
      />
      <MenuButton
        label={t("common.more")}
        items={[
          {
            label: t("onboarding.import.title"),
            icon: FileUp,
            onPress: () => navigation.navigate("ImportOpml"),
          },
          {
            label: t("sources.export"),
            icon: FileDown,
            disabled: feeds.length === 0,
            onPress: () => exportOpml.mutate(),
          },
          overLimitIds.length > 0 && {
            label: t("sources.overLimit.remove"),
            icon: Trash,
            isDestructive: true,
            hasDividerAbove: true,
            onPress: () => deleteSources.mutate(overLimitIds),
          },
        ]}
      />
    </>
  );
}

function SourcesView({ sources, papers }: SourcesAndPapers) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const [query, setQuery] = useState("");
  const isMailboxFailing = useMailboxStatus()?.needsAttention ?? false;
  const filteredSources = useFilteredSources(sources, query);
  const rows = useMemo(
    () => createSourceRows(filteredSources, isMailboxFailing),
    [filteredSources, isMailboxFailing],
  );
  const overLimitCount = sources.filter((source) => source.isOverLimit).length;

  return (
    <Screen
      title={t("navigation.sources")}
      actions={<SourcesActions sources={sources} />}
      subheader={
        (sources.length >= MIN_SEARCHABLE_SOURCE_COUNT || query !== "") && (
          <SearchField label={t("sources.search")} value={query} onChangeText={setQuery} />
        )
      }
    >
      <FlashList
        data={rows}
        keyExtractor={(row) => (typeof row === "string" ? row : row.id)}
        getItemType={(row) => typeof row}
        renderItem={({ item: row }) =>
          typeof row === "string" ? (
            <SectionHeader title={t(`sources.sections.${row}`)} />
          ) : (
            <SourceRow source={row} papers={papers} />
          )
        }
        ListHeaderComponent={
          query === "" ? (
            <>
              <SourceCounter sourceCount={sources.length} />
              {overLimitCount > 0 && (
                <Banner
                  variant="info"
                  icon={Lock}
                  message={t("sources.overLimit.notice", { count: overLimitCount })}
                  style={styles.notice}
                />
              )}
            </>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon={Search}
            title={t("sources.noMatch.title")}
            message={t("sources.noMatch.message")}
          >
            <Button
              label={t("onboarding.title")}
              variant="secondary"
              onPress={() => navigation.navigate("AddSources")}
            />
          </EmptyState>
        }
        {...SEARCHABLE_LIST_PROPS}
        contentContainerStyle={useContentInsets()}
      />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({ notice: { marginTop: spacing.lg } }));
