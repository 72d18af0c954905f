import { waitFor } from "@testing-library/react-native";
import { createTestServices } from "@test/createTestServices";
import { createSource } from "@test/factories";
import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { AppState } from "react-native";

import { getCurrentEdition } from "@/database/repositories/editions";
import { addSources } from "@/database/repositories/sources";
import { DEFAULT_PAPER_ID } from "@/domain/papers/paper";
import { MINUTE } from "@/domain/time";
import { updateWidget } from "@/services/widgets/homeWidget";

import { registerBackgroundWork } from "./registerBackgroundWork";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => undefined),
}));
jest.mock("@/services/widgets/homeWidget", () => ({
  registerWidgetHandler: jest.fn(),
  updateWidget: jest.fn(),
}));

const FEED = `<rss><channel><title>Harbour Times</title>
  <item><title>Pier reopens</title><link>https://harbour.example/pier</link></item>
</channel></rss>`;

let services;

beforeEach(async () => {
  jest.clearAllMocks();
  services = createTestServices();
  const source = createSource();
  services.web.replies.set(source.url, FEED);
  await addSources(services.database, [source], [DEFAULT_PAPER_ID]);
  registerBackgroundWork(() => services);
});

function runTask() {
  return defineTask.mock.lastCall[1]();
}

async function countFeedRequestsAfter(delay) {
  await runTask();
  const clock = jest.spyOn(Date, "now").mockReturnValue(Date.now() + delay);
  await runTask();
  clock.mockRestore();
  return services.web.requests.filter(({ kind }) => kind === "feed").length;
}

test("schedules the defined task at intervals of at least 30 minutes", () => {
  const [taskName] = defineTask.mock.lastCall;
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 30 });
});

test("fetches the sources and shows the new story in the widget", async () => {
  expect(await runTask()).toBe(BackgroundTaskResult.Success);
  expect(updateWidget).toHaveBeenCalledWith(
    expect.objectContaining({ headline: "Pier reopens", status: "1 unread story" }),
  );
});

test("leaves the edition to be built when the reader opens the paper", async () => {
  await runTask();
  expect(await getCurrentEdition(services.database, DEFAULT_PAPER_ID)).toBeNull();
});

test("does not fetch a source again within 30 minutes", async () => {
  expect(await countFeedRequestsAfter(29 * MINUTE)).toBe(1);
});

test("fetches a source again after 30 minutes", async () => {
  expect(await countFeedRequestsAfter(31 * MINUTE)).toBe(2);
});

test("reports a failure to the system instead of throwing", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => undefined);
  updateWidget.mockRejectedValueOnce(new Error("Storage is full"));
  expect(await runTask()).toBe(BackgroundTaskResult.Failed);
});

test("updates the widget when the reader leaves the application", async () => {
  AppState.addEventListener.mock.lastCall[1]("background");
  await waitFor(() => expect(updateWidget).toHaveBeenCalledTimes(1));
});
