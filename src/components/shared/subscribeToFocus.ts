interface FocusEmitter {
  addListener(type: "focus" | "blur", listener: () => void): () => void;
}

/** Calls `onChange` when the screen of `navigation` gains or loses the focus. */
export function subscribeToFocus(
  navigation: FocusEmitter | undefined,
  onChange: () => void,
): () => void {
  const removeFocusListener = navigation?.addListener("focus", onChange);
  const removeBlurListener = navigation?.addListener("blur", onChange);
  return () => {
    removeFocusListener?.();
    removeBlurListener?.();
  };
}
