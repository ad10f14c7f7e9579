import "./global.css";

import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { useState } from "react";

import { AdaptersContext } from "./adapters/AdaptersContext";
import { createRuntime, RuntimeContext } from "./store/runtime";

const routeContext = require.context("./app", true, /\.jsx$/);

preventAutoHideAsync();

export function App({ adapters, apiUrl }) {
  const [runtime] = useState(() => createRuntime({ adapters, apiUrl }));

  return (
    <AdaptersContext value={adapters}>
      <RuntimeContext value={runtime}>
        <ExpoRoot context={routeContext} />
      </RuntimeContext>
    </AdaptersContext>
  );
}
