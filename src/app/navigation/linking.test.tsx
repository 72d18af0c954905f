import { getStateFromPath } from "@react-navigation/native";

import { linking } from "./linking";

const getRoutes = (path) => getStateFromPath(path, linking.config).routes;

test("a deep link opens above the tabs", () => {
  expect(getRoutes("/article/abc?editionId=7")).toMatchObject([
    { name: "Tabs" },
    { name: "Article", params: { itemId: "abc", editionId: 7 } },
  ]);
});

test.each([
  ["/", "Tabs"],
  ["/library/saved", "Tabs"],
  ["/papers/edit", "PaperEditor"],
  ["/expo-sharing", "IncomingShare"],
  ["/no/such/page", "NotFound"],
])("%s opens %s", (path, expectedName) => {
  expect(getRoutes(path).at(-1).name).toBe(expectedName);
});

test("an unknown enumeration value is dropped", () => {
  expect(getRoutes("/unlock?limit=other").at(-1).params?.limit).toBeUndefined();
});
