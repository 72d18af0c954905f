import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { createTestServices } from "@test/createTestServices";
import { renderScreens } from "@test/renderScreens";

import { navigationRef, openTab } from "@/features/navigation/navigationRef";

import { LibraryScreen } from "./LibraryScreen";
import { recordShelfHistory } from "./recordShelfHistory";

const Tab = createBottomTabNavigator();
const Paper = () => null;

function Tabs() {
  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      UNSTABLE_router={recordShelfHistory}
      tabBar={() => null}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Paper" component={Paper} />
      <Tab.Screen name="Library" component={LibraryScreen} />
    </Tab.Navigator>
  );
}

const findSelectedTab = (name) => screen.findByRole("tab", { name, selected: true });
const goBack = () => act(async () => navigationRef.goBack());

beforeEach(async () => {
  renderScreens({ Tabs }, createTestServices());
  await act(async () => openTab("Library"));
  await screen.findByText("Nothing saved yet");
});

test("Back returns through each shelf that the sidebar opened", async () => {
  await act(async () => openTab("Library", { shelfId: "readLater", kind: "video" }));
  await act(async () => openTab("Library", { shelfId: "highlights" }));

  await goBack();
  expect(await findSelectedTab("Videos")).toBeOnTheScreen();
  await goBack();
  expect(await findSelectedTab("Saved")).toBeOnTheScreen();
});

test("Back returns from a shelf that the screen's own tabs opened", async () => {
  fireEvent.press(screen.getByRole("tab", { name: "Highlights" }));
  await findSelectedTab("Highlights");

  await goBack();

  expect(await findSelectedTab("Saved")).toBeOnTheScreen();
});

test("opening the shelf that is on screen adds no history entry", async () => {
  await act(async () => openTab("Library", { shelfId: "saved" }));

  await goBack();

  expect(navigationRef.getCurrentRoute().name).toBe("Paper");
});
