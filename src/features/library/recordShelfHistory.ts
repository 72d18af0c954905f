import type { NavigationAction, Router, TabNavigationState } from "@react-navigation/native";

import { SAVED_SHELF_ID } from "@/domain/library";
import type { TabParamList } from "@/features/navigation/routes";

type TabState = TabNavigationState<TabParamList>;

/** Identifies the shelf and kind on screen. Returns null while another tab is focused. */
function getShelfKey({ routes, index }: TabState): string | null {
  const route = routes[index];
  if (route?.name !== "Library") return null;
  const { shelfId = SAVED_SHELF_ID, kind } = (route.params as TabParamList["Library"]) ?? {};
  return `${shelfId}:${kind}`;
}

/**
 * Overrides a tab router whose `backBehavior` is "fullHistory", so that navigating from one shelf
 * to another adds a history entry. The router itself replaces the entry of the focused tab.
 */
export function recordShelfHistory<Action extends NavigationAction>(
  router: Router<TabState, Action>,
): Partial<Router<TabState, Action>> {
  return {
    getStateForAction(state, action, options) {
      const nextState = router.getStateForAction(state, action, options);
      if (action.type !== "NAVIGATE" || nextState?.stale !== false) return nextState;
      const shelfKey = getShelfKey(state);
      const nextShelfKey = getShelfKey(nextState);
      if (shelfKey === null || nextShelfKey === null || shelfKey === nextShelfKey) return nextState;
      return { ...nextState, history: [...state.history, ...nextState.history.slice(-1)] };
    },
  };
}
