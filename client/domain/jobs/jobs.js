import { memoizeByIdentity } from "@/utils/memoizeByIdentity";
import { sortByDay } from "@/utils/sortByDay";

/** @typedef {import("@/api/schema").components["schemas"]["JobResponse"]} Job */

export const PROJECT_TYPES = {
  repair: { label: "Repair", icon: "construct-outline", tone: "info" },
  installation: { label: "Installation", icon: "hammer-outline", tone: "accent" },
  cleaning: { label: "Cleaning", icon: "water-outline", tone: "info" },
  garden: { label: "Garden", icon: "leaf-outline", tone: "success" },
  consulting: { label: "Consulting", icon: "bulb-outline", tone: "tertiary" },
  other: { label: "Other", icon: "briefcase-outline", tone: "neutral" },
};

export const JOB_STATUSES = {
  planned: { label: "Planned", tone: "info" },
  active: { label: "Active", tone: "accent" },
  done: { label: "Done", tone: "success" },
  cancelled: { label: "Cancelled", tone: "neutral" },
};

/** @param {Job} job */
export function isJobOpen(job) {
  return job.status === "planned" || job.status === "active";
}

/**
 * An appointment is cancelled with its job.
 *
 * @param {import("../appointments/appointmentInterval").Appointment} appointment
 * @param {import("../RecordMap").RecordMap<Job>} jobsById
 */
export function isAppointmentCancelled(appointment, jobsById) {
  return jobsById.get(appointment.jobId)?.status === "cancelled";
}

const getSortTimestamp = (job) => job.completedAt ?? job.createdAt;
const getSortDate = (job) => getSortTimestamp(job).slice(0, "YYYY-MM-DD".length);

/** Latest first: a done job by its completion, any other by its creation. */
export const sortJobs = memoizeByIdentity((jobs) => sortByDay(jobs, getSortDate, getSortTimestamp));

/**
 * A staff member is assigned to a job whose planned hours or appointments name them.
 *
 * @param {Job} job
 * @param {import("../appointments/appointmentInterval").Appointment[]} appointments
 */
export function listAssignedStaffIds(job, appointments) {
  const plannedStaffIds = job.plannedHours.flatMap(({ staffId }) => staffId ?? []);
  return [...new Set([...plannedStaffIds, ...appointments.flatMap(({ staffIds }) => staffIds)])];
}
