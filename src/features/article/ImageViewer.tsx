import { Image } from "expo-image";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import { IconButton } from "@/components";
import { ModalLayer } from "@/components/overlays/ModalLayer";
import { useImage } from "@/services/images/useImage";
import { createStyles, SPACING } from "@/theme";

const DISMISS_DISTANCE = 100;

export interface ViewedImage {
  url: string;
  alt: string;
  width: number;
  height: number;
}

/** Fits the image to the window. A pinch or a double tap zooms in, as far as its natural size. */
export function ImageViewer({ image, onClose }: { image: ViewedImage; onClose: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  const { url, alt, width, height } = image;
  const isInline = url.startsWith("data:");
  const { data: cachedImage } = useImage(isInline ? null : url, "full");
  const fittedScale = Math.min(1, windowWidth / width, windowHeight / height);
  const zoom = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function animateZoom(targetZoom: number) {
    "worklet";
    const maxX = Math.max(0, (width * fittedScale * targetZoom - windowWidth) / 2);
    const maxY = Math.max(0, (height * fittedScale * targetZoom - windowHeight) / 2);
    zoom.set(withTiming(targetZoom));
    offsetX.set(withTiming(clamp(offsetX.get(), -maxX, maxX)));
    offsetY.set(withTiming(clamp(offsetY.get(), -maxY, maxY)));
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch()
      .onChange((event) => zoom.set(clamp(zoom.get() * event.scaleChange, 1, 1 / fittedScale)))
      .onEnd(() => animateZoom(zoom.get())),
    Gesture.Pan()
      .averageTouches(true)
      .onChange((event) => {
        offsetX.set(offsetX.get() + event.changeX);
        offsetY.set(offsetY.get() + event.changeY);
      })
      .onEnd(() => {
        if (zoom.get() === 1 && Math.abs(offsetY.get()) > DISMISS_DISTANCE) scheduleOnRN(onClose);
        else animateZoom(zoom.get());
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(20)
      .onEnd(() => animateZoom(zoom.get() > 1 ? 1 : 1 / fittedScale)),
  );

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: fittedScale * zoom.get() },
    ],
  }));

  return (
    <ModalLayer label={t("article.viewer.image")} onDismiss={onClose}>
      <GestureHandlerRootView>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.container}>
            <Animated.View style={[styles.frame, { width, height }, transformStyle]}>
              <Image
                source={isInline ? url : cachedImage?.uri}
                accessible
                accessibilityLabel={alt}
                style={{ width, height }}
              />
            </Animated.View>
          </View>
        </GestureDetector>
      </GestureHandlerRootView>
      <IconButton
        icon={X}
        label={t("common.close")}
        variant="secondary"
        onPress={onClose}
        style={[styles.closeButton, { top: insets.top + SPACING.sm }]}
      />
    </ModalLayer>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: "black",
  },
  frame: { position: "absolute", pointerEvents: "none" },
  closeButton: { position: "absolute", end: spacing.md },
}));
