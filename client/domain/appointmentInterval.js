import { addMinutes } from "date-fns";

/** @param {import("@/api/schema").components["schemas"]["AppointmentResponse"]} appointment */
export function getAppointmentInterval(appointment) {
  const start = new Date(appointment.start);
  return { start, end: addMinutes(start, appointment.durationMin) };
}
