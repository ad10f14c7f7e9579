import "@expo/metro-runtime";

import { registerRootComponent } from "expo";

import { createDeviceAdapters } from "./adapters/createDeviceAdapters";
import { App } from "./App";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error("EXPO_PUBLIC_API_URL must be set when the app is built");
}
const adapters = createDeviceAdapters();

registerRootComponent(() => <App adapters={adapters} apiUrl={apiUrl} />);
