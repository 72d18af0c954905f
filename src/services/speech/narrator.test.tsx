import { speak, stop } from "expo-speech";
import { AppState } from "react-native";

import { createNarrator } from "./narrator";

jest.mock("expo-speech", () => ({
  speak: jest.fn(),
  stop: jest.fn(async () => undefined),
  getAvailableVoicesAsync: async () => [{ language: "en-GB" }],
}));

const PASSAGES = [
  { text: "Title", offset: null },
  { text: "The tide turned.", offset: 0 },
];
const appStateListeners = new Set();

const changeAppState = (appState) => appStateListeners.forEach((listener) => listener(appState));
const getUtterance = () => speak.mock.lastCall[1];

let narrator;

beforeEach(async () => {
  appStateListeners.clear();
  jest.spyOn(AppState, "addEventListener").mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  narrator = createNarrator(PASSAGES, "en", 1);
  await narrator.play();
  stop.mockClear();
});

test("entering the background pauses speech", () => {
  changeAppState("background");

  expect(narrator.state.getState()).toEqual({ status: "paused", passageIndex: 1 });
  expect(stop).toHaveBeenCalled();
});

test("after the background, speech resumes at the last reported word", async () => {
  getUtterance().onBoundary({ charIndex: 4 });
  changeAppState("background");
  changeAppState("active");

  await narrator.play();

  expect(speak).toHaveBeenLastCalledWith("tide turned.", expect.anything());
});

test("speech continues under a system panel", () => {
  changeAppState("inactive");
  expect(narrator.state.getState().status).toBe("playing");
});

test("an utterance that the system stops leaves the narrator paused", () => {
  getUtterance().onStopped();
  expect(narrator.state.getState()).toEqual({ status: "paused", passageIndex: 1 });
});

test("the utterance that a change of rate stops does not pause speech", () => {
  const utterance = getUtterance();
  narrator.setRate(2);
  utterance.onStopped();
  expect(narrator.state.getState().status).toBe("playing");
});

test("a paused narrator has no application state listener", () => {
  narrator.pause();
  expect(appStateListeners.size).toBe(0);
});
