import Constants from "expo-constants";
import ExternalLink from "lucide-react-native/icons/external-link";
import Newspaper from "lucide-react-native/icons/newspaper";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, ListRow, Ornament, Screen, SectionHeader, Sheet, Text } from "@/components";
import { MODEL_CREDITS, MODEL_LICENSE } from "@/domain/grouping/modelCredits";
import { openLink } from "@/features/navigation/openLink";
import { useFormatters } from "@/i18n/useFormatters";
import { createStyles } from "@/theme";
import { FONT_CREDITS, FONT_LICENSES } from "@/theme/typefaces/fontCredits";
import type { FontCredit } from "@/theme/typefaces/types";

function LinkRow({ url, ...props }: { title: string; subtitle: string; url: string }) {
  return (
    <ListRow
      {...props}
      accessory={<Icon icon={ExternalLink} size={18} tone="secondary" isDirectional />}
      onPress={() => openLink(url)}
    />
  );
}

function FontRow({ font }: { font: FontCredit }) {
  const styles = useStyles();
  const [isLicenseVisible, setIsLicenseVisible] = useState(false);
  const license = FONT_LICENSES[font.license];
  return (
    <>
      <ListRow
        title={font.name}
        subtitle={license.name}
        onPress={() => setIsLicenseVisible(true)}
      />
      <Sheet
        isVisible={isLicenseVisible}
        onClose={() => setIsLicenseVisible(false)}
        title={font.name}
      >
        <View style={styles.license}>
          <Text isContent>{font.copyright}</Text>
          <Text isContent tone="secondary">
            {license.text}
          </Text>
        </View>
      </Sheet>
    </>
  );
}

export function AboutScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMetadata } = useFormatters();
  return (
    <Screen title={t("settings.about.title")} isScrollable>
      <View style={styles.masthead}>
        <Ornament icon={Newspaper} />
        <Text variant="masthead" isCentered style={styles.name}>
          {t("common.appName")}
        </Text>
        <Text variant="standfirst" tone="secondary" isCentered>
          {t("settings.about.tagline")}
        </Text>
        <Text variant="metadata" tone="secondary" isCentered selectable>
          {t("settings.about.version", { version: Constants.expoConfig?.version })}
        </Text>
      </View>

      <SectionHeader title={t("settings.about.model")} />
      <Text tone="secondary">{t("settings.about.modelMessage")}</Text>
      <LinkRow
        title={t("settings.about.modelLicense")}
        subtitle={MODEL_LICENSE.name}
        url={MODEL_LICENSE.url}
      />
      {MODEL_CREDITS.map(({ name, authors, license, url }) => (
        <LinkRow key={name} title={name} subtitle={formatMetadata([authors, license])} url={url} />
      ))}

      <SectionHeader title={t("settings.about.typefaces")} />
      {FONT_CREDITS.map((font) => (
        <FontRow key={font.name} font={font} />
      ))}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  masthead: { gap: spacing.xs, paddingVertical: spacing.md },
  name: { marginTop: spacing.md },
  license: { gap: spacing.md },
}));
