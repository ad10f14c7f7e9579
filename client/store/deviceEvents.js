/** The copies of appointments in the phone's own calendar. Their event ids are valid on this phone only. */

import isEmpty from "lodash/isEmpty";
import isEqual from "lodash/isEqual";
import omit from "lodash/omit";
import omitBy from "lodash/omitBy";
import { useEffect } from "react";

import { useAdapters } from "@/adapters/AdaptersContext";
import { getAppointmentInterval } from "@/domain/appointments/appointmentInterval";
import { createMutex } from "@/utils/mutex";
import { joinDetails, joinLines } from "@/utils/text";

import { getRecords } from "./records";
import { useSessionStore, useUser } from "./sessionStore";
import { deviceValues, useDeviceValue, userValues, useUserValue } from "./storedValues";
import { useSyncStore } from "./syncStore";

// Event ids by user id and appointment id. A device value, because the events outlast an expired session.
const EVENT_IDS_VALUE_NAME = "deviceEventIds";
// What was last written to each event, by appointment id. A user value, because it holds customer data.
const DETAILS_VALUE_NAME = "deviceEventDetails";

// Two concurrent saves of one appointment would each create an event.
const runExclusive = createMutex();
const getUserId = () => useSessionStore.getState().user?.id;
const getEventIdsByUserId = () => deviceValues.getValue(EVENT_IDS_VALUE_NAME) ?? {};
const getEventIds = (userId) => getEventIdsByUserId()[userId] ?? {};
const getWrittenDetails = () => userValues.getValue(DETAILS_VALUE_NAME) ?? {};

/** Creates the appointment's event, or updates the one that exists. The caller has obtained the permission. */
export function saveDeviceEvent(deviceCalendar, appointmentId) {
  const userId = getUserId();
  return runExclusive(() => writeEvent(deviceCalendar, userId, appointmentId));
}

/** Deletes every event that `userId` has added on this phone. */
export function deleteDeviceEvents(deviceCalendar, userId) {
  return runExclusive(async () => {
    for (const appointmentId of Object.keys(getEventIds(userId))) {
      await deleteEvent(deviceCalendar, userId, appointmentId);
    }
  });
}

/** @returns {"missing" | "outdated" | "current"} */
export function useDeviceEventStatus(appointmentId) {
  const userId = useUser()?.id;
  const eventId = useDeviceValue(EVENT_IDS_VALUE_NAME)?.[userId]?.[appointmentId];
  const writtenDetails = useUserValue(DETAILS_VALUE_NAME)?.[appointmentId];
  return useSyncStore(({ records }) => {
    if (!eventId || !records.appointments.get(appointmentId)) {
      return "missing";
    }
    return isEqual(writtenDetails, buildEventDetails(records, appointmentId)) ? "current" : "outdated";
  });
}

/** Applies edits and deletions, from this or another device, to the events. Mounted once. */
export function useDeviceEventSync() {
  const { deviceCalendar } = useAdapters();

  useEffect(() => {
    // After a failure, such as a revoked permission, the status stays "outdated" and the next sync tries again.
    const requestReconciliation = () => runExclusive(() => reconcileEvents(deviceCalendar)).catch(() => {});

    // The first pull after a sign-in can finish before this hook mounts.
    requestReconciliation();
    return useSyncStore.subscribe((state, previousState) => {
      if (state.records !== previousState.records || state.isSyncing !== previousState.isSyncing) {
        requestReconciliation();
      }
    });
  }, [deviceCalendar]);
}

async function reconcileEvents(deviceCalendar) {
  const userId = getUserId();
  for (const appointmentId of Object.keys(getEventIds(userId))) {
    const state = useSyncStore.getState();
    if (state.records.appointments.get(appointmentId)) {
      if (!isEqual(getWrittenDetails()[appointmentId], buildEventDetails(state.records, appointmentId))) {
        await writeEvent(deviceCalendar, userId, appointmentId);
      }
    } else if (isRemovalCertain(state, appointmentId)) {
      await deleteEvent(deviceCalendar, userId, appointmentId);
    }
  }
}

/** An appointment is also absent while the cache is loading, and during an unfinished full pull. */
function isRemovalCertain({ mutations, isSyncing, syncError, lastSyncedAt }, appointmentId) {
  const isFullySynced = lastSyncedAt !== null && !isSyncing && syncError === null;
  return isFullySynced || mutations.some(({ type, recordId }) => type === "delete" && recordId === appointmentId);
}

async function writeEvent(deviceCalendar, userId, appointmentId) {
  const details = buildEventDetails(getRecords(), appointmentId);
  const previousEventId = getEventIds(userId)[appointmentId] ?? null;
  const eventId = await deviceCalendar.saveEvent({ eventId: previousEventId, ...details });
  await storeEventIds(userId, { ...getEventIds(userId), [appointmentId]: eventId });
  await userValues.setValue(DETAILS_VALUE_NAME, { ...getWrittenDetails(), [appointmentId]: details });
}

async function deleteEvent(deviceCalendar, userId, appointmentId) {
  await deviceCalendar.deleteEvent(getEventIds(userId)[appointmentId]);
  await storeEventIds(userId, omit(getEventIds(userId), appointmentId));
  await userValues.setValue(DETAILS_VALUE_NAME, omit(getWrittenDetails(), appointmentId));
}

function storeEventIds(userId, eventIds) {
  return deviceValues.setValue(EVENT_IDS_VALUE_NAME, omitBy({ ...getEventIdsByUserId(), [userId]: eventIds }, isEmpty));
}

/** Leaves out the access note: it can hold a gate code, and device calendars are often shared. */
function buildEventDetails({ appointments, jobs, customers }, appointmentId) {
  const appointment = appointments.get(appointmentId);
  const job = jobs.get(appointment.jobId);
  const customer = customers.get(job?.customerId);
  const { start, end } = getAppointmentInterval(appointment);
  return {
    title: joinDetails(job?.status === "cancelled" && "Cancelled", job?.title ?? "Appointment", customer?.name),
    start: start.toISOString(),
    end: end.toISOString(),
    location: joinLines(job?.site.address) ?? null,
    notes: customer?.phone ?? null,
  };
}
