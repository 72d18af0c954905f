import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";
import { AppState } from "react-native";

import { subscribeToFocus } from "@/components";
import type { EditionContent } from "@/domain/editions/types";
import type { Paper } from "@/domain/papers/paper";
import { MINUTE } from "@/domain/time";
import { navigationRef } from "@/features/navigation/navigationRef";
import { useAction } from "@/services/query/useAction";

import { useNewStoryCount } from "./paperQueries";

/** A shorter absence from the app is an interruption of reading, not a new opening. */
const MIN_ABSENCE = 30 * MINUTE;

/**
 * Opens `paper` when its screen gains focus, its sources or keywords change, or the reader returns
 * to the app. Returning from an article is not an opening, so the edition stays under the reader.
 */
export function usePaperOpening(paper: Paper, edition: EditionContent | null | undefined) {
  const navigation = useNavigation();
  const opening = useAction(({ editions }, paperId: string) => editions.openPaper(paperId), {
    onError: () => undefined,
  });
  const sourceIds = [...paper.sourceIds].sort();
  const openingKey = JSON.stringify([paper.id, paper.isOverLimit, sourceIds, paper.topicKeywords]);
  const openedKeyRef = useRef<string | null>(null);
  const isEditionEmpty = edition?.storyCount === 0;
  const hasLateStories = useNewStoryCount(paper.id, isEditionEmpty) > 0 && isEditionEmpty;

  const openIfDue = useEffectEvent(() => {
    if (!navigation.isFocused() || openedKeyRef.current === openingKey) return;
    openedKeyRef.current = openingKey;
    opening.mutate(paper.id);
  });

  const updateOpening = useEffectEvent(() => {
    const isReading =
      navigationRef.isReady() && navigationRef.getCurrentRoute()?.name === "Article";
    if (hasLateStories || (!navigation.isFocused() && !isReading)) openedKeyRef.current = null;
    openIfDue();
  });

  useEffect(() => updateOpening(), [openingKey, hasLateStories]);
  // A listener, since rendering the paper again on blur would delay the screen that opens.
  useEffect(() => subscribeToFocus(navigation, () => updateOpening()), [navigation]);

  useEffect(() => {
    let leftAt = Date.now();
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active" && Math.abs(Date.now() - leftAt) >= MIN_ABSENCE) {
        openedKeyRef.current = null;
        openIfDue();
      }
      leftAt = Date.now();
    });
    return () => subscription.remove();
  }, []);

  return opening;
}
