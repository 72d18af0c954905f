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
import { createStyles } from "@/theme";

import type { CardActions } from "./cardActions";

const ACTION_WIDTH = 96;
const MIN_DRAG_DISTANCE = 24;

export interface SwipeActionsProps {
  card: StoryCard;
  actions: CardActions;
  children: ReactNode;
}

/** A swipe to the right toggles the read state, and one to the left toggles Read Later. */
export function SwipeActions({ card, actions, children }: SwipeActionsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);

  function runAction(direction: SwipeDirection): void {
    swipeableRef.current?.close();
    void selectionAsync();
    if (direction === SwipeDirection.RIGHT) actions.toggleRead(card);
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

  return (
    <Swipeable
      ref={swipeableRef}
      friction={1.5}
      dragOffsetFromLeftEdge={MIN_DRAG_DISTANCE}
      dragOffsetFromRightEdge={MIN_DRAG_DISTANCE}
      childrenContainerStyle={styles.card}
      containerStyle={styles.container}
      renderLeftActions={() =>
        card.isRead
          ? renderAction(Circle, t("paper.actions.markUnread"))
          : renderAction(Check, t("paper.actions.markRead"))
      }
      renderRightActions={() => renderAction(Clock, t("paper.shelves.readLater.add"))}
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
