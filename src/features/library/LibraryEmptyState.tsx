import Bookmark from "lucide-react-native/icons/bookmark";
import CirclePlay from "lucide-react-native/icons/circle-play";
import Clock from "lucide-react-native/icons/clock";
import Folder from "lucide-react-native/icons/folder";
import Globe from "lucide-react-native/icons/globe";
import Highlighter from "lucide-react-native/icons/highlighter";
import { useTranslation } from "react-i18next";

import { Button, EmptyState } from "@/components";
import { openTab } from "@/features/navigation/navigationRef";

const ICONS = {
  saved: Bookmark,
  highlights: Highlighter,
  shelf: Folder,
  article: Clock,
  webpage: Globe,
  video: CirclePlay,
};

interface LibraryEmptyStateProps {
  variant: keyof typeof ICONS;
  /** Offered in place of the way to the paper. */
  onAddAddress?: () => void;
}

export function LibraryEmptyState({ variant, onAddAddress }: LibraryEmptyStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={ICONS[variant]}
      title={t(`library.empty.${variant}.title`)}
      message={t(`library.empty.${variant}.message`)}
    >
      <Button
        label={t(onAddAddress ? "library.address.action" : "library.empty.action")}
        onPress={onAddAddress ?? (() => openTab("Paper"))}
      />
    </EmptyState>
  );
}
