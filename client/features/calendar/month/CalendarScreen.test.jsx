import { screen, within } from "@testing-library/react-native";

import { buildAppointment, buildJob, buildStaffMember } from "@/test/factories";
import { createFakeAdapters } from "@/test/fakeAdapters";
import { buildStaffUser, OWNER, pressButton, pressControl, renderApp } from "@/test/renderApp";

const lighting = buildJob({ title: "Stairwell lighting" });
const oven = buildJob({ title: "Oven circuit fault" });
const todayAppointment = buildAppointment({ jobId: lighting.id, start: "2027-03-15T12:00:00Z", unreadBy: [OWNER.id] });
const aprilAppointment = buildAppointment({ jobId: oven.id, start: "2027-04-07T06:00:00Z", unreadBy: [OWNER.id] });
const records = { jobs: [lighting, oven], appointments: [todayAppointment, aprilAppointment] };

const getSelectedDay = () => screen.getByRole("radio", { checked: true });

test.each(["/calendar", "/calendar?date=2027-02-30", "/calendar?date=soon"])("%s opens on today", async (url) => {
  await renderApp(url, records);

  expect(getSelectedDay()).toHaveAccessibleName("Monday 15 March, today, 1 appointment, 1 new");
});

test("lists a day's appointments in time order", async () => {
  const earlyAppointment = buildAppointment({ jobId: oven.id, start: "2027-03-15T06:00:00Z" });
  await renderApp("/calendar", { ...records, appointments: [todayAppointment, earlyAppointment] });

  const titles = screen.getAllByText(/lighting|fault/).map(({ props }) => props.children);

  expect(titles).toEqual(["Oven circuit fault", "Stairwell lighting"]);
});

test.each([
  [/^Tuesday 16 March/, "Until Wed 17 Mar"],
  [/^Wednesday 17 March/, "From Tue 16 Mar"],
])("an appointment that crosses midnight shows on %s", async (dayName, expectedText) => {
  await renderApp("/calendar", { appointments: [buildAppointment({ start: "2027-03-16T21:00:00Z" })] });

  await pressControl("radio", dayName);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("the next month opens on its first booked day", async () => {
  await renderApp("/calendar", records);

  await pressButton("Next month");

  expect(getSelectedDay()).toHaveAccessibleName(/^Wednesday 7 April/);
});

test("goes back to today from another month", async () => {
  await renderApp("/calendar?date=2027-08-31");

  await pressButton("Go to today");

  expect(getSelectedDay()).toHaveAccessibleName("Monday 15 March, today");
});

test("the week starts on the locale's first weekday", async () => {
  const adapters = createFakeAdapters();
  adapters.locale.firstWeekday = 0;
  await renderApp("/calendar", { adapters });

  expect(screen.getAllByText(/^(Mon|Sun)$/, { includeHiddenElements: true })[0]).toHaveTextContent("Sun");
});

test("a new appointment starts from the selected day", async () => {
  await renderApp("/calendar?date=2027-03-23");

  await pressButton("New appointment");

  expect(screen.getByRole("button", { name: "Date: Tue 23 Mar" })).toBeOnTheScreen();
});

test("staff cannot add an appointment", async () => {
  await renderApp("/calendar", { user: buildStaffUser(buildStaffMember()) });

  expect(screen.queryByRole("button", { name: /appointment/ })).toBeNull();
});

describe("project filter", () => {
  async function renderOvenCalendar() {
    const app = await renderApp("/calendar", records);
    await pressButton("Project filter: All projects");
    await pressButton(/Oven circuit fault/);
    return app;
  }

  test("goes to the job's next appointment", async () => {
    await renderOvenCalendar();

    expect(getSelectedDay()).toHaveAccessibleName(/^Wednesday 7 April/);
  });

  test.each([
    ["Oven circuit fault", "Oven circuit fault"],
    ["Stairwell lighting", "All projects"],
  ])("after a new appointment for %s is %s", async (jobTitle, expectedFilter) => {
    await renderOvenCalendar();
    await pressButton("New appointment");
    await pressButton(/^Job:/);
    await pressButton(jobTitle);

    await pressButton("Save appointment");

    expect(screen.getByRole("button", { name: `Project filter: ${expectedFilter}` })).toBeOnTheScreen();
  });

  test("hides the other jobs' dots", async () => {
    await renderOvenCalendar();

    await pressButton("Go to today");

    expect(getSelectedDay()).toHaveAccessibleName("Monday 15 March, today");
  });

  test("ends when its job is deleted", async () => {
    const { server, syncApp } = await renderOvenCalendar();

    server.removeRecord("jobs", oven.id);
    await syncApp();

    expect(screen.getByRole("button", { name: "Project filter: All projects" })).toBeOnTheScreen();
  });
});

describe("unread appointments", () => {
  test("are counted on the tab, for the viewer only", async () => {
    await renderApp("/calendar", { appointments: [todayAppointment, buildAppointment({ unreadBy: ["staff-id"] })] });

    expect(screen.getByRole("tab", { name: "Calendar, 1 new" })).toBeOnTheScreen();
  });

  test("on other days are listed in a sheet", async () => {
    await renderApp("/calendar", records);

    await pressButton(/2 new appointments/);

    expect(within(screen.getByLabelText("New or changed")).getByText("Oven circuit fault")).toBeOnTheScreen();
  });

  test("lose the badge once opened, offline too", async () => {
    const { setOnline } = await renderApp("/calendar", records);
    await setOnline(false);

    await pressButton(/Stairwell lighting/);
    await pressButton("Back");

    expect(screen.getByRole("button", { name: /Stairwell lighting/ })).not.toHaveTextContent(/New/);
  });

  test("are all cleared in one tap", async () => {
    const { setOnline } = await renderApp("/calendar", records);
    await setOnline(false);
    await pressButton(/2 new appointments/);

    await pressButton("Mark all as read");

    expect(screen.getByRole("tab", { selected: true })).toHaveAccessibleName("Calendar");
  });
});
