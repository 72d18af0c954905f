import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListRow, SectionHeader, Sheet, SwitchRow } from "@/components";
import { createStyles } from "@/theme";

import { BackgroundPicker } from "./ColorPickers";
import { TextSizeControl } from "./TextSizeControl";
import { TypefacePicker } from "./TypefacePicker";
import { useReadingSettings } from "./useReadingSettings";

export function ReadingPanel({ isVisible, onClose }: { isVisible: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { settings, changeSettings } = useReadingSettings();

  function openSettings() {
    onClose();
    navigation.navigate("ReadingSettings");
  }

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={t("reading.panelTitle")} isDimmed={false}>
      <TextSizeControl />
      <SectionHeader title={t("reading.typeface")} style={styles.sectionHeader} />
      <TypefacePicker rowCount={1} />
      <SectionHeader title={t("reading.background")} style={styles.sectionHeader} />
      <BackgroundPicker />
      <SwitchRow
        title={t("reading.strongContrast")}
        value={settings.strongContrast}
        onValueChange={(strongContrast) => changeSettings({ strongContrast })}
      />
      <ListRow title={t("reading.allSettings")} hasDivider={false} onPress={openSettings} />
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  sectionHeader: { paddingTop: spacing.xs, paddingBottom: 0 },
}));
