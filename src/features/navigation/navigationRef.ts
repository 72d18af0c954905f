import { createNavigationContainerRef, StackActions } from "@react-navigation/native";

import type { RootStackParamList, TabParamList } from "./routes";

export const navigationRef = createNavigationContainerRef<RootStackParamList>();

/** Shows a tab from anywhere, closing the screens above the tabs. */
export function openTab<Name extends keyof TabParamList>(name: Name, params?: TabParamList[Name]) {
  navigationRef.dispatch(StackActions.popTo("Tabs", { screen: name, params }));
}
