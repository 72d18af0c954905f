import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, NewsroomAvatar, SectionHeader, Sheet, Text } from "@/components";
import { createPaper } from "@/database/repositories/papers";
import type { ReadyMadePaper } from "@/domain/directory/readyMadePapers";
import { createStableId } from "@/domain/hashing";
import type { Paper } from "@/domain/papers/paper";
import { openTab } from "@/features/navigation/navigationRef";
import { requestPaperCapacity } from "@/features/papers/requestPaperCapacity";
import { usePaperName } from "@/features/papers/usePapers";
import { requestSourceCapacity } from "@/features/sources/requestSourceCapacity";
import { useAction } from "@/services/query/useAction";
import { createSourceDraft, followSources } from "@/services/sources/followSources";
import { createStyles } from "@/theme";

import { PaperCover } from "./PaperCover";

interface ReadyMadeActionsProps {
  readyMadePaper: ReadyMadePaper;
  papers: Paper[];
  /** The paper that the screen adds to. A ready-made paper fills it while it is empty. */
  targetPaper: Paper;
}

function ReadyMadeActions({ readyMadePaper, papers, targetPaper }: ReadyMadeActionsProps) {
  const { t } = useTranslation();
  const getPaperName = usePaperName();
  // Equal on every device, so that linked devices which choose the same paper share it.
  const ownPaperId = createStableId("paper", readyMadePaper.id);
  const hasOwnPaper = papers.some((paper) => paper.id === ownPaperId);

  const fillPaper = useAction(async ({ database }, paperId: string) => {
    const drafts = readyMadePaper.sources.map(createSourceDraft);
    const isNewPaper = paperId === ownPaperId && !hasOwnPaper;
    if (isNewPaper && !(await requestPaperCapacity(database))) return;
    if (!(await requestSourceCapacity(database, drafts))) return;
    await database.transaction(async (transaction) => {
      const paper = {
        id: paperId,
        name: readyMadePaper.name,
        topicKeywords: [],
        isReadyMade: true,
      };
      if (isNewPaper) await createPaper(transaction, paper);
      await followSources(transaction, drafts, [paperId]);
    });
    openTab("Paper", { paperId });
  });
  const getButtonProps = (paperId: string) => ({
    disabled: fillPaper.isPending,
    onPress: () => fillPaper.mutate(paperId),
  });

  if (hasOwnPaper) {
    return (
      <Button
        label={t("onboarding.readyMade.open")}
        onPress={() => openTab("Paper", { paperId: ownPaperId })}
      />
    );
  }
  if (targetPaper.sourceIds.length === 0) {
    return <Button label={t("onboarding.startReading")} {...getButtonProps(targetPaper.id)} />;
  }
  return (
    <>
      <Button label={t("onboarding.readyMade.create")} {...getButtonProps(ownPaperId)} />
      <Button
        label={t("onboarding.readyMade.addTo", { name: getPaperName(targetPaper) })}
        variant="secondary"
        {...getButtonProps(targetPaper.id)}
      />
    </>
  );
}

interface ReadyMadeSheetProps extends Omit<ReadyMadeActionsProps, "readyMadePaper"> {
  readyMadePaper: ReadyMadePaper | null;
  onClose: () => void;
}

export function ReadyMadeSheet({ readyMadePaper, onClose, ...props }: ReadyMadeSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Sheet
      isVisible={readyMadePaper !== null}
      onClose={onClose}
      title={readyMadePaper?.name ?? ""}
      footer={readyMadePaper && <ReadyMadeActions readyMadePaper={readyMadePaper} {...props} />}
    >
      {readyMadePaper && (
        <View>
          <View style={styles.cover}>
            <PaperCover paperId={readyMadePaper.id} />
          </View>
          <SectionHeader title={t("sources.count", { count: readyMadePaper.sources.length })} />
          <View style={styles.sources}>
            {readyMadePaper.sources.map(({ title }) => (
              <View key={title} style={styles.source}>
                <NewsroomAvatar name={title} size={22} />
                <Text variant="control" style={styles.sourceTitle}>
                  {title}
                </Text>
              </View>
            ))}
          </View>
          <Text tone="secondary">{t("onboarding.readyMade.hint")}</Text>
        </View>
      )}
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing, radius }) => ({
  cover: { aspectRatio: 8 / 3, overflow: "hidden", borderRadius: radius.tile },
  sources: { flexDirection: "row", flexWrap: "wrap", marginBottom: spacing.md },
  source: {
    width: "50%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: 6,
    paddingEnd: spacing.sm,
  },
  sourceTitle: { flex: 1 },
}));
