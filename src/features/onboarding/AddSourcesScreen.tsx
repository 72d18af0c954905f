import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, ErrorText, ListRow, Screen, SearchField } from "@/components";
import type { ReadyMadePaper } from "@/domain/directory/readyMadePapers";
import { DEFAULT_PAPER_ID } from "@/domain/papers/paper";
import { resolveSource } from "@/domain/providers/resolveSource";
import { openTab } from "@/features/navigation/navigationRef";
import { useAction } from "@/services/query/useAction";
import { useServices } from "@/services/ServicesContext";
import {
  createSourceDraft,
  followResolvedSource,
  followSources,
} from "@/services/sources/followSources";

export function AddSourcesScreen() {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const { extraReadyMadePapers } = useServices();
  const followAddress = useAction(
    async ({ api, database }) =>
      followResolvedSource(database, await resolveSource(text, api.fetchResource), [
        DEFAULT_PAPER_ID,
      ]),
    { onSuccess: () => setText(""), onError: () => undefined },
  );
  const startPaper = useAction(
    ({ database }, paper: ReadyMadePaper) =>
      followSources(database, paper.sources.map(createSourceDraft), [DEFAULT_PAPER_ID]),
    { onSuccess: () => openTab("Paper") },
  );
  return (
    <Screen
      title={t("onboarding.title")}
      isScrollable
      actions={<Button label={t("common.done")} variant="text" onPress={() => openTab("Paper")} />}
    >
      <SearchField
        label={t("onboarding.search")}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => followAddress.mutate()}
      />
      {followAddress.isError && <ErrorText message={t("sources.errors.noFeed")} />}
      {extraReadyMadePapers.map((paper) => (
        <ListRow key={paper.id} title={paper.name} onPress={() => startPaper.mutate(paper)} />
      ))}
    </Screen>
  );
}
