import {
  EMPTY_APPOINTMENT_INDEX,
  getDayAppointments,
  getUnreadAppointments,
  updateAppointmentIndex,
} from "@/domain/appointments/appointmentIndex";

import { useViewerId } from "./sessionStore";
import { useSyncStore } from "./syncStore";

let latestIndex = EMPTY_APPOINTMENT_INDEX;
let indexedUtcOffset = null;

function selectAppointmentIndex(state) {
  // Local days shift when the device moves to another time zone.
  const utcOffset = new Date().getTimezoneOffset();
  const baseIndex = utcOffset === indexedUtcOffset ? latestIndex : EMPTY_APPOINTMENT_INDEX;
  latestIndex = updateAppointmentIndex(baseIndex, state.records.appointments);
  indexedUtcOffset = utcOffset;
  return latestIndex;
}

/** The one index that all screens share. */
export function useAppointmentIndex() {
  return useSyncStore(selectAppointmentIndex);
}

/** The appointments of the YYYY-MM-DD `date`, unordered. */
export function useDayAppointments(date) {
  return useSyncStore((state) => getDayAppointments(selectAppointmentIndex(state), date));
}

/** The appointments that the signed-in user has not opened, unordered. */
export function useUnreadAppointments() {
  const viewerId = useViewerId();
  return useSyncStore((state) => getUnreadAppointments(selectAppointmentIndex(state), viewerId));
}
