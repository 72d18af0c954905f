import { selectionAsync } from "expo-haptics";
import Trash from "lucide-react-native/icons/trash";
import { useRef, type ReactNode } from "react";
import { View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import { Icon } from "@/components";
import { useDirection } from "@/i18n/direction";
import { createStyles } from "@/theme";

const MIN_DRAG_DISTANCE = 24;

export interface SwipeToRemoveProps {
  onRemove: () => void;
  children: ReactNode;
}

export function SwipeToRemove({ onRemove, children }: SwipeToRemoveProps) {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isRtl = useDirection() === "rtl";
  const renderAction = () => (
    <View aria-hidden style={styles.action}>
      <Icon icon={Trash} tone="danger" />
    </View>
  );
  return (
    <Swipeable
      ref={swipeableRef}
      dragOffsetFromLeftEdge={MIN_DRAG_DISTANCE}
      dragOffsetFromRightEdge={MIN_DRAG_DISTANCE}
      containerStyle={styles.container}
      childrenContainerStyle={styles.content}
      renderLeftActions={isRtl ? renderAction : undefined}
      renderRightActions={isRtl ? undefined : renderAction}
      onSwipeableOpen={() => {
        // The list recycles this view for another row.
        swipeableRef.current?.reset();
        void selectionAsync();
        onRemove();
      }}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { overflow: "visible" },
  content: { backgroundColor: colors.surface },
  action: { width: 112, alignItems: "center", justifyContent: "center" },
}));
