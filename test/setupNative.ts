import "react-native-gesture-handler/jestSetup";

import { cleanupAsync, configure } from "@testing-library/react-native/pure";

import "@/i18n/i18n";

// Screens read a real database, which is slow on a busy machine.
configure({ asyncUtilTimeout: 20_000 });
// Runs before the library's own hook, which first yields to pending renders outside act().
afterEach(cleanupAsync);

// Node's Buffer makes the library take Expo's TextDecoder for a complete one. A phone has no Buffer.
jest.mock("@exodus/bytes/encoding.js", () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  const library = jest.requireActual("@exodus/bytes/encoding.js");
  globalThis.Buffer = Buffer;
  return library;
});
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock("react-native-reanimated", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: () => true,
}));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
// Its worklets need the UI runtime. Tests fire its callbacks as events.
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () => ({
  __esModule: true,
  default: "Swipeable",
  SwipeDirection: { LEFT: "left", RIGHT: "right" },
}));
