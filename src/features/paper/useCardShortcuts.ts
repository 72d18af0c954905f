import type { RefObject } from "react";
import type { View } from "react-native";

import type { StoryCard } from "@/domain/editions/types";

import type { CardActions } from "./cardActions";

/** Phones have no keyboard navigation. */
export function useCardShortcuts(
  _listRef: RefObject<View | null>,
  _cards: StoryCard[],
  _actions: CardActions,
): void {}
