import { format, startOfDay } from "date-fns";
import countBy from "lodash/countBy";
import memoize from "lodash/memoize";
import partition from "lodash/partition";
import sortBy from "lodash/sortBy";

import { toCalendarDate } from "@/utils/dates";
import { memoizeByIdentity } from "@/utils/memoizeByIdentity";
import { joinDetails } from "@/utils/text";

import { isAppointmentCancelled } from "../jobs/jobs";
import { getReminderDate, getReminderTime } from "./reminders";

/** @typedef {import("@/api/schema").components["schemas"]} Schemas */
/** @typedef {Pick<Schemas["PushResponse"], "id" | "kind" | "dueAt" | "title" | "text" | "appointmentId">} PlannedPush */

// iOS keeps 64 scheduled notifications and drops the rest.
const MAX_SCHEDULED_COUNT = 60;

// Most syncs change no appointment, and then need no scan. UTC timestamps order as text, so the scan parses no date.
const getAppointmentLister = memoizeByIdentity((appointmentsById) =>
  memoize((minStart) => {
    const appointments = appointmentsById.listRecords().filter(({ start }) => start >= minStart);
    return sortBy(appointments, "start", "id");
  }),
);

/**
 * Lists the nearest pushes of `kinds`: the server's allocation, corrected for the appointments that have been created,
 * moved or deleted since it was fetched.
 *
 * @param {object} options
 * @param {Schemas["PushAllocation"]} options.allocation
 * @param {Pick<import("@/sync/collections").Records, "appointments" | "jobs" | "customers">} options.records
 * @param {PlannedPush["kind"][]} options.kinds
 * @returns {PlannedPush[]}
 */
export function planPushes({ allocation, records, kinds, now }) {
  const futurePushes = allocation.pushes.filter((push) => new Date(push.dueAt) > now);
  const [currentPushes, stalePushes] = partition(futurePushes, (push) => isPushCurrent(push, records));

  const allocatedIds = new Set(currentPushes.map((push) => push.appointmentId));
  const upcomingAppointments = getAppointmentLister(records.appointments)(startOfDay(now).toISOString());
  const unallocatedAppointments = upcomingAppointments.filter(
    (appointment) => !allocatedIds.has(appointment.id) && hasReminder(appointment, records),
  );
  const provisionalPushes = selectWithinCapacity(unallocatedAppointments, { allocation, stalePushes, now }).map(
    (appointment) => buildReminder(appointment, records),
  );

  const pushes = omitDisplacedTips([...currentPushes, ...provisionalPushes], allocation).filter((push) =>
    kinds.includes(push.kind),
  );
  return sortBy(pushes, (push) => Date.parse(push.dueAt)).slice(0, MAX_SCHEDULED_COUNT);
}

function hasReminder(appointment, { jobs }) {
  return appointment !== undefined && jobs.has(appointment.jobId) && !isAppointmentCancelled(appointment, jobs);
}

function isPushCurrent(push, records) {
  if (push.kind === "tip") {
    return true;
  }
  const appointment = records.appointments.get(push.appointmentId);
  return hasReminder(appointment, records) && Date.parse(appointment.start) === Date.parse(push.appointmentStart);
}

function selectWithinCapacity(appointments, { allocation, stalePushes, now }) {
  const releasedCounts = countBy(
    stalePushes.filter((push) => !push.held),
    (push) => getReminderDate(push.appointmentStart),
  );
  const capacityByDate = {};
  const selectedAppointments = [];
  for (const appointment of appointments) {
    const date = getReminderDate(appointment.start);
    capacityByDate[date] ??= getDayCapacity(allocation, date) + (releasedCounts[date] ?? 0);
    if (capacityByDate[date] > 0 && getReminderTime(appointment.start) > now) {
      capacityByDate[date] -= 1;
      selectedAppointments.push(appointment);
    }
    if (selectedAppointments.length === MAX_SCHEDULED_COUNT) {
      break;
    }
  }
  return selectedAppointments;
}

/** `days` is empty for staff and covers 30 days for an owner. Under `dailyCap`, a `date` outside `days` has capacity 0. */
function getDayCapacity({ days, dailyCap }, date) {
  const day = days.find((candidate) => candidate.date === date);
  if (!day) {
    return dailyCap === null ? Infinity : 0;
  }
  return day.cap === null ? Infinity : Math.max(day.cap - day.reminderCount, 0);
}

/** Reminders take precedence, so a provisional one can push its day's tip over the cap. */
function omitDisplacedTips(pushes, { days }) {
  const pushCounts = countBy(pushes, (push) => toCalendarDate(push.dueAt));
  const exceededDates = days.filter(({ date, cap }) => cap !== null && pushCounts[date] > cap).map(({ date }) => date);
  return pushes.filter((push) => push.kind !== "tip" || !exceededDates.includes(toCalendarDate(push.dueAt)));
}

/** The id and the wording are the server's, so that its push replaces this one. */
function buildReminder({ id, jobId, start }, { jobs, customers }) {
  const job = jobs.get(jobId);
  return {
    id: `reminder:${id}`,
    kind: "reminder",
    dueAt: getReminderTime(start).toISOString(),
    title: job.title,
    text: joinDetails(format(start, "EEE d MMM 'at' HH:mm"), customers.get(job.customerId)?.name),
    appointmentId: id,
  };
}
