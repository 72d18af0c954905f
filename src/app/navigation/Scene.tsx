import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { ReactNode } from "react";

export const STACK_PRESENTATION: NativeStackNavigationOptions["presentation"] = "card";

/** Holds one route's screen. A phone's navigator hides a covered screen by itself. */
export function Scene({ children }: { children: ReactNode }) {
  return children;
}
