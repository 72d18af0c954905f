import { create } from "zustand";

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ToastOptions {
  message: string;
  actionLabel?: string;
  onAction?: () => void;
  durationMs?: number;
}

interface OverlayState {
  confirmation: (ConfirmOptions & { resolve: (isConfirmed: boolean) => void }) | null;
  toast: ToastOptions | null;
  /** Ids of the open sheets, menus and dialogs, topmost last. */
  layerIds: string[];
}

export const useOverlayStore = create<OverlayState>(() => ({
  confirmation: null,
  toast: null,
  layerIds: [],
}));

export function resolveConfirmation(isConfirmed: boolean): void {
  useOverlayStore.getState().confirmation?.resolve(isConfirmed);
  useOverlayStore.setState({ confirmation: null });
}

/** Resolves to false when the dialog is cancelled, dismissed or replaced by another. */
export function confirmAction(options: ConfirmOptions): Promise<boolean> {
  resolveConfirmation(false);
  return new Promise((resolve) => {
    useOverlayStore.setState({ confirmation: { ...options, resolve } });
  });
}

/** Replaces the current toast. */
export function showToast(toast: ToastOptions): void {
  useOverlayStore.setState({ toast: { ...toast } });
}

export function dismissToast(): void {
  useOverlayStore.setState({ toast: null });
}

export function isOverlayOpen(): boolean {
  return useOverlayStore.getState().layerIds.length > 0;
}

/** Returns the function that unregisters `layerId`. */
export function registerLayer(layerId: string): () => void {
  useOverlayStore.setState(({ layerIds }) => ({ layerIds: [...layerIds, layerId] }));
  return () =>
    useOverlayStore.setState(({ layerIds }) => ({
      layerIds: layerIds.filter((id) => id !== layerId),
    }));
}
