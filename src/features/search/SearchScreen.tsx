import { useIsFocused } from "@react-navigation/native";
import Search from "lucide-react-native/icons/search";
import SearchX from "lucide-react-native/icons/search-x";
import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Platform, ScrollView, type TextInput } from "react-native";

import {
  announce,
  Button,
  EmptyState,
  ErrorState,
  Screen,
  SearchField,
  useContentInsets,
} from "@/components";
import { MAX_QUERY_LENGTH } from "@/domain/search/searchQuery";
import { useShortcuts } from "@/features/keyboard/useShortcuts";
import { CardSkeleton } from "@/features/library/CardSkeleton";
import type { ScreenProps } from "@/features/navigation/routes";

import { ResultList } from "./ResultList";
import { useQueryText } from "./useQueryText";
import { useSearchResults } from "./useSearchResults";

const ANNOUNCEMENT_DELAY_MILLISECONDS = 800;

export function SearchScreen(props: ScreenProps<"Search">) {
  const { t } = useTranslation();
  const contentInsets = useContentInsets();
  const inputRef = useRef<TextInput>(null);
  const isFocused = useIsFocused();
  const [text, setText] = useQueryText(props);
  const { queries, searchedText, isSearching } = useSearchResults(text);
  const resultCount = queries.reduce((sum, { data }) => sum + (data?.results.length ?? 0), 0);
  const hasText = text.trim() !== "";

  const focusField = () => inputRef.current?.focus();
  // On a phone, the keyboard would cover the results that the reader returns to.
  const focusOnOpen = useEffectEvent(() => (Platform.OS === "web" || !hasText) && focusField());
  useEffect(() => void (isFocused && focusOnOpen()), [isFocused]);
  useShortcuts({ "/": focusField });

  useEffect(() => {
    if (!hasText || isSearching) return;
    const message = t("search.resultCount", { count: resultCount });
    const timer = setTimeout(() => announce(message), ANNOUNCEMENT_DELAY_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [hasText, isSearching, resultCount, t]);

  function clearSearch(): void {
    setText("");
    focusField();
  }

  function selectPlaceholder() {
    if (!hasText) {
      return (
        <EmptyState
          icon={Search}
          title={t("search.start.title")}
          message={t("search.start.message")}
        />
      );
    }
    if (queries.some((query) => query.isError)) {
      return <ErrorState onRetry={() => queries.forEach((query) => void query.refetch())} />;
    }
    if (resultCount > 0) return null;
    if (queries.some((query) => !query.data)) return <CardSkeleton />;
    return (
      <EmptyState
        icon={SearchX}
        title={t("search.empty.title")}
        message={t("search.empty.message", { query: searchedText.trim() })}
      >
        <Button variant="secondary" label={t("search.empty.action")} onPress={clearSearch} />
      </EmptyState>
    );
  }

  const placeholder = selectPlaceholder();
  return (
    <Screen
      title={t("navigation.search")}
      header="large"
      subheader={
        <SearchField
          ref={inputRef}
          label={t("search.field")}
          placeholder={t("search.placeholder")}
          value={text}
          maxLength={MAX_QUERY_LENGTH}
          onChangeText={setText}
          onKeyPress={({ nativeEvent }) => nativeEvent.key === "Escape" && inputRef.current?.blur()}
        />
      }
    >
      {placeholder ? (
        // Not centred vertically, so that it stays above the keyboard.
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={contentInsets}>
          {placeholder}
        </ScrollView>
      ) : (
        <ResultList queries={queries} queryText={searchedText} />
      )}
    </Screen>
  );
}
