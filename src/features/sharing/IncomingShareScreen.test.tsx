import {
  createNavigationContainerRef,
  NavigationContainer,
  NavigationIndependentTree,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { createTestServices } from "@test/createTestServices";
import { renderWithServices } from "@test/renderWithServices";
import { clearSharedPayloads, getSharedPayloads } from "expo-sharing";
import { Linking, Text } from "react-native";

import { linking } from "@/app/navigation/linking";
import { getRecords } from "@/database/repositories/records";
import { ServerUnreachableError } from "@/services/api/errors";
import { useConnectionStore } from "@/stores/connectionStore";

import { IncomingShareScreen } from "./IncomingShareScreen";

jest.mock("expo-sharing", () => ({ getSharedPayloads: jest.fn(), clearSharedPayloads: jest.fn() }));

const SHARE_LINK = "endpaper://expo-sharing";
const PAGE_URL = "https://harbour.example/pier";
const navigationRef = createNavigationContainerRef();
const Stack = createNativeStackNavigator();
const Placeholder = ({ route }) => <Text>{route.name}</Text>;

let services;
let payloads;
let linkListeners;

beforeEach(() => {
  services = createTestServices();
  payloads = [];
  linkListeners = new Set();
  getSharedPayloads.mockImplementation(() => payloads);
  clearSharedPayloads.mockImplementation(() => (payloads = []));
  jest.spyOn(Linking, "addEventListener").mockImplementation((_type, listener) => {
    linkListeners.add(listener);
    return { remove: () => linkListeners.delete(listener) };
  });
});

async function launchApp(url) {
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(url);
  renderWithServices(
    <NavigationIndependentTree>
      <NavigationContainer ref={navigationRef} linking={linking}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={Placeholder} />
          <Stack.Screen name="AddSources" component={Placeholder} />
          <Stack.Screen name="IncomingShare" component={IncomingShareScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </NavigationIndependentTree>,
    services,
  );
  await screen.findByText(url ? "Add to Endpaper" : "Tabs");
}

function launchWithShare(value) {
  payloads = [{ shareType: "text", value }];
  return launchApp(SHARE_LINK);
}

function shareWhileRunning(value) {
  payloads = [{ shareType: "url", value }];
  return act(async () => [...linkListeners].forEach((listener) => listener({ url: SHARE_LINK })));
}

test("a share from a cold start is kept for later while offline", async () => {
  useConnectionStore.setState({ isOnline: false });
  services.web.replies.set(PAGE_URL, () => Promise.reject(new ServerUnreachableError()));
  await launchWithShare(`Pier reopens ${PAGE_URL}?utm_source=share via Harbour Times`);
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  fireEvent.press(screen.getByText("Read Later"));
  await screen.findByText("Added to Read Later");
  expect(await getRecords(services.database, "libraryEntry")).toMatchObject([{ url: PAGE_URL }]);
  expect(navigationRef.getCurrentRoute().name).toBe("Tabs");
});

test("Follow replaces the screen with Add sources at the shared address", async () => {
  await launchWithShare(PAGE_URL);
  fireEvent.press(screen.getByText("Follow"));
  expect(navigationRef.getRootState().routes).toMatchObject([
    { name: "Tabs" },
    { name: "AddSources", params: { address: PAGE_URL } },
  ]);
});

test("a share is consumed, so it is not offered again", async () => {
  await launchWithShare(PAGE_URL);
  expect(payloads).toEqual([]);
});

test("a share opens the screen while the app is running", async () => {
  await launchApp(null);
  await shareWhileRunning(PAGE_URL);
  expect(await screen.findByText("harbour.example/pier")).toBeOnTheScreen();
});

test("a second share replaces the one on screen", async () => {
  await launchApp(`endpaper://share?url=${encodeURIComponent(PAGE_URL)}`);
  expect(screen.getByText("harbour.example/pier")).toBeOnTheScreen();
  await shareWhileRunning("https://ledger.example/rates");
  expect(await screen.findByText("ledger.example/rates")).toBeOnTheScreen();
});

test("text without an address is explained", async () => {
  await launchWithShare("See you at the pier");
  expect(screen.getByText("No web address to add")).toBeOnTheScreen();
});
