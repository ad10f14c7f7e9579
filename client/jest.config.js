const { transformIgnorePatterns } = require("jest-expo/jest-preset");

// A fixed zone with a clock change makes date tests independent of the machine.
process.env.TZ = "Europe/Berlin";

const UNTRANSPILED_PACKAGES =
  "@gluestack|@legendapp|@shopify/flash-list|gifted-charts-core|nativewind|standard-navigation";
const moduleNameMapper = { "^@/(.*)$": "<rootDir>/$1" };

function buildPlatformProject(platform) {
  const [packagePattern, ...otherPatterns] = transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/{adapters,components,dev,features,store}/**/*.test.{js,jsx}"],
    moduleNameMapper,
    setupFilesAfterEnv: ["<rootDir>/test/setup.js"],
    transformIgnorePatterns: [packagePattern.replace("(?!(", `(?!(${UNTRANSPILED_PACKAGES}|`), ...otherPatterns],
  };
}

module.exports = {
  // The first test of a cold run waits for Babel to transform the libraries.
  testTimeout: 300_000,
  // The default leaves one core idle, which on two cores doubles the duration.
  maxWorkers: "100%",
  projects: [
    {
      displayName: "logic",
      testMatch: ["<rootDir>/{api,config,domain,sync,utils}/**/*.test.js"],
      moduleNameMapper,
    },
    buildPlatformProject("ios"),
    buildPlatformProject("android"),
  ],
};
