import { useNavigation } from "@react-navigation/native";
import { parseISO } from "date-fns/parseISO";
import Lock from "lucide-react-native/icons/lock";
import Newspaper from "lucide-react-native/icons/newspaper";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner, Divider, ListRow, Text } from "@/components";
import type { Edition } from "@/domain/editions/types";
import { FREE_ARCHIVE_DAYS } from "@/domain/entitlements/policy";
import { usePaperName, usePapers } from "@/features/papers/usePapers";
import { requestUnlock } from "@/features/purchase/requestUnlock";
import { useFormatters } from "@/i18n/useFormatters";
import { createStyles } from "@/theme";

interface DayEditionsProps {
  date: string;
  editions: Edition[];
  isLocked: (edition: Edition) => boolean;
}

export function DayEditions({ date, editions, isLocked }: DayEditionsProps) {
  const { t } = useTranslation();
  const { formatDateline, formatMetadata, formatTime } = useFormatters();
  const styles = useStyles();
  const navigation = useNavigation();
  const getPaperName = usePaperName();
  const { data: papers } = usePapers();

  function getEditionTitle({ paperId }: Edition): string {
    const paper = papers?.find(({ id }) => id === paperId);
    if (paper) return getPaperName(paper);
    return papers ? t("archive.deletedPaper") : "";
  }

  async function openEdition(edition: Edition): Promise<void> {
    if (isLocked(edition) && !(await requestUnlock("archive"))) return;
    navigation.navigate("Edition", { editionId: edition.id });
  }

  return (
    <View>
      <Divider isHeavy />
      <Text variant="control" headingLevel={2} style={styles.dateline}>
        {formatDateline(parseISO(date))}
      </Text>
      {editions.length === 0 && <Text tone="secondary">{t("archive.noEdition")}</Text>}
      {editions.map((edition) => (
        <ListRow
          key={edition.id}
          icon={isLocked(edition) ? Lock : Newspaper}
          title={getEditionTitle(edition)}
          subtitle={formatMetadata([
            formatTime(edition.builtAt),
            t("archive.storyCount", { count: edition.storyCount }),
            isLocked(edition)
              ? t("archive.locked")
              : edition.finishedAt !== null && t("archive.finished"),
          ])}
          onPress={() => void openEdition(edition)}
        />
      ))}
      {editions.some(isLocked) && (
        <Banner
          variant="info"
          message={t("archive.lockedNotice", { count: FREE_ARCHIVE_DAYS })}
          actionLabel={t("archive.unlock")}
          onAction={() => void requestUnlock("archive")}
          style={styles.notice}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  dateline: { paddingTop: 10, paddingBottom: spacing.xs },
  notice: { marginTop: spacing.lg },
}));
