import { addHours } from "date-fns";
import range from "lodash/range";

import { buildCustomer, buildJob } from "@/test/factories";
import { buildAllocation, buildCappedAllocation, buildTipPush } from "@/test/pushFactories";

import { RecordMap } from "../RecordMap";
import { planPushes } from "./pushSchedule";

const NOW = new Date("2027-03-15T09:00:00Z");
const CUSTOMER = buildCustomer();
const JOB = buildJob({ customerId: CUSTOMER.id });

const buildAppointmentAt = (id, time) => ({ id, jobId: JOB.id, start: `2027-03-16T${time}:00Z` });
const APPOINTMENTS = ["08:00", "10:00", "12:00", "14:00"].map((time, index) =>
  buildAppointmentAt(`a${index + 1}`, time),
);

function listPushes(allocation, appointments, job = JOB) {
  const records = {
    appointments: RecordMap.from(appointments),
    jobs: RecordMap.from([job]),
    customers: RecordMap.from([CUSTOMER]),
  };
  return planPushes({ allocation, records, kinds: ["reminder", "tip"], now: NOW });
}

const listIds = (pushes) => pushes.map(({ id }) => id);

test("adds the reminder of a new appointment if its day has room", () => {
  expect(listPushes(buildCappedAllocation([]), [APPOINTMENTS[0]])).toEqual([
    {
      id: "reminder:a1",
      kind: "reminder",
      dueAt: "2027-03-16T07:00:00.000Z",
      title: "Stairwell lighting",
      text: "Tue 16 Mar at 09:00 · Birgit Müller",
      appointmentId: "a1",
    },
  ]);
});

test("adds new reminders only up to the cap", () => {
  const pushes = listPushes(buildCappedAllocation(APPOINTMENTS.slice(0, 2)), APPOINTMENTS);

  expect(listIds(pushes)).toEqual(["reminder:a1", "reminder:a2", "reminder:a3"]);
});

test("gives a day's last reminder to the lowest id of simultaneous appointments, as the server does", () => {
  const allocatedAppointments = APPOINTMENTS.slice(0, 2);
  const newAppointments = ["c-new", "b-new"].map((id) => buildAppointmentAt(id, "12:00"));

  const pushes = listPushes(buildCappedAllocation(allocatedAppointments), [
    ...allocatedAppointments,
    ...newAppointments,
  ]);

  expect(listIds(pushes)).toEqual(["reminder:a1", "reminder:a2", "reminder:b-new"]);
});

test("drops the tip of a day that new reminders have filled", () => {
  const allocation = { ...buildCappedAllocation([]), pushes: [buildTipPush("2027-03-16")] };

  expect(listIds(listPushes(allocation, APPOINTMENTS))).toEqual(["reminder:a1", "reminder:a2", "reminder:a3"]);
});

test("the fourth push of a day waits until the next", () => {
  const pushes = listPushes(buildCappedAllocation(APPOINTMENTS), APPOINTMENTS);

  expect(pushes[3]).toMatchObject({ id: "reminder:a4", dueAt: "2027-03-17T07:00:00.000Z" });
});

test("moves a reminder within a full day", () => {
  const pushes = listPushes(
    buildCappedAllocation(APPOINTMENTS),
    APPOINTMENTS.with(0, buildAppointmentAt("a1", "09:00")),
  );

  expect(pushes[0]).toMatchObject({ id: "reminder:a1", dueAt: "2027-03-16T08:00:00.000Z" });
});

test("omits the reminder of a deleted appointment", () => {
  expect(listPushes(buildCappedAllocation([APPOINTMENTS[0]]), [])).toEqual([]);
});

test("omits the reminders of a cancelled job", () => {
  expect(listPushes(buildCappedAllocation([APPOINTMENTS[0]]), APPOINTMENTS, { ...JOB, status: "cancelled" })).toEqual(
    [],
  );
});

test("omits an appointment that starts within the hour", () => {
  expect(listPushes(buildAllocation(), [{ ...APPOINTMENTS[0], start: "2027-03-15T09:30:00Z" }])).toEqual([]);
});

test("adds no reminder under a cap if the day's count is unknown", () => {
  expect(listPushes(buildAllocation({ dailyCap: 3 }), APPOINTMENTS)).toEqual([]);
});

test("keeps the nearest 60 pushes", () => {
  const appointments = range(100, 0).map((index) => ({
    id: `a${index}`,
    jobId: JOB.id,
    start: addHours(NOW, index + 1).toISOString(),
  }));

  const pushes = listPushes(buildAllocation({ pushes: [buildTipPush("2027-03-16")] }), appointments);

  expect([pushes.length, pushes.at(-1).id]).toEqual([60, "reminder:a59"]);
});
