import "react-native-gesture-handler/jestSetup";

import { Platform } from "react-native";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
// The router's testing library installs this mock, which lacks the hook.
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: () => false,
}));
jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("./ids").createId }));
jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));
// FlashList renders the rows that fit its measured size. Its own `jestSetup` mocks the same module, but also replaces
// `FlashList` with an export that this version does not have.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
}));

// Screen tests pull with `syncApp`. The end-to-end tests cover live updates.
globalThis.WebSocket = class IdleWebSocket {
  close() {}
};

// The preset reports version 1000.0.0, and Modalize calls removed APIs for a minor version below 65.
Platform.constants.reactNativeVersion.minor = 86;

// gluestack and NativeWind read this deprecated export when they load. React Native warns at the first read only.
const warnSpy = jest.spyOn(console, "warn").mockImplementation(() => {});
void jest.requireActual("react-native").SafeAreaView;
warnSpy.mockRestore();

// Any other warning fails its test.
beforeEach(() => {
  jest.spyOn(console, "error").mockClear();
  jest.spyOn(console, "warn").mockClear();
});

afterEach(() => {
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
});
