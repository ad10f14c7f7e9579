import { buildAppointment, buildTimeEntry } from "@/test/factories";

import { decreaseHours, increaseHours, loggedHoursSchema, sumHours, summarizeWorkday } from "./hours";

test.each([
  ["0.25", 0.25],
  ["7,5", 7.5],
  ["24", 24],
])("accepts %s logged hours", (text, expectedHours) => {
  expect(loggedHoursSchema.validateSync(text)).toBe(expectedHours);
});

test.each([
  ["", "Enter hours from 0.25 to 24."],
  ["0", "Enter hours from 0.25 to 24."],
  ["-1", "Enter hours from 0.25 to 24."],
  ["24.25", "Enter hours from 0.25 to 24."],
  ["1.3", "Use quarter hours, like 1.25 or 1.5."],
  ["1:30", "Enter hours as a number, like 1.25 or 1.5."],
])("refuses %j logged hours", (text, expectedMessage) => {
  expect(() => loggedHoursSchema.validateSync(text)).toThrow(expectedMessage);
});

test.each([
  [1, 1.25],
  [1.1, 1.25],
  [24, 24],
])("increasing %d hours gives %d", (hours, expectedHours) => {
  expect(increaseHours(hours)).toBe(expectedHours);
});

test.each([
  [1, 0.75],
  [1.1, 1],
  [0.25, 0.25],
])("decreasing %d hours gives %d", (hours, expectedHours) => {
  expect(decreaseHours(hours)).toBe(expectedHours);
});

test("sums hours without a floating-point error", () => {
  expect(sumHours([{ hours: 0.1 }, { hours: 0.2 }])).toBe(0.3);
});

describe("suggested hours", () => {
  const workday = { staffId: "anna", date: "2027-03-16" };
  const suggestHours = (appointmentFields, timeEntries = []) => {
    const appointments = [buildAppointment({ staffIds: ["anna"], durationMin: 240, ...appointmentFields })];
    return summarizeWorkday({ appointments, timeEntries }, workday).suggestedHours;
  };

  test("are the appointment's duration, rounded to a quarter hour", () => {
    expect(suggestHours({ durationMin: 100 })).toBe(1.75);
  });

  test("leave out what is already logged", () => {
    expect(suggestHours({}, [buildTimeEntry({ ...workday, hours: 2.5 })])).toBe(1.5);
  });

  test("follow the local date of an appointment just after midnight", () => {
    expect(suggestHours({ start: "2027-03-15T23:30:00Z" })).toBe(4);
  });

  test.each([{ staffIds: ["marek"] }, { start: "2027-03-17T07:30:00Z" }])(
    "are 1 if the appointment has %j",
    (fields) => {
      expect(suggestHours(fields)).toBe(1);
    },
  );
});
