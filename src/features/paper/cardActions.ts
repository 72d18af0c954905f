import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";

import type { StoryCard } from "@/domain/editions/types";
import type { Item } from "@/domain/items/types";
import { useStoryActions } from "@/features/stories/useStoryActions";

export type CardActions = ReturnType<typeof useCardActions>;

/** The result is stable, so that a card renders again only when its own story changes. */
export function useCardActions(editionId: number) {
  const navigation = useNavigation();
  const { addToShelf, toggleShelf, setRead } = useStoryActions();
  return useMemo(
    () => ({
      openVersion: (item: Item) => navigation.navigate("Article", { itemId: item.id, editionId }),
      toggleRead: (card: StoryCard) => setRead({ item: card.lead, isRead: !card.isRead }),
      addToShelf,
      toggleShelf,
    }),
    [navigation, editionId, setRead, addToShelf, toggleShelf],
  );
}
