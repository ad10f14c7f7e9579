import { defineConfig } from "@playwright/test";

import { findChromium } from "./support/chromium";
import { API_PORT, API_URL, WEB_PORT } from "./support/endpoints";

export default defineConfig({
  tsconfig: "./jsconfig.json",
  outputDir: "../test-results",
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL: `http://localhost:${WEB_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/Berlin",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: "acceptance", testMatch: ["acceptance/*.spec.js", "pdf/*.spec.js"] },
    { name: "screenshots", testMatch: "screenshots/*.spec.js", timeout: 600_000, use: { deviceScaleFactor: 2 } },
  ],
  webServer: [
    {
      command: `uv run --directory ../server python -m dev --database temporary --port ${API_PORT}`,
      url: `${API_URL}/health`,
      timeout: 180_000,
      // Lets the server drop its database.
      gracefulShutdown: { signal: "SIGTERM", timeout: 10_000 },
    },
    {
      command: `npm run export:preview --workspace client && npx serve --single --no-clipboard --listen tcp://127.0.0.1:${WEB_PORT} client/dev/dist`,
      cwd: "..",
      env: { NO_UPDATE_CHECK: "1" },
      port: WEB_PORT,
      timeout: 600_000,
      // A running `expo start` on the given port saves the export while working on a screen.
      reuseExistingServer: "E2E_WEB_PORT" in process.env,
    },
  ],
});
