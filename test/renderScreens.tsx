import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType } from "react";

import type { Services } from "@/services/createServices";

import { renderWithServices } from "./renderWithServices";

const Stack = createNativeStackNavigator();

/** Renders `screens` by route name in a stack. The first one is shown, with `initialParams`. */
export function renderScreens(
  screens: Record<string, ComponentType<never>>,
  services: Services,
  initialParams?: object,
) {
  return renderWithServices(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {Object.entries(screens).map(([name, component], index) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component as ComponentType}
          initialParams={index === 0 ? initialParams : undefined}
        />
      ))}
    </Stack.Navigator>,
    services,
  );
}
