import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Text } from "@/components";
import type { Source } from "@/domain/sources/types";
import { getDisplayHost } from "@/domain/urls";
import { useFormatters } from "@/i18n/useFormatters";
import { createStyles } from "@/theme";

import { SOURCE_ICONS } from "./sourceKinds";

/** The source's type and host, on one line. */
export function SourceOrigin({ source }: { source: Pick<Source, "kind" | "url"> }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMetadata } = useFormatters();
  return (
    <View style={styles.origin}>
      <Icon icon={SOURCE_ICONS[source.kind]} size={16} tone="accent" />
      <Text variant="control" tone="secondary" style={styles.text}>
        {formatMetadata([t(`sources.kinds.${source.kind}`), getDisplayHost(source.url)])}
      </Text>
    </View>
  );
}

const useStyles = createStyles(() => ({
  origin: { flexDirection: "row", alignItems: "center", gap: 6 },
  text: { flex: 1 },
}));
