import { fireEvent, screen } from "@testing-library/react-native";
import type { ComponentType } from "react";

import { Text } from "@/components";
import { addSources } from "@/database/repositories/sources";
import { DEFAULT_PAPER_ID } from "@/domain/papers/paper";
import { PurchaseScreen } from "@/features/purchase/PurchaseScreen";
import type { Services } from "@/services/createServices";

import { createSource } from "./factories";
import { renderScreens } from "./renderScreens";

/** Renders `screens` with the Purchase screen, and with tabs that only show "Front page". */
export function renderWithPurchase(
  screens: Record<string, ComponentType<never>>,
  services: Services,
  initialParams?: object,
) {
  const Tabs = () => <Text>Front page</Text>;
  return renderScreens({ ...screens, Purchase: PurchaseScreen, Tabs }, services, initialParams);
}

/** Follows `sourceCount` new sources in the default paper, and returns them oldest first. */
export async function followTestSources({ database }: Services, sourceCount: number) {
  const sources = Array.from({ length: sourceCount }, () => createSource());
  await addSources(database, sources, [DEFAULT_PAPER_ID]);
  return sources;
}

export async function pressControl(name: string | RegExp, role = "button"): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
