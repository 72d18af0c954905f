import Check from "lucide-react-native/icons/check";
import Circle from "lucide-react-native/icons/circle";
import Clock from "lucide-react-native/icons/clock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SwipeableRow } from "@/components/shared/SwipeableRow";
import type { StoryCard } from "@/domain/editions/types";
import { READ_LATER_SHELF_ID } from "@/domain/library";

import type { CardActions } from "./cardActions";

interface SwipeActionsProps {
  card: StoryCard;
  actions: CardActions;
  children: ReactNode;
}

/** A swipe in the reading direction toggles the read state, and one against it adds to Read Later. */
export function SwipeActions({ card, actions, children }: SwipeActionsProps) {
  const { t } = useTranslation();
  return (
    <SwipeableRow
      startAction={{
        icon: card.isRead ? Circle : Check,
        label: t(card.isRead ? "paper.actions.markUnread" : "paper.actions.markRead"),
        onSwipe: () => actions.toggleRead(card),
      }}
      endAction={{
        icon: Clock,
        label: t("paper.shelves.readLater.add"),
        onSwipe: () => actions.addToShelf({ shelfId: READ_LATER_SHELF_ID, item: card.lead }),
      }}
    >
      {children}
    </SwipeableRow>
  );
}
