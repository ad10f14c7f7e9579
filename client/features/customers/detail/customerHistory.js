import groupBy from "lodash/groupBy";
import orderBy from "lodash/orderBy";
import partition from "lodash/partition";
import { endOfDay, parseISO, startOfMonth } from "date-fns";

import { getAppointmentInterval } from "@/domain/appointments/appointmentInterval";

/** @typedef {import("@/api/schema").components["schemas"]} Schemas */

/** @typedef {{ id: string, type: "job" | "appointment" | "document" | "note", time: Date, record: object }} HistoryEntry */

/**
 * Merges a customer's records into the appointments still to come, soonest first, and the months, newest first.
 *
 * @param {object} records
 * @param {Schemas["JobResponse"][]} [records.jobs]
 * @param {Schemas["AppointmentResponse"][]} [records.appointments]
 * @param {Schemas["DocumentResponse"][]} [records.documents]
 * @param {Schemas["CustomerNoteResponse"][]} [records.notes]
 * @returns {{ upcomingEntries: HistoryEntry[], months: { month: Date, entries: HistoryEntry[] }[] }}
 */
export function buildHistory({ jobs = [], appointments = [], documents = [], notes = [] }, now) {
  const entries = [
    ...jobs.map((job) => createEntry("job", job, new Date(job.completedAt ?? job.createdAt))),
    ...appointments.map((appointment) => createEntry("appointment", appointment, new Date(appointment.start))),
    // A document has only a date, and usually follows that day's work.
    ...documents.map((document) => createEntry("document", document, endOfDay(parseISO(document.issuedAt)))),
    ...notes.map((note) => createEntry("note", note, new Date(note.createdAt))),
  ];
  const isUpcoming = ({ type, record }) => type === "appointment" && getAppointmentInterval(record).end > now;
  const [upcomingEntries, pastEntries] = partition(
    orderBy(entries, ["time", "record.createdAt"], ["desc", "desc"]),
    isUpcoming,
  );
  const entriesByMonth = groupBy(pastEntries, ({ time }) => startOfMonth(time).toISOString());

  return {
    upcomingEntries: upcomingEntries.toReversed(),
    months: Object.entries(entriesByMonth).map(([month, monthEntries]) => ({
      month: new Date(month),
      entries: monthEntries,
    })),
  };
}

function createEntry(type, record, time) {
  return { id: record.id, type, time, record };
}
