import { useIsFocused } from "@react-navigation/native";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { IconButton } from "@/components";
import type { VideoBlock } from "@/domain/content/blocks";
import { hasHttpScheme } from "@/domain/urls";
import { createStyles, useBreakpoint } from "@/theme";

import { PlayerView } from "./PlayerView";

const ASPECT_RATIO = 16 / 9;
const MAX_WINDOW_SHARE = 0.5;

/** The reader has tapped the poster already. Every supported provider takes this parameter. */
function addAutoplay(embedUrl: string): string {
  const url = new URL(embedUrl);
  url.searchParams.set("autoplay", "1");
  return url.href;
}

interface VideoPlayerProps {
  video: VideoBlock;
  onOpenLink: (url: string) => void;
  onClose: () => void;
}

/** Stays above the text while that scrolls, and unloads when another screen covers it. */
export function VideoPlayer({ video, onOpenLink, onClose }: VideoPlayerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isFocused = useIsFocused();
  const { paneWidth } = useBreakpoint();
  const { height } = useWindowDimensions();
  const width = Math.min(paneWidth, height * MAX_WINDOW_SHARE * ASPECT_RATIO);
  const { embedUrl } = video;

  return (
    <View style={styles.container}>
      <View style={{ width, aspectRatio: ASPECT_RATIO }}>
        {isFocused && embedUrl !== null && hasHttpScheme(embedUrl) && (
          <PlayerView
            embedUrl={addAutoplay(embedUrl)}
            title={video.title || t("article.viewer.player")}
            onOpenLink={onOpenLink}
          />
        )}
      </View>
      <IconButton
        icon={X}
        label={t("article.viewer.closePlayer")}
        variant="secondary"
        onPress={onClose}
        style={styles.closeButton}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { zIndex: 1, alignItems: "center", backgroundColor: "black" },
  // Players keep their own controls in the top right corner.
  closeButton: { position: "absolute", top: 0, start: spacing.sm },
}));
