import { waitFor } from "@testing-library/react-native";
import { createWidgetSnapshot } from "@test/createWidgetSnapshot";
import { AppRegistry, NativeModules } from "react-native";

const WIDGET_INFO = { widgetName: "PaperWidget", widgetId: 7, width: 300, height: 160 };
const drawWidgetById = jest.fn();
// The library reads its native module when it is imported.
NativeModules.AndroidWidget = { drawWidgetById, getWidgetInfo: async () => [WIDGET_INFO] };
const { registerWidgetHandler, updateWidget } = jest.requireActual("./homeWidget");

beforeEach(() => drawWidgetById.mockClear());

function listTexts(node) {
  return node.type === "TextWidget" ? [node.props] : node.children.flatMap(listTexts);
}

async function drawSnapshot(overrides) {
  await updateWidget(createWidgetSnapshot(overrides));
  await waitFor(() => expect(drawWidgetById).toHaveBeenCalled());
  return drawWidgetById.mock.lastCall[0];
}

async function runLauncherTask(task) {
  const registerTask = jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation();
  registerWidgetHandler(async () => createWidgetSnapshot());
  await registerTask.mock.lastCall[1]()({ ...WIDGET_INFO, ...task });
}

test("draws the paper, its top story and the unread count", async () => {
  const texts = listTexts((await drawSnapshot()).light).map(({ text }) => text);
  expect(texts).toEqual(["Morning", "Pier reopens", "Harbour Times", "2 unread stories"]);
});

test("opens the snapshot's link", async () => {
  expect((await drawSnapshot()).light.props).toMatchObject({
    clickAction: "OPEN_URI",
    clickActionData: { uri: "endpaper://article/top?editionId=1" },
  });
});

test("draws a light and a dark variant", async () => {
  const { light, dark } = await drawSnapshot();
  expect([light.props.backgroundColor, dark.props.backgroundColor]).toEqual(["#FAF8F3", "#1B1D1E"]);
});

test("aligns every line to the right in a right-to-left language", async () => {
  const { light } = await drawSnapshot({ isRightToLeft: true });
  expect(new Set(listTexts(light).map(({ textAlign }) => textAlign))).toEqual(new Set(["right"]));
});

test("draws a widget that the launcher adds while the application is closed", async () => {
  await runLauncherTask({ widgetAction: "WIDGET_ADDED" });
  expect(drawWidgetById).toHaveBeenCalledWith(expect.anything(), "PaperWidget", 7);
});

test("keeps one headline line at the smallest size", async () => {
  await runLauncherTask({ widgetAction: "WIDGET_RESIZED", width: 110, height: 100 });
  expect(listTexts(drawWidgetById.mock.lastCall[0].light)[1].maxLines).toBe(1);
});
