import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createTestServices } from "@test/createTestServices";
import { createSource } from "@test/factories";
import { renderScreens } from "@test/renderScreens";
import { storeEdition, storeHighlight, storeItem } from "@test/storeLibrary";

import { addToShelf } from "@/database/repositories/libraryEntries";
import { addSources } from "@/database/repositories/sources";
import { DAY } from "@/domain/time";
import { navigationRef } from "@/features/navigation/navigationRef";

import { SearchScreen } from "./SearchScreen";

const SCREENS = { Search: SearchScreen, Article: () => null, Purchase: () => null };

const getField = () => screen.getByLabelText("Search papers, highlights and sources");

test("groups the results of a typed query", async () => {
  const services = createTestServices();
  const { database } = services;
  await storeEdition(database, [await storeItem(database, { title: "Tidal past" })]);
  await storeEdition(database, [await storeItem(database, { title: "Tidal present" })]);
  await storeHighlight(database, await storeItem(database), { note: "tides" });
  await addSources(database, [createSource({ title: "Tide Tables" })], []);
  renderScreens(SCREENS, services);

  fireEvent.changeText(getField(), "tid");

  await screen.findByText("Tide Tables");
  for (const name of ["Today", "Past papers", "Highlights", "Sources"]) {
    expect(await screen.findByRole("heading", { name })).toBeOnTheScreen();
  }
});

test("shows more of one group on request", async () => {
  const services = createTestServices();
  const leads = [];
  for (let index = 0; index < 6; index++) leads.push(await storeItem(services.database));
  await storeEdition(services.database, leads);
  renderScreens(SCREENS, services, { query: "headline" });

  fireEvent.press(await screen.findByRole("button", { name: "Show more from today" }));

  expect(await screen.findByText(leads[0]!.title)).toBeOnTheScreen();
  expect(screen.queryByText("Show more from today")).toBeNull();
});

test.each([
  ["asks for the unlock", false, "Purchase"],
  ["opens when the reader kept it", true, "Article"],
])("a result from a locked day %s", async (_name, isKept, routeName) => {
  const services = createTestServices();
  const item = await storeItem(services.database);
  await storeEdition(services.database, [item], { builtAt: Date.now() - 9 * DAY });
  await storeEdition(services.database, []);
  if (isKept) await addToShelf(services.database, "saved", item);
  renderScreens(SCREENS, services, { query: item.title });

  fireEvent.press(await screen.findByText(item.title));

  expect(navigationRef.getCurrentRoute()?.name).toBe(routeName);
});

test("keeps the field and the route's query in step", async () => {
  renderScreens(SCREENS, createTestServices());

  fireEvent.changeText(getField(), "tide");
  await waitFor(() => expect(navigationRef.getCurrentRoute()?.params).toEqual({ query: "tide" }));
  for (const query of ["moon", "tide"]) {
    act(() => navigationRef.setParams({ query } as never));
    expect(getField()).toHaveDisplayValue(query);
  }
  await screen.findByText("Nothing found");
});
