import { useEffect, useState } from "react";

import type { Item } from "@/domain/items/types";
import type { ScreenProps } from "@/features/navigation/routes";
import { useEdition } from "@/features/paper/paperQueries";

import { useArticlePrefetch } from "./articleQueries";
import { findCardIndex, getEditionPosition } from "./editionPosition";

export type ReadingSession = ReturnType<typeof useReadingSession>;

/**
 * Holds what outlasts one story: the position in the edition, and listening. Another story replaces
 * the route's parameters, so going back always returns to where the reader came from.
 */
export function useReadingSession({ route, navigation }: ScreenProps<"Article">, item?: Item) {
  const edition = useEdition(route.params.editionId).data;
  const [isListening, setIsListening] = useState(false);
  const [finishedItemId, setFinishedItemId] = useState<string | null>(null);
  // An item that is split from its story no longer matches a card, and keeps that card's index.
  const [cardIndex, setCardIndex] = useState(-1);
  const foundIndex = edition && item ? findCardIndex(edition.cards, item) : -1;
  if (foundIndex >= 0 && foundIndex !== cardIndex) setCardIndex(foundIndex);
  const position = edition ? getEditionPosition(edition.cards, cardIndex) : null;

  const prefetchArticle = useArticlePrefetch();
  const nextItem = position?.next;
  useEffect(() => {
    if (nextItem) prefetchArticle(nextItem);
  }, [nextItem, prefetchArticle]);

  useEffect(() => navigation.addListener("blur", () => setIsListening(false)), [navigation]);

  function showItem(itemId: string): void {
    navigation.setParams({ itemId, highlightId: undefined });
  }

  function openNext(): void {
    if (position?.next) return showItem(position.next.id);
    if (!position) return;
    setIsListening(false);
    setFinishedItemId(route.params.itemId);
  }

  return {
    position,
    /** Set once the reader has gone past the last story. */
    finishedEdition: finishedItemId === route.params.itemId ? edition : null,
    isListening,
    setIsListening,
    showItem,
    openNext,
    pushItem: (itemId: string) => navigation.push("Article", { itemId }),
    openPrevious: () => void (position?.previous && showItem(position.previous.id)),
    returnToLastStory: () => setFinishedItemId(null),
    continueListening: () => (position ? openNext() : setIsListening(false)),
  };
}
