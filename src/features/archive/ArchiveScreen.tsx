import CalendarDays from "lucide-react-native/icons/calendar-days";
import { useTranslation } from "react-i18next";

import { Button, EmptyState, ErrorState, Screen, Skeleton, SkeletonGroup } from "@/components";
import { getArchiveRange } from "@/database/repositories/archive";
import { openTab } from "@/features/navigation/navigationRef";
import type { ScreenProps } from "@/features/navigation/routes";
import { useDatabaseQuery } from "@/services/query/useDatabaseQuery";
import { RADIUS, SPACING } from "@/theme";

import { ArchiveBrowser } from "./ArchiveBrowser";

export function ArchiveScreen({ route }: ScreenProps<"Archive">) {
  const { t } = useTranslation();
  const {
    data: range,
    isError,
    refetch,
  } = useDatabaseQuery({ queryKey: ["archiveRange"], topics: ["editions"], read: getArchiveRange });

  function renderContent() {
    if (isError) return <ErrorState onRetry={refetch} />;
    if (range) return <ArchiveBrowser range={range} paperId={route.params?.paperId} />;
    if (range === undefined) {
      return (
        <SkeletonGroup style={{ gap: SPACING.lg, paddingTop: SPACING.sm }}>
          <Skeleton width={170} height={26} />
          <Skeleton height={260} radius={RADIUS.tile} />
        </SkeletonGroup>
      );
    }
    return (
      <EmptyState
        icon={CalendarDays}
        title={t("archive.empty.title")}
        message={t("archive.empty.message")}
      >
        <Button label={t("archive.empty.action")} onPress={() => openTab("Paper")} />
      </EmptyState>
    );
  }

  return (
    <Screen title={t("navigation.archive")} maxWidth="wide" isScrollable>
      {renderContent()}
    </Screen>
  );
}
