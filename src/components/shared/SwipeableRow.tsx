import { selectionAsync } from "expo-haptics";
import { useRef, type ReactNode } from "react";
import { View } from "react-native";
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";

import { useDirection } from "@/i18n/direction";
import { createStyles } from "@/theme";

import { Icon, type IconComponent } from "../primitives/Icon";
import { Text } from "../primitives/Text";

const ACTION_WIDTH = 96;
const MIN_DRAG_DISTANCE = 24;

interface SwipeAction {
  icon: IconComponent;
  label: string;
  isDestructive?: boolean;
  onSwipe: () => void;
}

export interface SwipeableRowProps {
  /** Revealed at the start edge, by a swipe in the reading direction. */
  startAction?: SwipeAction;
  /** Revealed at the end edge, by a swipe against the reading direction. */
  endAction?: SwipeAction;
  children: ReactNode;
}

function ActionView({ action: { icon, label, isDestructive } }: { action: SwipeAction }) {
  const styles = useStyles();
  const tone = isDestructive ? "danger" : "accent";
  return (
    <View aria-hidden style={styles.action}>
      <Icon icon={icon} tone={tone} />
      <Text variant="kicker" tone={tone} isCentered>
        {label}
      </Text>
    </View>
  );
}

/** Runs an action when a swipe reveals it. Screen readers need another way to each action. */
export function SwipeableRow({ startAction, endAction, children }: SwipeableRowProps) {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // The library's directions and sides are physical, also in a right-to-left layout.
  const [leftAction, rightAction] =
    useDirection() === "rtl" ? [endAction, startAction] : [startAction, endAction];

  function runAction(direction: SwipeDirection): void {
    // `reset` would leave the library's tap-to-close gesture enabled on a recycled row.
    swipeableRef.current?.close();
    void selectionAsync();
    (direction === SwipeDirection.RIGHT ? leftAction : rightAction)?.onSwipe();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      friction={1.5}
      dragOffsetFromLeftEdge={MIN_DRAG_DISTANCE}
      dragOffsetFromRightEdge={MIN_DRAG_DISTANCE}
      containerStyle={styles.container}
      childrenContainerStyle={styles.content}
      renderLeftActions={leftAction && (() => <ActionView action={leftAction} />)}
      renderRightActions={rightAction && (() => <ActionView action={rightAction} />)}
      onSwipeableOpen={runAction}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  container: { overflow: "visible" },
  content: { backgroundColor: colors.surface },
  action: { width: ACTION_WIDTH, alignItems: "center", justifyContent: "center", gap: spacing.xs },
}));
