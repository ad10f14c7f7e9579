import { isSameYear, parseISO } from "date-fns";

import { useFormatter } from "@/adapters/useFormatter";
import { useToday } from "@/store/clock";
import { getRelativeDayLabel } from "@/utils/dates";

/**
 * "Today", "Tue 12 Jan", or in another year "12 Jan 2026". Null without `isoText`.
 *
 * @param {string} [isoText] An ISO timestamp or a YYYY-MM-DD calendar date.
 */
export function useDayLabel(isoText) {
  const { formatDate } = useFormatter();
  const today = parseISO(useToday());
  if (!isoText) {
    return null;
  }
  const date = parseISO(isoText);
  const dateStyle = isSameYear(date, today) ? "weekday" : "date";
  return getRelativeDayLabel(date, today) ?? formatDate(date, dateStyle);
}

/** "Today 08:30" or "Tue 12 Jan 08:30". Null without `isoText`, an ISO timestamp. */
export function useDateTimeLabel(isoText) {
  const { formatDate } = useFormatter();
  const dayLabel = useDayLabel(isoText);
  return dayLabel && `${dayLabel} ${formatDate(isoText, "time")}`;
}
