import upperFirst from "lodash/upperFirst";
import Check from "lucide-react-native/icons/check";
import Languages from "lucide-react-native/icons/languages";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, ListRow, Sheet } from "@/components";
import { LANGUAGES, type Settings } from "@/domain/settings";
import { getLanguageName } from "@/features/onboarding/languageNames";
import { useAction } from "@/services/query/useAction";
import { updateSettings, useSettings } from "@/stores/settingsStore";

export function LanguageRow() {
  const { t } = useTranslation();
  const selectedLanguage = useSettings().language;
  const [isChoosing, setIsChoosing] = useState(false);
  const saving = useAction(({ database }, language: Settings["language"]) =>
    updateSettings(database, { language }),
  );
  const title = t("settings.language.title");
  // Each language is named in itself, so that its readers can find it in any interface language.
  const getName = (language: Settings["language"]) =>
    language === "system" ? t("settings.language.system") : upperFirst(getLanguageName(language));

  return (
    <>
      <ListRow
        icon={Languages}
        title={title}
        value={getName(selectedLanguage)}
        onPress={() => setIsChoosing(true)}
      />
      <Sheet isVisible={isChoosing} onClose={() => setIsChoosing(false)} title={title}>
        <View role="radiogroup" aria-label={title}>
          {(["system", ...LANGUAGES] as const).map((language) => (
            <ListRow
              key={language}
              title={getName(language)}
              role="radio"
              aria-checked={language === selectedLanguage}
              accessory={language === selectedLanguage && <Icon icon={Check} tone="accent" />}
              onPress={() => {
                setIsChoosing(false);
                saving.mutate(language);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
