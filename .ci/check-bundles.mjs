/** Exports the production entry point for iOS and Android, and fails if a bundle contains development code. */

import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import path from "node:path";

const CLIENT_DIRECTORY = path.join(import.meta.dirname, "../client");
const PLATFORMS = ["ios", "android"];

function exportBundles() {
  const platformOptions = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  // React Native ships no Hermes compiler for Linux on Arm.
  const bytecodeOptions = process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];
  execFileSync("npx", ["expo", "export", "--source-maps", ...platformOptions, ...bytecodeOptions], {
    cwd: CLIENT_DIRECTORY,
    env: { ...process.env, EXPO_PUBLIC_API_URL: "https://api.crewslate.example" },
    stdio: ["ignore", "ignore", "inherit"],
  });
}

function readExportedJson(relativePath) {
  return JSON.parse(readFileSync(path.join(CLIENT_DIRECTORY, "dist", relativePath), "utf8"));
}

function checkBundle(platform) {
  const { bundle } = readExportedJson("metadata.json").fileMetadata[platform];
  const appSources = readExportedJson(`${bundle}.map`).sources.filter((source) => source.startsWith("/client/"));
  if (!appSources.includes("/client/index.js")) {
    throw new Error(`source map of the ${platform} bundle does not list /client/index.js`);
  }
  const developmentSources = appSources.filter((source) => /^\/client\/(dev|test)\/|\.test\.jsx?$/.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`${platform} bundle contains development modules: ${developmentSources.join(", ")}`);
  }
  console.log(`${platform} bundle: ${appSources.length} app modules, none from dev/ or test/`);
}

exportBundles();
PLATFORMS.forEach(checkBundle);
