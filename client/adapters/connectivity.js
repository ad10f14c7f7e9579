import NetInfo from "@react-native-community/netinfo";

export function createConnectivity() {
  // The default reachability check polls a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    /** Calls `listener(isOnline)` with the current state and on each change. An unknown state counts as online. */
    subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
