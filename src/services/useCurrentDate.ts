import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { getEditionDate } from "@/domain/editions/replacement";

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

function getCurrentDate(): string {
  return getEditionDate(new Date());
}

/** Returns the local date as "yyyy-MM-dd", read at each render and on return to the foreground. */
export function useCurrentDate(): string {
  return useSyncExternalStore(subscribeToAppState, getCurrentDate);
}
