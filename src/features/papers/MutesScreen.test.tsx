import { createTestServices } from "@test/createTestServices";
import { renderScreens } from "@test/renderScreens";
import { pressControl, typeText } from "@test/sourceScreens";
import { screen } from "@testing-library/react-native";
import { addMonths } from "date-fns/addMonths";
import { endOfDay } from "date-fns/endOfDay";
import { setDate } from "date-fns/setDate";

import { getActiveMutes, saveMutes } from "@/database/repositories/mutes";
import { getFormatters } from "@/i18n/useFormatters";

import { MutesScreen } from "./MutesScreen";

async function openMutes(phrases = [], expiresAt = null) {
  const services = createTestServices();
  await saveMutes(services.database, phrases, expiresAt);
  renderScreens({ Mutes: MutesScreen }, services);
  return services.database;
}

async function submitPhrase(text) {
  await typeText("Word or phrase", text);
  await pressControl("Mute");
}

test("a mute lasts to the end of the chosen day", async () => {
  const database = await openMutes();
  const date = setDate(addMonths(new Date(), 1), 15);
  await pressControl("Until a date", "radio");
  await pressControl("Next month");
  await pressControl(getFormatters().formatDateline(date), "radio");
  await submitPhrase("election");

  await screen.findByRole("button", { name: "Unmute election" });
  expect(await getActiveMutes(database)).toMatchObject([{ expiresAt: endOfDay(date).getTime() }]);
});

test("another spelling replaces the mute", async () => {
  const database = await openMutes(["Café"], Date.now() + 60_000);
  await submitPhrase("cafe");
  await screen.findByRole("button", { name: "Unmute cafe" });
  expect(await getActiveMutes(database)).toMatchObject([{ phrase: "cafe", expiresAt: null }]);
});

test("text that could match nothing is refused", async () => {
  await openMutes();
  await submitPhrase("?!");
  expect(await screen.findByText("Each one needs a letter or a number.")).toBeOnTheScreen();
});

test("an expired mute is not listed", async () => {
  await openMutes(["election"], Date.now() - 1);
  expect(await screen.findByText(/^Nothing is muted/)).toBeOnTheScreen();
});

test("Undo restores a mute", async () => {
  await openMutes(["election"]);
  await pressControl("Unmute election");
  await screen.findByText(/^Nothing is muted/);
  await pressControl("Undo");
  expect(await screen.findByText("election")).toBeOnTheScreen();
});
