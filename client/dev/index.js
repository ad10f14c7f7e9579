import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import Constants from "expo-constants";

import { App } from "../App";
import { createDevAdapters } from "./createDevAdapters";
import { FakePaymentSheet } from "./FakePaymentSheet";

const DEV_API_PORT = 8000;

// The API runs on the machine that serves the bundle. Browser tests set the global to their own server.
const devServerHost = Constants.expoConfig.hostUri?.split(":")[0] ?? globalThis.location.hostname;
const apiUrl = globalThis.crewslateApiUrl ?? `http://${devServerHost}:${DEV_API_PORT}`;
const adapters = createDevAdapters();

registerRootComponent(() => (
  <>
    <App adapters={adapters} apiUrl={apiUrl} />
    <FakePaymentSheet />
  </>
));
