import Lock from "lucide-react-native/icons/lock";
import LockOpen from "lucide-react-native/icons/lock-open";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Text } from "@/components";
import { getDisplayHost } from "@/domain/urls";
import { createStyles } from "@/theme";

/** Shows which site would receive a password that is typed now. */
export function BrowserAddress({ url }: { url: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const host = getDisplayHost(url);
  const isSecure = url.startsWith("https:");
  const label = t(isSecure ? "browser.secureAddress" : "browser.insecureAddress", { host });
  const tone = isSecure ? "ink" : "danger";

  return (
    <View accessible role="heading" aria-label={label} style={styles.address}>
      <Icon icon={isSecure ? Lock : LockOpen} size={14} tone={tone} />
      {/* The end of a host name identifies its owner, so a long one loses its beginning. */}
      <Text
        variant="control"
        tone={tone}
        numberOfLines={1}
        ellipsizeMode="head"
        style={styles.host}
      >
        {isSecure ? host : label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  address: {
    flex: 1,
    minHeight: 36,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.fill,
  },
  host: { flexShrink: 1 },
}));
