import { createDeviceAdapters } from "@/adapters/createDeviceAdapters";
import { createFakeAdapters } from "@/test/fakeAdapters";

import { createBrowserAdapters } from "./browser/createBrowserAdapters";
import { createDevAdapters } from "./createDevAdapters";
import { createFakeBilling } from "./fakeBilling";
import { createFakePush } from "./fakePush";

jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("@react-native-community/netinfo", () => ({ configure: jest.fn() }));
jest.mock("expo-constants", () => ({ expoConfig: { version: "2.3.4" } }));
jest.mock("expo-contacts", () => ({ ContactField: {} }));
jest.mock("expo-notifications", () => ({ setNotificationHandler: jest.fn() }));
jest.mock("react-native-webview", () => ({}));

/** Omits `storage`, because the app uses only a part of AsyncStorage. */
function listMemberPaths({ appVersion, storage, ...adapters }) {
  return Object.entries(adapters).flatMap(([name, adapter]) => Object.keys(adapter).map((key) => `${name}.${key}`));
}

test("reports the version from the Expo config", () => {
  expect(createDevAdapters().appVersion).toBe("2.3.4");
});

test("records push calls on a phone", async () => {
  const { push } = createDevAdapters();

  await push.cancel("a1");

  expect(push.calls).toEqual([{ method: "cancel", id: "a1" }]);
});

test.each([
  ["browser stand-ins", () => ({ ...createBrowserAdapters(), billing: createFakeBilling(), push: createFakePush() })],
  ["test fakes", createFakeAdapters],
])("the %s have every member of the device adapters", (_name, createAdapters) => {
  expect(listMemberPaths(createAdapters())).toEqual(expect.arrayContaining(listMemberPaths(createDeviceAdapters())));
});
