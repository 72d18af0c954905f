import { useIsFocused, useNavigation } from "@react-navigation/native";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import Plus from "lucide-react-native/icons/plus";
import VolumeOff from "lucide-react-native/icons/volume-off";
import { useTranslation } from "react-i18next";

import { ErrorState, ListRow, ListSkeleton, Screen, SectionHeader, Text } from "@/components";
import { useAction } from "@/services/query/useAction";

import { PaperRow } from "./PaperRow";
import { requestPaperCapacity } from "./requestPaperCapacity";
import { usePapers, useUnreadCounts } from "./usePapers";

export function PapersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: papers, isError, refetch } = usePapers();
  const unreadCounts = useUnreadCounts(useIsFocused());
  const startPaper = useAction(async ({ database }) => {
    if (await requestPaperCapacity(database)) navigation.navigate("PaperEditor");
  });

  if (!papers) {
    return (
      <Screen title={t("navigation.papers")} isScrollable>
        {isError ? <ErrorState onRetry={refetch} /> : <ListSkeleton rowCount={3} />}
      </Screen>
    );
  }
  return (
    <Screen title={t("navigation.papers")} isScrollable>
      <Text variant="standfirst" tone="secondary">
        {t("papers.hint")}
      </Text>
      <SectionHeader title={t("papers.listTitle")} />
      {papers.map((paper) => (
        <PaperRow
          key={paper.id}
          paper={paper}
          papers={papers}
          unreadCount={unreadCounts[paper.id] ?? 0}
        />
      ))}
      <SectionHeader title={t("papers.addTitle")} />
      <ListRow
        icon={Plus}
        title={t("papers.new")}
        subtitle={t("papers.newHint")}
        onPress={() => startPaper.mutate()}
      />
      <ListRow
        icon={LayoutGrid}
        title={t("onboarding.readyMade.title")}
        subtitle={t("papers.readyMadeHint")}
        onPress={() => navigation.navigate("AddSources", { section: "readyMade" })}
      />
      <SectionHeader title={t("papers.sharedTitle")} />
      <ListRow
        icon={VolumeOff}
        title={t("papers.mutes.title")}
        subtitle={t("papers.mutes.rowHint")}
        onPress={() => navigation.navigate("Mutes")}
      />
    </Screen>
  );
}
