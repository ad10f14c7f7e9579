const { kebabCase, mapValues } = require("lodash");

const { COLORS, FONTS, RADII } = require("./config/theme");

module.exports = {
  content: { relative: true, files: ["./{app,features,components,adapters,dev}/**/*.{js,jsx}"] },
  presets: [require("nativewind/preset")],
  // The theme is a set of variables that `ThemeProvider` switches, not a media query.
  darkMode: "class",
  // Android selects a bundled font's weight by family name, so `font-bold` sets the family.
  corePlugins: { fontWeight: false, preflight: false },
  theme: {
    colors: {
      transparent: "transparent",
      ...Object.fromEntries(Object.keys(COLORS.light).map((name) => [kebabCase(name), `var(--color-${name})`])),
    },
    fontFamily: mapValues(FONTS, (family) => [family]),
    fontSize: {},
    extend: { borderRadius: mapValues(RADII, (radius) => `${radius}px`) },
  },
};
