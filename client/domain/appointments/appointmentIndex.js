/** Appointments by local day and by unread marker, so that showing a day or a month parses no other day's dates. */

import { parseISO } from "date-fns";
import sortBy from "lodash/sortBy";
import uniq from "lodash/uniq";

import { memoizeByIdentity } from "@/utils/memoizeByIdentity";

import { buildChangedGroups } from "../recordGroups";
import { diffRecords, RecordMap } from "../RecordMap";
import { getAppointmentInterval, overlapsSlot } from "./appointmentInterval";

/** @typedef {import("./appointmentInterval").Appointment} Appointment */
/**
 * @typedef {object} AppointmentIndex Immutable. A group keeps its identity until one of its appointments changes.
 * @property {RecordMap<Appointment>} appointmentsById
 * @property {Record<number, Appointment[]>} appointmentsByDay The key counts local days since 1970-01-01.
 * @property {Record<string, Appointment[]>} unreadByViewerId
 * @property {Record<string, Appointment[]>} unreadByViewerDay
 */

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const NO_APPOINTMENTS = [];

/** @type {AppointmentIndex} */
export const EMPTY_APPOINTMENT_INDEX = {
  appointmentsById: new RecordMap(),
  appointmentsByDay: {},
  unreadByViewerId: {},
  unreadByViewerDay: {},
};

/** @type {(appointments: Appointment[]) => Appointment[]} */
export const sortByStart = memoizeByIdentity((appointments) =>
  sortBy(appointments, ({ start }) => Date.parse(start), "id"),
);

/**
 * Re-indexes only the appointments whose identity differs between `index` and `appointmentsById`.
 *
 * @param {AppointmentIndex} index
 * @returns {AppointmentIndex}
 */
export function updateAppointmentIndex(index, appointmentsById) {
  if (appointmentsById === index.appointmentsById) {
    return index;
  }
  const diff = diffRecords(index.appointmentsById, appointmentsById);
  const updateGroups = (groups, listKeys) => ({ ...groups, ...buildChangedGroups(groups, diff, listKeys) });
  return {
    appointmentsById,
    appointmentsByDay: updateGroups(index.appointmentsByDay, listAppointmentDays),
    unreadByViewerId: updateGroups(index.unreadByViewerId, ({ unreadBy }) => unreadBy),
    unreadByViewerDay: updateGroups(index.unreadByViewerDay, listViewerDayKeys),
  };
}

/** Unordered. An appointment that crosses midnight belongs to both days. `date` is YYYY-MM-DD. */
export function getDayAppointments(index, date) {
  return index.appointmentsByDay[getDayNumber(parseISO(date).getTime())] ?? NO_APPOINTMENTS;
}

/** Unordered. */
export function getUnreadAppointments(index, viewerId) {
  return index.unreadByViewerId[viewerId] ?? NO_APPOINTMENTS;
}

export function countUnreadAppointments(index, viewerId, date) {
  return index.unreadByViewerDay[buildViewerDayKey(viewerId, getDayNumber(parseISO(date).getTime()))]?.length ?? 0;
}

/** @param {{ start: Date, end: Date }} slot */
export function listOverlappingAppointments(index, slot) {
  const candidates = collectAppointments(index, listDayNumbers(slot.start.getTime(), slot.end.getTime()));
  return sortByStart(candidates.filter((appointment) => overlapsSlot(appointment, slot)));
}

/** The appointments that have not ended at `now`, soonest first. */
export function listUpcomingAppointments(index, now) {
  const todayNumber = getDayNumber(now.getTime());
  const dayNumbers = Object.keys(index.appointmentsByDay).filter((dayNumber) => Number(dayNumber) >= todayNumber);
  const isUpcoming = (appointment) => getAppointmentInterval(appointment).end > now;
  return sortByStart(collectAppointments(index, dayNumbers).filter(isUpcoming));
}

function collectAppointments(index, dayNumbers) {
  return uniq(dayNumbers.flatMap((dayNumber) => index.appointmentsByDay[dayNumber] ?? []));
}

function listViewerDayKeys(appointment) {
  return appointment.unreadBy.flatMap((viewerId) =>
    listAppointmentDays(appointment).map((dayNumber) => buildViewerDayKey(viewerId, dayNumber)),
  );
}

function buildViewerDayKey(viewerId, dayNumber) {
  return `${viewerId}:${dayNumber}`;
}

function listAppointmentDays({ start, durationMin }) {
  const startMs = Date.parse(start);
  return listDayNumbers(startMs, startMs + durationMin * MINUTE_MS);
}

/** `endMs` is exclusive, so an interval that ends at midnight does not reach the next day. */
function listDayNumbers(startMs, endMs) {
  const dayNumbers = [];
  const lastDayNumber = getDayNumber(endMs - 1);
  for (let dayNumber = getDayNumber(startMs); dayNumber <= lastDayNumber; dayNumber += 1) {
    dayNumbers.push(dayNumber);
  }
  return dayNumbers;
}

function getDayNumber(timeMs) {
  return Math.floor((timeMs - new Date(timeMs).getTimezoneOffset() * MINUTE_MS) / DAY_MS);
}
