import { buildAppointment } from "@/test/factories";

import { canRecordArrival, formatDuration } from "./appointmentInterval";

test.each([
  ["04:29", false],
  ["04:30", true],
  ["14:30", true],
  ["14:31", false],
])("at %s UTC, canRecordArrival for 07:30 to 11:30 UTC is %s", (time, expectedResult) => {
  const appointment = buildAppointment({ start: "2027-03-16T07:30:00Z", durationMin: 240 });

  expect(canRecordArrival(appointment, new Date(`2027-03-16T${time}Z`))).toBe(expectedResult);
});

test.each([
  [45, "45 min"],
  [120, "2 h"],
  [90, "1 h 30 min"],
])("formats %i minutes as %s", (durationMin, expectedText) => {
  expect(formatDuration(durationMin)).toBe(expectedText);
});
