import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Divider, Screen, Text } from "@/components";
import type { ScreenProps } from "@/features/navigation/routes";
import { createStyles } from "@/theme";

const SECTIONS = [
  { title: "stored", paragraphs: ["records", "identity", "encryption"] },
  { title: "seen", paragraphs: ["fetches", "mail", "network"] },
  { title: "local", paragraphs: ["device", "sites"] },
  { title: "deleting", paragraphs: ["deletion"] },
] as const;

export function PrivacyScreen({ navigation }: ScreenProps<"Privacy">) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Screen title={t("settings.privacy.title")} isScrollable contentStyle={styles.content}>
      <Text variant="leadHeadline">{t("settings.privacy.summary")}</Text>
      {SECTIONS.map(({ title, paragraphs }) => (
        <View key={title} style={styles.section}>
          <Divider />
          <Text variant="headline" headingLevel={2}>
            {t(`settings.privacy.sections.${title}`)}
          </Text>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} variant="standfirst">
              {t(`settings.privacy.paragraphs.${paragraph}`)}
            </Text>
          ))}
        </View>
      ))}
      <Button
        label={t("settings.privacy.openDevices")}
        variant="secondary"
        onPress={() => navigation.navigate("Devices", undefined, { pop: true })}
      />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { gap: spacing.gutter, paddingTop: spacing.sm },
  section: { gap: spacing.md },
}));
