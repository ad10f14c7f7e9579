import { buildCappedAllocation } from "@/test/pushFactories";

import { getCapEffect } from "./reminders";

const buildStart = (time) => `2027-03-16T${time}:00Z`;
const APPOINTMENTS = ["08:00", "10:00", "12:00", "14:00"].map((time) => ({ id: time, start: buildStart(time) }));

test.each([
  [2, "15:00", "none"],
  [3, "15:00", "held"],
  [3, "09:00", "displacesLater"],
  [4, "13:00", "held"],
])("beside %i reminders, a new appointment at %s has the effect %s", (reminderCount, time, expectedEffect) => {
  const allocation = buildCappedAllocation(APPOINTMENTS.slice(0, reminderCount));

  expect(getCapEffect(allocation, { start: new Date(buildStart(time)) }).effect).toBe(expectedEffect);
});

test("does not count an edited appointment against itself", () => {
  const draft = { start: new Date(buildStart("15:00")), savedAppointment: APPOINTMENTS[0] };

  expect(getCapEffect(buildCappedAllocation(APPOINTMENTS.slice(0, 3)), draft).effect).toBe("none");
});

test.each([
  ["13:00", "displacesLater"],
  ["15:00", "held"],
])("moving the third of four appointments to %s has the effect %s", (time, expectedEffect) => {
  const draft = { start: new Date(buildStart(time)), savedAppointment: APPOINTMENTS[2] };

  expect(getCapEffect(buildCappedAllocation(APPOINTMENTS), draft).effect).toBe(expectedEffect);
});
