import { Text as NativeText } from "react-native";

import { FONTS, TEXT_SIZES } from "@/config/theme";

import { useColors } from "./theme/useColors";

export const MAX_FONT_SCALE = 1.6;

const VARIANT_STYLES = {
  hero: { fontFamily: FONTS.bold, letterSpacing: -1 },
  display: { fontFamily: FONTS.bold, letterSpacing: -0.7 },
  title: { fontFamily: FONTS.bold, letterSpacing: -0.4 },
  figure: { fontFamily: FONTS.bold, letterSpacing: -0.2 },
  heading: { fontFamily: FONTS.semibold, letterSpacing: -0.15 },
  body: { fontFamily: FONTS.regular },
  caption: { fontFamily: FONTS.regular },
  overline: { fontFamily: FONTS.semibold },
  micro: { fontFamily: FONTS.medium },
};

/**
 * @param {object} props Further props go to React Native's `Text`. Use `className` for layout only.
 * @param {keyof typeof TEXT_SIZES} [props.variant]
 * @param {string} [props.color] The name of a colour token.
 * @param {keyof typeof FONTS} [props.weight]
 */
export function Text({ variant = "body", color = "text", weight, style, ...textProps }) {
  const tokenStyle = {
    minWidth: 0,
    ...TEXT_SIZES[variant],
    ...VARIANT_STYLES[variant],
    ...(weight && { fontFamily: FONTS[weight] }),
    color: useColors()[color],
  };
  return <NativeText maxFontSizeMultiplier={MAX_FONT_SCALE} style={[tokenStyle, style]} {...textProps} />;
}
