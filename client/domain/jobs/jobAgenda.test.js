import { buildAppointment, buildJob, buildTimeEntry } from "@/test/factories";

import { RecordMap } from "../RecordMap";
import { buildAgenda, sumRecentHours } from "./jobAgenda";

// Monday, 10:00 in Berlin.
const now = new Date("2027-03-15T09:00:00Z");
const [unscheduledJob, afternoonJob, morningJob] = [buildJob(), buildJob(), buildJob()];
const morningAppointment = buildAppointment({ jobId: morningJob.id, start: "2027-03-15T07:30:00Z" });
const afternoonAppointment = buildAppointment({ jobId: afternoonJob.id, start: "2027-03-15T14:00:00Z" });
const arrivals = { anna: "2027-03-15T07:32:00Z" };

function buildDayAgenda({ morningFields, jobs = [unscheduledJob, afternoonJob, morningJob], timeEntries = [] } = {}) {
  const appointments = [afternoonAppointment, { ...morningAppointment, ...morningFields }];
  return buildAgenda({ jobsById: RecordMap.from(jobs), appointments, timeEntries }, { staffId: "anna", now });
}

test("an appointment in progress is the next one", () => {
  expect(buildDayAgenda().nextAppointment).toEqual(morningAppointment);
});

test.each([
  ["has ended", { morningFields: { durationMin: 90 } }],
  ["belongs to a cancelled job", { jobs: [afternoonJob, { ...morningJob, status: "cancelled" }] }],
  ["belongs to a job that is not on the device", { jobs: [afternoonJob] }],
  [
    "has hours logged after the arrival",
    {
      morningFields: { arrivals },
      timeEntries: [buildTimeEntry({ jobId: morningJob.id, createdAt: "2027-03-15T08:55:00Z" })],
    },
  ],
])("skips an appointment that %s", (_, options) => {
  expect(buildDayAgenda(options).nextAppointment).toEqual(afternoonAppointment);
});

test.each([
  ["during the appointment", true, {}],
  ["after the arrival", false, { arrivals }],
  ["five hours before the start", false, { durationMin: 30 }],
])("%s, isArrivalDue is %s", (_, expectedValue, morningFields) => {
  expect(buildDayAgenda({ morningFields }).isArrivalDue).toBe(expectedValue);
});

test("of simultaneous appointments, the next one is the first in the calendar's order", () => {
  const appointments = ["a2", "a1"].map((id) => ({ ...morningAppointment, id }));
  const records = { jobsById: RecordMap.from([morningJob]), appointments, timeEntries: [] };

  expect(buildAgenda(records, { staffId: "anna", now }).nextAppointment.id).toBe("a1");
});

test("orders open jobs by their next appointment", () => {
  expect(buildDayAgenda().openJobs).toEqual([morningJob, afternoonJob, unscheduledJob]);
});

test("suggests logging hours on the job whose appointment has just ended", () => {
  expect(buildDayAgenda({ morningFields: { durationMin: 30 } }).suggestedJobId).toBe(morningJob.id);
});

test("does not suggest yesterday's job for today's hours", () => {
  expect(buildDayAgenda({ morningFields: { start: "2027-03-14T07:30:00Z" } }).suggestedJobId).toBe(afternoonJob.id);
});

test.each([
  [1, 2],
  [0, 5],
])("with firstWeekday %i, the week has %d hours", (firstWeekday, weekHours) => {
  const timeEntries = [
    buildTimeEntry({ date: "2027-03-14", hours: 3 }),
    buildTimeEntry({ date: "2027-03-15", hours: 2 }),
  ];

  expect(sumRecentHours(timeEntries, { now, firstWeekday })).toEqual({ todayHours: 2, weekHours });
});
