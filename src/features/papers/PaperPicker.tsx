import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip, SectionHeader, Text } from "@/components";
import type { Paper } from "@/domain/papers/paper";
import { createStyles } from "@/theme";

import { usePaperName } from "./usePapers";

interface PaperPickerProps {
  papers: Paper[];
  selectedIds: string[];
  onToggle: (paperId: string, isSelected: boolean) => void;
}

/** Assigns one source to papers. */
export function PaperPicker({ papers, selectedIds, onToggle }: PaperPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const getPaperName = usePaperName();
  return (
    <View>
      <SectionHeader title={t("papers.picker.title")} />
      <View style={styles.chips}>
        {papers.map((paper) => {
          const isSelected = selectedIds.includes(paper.id);
          return (
            <Chip
              key={paper.id}
              label={getPaperName(paper)}
              icon={isSelected ? Check : undefined}
              isSelected={isSelected}
              onPress={() => onToggle(paper.id, !isSelected)}
            />
          );
        })}
      </View>
      {selectedIds.length === 0 && (
        <Text variant="metadata" tone="secondary">
          {t("papers.picker.none")}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
}));
