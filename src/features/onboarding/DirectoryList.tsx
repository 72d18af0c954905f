import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { SectionHeader, useContentInsets } from "@/components";
import { removeMemberships } from "@/database/repositories/papers";
import type { DirectoryEntry } from "@/domain/directory/directory";
import type { Paper } from "@/domain/papers/paper";
import type { Source } from "@/domain/sources/types";
import { requestSourceCapacity } from "@/features/sources/requestSourceCapacity";
import { SEARCHABLE_LIST_PROPS } from "@/features/sources/searchableListProps";
import { SourceToggleRow } from "@/features/sources/SourceToggleRow";
import { useDeleteSources } from "@/features/sources/useSourceActions";
import { useFormatters } from "@/i18n/useFormatters";
import { useAction } from "@/services/query/useAction";
import {
  createSourceDraft,
  createSourceFinder,
  followSources,
  type SourceDraft,
} from "@/services/sources/followSources";

import { type DirectoryRow, getCountryName } from "./directoryRows";
import { getLanguageName } from "./languageNames";

interface DirectoryListProps {
  rows: DirectoryRow[];
  sources: Source[];
  /** For a themed paper, a row toggles its membership; otherwise, whether it is followed at all. */
  paper: Paper;
  showsCountry: boolean;
  header: ReactElement;
  footer: ReactElement | null;
}

export function DirectoryList(props: DirectoryListProps) {
  const { rows, sources, paper, showsCountry } = props;
  const { t } = useTranslation();
  const { formatMetadata } = useFormatters();
  const findSource = useMemo(() => createSourceFinder(sources), [sources]);
  const follow = useAction(async ({ database }, draft: SourceDraft) => {
    if (await requestSourceCapacity(database, [draft])) {
      await followSources(database, [draft], [paper.id]);
    }
  });
  const unassign = useAction(({ database }, sourceId: string) =>
    removeMemberships(database, [{ paperId: paper.id, sourceId }]),
  );
  const deleteSources = useDeleteSources();

  function renderEntry(entry: DirectoryEntry) {
    const draft = createSourceDraft(entry);
    const source = findSource(draft.url);
    const isAdded =
      source !== undefined && (!paper.isThemed || paper.sourceIds.includes(source.id));

    function toggleEntry() {
      if (!isAdded) follow.mutate(draft);
      else if (paper.isThemed) unassign.mutate(source.id);
      else deleteSources.mutate([source.id]);
    }

    return (
      <SourceToggleRow
        kind={draft.kind}
        isChecked={isAdded}
        title={entry.title}
        subtitle={formatMetadata([
          showsCountry && getCountryName(entry.countryCode, t),
          t(`onboarding.topics.${entry.topic}`),
          getLanguageName(entry.language),
        ])}
        onPress={toggleEntry}
      />
    );
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => (typeof row === "string" ? row : row.feedUrl)}
      getItemType={(row) => typeof row}
      renderItem={({ item: row }) =>
        typeof row === "string" ? <SectionHeader title={row} /> : renderEntry(row)
      }
      ListHeaderComponent={props.header}
      ListFooterComponent={props.footer}
      {...SEARCHABLE_LIST_PROPS}
      contentContainerStyle={useContentInsets()}
    />
  );
}
