import Bookmark from "lucide-react-native/icons/bookmark";
import Check from "lucide-react-native/icons/check";
import Circle from "lucide-react-native/icons/circle";
import Clock from "lucide-react-native/icons/clock";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";

import { Menu } from "@/components";
import type { StoryCard } from "@/domain/editions/types";
import { READ_LATER_SHELF_ID, SAVED_SHELF_ID } from "@/domain/library";
import { useItemShelfIds } from "@/features/stories/useStoryActions";

import type { CardActions } from "./cardActions";

const SHELF_ITEMS = [
  { shelfId: READ_LATER_SHELF_ID, icon: Clock },
  { shelfId: SAVED_SHELF_ID, icon: Bookmark },
] as const;

type CardMenuProps = Omit<ComponentProps<typeof Menu>, "items" | "label"> & {
  card: StoryCard;
  actions: CardActions;
};

export function CardMenu({ card, actions, ...menuProps }: CardMenuProps) {
  const { t } = useTranslation();
  const shelfIds = useItemShelfIds(card.lead.id);
  return (
    <Menu
      {...menuProps}
      label={t("paper.actions.menu")}
      items={[
        {
          label: t(card.isRead ? "paper.actions.markUnread" : "paper.actions.markRead"),
          icon: card.isRead ? Circle : Check,
          onPress: () => actions.toggleRead(card),
        },
        ...SHELF_ITEMS.map(({ shelfId, icon }) => ({
          label: t(`paper.shelves.${shelfId}.${shelfIds.includes(shelfId) ? "remove" : "add"}`),
          icon,
          onPress: () => actions.toggleShelf({ shelfId, item: card.lead }),
        })),
      ]}
    />
  );
}
