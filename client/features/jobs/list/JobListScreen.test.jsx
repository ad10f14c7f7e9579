import { screen } from "@testing-library/react-native";

import { buildAppointment, buildCustomer, buildFreeBusiness, buildJob, buildTimeEntry } from "@/test/factories";
import { fillField, pressButton, pressControl, renderApp, settleApp } from "@/test/renderApp";

const customer = buildCustomer();
const jobs = [
  buildJob({ title: "Garden lighting", status: "done", site: { address: "Hafenweg 2", accessNote: null } }),
  buildJob({ title: "Shop lighting", status: "planned" }),
  buildJob({ title: "Stairwell lighting", status: "active", customerId: customer.id }),
];

const renderList = (serverData) => renderApp("/jobs", { customers: [customer], jobs, ...serverData });
const listTitles = () => screen.queryAllByText(/ lighting$/).map(({ props }) => props.children);

test("lists active jobs, then planned ones, then done ones", async () => {
  await renderList();

  expect(listTitles()).toEqual(["Stairwell lighting", "Shop lighting", "Garden lighting"]);
});

describe("open jobs", () => {
  const [unscheduledJob, aprilJob, todayJob] = ["Cellar", "Garden", "Shop"].map((name, index) =>
    buildJob({ title: `${name} lighting`, createdAt: `2027-03-0${3 - index}T09:00:00Z` }),
  );
  const appointments = [
    buildAppointment({ jobId: aprilJob.id, start: "2027-04-06T07:30:00Z" }),
    // Ends one minute after the test starts.
    buildAppointment({ jobId: todayJob.id, start: "2027-03-15T08:00:00Z", durationMin: 61 }),
  ];

  beforeEach(() => renderList({ jobs: [unscheduledJob, aprilJob, todayJob], appointments }));

  test("are ordered by their next appointment", () => {
    expect(listTitles()).toEqual(["Shop lighting", "Garden lighting", "Cellar lighting"]);
  });

  test("stop showing an appointment when it ends", async () => {
    await settleApp(() => jest.advanceTimersByTime(90_000));

    expect(screen.getByText(/\d\d:\d\d/)).toHaveTextContent("Tue 6 Apr 09:30");
  });
});

test.each([
  ["shop", "Shop lighting"],
  ["mueller", "Stairwell lighting"],
  ["hafen", "Garden lighting"],
])("the query %s finds only %s", async (query, expectedTitle) => {
  await renderList();

  await fillField("Search jobs", query);

  expect(listTitles()).toEqual([expectedTitle]);
});

test("an open job shows its next appointment", async () => {
  const starts = ["2027-03-12T07:30:00Z", "2027-03-19T07:30:00Z", "2027-03-15T12:00:00Z"];
  await renderList({ appointments: starts.map((start) => buildAppointment({ jobId: jobs[2].id, start })) });

  expect(screen.getByText("Today 13:00 · Birgit Müller")).toBeOnTheScreen();
});

test("a planned job without an appointment says that it is not scheduled", async () => {
  await renderList();

  expect(screen.getByRole("button", { name: /Shop lighting/ })).toHaveTextContent(/Not scheduled/);
});

test("an open job with no next appointment shows its logged hours", async () => {
  await renderList({ timeEntries: [buildTimeEntry({ jobId: jobs[1].id, hours: 2.5 })] });

  expect(screen.getByRole("button", { name: /Shop lighting/ })).toHaveTextContent(/2\.5 h logged/);
});

test("the status filter leaves out other jobs", async () => {
  await renderList();

  await pressControl("radio", "Done · 1");

  expect(listTitles()).toEqual(["Garden lighting"]);
});

test("New job opens the Paywall at the free limit", async () => {
  await renderList({ business: buildFreeBusiness() });

  await pressButton("New job");

  expect(screen).toHavePathname("/paywall");
});
