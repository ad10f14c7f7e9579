/** The design tokens. They feed NativeWind, gluestack, the navigator, the calendar and the charts. */

const SHARED_COLORS = {
  accent: "#FB923C",
  onAccent: "#0F172A",
  onInverse: "#FFFFFF",
  onInverseMuted: "#CBD5E1",
  inverseControl: "#334155",
  paper: "#FFFFFF",
};

export const COLORS = {
  light: {
    ...SHARED_COLORS,
    background: "#F8FAFC",
    surface: "#FFFFFF",
    surfaceVariant: "#F1F5F9",
    surfaceInverse: "#0F172A",
    toast: "#0F172A",
    border: "#E2E8F0",
    controlBorder: "#E2E8F0",
    outline: "#CBD5E1",
    scrim: "#0F172A99",
    text: "#0F172A",
    textSecondary: "#475569",
    textMuted: "#5B6B82",
    accentText: "#C2410C",
    accentContainer: "#FFEDD5",
    success: "#047857",
    successContainer: "#D1FAE5",
    info: "#1D4ED8",
    infoContainer: "#DBEAFE",
    danger: "#B91C1C",
    dangerContainer: "#FEE2E2",
    tertiary: "#6D28D9",
    tertiaryContainer: "#EDE9FE",
  },
  dark: {
    ...SHARED_COLORS,
    background: "#020617",
    surface: "#0F172A",
    surfaceVariant: "#1E293B",
    surfaceInverse: "#1E293B",
    toast: "#334155",
    border: "#1E293B",
    controlBorder: "#334155",
    outline: "#475569",
    scrim: "#020617B3",
    text: "#F8FAFC",
    textSecondary: "#CBD5E1",
    textMuted: "#94A3B8",
    accentText: "#FDBA74",
    accentContainer: "#431407",
    success: "#6EE7B7",
    successContainer: "#022C22",
    info: "#93C5FD",
    infoContainer: "#172554",
    danger: "#FCA5A5",
    dangerContainer: "#450A0A",
    tertiary: "#C4B5FD",
    tertiaryContainer: "#2E1065",
  },
};

/** Pairs of colour tokens for badges, banners, avatars and icon tiles. */
export const TONES = {
  neutral: { background: "surfaceVariant", foreground: "textSecondary" },
  accent: { background: "accentContainer", foreground: "accentText" },
  solid: { background: "accent", foreground: "onAccent" },
  success: { background: "successContainer", foreground: "success" },
  info: { background: "infoContainer", foreground: "info" },
  danger: { background: "dangerContainer", foreground: "danger" },
  tertiary: { background: "tertiaryContainer", foreground: "tertiary" },
};

export const FONTS = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
};

export const TEXT_SIZES = {
  hero: { fontSize: 38, lineHeight: 44 },
  display: { fontSize: 30, lineHeight: 36 },
  title: { fontSize: 22, lineHeight: 28 },
  figure: { fontSize: 18, lineHeight: 24 },
  heading: { fontSize: 16, lineHeight: 22 },
  body: { fontSize: 15, lineHeight: 20 },
  caption: { fontSize: 13, lineHeight: 18 },
  overline: { fontSize: 12, lineHeight: 16 },
  micro: { fontSize: 11, lineHeight: 14 },
};

export const RADII = { input: 12, button: 14, card: 16, sheet: 28 };

export const SCREEN_PADDING = 16;

export const MOTION_DURATION_MS = 200;
