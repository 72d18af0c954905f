import { StackActions, useNavigation } from "@react-navigation/native";
import Lock from "lucide-react-native/icons/lock";
import Rss from "lucide-react-native/icons/rss";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner, Button, EmptyState, Screen, Text } from "@/components";
import { MAILBOX_SOURCE_ID } from "@/domain/mail/mailbox";
import type { Paper } from "@/domain/papers/paper";
import { getSourceTitle } from "@/domain/sources/title";
import type { Source } from "@/domain/sources/types";
import type { ScreenProps } from "@/features/navigation/routes";
import { PaperPicker } from "@/features/papers/PaperPicker";
import { useSourceAssignment } from "@/features/papers/useSourceAssignment";
import { requestUnlock } from "@/features/purchase/requestUnlock";
import { createStyles } from "@/theme";

import { SourceOrigin } from "./SourceOrigin";
import { getSourceSection } from "./sourceRows";
import { SourcesAndPapersLoader } from "./SourcesAndPapersLoader";
import { SourceSettings } from "./SourceSettings";
import { useDeleteSources, useRetrySource } from "./useSourceActions";

function SourceNotice({ source }: { source: Source }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const retry = useRetrySource();
  if (source.isOverLimit) {
    return (
      <Banner
        variant="info"
        icon={Lock}
        message={t("sources.overLimit.detail")}
        actionLabel={t("sources.liftLimit")}
        onAction={() => void requestUnlock("sources")}
        style={styles.notice}
      />
    );
  }
  if (getSourceSection(source) !== "failing" || source.lastError === null) return null;
  return (
    <Banner
      variant="error"
      icon={TriangleAlert}
      message={t(`sources.errors.${source.lastError}`)}
      actionLabel={t(retry.isPending ? "sources.retry.pending" : "common.retry")}
      onAction={() => retry.mutate(source)}
      style={styles.notice}
    />
  );
}

function SourceDetail(props: { source: Source; papers: Paper[]; onDelete: () => void }) {
  const { source, papers, onDelete } = props;
  const styles = useStyles();
  const assignment = useSourceAssignment(papers, source.id);
  return (
    <>
      <View style={styles.heading}>
        <Text variant="masthead" headingLevel={1}>
          {getSourceTitle(source)}
        </Text>
        <SourceOrigin source={source} />
      </View>
      <SourceNotice source={source} />
      <PaperPicker {...assignment} />
      <SourceSettings source={source} onDelete={onDelete} />
    </>
  );
}

function MissingSource() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={Rss}
      title={t("sources.detail.missingTitle")}
      message={t("sources.detail.missing")}
    >
      <Button
        label={t("onboarding.import.review")}
        onPress={() => navigation.dispatch(StackActions.popTo("Sources"))}
      />
    </EmptyState>
  );
}

export function SourceDetailScreen({ route, navigation }: ScreenProps<"SourceDetail">) {
  const { t } = useTranslation();
  const { sourceId } = route.params;
  const deleteSources = useDeleteSources(() => navigation.goBack());
  const isLeaving = deleteSources.isPending || deleteSources.isSuccess;
  const isMailbox = sourceId === MAILBOX_SOURCE_ID;

  useEffect(() => {
    if (isMailbox) navigation.replace("Mail");
  }, [isMailbox, navigation]);

  if (isMailbox) return null;
  return (
    <SourcesAndPapersLoader title={t("sources.detail.title")}>
      {({ sources, papers }) => {
        const source = sources.find(({ id }) => id === sourceId);
        return (
          <Screen
            title={source ? getSourceTitle(source) : t("sources.detail.title")}
            titleContent={null}
            isScrollable
          >
            {source && (
              <SourceDetail
                source={source}
                papers={papers}
                onDelete={() => !isLeaving && deleteSources.mutate([sourceId])}
              />
            )}
            {!source && !isLeaving && <MissingSource />}
          </Screen>
        );
      }}
    </SourcesAndPapersLoader>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  heading: { gap: 6, paddingTop: spacing.xs },
  notice: { marginTop: spacing.lg },
}));
