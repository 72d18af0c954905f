import { useTranslation } from "react-i18next";

import type { Direction } from "./direction";

export async function applyDirection(language: string, direction: Direction): Promise<void> {
  document.documentElement.lang = language;
  document.documentElement.dir = direction;
}

export function useDirection(): Direction {
  const { i18n } = useTranslation();
  return i18n.dir(i18n.language);
}

/** react-native-web resolves start and end styles from the nearest `dir` prop. */
export function getDirectionProps(direction: Direction) {
  return { dir: direction };
}
