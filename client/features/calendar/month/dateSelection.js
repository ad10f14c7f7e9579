import { addMonths, eachDayOfInterval, endOfMonth, parseISO, startOfMonth } from "date-fns";

import { getDayAppointments, sortByStart } from "@/domain/appointments/appointmentIndex";
import { toCalendarDate } from "@/utils/dates";

/** Every YYYY-MM-DD of the month that lies `monthOffset` months after that of `date`. */
export function listMonthDates(date, monthOffset = 0) {
  const start = addMonths(startOfMonth(parseISO(date)), monthOffset);
  return eachDayOfInterval({ start, end: endOfMonth(start) }).map(toCalendarDate);
}

/** The day to select in a month that has just been opened: today, else its first booked day, else its first day. */
export function chooseMonthDate(monthDates, { index, today }) {
  if (monthDates.includes(today)) {
    return today;
  }
  return monthDates.find((date) => getDayAppointments(index, date).length > 0) ?? monthDates[0];
}

/**
 * The first day from `selectedDate` on which one of `appointments` starts, else the last day before it.
 *
 * @param {import("@/domain/appointments/appointmentInterval").Appointment[]} appointments
 */
export function chooseNearestDate(appointments, selectedDate) {
  const dates = sortByStart(appointments).map(({ start }) => toCalendarDate(start));
  return dates.find((date) => date >= selectedDate) ?? dates.at(-1) ?? selectedDate;
}
