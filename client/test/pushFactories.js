/** The parts of a `GET /pushes` response. */

import { subHours } from "date-fns";

export function buildAllocation(overrides) {
  return { pushes: [], dailyCap: null, days: [], ...overrides };
}

export function buildReminderPush({ id, start }, overrides) {
  return {
    id: `reminder:${id}`,
    kind: "reminder",
    dueAt: subHours(start, 1).toISOString(),
    held: false,
    title: "Stairwell lighting",
    text: "Tue 16 Mar at 08:30 · Birgit Müller",
    appointmentId: id,
    appointmentStart: start,
    ...overrides,
  };
}

export function buildTipPush(date) {
  return {
    id: `tip:${date}`,
    kind: "tip",
    dueAt: `${date}T07:00:00Z`,
    held: false,
    title: "Tip of the day",
    text: "Send the invoice before you leave the site.",
    appointmentId: null,
    appointmentStart: null,
  };
}

/** The free plan's allocation of `appointments`, which are in time order on 16 March 2027. */
export function buildCappedAllocation(appointments) {
  const heldFields = { held: true, dueAt: "2027-03-17T07:00:00.000Z" };
  return buildAllocation({
    dailyCap: 3,
    days: [
      { date: "2027-03-16", cap: 3, reminderCount: appointments.length, pushCount: Math.min(appointments.length, 3) },
    ],
    pushes: appointments.map((appointment, index) => buildReminderPush(appointment, index >= 3 && heldFields)),
  });
}
