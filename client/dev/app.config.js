const { cloneDeepWith } = require("lodash");

const { expo } = require("../app.json");

/** Expo resolves asset and plugin paths from the project root, which here is one level below app.json. */
function rebasePath(value) {
  return typeof value === "string" && value.startsWith("./") ? `.${value}` : undefined;
}

const config = cloneDeepWith(expo, rebasePath);

module.exports = {
  ...config,
  platforms: [...config.platforms, "web"],
  // Expo resolves a relative favicon path from the working directory.
  web: { output: "single", favicon: require.resolve("../assets/splash-icon.png") },
};
