import { useEffect, useState } from "react";

import { navigationRef } from "@/features/navigation/navigationRef";
import type { CurrentRoute } from "@/features/navigation/routes";

/** Returns the focused route to a component that is outside every navigator. */
export function useCurrentRoute(): CurrentRoute | undefined {
  const [route, setRoute] = useState<CurrentRoute>();
  useEffect(() => {
    function updateRoute(): void {
      if (navigationRef.isReady()) setRoute(navigationRef.getCurrentRoute() as CurrentRoute);
    }
    updateRoute();
    return navigationRef.addListener("state", updateRoute);
  }, []);
  return route;
}
