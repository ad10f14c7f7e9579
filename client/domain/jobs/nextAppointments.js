import keyBy from "lodash/keyBy";
import partition from "lodash/partition";
import sortBy from "lodash/sortBy";

/** @typedef {import("../appointments/appointmentInterval").Appointment} Appointment */

/**
 * @param {Appointment[]} upcomingAppointments Soonest first.
 * @returns {Record<string, Appointment>} Each job's next appointment, by `jobId`.
 */
export function indexNextAppointments(upcomingAppointments) {
  return keyBy(upcomingAppointments.toReversed(), "jobId");
}

/**
 * Soonest first. The jobs without a next appointment follow in their given order.
 *
 * @param {import("./jobs").Job[]} jobs
 * @param {Record<string, Appointment>} nextAppointmentsByJobId
 */
export function sortByNextAppointment(jobs, nextAppointmentsByJobId) {
  const [scheduledJobs, unscheduledJobs] = partition(jobs, ({ id }) => id in nextAppointmentsByJobId);
  return sortBy(scheduledJobs, ({ id }) => nextAppointmentsByJobId[id].start).concat(unscheduledJobs);
}
