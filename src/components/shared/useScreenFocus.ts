import type { RefObject } from "react";
import type { View } from "react-native";

/** On a phone, the native stack moves the screen reader's focus by itself. */
export function useScreenFocus(_screenRef: RefObject<View | null>): void {}
