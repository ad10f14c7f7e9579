import { gluestackUIConfig } from "@gluestack-ui/config";
import mapValues from "lodash/mapValues";

import { COLORS, FONTS, RADII, TEXT_SIZES } from "@/config/theme";

export const buildRing = (color) => ({ borderColor: color, boxShadow: `0 0 0 1px ${color}` });

const buildComponentStyles = (colors) => ({
  Button: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: RADII.button,
    ":active": { opacity: 0.7 },
  },
  Input: {
    minHeight: 48,
    flexDirection: "row",
    borderWidth: 1,
    borderRadius: RADII.input,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
    ":focus": buildRing(colors.accent),
    ":invalid": { ...buildRing(colors.danger), ":focus": buildRing(colors.danger) },
  },
  InputField: {
    flex: 1,
    minWidth: 0,
    paddingVertical: 12,
    fontFamily: FONTS.regular,
    fontSize: TEXT_SIZES.heading.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  FormControl: { gap: 6 },
  AlertDialog: { width: "100%", height: "100%", alignItems: "center", justifyContent: "center", padding: 24 },
  AlertDialogBackdrop: { position: "absolute", inset: 0, backgroundColor: colors.scrim },
  AlertDialogContent: {
    flexShrink: 1,
    padding: 20,
    borderWidth: 1,
    borderRadius: RADII.sheet,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  Toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderWidth: 1,
    borderRadius: RADII.button,
    borderColor: colors.inverseControl,
    backgroundColor: colors.toast,
  },
});

const darkStyles = buildComponentStyles(COLORS.dark);

export const gluestackConfig = {
  ...gluestackUIConfig,
  components: mapValues(buildComponentStyles(COLORS.light), (style, name) => ({
    theme: { ...style, _dark: darkStyles[name] },
  })),
};
