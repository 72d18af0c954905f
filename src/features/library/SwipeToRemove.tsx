import { selectionAsync } from "expo-haptics";
import Trash from "lucide-react-native/icons/trash";
import { useRef, type ReactNode } from "react";
import { View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import { Icon } from "@/components";
import { createStyles } from "@/theme";

export interface SwipeToRemoveProps {
  onRemove: () => void;
  children: ReactNode;
}

export function SwipeToRemove({ onRemove, children }: SwipeToRemoveProps) {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={swipeableRef}
      dragOffsetFromRightEdge={24}
      containerStyle={styles.container}
      childrenContainerStyle={styles.content}
      renderRightActions={() => (
        <View aria-hidden style={styles.action}>
          <Icon icon={Trash} tone="danger" />
        </View>
      )}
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
