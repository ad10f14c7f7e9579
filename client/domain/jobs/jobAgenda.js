/** What a staff member does next, from their own jobs, appointments and time entries. */

import { endOfWeek, startOfDay, startOfWeek, subDays } from "date-fns";
import partition from "lodash/partition";
import sortBy from "lodash/sortBy";

import { toCalendarDate } from "@/utils/dates";
import { memoizeByIdentity } from "@/utils/memoizeByIdentity";

import { canRecordArrival, getAppointmentInterval } from "../appointments/appointmentInterval";
import { sumHours } from "./hours";
import { partitionAppointments } from "./jobProgress";
import { isAppointmentCancelled, isJobOpen, sortJobs } from "./jobs";
import { indexNextAppointments, sortByNextAppointment } from "./nextAppointments";

// An appointment lasts at most 24 hours, so one that started earlier than this has ended.
const LOOKBACK_DAY_COUNT = 2;

/** Returns the open and the closed jobs, each latest first. */
const partitionJobs = memoizeByIdentity((jobsById) => partition(sortJobs(jobsById.listRecords()), isJobOpen));

/**
 * `suggestedJobId` is the job on which the member most likely logs hours now.
 *
 * @param {object} records
 * @param {import("../RecordMap").RecordMap<import("./jobs").Job>} records.jobsById
 * @param {import("../appointments/appointmentInterval").Appointment[]} records.appointments
 * @param {import("./hours").TimeEntry[]} records.timeEntries
 */
export function buildAgenda({ jobsById, appointments, timeEntries }, { staffId, now }) {
  // Comparing ISO text spares parsing the dates of all past appointments.
  const earliestStart = subDays(now, LOOKBACK_DAY_COUNT).toISOString();
  const recentAppointments = appointments
    .filter(({ start, jobId }) => start >= earliestStart && jobsById.has(jobId))
    .filter((appointment) => !isAppointmentCancelled(appointment, jobsById));
  const remainingAppointments = partitionAppointments(recentAppointments, now).upcomingAppointments.filter(
    (appointment) => !isAppointmentLogged(appointment, timeEntries, staffId),
  );
  const [nextAppointment] = remainingAppointments;
  const nextAppointmentsByJobId = indexNextAppointments(remainingAppointments);
  const [latestOpenJobs, closedJobs] = partitionJobs(jobsById);
  const openJobs = sortByNextAppointment(latestOpenJobs, nextAppointmentsByJobId);

  return {
    nextAppointment,
    isArrivalDue:
      Boolean(nextAppointment) && !nextAppointment.arrivals[staffId] && canRecordArrival(nextAppointment, now),
    nextAppointmentsByJobId,
    openJobs,
    closedJobs,
    suggestedJobId: findLatestStartedAppointment(recentAppointments, { staffId, now })?.jobId ?? openJobs[0]?.id,
  };
}

/** Hours that are logged after the arrival end an appointment early. */
function isAppointmentLogged({ jobId, start, arrivals }, timeEntries, staffId) {
  if (!arrivals[staffId]) {
    return false;
  }
  const date = toCalendarDate(start);
  return timeEntries.some(
    (entry) => entry.jobId === jobId && entry.date === date && new Date(entry.createdAt) > new Date(arrivals[staffId]),
  );
}

function findLatestStartedAppointment(appointments, { staffId, now }) {
  return sortBy(appointments, "start")
    .filter((appointment) => getAppointmentInterval(appointment).end > startOfDay(now))
    .findLast(({ start, arrivals }) => new Date(start) <= now || arrivals[staffId]);
}

/** `firstWeekday` counts from 0 (Sunday). */
export function sumRecentHours(timeEntries, { now, firstWeekday }) {
  const today = toCalendarDate(now);
  const weekStart = toCalendarDate(startOfWeek(now, { weekStartsOn: firstWeekday }));
  const weekEnd = toCalendarDate(endOfWeek(now, { weekStartsOn: firstWeekday }));
  const weekEntries = timeEntries.filter(({ date }) => date >= weekStart && date <= weekEnd);
  return { todayHours: sumHours(weekEntries.filter(({ date }) => date === today)), weekHours: sumHours(weekEntries) };
}
