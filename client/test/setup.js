import "react-native-gesture-handler/jestSetup";

import { Platform } from "react-native";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));

// The preset reports version 1000.0.0, and Modalize calls removed APIs for a minor version below 65.
Platform.constants.reactNativeVersion.minor = 86;
