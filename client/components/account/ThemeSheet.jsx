import { deviceValues } from "@/store/storedValues";

import { OptionSheet } from "../overlays/OptionSheet";
import { useThemePreference } from "../theme/ThemeProvider";

export const THEME_OPTIONS = [
  { value: "system", label: "System", subtitle: "Same as your phone", icon: "phone-portrait-outline" },
  { value: "light", label: "Light", icon: "sunny-outline" },
  { value: "dark", label: "Dark", icon: "moon-outline" },
];

export function ThemeSheet(sheetProps) {
  return (
    <OptionSheet
      {...sheetProps}
      title="Theme"
      options={THEME_OPTIONS}
      value={useThemePreference()}
      onChange={(theme) => deviceValues.setValue("theme", theme)}
    />
  );
}
