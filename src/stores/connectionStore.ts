import { create } from "zustand";

interface ConnectionState {
  isOnline: boolean;
  isCellular: boolean;
  isServerReachable: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  isOnline: true,
  isCellular: false,
  isServerReachable: true,
}));

type ConnectionStatus = "connected" | "offline" | "serverUnreachable";

export function getConnectionStatus(state = useConnectionStore.getState()): ConnectionStatus {
  if (!state.isOnline) return "offline";
  return state.isServerReachable ? "connected" : "serverUnreachable";
}

export function useConnectionStatus(): ConnectionStatus {
  return useConnectionStore(getConnectionStatus);
}
