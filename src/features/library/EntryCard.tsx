import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { NewsroomAvatar, Text, type MenuItem } from "@/components";
import type { ShelfEntry } from "@/database/repositories/libraryEntries";
import { StoryImage } from "@/features/stories/StoryImage";
import { getLengthLabel } from "@/features/stories/storyText";
import { useFormatters } from "@/i18n/useFormatters";
import { createStyles } from "@/theme";

import { LibraryCard } from "./LibraryCard";

export function EntryCard({ entry, menuItems }: { entry: ShelfEntry; menuItems: MenuItem[] }) {
  const { t } = useTranslation();
  const { formatDay, formatMetadata } = useFormatters();
  const styles = useStyles();
  const navigation = useNavigation();
  const { item } = entry;
  // The record of an added address was written before its page, and so its title, was known.
  const { title, sourceName } = item ?? entry;

  function getStatus(): string | null {
    if (!item && entry.url === null) return t("library.entry.otherDevice");
    if (!item || item.extractionState === "pending") return t("library.entry.pending");
    return item.readAt === null ? getLengthLabel(item, t) : t("library.entry.read");
  }

  return (
    <LibraryCard
      badge={<NewsroomAvatar name={sourceName} />}
      metadata={formatMetadata([sourceName, getStatus(), formatDay(entry.savedAt)])}
      menu={{ label: t("library.entry.menu"), items: menuItems }}
      onPress={() => navigation.navigate("Article", { itemId: entry.itemId })}
    >
      <View style={styles.content}>
        <View style={styles.text}>
          <Text variant="headline" isContent numberOfLines={5}>
            {title}
          </Text>
          {item?.summary && item.contentWarning === null ? (
            <Text variant="standfirst" tone="secondary" isContent numberOfLines={2}>
              {item.summary}
            </Text>
          ) : null}
        </View>
        {item && <StoryImage key={item.id} item={item} width={100} height={75} />}
      </View>
    </LibraryCard>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { flexDirection: "row", gap: spacing.lg, paddingBottom: 2 },
  text: { flex: 1, gap: spacing.xs },
}));
