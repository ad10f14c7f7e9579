import partition from "lodash/partition";

import { sortByStart } from "../appointments/appointmentIndex";
import { getAppointmentInterval } from "../appointments/appointmentInterval";
import { isJobOpen } from "./jobs";

/**
 * Splits `appointments` into those that have not ended, soonest first, and the others, latest first.
 *
 * @param {import("../appointments/appointmentInterval").Appointment[]} appointments
 */
export function partitionAppointments(appointments, now) {
  const [upcomingAppointments, pastAppointments] = partition(
    sortByStart(appointments),
    (appointment) => getAppointmentInterval(appointment).end > now,
  );
  return { upcomingAppointments, pastAppointments: pastAppointments.toReversed() };
}

/** @param {import("../documents/documentStatus").Document[]} documents */
export function findValidDocument(documents, kind) {
  return documents.find((document) => document.kind === kind && document.status !== "void");
}

/**
 * Returns the name of the action that most likely comes next for `job`.
 *
 * @param {import("./jobs").Job} job
 */
export function getNextActionName(job, { upcomingAppointments, pastAppointments, timeEntries, documents }) {
  if (isJobOpen(job) && timeEntries.length > 0) {
    return upcomingAppointments.length > 0 ? "logHours" : "completeJob";
  }
  switch (job.status) {
    case "planned":
      if (upcomingAppointments.length + pastAppointments.length > 0) {
        return "startJob";
      }
      return findValidDocument(documents, "quote") ? "planAppointment" : "createQuote";
    case "active":
      return "logHours";
    case "done":
      return findValidDocument(documents, "invoice") ? "openInvoice" : "createInvoice";
    default:
      return "reopenJob";
  }
}
