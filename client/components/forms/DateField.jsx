import { format, parse } from "date-fns";

import { useFormatter } from "@/adapters/useFormatter";
import { useNow } from "@/store/clock";

import { useSheet } from "../overlays/useSheet";
import { DatePickerSheet } from "./DatePickerSheet";
import { PickerField } from "./PickerField";
import { useFormField } from "./useFormField";

// A time is parsed on a fixed day, because today may be the one on which the clocks skip it.
const REFERENCE_DATE = new Date(2027, 0, 15);
const MODES = {
  date: { pattern: "yyyy-MM-dd", icon: "calendar-outline", dateStyle: "weekday", placeholder: "Choose a date" },
  time: { pattern: "HH:mm", icon: "time-outline", dateStyle: "time", placeholder: "Choose a time" },
};

/** A picker for the form value `name`, which is "YYYY-MM-DD" text, or "HH:mm" with `mode="time"`. */
export function DateField({ name, mode = "date", ...fieldProps }) {
  const { value, error, setValue } = useFormField(name);
  const { formatDate } = useFormatter();
  const { openSheet, sheetProps } = useSheet();
  const now = useNow();
  const { pattern, icon, dateStyle, placeholder } = MODES[mode];
  const date = value ? parse(value, pattern, REFERENCE_DATE) : null;

  return (
    <>
      <PickerField
        icon={icon}
        placeholder={placeholder}
        {...fieldProps}
        text={date && formatDate(date, dateStyle)}
        error={error}
        onPress={openSheet}
      />
      <DatePickerSheet
        {...sheetProps}
        title={fieldProps.label}
        mode={mode}
        value={date ?? now}
        onChange={(nextDate) => setValue(format(nextDate, pattern))}
      />
    </>
  );
}
