import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createTestServices } from "@test/createTestServices";
import { renderScreens } from "@test/renderScreens";

import { getSettings } from "@/database/repositories/settings";
import { requestUnlock } from "@/features/purchase/requestUnlock";

import { ReadingSettingsScreen } from "./ReadingSettingsScreen";

jest.mock("@/features/purchase/requestUnlock");

let services;

beforeEach(async () => {
  (requestUnlock as jest.Mock).mockReset();
  services = createTestServices();
  renderScreens({ ReadingSettings: ReadingSettingsScreen }, services);
  await screen.findByText("A paper that ends");
});

const chooseOption = (name) => fireEvent.press(screen.getByRole("radio", { name }));
const waitForSettings = (expected) =>
  waitFor(async () => expect(await getSettings(services.database)).toMatchObject(expected));

test("only the typefaces and backgrounds outside the free set are marked", () => {
  expect(screen.getAllByRole("radio", { name: /needs the unlock/ })).toHaveLength(27 + 8);
});

test("a background of the other scheme also switches the theme", async () => {
  chooseOption("White on black");

  await waitForSettings({ theme: "dark", darkBackground: "whiteOnBlack" });
  expect(requestUnlock).not.toHaveBeenCalled();
});

test("a background of the current scheme keeps following the system", async () => {
  chooseOption("Black on white");

  await waitForSettings({ theme: "system", lightBackground: "blackOnWhite" });
});

test.each([
  [true, "lora"],
  [false, "literata"],
])("when the unlock gives %s, choosing Lora leaves %s", async (isUnlocked, typeface) => {
  (requestUnlock as jest.Mock).mockResolvedValue(isUnlocked);

  chooseOption("Lora, needs the unlock");
  chooseOption("Grid");

  await waitForSettings({ typeface, layout: "grid" });
  expect(requestUnlock).toHaveBeenCalledWith("typeface");
});
