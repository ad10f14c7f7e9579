import { fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { buildAppointment, buildJob, buildStaffMember } from "@/test/factories";
import { createFakeAdapters } from "@/test/fakeAdapters";
import { fillField, pressButton, pressControl, renderApp, selectDate, settleApp } from "@/test/renderApp";

const anna = buildStaffMember();
const lighting = buildJob({ plannedHours: [{ staffId: anna.id, hours: 8 }] });
const oven = buildJob({ title: "Oven circuit fault" });
const ovenAppointment = buildAppointment({ jobId: oven.id, staffIds: [anna.id] });
const records = { staff: [anna], jobs: [lighting, oven] };
const newUrl = `/appointments/new?jobId=${lighting.id}&date=2027-03-16`;
const editUrl = `/appointments/${ovenAppointment.id}/edit`;

const sendPickerEvent = (...event) => settleApp(() => fireEvent(screen.getByTestId("date-picker"), ...event));

test("saves the job, its planned staff, the start and the duration", async () => {
  const { server } = await renderApp(newUrl, records);
  await selectDate(/^Start/, new Date("2027-03-15T13:30"));
  await pressControl("radio", "4 h");

  await pressButton("Save appointment");

  expect(server.listRecords("appointments")).toMatchObject([
    { jobId: lighting.id, staffIds: [anna.id], start: "2027-03-16T12:30:00.000Z", durationMin: 240 },
  ]);
});

test("an owner without staff saves an appointment", async () => {
  const { server } = await renderApp(`/appointments/new?jobId=${oven.id}`, { jobs: [oven] });

  await pressButton("Save appointment");

  expect(server.listRecords("appointments")).toMatchObject([{ staffIds: [] }]);
});

test("an appointment for today starts at the next full hour", async () => {
  await renderApp("/appointments/new");

  expect(screen.getByRole("button", { name: "Start: 11:00" })).toBeOnTheScreen();
});

test("08:00, booked before the clock change for a day after it, starts at 06:00 UTC", async () => {
  const now = new Date("2027-03-26T05:00:00Z");
  const { server } = await renderApp(`/appointments/new?jobId=${oven.id}`, { ...records, now });
  await selectDate(/^Date/, new Date("2027-03-29T00:00"));

  await pressButton("Save appointment");

  expect(server.listRecords("appointments")[0].start).toBe("2027-03-29T06:00:00.000Z");
});

test("the reminder after the clock change is at 07:00 local time", async () => {
  await renderApp("/appointments/new?date=2027-03-29", { now: new Date("2027-03-26T09:00:00Z") });

  expect(screen.getByText(/reminder at 07:00/)).toBeOnTheScreen();
});

test("promises no reminder for a cancelled job", async () => {
  await renderApp(newUrl, { jobs: [{ ...lighting, status: "cancelled" }] });

  expect(screen.getByText("No reminder, because this job was cancelled.")).toBeOnTheScreen();
});

test("refuses a time that the clock change skips", async () => {
  await renderApp("/appointments/new?date=2027-03-28");
  await selectDate(/^Start/, new Date("2027-03-15T02:30"));

  await pressButton("Save appointment");

  expect(screen.getByText("The clocks go forward that night. Choose another time.")).toBeOnTheScreen();
});

test("on the day of the clock change, 02:30 of another day is shown as 02:30", async () => {
  const appointments = [{ ...ovenAppointment, start: "2027-03-30T00:30:00Z" }];
  await renderApp(editUrl, { ...records, appointments, now: new Date("2027-03-28T09:00:00Z") });

  expect(screen.getByRole("button", { name: "Start: 02:30" })).toBeOnTheScreen();
});

test("requires a job of this business", async () => {
  await renderApp("/appointments/new?jobId=unknown", records);

  await pressButton("Save appointment");

  expect(screen.getByText("An appointment needs a job.")).toBeOnTheScreen();
});

test("refuses a job that was deleted while the form was open", async () => {
  const { server, syncApp } = await renderApp(newUrl, records);
  server.removeRecord("jobs", lighting.id);
  await syncApp();

  await pressButton("Save appointment");

  expect(screen.getByText("An appointment needs a job.")).toBeOnTheScreen();
});

test.each([
  [[], 60],
  [[1, 2.5], 150],
  [[24], 480],
])("planned hours of %j give a default duration of %i minutes", async (hoursList, expectedDurationMin) => {
  const plannedHours = hoursList.map((hours) => ({ staffId: null, hours }));
  const { server } = await renderApp(newUrl, { jobs: [{ ...lighting, plannedHours }] });

  await pressButton("Save appointment");

  expect(server.listRecords("appointments")[0].durationMin).toBe(expectedDurationMin);
});

test.each([
  ["0", "Enter 1 minute to 24 hours."],
  ["", "Enter 1 minute to 24 hours."],
  ["25", "Enter 1 minute to 24 hours."],
  ["1.5", "Enter a whole number."],
])("refuses a duration of '%s' hours and keeps the text", async (hours, expectedMessage) => {
  await renderApp(newUrl, records);
  await pressControl("radio", "Other");
  await fillField("Hours", hours);

  await pressButton("Save appointment");

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText("Hours")).toHaveDisplayValue(hours);
});

describe("choosing a job with 8 planned hours", () => {
  async function chooseJob() {
    await pressButton("Job: Choose a job");
    await pressButton(new RegExp(lighting.title));
  }

  test("sets the duration to them", async () => {
    await renderApp("/appointments/new", records);

    await chooseJob();

    expect(screen.getByRole("radio", { name: "8 h" })).toBeChecked();
  });

  test("keeps a duration that the owner has chosen", async () => {
    await renderApp("/appointments/new", records);
    await pressControl("radio", "2 h");

    await chooseJob();

    expect(screen.getByRole("radio", { name: "2 h" })).toBeChecked();
  });
});

test("saves a typed duration", async () => {
  const { server } = await renderApp(newUrl, records);
  await pressControl("radio", "Other");
  await fillField("Hours", "1");
  await fillField("Minutes", "45");

  await pressButton("Save appointment");

  expect(server.listRecords("appointments")[0].durationMin).toBe(105);
});

test("the calendar shows the day of the saved appointment", async () => {
  await renderApp("/calendar", records);
  await pressButton("New appointment");
  await pressButton("Job: Choose a job");
  await pressButton(/Oven circuit fault/);
  await selectDate(/^Date/, new Date("2027-04-07T00:00"));

  await pressButton("Save appointment");

  expect(screen.getByText("Wednesday 7 April · 1 appointment")).toBeOnTheScreen();
});

test("the picker's search text becomes the new job's title", async () => {
  await renderApp("/appointments/new");
  await pressButton("Job: Choose a job");
  await fillField("Search jobs", "socket & switch");

  await pressButton("New job");

  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Socket & switch");
});

test("coming back from the job form selects its job and keeps the date", async () => {
  const { server } = await renderApp("/appointments/new?date=2027-03-23", records);
  await pressButton("Job: Choose a job");
  await pressButton("New job");
  await settleApp(() => router.dismissTo({ pathname: "/appointments/new", params: { jobId: oven.id } }));

  await pressButton("Save appointment");

  expect(server.listRecords("appointments")).toMatchObject([{ jobId: oven.id, start: "2027-03-23T07:00:00.000Z" }]);
});

test("an edit sends only the changed field", async () => {
  const { server } = await renderApp(editUrl, { ...records, appointments: [ovenAppointment] });
  await pressControl("radio", "2 h");

  await pressButton("Save appointment");

  expect(server.listRequestBodies(`PATCH /appointments/${ovenAppointment.id}`)).toEqual([
    { durationMin: 120, updatedAt: expect.any(String) },
  ]);
});

test("deselecting and reselecting a member does not mark the appointment as changed", async () => {
  const sara = buildStaffMember({ name: "Sara Kaya" });
  const appointments = [{ ...ovenAppointment, staffIds: [anna.id, sara.id] }];
  const { server } = await renderApp(editUrl, { ...records, staff: [anna, sara], appointments });
  await pressControl("checkbox", /Anna Becker/);
  await pressControl("checkbox", /Anna Becker/);

  await pressButton("Save appointment");

  expect(server.listRequestBodies(`PATCH /appointments/${ovenAppointment.id}`)).toEqual([]);
});

describe("a picker that is a system dialog", () => {
  async function openDateDialog() {
    const { DatePicker, ...adapters } = createFakeAdapters();
    const DialogPicker = (props) => <DatePicker {...props} />;
    DialogPicker.isDialog = true;
    await renderApp(newUrl, { ...records, adapters: { ...adapters, DatePicker: DialogPicker } });
    await pressButton(/^Date/);
  }

  test("applies its date without a further confirmation", async () => {
    await openDateDialog();

    await sendPickerEvent("change", new Date("2027-03-19T00:00"));

    expect(screen.getByRole("button", { name: "Date: Fri 19 Mar" })).toBeOnTheScreen();
  });

  test("unmounts when it is dismissed", async () => {
    await openDateDialog();

    await sendPickerEvent("dismiss");

    expect(screen.queryByTestId("date-picker")).toBeNull();
  });
});
