import * as Calendar from "expo-calendar/legacy";
import { Platform } from "react-native";

import { deviceCalendar } from "./deviceCalendar";
import { NoWritableCalendarError } from "./errors";

jest.mock("expo-calendar/legacy");

const EVENT = {
  eventId: null,
  title: "Stairwell",
  start: new Date("2027-03-16T07:30:00Z"),
  end: new Date("2027-03-16T11:30:00Z"),
  location: null,
  notes: null,
};
const NOT_FOUND_ERROR = { code: Platform.select({ ios: "ERR_EVENT_NOT_FOUND", android: "E_EVENT_NOT_FOUND" }) };
const READ_ONLY_CALENDAR = { id: "holidays", allowsModifications: false, isPrimary: true };

beforeEach(() => {
  jest.resetAllMocks();
  Calendar.getCalendarsAsync.mockResolvedValue([
    READ_ONLY_CALENDAR,
    { id: "family", allowsModifications: true },
    { id: "primary", allowsModifications: true, isPrimary: true },
  ]);
  Calendar.getDefaultCalendarAsync.mockResolvedValue({ id: "default" });
  Calendar.createEventAsync.mockResolvedValue("8");
});

test("creates an event in the main calendar, with empty strings for missing text", async () => {
  await deviceCalendar.saveEvent(EVENT);

  expect(Calendar.createEventAsync).toHaveBeenCalledWith(Platform.select({ ios: "default", android: "primary" }), {
    title: "Stairwell",
    startDate: EVENT.start,
    endDate: EVENT.end,
    location: "",
    notes: "",
  });
});

test("keeps the user's alerts when it updates an event", async () => {
  Calendar.getEventAsync.mockResolvedValue({ id: "7", alarms: [{ relativeOffset: -30 }] });

  await deviceCalendar.saveEvent({ ...EVENT, eventId: "7" });

  expect(Calendar.updateEventAsync).toHaveBeenCalledWith(
    "7",
    expect.objectContaining({ title: "Stairwell", alarms: [{ relativeOffset: -30 }] }),
  );
});

test("recreates an event that the user has deleted", async () => {
  Calendar.getEventAsync.mockRejectedValue(NOT_FOUND_ERROR);

  expect(await deviceCalendar.saveEvent({ ...EVENT, eventId: "7" })).toBe("8");
});

test("rejects instead of creating a duplicate when the lookup fails", async () => {
  Calendar.getEventAsync.mockRejectedValue(new Error("Missing permission"));

  await expect(deviceCalendar.saveEvent({ ...EVENT, eventId: "7" })).rejects.toThrow("Missing permission");
});

test("rejects with NoWritableCalendarError when every calendar is read-only", async () => {
  Calendar.getCalendarsAsync.mockResolvedValue([READ_ONLY_CALENDAR]);

  await expect(deviceCalendar.saveEvent(EVENT)).rejects.toBeInstanceOf(NoWritableCalendarError);
});

test("deletes an existing event", async () => {
  Calendar.getEventAsync.mockResolvedValue({ id: "7" });

  await deviceCalendar.deleteEvent("7");

  expect(Calendar.deleteEventAsync).toHaveBeenCalledWith("7");
});

test("skips the deletion of an event that no longer exists", async () => {
  Calendar.getEventAsync.mockRejectedValue(NOT_FOUND_ERROR);

  await deviceCalendar.deleteEvent("7");

  expect(Calendar.deleteEventAsync).not.toHaveBeenCalled();
});

test("reports a refused permission as false", async () => {
  Calendar.requestCalendarPermissionsAsync.mockResolvedValue({ status: "denied", granted: false });

  expect(await deviceCalendar.requestPermission()).toBe(false);
});
