import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip, SectionHeader } from "@/components";
import type { Paper } from "@/domain/papers/paper";
import { usePaperName } from "@/features/papers/usePapers";
import { createStyles } from "@/theme";

interface MailPaperPickerProps {
  papers: Paper[];
  selectedIds: string[];
  onToggle: (paperId: string, isSelected: boolean) => void;
}

/** The last selected paper cannot be deselected, since newsletters would then appear nowhere. */
export function MailPaperPicker({ papers, selectedIds, onToggle }: MailPaperPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const getPaperName = usePaperName();
  return (
    <>
      <SectionHeader title={t("mail.papers")} />
      <View style={styles.chips}>
        {papers.map((paper) => {
          const isSelected = selectedIds.includes(paper.id);
          const canToggle = !isSelected || selectedIds.length > 1;
          return (
            <Chip
              key={paper.id}
              label={getPaperName(paper)}
              isSelected={isSelected}
              onPress={() => canToggle && onToggle(paper.id, !isSelected)}
            />
          );
        })}
      </View>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
}));
