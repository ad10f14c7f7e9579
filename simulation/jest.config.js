module.exports = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/../client/$1" },
  transform: { "\\.js$": ["babel-jest", { presets: ["babel-preset-expo"] }] },
  // Also covers the start of the server, which migrates and seeds a new database.
  testTimeout: 180_000,
};
