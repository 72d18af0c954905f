import { useEffect, useRef } from "react";
import type { TextInput } from "react-native";

/** A field cannot take focus until the sheet's window is attached. */
const FOCUS_DELAY_MS = 100;

/** Returns the ref of a field in a sheet. The field takes the focus when `isRequested` turns true. */
export function useSheetFieldFocus(isRequested: boolean) {
  const inputRef = useRef<TextInput>(null);
  useEffect(() => {
    if (!isRequested) return;
    const timer = setTimeout(() => inputRef.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isRequested]);
  return inputRef;
}
