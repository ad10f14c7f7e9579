/** Estimates from the cached allocation. The server allocates by the business's day and has the last word. */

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
  if (!day || day.cap === null || day.reminderCount - Number(isAlreadyCounted) < day.cap) {
    return { effect: "none" };
  }

  const precedesAllocatedReminder = allocation.pushes.some(
    (push) =>
      push.kind === "reminder" &&
      !push.held &&
      getReminderDate(push.appointmentStart) === date &&
      (push.appointmentId === savedAppointment?.id
        ? start <= new Date(push.appointmentStart)
        : start < new Date(push.appointmentStart)),
  );
  return { effect: precedesAllocatedReminder ? "displacesLater" : "held", cap: day.cap };
}
