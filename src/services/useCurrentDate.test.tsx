import { act, renderHook } from "@testing-library/react-native";
import { AppState } from "react-native";

import { useCurrentDate } from "./useCurrentDate";

afterEach(() => jest.useRealTimers());

test("the date advances when the application returns after midnight", () => {
  jest.useFakeTimers({ now: new Date(2026, 4, 1, 23, 50) });
  const addListener = jest.spyOn(AppState, "addEventListener");
  const { result } = renderHook(useCurrentDate);

  jest.setSystemTime(new Date(2026, 4, 2, 7));
  act(() => addListener.mock.lastCall[1]("active"));

  expect(result.current).toBe("2026-05-02");
});
