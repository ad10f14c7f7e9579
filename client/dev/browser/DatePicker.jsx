import { format, isValid, parse, set } from "date-fns";

import { FONTS } from "@/config/theme";

const INPUT_FORMATS = { date: "yyyy-MM-dd", time: "HH:mm" };
const INPUT_STYLE = {
  boxSizing: "border-box",
  width: "100%",
  height: 56,
  padding: "0 16px",
  borderWidth: 2,
  borderStyle: "solid",
  borderRadius: 14,
  background: "transparent",
  fontFamily: FONTS.regular,
  fontSize: 18,
};

export function DatePicker({ mode, value, label, colorScheme, accentColor, onChange }) {
  function handleChange(event) {
    const date = parse(event.target.value, INPUT_FORMATS[mode], value);
    if (isValid(date)) {
      // The native pickers keep the time of day when the date changes.
      onChange(mode === "date" ? set(date, { hours: value.getHours(), minutes: value.getMinutes() }) : date);
    }
  }

  // Uncontrolled, because the input's value is empty while a date is partly typed.
  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={format(value, INPUT_FORMATS[mode])}
      onChange={handleChange}
      style={{ ...INPUT_STYLE, colorScheme, borderColor: accentColor }}
    />
  );
}
DatePicker.isDialog = false;
