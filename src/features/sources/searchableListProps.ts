/** FlashList props for a list that is filtered while the keyboard is open. */
export const SEARCHABLE_LIST_PROPS = {
  // By default the list anchors its first visible row, which hides results inserted above it.
  maintainVisibleContentPosition: { disabled: true },
  keyboardShouldPersistTaps: "handled",
  automaticallyAdjustKeyboardInsets: true,
} as const;
