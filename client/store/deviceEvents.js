/** The copies of appointments in the phone's own calendar. Their event ids are valid on this phone only. */

import isEqual from "lodash/isEqual";
import omit from "lodash/omit";
import { useEffect } from "react";

import { useAdapters } from "@/adapters/AdaptersContext";
import { getAppointmentInterval } from "@/domain/appointmentInterval";
import { createMutex } from "@/utils/mutex";
import { joinDetails, joinLines } from "@/utils/text";

import { getRecords } from "./records";
import { userValues, useUserValue } from "./storedValues";
import { useSyncStore } from "./syncStore";

// Holds `{ eventId, details }` by appointment id. `details` is what was last written to the event.
const VALUE_NAME = "deviceEvents";

// Two concurrent saves of one appointment would each create an event.
const runExclusive = createMutex();
const getStoredEvents = () => userValues.useStore.getState()[VALUE_NAME] ?? {};

/** Creates the appointment's event, or updates the one that exists. The caller has obtained the permission. */
export function saveDeviceEvent(deviceCalendar, appointmentId) {
  return runExclusive(() => writeEvent(deviceCalendar, appointmentId));
}

/** @returns {"missing" | "outdated" | "current"} */
export function useDeviceEventStatus(appointmentId) {
  const storedEvent = useUserValue(VALUE_NAME)?.[appointmentId];
  return useSyncStore(({ records }) => {
    if (!storedEvent || !records.appointments[appointmentId]) {
      return "missing";
    }
    return isEqual(storedEvent.details, buildEventDetails(records, appointmentId)) ? "current" : "outdated";
  });
}

/** Applies edits and deletions, from this or another device, to the events. Mounted once. */
export function useDeviceEventSync() {
  const { deviceCalendar } = useAdapters();

  useEffect(
    () =>
      useSyncStore.subscribe((state, previousState) => {
        if (state.records !== previousState.records || state.isSyncing !== previousState.isSyncing) {
          // After a failure, such as a revoked permission, the status stays "outdated" and the next sync tries again.
          runExclusive(() => reconcileEvents(deviceCalendar)).catch(() => {});
        }
      }),
    [deviceCalendar],
  );
}

async function reconcileEvents(deviceCalendar) {
  for (const [appointmentId, { eventId, details }] of Object.entries(getStoredEvents())) {
    const state = useSyncStore.getState();
    if (state.records.appointments[appointmentId]) {
      if (!isEqual(details, buildEventDetails(state.records, appointmentId))) {
        await writeEvent(deviceCalendar, appointmentId);
      }
    } else if (isRemovalCertain(state, appointmentId)) {
      await deviceCalendar.deleteEvent(eventId);
      await userValues.setValue(VALUE_NAME, omit(getStoredEvents(), appointmentId));
    }
  }
}

/** An appointment is also absent while the cache is loading, and during an unfinished full pull. */
function isRemovalCertain({ mutations, isSyncing, syncError, lastSyncedAt }, appointmentId) {
  const isFullySynced = lastSyncedAt !== null && !isSyncing && syncError === null;
  return isFullySynced || mutations.some(({ type, recordId }) => type === "delete" && recordId === appointmentId);
}

async function writeEvent(deviceCalendar, appointmentId) {
  const details = buildEventDetails(getRecords(), appointmentId);
  const previousEventId = getStoredEvents()[appointmentId]?.eventId ?? null;
  const eventId = await deviceCalendar.saveEvent({ eventId: previousEventId, ...details });
  await userValues.setValue(VALUE_NAME, { ...getStoredEvents(), [appointmentId]: { eventId, details } });
}

/** Leaves out the access note: it can hold a gate code, and device calendars are often shared. */
function buildEventDetails({ appointments, jobs, customers }, appointmentId) {
  const appointment = appointments[appointmentId];
  const job = jobs[appointment.jobId];
  const customer = customers[job?.customerId];
  const { start, end } = getAppointmentInterval(appointment);
  return {
    title: joinDetails(job?.status === "cancelled" && "Cancelled", job?.title ?? "Appointment", customer?.name),
    start: start.toISOString(),
    end: end.toISOString(),
    location: joinLines(job?.site.address) ?? null,
    notes: customer?.phone ?? null,
  };
}
