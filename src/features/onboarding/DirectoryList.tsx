import { FlashList } from "@shopify/flash-list";
import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, ListRow, SectionHeader, useContentInsets } from "@/components";
import { removeMemberships } from "@/database/repositories/papers";
import type { DirectoryEntry } from "@/domain/directory/directory";
import type { Paper } from "@/domain/papers/paper";
import type { Source } from "@/domain/sources/types";
import { requestSourceCapacity } from "@/features/sources/requestSourceCapacity";
import { SOURCE_ICONS } from "@/features/sources/sourceKinds";
import { useDeleteSources } from "@/features/sources/useSourceActions";
import { useFormatters } from "@/i18n/useFormatters";
import { useAction } from "@/services/query/useAction";
import {
  createSourceDraft,
  createSourceFinder,
  followSources,
  type SourceDraft,
} from "@/services/sources/followSources";
import { createStyles } from "@/theme";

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
  const styles = useStyles();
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
      <ListRow
        role="checkbox"
        aria-checked={isAdded}
        icon={SOURCE_ICONS[draft.kind]}
        title={entry.title}
        subtitle={formatMetadata([
          showsCountry && getCountryName(entry.countryCode),
          t(`onboarding.topics.${entry.topic}`),
          getLanguageName(entry.language),
        ])}
        accessory={
          <View style={[styles.disc, isAdded && styles.addedDisc]}>
            <Icon icon={isAdded ? Check : Plus} size={18} tone={isAdded ? "inverse" : "accent"} />
          </View>
        }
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
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={useContentInsets()}
    />
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  disc: {
    width: 32,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.fill,
  },
  addedDisc: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
