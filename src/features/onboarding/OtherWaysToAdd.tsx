import { useNavigation } from "@react-navigation/native";
import FileUp from "lucide-react-native/icons/file-up";
import Mail from "lucide-react-native/icons/mail";
import MonitorSmartphone from "lucide-react-native/icons/monitor-smartphone";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ListRow, MenuButton, SectionHeader } from "@/components";

function useOtherWays() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return [
    {
      label: t("onboarding.import.title"),
      hint: t("onboarding.otherWays.importHint"),
      icon: FileUp,
      onPress: () => navigation.navigate("ImportOpml"),
    },
    {
      label: t("onboarding.otherWays.mail"),
      hint: t("onboarding.otherWays.mailHint"),
      icon: Mail,
      onPress: () => navigation.navigate("Mail"),
    },
    {
      label: t("paper.empty.linkDevice"),
      hint: t("onboarding.otherWays.deviceHint"),
      icon: MonitorSmartphone,
      onPress: () => navigation.navigate("Devices", { mode: "join" }),
    },
  ];
}

export function OtherWaysMenu() {
  const { t } = useTranslation();
  return <MenuButton label={t("onboarding.otherWays.title")} items={useOtherWays()} />;
}

export function OtherWaysList() {
  const { t } = useTranslation();
  return (
    <View>
      <SectionHeader title={t("onboarding.otherWays.title")} />
      {useOtherWays().map(({ label, hint, icon, onPress }) => (
        <ListRow key={label} title={label} subtitle={hint} icon={icon} onPress={onPress} />
      ))}
    </View>
  );
}
