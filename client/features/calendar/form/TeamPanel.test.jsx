import { screen } from "@testing-library/react-native";

import { buildAppointment, buildJob, buildStaffMember } from "@/test/factories";
import { pressButton, pressControl, renderApp } from "@/test/renderApp";

const anna = buildStaffMember({ name: "Anna Becker", score: 71, skills: ["installation"] });
const sara = buildStaffMember({ name: "Sara Kaya", score: 78 });
const lighting = buildJob({ title: "Stairwell lighting", plannedHours: [{ staffId: anna.id, hours: 8 }] });
const oven = buildJob({ title: "Oven circuit fault", projectType: "repair" });
// 08:30 to 12:30 in Berlin.
const ovenAppointment = buildAppointment({ jobId: oven.id, staffIds: [sara.id], start: "2027-03-16T07:30:00Z" });
const records = { staff: [anna, sara], jobs: [lighting, oven] };
const newUrl = `/appointments/new?jobId=${lighting.id}&date=2027-03-16`;
const editUrl = `/appointments/${ovenAppointment.id}/edit`;

const getStaffRow = (name) => screen.getByRole("checkbox", { name });

test("gives the reason for the first rank", async () => {
  await renderApp(newUrl, records);

  expect(screen.getAllByRole("checkbox")[0]).toHaveTextContent(/Anna Becker.*Free · Installation skill · Score 71/);
});

test("names a busy member's conflict", async () => {
  await renderApp(newUrl, { ...records, appointments: [ovenAppointment] });

  expect(getStaffRow(/Sara Kaya/)).toHaveTextContent(/08:30–12:30 · Oven circuit fault/);
});

test("a busy member can be chosen", async () => {
  await renderApp(newUrl, { ...records, appointments: [ovenAppointment] });

  await pressControl("checkbox", /Sara Kaya/);

  expect(getStaffRow(/Sara Kaya/)).toBeChecked();
});

test("choosing a busy member warns of the double booking", async () => {
  await renderApp(newUrl, { ...records, appointments: [ovenAppointment] });

  await pressControl("checkbox", /Sara Kaya/);

  expect(screen.getByText("Sara is already booked at this time.")).toBeOnTheScreen();
});

test("a cancelled job causes no conflict", async () => {
  const jobs = [lighting, { ...oven, status: "cancelled" }];
  await renderApp(newUrl, { ...records, jobs, appointments: [ovenAppointment] });

  expect(getStaffRow(/Sara Kaya/)).toHaveTextContent(/Free/);
});

test("the edited appointment does not conflict with itself", async () => {
  await renderApp(editUrl, { ...records, appointments: [ovenAppointment] });

  expect(getStaffRow(/Sara Kaya/)).toHaveTextContent(/Free/);
});

test("a deactivated member can be taken off the appointment", async () => {
  await renderApp(editUrl, { ...records, staff: [{ ...sara, active: false }], appointments: [ovenAppointment] });

  await pressControl("checkbox", /Sara Kaya/);

  expect(getStaffRow(/Sara Kaya/)).not.toBeChecked();
});

test.each([true, false])("equally suitable members with active=%s are listed alphabetically", async (active) => {
  const staff = Object.entries({ a: "Zoe", b: "Özlem", c: "ben" }).map(([id, name]) =>
    buildStaffMember({ id, name, active }),
  );
  const appointments = [{ ...ovenAppointment, staffIds: staff.map(({ id }) => id) }];

  await renderApp(editUrl, { ...records, staff, appointments });

  expect(screen.getAllByText(/^(Zoe|Özlem|ben)$/).map(({ props }) => props.children)).toEqual(["ben", "Özlem", "Zoe"]);
});

test("choosing a job keeps a team that the owner has chosen", async () => {
  await renderApp("/appointments/new", records);
  await pressControl("checkbox", /Sara Kaya/);

  await pressButton("Job: Choose a job");
  await pressButton(/Stairwell lighting/);

  expect(screen.getByRole("checkbox", { checked: true })).toHaveTextContent(/Sara Kaya/);
});
