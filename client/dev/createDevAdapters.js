import Constants from "expo-constants";
import { Platform } from "react-native";

import { createFakeBilling } from "./fakeBilling";
import { promptForScenario } from "./FakePaymentSheet";
import { createFakePush } from "./fakePush";

export function createDevAdapters() {
  const overrides = {
    appVersion: Constants.expoConfig.version,
    billing: createFakeBilling({ selectScenario: promptForScenario }),
    push: createFakePush(),
  };

  // `require` evaluates only the branch that runs: several device modules throw when a browser imports them.
  if (Platform.OS !== "web") {
    const { createDeviceAdapters } = require("../adapters/createDeviceAdapters");
    return { ...createDeviceAdapters(), ...overrides };
  }

  const { createBrowserAdapters } = require("./browser/createBrowserAdapters");
  const adapters = { ...createBrowserAdapters(), ...overrides };
  // Browser tests inspect and control the fakes through this global.
  globalThis.crewslateDev = adapters;
  return adapters;
}
