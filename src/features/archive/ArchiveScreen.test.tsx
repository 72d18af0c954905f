import { fireEvent, screen } from "@testing-library/react-native";
import { format } from "date-fns/format";
import { subDays } from "date-fns/subDays";

import { createTestServices } from "@test/createTestServices";
import { renderScreens } from "@test/renderScreens";
import { storeEdition, storeItem } from "@test/storeLibrary";

import { putRecords } from "@/database/repositories/records";
import { navigationRef } from "@/features/navigation/navigationRef";
import { DEFAULT_PAPER_DATA } from "@/domain/papers/paper";

import { ArchiveScreen } from "./ArchiveScreen";

const SCREENS = { Archive: ArchiveScreen, Edition: () => null, Purchase: () => null };

async function createArchive(...builtDates: Date[]) {
  const services = createTestServices();
  const leads = [await storeItem(services.database)];
  for (const date of builtDates) {
    await storeEdition(services.database, leads, { builtAt: date.getTime() });
  }
  return { services, leads };
}

test("ignores editions without stories", async () => {
  const { services } = await createArchive();
  await storeEdition(services.database, []);
  renderScreens(SCREENS, services);
  expect(await screen.findByText("No past papers yet")).toBeOnTheScreen();
});

test.each([
  [7, "Edition"],
  [8, "Purchase"],
])("an edition from %i days ago leads to %s", async (dayCount, routeName) => {
  const { services } = await createArchive(subDays(new Date(), dayCount));
  renderScreens(SCREENS, services);

  fireEvent.press(await screen.findByText("Morning"));

  expect(navigationRef.getCurrentRoute()?.name).toBe(routeName);
});

test("selects the last edition of an earlier month, and stops at the first month", async () => {
  const date = new Date(2024, 1, 29, 23, 30);
  const { services } = await createArchive(date, new Date(2024, 2, 1, 0, 30));
  renderScreens(SCREENS, services);

  fireEvent.press(await screen.findByRole("button", { name: "Previous month" }));

  const name = new RegExp(`^${format(date, "EEEE")}.*29.*1 edition, Locked`);
  await screen.findByRole("radio", { name, checked: true });
  expect(screen.getByRole("button", { name: "Previous month" })).toBeDisabled();
});

test("lists the requested paper first", async () => {
  const { services, leads } = await createArchive();
  await putRecords(services.database, "paper", [{ ...DEFAULT_PAPER_DATA, id: "w", name: "Work" }]);
  const builtAt = Date.now();
  await storeEdition(services.database, leads, { builtAt, paperId: "w" });
  await storeEdition(services.database, leads, { builtAt });
  renderScreens(SCREENS, services, { paperId: "w" });

  await screen.findByText("Work");

  expect(screen.getAllByRole("button", { name: /1 story/ })[0]).toHaveTextContent(/^Work/);
});
