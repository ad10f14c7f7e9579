import { GluestackUIProvider } from "@gluestack-ui/themed";
import { DefaultTheme, ThemeProvider as NavigationThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import mapKeys from "lodash/mapKeys";
import mapValues from "lodash/mapValues";
import { colorScheme as nativeColorScheme, vars } from "nativewind";
import { useEffect } from "react";
import { useColorScheme, View } from "react-native";

import { COLORS } from "@/config/theme";
import { useDeviceValue } from "@/store/storedValues";

import { gluestackConfig } from "./gluestackConfig";
import { ColorSchemeContext } from "./useColors";

const CSS_VARIABLES = mapValues(COLORS, (colors) => vars(mapKeys(colors, (_, name) => `--color-${name}`)));
const NAVIGATION_THEMES = mapValues(COLORS, ({ accent, background, surface, text, border }, colorScheme) => ({
  ...DefaultTheme,
  dark: colorScheme === "dark",
  colors: { primary: accent, notification: accent, card: surface, background, text, border },
}));

/** @returns {"system" | "light" | "dark"} */
export function useThemePreference() {
  return useDeviceValue("theme") ?? "system";
}

export function ThemeProvider({ children }) {
  const themePreference = useThemePreference();
  const systemColorScheme = useColorScheme() === "dark" ? "dark" : "light";
  const colorScheme = themePreference === "system" ? systemColorScheme : themePreference;

  useEffect(() => {
    // Calls `Appearance.setColorScheme`, so that keyboards, pickers and the share sheet follow the preference.
    nativeColorScheme.set(themePreference);
  }, [themePreference]);

  useEffect(() => {
    // The native root view shows behind the keyboard and during transitions.
    setBackgroundColorAsync(COLORS[colorScheme].background);
  }, [colorScheme]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <View className="flex-1" style={CSS_VARIABLES[colorScheme]}>
        <GluestackUIProvider config={gluestackConfig} colorMode={colorScheme}>
          <NavigationThemeProvider value={NAVIGATION_THEMES[colorScheme]}>{children}</NavigationThemeProvider>
        </GluestackUIProvider>
        <StatusBar style={colorScheme === "dark" ? "light" : "dark"} />
      </View>
    </ColorSchemeContext>
  );
}
