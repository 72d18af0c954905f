import { useNavigation } from "@react-navigation/native";

import { Icon } from "@/components";
import type { SearchTerm } from "@/domain/search/searchQuery";
import { getSourceTitle } from "@/domain/sources/title";
import type { Source } from "@/domain/sources/types";
import { getDisplayHost } from "@/domain/urls";
import { LibraryCard } from "@/features/library/LibraryCard";
import { SOURCE_ICONS } from "@/features/sources/sourceKinds";

import { MatchedText } from "./MatchedText";

export function SourceResultCard({ source, terms }: { source: Source; terms: SearchTerm[] }) {
  const navigation = useNavigation();
  return (
    <LibraryCard
      badge={<Icon icon={SOURCE_ICONS[source.kind]} size={15} tone="secondary" />}
      metadata={getDisplayHost(source.siteUrl ?? source.url)}
      onPress={() =>
        source.kind === "newsletter"
          ? navigation.navigate("Mail")
          : navigation.navigate("SourceDetail", { sourceId: source.id })
      }
    >
      <MatchedText text={getSourceTitle(source)} terms={terms} variant="label" numberOfLines={2} />
    </LibraryCard>
  );
}
