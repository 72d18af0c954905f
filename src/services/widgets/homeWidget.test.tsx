import { runInNewContext } from "node:vm";

import * as modifiers from "@expo/ui/swift-ui/modifiers";
import { createWidgetSnapshot } from "@test/createWidgetSnapshot";
import { createWidget } from "expo-widgets";

import { updateWidget } from "./homeWidget";

jest.mock("expo-widgets", () => ({ createWidget: jest.fn(() => ({ updateSnapshot: jest.fn() })) }));

/** Evaluates the compiled layout as the extension does: with only @expo/ui and JSX in scope. */
function renderLayout(snapshot, environment) {
  const createNode = (type, props) => ({ type, ...props });
  const components = { Rectangle: "Rectangle", Spacer: "Spacer", Text: "Text", VStack: "VStack" };
  const jsxRuntime = { _jsx: createNode, _jsxs: createNode, _jsxDEV: createNode, _jsxFileName: "" };
  const [, layout] = createWidget.mock.calls[0];
  const globals = { ...modifiers, ...components, ...jsxRuntime };
  return runInNewContext(`(${layout})`, globals)(snapshot, environment);
}

test("stores the snapshot for the extension", async () => {
  const snapshot = createWidgetSnapshot();
  await updateWidget(snapshot);
  expect(createWidget.mock.results[0].value.updateSnapshot).toHaveBeenCalledWith(snapshot);
});

test("draws the paper, its top story and the unread count", () => {
  const { children } = renderLayout(createWidgetSnapshot(), { widgetFamily: "systemSmall" });
  const texts = children.filter(({ type }) => type === "Text").map((text) => text.children);
  expect(texts).toEqual(["Morning", "Pier reopens", "Harbour Times", "2 unread stories"]);
});

test("opens the snapshot's link", () => {
  const snapshot = createWidgetSnapshot();
  expect(renderLayout(snapshot, {}).modifiers).toContainEqual(modifiers.widgetURL(snapshot.url));
});

test.each([
  ["light", "#FAF8F3"],
  ["dark", "#1B1D1E"],
])("follows the %s colour scheme", (colorScheme, expectedSurface) => {
  expect(renderLayout(createWidgetSnapshot(), { colorScheme }).modifiers).toContainEqual(
    modifiers.containerBackground(expectedSurface, "widget"),
  );
});

test("draws an empty placeholder before the first snapshot", () => {
  expect(renderLayout({}, {}).type).toBe("Spacer");
});
