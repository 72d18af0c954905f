import { selectionAsync } from "expo-haptics";
import Check from "lucide-react-native/icons/check";
import Circle from "lucide-react-native/icons/circle";
import Clock from "lucide-react-native/icons/clock";
import { useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";

import { Icon, Text, type IconComponent } from "@/components";
import type { StoryCard } from "@/domain/editions/types";
import { READ_LATER_SHELF_ID } from "@/domain/library";
import { useDirection } from "@/i18n/direction";
import { createStyles } from "@/theme";

import type { CardActions } from "./cardActions";

const ACTION_WIDTH = 96;
const MIN_DRAG_DISTANCE = 24;

export interface SwipeActionsProps {
  card: StoryCard;
  actions: CardActions;
  children: ReactNode;
}

/** A swipe in the reading direction toggles the read state, and one against it Read Later. */
export function SwipeActions({ card, actions, children }: SwipeActionsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  // The library's directions and sides are physical, also in a right-to-left layout.
  const isRtl = useDirection() === "rtl";
  const swipeableRef = useRef<SwipeableMethods>(null);

  function runAction(direction: SwipeDirection): void {
    swipeableRef.current?.close();
    void selectionAsync();
    if (direction === (isRtl ? SwipeDirection.LEFT : SwipeDirection.RIGHT))
      actions.toggleRead(card);
    else actions.toggleShelf({ shelfId: READ_LATER_SHELF_ID, item: card.lead });
  }

  const renderAction = (icon: IconComponent, label: string) => (
    <View aria-hidden style={styles.action}>
      <Icon icon={icon} tone="accent" />
      <Text variant="kicker" tone="accent" isCentered>
        {label}
      </Text>
    </View>
  );
  const renderReadAction = () =>
    card.isRead
      ? renderAction(Circle, t("paper.actions.markUnread"))
      : renderAction(Check, t("paper.actions.markRead"));
  const renderReadLaterAction = () => renderAction(Clock, t("paper.shelves.readLater.add"));

  return (
    <Swipeable
      ref={swipeableRef}
      friction={1.5}
      dragOffsetFromLeftEdge={MIN_DRAG_DISTANCE}
      dragOffsetFromRightEdge={MIN_DRAG_DISTANCE}
      childrenContainerStyle={styles.card}
      containerStyle={styles.container}
      renderLeftActions={isRtl ? renderReadLaterAction : renderReadAction}
      renderRightActions={isRtl ? renderReadAction : renderReadLaterAction}
      onSwipeableOpen={runAction}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  container: { overflow: "visible" },
  card: { backgroundColor: colors.surface },
  action: { width: ACTION_WIDTH, alignItems: "center", justifyContent: "center", gap: spacing.xs },
}));
