import { COLORS, TONES } from "./theme";

// The formulas are those of WCAG 2.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const COLOR_PAIRS = [
  ...Object.values(TONES),
  { foreground: "textMuted", background: "surfaceVariant" },
  { foreground: "accentText", background: "background" },
  { foreground: "onInverseMuted", background: "surfaceInverse" },
  { foreground: "onInverse", background: "toast" },
];

describe.each(["light", "dark"])("the %s theme", (colorScheme) => {
  test.each(COLOR_PAIRS)("has a contrast of 4.5 for $foreground on $background", ({ foreground, background }) => {
    const colors = COLORS[colorScheme];

    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
