import { Image } from "expo-image";
import Play from "lucide-react-native/icons/play";
import { PixelRatio, View } from "react-native";

import { getNewsroomColor, Icon, Text } from "@/components";
import type { Item } from "@/domain/items/types";
import { useImage } from "@/services/images/useImage";
import { createStyles } from "@/theme";

const MAX_THUMBNAIL_PIXEL_WIDTH = 480;
const FADE_MILLISECONDS = 120;

interface StoryImageProps {
  item: Pick<Item, "imageUrl" | "sourceName" | "kind">;
  width: number;
  height: number;
  isDimmed?: boolean;
  /** Draws the newsroom's name when there is no image, instead of taking no space. */
  hasFallback?: boolean;
}

export function StoryImage({ item, width, height, isDimmed, hasFallback }: StoryImageProps) {
  const styles = useStyles();
  const size = width * PixelRatio.get() <= MAX_THUMBNAIL_PIXEL_WIDTH ? "thumbnail" : "full";
  const { data: image, isError } = useImage(item.imageUrl, size);
  const isMissing = item.imageUrl === null || isError || image === null;
  if (isMissing && !hasFallback) return null;
  const coversFrame = image && image.naturalWidth >= width && image.naturalHeight >= height;

  return (
    <View aria-hidden style={[styles.frame, { width, height }, isDimmed && styles.dimmed]}>
      {image && (
        <Image
          source={image.uri}
          alt=""
          contentFit={coversFrame ? "cover" : "scale-down"}
          cachePolicy="memory"
          transition={FADE_MILLISECONDS}
          style={styles.image}
        />
      )}
      {isMissing && (
        <View style={[styles.fallback, { borderColor: getNewsroomColor(item.sourceName) }]}>
          <Text
            variant="headline"
            tone="secondary"
            isCentered
            numberOfLines={2}
            allowFontScaling={false}
          >
            {item.sourceName}
          </Text>
        </View>
      )}
      {image && item.kind === "video" && (
        <View style={styles.playBadge}>
          <Icon icon={Play} size={14} color="#FFFFFF" isFilled />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.image,
    backgroundColor: colors.fill,
  },
  dimmed: { opacity: 0.55 },
  image: { position: "absolute", width: "100%", height: "100%" },
  fallback: {
    marginHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderTopWidth: 2,
    borderBottomWidth: 1,
  },
  playBadge: { padding: 10, borderRadius: radius.full, backgroundColor: "rgba(0, 0, 0, 0.6)" },
}));
