import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, SearchField, SectionHeader, Text, useContentInsets } from "@/components";
import { getSourceTitle } from "@/domain/sources/title";
import type { Source } from "@/domain/sources/types";
import { getDisplayHost } from "@/domain/urls";
import { SEARCHABLE_LIST_PROPS } from "@/features/sources/searchableListProps";
import { SourceToggleRow } from "@/features/sources/SourceToggleRow";
import {
  MIN_SEARCHABLE_SOURCE_COUNT,
  useFilteredSources,
} from "@/features/sources/useFilteredSources";
import { createStyles } from "@/theme";

interface SourceChecklistProps {
  sources: Source[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
  /** The form's other fields, which scroll with the list. */
  children: ReactNode;
}

export function SourceChecklist({
  sources,
  selectedIds,
  onChange,
  children,
}: SourceChecklistProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const [query, setQuery] = useState("");
  const filteredSources = useFilteredSources(sources, query);
  const selectedIdSet = new Set(selectedIds);
  const isSelected = (source: Source) => selectedIdSet.has(source.id);
  const isAllSelected = filteredSources.every(isSelected);

  function setSelected(changedSources: Source[], shouldSelect: boolean) {
    const nextIds = new Set(selectedIds);
    for (const { id } of changedSources) {
      if (shouldSelect) nextIds.add(id);
      else nextIds.delete(id);
    }
    // Sorted, so that a change that was toggled back does not leave the form dirty.
    onChange([...nextIds].sort());
  }

  const header = (
    <View>
      {children}
      <SectionHeader
        title={t("papers.editor.sources", {
          selectedCount: sources.filter(isSelected).length,
          totalCount: sources.length,
        })}
        style={styles.header}
        trailing={
          filteredSources.length > 0 && (
            <Button
              label={t(isAllSelected ? "papers.editor.selectNone" : "papers.editor.selectAll")}
              variant="text"
              size="small"
              onPress={() => setSelected(filteredSources, !isAllSelected)}
              style={styles.selectAll}
            />
          )
        }
      />
      {sources.length >= MIN_SEARCHABLE_SOURCE_COUNT && (
        <SearchField label={t("sources.search")} value={query} onChangeText={setQuery} />
      )}
    </View>
  );

  return (
    <FlashList
      data={filteredSources}
      keyExtractor={(source) => source.id}
      renderItem={({ item: source }) => (
        <SourceToggleRow
          kind={source.kind}
          title={getSourceTitle(source)}
          subtitle={getDisplayHost(source.url)}
          isChecked={isSelected(source)}
          onPress={() => setSelected([source], !isSelected(source))}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Text tone="secondary" style={styles.empty}>
          {t(sources.length === 0 ? "papers.editor.noSources" : "sources.noMatch.title")}
        </Text>
      }
      ListFooterComponent={
        <Button
          label={t("onboarding.title")}
          variant="text"
          onPress={() => navigation.navigate("AddSources")}
          style={styles.addButton}
        />
      }
      {...SEARCHABLE_LIST_PROPS}
      contentContainerStyle={useContentInsets()}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { minHeight: 56, paddingTop: spacing.md, paddingBottom: 0 },
  selectAll: { maxWidth: "50%", marginEnd: -11 },
  addButton: { marginTop: spacing.sm },
  empty: { paddingVertical: spacing.sm },
}));
