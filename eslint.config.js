const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");
const { readdirSync } = require("node:fs");

// A directory may import only from the layers below its own.
const LAYERS = [
  ["app"],
  ["features"],
  ["components", "store", "adapters"],
  ["sync", "domain"],
  ["api"],
  ["utils", "config"],
];
const TEST_FILES = ["**/*.test.{js,jsx}", "client/test/**", "simulation/**"];

const getClientPath = (directory) => `./client/${directory}`;

const layerZones = LAYERS.map((directories, index) => ({
  target: directories.map(getClientPath),
  from: [...LAYERS.slice(0, index).flat(), "dev", "test"].map(getClientPath),
}));
const featureZones = readdirSync(`${__dirname}/client/features`).map((feature) => ({
  target: getClientPath(`features/${feature}`),
  from: getClientPath("features"),
  except: [`./${feature}`],
  message: "Features navigate to each other by URL. Move shared code to a lower layer.",
}));
const entryZone = { target: ["index.js", "App.jsx"].map(getClientPath), from: ["dev", "test"].map(getClientPath) };

const HERMES_MESSAGE = "Hermes, the JavaScript engine on the phone, does not implement this.";
const PROPERTIES_MISSING_IN_HERMES = [
  { property: "toSorted" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Array", property: "fromAsync" },
  ...["PluralRules", "RelativeTimeFormat", "ListFormat", "DisplayNames", "Segmenter", "Locale"].map((property) => ({
    object: "Intl",
    property,
  })),
];
const ITERATOR_HELPER_SELECTOR =
  "MemberExpression[property.name=/^(map|filter|some|every|find|reduce|forEach|flatMap|take|drop|toArray)$/]" +
  "[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/]";

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "server", "client/api/schema.d.ts"]),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: "error" },
    settings: { "import/resolver": { typescript: { project: "client/jsconfig.json" } } },
    rules: {
      curly: "error",
      "prefer-const": "error",
      "react/no-unescaped-entities": ["error", { forbid: [">", "}"] }],
    },
  },
  {
    files: ["client/**/*.{js,jsx}"],
    ignores: [...TEST_FILES, "client/dev/**", "client/*.config.js"],
    rules: {
      // The SCC pre-pass ignores `ignoreExternal`, and makes this rule several times slower.
      "import/no-cycle": ["error", { ignoreExternal: true, disableScc: true }],
      "import/no-restricted-paths": [
        "error",
        { basePath: __dirname, zones: [...layerZones, ...featureZones, entryZone] },
      ],
      "no-restricted-globals": [
        "error",
        ...["crypto", "localStorage", "window", "document"].map((name) => ({ name, message: HERMES_MESSAGE })),
        { name: "__DEV__", message: "The dev entry point hands stand-ins in." },
      ],
      "no-restricted-properties": [
        "error",
        ...PROPERTIES_MISSING_IN_HERMES.map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
        { object: "StyleSheet", property: "absoluteFillObject", message: "Use StyleSheet.absoluteFill." },
      ],
      "no-restricted-syntax": ["error", { selector: ITERATOR_HELPER_SELECTOR, message: HERMES_MESSAGE }],
    },
  },
  {
    files: ["client/**/*.{js,jsx}"],
    ignores: ["client/components/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ group: ["@gluestack-*/*", "react-native-modalize"], message: "Use client/components." }] },
      ],
    },
  },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  // Playwright reads a fixture's dependencies from this pattern, and requires it even when it is empty.
  { files: ["e2e/**"], rules: { "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }] } },
  { files: ["**/*.config.js", ".ci/**", "e2e/**", "benchmarks/**"], languageOptions: { globals: globals.node } },
]);
