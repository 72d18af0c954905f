import { useIsFocused } from "@react-navigation/native";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Check from "lucide-react-native/icons/check";
import LockOpen from "lucide-react-native/icons/lock-open";
import Newspaper from "lucide-react-native/icons/newspaper";
import Rss from "lucide-react-native/icons/rss";
import Type from "lucide-react-native/icons/type";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Icon, ListRow, Ornament, Screen, Text } from "@/components";
import { FREE_ARCHIVE_DAYS, FREE_SOURCE_LIMIT } from "@/domain/entitlements/policy";
import type { ScreenProps } from "@/features/navigation/routes";
import { useIsUnlocked } from "@/stores/settingsStore";
import { createStyles } from "@/theme";

import { PurchaseActions } from "./PurchaseActions";
import { settleUnlockRequest } from "./requestUnlock";

const BENEFITS = [
  { key: "sources", icon: Rss },
  { key: "papers", icon: Newspaper },
  { key: "archive", icon: CalendarDays },
  { key: "styles", icon: Type },
] as const;

const LIMIT_VALUES = { sourceLimit: FREE_SOURCE_LIMIT, archiveDays: FREE_ARCHIVE_DAYS };

export function PurchaseScreen({ navigation, route }: ScreenProps<"Purchase">) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isUnlocked = useIsUnlocked();
  const isFocused = useIsFocused();
  const [wasUnlockedAtStart] = useState(isUnlocked);
  const title = t(isUnlocked ? "purchase.unlocked.title" : "purchase.title");

  useEffect(() => settleUnlockRequest, []);

  // The unlock can also arrive after a timeout, or from a linked device.
  useEffect(() => {
    const isNewUnlock = isUnlocked && !wasUnlockedAtStart;
    if (isNewUnlock && isFocused && navigation.canGoBack()) navigation.goBack();
  }, [isUnlocked, wasUnlockedAtStart, isFocused, navigation]);

  return (
    <Screen title={title} titleContent={null} header="modal" maxWidth="narrow" isScrollable>
      <View style={styles.heading}>
        <Ornament icon={LockOpen} />
        <Text variant="masthead" headingLevel={1} isCentered style={styles.title}>
          {title}
        </Text>
        <Text variant="standfirst" tone="secondary" isCentered>
          {isUnlocked
            ? t("purchase.unlocked.message")
            : t(`purchase.limit.${route.params?.limit ?? "none"}`, LIMIT_VALUES)}
        </Text>
      </View>
      <View style={styles.benefits}>
        {BENEFITS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`purchase.benefits.${key}.title`)}
            subtitle={isUnlocked ? undefined : t(`purchase.benefits.${key}.free`, LIMIT_VALUES)}
            accessory={isUnlocked && <Icon icon={Check} size={20} tone="accent" />}
          />
        ))}
      </View>
      {isUnlocked ? (
        <Button label={t("common.done")} onPress={() => navigation.goBack()} />
      ) : (
        <PurchaseActions />
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  heading: { gap: spacing.xs, paddingTop: spacing.md },
  title: { marginTop: spacing.lg },
  benefits: { marginTop: spacing.sm, marginBottom: spacing.gutter },
}));
