import { screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { buildCustomer, buildFreeBusiness, buildJob, buildStaffMember } from "@/test/factories";
import { fillField, pressButton, pressControl, renderApp, settleApp } from "@/test/renderApp";

const birgit = buildCustomer({
  address: "Lindenstraße 14",
  sites: [{ label: "Warehouse", address: "Hafenweg 2", accessNote: "Code 4711" }],
});
const ben = buildCustomer({ name: "Ben Okafor", address: "Weserstraße 5" });
const anna = buildStaffMember();
const job = buildJob({ customerId: birgit.id, plannedHours: [{ staffId: anna.id, hours: 8 }] });
const serverData = {
  customers: [birgit, ben],
  staff: [anna, buildStaffMember({ name: "Leo Fischer", active: false })],
};

async function renderNewJob(overrides) {
  const app = await renderApp(`/jobs/new?customerId=${birgit.id}`, { ...serverData, ...overrides });
  await fillField("Title", "Wallbox");
  return app;
}

const renderEditJob = () => renderApp(`/jobs/${job.id}/edit`, { ...serverData, jobs: [job] });

async function selectCustomer(name) {
  await pressButton(/^Customer:/);
  await pressButton(name);
}

async function addCustomer(name) {
  await selectCustomer("New customer");
  await fillField("Name", name);
  await pressButton("Save customer");
}

test("a new job is saved at the customer's address", async () => {
  const { server } = await renderNewJob();

  await pressButton("Save job");

  expect(server.listRecords("jobs")).toMatchObject([
    {
      title: "Wallbox",
      customerId: birgit.id,
      status: "planned",
      site: { address: "Lindenstraße 14", accessNote: null },
    },
  ]);
});

test("a blank form names its missing title and customer", async () => {
  await renderApp("/jobs/new");

  await pressButton("Save job");

  expect(screen.getAllByRole("alert").map(({ props }) => props.children)).toEqual([
    "Give the job a title.",
    "Choose a customer.",
  ]);
});

test("a site chip fills in the address and the access note", async () => {
  const { server } = await renderNewJob();

  await pressControl("radio", "Warehouse");
  await pressButton("Save job");

  expect(server.listRecords("jobs")[0].site).toEqual({ address: "Hafenweg 2", accessNote: "Code 4711" });
});

test("another customer replaces a copied site and its access note", async () => {
  const { server } = await renderNewJob();
  await pressControl("radio", "Warehouse");

  await selectCustomer(/Ben Okafor/);
  await pressButton("Save job");

  expect(server.listRecords("jobs")[0].site).toEqual({ address: "Weserstraße 5", accessNote: null });
});

test("another customer keeps a typed site", async () => {
  await renderNewJob();
  await fillField("Site address", "Ufer 1");

  await selectCustomer(/Ben Okafor/);

  expect(screen.getByLabelText("Site address")).toHaveDisplayValue("Ufer 1");
});

test("a customer added from the picker becomes the edited job's customer", async () => {
  const { server } = await renderEditJob();

  await addCustomer("Café Lumen");
  await pressButton("Save job");

  expect(server.listRecords("jobs")[0].customerId).toBe(server.listRequestBodies("POST /customers")[0].id);
});

test("the picker's search text becomes the new customer's name", async () => {
  await renderEditJob();
  await pressButton(/^Customer:/);
  await fillField("Search customers", "lind & sohn");

  await pressButton("New customer");

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Lind & Sohn");
});

test("returnTo receives the jobId, also after adding a customer", async () => {
  const { server } = await renderApp("/sync");
  await settleApp(() => router.push("/jobs/new?returnTo=/sync"));
  await fillField("Title", "Wallbox");
  await addCustomer("Café Lumen");

  await pressButton("Save job");

  expect(screen).toHavePathnameWithParams(`/sync?jobId=${server.listRecords("jobs")[0].id}`);
});

test("hours are planned for the chosen staff member", async () => {
  const { server } = await renderNewJob();
  await pressButton("Plan hours");
  await pressControl("radio", "Anna Becker");
  await fillField("Planned hours", "12,5");
  await pressButton("Save planned hours");

  await pressButton("Save job");

  expect(server.listRecords("jobs")[0].plannedHours).toEqual([{ staffId: anna.id, hours: 12.5 }]);
});

test("planning offers neither deactivated nor already planned staff", async () => {
  await renderEditJob();

  await pressButton("Plan hours");

  expect(screen.queryByRole("radio", { name: /Anna|Leo/ })).not.toBeOnTheScreen();
});

test("an edit sends only the changed fields", async () => {
  const { server } = await renderEditJob();
  await pressButton(/Anna Becker/);
  await pressButton("Remove planned hours");

  await pressButton("Save job");

  expect(server.listRequestBodies(`PATCH /jobs/${job.id}`)).toEqual([
    { plannedHours: [], updatedAt: expect.any(String) },
  ]);
});

test("saving at the free limit opens the Paywall", async () => {
  await renderNewJob({ business: buildFreeBusiness(), jobs: [buildJob(), buildJob(), buildJob()] });

  await pressButton("Save job");

  expect(screen).toHavePathname("/paywall");
});
