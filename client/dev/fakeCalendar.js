import { NoWritableCalendarError } from "@/adapters/errors";

import { createFakePermission } from "./fakePermission";

/** The device calendar adapter, in memory. */
export function createFakeCalendar() {
  const { requestPermission, setPermission, assertGranted } = createFakePermission("calendar");
  const eventsById = new Map();
  let createdEventCount = 0;
  let hasWritableCalendar = true;

  return {
    requestPermission,

    async saveEvent({ eventId, ...details }) {
      assertGranted();
      if (!hasWritableCalendar) {
        throw new NoWritableCalendarError();
      }
      const savedEventId = eventsById.has(eventId) ? eventId : `event-${++createdEventCount}`;
      eventsById.set(savedEventId, { eventId: savedEventId, ...details });
      return savedEventId;
    },

    async deleteEvent(eventId) {
      assertGranted();
      eventsById.delete(eventId);
    },

    // The members below are not part of the adapter interface.
    setPermission,

    listEvents: () => [...eventsById.values()],

    setWritable(isWritable) {
      hasWritableCalendar = isWritable;
    },
  };
}
