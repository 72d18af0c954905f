import { create } from "zustand";

import type { Direction } from "./direction";

/** Every text and icon subscribes, so this is a store rather than the heavier useTranslation. */
const useDirectionStore = create<Direction>(() => "ltr");

export async function applyDirection(language: string, direction: Direction): Promise<void> {
  document.documentElement.lang = language;
  document.documentElement.dir = direction;
  useDirectionStore.setState(direction, true);
}

export function useDirection(): Direction {
  return useDirectionStore();
}

/** react-native-web resolves start and end styles from the nearest `dir` prop. */
export function getDirectionProps(direction: Direction) {
  return { dir: direction };
}
