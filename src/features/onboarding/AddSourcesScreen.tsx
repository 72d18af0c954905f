import Search from "lucide-react-native/icons/search";
import { useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";

import { Button, EmptyState, FilterTabs, Screen, SearchField } from "@/components";
import type { DirectoryFilter } from "@/domain/directory/directory";
import type { ReadyMadePaper } from "@/domain/directory/readyMadePapers";
import { REGIONS } from "@/domain/directory/regions";
import type { ScreenProps } from "@/features/navigation/routes";
import {
  SourcesAndPapersLoader,
  type SourcesAndPapers,
} from "@/features/sources/SourcesAndPapersLoader";
import { isAddress } from "@/services/sources/lookUpAddress";

import { AddressLookup, useAddressLookup } from "./AddressLookup";
import { DirectoryFilters } from "./DirectoryFilters";
import { DirectoryList } from "./DirectoryList";
import { createDirectoryRows, getSuggestedRegion } from "./directoryRows";
import { OtherWaysList, OtherWaysMenu } from "./OtherWaysToAdd";
import { ReadyMadeGrid } from "./ReadyMadeGrid";
import { ReadyMadeSheet } from "./ReadyMadeSheet";
import { SourcePreviewSheet } from "./SourcePreviewSheet";

type AddSourcesProps = ScreenProps<"AddSources">;

export function AddSourcesScreen(props: AddSourcesProps) {
  const { t } = useTranslation();
  return (
    <SourcesAndPapersLoader title={t("onboarding.title")}>
      {(data) => <AddSourcesView key={props.route.params?.address} {...props} {...data} />}
    </SourcesAndPapersLoader>
  );
}

function AddSourcesView(props: AddSourcesProps & SourcesAndPapers) {
  const { sources, papers, defaultPaper, navigation } = props;
  const { address, paperId, section } = props.route.params ?? {};
  const {
    t,
    i18n: { language },
  } = useTranslation();
  const [text, setText] = useState(address ?? "");
  const [suggestedRegion] = useState(getSuggestedRegion);
  const [filter, setFilter] = useState<DirectoryFilter>({ region: suggestedRegion });
  const [readyMadePaper, setReadyMadePaper] = useState<ReadyMadePaper | null>(null);
  const [isGridExpanded, setIsGridExpanded] = useState(section === "readyMade");
  const lookup = useAddressLookup();
  const { mutate: startLookup } = lookup;

  const targetPaper = papers.find((paper) => paper.id === paperId) ?? defaultPaper;
  const region = filter.region ?? suggestedRegion;
  const query = text.trim();
  const isBrowsing = query === "";
  const rows = useMemo(
    () => createDirectoryRows(query, filter, t, language),
    [query, filter, t, language],
  );
  const hasNoMatch = rows.length === 0 && !isAddress(query);

  useEffect(() => {
    if (address) startLookup(address);
  }, [address, startLookup]);

  function changeText(nextText: string) {
    setText(nextText);
    lookup.reset();
  }

  function submitText() {
    Keyboard.dismiss();
    if (isAddress(query) || hasNoMatch) startLookup(query);
  }

  const header = isBrowsing ? (
    <View>
      <ReadyMadeGrid
        region={region}
        isExpanded={isGridExpanded}
        onExpandedChange={setIsGridExpanded}
        onSelect={setReadyMadePaper}
      />
      <DirectoryFilters filter={filter} onChange={setFilter} />
    </View>
  ) : (
    <View>
      <AddressLookup
        text={query}
        lookup={lookup}
        onSubmit={submitText}
        onFinished={() => changeText("")}
      />
      {hasNoMatch && (
        <EmptyState
          icon={Search}
          title={t("onboarding.noMatch.title")}
          message={t("onboarding.noMatch.message")}
        />
      )}
    </View>
  );

  return (
    <Screen
      title={t("onboarding.title")}
      actions={
        <>
          <OtherWaysMenu />
          <Button label={t("common.done")} variant="text" onPress={() => navigation.goBack()} />
        </>
      }
      subheader={
        <>
          <SearchField
            label={t("onboarding.search")}
            value={text}
            isInvalid={lookup.data?.status === "failed"}
            keyboardType="web-search"
            onChangeText={changeText}
            onSubmitEditing={submitText}
          />
          {isBrowsing && (
            <FilterTabs
              label={t("onboarding.regionsLabel")}
              options={[...new Set([suggestedRegion, ...REGIONS])].map((value) => ({
                value,
                label: t(`onboarding.regions.${value}`),
              }))}
              value={region}
              onChange={(value) => setFilter({ region: value })}
            />
          )}
        </>
      }
    >
      <DirectoryList
        key={isBrowsing ? region : "search"}
        rows={rows}
        sources={sources}
        paper={targetPaper}
        showsCountry={!isBrowsing}
        header={header}
        footer={isBrowsing ? <OtherWaysList /> : null}
      />
      <ReadyMadeSheet
        readyMadePaper={readyMadePaper}
        papers={papers}
        targetPaper={targetPaper}
        onClose={() => setReadyMadePaper(null)}
      />
      <SourcePreviewSheet
        source={lookup.data?.status === "found" ? lookup.data.source : null}
        papers={papers}
        initialPaperId={targetPaper.id}
        onClose={lookup.reset}
        onFollowed={() => changeText("")}
      />
    </Screen>
  );
}
