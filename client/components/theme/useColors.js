import { createContext, useContext } from "react";

import { COLORS } from "@/config/theme";

export const ColorSchemeContext = createContext("light");

/** @returns {"light" | "dark"} */
export function useActiveColorScheme() {
  return useContext(ColorSchemeContext);
}

/** The colour tokens, for props that take no class name. */
export function useColors() {
  return COLORS[useActiveColorScheme()];
}
