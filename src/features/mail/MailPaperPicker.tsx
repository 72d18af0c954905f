import type { ComponentProps } from "react";

import { PaperPicker } from "@/features/papers/PaperPicker";

/** The last selected paper cannot be deselected, since newsletters would then appear nowhere. */
export function MailPaperPicker({ onToggle, ...props }: ComponentProps<typeof PaperPicker>) {
  return (
    <PaperPicker
      {...props}
      onToggle={(paperId, isSelected) => {
        if (isSelected || props.selectedIds.length > 1) onToggle(paperId, isSelected);
      }}
    />
  );
}
