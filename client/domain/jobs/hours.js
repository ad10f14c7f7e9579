import clamp from "lodash/clamp";
import groupBy from "lodash/groupBy";
import orderBy from "lodash/orderBy";
import sumBy from "lodash/sumBy";

import { toCalendarDate } from "@/utils/dates";
import { HOURS_SCALE, toScaledInteger } from "@/utils/decimal";
import { memoizeByIdentity } from "@/utils/memoizeByIdentity";

import { hoursSchema } from "../validation";

/** @typedef {import("@/api/schema").components["schemas"]["TimeEntryResponse"]} TimeEntry */

// The server's `LoggedHours` in `time_entries/schemas.py`.
const HOURS_STEP = 0.25;
const MAX_LOGGED_HOURS = 24;
const DEFAULT_LOGGED_HOURS = 1;
const RANGE_MESSAGE = "Enter hours from 0.25 to 24.";

export const loggedHoursSchema = hoursSchema
  .required(RANGE_MESSAGE)
  .typeError("Enter hours as a number, like 1.25 or 1.5.")
  .min(HOURS_STEP, RANGE_MESSAGE)
  .max(MAX_LOGGED_HOURS, RANGE_MESSAGE)
  .test("step", "Use quarter hours, like 1.25 or 1.5.", (hours) => hours % HOURS_STEP === 0);

/** @param {{ hours: number }[]} lines Time entries or planned hours. */
export function sumHours(lines) {
  return sumBy(lines, ({ hours }) => Number(toScaledInteger(hours, HOURS_SCALE))) / Number(HOURS_SCALE);
}

/** Latest first. Sorting each date separately needs far fewer comparisons for years of entries. */
export const sortTimeEntries = memoizeByIdentity((entries) =>
  orderBy(groupBy(entries, "date"), ([entry]) => entry.date, "desc").flatMap((dayEntries) =>
    orderBy(dayEntries, "createdAt", "desc"),
  ),
);

function convertStepsToHours(stepCount) {
  return clamp(stepCount * HOURS_STEP, HOURS_STEP, MAX_LOGGED_HOURS);
}

/** Returns the next value above `hours` that can be logged. */
export function increaseHours(hours) {
  return convertStepsToHours(Math.floor(hours / HOURS_STEP) + 1);
}

/** Returns the next value below `hours` that can be logged. */
export function decreaseHours(hours) {
  return convertStepsToHours(Math.ceil(hours / HOURS_STEP) - 1);
}

/**
 * Returns what one person has logged on a job on `date`, and as `suggestedHours` the rest of their appointments that
 * day. A null `staffId` is the owner, whose appointments are those without staff.
 *
 * @param {{ appointments: import("../appointments/appointmentInterval").Appointment[], timeEntries: TimeEntry[] }} jobRecords
 * @param {{ staffId: string | null, date: string }} workday
 */
export function summarizeWorkday({ appointments, timeEntries }, { staffId, date }) {
  const ownAppointments = appointments
    .filter(({ staffIds }) => (staffId ? staffIds.includes(staffId) : staffIds.length === 0))
    .filter(({ start }) => toCalendarDate(start) === date);
  const loggedHours = sumHours(timeEntries.filter((entry) => entry.staffId === staffId && entry.date === date));
  const remainingStepCount = Math.round((sumBy(ownAppointments, "durationMin") / 60 - loggedHours) / HOURS_STEP);
  const suggestedHours = remainingStepCount > 0 ? convertStepsToHours(remainingStepCount) : DEFAULT_LOGGED_HOURS;
  return { loggedHours, suggestedHours };
}
