import { StackActions, useNavigation } from "@react-navigation/native";
import Clock from "lucide-react-native/icons/clock";
import Link2Off from "lucide-react-native/icons/link-2-off";
import Rss from "lucide-react-native/icons/rss";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  Banner,
  Button,
  EmptyState,
  ListRow,
  NewsroomAvatar,
  Screen,
  showToast,
  Spinner,
  Text,
} from "@/components";
import { cleanUrl, getDisplayHost, getUrlKey } from "@/domain/urls";
import { saveAddressForLater } from "@/features/library/saveAddressForLater";
import type { ScreenProps } from "@/features/navigation/routes";
import { useAction } from "@/services/query/useAction";
import { useConnectionStatus } from "@/stores/connectionStore";
import { createStyles } from "@/theme";

import { findSharedAddress } from "./findSharedAddress";
import { useSharedText } from "./useSharedText";

function ShareChoices({ address }: { address: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isOffline = useConnectionStatus() === "offline";
  const host = getDisplayHost(address);
  const saveForLater = useAction((services) => saveAddressForLater(services, address), {
    onSuccess: () => {
      showToast({ message: t("sharing.saved") });
      navigation.goBack();
    },
  });

  return (
    <View>
      <View style={styles.page}>
        <NewsroomAvatar name={host} size={56} />
        <Text
          variant="leadHeadline"
          headingLevel={2}
          isCentered
          numberOfLines={2}
          style={styles.line}
        >
          {host}
        </Text>
        <Text tone="secondary" isCentered isContent numberOfLines={3} style={styles.line}>
          {getUrlKey(address)}
        </Text>
      </View>
      <View>
        <ListRow
          icon={Clock}
          title={t("sharing.readLater")}
          subtitle={t("sharing.readLaterHint")}
          accessory={saveForLater.isPending ? <Spinner /> : undefined}
          disabled={saveForLater.isPending}
          onPress={() => saveForLater.mutate()}
        />
        <ListRow
          icon={Rss}
          title={t("sharing.follow")}
          subtitle={t("sharing.followHint", { host })}
          hasDivider={false}
          onPress={() => navigation.dispatch(StackActions.replace("AddSources", { address }))}
        />
      </View>
      {isOffline && (
        <Banner
          variant="info"
          icon={WifiOff}
          message={t("sharing.offline")}
          style={styles.banner}
        />
      )}
    </View>
  );
}

export function IncomingShareScreen({ route }: ScreenProps<"IncomingShare">) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sharedText = useSharedText();
  const address = findSharedAddress(route.params?.url ?? sharedText);

  return (
    <Screen title={t("sharing.title")} header="modal" maxWidth="narrow" isScrollable>
      {address === null ? (
        <EmptyState
          icon={Link2Off}
          title={t("sharing.noAddress.title")}
          message={t("sharing.noAddress.message")}
        >
          <Button label={t("common.done")} onPress={() => navigation.goBack()} />
        </EmptyState>
      ) : (
        <ShareChoices address={cleanUrl(address)} />
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  page: {
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.xl,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  banner: { marginTop: spacing.md },
  line: { alignSelf: "stretch" },
}));
