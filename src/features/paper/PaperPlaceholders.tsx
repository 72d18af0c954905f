import { useNavigation } from "@react-navigation/native";
import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, EmptyState } from "@/components";
import type { Paper } from "@/domain/papers/paper";
import { requestUnlock } from "@/features/purchase/requestUnlock";
import { createStyles } from "@/theme";

/** The first screen of a new reader, and of a themed paper without sources. */
export function EmptyPaper({ paper }: { paper: Paper }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const paperId = paper.id;

  if (paper.isThemed) {
    return (
      <EmptyState title={t("paper.empty.themedTitle")} message={t("paper.empty.themedMessage")}>
        <Button
          label={t("paper.empty.chooseSources")}
          onPress={() => navigation.navigate("PaperEditor", { paperId })}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState title={t("paper.empty.title")} message={t("paper.empty.message")}>
      <Button
        label={t("paper.empty.addSources")}
        onPress={() => navigation.navigate("AddSources", {})}
      />
      <Button
        label={t("paper.empty.readyMade")}
        variant="secondary"
        onPress={() => navigation.navigate("AddSources", { section: "readyMade" })}
      />
      <View style={styles.links}>
        <Button
          label={t("paper.empty.linkDevice")}
          variant="text"
          onPress={() => navigation.navigate("Devices", { mode: "join" })}
        />
        <Button
          label={t("paper.empty.importOpml")}
          variant="text"
          onPress={() => navigation.navigate("ImportOpml")}
        />
      </View>
    </EmptyState>
  );
}

export function PausedPaper() {
  const { t } = useTranslation();
  return (
    <EmptyState icon={Lock} title={t("paper.paused.title")} message={t("paper.paused.message")}>
      <Button label={t("paper.paused.action")} onPress={() => void requestUnlock("papers")} />
    </EmptyState>
  );
}

const useStyles = createStyles(() => ({
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
}));
