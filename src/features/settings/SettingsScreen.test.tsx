import { createTestServices } from "@test/createTestServices";
import { renderScreens } from "@test/renderScreens";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { getSettings } from "@/database/repositories/settings";

import { AboutScreen } from "./AboutScreen";
import { PrivacyScreen } from "./PrivacyScreen";
import { SettingsScreen } from "./SettingsScreen";

const SCREENS = { Settings: SettingsScreen, Privacy: PrivacyScreen, About: AboutScreen };

beforeEach(() => {
  jest.useFakeTimers();
  // The test services have no embedder, which the grouper logs.
  jest.spyOn(console, "warn").mockImplementation(() => {});
});
afterEach(() => jest.useRealTimers());

test("a model that fails to load is reported", async () => {
  renderScreens(SCREENS, createTestServices());
  expect(await screen.findByText(/story-matching model couldn’t be loaded/)).toBeVisible();
});

test("a phone lists its site logins", async () => {
  renderScreens(SCREENS, createTestServices());
  expect(await screen.findByRole("button", { name: "Site logins" })).toBeVisible();
});

test("the chosen language is stored", async () => {
  const services = createTestServices();
  renderScreens(SCREENS, services);
  fireEvent.press(await screen.findByText("Language"));
  fireEvent.press(await screen.findByRole("radio", { name: "Kiswahili" }));
  await waitFor(() => expect(screen.queryByText("Same as device")).toBeNull());
  expect((await getSettings(services.database)).language).toBe("sw");
});

test("Privacy says that the server can read synced data", async () => {
  renderScreens(SCREENS, createTestServices());
  fireEvent.press(await screen.findByText("Privacy"));
  expect(await screen.findByText(/isn’t end-to-end encrypted/)).toBeVisible();
});

test("About credits the model and shows a typeface's licence", async () => {
  renderScreens(SCREENS, createTestServices());
  fireEvent.press(await screen.findByText("About"));
  await screen.findByText("CC BY-SA 4.0");
  fireEvent.press(screen.getByText("Literata"));
  expect(await screen.findByText(/Permission is hereby granted/)).toBeVisible();
});
