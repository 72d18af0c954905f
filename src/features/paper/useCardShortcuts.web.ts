import { useRef, type RefObject } from "react";
import type { View } from "react-native";

import type { StoryCard } from "@/domain/editions/types";
import { READ_LATER_SHELF_ID, SAVED_SHELF_ID } from "@/domain/library";
import { useShortcuts } from "@/features/keyboard/useShortcuts";

import type { CardActions } from "./cardActions";
import { FINAL_CARD_ELEMENT_ID, getCardElementId } from "./cardElementId";

/** Moves the focus through the cards and on to the final card; Enter opens the focused link. */
export function useCardShortcuts(
  listRef: RefObject<View | null>,
  cards: StoryCard[],
  actions: CardActions,
): void {
  const elementIds = [...cards.map(getCardElementId), FINAL_CARD_ELEMENT_ID];
  const lastIndexRef = useRef(-1);

  /** Opening an article takes the focus away, so the last position stands in for it. */
  function getCurrentIndex(): number {
    const focusedIndex = elementIds.indexOf(document.activeElement?.id ?? "");
    return focusedIndex >= 0 ? focusedIndex : lastIndexRef.current;
  }

  function moveFocus(offset: number): void {
    const list = listRef.current as unknown as HTMLElement | null;
    if (!list) return;
    const elements = elementIds.map((id) => list.querySelector<HTMLElement>(`[id="${id}"]`));
    const currentIndex = getCurrentIndex();
    const { top } = list.getBoundingClientRect();
    // The list unmounts distant cards. After scrolling far away, the first card in view is next.
    const element =
      elements[currentIndex] === null
        ? elements.find((each) => each && each.getBoundingClientRect().top >= top)
        : elements[Math.max(0, Math.min(currentIndex + offset, elements.length - 1))];
    if (!element) return;
    lastIndexRef.current = elements.indexOf(element);
    element.focus({ preventScroll: true });
    element.scrollIntoView({ block: "center" });
  }

  function actOnCurrentCard(action: (card: StoryCard) => void): void {
    const card = cards[getCurrentIndex()];
    if (card) action(card);
  }

  useShortcuts({
    j: () => moveFocus(1),
    k: () => moveFocus(-1),
    m: () => actOnCurrentCard(actions.toggleRead),
    s: () =>
      actOnCurrentCard(({ lead }) => actions.toggleShelf({ shelfId: SAVED_SHELF_ID, item: lead })),
    l: () =>
      actOnCurrentCard(({ lead }) =>
        actions.toggleShelf({ shelfId: READ_LATER_SHELF_ID, item: lead }),
      ),
  });
}
