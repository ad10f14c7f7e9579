import { formatISO } from "date-fns";

/**
 * Returns the device's local YYYY-MM-DD.
 *
 * @param {Date | string} time A Date or an ISO timestamp.
 */
export function toCalendarDate(time) {
  return formatISO(time, { representation: "date" });
}
