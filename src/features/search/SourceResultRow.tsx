import { useNavigation } from "@react-navigation/native";

import { ListRow } from "@/components";
import { getSourceTitle } from "@/domain/sources/title";
import type { Source } from "@/domain/sources/types";
import { getDisplayHost } from "@/domain/urls";
import { SOURCE_ICONS } from "@/features/sources/sourceKinds";

export function SourceResultRow({ source }: { source: Source }) {
  const navigation = useNavigation();
  return (
    <ListRow
      title={getSourceTitle(source)}
      subtitle={getDisplayHost(source.siteUrl ?? source.url)}
      icon={SOURCE_ICONS[source.kind]}
      hasDivider={false}
      onPress={() =>
        source.kind === "newsletter"
          ? navigation.navigate("Mail")
          : navigation.navigate("SourceDetail", { sourceId: source.id })
      }
    />
  );
}
