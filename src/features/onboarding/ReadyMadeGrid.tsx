import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { Button, SectionHeader, Text, Touchable } from "@/components";
import { READY_MADE_PAPERS, type ReadyMadePaper } from "@/domain/directory/readyMadePapers";
import type { Region } from "@/domain/directory/regions";
import { useFormatters } from "@/i18n/useFormatters";
import { useServices } from "@/services/ServicesContext";
import { createStyles, SPACING, useBreakpoint } from "@/theme";

import { getLanguageName } from "./languageNames";
import { PaperCover } from "./PaperCover";

const GAP = SPACING.md;
const MIN_CARD_WIDTH = 130;
const MAX_COLUMN_COUNT = 3;

interface ReadyMadeGridProps {
  region: Region;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
  onSelect: (paper: ReadyMadePaper) => void;
}

/** Shows the region's papers, fills their last row with others, and expands to show them all. */
export function ReadyMadeGrid(props: ReadyMadeGridProps) {
  const { region, isExpanded, onExpandedChange, onSelect } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMetadata } = useFormatters();
  const { extraReadyMadePapers } = useServices();
  const { contentWidth } = useBreakpoint("text");
  const { fontScale } = useWindowDimensions();

  const fittingCount = Math.floor((contentWidth + GAP) / (MIN_CARD_WIDTH * fontScale + GAP));
  const columnCount = Math.min(Math.max(fittingCount, 1), MAX_COLUMN_COUNT);
  const width = Math.floor((contentWidth - GAP * (columnCount - 1)) / columnCount);
  const featuredPapers = [
    ...extraReadyMadePapers,
    ...READY_MADE_PAPERS.filter((paper) => paper.region === region),
  ];
  const topicPapers = READY_MADE_PAPERS.filter((paper) => paper.region === null);
  const papers = [...new Set([...featuredPapers, ...topicPapers, ...READY_MADE_PAPERS])];
  const collapsedCount = Math.ceil(featuredPapers.length / columnCount) * columnCount;

  return (
    <View>
      <SectionHeader
        title={t("onboarding.readyMade.title")}
        style={styles.header}
        trailing={
          <Button
            label={t(isExpanded ? "onboarding.readyMade.collapse" : "onboarding.readyMade.expand")}
            variant="text"
            size="small"
            aria-expanded={isExpanded}
            onPress={() => onExpandedChange(!isExpanded)}
            style={styles.toggle}
          />
        }
      />
      <View style={styles.grid}>
        {(isExpanded ? papers : papers.slice(0, collapsedCount)).map((paper) => (
          <Touchable
            key={paper.id}
            onPress={() => onSelect(paper)}
            style={[styles.card, { width }]}
          >
            <View style={styles.cover}>
              <PaperCover paperId={paper.id} />
            </View>
            <View style={styles.caption}>
              <Text variant="headline">{paper.name}</Text>
              <Text variant="metadata" tone="secondary">
                {formatMetadata([
                  t("sources.count", { count: paper.sources.length }),
                  getLanguageName(paper.language),
                ])}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  header: { paddingTop: 0, paddingBottom: 0 },
  toggle: { marginEnd: -11 },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: GAP },
  card: { overflow: "hidden", borderRadius: radius.tile, borderWidth: 1, borderColor: colors.rule },
  cover: { aspectRatio: 8 / 3 },
  caption: {
    flexGrow: 1,
    justifyContent: "space-between",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
}));
