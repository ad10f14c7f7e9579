import NetInfo from "@react-native-community/netinfo";

import { createConnectivity } from "./connectivity";

jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);

test.each([
  [true, true],
  [null, true],
  [false, false],
])("reports isConnected=%j as isOnline=%j, whatever the internet reachability", (isConnected, expected) => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);

  const [handleState] = NetInfo.addEventListener.mock.lastCall;
  handleState({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(expected);
});

test("disables the third-party reachability check", () => {
  createConnectivity();

  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});
