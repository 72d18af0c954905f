import { fireEvent, screen } from "@testing-library/react-native";
import Check from "lucide-react-native/icons/check";
import { I18nManager, Text } from "react-native";

import { renderWithTheme } from "@test/renderWithTheme";

import { SwipeableRow } from "./SwipeableRow";

afterEach(() => jest.restoreAllMocks());

test.each([
  ["right", "start", false],
  ["left", "end", false],
  ["right", "end", true],
  ["left", "start", true],
])("a swipe to the %s runs the %s action when isRTL is %s", (direction, expected, isRtl) => {
  jest.replaceProperty(I18nManager, "isRTL", isRtl);
  const onSwipe = jest.fn();
  const createAction = (label) => ({ icon: Check, label, onSwipe: () => onSwipe(label) });
  renderWithTheme(
    <SwipeableRow startAction={createAction("start")} endAction={createAction("end")}>
      <Text>Row</Text>
    </SwipeableRow>,
  );

  fireEvent(screen.getByText("Row"), "swipeableOpen", direction);

  expect(onSwipe.mock.calls).toEqual([[expected]]);
});
