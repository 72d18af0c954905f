import AtSign from "lucide-react-native/icons/at-sign";
import CirclePlay from "lucide-react-native/icons/circle-play";
import Globe from "lucide-react-native/icons/globe";
import Mail from "lucide-react-native/icons/mail";
import Rss from "lucide-react-native/icons/rss";

import type { IconComponent } from "@/components";
import type { SourceKind } from "@/domain/sources/types";

export const SOURCE_ICONS: Record<SourceKind, IconComponent> = {
  feed: Rss,
  site: Globe,
  video: CirclePlay,
  social: AtSign,
  newsletter: Mail,
};
