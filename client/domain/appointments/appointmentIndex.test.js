import { buildAppointment } from "@/test/factories";

import { RecordMap } from "../RecordMap";
import {
  EMPTY_APPOINTMENT_INDEX,
  getDayAppointments,
  getUnreadAppointments,
  listOverlappingAppointments,
  listUpcomingAppointments,
  updateAppointmentIndex,
} from "./appointmentIndex";

// 08:30 to 12:30 in Berlin.
const tuesday = buildAppointment({ start: "2027-03-16T07:30:00Z", unreadBy: ["anna"] });
const friday = buildAppointment({ start: "2027-03-19T07:30:00Z" });

function buildIndex(appointments, previousIndex = EMPTY_APPOINTMENT_INDEX) {
  return updateAppointmentIndex(previousIndex, RecordMap.from(appointments));
}

test.each([
  ["crosses midnight", "2027-03-26T21:00:00Z", 240, ["2027-03-26", "2027-03-27"]],
  ["ends at midnight", "2027-03-26T21:00:00Z", 120, ["2027-03-26"]],
  ["starts at midnight", "2027-03-26T23:00:00Z", 60, ["2027-03-27"]],
  ["starts at midnight in summer time", "2027-03-28T22:00:00Z", 60, ["2027-03-29"]],
  ["spans the whole 23-hour day", "2027-03-27T22:30:00Z", 1440, ["2027-03-27", "2027-03-28", "2027-03-29"]],
])("finds the local days of an appointment that %s", (_, start, durationMin, expectedDates) => {
  const index = buildIndex([buildAppointment({ start, durationMin })]);
  const dates = ["2027-03-26", "2027-03-27", "2027-03-28", "2027-03-29"];

  expect(dates.filter((date) => getDayAppointments(index, date).length > 0)).toEqual(expectedDates);
});

test("a moved appointment leaves its previous day", () => {
  const index = buildIndex([{ ...tuesday, start: friday.start }], buildIndex([tuesday]));

  expect(["2027-03-16", "2027-03-19"].map((date) => getDayAppointments(index, date).length)).toEqual([0, 1]);
});

test("a deleted appointment is no longer unread", () => {
  expect(getUnreadAppointments(buildIndex([], buildIndex([tuesday])), "anna")).toEqual([]);
});

test("finds a deletion that arrives together with a creation", () => {
  expect(getDayAppointments(buildIndex([friday], buildIndex([tuesday])), "2027-03-16")).toEqual([]);
});

test("an edit keeps the identity of the other days", () => {
  const previousIndex = buildIndex([tuesday, friday]);

  const index = buildIndex([{ ...tuesday, unreadBy: [] }, friday], previousIndex);

  expect(getDayAppointments(index, "2027-03-19")).toBe(getDayAppointments(previousIndex, "2027-03-19"));
});

test.each([
  ["11:29", "12:00", 1],
  ["11:30", "12:00", 0],
  ["07:00", "07:30", 0],
  ["06:00", "13:00", 1],
])("the slot from %s to %s UTC overlaps %i appointments", (startTime, endTime, expectedCount) => {
  const slot = { start: new Date(`2027-03-16T${startTime}Z`), end: new Date(`2027-03-16T${endTime}Z`) };

  expect(listOverlappingAppointments(buildIndex([tuesday]), slot)).toHaveLength(expectedCount);
});

test("an overnight appointment is upcoming once", () => {
  const overnight = { ...tuesday, start: "2027-03-16T21:00:00Z" };

  expect(listUpcomingAppointments(buildIndex([overnight]), new Date(0))).toEqual([overnight]);
});

test("an appointment that has ended is not upcoming", () => {
  expect(listUpcomingAppointments(buildIndex([tuesday]), new Date("2027-03-16T11:30:00Z"))).toEqual([]);
});
