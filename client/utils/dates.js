import { differenceInCalendarDays, formatISO } from "date-fns";

const LABELS_BY_DAY_OFFSET = { [-1]: "Yesterday", 0: "Today", 1: "Tomorrow" };

/**
 * Returns the device's local YYYY-MM-DD.
 *
 * @param {Date | string} time A Date or an ISO timestamp.
 */
export function toCalendarDate(time) {
  return formatISO(time, { representation: "date" });
}

/** "Yesterday", "Today" or "Tomorrow". Undefined for any other day. */
export function getRelativeDayLabel(date, now) {
  return LABELS_BY_DAY_OFFSET[differenceInCalendarDays(date, now)];
}
