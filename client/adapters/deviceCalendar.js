// Expo Go supports only the legacy API.
import * as Calendar from "expo-calendar/legacy";
import { Platform } from "react-native";

import { NoWritableCalendarError } from "./errors";

const EVENT_NOT_FOUND_CODE = Platform.select({ ios: "ERR_EVENT_NOT_FOUND", android: "E_EVENT_NOT_FOUND" });

export const deviceCalendar = {
  async requestPermission() {
    return (await Calendar.requestCalendarPermissionsAsync()).granted;
  },

  /**
   * Updates the event, or creates one if `eventId` is null or its event has been deleted.
   *
   * @returns {Promise<string>} The event id, which is valid on this device only.
   * @throws {NoWritableCalendarError}
   */
  async saveEvent({ eventId, title, start, end, location, notes }) {
    const details = {
      title,
      startDate: new Date(start),
      endDate: new Date(end),
      location: location ?? "",
      notes: notes ?? "",
    };

    const existingEvent = eventId && (await findEvent(eventId));
    if (existingEvent) {
      // An update without `alarms` removes the alerts that the user has added.
      return Calendar.updateEventAsync(eventId, { ...details, alarms: existingEvent.alarms ?? [] });
    }
    return Calendar.createEventAsync(await getWritableCalendarId(), details);
  },

  /** Does nothing if the event has already been deleted. */
  async deleteEvent(eventId) {
    if (await findEvent(eventId)) {
      await Calendar.deleteEventAsync(eventId);
    }
  },
};

async function findEvent(eventId) {
  try {
    return await Calendar.getEventAsync(eventId);
  } catch (error) {
    if (error.code === EVENT_NOT_FOUND_CODE) {
      return null;
    }
    throw error;
  }
}

async function getWritableCalendarId() {
  const calendars = await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);
  const writableCalendars = calendars.filter((calendar) => calendar.allowsModifications);
  if (writableCalendars.length === 0) {
    throw new NoWritableCalendarError();
  }
  if (Platform.OS === "ios") {
    return (await Calendar.getDefaultCalendarAsync()).id;
  }
  return (writableCalendars.find((calendar) => calendar.isPrimary) ?? writableCalendars[0]).id;
}
