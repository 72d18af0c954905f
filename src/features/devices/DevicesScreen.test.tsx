import { createFakeSyncServer } from "@test/createFakeSyncServer";
import { createSyncDevice, pairDevices, putHighlights } from "@test/createSyncDevice";
import { createTestServices } from "@test/createTestServices";
import { renderScreens } from "@test/renderScreens";
import { pressControl, typeText } from "@test/sourceScreens";
import { act, screen } from "@testing-library/react-native";

import { Text } from "@/components";
import { getRecords } from "@/database/repositories/records";
import { MINUTE } from "@/domain/time";

import { DevicesScreen } from "./DevicesScreen";
import { SyncBanner } from "./SyncBanner";

let server, services, otherDevice;

beforeEach(() => {
  jest.useFakeTimers();
  server = createFakeSyncServer();
  services = createTestServices({ fetch: server.fetch });
  otherDevice = createSyncDevice(server);
});
afterEach(() => jest.useRealTimers());

const renderDevices = (params) =>
  renderScreens({ Devices: DevicesScreen, Tabs: () => <Text>The paper</Text> }, services, params);

async function enterCode(code) {
  await typeText("Pairing code", code);
  await pressControl("Link device");
}

test("a pairing code counts down, expires and can be renewed", async () => {
  renderDevices();
  await pressControl("Show a pairing code");
  await screen.findByText(/Expires in (5:00|4:59)/);
  await act(async () => jest.advanceTimersByTime(5 * MINUTE));
  await pressControl("Get a new code");
  expect(await screen.findByText(/^\d{5}-\d{5}$/)).toBeVisible();
});

test("the code closes when another device has used it", async () => {
  renderDevices();
  await pressControl("Show a pairing code");
  const [code] = (await screen.findByText(/^\d{5}-\d{5}$/)).children;
  await otherDevice.sync.joinScope(code);
  await act(() => jest.advanceTimersByTimeAsync(2_000));
  expect(await screen.findByText("Test phone is now linked.")).toBeVisible();
});

test("joining ends on the paper, with the first pull stored", async () => {
  await putHighlights(otherDevice.database, ["a"]);
  await otherDevice.sync.syncNow();
  renderDevices({ mode: "join" });
  await enterCode((await otherDevice.sync.createPairingCode()).code);
  await screen.findByText("The paper");
  expect(await getRecords(services.database, "highlight")).toHaveLength(1);
});

test("a wrong code is named and stays in the field", async () => {
  renderDevices({ mode: "join" });
  await enterCode("WRONG");
  await screen.findByText(/wrong, used or expired/);
  expect(screen.getByLabelText("Pairing code")).toHaveDisplayValue("WRONG");
});

test("deleting the server's data asks first and turns sync off", async () => {
  renderDevices();
  await pressControl("Delete my data on the server");
  await pressControl("Delete");
  await pressControl("Turn sync on");
  expect(await screen.findByText("Show a pairing code")).toBeVisible();
});

test("an unlinked device is told outside Devices, and can go on alone", async () => {
  await pairDevices(otherDevice, services);
  await otherDevice.sync.deleteServerData();
  await services.sync.syncNow();
  renderScreens({ Tabs: SyncBanner, Devices: DevicesScreen }, services);
  await pressControl("Link again");
  await pressControl("Continue on its own");
  expect(await screen.findByText("Show a pairing code")).toBeVisible();
});

test("a full scope is explained, with the changes that wait", async () => {
  server.limits.quotaBytes = 0;
  await putHighlights(services.database, ["a", "b"]);
  await services.sync.syncNow();
  renderDevices();
  expect(await screen.findByText(/space on the server is full/)).toBeVisible();
  expect(await screen.findByText("2 changes waiting")).toBeVisible();
});

test("without a server, the device list offers a retry", async () => {
  services = createTestServices();
  renderDevices();
  expect(await screen.findByText("Your devices couldn’t be loaded.")).toBeVisible();
});
