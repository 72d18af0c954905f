import Mail from "lucide-react-native/icons/mail";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner, Button, EmptyState, Screen, Text } from "@/components";
import type { Highlight } from "@/database/repositories/highlights";
import { openTab } from "@/features/navigation/navigationRef";
import { createStyles } from "@/theme";

import { Quote } from "./Quote";

/** Stands in for an item that this device lacks and cannot fetch, with its quotes if it has any. */
export function MissingArticle({ highlights }: { highlights: Highlight[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [reference] = highlights;

  if (!reference) {
    return (
      <Screen title={t("article.missing.title")} titleContent={null} isScrollable>
        <EmptyState title={t("article.missing.title")} message={t("article.missing.message")}>
          <Button label={t("article.missing.action")} onPress={() => openTab("Paper")} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen title={reference.title} titleContent={null} isScrollable contentStyle={styles.page}>
      <View style={styles.group}>
        <Text variant="kicker" tone="accent">
          {reference.sourceName}
        </Text>
        <Text variant="masthead" headingLevel={1} isContent>
          {reference.title}
        </Text>
      </View>
      <Banner variant="info" icon={Mail} message={t("article.missing.quotesOnly")} />
      {highlights.map(({ id, text, note }) => (
        <View key={id} style={styles.group}>
          <Quote text={text} />
          {note !== "" && (
            <Text tone="secondary" isContent>
              {note}
            </Text>
          )}
        </View>
      ))}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  page: { gap: spacing.gutter, paddingTop: spacing.lg },
  group: { gap: 6 },
}));
