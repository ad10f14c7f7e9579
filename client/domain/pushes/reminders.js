/** Estimates from the cached allocation. The server allocates by the business's day and is authoritative. */

import { subMinutes } from "date-fns";

import { toCalendarDate } from "@/utils/dates";

/** @typedef {import("@/api/schema").components["schemas"]["PushAllocation"]} PushAllocation */

const REMINDER_LEAD_MINUTES = 60;

/** @param {Date | string} start */
export function getReminderTime(start) {
  return subMinutes(start, REMINDER_LEAD_MINUTES);
}

/** @param {Date | string} start */
export function getReminderDate(start) {
  return toCalendarDate(getReminderTime(start));
}

/**
 * A day's reminders are served in time order, so one that joins a full day is either held or displaces a later one.
 *
 * @param {PushAllocation | undefined} allocation
 * @param {{ start: Date, savedAppointment?: { id: string, start: string } }} draft
 * @returns {{ effect: "none" | "held" | "displacesLater", cap?: number }}
 */
export function getCapEffect(allocation, { start, savedAppointment }) {
  const date = getReminderDate(start);
  const day = allocation?.days.find((candidate) => candidate.date === date);
  const isAlreadyCounted = savedAppointment !== undefined && getReminderDate(savedAppointment.start) === date;
  const otherCount = (day?.reminderCount ?? 0) - Number(isAlreadyCounted);
  if (otherCount < (day?.cap ?? Infinity)) {
    return { effect: "none" };
  }

  const laterCount = allocation.pushes.filter(
    (push) =>
      push.kind === "reminder" &&
      push.appointmentId !== savedAppointment?.id &&
      getReminderDate(push.appointmentStart) === date &&
      new Date(push.appointmentStart) > start,
  ).length;
  return { effect: otherCount - laterCount < day.cap ? "displacesLater" : "held", cap: day.cap };
}
