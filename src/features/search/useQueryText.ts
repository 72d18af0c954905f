import { useEffect, useState } from "react";

import type { ScreenProps } from "@/features/navigation/routes";

/** Browsers limit how often a page may replace its address. */
const ADDRESS_DELAY_MILLISECONDS = 300;

/** Holds the field's text, and keeps it and the route's `query` in step, in both directions. */
export function useQueryText({ route, navigation }: ScreenProps<"Search">) {
  const routeQuery = route.params?.query;
  const [text, setText] = useState(routeQuery ?? "");
  const [lastRouteQuery, setLastRouteQuery] = useState(routeQuery);
  /** What this hook last wrote to the route; its echo must not undo later keystrokes. */
  const [publishedText, setPublishedText] = useState<string>();

  if (routeQuery !== lastRouteQuery) {
    setLastRouteQuery(routeQuery);
    // Opening the tab without a query keeps the last search.
    if (routeQuery !== undefined && routeQuery !== publishedText) setText(routeQuery);
    setPublishedText(undefined);
  }

  useEffect(() => {
    if (text === (routeQuery ?? "")) return;
    const timer = setTimeout(() => {
      setPublishedText(text);
      navigation.setParams({ query: text || undefined });
    }, ADDRESS_DELAY_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [text, routeQuery, navigation]);

  return [text, setText] as const;
}
