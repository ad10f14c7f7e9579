import { screen } from "@testing-library/react-native";

import { buildAppointment, buildCustomer, buildFreeBusiness, buildJob } from "@/test/factories";
import { fillField, pressButton, pressControl, renderApp } from "@/test/renderApp";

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
