import NetInfo, { NetInfoStateType } from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

import { useConnectionStore } from "@/stores/connectionStore";

/** Publishes the network and foreground state for the lifetime of the process. */
export function watchConnection(): void {
  // The library's default reachability probe contacts a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected, type }) => {
    const isOnline = isConnected !== false;
    useConnectionStore.setState({ isOnline, isCellular: type === NetInfoStateType.cellular });
    onlineManager.setOnline(isOnline);
  });
  AppState.addEventListener("change", (state) => focusManager.setFocused(state === "active"));
}
